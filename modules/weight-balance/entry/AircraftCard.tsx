import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { Aircraft } from "@/contract/aircraft";
import type { Flight } from "@/contract/flight";
import { formatQuantity } from "@/formats/figures";
import type { Entries } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

import { describeOverride } from "../sheet/summary";

import type { CardProps } from "./card-props";
import { FigureField, markingsOver, MassField } from "./fields";

const words = text.weightBalance.entry;

type Props = CardProps & { aircraft: Aircraft; flight: Flight | null; action: ReactNode };

export function AircraftCard({ entries: { flightNo, dow, doi, crew }, input, markingOf, ...props }: Props) {
	return (
		<AircraftFields
			{...props}
			{...{ flightNo, dow, doi, crew }}
			override={describeOverride(input, props.aircraft, props.unit)}
			extraCrew={input.crew > 0 ? input.crew - props.loading.crew.inDow : 0}
			markingOf={markingsOver(["dow", "doi", "crew"], markingOf)}
		/>
	);
}

type FieldsProps = Omit<Props, "entries" | "input"> &
	Pick<Entries, "flightNo" | "dow" | "doi" | "crew"> & { override?: string; extraCrew: number };

const AircraftFields = memo(function AircraftFields(props: FieldsProps) {
	const { aircraft, flight, action, loading, unit, edit, markingOf, override, extraCrew, ...entries } = props;
	const extraCrewMass = formatQuantity(extraCrew * loading.crew.massKg, unit, "nearest");
	return (
		<Card title={words.aircraft} action={action}>
			<Row align="top" gap="tight">
				<Field
					label={words.flight}
					keypad="code"
					maxLength={10}
					readOnly={flight !== null}
					value={flight?.number ?? entries.flightNo}
					onChange={(flightNo) => edit(() => ({ flightNo }))}
					style={styles.flight}
				/>
				<MassField
					label={words.dow}
					unit={unit}
					value={entries.dow ?? { kg: aircraft.dow }}
					onChange={(dow) => edit(() => ({ dow }))}
					style={styles.dow}
					{...markingOf("dow")}
				/>
				<FigureField
					label={words.doi}
					keypad="signed"
					value={entries.doi ?? String(aircraft.doi)}
					onChange={(doi) => edit(() => ({ doi }))}
					style={styles.doi}
					{...markingOf("doi")}
				/>
				<FigureField
					label={words.crew}
					value={entries.crew ?? String(loading.crew.inDow)}
					onChange={(crew) => edit(() => ({ crew }))}
					style={styles.crew}
					{...markingOf("crew")}
				/>
			</Row>
			{override && (
				<Row>
					<Text look="small" tone="caution" style={styles.note}>
						{override}
					</Text>
					<Button kind="link" label={words.restore} onPress={() => edit(() => ({ dow: null, doi: null }))} />
				</Row>
			)}
			{extraCrew !== 0 && (
				<Text look="small" tone="muted">
					{words.crewChange(loading.crew.inDow, `${extraCrew > 0 ? "+" : ""}${extraCrewMass}`)}
				</Text>
			)}
		</Card>
	);
});

const styles = StyleSheet.create({
	flight: { flex: 1.9 },
	dow: { flex: 2.3 },
	doi: { flex: 1.45 },
	crew: { flex: 0.95 },
	note: { flex: 1 },
});
