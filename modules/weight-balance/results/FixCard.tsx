import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { Loading } from "@/contract/database";
import type { MassUnit } from "@/contract/units";
import type { Fix } from "@/engine";
import { text } from "@/i18n";

import { type Edit, type Entries, loadEntries } from "../sheet/entries";
import { describeFix } from "../sheet/fix";

const words = text.weightBalance.fix;

type Load = Pick<Entries, "passengers" | "cargo">;
export type AppliedFix = { instruction: string; before: Load; after: Load };

type Props = {
	fix?: Fix;
	/** Kept by the screen, since turning the tablet builds this card anew. */
	applied?: AppliedFix;
	onApplied: (applied: AppliedFix) => void;
	isBlocked: boolean;
	entries: Entries;
	loading: Loading;
	unit: MassUnit;
	edit: Edit;
};

/** Offers the fix. Once applied, it can be undone for as long as the load stays as the fix left it. */
export function FixCard({ fix, applied, onApplied, isBlocked, entries, loading, unit, edit }: Props) {
	const { passengers, cargo } = entries;

	if (!isBlocked) {
		if (applied?.after.passengers !== passengers || applied.after.cargo !== cargo) return null;
		return (
			<Card title={words.applied}>
				<Text look="strong">{applied.instruction}</Text>
				<Button icon="arrow-undo-outline" label={words.undo} onPress={() => edit(() => applied.before)} />
			</Card>
		);
	}
	if (!fix) {
		return (
			<Card title={words.title}>
				<Text look="small">{words.none}</Text>
			</Card>
		);
	}

	const instruction = describeFix(fix, unit);
	const apply = () => {
		const after = loadEntries(fix.input, loading);
		onApplied({ instruction, before: { passengers, cargo }, after });
		edit(() => after);
	};
	return (
		<Card title={words.title}>
			<Text look="strong">{instruction}</Text>
			<Button kind="soft" label={words.apply} onPress={apply} />
		</Card>
	);
}
