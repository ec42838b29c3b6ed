import { isCalculationData } from "@/contract/package";
import { type FailureCause, reasonOf } from "@/services/failure";

import { logEntries } from "./calculation-log";
import { flushFlights } from "./flights/files";
import { receiveInbox } from "./flights/inbox";
import { flushOutbox, KINDS } from "./outbox";
import { flushStores } from "./persisted";
import { createQueue } from "./queue";
import { endSession, followClock, wipeDisabledUsers } from "./session-lifecycle";
import { adoptDeferrals } from "./sync-deferrals";
import { sendMessages } from "./sync-outbox";
import { bringUpToDate, fetchManifest, fetchOffer, type Offer, type SyncRun } from "./sync-package";
import { useCockpit } from "./useCockpit";
import { deferralChanges } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useAccounts } from "./useSession";
import { type SyncState, useLastSync, useSync } from "./useSync";
import { fetchWeather, useWeather } from "./useWeather";

/** Passes, and changes of user, run one after another. */
const inTurn = createQueue();
/** The pass that has been asked for and has not begun. All who ask meanwhile share it. */
let waiting: Promise<void> | null = null;
let stopper = new AbortController();
/** Stops the log and the documents, which can take an hour. The next pass carries on from where they stood. */
let bulkStopper = new AbortController();

/** Resolves when a pass that began after this call has ended. It never rejects: the outcome is in `useSync`. */
export function syncNow(): Promise<void> {
	bulkStopper.abort();
	waiting ??= inTurn(() => {
		waiting = null;
		bulkStopper = new AbortController();
		return runPass(async (run) => {
			const reported = usePackage.getState().manifest?.dataStamp;
			const offer = await exchangeCalculationData(run);
			if (isFromOlderServer(offer)) run.problems.push({ cause: "olderServer", fileTitle: null });
			else await exchangeRecords(run);
			await attempt(run, () => fetchWeather(airportsOfInterest(), run.signal));
			if (usePackage.getState().manifest?.dataStamp !== reported) await fetchManifest(run.signal, offer.etag);
			await exchangeBulk({ ...run, signal: bulkStopper.signal }, offer);
		});
	});
	return waiting;
}

/** The part of a sync that a sign-in waits for. The rest follows it. */
export async function syncCalculationData(): Promise<void> {
	const essentials = inTurn(() => runPass(exchangeCalculationData));
	void syncNow();
	await essentials;
}

/** Stops the sync and runs the task in its place, so that no pass writes into another user's data. */
export function withoutSync(task: () => Promise<void>): Promise<void> {
	stopper.abort();
	bulkStopper.abort();
	waiting = null;
	return inTurn(() => {
		stopper = new AbortController();
		return task();
	});
}

/** The first release's server has no inbox, flights or log. What is meant for them waits in the outbox. */
const isFromOlderServer = ({ manifest }: Offer) => manifest.revision === undefined;

async function exchangeCalculationData(run: SyncRun): Promise<Offer> {
	await attempt(run, () => sendMessages(deferralChanges, run.signal));
	const offer = await fetchOffer(run);
	await attempt(run, () => adoptDeferrals(offer.manifest, run.signal));
	await bringUpToDate(run, offer, offer.manifest.files.filter(isCalculationData));
	return offer;
}

async function exchangeRecords(run: SyncRun): Promise<void> {
	for (const kind of KINDS.values()) {
		if (kind.kind !== deferralChanges.kind && !kind.bulk) await attempt(run, () => sendMessages(kind, run.signal));
	}
	await attempt(run, () => receiveInbox(run.signal));
	await attempt(run, () => wipeDisabledUsers(run.signal));
}

async function exchangeBulk(run: SyncRun, offer: Offer): Promise<void> {
	if (!isFromOlderServer(offer)) await attempt(run, () => sendMessages(logEntries, run.signal));
	const documents = offer.manifest.files.filter((file) => !isCalculationData(file));
	await attempt(run, () => bringUpToDate(run, offer, documents));
}

function airportsOfInterest(): string[] {
	const { flight } = useCockpit.getState();
	return [...(flight ? [flight.departure, flight.destination] : []), ...useWeather.getState().watched];
}

const ENDS_THE_PASS: FailureCause[] = ["unreachable", "sessionEnded", "accountDisabled"];

/** Runs a step whose failure need not hold back the others. Being stopped is no failure. */
async function attempt(run: SyncRun, step: () => Promise<void>): Promise<void> {
	try {
		if (!run.signal.aborted) await step();
	} catch (error) {
		if (run.signal.aborted) return;
		if (ENDS_THE_PASS.includes(reasonOf(error))) throw error;
		run.problems.push({ cause: reasonOf(error), fileTitle: null });
	}
}

async function runPass(steps: (run: SyncRun) => Promise<unknown>): Promise<void> {
	const { session } = useAccounts.getState();
	const { signal } = stopper;
	if (!session || signal.aborted) return;
	const isLocked = await followClock(session);

	const run: SyncRun = { userId: session.user.id, signal, problems: [] };
	useSync.setState({ state: { status: "syncing", progress: null } });
	await Promise.allSettled([flushStores(), flushFlights(), flushOutbox()]);
	// A locked session only asks whether the server still knows it.
	const stoppedBy = await (isLocked ? wipeDisabledUsers(signal, { evenAlone: true }) : steps(run)).then(
		() => null,
		reasonOf,
	);

	if (stoppedBy === "accountDisabled") return endSession("disabled");
	if (signal.aborted) return;
	if (stoppedBy === "sessionEnded") return endSession(isLocked ? "expired" : "revoked");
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
