import { useState } from "react";
import type { ViewProps } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { FlightDialog } from "@/components/cockpit/FlightDialog";
import { formatUtcDate } from "@/formats/utc";
import { useLeg } from "@/hooks/flight/useLeg";
import { text } from "@/i18n";
import { leaveFlight } from "@/store/useCockpit";

const words = text.home.flight;
const shared = text.cockpit.flight;

export function FlightCard({ style }: ViewProps) {
	const { flight, file } = useLeg();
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
			{file.refusal && <Banner signal="danger" title={text.cockpit.crew.refused} detail={file.refusal} />}
			<Button kind="soft" label={flight ? words.next : shared.enter} onPress={() => setDialog("entering")} />
			{dialog && <FlightDialog correcting={dialog === "correcting"} onClose={() => setDialog(undefined)} />}
		</Card>
	);
}
