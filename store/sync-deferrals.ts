import type { ApiErrorCode } from "@/contract/api-error";
import { deferralRequestSchema } from "@/contract/mel";
import type { Manifest } from "@/contract/package";
import { type ApiFailure, type ApiOutcome, demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";

import { type DeferralChange, dropChanges, setChanges, useDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";

/** Changes to another fleet's aircraft wait for a user who may make them. */
function isOurs({ deferral }: DeferralChange): boolean {
	return usePackage.getState().manifest?.aircraft.some(({ id }) => id === deferral.aircraftId) ?? false;
}

/** These say no to the change itself. Any other failure leaves it waiting. */
const REFUSALS: ApiErrorCode[] = ["INVALID", "FORBIDDEN", "NOT_FOUND", "CONFLICT"];

const isRejected = (outcome: ApiOutcome<unknown>): outcome is Extract<ApiFailure, { status: "refused" }> =>
	outcome.status === "refused" && REFUSALS.includes(outcome.code);

/** A refused deferral is offered again. A refused clear is not: by then it could clear a later deferral. */
const isDue = ({ action, state }: DeferralChange) => state === "waiting" || (state === "refused" && action === "defer");

/** Sends in order. The server knows a change by its id, so one whose answer was lost can safely go again. */
export async function sendDeferralChanges(signal: AbortSignal): Promise<void> {
	for (const change of useDeferrals.getState().changes) {
		if (!isDue(change) || !isOurs(change) || !useDeferrals.getState().changes.includes(change)) continue;
		await (change.action === "defer" ? sendDeferral(change, signal) : sendClear(change, signal));
	}
}

async function sendDeferral(change: DeferralChange, signal: AbortSignal): Promise<void> {
	const { id } = change.deferral;
	const outcome = await crewApi.defer(deferralRequestSchema.parse(change.deferral), signal);
	if (isRejected(outcome)) return mark(change, "refused", outcome.message);
	// Another crew had deferred the item too. Taking back this entry must not clear theirs, which no one here has seen.
	if (demand(outcome).value.id !== id) dropChanges(({ action, deferral }) => action === "clear" && deferral.id === id);
	mark(change, "sent");
}

async function sendClear(change: DeferralChange, signal: AbortSignal): Promise<void> {
	const outcome = await crewApi.clearDeferral(change.deferral.id, change.madeAt, signal);
	if (!isRejected(outcome)) demand(outcome);
	else if (outcome.code !== "NOT_FOUND") return mark(change, "refused", outcome.message);
	dropChanges(({ action, deferral }) => action === "defer" && deferral.id === change.deferral.id);
	mark(change, "sent");
}

function mark(change: DeferralChange, state: DeferralChange["state"], refusal?: string): void {
	setChanges((changes) => changes.map((each) => (each === change ? { ...change, state, refusal } : each)));
}

/** Takes the deferrals of a manifest that was fetched after the sending, in place of the changes that it shows. */
export async function adoptPublishedDeferrals({ aircraft, deferrals }: Manifest): Promise<void> {
	const before = useDeferrals.getState();
	const fresh = Object.fromEntries(
		aircraft.map(({ id }) => [id, deferrals.filter((each) => each.aircraftId === id && !each.cleared)]),
	);
	const isSettled = ({ action, state, deferral }: DeferralChange) => {
		const open = fresh[deferral.aircraftId];
		if (!open) return false;
		return (
			state === "sent" || (state === "refused" && action === "clear" && !open.some(({ id }) => id === deferral.id))
		);
	};
	const after = {
		published: { ...before.published, ...fresh },
		changes: before.changes.filter((change) => !isSettled(change)),
	};
	if (JSON.stringify(after) !== JSON.stringify(before)) useDeferrals.setState(after);
	await useDeferrals.flush();
}
