import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP, TOUCH_TARGET } from "@/constants/metrics";
import type { LoadingData } from "@/contract/database";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { seatLabel, totalField, totalLabel, zoneField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { setSeats, setTotal, undoSpread } from "../sheet/edits";
import { seatsTaken } from "../sheet/summary";
import { useIsCramped } from "../useTextScale";

import type { CardProps } from "./card-props";
import { FigureField } from "./fields";
import type { Marking } from "./markings";

const words = text.weightBalance;

/** In a long cabin, the names of the categories stay in view. */
const ROWS_PER_HEADING = 7;
const HEAD_WIDTH = 56;

/** A row of totals to spread, and one for each zone, with a column for each of the database's categories. */
export function CategoryTable({ entries: { passengers, spread }, input, loading, markings }: CardProps) {
	const categories = Object.keys(loading.passengerMassKg);
	const isStacked = useIsCramped();
	const headings = <Headings categories={categories} />;
	return (
		<Column gap="tight">
			{!isStacked && headings}
			<TableRow
				label={words.entry.total}
				head={
					<>
						<TotalHead canUndo={spread !== null} />
						{isStacked && headings}
					</>
				}
			>
				{categories.map((category) => (
					<FigureField
						key={category}
						label={totalLabel(category)}
						hideLabel
						grow
						value={spread?.totals[category] ?? ""}
						onChange={spreadAs(loading, category)}
						marking={markings[totalField(category)]}
					/>
				))}
			</TableRow>
			{loading.zones.map(({ id, seats }, at) => (
				<Fragment key={id}>
					{at > 0 && at % ROWS_PER_HEADING === 0 && headings}
					<TableRow
						label={words.zone(id)}
						head={<ZoneHead id={id} taken={seatsTaken(input.paxByZone[at])} seats={seats} />}
					>
						{categories.map((category) => (
							<SeatField
								key={category}
								zone={id}
								category={category}
								value={passengers[id]?.[category] ?? ""}
								marking={markings[zoneField(id, category)] ?? markings[zoneField(id)]}
							/>
						))}
					</TableRow>
				</Fragment>
			))}
		</Column>
	);
}

const spreadAs = (loading: LoadingData, category: string) => (total: string) =>
	sheetDraft.edit(setTotal(loading, category, total));

/** Where three digits would not fit beside its name, the name stands above the row. */
function TableRow({ label, head, children }: { label: string; head: ReactNode; children: ReactNode }) {
	const isStacked = useIsCramped();
	return (
		<View role="group" aria-label={label} style={[styles.row, isStacked && styles.stacked]}>
			<View style={isStacked ? styles.headAbove : styles.head}>{head}</View>
			{children}
		</View>
	);
}

function Headings({ categories }: { categories: string[] }) {
	return (
		<Row aria-hidden gap="tight" style={!useIsCramped() && styles.headings}>
			{categories.map((category) => (
				<Text key={category} look="small" tone="muted" maxFontSizeMultiplier={1.25} style={styles.heading}>
					{words.category(category)}
				</Text>
			))}
		</Row>
	);
}

function TotalHead({ canUndo }: { canUndo: boolean }) {
	if (!canUndo) {
		return (
			<View style={styles.totalHead}>
				<Text look="smallStrong">{words.entry.totalShort}</Text>
			</View>
		);
	}
	return (
		<Touchable onPress={() => sheetDraft.edit(undoSpread)} style={styles.totalHead}>
			<Text look="smallStrong" tone="accent">
				{words.entry.undoSpread}
			</Text>
		</Touchable>
	);
}

function ZoneHead({ id, taken, seats }: { id: string; taken: number; seats: number }) {
	const name = words.zone(id);
	return (
		<Column gap="hair">
			<Row wrap spread style={styles.zoneName}>
				<Text look="smallStrong">{name}</Text>
				<Text look="small" tone={taken > seats ? "danger" : "muted"}>{`${taken}/${seats}`}</Text>
			</Row>
			<Meter label={words.entry.fullness(name)} share={taken / seats} signal={taken > seats ? "danger" : "accent"} />
		</Column>
	);
}

type SeatProps = { zone: string; category: string; value: string; marking?: Marking };

function SeatField({ zone, category, value, marking }: SeatProps) {
	const change = (count: string) => sheetDraft.edit(setSeats(zone, category, count));
	return (
		<FigureField label={seatLabel(zone, category)} hideLabel grow value={value} onChange={change} marking={marking} />
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-start", gap: GAP.tight },
	stacked: { flexWrap: "wrap" },
	head: { width: HEAD_WIDTH, alignSelf: "center" },
	headAbove: { width: "100%" },
	headings: { paddingLeft: HEAD_WIDTH + GAP.tight, marginBottom: -GAP.hair },
	heading: { flex: 1, fontSize: 12 },
	zoneName: { rowGap: 0 },
	totalHead: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
