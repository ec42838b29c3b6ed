import { useState } from "react";
import type { ViewProps } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { FlightDialog } from "@/components/cockpit/FlightDialog";
import { formatUtcDate } from "@/formats/utc";
import { useFlight } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { leaveFlight } from "@/store/useCockpit";

const words = text.home.flight;
const shared = text.cockpit.flight;

export function FlightCard({ style }: ViewProps) {
	const flight = useFlight();
	const [dialog, setDialog] = useState<"entering" | "correcting">();
	return (
		<Card
			title={shared.title}
			action={
				<>
					<Button kind="link" label={shared.edit} disabled={!flight} onPress={() => setDialog("correcting")} />
					<Button kind="link" label={words.clear} disabled={!flight} onPress={() => leaveFlight()} />
				</>
			}
			style={style}
		>
			<Column gap="hair">
				<Text look="figure" tone={flight ? "text" : "muted"}>
					{flight?.number ?? shared.none}
				</Text>
				<Text tone="muted">{flight ? words.route(flight, formatUtcDate(flight.date)) : words.optional}</Text>
			</Column>
			<Button kind="soft" label={flight ? words.next : shared.enter} onPress={() => setDialog("entering")} />
			{dialog && <FlightDialog correcting={dialog === "correcting"} onClose={() => setDialog(undefined)} />}
		</Card>
	);
}
