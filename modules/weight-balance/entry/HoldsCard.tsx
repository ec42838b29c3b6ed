import { useState } from "react";
import { StyleSheet } from "react-native";

import { FieldFrame } from "@/components/FieldFrame";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import type { LoadingData } from "@/contract/database";
import { HOLD_PARTS } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { sum } from "@/engine/numbers";
import { figureIn, formatNumber, formatQuantity } from "@/formats/figures";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { type HoldEntry, isSplit, NO_MASS } from "@/hooks/loadsheet/entries";
import { holdField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { setHold } from "../sheet/edits";
import { againstMaximum } from "../sheet/ledger";
import { describeParts, holdMassKg } from "../sheet/summary";

import { Capacity } from "./Capacity";
import { EntryCard } from "./EntryCard";
import { Grid } from "./Grid";
import { HoldParts } from "./HoldParts";
import type { CardProps } from "./card-props";
import { MassField } from "./fields";
import type { Marking, Markings } from "./markings";

const words = text.weightBalance;

const markingOf = (markings: Markings, hold: string) =>
	HOLD_PARTS.map((part) => markings[holdField(hold, part)]).find(Boolean) ?? markings[holdField(hold)];

/** A hold is one number, and opens into its parts. One is open at a time, and the others that are split say so below. */
export function HoldsCard({ entries, input, loading, unit, markings }: CardProps) {
	const [open, setOpen] = useState<string>();
	const [pointer, setPointer] = useState<Marking["pointer"]>();
	const holds = loading.holds.map((hold, at) => ({
		hold,
		load: input.cargoByHoldKg[at] ?? 0,
		entry: entries.holds[hold.id],
		marking: markingOf(markings, hold.id),
	}));
	const split = holds.filter(({ entry }) => isSplit(entry));

	const pointed = split.find(({ marking }) => marking?.pointer && marking.pointer !== pointer);
	if (pointed) {
		setPointer(pointed.marking?.pointer);
		setOpen(pointed.hold.id);
	}

	const totalKg = sum(holds.map(({ load }) => holdMassKg(loading, load)));
	const panel = open !== undefined && {
		under: open,
		content: <HoldParts id={open} entry={entries.holds[open]} loading={loading} unit={unit} markings={markings} />,
	};
	return (
		<EntryCard title={`${words.entry.holds} · ${formatQuantity(totalKg, unit, "nearest")}`}>
			<Grid panel={panel || undefined}>
				{holds.map(({ hold, load, entry, marking }) => (
					<Hold
						key={hold.id}
						{...{ hold, entry, unit, marking }}
						massKg={holdMassKg(loading, load)}
						isOpen={open === hold.id}
						onOpen={setOpen}
					/>
				))}
			</Grid>
			{split
				.filter(({ hold }) => hold.id !== open)
				.map(({ hold, load }) => (
					<Text key={hold.id} look="small" tone="muted">
						{`${words.hold(hold.id)}: ${describeParts(load, unit)}`}
					</Text>
				))}
		</EntryCard>
	);
}

type HoldProps = {
	hold: LoadingData["holds"][number];
	entry?: HoldEntry;
	massKg: number;
	unit: MassUnit;
	marking?: Marking;
	isOpen: boolean;
	onOpen: (hold: string | undefined) => void;
};

function Hold({ hold: { id, maxKg }, entry, massKg, unit, marking, isOpen, onOpen }: HoldProps) {
	const label = words.hold(id);
	const { maximum, margin } = againstMaximum(massKg, maxKg, unit);
	const toggle = () => onOpen(isOpen ? undefined : id);
	const total = marking?.problem ? words.results.noFigure : figureIn(massKg, unit, "nearest");
	return (
		<Column gap="hair">
			{isOpen || isSplit(entry) ? (
				<FieldFrame label={label} focused={isOpen} atFault={!!marking}>
					<Touchable aria-label={`${label}: ${total} ${unit}`} onPress={toggle} style={styles.total}>
						<Text look="heading" tone="accent" maxFontSizeMultiplier={1.4}>
							{total}
						</Text>
					</Touchable>
				</FieldFrame>
			) : (
				<MassField
					label={label}
					suffix=""
					unit={unit}
					value={entry?.cargo ?? NO_MASS}
					onChange={(cargo) => sheetDraft.edit(setHold(id, { cargo }))}
					marking={marking}
				/>
			)}
			<Touchable aria-label={words.entry.split(label)} aria-expanded={isOpen} onPress={toggle} style={styles.fold}>
				<Capacity
					place={label}
					share={massKg / maxKg}
					isOver={margin < 0}
					caption={words.entry.of(formatNumber(maximum))}
				>
					<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} tone="accent" />
				</Capacity>
			</Touchable>
		</Column>
	);
}

const styles = StyleSheet.create({
	total: { flex: 1, justifyContent: "center", paddingLeft: GAP.close + GAP.hair },
	// The touch target reaches into the room below it.
	fold: { paddingTop: GAP.hair, paddingBottom: GAP.wide + 1, marginBottom: -GAP.wide - 1 },
});
