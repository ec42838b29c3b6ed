import { z } from "zod";
import { useStore } from "zustand";

import { type Flight, flightSchema } from "@/contract/flight";
import { onForeground } from "@/services/device";

import { createUserStore, type PersistedStore } from "./persisted";
import { type Cockpit, scopeKey, useCockpit } from "./useCockpit";
import { usePackage } from "./usePackage";

/** With the largest sheet, these take well under a tenth of the key-value store. */
const LEGS_KEPT = 30;
/** A short-lived form outlasts a restart during a turnaround, and never until another duty. */
const SHORT_LIFE_MS = 3 * 60 * 60_000;

type Entry<Form> = { form: Form; flight: Flight | null; editedAt: number };
/** By leg, the last changed last. */
type Entries<Form> = Record<string, Entry<Form>>;

interface DraftOptions<Form> {
	/** Unique, and never changed. */
	name: string;
	schema: z.ZodType<Form>;
	blank: (flight: Flight | null) => Form;
	/** Brings a form of the first release up to `schema`. */
	upgrade?: (releasedForm: unknown) => unknown;
	/** For runway and weather. It lapses, and does not pass from no flight to the flight that is then entered. */
	shortLived?: boolean;
}

/** What is being typed on one screen. Each flight has its own, for each aircraft. */
export interface Draft<Form> extends DraftOptions<Form> {
	store: PersistedStore<Entries<Form>>;
	/** These three act on the current flight and aircraft. */
	read: () => Form;
	edit: (change: (form: Form) => Partial<Form>) => void;
	discard: () => void;
}

type Manifest = ReturnType<typeof usePackage.getState>["manifest"];

function aircraftKey(manifest: Manifest, aircraftId: string | null): string {
	const registration = manifest?.aircraft.find(({ id }) => id === aircraftId)?.registration;
	return scopeKey(manifest?.user.id ?? "", registration ?? "", null);
}

const flightPart = ({ flight, flightId }: Cockpit, shortLived = false) => (flight || !shortLived ? `/${flightId}` : "");

const entriesOf = <Form>(form: z.ZodType<Form>) =>
	z.record(z.string(), z.object({ form, flight: flightSchema.nullable(), editedAt: z.number() }));

export function createDraft<Form>(options: DraftOptions<Form>): Draft<Form> {
	const { name, schema, blank, upgrade = (form) => form, shortLived } = options;

	function unlapsed(entries: Entries<Form>): Entries<Form> {
		const all = Object.entries(entries);
		const kept = all.filter(([, { editedAt }]) => !shortLived || Math.abs(Date.now() - editedAt) <= SHORT_LIFE_MS);
		return kept.length < all.length ? Object.fromEntries(kept) : entries;
	}

	const store = createUserStore<Entries<Form>>({
		name: `draft-${name}`,
		format: 2,
		schema: entriesOf(schema).transform(unlapsed),
		upgrade: (released) => entriesOf(z.unknown().transform(upgrade)).parse(released),
		initial: {},
	});
	const lapse = () => store.setState(unlapsed, true);
	// A tablet sleeps between duties far more often than it restarts.
	onForeground(lapse);
	useCockpit.subscribe(lapse);

	function currentKey(): string {
		const cockpit = useCockpit.getState();
		return aircraftKey(usePackage.getState().manifest, cockpit.aircraftId) + flightPart(cockpit, shortLived);
	}

	const others = () => Object.entries(store.getState()).filter(([key]) => key !== currentKey());
	const read = () => store.getState()[currentKey()]?.form ?? blank(useCockpit.getState().flight);

	function edit(change: (form: Form) => Partial<Form>): void {
		const form = read();
		const entry = { form: { ...form, ...change(form) }, flight: useCockpit.getState().flight, editedAt: Date.now() };
		store.setState(Object.fromEntries([...others().slice(1 - LEGS_KEPT), [currentKey(), entry]]), true);
	}

	return { ...options, store, read, edit, discard: () => store.setState(Object.fromEntries(others()), true) };
}

function useKeys({ shortLived }: { shortLived?: boolean }) {
	const aircraftId = useCockpit((cockpit) => cockpit.aircraftId);
	const aircraft = usePackage(({ manifest }) => aircraftKey(manifest, aircraftId));
	return { aircraft, leg: aircraft + useCockpit((cockpit) => flightPart(cockpit, shortLived)) };
}

/** `undefined` until the first edit. While not `isWatching` it is `undefined` too, and an edit renders nothing. */
export function useTypedForm<Form>(draft: Draft<Form>, isWatching = true): Form | undefined {
	const { leg } = useKeys(draft);
	return useStore(draft.store, (entries) => (isWatching ? entries[leg]?.form : undefined));
}

export function useDraft<Form>(draft: Draft<Form>): Form {
	const flight = useCockpit((cockpit) => cockpit.flight);
	return useTypedForm(draft) ?? draft.blank(flight);
}

export function useHasDraft<Form>(draft: Draft<Form>): boolean {
	const { leg } = useKeys(draft);
	return useStore(draft.store, (entries) => leg in entries);
}

/** The latest that was typed for the same aircraft on another leg, and is `wanted`. */
export function useOtherDraft<Form>(draft: Draft<Form>, wanted: (form: Form) => boolean): Entry<Form> | undefined {
	const { aircraft, leg } = useKeys(draft);
	const isOther = ([key, { form }]: [string, Entry<Form>]) =>
		key !== leg && key.startsWith(`${aircraft}/`) && wanted(form);
	return useStore(draft.store, (entries) => Object.entries(entries).findLast(isOther)?.[1]);
}

/** Moves another leg's entry to the current one, as `form`. */
export function moveDraft<Form>(draft: Draft<Form>, from: Entry<Form>, form: Form): void {
	const kept = Object.entries(draft.store.getState()).filter(([, entry]) => entry !== from);
	draft.store.setState(Object.fromEntries(kept), true);
	draft.edit(() => form);
}
