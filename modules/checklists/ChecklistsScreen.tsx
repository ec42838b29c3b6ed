import { router } from "expo-router";
import { useState } from "react";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListPage } from "@/components/Page";
import { type Checklist, checklistSchema } from "@/contract/checklist";
import { formatUtcDateTime } from "@/formats/utc";
import { useFlight, useScopeKey } from "@/hooks/useAircraft";
import { text } from "@/i18n";

import { ChecklistsGate } from "./ChecklistsGate";
import { checklistId } from "./checklist-id";
import { type Progress, progressOf, resetRuns, restoreRuns, type Run, useRuns } from "./useRuns";

const words = text.checklists;

const KINDS = checklistSchema.shape.kind.options.map((value) => ({ value, label: words.kinds[value] }));

export function ChecklistsScreen() {
	return <ChecklistsGate>{(checklists) => <ChecklistList checklists={checklists} />}</ChecklistsGate>;
}

function ChecklistList({ checklists }: { checklists: Checklist[] }) {
	const [kind, setKind] = useState<Checklist["kind"]>("normal");
	const scope = useScopeKey();
	const flight = useFlight();
	const runs = useRuns();
	return (
		<ListPage
			toolbar={
				<>
					<ChipChoice label={words.kind} options={KINDS} value={kind} onChange={setKind} />
					{!flight && <NoFlightNotice key={scope} scope={scope} hasTicks={runs.length > 0} />}
				</>
			}
			topOn={kind}
			data={checklists.filter((checklist) => checklist.kind === kind)}
			keyExtractor={checklistId}
			renderItem={({ item }) => <ChecklistRow checklist={item} progress={progressOf(item, runs)} />}
			ListEmptyComponent={<EmptyState icon="checkbox-outline" title={words.noneOfKind[kind]} />}
		/>
	);
}

function NoFlightNotice({ scope, hasTicks }: { scope: string; hasTicks: boolean }) {
	const [resetOnes, setResetOnes] = useState<Run[]>([]);
	// Ticks that are made after a reset put it beyond undoing.
	if (hasTicks && resetOnes.length > 0) setResetOnes([]);
	if (hasTicks) {
		const reset = <Button label={words.resetAll} onPress={() => setResetOnes(resetRuns(scope))} />;
		return <Banner signal="caution" {...words.noFlight} action={reset} />;
	}
	const undo = <Button label={words.undo} onPress={() => restoreRuns(resetOnes)} />;
	return resetOnes.length > 0 && <Banner signal="accent" title={words.allReset} action={undo} />;
}

function ChecklistRow({ checklist, progress }: { checklist: Checklist; progress: Progress }) {
	const { completedAt } = progress;
	const count = checklist.items.length;
	return (
		<ListRow
			icon={checklist.kind === "normal" ? "list-outline" : "warning-outline"}
			title={checklist.title}
			detail={completedAt ? words.completedAt(formatUtcDateTime(completedAt)) : words.items(count)}
			badges={<ProgressBadge progress={progress} count={count} />}
			onPress={() => router.push(`/checklists/${checklistId(checklist)}`)}
		/>
	);
}

function ProgressBadge({ progress, count }: { progress: Progress; count: number }) {
	if (progress.completedAt) return <Badge signal="good" label={words.complete} />;
	if (progress.wasRevised) return <Badge signal="caution" label={words.revised} />;
	return progress.ticked > 0 && <Badge signal="caution" label={words.progress(progress.ticked, count)} />;
}
