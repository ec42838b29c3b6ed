import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { LoadingData } from "@/contract/database";
import type { MassUnit } from "@/contract/units";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import type { Entries } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

import { applyFix, undoFix } from "../sheet/edits";
import { describeFix } from "../sheet/fix";
import type { Offer } from "../sheet/useCalculation";

const words = text.weightBalance.fix;

/** While the fix is being found the card is empty, and keeps its room. */
export function FixCard({ offer, loading, unit }: { offer: Offer | null; loading: LoadingData; unit: MassUnit }) {
	const fix = offer?.fix;
	return (
		<Card title={words.title} style={styles.room}>
			{offer && !fix && (
				<Text look="small" style={styles.none}>
					{words.none}
				</Text>
			)}
			{fix && <Text look="strong">{describeFix(fix, unit)}</Text>}
			{fix && <Button kind="soft" label={words.apply} onPress={() => sheetDraft.edit(applyFix(loading, fix))} />}
		</Card>
	);
}

export function AppliedFixCard({ fix, unit }: { fix: NonNullable<Entries["appliedFix"]>; unit: MassUnit }) {
	return (
		<Card title={words.applied}>
			<Text look="strong">{describeFix(fix, unit)}</Text>
			<Button icon="arrow-undo-outline" label={words.undo} onPress={() => sheetDraft.edit(undoFix)} />
		</Card>
	);
}

const styles = StyleSheet.create({ room: { minHeight: 144, justifyContent: "space-between" }, none: { flexGrow: 1 } });
