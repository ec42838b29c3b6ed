import { differenceInHours } from "date-fns/differenceInHours";
import { z } from "zod";

import type { Checklist } from "@/contract/checklist";
import { instantSchema } from "@/contract/common";
import { useScopeKey } from "@/hooks/useAircraft";
import { useNow } from "@/hooks/useNow";
import { createUserStore } from "@/store/persisted";

/** Longer than any flight. */
const LAPSE_HOURS = 24;

const runSchema = z.object({
	/** The user, the registration and the flight. */
	scope: z.string(),
	title: z.string(),
	/** The wording that was ticked. */
	items: z.string(),
	/** Items are ticked in order, so a count names them. */
	ticked: z.int().positive(),
	lastTickAt: instantSchema,
});

export type Run = z.infer<typeof runSchema>;

const useRunStore = createUserStore<{ runs: Run[] }>({
	name: "checklist-runs",
	format: 1,
	schema: z.object({ runs: z.array(runSchema) }),
	initial: { runs: [] },
});

export interface Progress {
	ticked: number;
	completedAt: string | null;
	/** Its items have changed since they were ticked, so those ticks do not count. */
	wasRevised: boolean;
}

function wordingOf({ items, remarks }: Checklist): string {
	const lines = items.map((item) => [item.text, item.response, ...(item.remarks ? [item.remarks] : [])]);
	return JSON.stringify(remarks ? [remarks, ...lines] : lines);
}

const isCurrent = (run: Run, now: Date) => differenceInHours(now, run.lastTickAt) < LAPSE_HOURS;

export function progressOf(checklist: Checklist, runs: Run[]): Progress {
	const run = runs.find(({ title }) => title === checklist.title);
	if (!run || run.items !== wordingOf(checklist)) return { ticked: 0, completedAt: null, wasRevised: !!run };
	const completedAt = run.ticked === checklist.items.length ? run.lastTickAt : null;
	return { ticked: run.ticked, completedAt, wasRevised: false };
}

/** The runs of the present aircraft and flight. */
export function useRuns(): Run[] {
	const scope = useScopeKey();
	const now = useNow(60_000);
	return useRunStore(({ runs }) => runs).filter((run) => run.scope === scope && isCurrent(run, now));
}

/** Returns the runs that it has taken away. */
function replaceRuns(isReplaced: (run: Run) => boolean, added: Run[] = []): Run[] {
	const now = new Date();
	const current = useRunStore.getState().runs.filter((run) => isCurrent(run, now));
	useRunStore.setState({ runs: [...current.filter((run) => !isReplaced(run)), ...added] });
	return current.filter(isReplaced);
}

const isSameRun = (a: Run, b: Run) => a.scope === b.scope && a.title === b.title;

export function setTicked(scope: string, checklist: Checklist, ticked: number): void {
	const { title } = checklist;
	const run = { scope, title, items: wordingOf(checklist), ticked, lastTickAt: new Date().toISOString() };
	replaceRuns((other) => isSameRun(other, run), ticked > 0 ? [run] : []);
}

/** Clears the ticks of one checklist, or of all. What it returns can be handed to `restoreRuns`. */
export const resetRuns = (scope: string, only?: Checklist) =>
	replaceRuns((run) => run.scope === scope && (!only || run.title === only.title));

export const restoreRuns = (runs: Run[]) => replaceRuns((other) => runs.some((run) => isSameRun(run, other)), runs);
