import { useState } from "react";
import { type ViewProps } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { formatUtcDate } from "@/formats/utc";
import { useFlight } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { setFlight } from "@/store/useCockpit";

import { FlightDialog } from "./FlightDialog";

const words = text.home.flight;

export function FlightCard({ style }: ViewProps) {
	const flight = useFlight();
	const [entering, setEntering] = useState(false);
	return (
		<Card
			title={words.title}
			action={<Button kind="link" label={words.clear} disabled={!flight} onPress={() => setFlight(null)} />}
			style={style}
		>
			<Column gap="hair">
				<Text look="figure" tone={flight ? "text" : "muted"}>
					{flight?.number ?? text.frame.noFlight}
				</Text>
				<Text tone="muted">{flight ? words.route(flight, formatUtcDate(flight.date)) : words.optional}</Text>
			</Column>
			<Button kind="soft" label={flight ? words.next : words.enter} onPress={() => setEntering(true)} />
			{entering && <FlightDialog onClose={() => setEntering(false)} />}
		</Card>
	);
}
