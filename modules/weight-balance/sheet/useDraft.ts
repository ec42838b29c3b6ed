import { z } from "zod";

import { idSchema } from "@/contract/common";
import { type Flight, flightSchema } from "@/contract/flight";
import { BLANK, type Entries, entriesSchema, isStarted } from "@/hooks/loadsheet/entries";
import { newId } from "@/services/device";
import { createUserStore } from "@/store/persisted";

const DRAFTS_KEPT = 30;

const draftSchema = z.object({
	registration: z.string(),
	flight: flightSchema.nullable(),
	sheetId: idSchema,
	edition: z.int().positive(),
	/** The record that this edition is, or will be. */
	recordId: idSchema,
	isFinal: z.boolean(),
	/** The record of the edition before, which holds until this one is final. */
	earlierId: idSchema.nullable(),
	/** Typed before there was a flight, and not yet confirmed as this flight's. */
	isCarried: z.boolean(),
	entries: entriesSchema,
});

export type Draft = z.infer<typeof draftSchema>;

/** The registration and flight that a sheet belongs to, and their key. */
export type Leg = { scope: string; registration: string; flight: Flight | null };

/** By scope, the last changed last. */
export const useDrafts = createUserStore<Record<string, Draft>>({
	name: "loadsheet-drafts",
	format: 1,
	schema: z.record(z.string(), draftSchema),
	initial: {},
});

export const useDraft = ({ scope }: Leg): Draft | undefined => useDrafts((drafts) => drafts[scope]);

const firstDraft = ({ registration, flight }: Leg): Draft => ({
	registration,
	flight,
	sheetId: newId(),
	edition: 1,
	recordId: newId(),
	isFinal: false,
	earlierId: null,
	isCarried: false,
	entries: BLANK,
});

function change(leg: Leg, part: (draft: Draft) => Partial<Draft>) {
	const { [leg.scope]: draft = firstDraft(leg), ...others } = useDrafts.getState();
	const kept = Object.entries(others).slice(1 - DRAFTS_KEPT);
	useDrafts.setState({ ...Object.fromEntries(kept), [leg.scope]: { ...draft, ...part(draft) } }, true);
}

export const editDraft = (leg: Leg, part: (entries: Entries) => Partial<Entries>) =>
	change(leg, ({ entries }) => ({ entries: { ...entries, ...part(entries) } }));

export const clearDraft = (leg: Leg) => change(leg, () => ({ entries: BLANK, isCarried: false }));

export const confirmCarried = (leg: Leg) => change(leg, () => ({ isCarried: false }));

export const markFinal = (leg: Leg, recordId: string) =>
	change(leg, () => ({ recordId, isFinal: true, earlierId: null, isCarried: false, entries: BLANK }));

/** A draft of these entries. After a final sheet, it is the next edition. */
export function startDraft(leg: Leg, entries: Entries) {
	change(leg, ({ isFinal, edition, recordId }) => ({
		...(isFinal && { isFinal: false, edition: edition + 1, recordId: newId(), earlierId: recordId }),
		entries,
		isCarried: false,
	}));
}

/** A load that does not follow from the sheet before. With no flight it may be another leg's, and supersedes nothing. */
export function startAfresh(leg: Leg, entries: Entries) {
	if (leg.flight) startDraft(leg, entries);
	else change(leg, () => ({ ...firstDraft(leg), entries }));
}

export function returnToEarlier(leg: Leg, earlierId: string) {
	change(leg, ({ edition }) => ({ edition: edition - 1 }));
	markFinal(leg, earlierId);
}

const isUnused = (draft?: Draft) => !draft || (!draft.isFinal && draft.edition === 1 && !isStarted(draft.entries));

/** While this leg has no sheet: the latest load typed for the same aircraft elsewhere and never finalised. */
export function useUnfinished({ scope, registration }: Leg): Draft | undefined {
	const isWaiting = (draft: Draft) =>
		draft.registration === registration && draft.edition === 1 && isStarted(draft.entries);
	return useDrafts((drafts) => (isUnused(drafts[scope]) ? Object.values(drafts).filter(isWaiting).pop() : undefined));
}

/** A takeoff limit stays behind, since it was calculated for the other leg. */
export function moveDraft(from: Draft, to: Leg) {
	const others = Object.entries(useDrafts.getState()).filter(([, draft]) => draft !== from);
	const entries = { ...from.entries, runwayLimit: null };
	const moved = { ...from, flight: to.flight, isCarried: from.flight === null, entries };
	useDrafts.setState({ ...Object.fromEntries(others), [to.scope]: moved }, true);
}
