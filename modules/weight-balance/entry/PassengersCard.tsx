import { memo, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Column, Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Text } from "@/components/Text";
import { toast } from "@/components/Toasts";
import { GAP } from "@/constants/metrics";
import { ADULT, type ZonePassengers } from "@/contract/loadsheet";
import { type Edit, type Entries, usesCategories } from "@/hooks/loadsheet/entries";
import { seatLabel, zoneField } from "@/hooks/loadsheet/read-entries";
import { useDeepMemo } from "@/hooks/useDeepMemo";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";

import { headCount, seatsTaken } from "../sheet/summary";

import { Grid } from "./Grid";
import { ROW_HEAD, SpreadTotals } from "./SpreadTotals";
import type { CardProps } from "./card-props";
import { FigureField, type Marking, markingsOver } from "./fields";

const words = text.weightBalance;

/** In a long cabin, the names of the categories stay in view. */
const ROWS_PER_HEADING = 7;

type CabinProps = Pick<CardProps, "loading" | "edit" | "markingOf"> & {
	passengers: Entries["passengers"];
	paxByZone: ZonePassengers[];
};

/** Typing in another card leaves the cabin's props as they were, so it is not drawn again. */
export function PassengersCard({ entries: { passengers }, input, loading, edit, markingOf }: CardProps) {
	const paxByZone = useDeepMemo(input.paxByZone);
	const fields = loading.zones.flatMap(({ id }) => fieldsOf(id, Object.keys(passengers[id] ?? {})));
	return <Cabin {...{ passengers, paxByZone, loading, edit }} markingOf={markingsOver(fields, markingOf)} />;
}

const fieldsOf = (zone: string, categories: string[]) => [
	zoneField(zone),
	...categories.map((each) => zoneField(zone, each)),
];

const Cabin = memo(function Cabin(props: CabinProps) {
	const { passengers, paxByZone, loading, edit } = props;
	const [chosen, setChosen] = useState(false);
	const needsCategories = usesCategories(passengers) || !(ADULT in loading.passengerMassKg);
	// Emptying the last child's field must not take the table away from under the finger.
	if (needsCategories && !chosen) setChosen(true);

	function toggle() {
		if (needsCategories) toast("caution", words.entry.categoriesInUse, words.entry.categoriesInUseHint);
		else setChosen(!chosen);
	}

	const categories = useMemo(() => (chosen ? Object.keys(loading.passengerMassKg) : [ADULT]), [chosen, loading]);
	return (
		<Card
			title={`${chosen ? words.entry.passengers : words.entry.adults} · ${headCount(paxByZone)}`}
			action={<Chip label={words.entry.byCategory} on={chosen} onPress={toggle} />}
		>
			{chosen ? <CategoryTable {...props} categories={categories} /> : <ZoneGrid {...props} />}
			<SpreadTotals loading={loading} categories={categories} edit={edit} />
		</Card>
	);
});

function ZoneGrid({ passengers, paxByZone, loading, edit, markingOf }: CabinProps) {
	const columns = useFormFactor() === "portrait" ? 7 : 4;
	return (
		<Grid columns={columns}>
			{loading.zones.map(({ id, seats }, at) => (
				<Column key={id} gap="tight">
					<SeatField
						zone={id}
						category={ADULT}
						label={words.zone(id)}
						suffix={words.entry.of(seats)}
						value={passengers[id]?.[ADULT] ?? ""}
						edit={edit}
						{...markingOf(zoneField(id, ADULT), zoneField(id))}
					/>
					<ZoneMeter zone={id} taken={seatsTaken(paxByZone[at])} seats={seats} />
				</Column>
			))}
		</Grid>
	);
}

function CategoryTable({
	passengers,
	paxByZone,
	loading,
	edit,
	markingOf,
	categories,
}: CabinProps & { categories: string[] }) {
	return (
		<Column gap="tight">
			{loading.zones.map(({ id, seats }, at) => (
				<ZoneRow
					key={id}
					zone={id}
					seats={seats}
					taken={seatsTaken(paxByZone[at])}
					counts={passengers[id]}
					categories={categories}
					isHeaded={at % ROWS_PER_HEADING === 0}
					edit={edit}
					markingOf={markingsOver(fieldsOf(id, categories), markingOf)}
				/>
			))}
		</Column>
	);
}

type ZoneRowProps = Fullness &
	Pick<CardProps, "edit" | "markingOf"> & { counts?: Record<string, string>; categories: string[]; isHeaded: boolean };

const ZoneRow = memo(function ZoneRow({ counts, categories, isHeaded, edit, markingOf, ...fullness }: ZoneRowProps) {
	const { zone } = fullness;
	return (
		<>
			{isHeaded && <Headings categories={categories} />}
			<Row role="group" aria-label={words.zone(zone)} gap="tight" align="top">
				<ZoneHead {...fullness} />
				{categories.map((category) => (
					<SeatField
						key={category}
						zone={zone}
						category={category}
						label={seatLabel(zone, category)}
						inTable
						value={counts?.[category] ?? ""}
						edit={edit}
						{...markingOf(zoneField(zone, category), zoneField(zone))}
					/>
				))}
			</Row>
		</>
	);
});

function Headings({ categories }: { categories: string[] }) {
	return (
		<Row aria-hidden gap="tight" style={styles.heads}>
			{categories.map((category) => (
				<Text key={category} look="small" tone="muted" numberOfLines={1} style={styles.head}>
					{words.category(category)}
				</Text>
			))}
		</Row>
	);
}

type SeatFieldProps = Marking & {
	zone: string;
	category: string;
	label: string;
	value: string;
	edit: Edit;
	suffix?: string;
	inTable?: boolean;
};

// A cabin may have well over a hundred of these, and a keystroke changes one.
const SeatField = memo(function SeatField({ zone, category, edit, inTable, ...field }: SeatFieldProps) {
	const change = (count: string) =>
		edit(({ passengers }) => ({ passengers: { ...passengers, [zone]: { ...passengers[zone], [category]: count } } }));
	return <FigureField {...field} hideLabel={inTable} grow={inTable} onChange={change} />;
});

type Fullness = { zone: string; taken: number; seats: number };

function ZoneMeter({ zone, taken, seats }: Fullness) {
	const signal = taken > seats ? "danger" : "accent";
	return <Meter label={words.entry.fullness(words.zone(zone))} share={taken / seats} signal={signal} />;
}

function ZoneHead({ zone, taken, seats }: Fullness) {
	return (
		<Column gap="hair" style={ROW_HEAD}>
			<Text look="smallStrong" numberOfLines={1}>
				{words.zone(zone)}
			</Text>
			<Text look="small" tone={taken > seats ? "danger" : "muted"} numberOfLines={1}>
				{`${taken}/${seats}`}
			</Text>
			<ZoneMeter zone={zone} taken={taken} seats={seats} />
		</Column>
	);
}

const styles = StyleSheet.create({
	heads: { paddingLeft: ROW_HEAD.width + GAP.tight },
	head: { flex: 1, fontSize: 12 },
});
