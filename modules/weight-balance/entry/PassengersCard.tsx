import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Column } from "@/components/Layout";
import { toast } from "@/components/Toasts";
import { GAP } from "@/constants/metrics";
import type { LoadingData } from "@/contract/database";
import { ADULT } from "@/contract/loadsheet";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { type Entries, usesCategories } from "@/hooks/loadsheet/entries";
import { totalField, zoneField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { setSeats, setTotal, undoSpread } from "../sheet/edits";
import { headCount, seatsTaken } from "../sheet/summary";

import { Capacity } from "./Capacity";
import { CategoryTable } from "./CategoryTable";
import { EntryCard } from "./EntryCard";
import { Grid } from "./Grid";
import type { CardProps } from "./card-props";
import { FigureField } from "./fields";
import type { Marking } from "./markings";

const words = text.weightBalance;

const MODES = [
	{ value: "adults", label: words.entry.adults },
	{ value: "categories", label: words.entry.byCategory },
] as const;

type Mode = (typeof MODES)[number]["value"];

/** Whether passengers are typed as adults or by category. A load that has other categories decides for itself. */
export function useCounting(entries: Entries, loading: LoadingData) {
	const [mode, setMode] = useState<Mode>("adults");
	const needsCategories = usesCategories(entries) || !(ADULT in loading.passengerMassKg);
	// Emptying the last child's field must not take the table away from under the finger.
	if (needsCategories && mode === "adults") setMode("categories");

	function choose(chosen: Mode) {
		if (chosen === "categories" || !needsCategories) setMode(chosen);
		else toast("caution", words.entry.categoriesInUse, words.entry.categoriesInUseHint);
	}
	return { mode, choose };
}

export function PassengersCard({ mode, choose, ...props }: CardProps & ReturnType<typeof useCounting>) {
	const { input } = props;
	return (
		<EntryCard
			title={`${words.entry.passengers} · ${headCount(input.paxByZone)}`}
			action={<ChipChoice label={words.entry.counting} options={MODES} value={mode} onChange={choose} />}
		>
			<View style={styles.fields}>{mode === "adults" ? <AdultGrid {...props} /> : <CategoryTable {...props} />}</View>
		</EntryCard>
	);
}

function AdultGrid({ entries: { passengers, spread }, input, loading, markings }: CardProps) {
	const total = (
		<Column key="total/" gap="hair">
			<FigureField
				label={words.entry.totalShort}
				aria-label={words.entry.total}
				value={spread?.totals[ADULT] ?? ""}
				onChange={(typed) => sheetDraft.edit(setTotal(loading, ADULT, typed))}
				marking={markings[totalField(ADULT)]}
			/>
			{spread && (
				<Button
					kind="link"
					label={words.entry.undo}
					aria-label={words.entry.undoSpread}
					onPress={() => sheetDraft.edit(undoSpread)}
					style={styles.undo}
				/>
			)}
		</Column>
	);
	const zones = loading.zones.map(({ id, seats }, at) => (
		<Zone
			key={id}
			id={id}
			seats={seats}
			taken={seatsTaken(input.paxByZone[at])}
			value={passengers[id]?.[ADULT] ?? ""}
			marking={markings[zoneField(id, ADULT)] ?? markings[zoneField(id)]}
		/>
	));
	return <Grid>{[total, ...zones]}</Grid>;
}

type ZoneProps = { id: string; seats: number; taken: number; value: string; marking?: Marking };

function Zone({ id, seats, taken, value, marking }: ZoneProps) {
	const label = words.zone(id);
	return (
		<Column gap="tight">
			<FigureField
				label={label}
				value={value}
				onChange={(count) => sheetDraft.edit(setSeats(id, ADULT, count))}
				marking={marking}
			/>
			<Capacity place={label} share={taken / seats} isOver={taken > seats} caption={words.entry.of(seats)} />
		</Column>
	);
}

const styles = StyleSheet.create({
	fields: { paddingTop: GAP.tight },
	// Its touch target reaches into the card's padding, so that nothing moves when it appears.
	undo: { marginTop: -GAP.tight, marginBottom: -GAP.normal - 1 },
});
