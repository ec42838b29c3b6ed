import { Fragment, type ReactNode } from "react";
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
import { SheetResults } from "../results/SheetResults";
import { allowanceOf, describeChange } from "../sheet/last-minute";
import { ledgerOf, withUnit } from "../sheet/ledger";
import { describeLimit, describeOverride, describePeople, headCount, rampLines, weightLines } from "../sheet/summary";

// A saved sheet is shown from its record alone, so that no later sync can alter it.

const words = text.weightBalance;

type Props = { record: LoadsheetRecord; unit: MassUnit };

export function RecordResults({ record, unit, children }: Props & { children?: ReactNode }) {
	const { balance, result, edition, database } = record;
	return (
		<SheetResults
			{...{ balance, result, unit }}
			soFar={result}
			forFlight={database.forFlight}
			caption={words.results.edition(edition, database.version)}
		>
			{children}
		</SheetResults>
	);
}

export function RecordDetails({ record, unit }: Props) {
	const { result, runwayLimit } = record;
	const override = describeOverride(result.input, record.standard, unit);
	return (
		<>
			<Card title={words.final.title(record.edition)}>
				<Column gap="hair">
					{!!record.flightNo && <Line label={words.entry.flight} value={record.flightNo} />}
					<Line label={words.actions.commander} value={record.commander} />
					<Line label={words.final.preparedBy} value={record.username} />
					<Line label={words.final.time} value={formatUtcDateTime(record.createdAt)} />
					{runwayLimit && <Line label={words.runwayLimit.title} value={describeLimit(runwayLimit, unit)} />}
				</Column>
			</Card>
			{override && <Banner signal="caution" title={override} />}
			<Changes record={record} unit={unit} />
			<Load record={record} unit={unit} />
			<Card title={`${words.ledger.weights} · ${unit}`}>
				<Column gap="hair">
					{weightLines(result, unit).map(({ label, mass, maximum }) => (
						<Line key={label} label={label} value={formatNumber(mass)} strong={maximum !== undefined} />
					))}
				</Column>
				<Column gap="hair">
					{rampLines(result, unit).map(([label, value]) => (
						<Line key={label} label={label} value={value} />
					))}
				</Column>
			</Card>
		</>
	);
}

function Load({ record: { result, balance }, unit }: Props) {
	const { paxByZone, crew, doi } = result.input;
	return (
		<Card title={words.ledger.load}>
			<AircraftOutline loading={balance.loading} input={result.input} />
			<Column gap="hair">
				<Line label={words.entry.doi} value={String(doi)} />
				<Line label={words.entry.crew} value={String(crew)} />
				<Line label={words.entry.passengers} value={String(headCount(paxByZone))} />
				{result.zones.map(({ id }, at) => {
					const people = describePeople(paxByZone.slice(at, at + 1));
					return people !== "" && <Line key={id} label={words.zone(id)} value={people} />;
				})}
				{ledgerOf(result, unit).holds.map(({ id, mass }) => (
					<Line key={id} label={words.hold(id)} value={withUnit(mass, unit)} />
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
				{record.lastMinute.changes.map(({ at, by, lines }, order) => (
					<Fragment key={order}>
						<Text look="small" tone="muted">{`${formatUtcTime(at)} · ${by}`}</Text>
						{lines
							.map((line) => describeChange(line, unit))
							.map(({ what, mass }, row) => (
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
