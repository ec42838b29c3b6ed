import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { FlightField } from "@/components/cockpit/FlightField";
import { GAP, TOUCH_TARGET } from "@/constants/metrics";
import type { Aircraft } from "@/contract/aircraft";
import type { LoadingData, LoadingOption } from "@/contract/database";
import type { LoadsheetResult } from "@/contract/loadsheet";
import { formatQuantity } from "@/formats/figures";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import type { Entries } from "@/hooks/loadsheet/entries";
import { crewField, optionField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { describeOverride } from "../sheet/summary";

import { EntryCard } from "./EntryCard";
import type { CardProps } from "./card-props";
import { FigureField, MassField, useRoom } from "./fields";
import type { Marking } from "./markings";

const words = text.weightBalance.entry;

const LETTER_WIDTH = 10;
const PICKER_PADDING = 38;

/** The crew and the options as the fields hold them. */
function choicesOf({ crew, options }: Pick<Entries, "crew" | "options">, loading: LoadingData) {
	const stations = loading.crew.map((station) => ({ ...station, typed: crew[station.id] ?? String(station.inDow) }));
	const chosen = Object.entries(loading.options ?? {}).map(([id, option]) => ({
		id,
		option,
		value: option.values.find((value) => value.id === (options[id] ?? option.default)),
	}));
	const summary = [
		`${words.crew} ${stations.map(({ typed }) => typed).join("/")}`,
		...chosen.map(({ option, value }) => `${option.label} ${value?.label ?? "?"}`),
	].join(" · ");
	const isUnusual =
		stations.some(({ typed, inDow }) => typed !== String(inDow)) ||
		chosen.some(({ option, value }) => !value || value.id !== option.default);
	return { stations, chosen, summary, isUnusual };
}

type Props = CardProps & { aircraft: Aircraft; soFar: LoadsheetResult | null };

export function AircraftCard({ entries, input, loading, unit, markings, aircraft, soFar }: Props) {
	const { dow, doi, crew, options } = entries;
	const { stations, chosen, summary, isUnusual } = choicesOf({ crew, options }, loading);
	const [isOpened, setOpened] = useState<boolean>();
	const isMarked = [...stations.map(({ id }) => crewField(id)), ...chosen.map(({ id }) => optionField(id))].some(
		(field) => markings[field],
	);
	// Once unfolded it stays so, or typing the usual figure again would take the field from under the finger.
	if (!isOpened && (isMarked || (isUnusual && isOpened === undefined))) setOpened(true);

	const override = describeOverride(input, aircraft, unit);
	const adjustmentKg = soFar ? soFar.crewChangeKg + soFar.optionsKg : 0;
	const fold = (
		<Touchable
			aria-label={`${words.crewAndOptions}: ${summary}`}
			aria-expanded={!!isOpened}
			onPress={() => setOpened(!isOpened)}
			style={styles.fold}
		>
			<Text look="smallStrong" tone="accent" style={styles.summary}>
				{isOpened ? words.crewAndOptions : summary}
			</Text>
			<Icon name={isOpened ? "chevron-up" : "chevron-down"} size={16} tone="accent" />
		</Touchable>
	);
	return (
		<EntryCard title={words.aircraft} action={fold}>
			<Row wrap align="top" gap="tight">
				<Column gap="hair" style={useRoom(86)}>
					<Text look="small" tone="muted">
						{words.flight}
					</Text>
					<FlightField style={styles.flight} />
				</Column>
				<MassField
					label={words.dow}
					width={104}
					unit={unit}
					value={dow ?? { kg: aircraft.dow }}
					onChange={(typed) => sheetDraft.edit(() => ({ dow: typed }))}
					marking={markings.dow}
				/>
				<FigureField
					label={words.doi}
					width={68}
					keypad="signed"
					value={doi ?? String(aircraft.doi)}
					onChange={(typed) => sheetDraft.edit(() => ({ doi: typed }))}
					marking={markings.doi}
				/>
			</Row>
			{override && (
				<Row>
					<Text look="small" tone="caution" style={styles.note}>
						{override}
					</Text>
					<Button kind="link" label={words.restore} onPress={() => sheetDraft.edit(() => ({ dow: null, doi: null }))} />
				</Row>
			)}
			{isOpened && (
				<Row wrap align="top" gap="tight">
					{stations.map(({ id, label, typed }) => (
						<CrewField key={id} id={id} label={label} value={typed} marking={markings[crewField(id)]} />
					))}
					{chosen.map(({ id, option, value }) => (
						<OptionField key={id} id={id} option={option} value={value?.id} marking={markings[optionField(id)]} />
					))}
				</Row>
			)}
			{adjustmentKg !== 0 && (
				<Text look="small" tone="muted">
					{words.adjustment(`${adjustmentKg > 0 ? "+" : ""}${formatQuantity(adjustmentKg, unit, "nearest")}`)}
				</Text>
			)}
		</EntryCard>
	);
}

/** Room for a label, which is set smaller than a value. */
const labelWidth = (label: string) => Math.max(60, label.length * 7);

function CrewField({ id, label, value, marking }: { id: string; label: string; value: string; marking?: Marking }) {
	const change = (count: string) => sheetDraft.edit(({ crew }) => ({ crew: { ...crew, [id]: count } }));
	return <FigureField label={label} width={labelWidth(label)} value={value} onChange={change} marking={marking} />;
}

type OptionProps = { id: string; option: LoadingOption; value?: string; marking?: Marking };

function OptionField({ id, option: { label, values }, value, marking }: OptionProps) {
	const longest = Math.max(...values.map((each) => each.label.length));
	return (
		<Select
			label={label}
			style={useRoom(Math.max(labelWidth(label), PICKER_PADDING + longest * LETTER_WIDTH))}
			options={values.map((each) => ({ value: each.id, label: each.label }))}
			value={value ?? null}
			onChange={(picked) => sheetDraft.edit(({ options }) => ({ options: { ...options, [id]: picked } }))}
			problem={marking?.problem}
		/>
	);
}

const styles = StyleSheet.create({
	fold: { flexDirection: "row", alignItems: "center", gap: GAP.hair, flexShrink: 1 },
	summary: { flexShrink: 1, textAlign: "right" },
	flight: { minHeight: TOUCH_TARGET + 2, paddingHorizontal: GAP.tight },
	note: { flex: 1 },
});
