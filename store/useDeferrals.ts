import { type Deferral, deferralRequestSchema, deferralSchema } from "@/contract/mel";
import type { Manifest } from "@/contract/package";
import { crewApi } from "@/services/crew-api";
import { newId } from "@/services/device";

import { type DeferralChange, deferralChangeSchema, DEFERRALS_FORMAT, type DeferralsState } from "./deferrals-format";
import { defineMessage, type Delivery, discardMessages, type Message, useOutbox } from "./outbox";
import { createDeviceStore } from "./persisted";
import { usePackage } from "./usePackage";
import { signedInUser } from "./useSession";

/** Deferrals belong to the aircraft, so all users of the device share them. */
export const useDeferrals = createDeviceStore<DeferralsState>({
	...DEFERRALS_FORMAT,
	name: "deferrals",
	initial: { published: {} },
});

export const deferralChanges = defineMessage<DeferralChange>({
	kind: "deferral",
	format: 1,
	schema: deferralChangeSchema,
	// Anyone who flies the aircraft sends it. A refused deferral is offered again, and a refused clear is not.
	isDue: ({ payload, refusal }) =>
		(payload?.action === "defer" || !refusal) &&
		(usePackage.getState().manifest?.aircraft ?? []).some(({ id }) => id === payload?.deferral.aircraftId),
	send: (change, signal) => (change.action === "defer" ? sendDeferral : sendClear)(change, signal),
});

/** All that this device knows of deferrals. */
export interface DeferralSources {
	published: DeferralsState["published"];
	changes: Message<DeferralChange>[];
	manifest: Manifest | null;
}

export const deferralSources = (): DeferralSources => ({
	published: useDeferrals.getState().published,
	changes: deferralChanges.among(useOutbox.getState().queued),
	manifest: usePackage.getState().manifest,
});

/** The user's own manifest stands in if the shared copy has been lost. */
export function publishedOn(aircraftId: string, { published, manifest } = deferralSources()): Deferral[] {
	return published[aircraftId] ?? manifest?.deferrals.filter((each) => each.aircraftId === aircraftId) ?? [];
}

export const entriesOf = ({ id, entryIds = [id] }: Deferral) => entryIds;

const isSameItem = (a: Deferral, b: Deferral) => a.aircraftId === b.aircraftId && a.melItemNumber === b.melItemNumber;

/** The changes that this device has made to a deferral show as its `delivery`. */
export type KnownDeferral = Deferral & { delivery: "sent" | "waiting" | "refused"; refusal?: string };

/**
 * An aircraft's open deferrals, one for each item: the server's, with this device's changes laid over them.
 * A refusal errs on the safe side: a refused deferral still applies, and a refused clear does not.
 */
export function openDeferrals(aircraftId: string, sources = deferralSources()): KnownDeferral[] {
	const changes = sources.changes.filter(({ payload }) => payload.deferral.aircraftId === aircraftId);
	const clears = changes.filter(({ payload }) => payload.action === "clear");
	const cleared = clears.flatMap(({ payload, refusal }) => (refusal ? [] : entriesOf(payload.deferral)));
	const candidates: KnownDeferral[] = [
		...publishedOn(aircraftId, sources).map((deferral): KnownDeferral => {
			const refusal = clears.findLast(({ payload }) => payload.deferral.id === deferral.id)?.refusal;
			return { ...deferral, delivery: refusal ? "refused" : "sent", refusal };
		}),
		...changes
			.filter(({ payload }) => payload.action === "defer")
			.map(({ payload, refusal }): KnownDeferral => ({
				...payload.deferral,
				delivery: refusal ? "refused" : "waiting",
				refusal,
			})),
	];
	const open: KnownDeferral[] = [];
	for (const candidate of candidates) {
		if (entriesOf(candidate).every((id) => cleared.includes(id))) continue;
		const twin = open.find((other) => isSameItem(other, candidate));
		if (!twin) open.push(candidate);
		else if (candidate.expiresAt < twin.expiresAt) twin.expiresAt = candidate.expiresAt;
	}
	return open;
}

/** Applies at once. Rejects if it could not be stored: it then holds until the app closes. */
export async function deferItem(item: Pick<Deferral, "aircraftId" | "melItemNumber" | "expiresAt">): Promise<void> {
	const user = signedInUser();
	const deferral = deferralSchema.parse({
		...item,
		id: newId(),
		enteredAt: new Date().toISOString(),
		enteredBy: user.id,
		enteredByName: user.username,
		cleared: false,
	});
	await deferralChanges.post({ action: "defer", deferral });
}

/** Applies at once, and rejects, as `deferItem` does. */
export async function clearDeferral(open: Deferral): Promise<void> {
	const earlier = deferralSources().changes.filter(({ payload }) => isSameItem(payload.deferral, open));
	const overtaken = earlier.filter(({ payload, refusal }) => payload.action === "defer" || refusal);
	// A deferral that is still waiting may have reached the server all the same. A refused one has not.
	const waiting = overtaken.flatMap(({ payload, refusal }) => (refusal ? [] : payload.deferral));
	const seen = [...publishedOn(open.aircraftId).filter((each) => isSameItem(each, open)), ...waiting];
	const entryIds = seen.flatMap(entriesOf);
	const madeAt = new Date().toISOString();
	const posts = seen.map((each) => deferralChanges.post({ action: "clear", deferral: { ...each, entryIds }, madeAt }));
	await Promise.all(posts);
	await discardMessages(overtaken);
}

/** Stored before the change leaves the outbox, so that a deferral never drops out between the two. */
async function notePublished(deferral: Deferral): Promise<void> {
	const { aircraftId, cleared } = deferral;
	const others = publishedOn(aircraftId).filter((each) =>
		cleared ? each.id !== deferral.id : !isSameItem(each, deferral),
	);
	useDeferrals.setState(({ published }) => ({
		published: { ...published, [aircraftId]: cleared ? others : [...others, deferral] },
	}));
	await useDeferrals.flush();
}

async function sendDeferral({ deferral }: DeferralChange, signal: AbortSignal): Promise<Delivery> {
	const outcome = await crewApi.defer(deferralRequestSchema.parse(deferral), signal);
	if (outcome.status === "ok") await notePublished(outcome.value);
	return outcome;
}

async function sendClear({ deferral, madeAt }: DeferralChange, signal: AbortSignal): Promise<Delivery> {
	const outcome = await crewApi.clearDeferral(deferral.id, entriesOf(deferral), madeAt, signal);
	const isGone = outcome.status === "ok" || (outcome.status === "refused" && outcome.code === "NOT_FOUND");
	if (!isGone) return outcome;
	await notePublished({ ...deferral, cleared: true });
	return { status: "ok" };
}

/** Moves the first release's queue to the outbox. A change that it had sent goes once more, which does no harm. */
export async function upgradeDeferralChanges(): Promise<void> {
	const { changes, published } = useDeferrals.getState();
	if (!changes) return;
	const due = changes.filter(({ action, state }) => action === "defer" || state !== "refused");
	await Promise.all(
		due.map(({ madeBy, state, ...change }) => deferralChanges.post(change, { id: madeBy, operatorId: "" })),
	);
	await useDeferrals.commit({ published });
}
