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

type Run = z.infer<typeof runSchema>;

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

const wordingOf = ({ items }: Checklist) => JSON.stringify(items.map(({ text, response }) => [text, response]));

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

function replaceRuns(isReplaced: (run: Run) => boolean, added: Run[] = []): void {
	const now = new Date();
	useRunStore.setState(({ runs }) => ({
		runs: [...runs.filter((run) => !isReplaced(run) && isCurrent(run, now)), ...added],
	}));
}

export function setTicked(scope: string, checklist: Checklist, ticked: number): void {
	const { title } = checklist;
	const run = { scope, title, items: wordingOf(checklist), ticked, lastTickAt: new Date().toISOString() };
	replaceRuns((other) => other.scope === scope && other.title === title, ticked > 0 ? [run] : []);
}

export const resetRuns = (scope: string) => replaceRuns((run) => run.scope === scope);
