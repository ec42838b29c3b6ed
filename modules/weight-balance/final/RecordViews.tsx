import { Fragment } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { formatUtcDateTime, formatUtcTime } from "@/formats/utc";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { AircraftOutline } from "../chart/AircraftOutline";
import { type ResultsProps, SheetResults } from "../results/SheetResults";
import { allowanceOf, describeChanges } from "../sheet/last-minute";
import { ledgerOf } from "../sheet/ledger";
import { describeLimit, LIMIT_KEYS, LIMIT_KINDS } from "../sheet/limits";
import {
	choiceLines,
	describeHold,
	describeOverride,
	describePeople,
	fuelLines,
	headCount,
	sheetName,
	weightLines,
} from "../sheet/summary";

// A saved sheet is shown from its record alone, so that no later sync can alter it.

const words = text.weightBalance;

type Props = { record: LoadsheetRecord; unit: MassUnit };

export function RecordResults({ record, unit, ...parts }: Props & Pick<ResultsProps, "children" | "offers" | "fills">) {
	const { balance, result, database } = record;
	return (
		<SheetResults
			{...{ balance, result, unit }}
			soFar={result}
			forFlight={database.forFlight}
			caption={words.results.database(database.version)}
			{...parts}
		/>
	);
}

export function RecordLoad({ record, unit }: Props) {
	const override = describeOverride(record.result.input, record.standard, unit);
	return (
		<>
			<Card title={words.final.title(sheetName(record))}>
				<Column gap="hair">
					{!record.flight && !!record.flightNo && <Line label={words.entry.flight} value={record.flightNo} />}
					<Line label={words.actions.commander} value={record.commander} />
					<Line label={words.final.preparedBy} value={record.username} />
					<Line label={words.final.time} value={formatUtcDateTime(record.createdAt)} />
					{LIMIT_KINDS.map((kind) => {
						const limit = record[LIMIT_KEYS[kind]];
						return (
							limit && <Line key={kind} label={words.runwayLimit[kind].title} value={describeLimit(limit, unit)} />
						);
					})}
				</Column>
			</Card>
			{override && <Banner signal="caution" title={override} />}
			<Changes record={record} unit={unit} />
			<Load record={record} unit={unit} />
		</>
	);
}

export function RecordWeights({ record: { result }, unit }: Props) {
	return (
		<Card title={`${words.ledger.weights} · ${unit}`}>
			<Column gap="hair">
				{weightLines(result, unit).map(({ label, mass, maximum }) => (
					<Line key={label} label={label} value={formatNumber(mass)} strong={maximum !== undefined} />
				))}
			</Column>
			<Column gap="hair">
				{fuelLines(result, unit).map(([label, value]) => (
					<Line key={label} label={label} value={value} />
				))}
			</Column>
		</Card>
	);
}

function Load({ record: { result, balance }, unit }: Props) {
	const { paxByZone, doi } = result.input;
	return (
		<Card title={`${words.ledger.load} · ${unit}`}>
			<AircraftOutline loading={balance.loading} input={result.input} />
			<Column gap="hair">
				<Line label={words.entry.doi} value={String(doi)} />
				{choiceLines(result).map(([label, value]) => (
					<Line key={label} label={label} value={value} />
				))}
				<Line label={words.entry.passengers} value={String(headCount(paxByZone))} />
				{result.zones.map(({ id }, at) => {
					const people = describePeople(paxByZone.slice(at, at + 1));
					return people !== "" && <Line key={id} label={words.zone(id)} value={people} />;
				})}
				{ledgerOf(result, unit).holds.map((hold) => (
					<Line key={hold.id} label={words.hold(hold.id)} value={describeHold(hold)} />
				))}
			</Column>
		</Card>
	);
}

function Changes({ record, unit }: Props) {
	if (!record.lastMinute) return null;
	return (
		<Card title={words.lastMinute.list} signal="caution">
			<Column gap="hair">
				{describeChanges(record, unit).map(({ at, by, lines }, order) => (
					<Fragment key={order}>
						<Text look="small" tone="muted">{`${formatUtcTime(at)} · ${by}`}</Text>
						{lines.map(({ what, mass }, row) => (
							<Line key={row} label={what} value={mass} strong />
						))}
					</Fragment>
				))}
			</Column>
			<Text look="small" tone="muted">
				{`${allowanceOf(record, [], unit).summary}. ${words.lastMinute.included}`}
			</Text>
		</Card>
	);
}

function Line({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
	const styles = useStyles();
	const look = strong ? "smallStrong" : "small";
	return (
		<Row spread align="top" style={styles.line}>
			<Text look={look} tone={strong ? "text" : "muted"}>
				{label}
			</Text>
			<Text look={look} style={styles.value}>
				{value}
			</Text>
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	line: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
	value: { flexShrink: 1, textAlign: "right" },
}));
