import { type FailureCause, reasonOf } from "@/services/failure";

import { flushStores } from "./persisted";
import { createQueue } from "./queue";
import { endSession } from "./session-lifecycle";
import { adoptPublishedDeferrals, sendDeferralChanges } from "./sync-deferrals";
import { downloadAbsent, fetchOffer, install, type SyncRun } from "./sync-package";
import { useCockpit } from "./useCockpit";
import { exchangeShared } from "./useRecords";
import { hasExpired, useAccounts } from "./useSession";
import { type SyncState, useLastSync, useSync } from "./useSync";
import { fetchWeather, useWeather } from "./useWeather";

/** Passes, and changes of user, run one after another. */
const inTurn = createQueue();
/** The pass that has been asked for and has not begun. All who ask meanwhile share it. */
let waiting: Promise<void> | null = null;
let stopper = new AbortController();

/** Resolves when a pass that began after this call has ended. It never rejects: the outcome is in `useSync`. */
export function syncNow(): Promise<void> {
	waiting ??= inTurn(() => {
		waiting = null;
		return runPass(async (run) => {
			const offer = await exchangeEssentials(run);
			await attempt(run, () => exchangeShared(run.userId, run.signal));
			await attempt(run, () => fetchWeather(airportsOfInterest(), run.signal));
			const documents = offer.manifest.files.filter((file) => file.kind === "document");
			// A library can take an hour, so it gives way to the next pass, which carries on from here.
			await downloadAbsent(run, offer, documents, () => waiting !== null).finally(() => install(offer));
		});
	});
	return waiting;
}

/** The part of a sync that a sign-in waits for. The rest follows it. */
export async function syncCalculationData(): Promise<void> {
	const essentials = inTurn(() => runPass(exchangeEssentials));
	void syncNow();
	await essentials;
}

/** Stops the sync and runs the task in its place, so that no pass writes into another user's data. */
export function withoutSync(task: () => Promise<void>): Promise<void> {
	stopper.abort();
	waiting = null;
	return inTurn(() => {
		stopper = new AbortController();
		return task();
	});
}

async function exchangeEssentials(run: SyncRun) {
	await attempt(run, () => sendDeferralChanges(run.signal));
	const offer = await fetchOffer(run);
	const calculationFiles = offer.manifest.files.filter((file) => file.kind !== "document");
	await downloadAbsent(run, offer, calculationFiles).finally(async () => {
		await adoptPublishedDeferrals(offer.manifest);
		await install(offer);
	});
	return offer;
}

function airportsOfInterest(): string[] {
	const { flight } = useCockpit.getState();
	return [...(flight ? [flight.departure, flight.destination] : []), ...useWeather.getState().watched];
}

const ENDS_THE_PASS: FailureCause[] = ["unreachable", "sessionEnded", "accountDisabled"];

/** Runs a step whose failure need not hold back the others. */
async function attempt(run: SyncRun, step: () => Promise<void>): Promise<void> {
	try {
		await step();
	} catch (error) {
		if (ENDS_THE_PASS.includes(reasonOf(error))) throw error;
		run.problems.push({ cause: reasonOf(error), fileTitle: null });
	}
}

async function runPass(steps: (run: SyncRun) => Promise<unknown>): Promise<void> {
	const { session } = useAccounts.getState();
	const { signal } = stopper;
	if (!session || signal.aborted) return;
	if (hasExpired(session)) return endSession("expired");

	const run: SyncRun = { userId: session.user.id, signal, problems: [] };
	useSync.setState({ state: { status: "syncing", progress: null } });
	await flushStores();
	const stoppedBy = await steps(run).then(() => null, reasonOf);

	if (stoppedBy === "accountDisabled") return endSession("disabled");
	if (signal.aborted) return;
	if (stoppedBy === "sessionEnded") return endSession("revoked");
	const state = stateAfter(run, stoppedBy);
	if (state.status === "idle" && waiting) return;
	if (state.status === "idle") useLastSync.setState({ succeededAt: new Date().toISOString() });
	useSync.setState({ state });
}

function stateAfter({ problems: [problem] }: SyncRun, stoppedBy: FailureCause | null): SyncState {
	if (stoppedBy === "unreachable") return { status: "offline" };
	if (stoppedBy) return { status: "failed", cause: stoppedBy, fileTitle: null };
	return problem ? { status: "failed", ...problem } : { status: "idle" };
}
