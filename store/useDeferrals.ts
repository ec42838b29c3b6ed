import { z } from "zod";

import { idSchema, instantSchema } from "@/contract/common";
import { type Deferral, deferralSchema } from "@/contract/mel";
import type { Manifest } from "@/contract/package";
import { newId } from "@/services/device";

import { createDeviceStore } from "./persisted";
import { usePackage } from "./usePackage";
import { signedInUser } from "./useSession";

const changeSchema = z.object({
	action: z.enum(["defer", "clear"]),
	deferral: deferralSchema,
	madeBy: idSchema,
	madeAt: instantSchema,
	/** A `sent` change stays until a manifest that shows it is installed, so the deferral never drops out between. */
	state: z.enum(["waiting", "sent", "refused"]),
	/** The server's reason, when `refused`. */
	refusal: z.string().optional(),
});

export type DeferralChange = z.infer<typeof changeSchema>;

const deferralsSchema = z.object({
	/** By aircraft id, the open deferrals at the last sync by any user. */
	published: z.record(z.string(), z.array(deferralSchema)),
	/** The outbox, oldest first. */
	changes: z.array(changeSchema),
});

type DeferralsState = z.infer<typeof deferralsSchema>;

/** Deferrals belong to the aircraft, so all users of the device share them. */
export const useDeferrals = createDeviceStore<DeferralsState>({
	name: "deferrals",
	format: 1,
	schema: deferralsSchema,
	initial: { published: {}, changes: [] },
	followsOtherTabs: true,
});

/** The user's own manifest stands in if the shared copy has been lost. */
function publishedOn(aircraftId: string, { published }: DeferralsState, manifest: Manifest | null): Deferral[] {
	return published[aircraftId] ?? manifest?.deferrals.filter((each) => each.aircraftId === aircraftId) ?? [];
}

/** The changes that this device has made to a deferral show as its `delivery`. */
export type KnownDeferral = Deferral & { delivery: DeferralChange["state"]; refusal?: string };

const isSameItem = (a: Deferral, b: Deferral) => a.aircraftId === b.aircraftId && a.melItemNumber === b.melItemNumber;

/**
 * An aircraft's open deferrals, one for each item: the server's, with this device's changes laid over them.
 * A refusal errs on the safe side: a refused deferral still applies, and a refused clear does not.
 */
export function openDeferrals(aircraftId: string, state: DeferralsState, manifest: Manifest | null): KnownDeferral[] {
	const changes = state.changes.filter(({ deferral }) => deferral.aircraftId === aircraftId);
	const clears = changes.filter(({ action }) => action === "clear");
	const candidates: KnownDeferral[] = [
		...publishedOn(aircraftId, state, manifest).map((deferral) => ({ ...deferral, delivery: "sent" as const })),
		...changes
			.filter(({ action }) => action === "defer")
			.map(({ deferral, state, refusal }) => ({ ...deferral, delivery: state, refusal })),
	];
	const open: KnownDeferral[] = [];
	for (const candidate of candidates) {
		const clear = clears.findLast(({ deferral }) => deferral.id === candidate.id);
		if (clear && clear.state !== "refused") continue;
		const twin = open.find((other) => isSameItem(other, candidate));
		if (!twin) open.push(clear ? { ...candidate, delivery: "refused", refusal: clear.refusal } : candidate);
		else if (candidate.expiresAt < twin.expiresAt) twin.expiresAt = candidate.expiresAt;
	}
	return open;
}

export function setChanges(update: (changes: DeferralChange[]) => DeferralChange[]): void {
	useDeferrals.setState(({ changes }) => ({ changes: update(changes) }));
}

/** Applies at once, and `useAutoSync` sends it. Rejects if it could not be stored: it then holds until the app closes. */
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
	setChanges((changes) => [
		...changes,
		{ action: "defer", deferral, madeBy: user.id, madeAt: deferral.enteredAt, state: "waiting" },
	]);
	await useDeferrals.flush();
}

/** Applies at once, and rejects, as `deferItem` does. */
export async function clearDeferral(open: Deferral): Promise<void> {
	const madeBy = signedInUser().id;
	const published = publishedOn(open.aircraftId, useDeferrals.getState(), usePackage.getState().manifest);
	setChanges((changes) => {
		// What the server refused it never had, so there is nothing to tell it.
		const kept = changes.filter(({ deferral, state }) => state !== "refused" || !isSameItem(deferral, open));
		const entries = [...published, ...kept.map(({ deferral }) => deferral)].filter((each) => isSameItem(each, open));
		const toClear = new Map(entries.map((deferral) => [deferral.id, deferral]));
		for (const { action, deferral } of kept) if (action === "clear") toClear.delete(deferral.id);
		const clears = [...toClear.values()].map((deferral): DeferralChange => ({
			action: "clear",
			deferral,
			madeBy,
			madeAt: new Date().toISOString(),
			state: "waiting",
		}));
		return [...kept, ...clears];
	});
	await useDeferrals.flush();
}

export function dropChanges(isUnwanted: (change: DeferralChange) => boolean): void {
	setChanges((changes) => changes.filter((change) => !isUnwanted(change)));
}
