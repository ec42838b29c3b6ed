import { router } from "expo-router";
import { type ViewProps } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipChoice } from "@/components/Chip";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useAircraftChoice } from "@/components/cockpit/useAircraftChoice";
import { useAbsence } from "@/hooks/useAbsence";
import { useAircraft, useFleetAircraft, useTypeName } from "@/hooks/useAircraft";
import { useOpenDeferrals } from "@/hooks/useOpenDeferrals";
import { text } from "@/i18n";

const words = text.home.aircraft;

/** A larger fleet is chosen from in Aircraft Select. */
const AIRCRAFT_IN_VIEW = 6;

export function AircraftCard({ style }: ViewProps) {
	const fleet = useFleetAircraft();
	const aircraft = useAircraft();
	const typeName = useTypeName(aircraft);
	const { choose, dialog } = useAircraftChoice();
	const open = useOpenDeferrals(aircraft?.id);
	const deferred = open.status === "ready" ? words.deferred(open.value.length) : "";
	const absence = useAbsence("aircraft");
	const hint = fleet.length === 0 ? (absence?.title ?? text.common.nothingPublished) : words.choose;
	return (
		<Card
			title={words.title}
			action={<Button kind="link" label={words.all(fleet.length)} onPress={() => router.navigate("/aircraft")} />}
			style={style}
		>
			<Column gap="hair">
				<Text look="figure" tone={aircraft ? "text" : "muted"}>
					{aircraft?.registration ?? text.frame.noAircraft}
				</Text>
				<Text tone="muted">{aircraft ? [typeName, deferred].filter(Boolean).join(" · ") : hint}</Text>
			</Column>
			{fleet.length > 0 && (
				<ChipChoice
					label={words.fleet}
					options={fleet.slice(0, AIRCRAFT_IN_VIEW).map(({ id, registration }) => ({ value: id, label: registration }))}
					value={aircraft?.id ?? null}
					onChange={choose}
				/>
			)}
			{dialog}
		</Card>
	);
}
