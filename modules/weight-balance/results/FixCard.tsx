import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { LoadingData } from "@/contract/database";
import type { MassUnit } from "@/contract/units";
import type { Fix } from "@/engine";
import { type Edit, type Entries, loadEntries } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

import { describeFix } from "../sheet/fix";

const words = text.weightBalance.fix;

type Load = Pick<Entries, "passengers" | "cargo">;
export type AppliedFix = { instruction: string; before: Load; after: Load };

type Props = { fix?: Fix; loading: LoadingData; unit: MassUnit; edit: Edit; onApplied: (applied: AppliedFix) => void };

export function FixCard({ fix, loading, unit, edit, onApplied }: Props) {
	if (!fix) {
		return (
			<Card title={words.title}>
				<Text look="small">{words.none}</Text>
			</Card>
		);
	}

	const instruction = describeFix(fix, unit);
	const apply = () =>
		edit(({ passengers, cargo }) => {
			const after = loadEntries(fix.input, loading);
			onApplied({ instruction, before: { passengers, cargo }, after });
			return after;
		});
	return (
		<Card title={words.title}>
			<Text look="strong">{instruction}</Text>
			<Button kind="soft" label={words.apply} onPress={apply} />
		</Card>
	);
}

/** A fix can be undone for as long as the load stays as it left it. */
export function UndoCard({ applied, entries, edit }: { applied: AppliedFix; entries: Entries; edit: Edit }) {
	const { instruction, before, after } = applied;
	if (after.passengers !== entries.passengers || after.cargo !== entries.cargo) return null;
	return (
		<Card title={words.applied}>
			<Text look="strong">{instruction}</Text>
			<Button icon="arrow-undo-outline" label={words.undo} onPress={() => edit(() => before)} />
		</Card>
	);
}
