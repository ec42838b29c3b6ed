import { useEffect, useMemo } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import { idSchema } from "@/contract/common";
import type { Flight } from "@/contract/flight";
import { useFlight } from "@/hooks/useAircraft";
import { onForeground } from "@/services/device";
import { createUserStore, type PersistedStore } from "@/store/persisted";
import { useCockpit } from "@/store/useCockpit";

import type { Change } from "./conditions-form";

/** Inputs outlast a restart during a turnaround, and never until another duty. */
const KEPT_FOR_MS = 3 * 60 * 60_000;
const SENDINGS_KEPT = 40;

type Kept<Form> = {
	/** The aircraft and the flight that `form` was entered for. */
	subject: string;
	form: Form | null;
	editedAt: number;
	/** The loadsheet's sendings that have been taken, so that each is taken once. */
	taken: string[];
};

/** One screen's inputs. They belong to one aircraft and flight, and are emptied when either changes. */
export type Draft<Form> = {
	store: PersistedStore<Kept<Form>>;
	blank: (flight: Flight | null) => Form;
	edit: (change: Change<Form>) => void;
	/** As `edit`, but only the first time for each `sendId`. */
	take: (sendId: string, change: Change<Form>) => void;
};

const subjectOf = ({ aircraftId, flight }: { aircraftId: string | null; flight: Flight | null }) =>
	[aircraftId, flight?.number, flight?.date, flight?.departure, flight?.destination].join();

export const useSubject = () => useCockpit(subjectOf);

const unlessExpired = <Form>(kept: Kept<Form>): Kept<Form> =>
	kept.form && Math.abs(Date.now() - kept.editedAt) > KEPT_FOR_MS ? { ...kept, form: null } : kept;

export function createDraft<Form>(name: string, schema: z.ZodType<Form>, blank: Draft<Form>["blank"]): Draft<Form> {
	const store = createUserStore<Kept<Form>>({
		name,
		format: 1,
		schema: z
			.object({ subject: z.string(), form: schema.nullable(), editedAt: z.number(), taken: z.array(idSchema) })
			.transform(unlessExpired),
		initial: { subject: "", form: null, editedAt: 0, taken: [] },
	});
	// A tablet sleeps between duties far more often than it restarts.
	onForeground(() => store.setState(unlessExpired));

	function edit(change: Change<Form>) {
		const cockpit = useCockpit.getState();
		const subject = subjectOf(cockpit);
		store.setState((kept) => {
			const form = kept.subject === subject && kept.form ? kept.form : blank(cockpit.flight);
			return { subject, form: { ...form, ...change(form) }, editedAt: Date.now() };
		});
	}

	function take(sendId: string, change: Change<Form>) {
		const { taken } = store.getState();
		if (taken.includes(sendId)) return;
		store.setState({ taken: [...taken, sendId].slice(-SENDINGS_KEPT) });
		edit(change);
	}

	return { store, blank, edit, take };
}

export function useDraftForm<Form>({ store, blank }: Draft<Form>): Form {
	const subject = useSubject();
	const flight = useFlight();
	const form = useStore(store, (kept) => (kept.subject === subject ? kept.form : null));

	// Otherwise a return to the earlier aircraft or flight would bring its figures back.
	useEffect(() => {
		if (store.getState().subject !== subject) store.setState({ subject, form: null });
	}, [store, subject]);

	return useMemo(() => form ?? blank(flight), [blank, flight, form]);
}
