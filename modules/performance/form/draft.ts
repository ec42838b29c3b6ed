import { useEffect } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import type { Flight } from "@/contract/flight";
import { useFlight } from "@/hooks/useAircraft";
import { onForeground } from "@/services/device";
import { createUserStore, type PersistedStore } from "@/store/persisted";
import { useCockpit } from "@/store/useCockpit";

import type { Change } from "./conditions-form";

/** Inputs outlast a restart during a turnaround, and never until another duty. */
const KEPT_FOR_MS = 3 * 60 * 60_000;

type Kept<Form> = {
	/** The aircraft and the flight that `form` was entered for. */
	subject: string;
	form: Form | null;
	editedAt: number;
};

/** One screen's inputs. They belong to one aircraft and flight, and are emptied when either changes. */
export type Draft<Form> = {
	store: PersistedStore<Kept<Form>>;
	blank: (flight: Flight | null) => Form;
	edit: (change: Change<Form>) => void;
	read: () => Form;
};

const subjectOf = ({ aircraftId, flight }: { aircraftId: string | null; flight: Flight | null }) =>
	[aircraftId, flight?.number, flight?.date, flight?.departure, flight?.destination].join();

export const useSubject = () => useCockpit(subjectOf);

const unlessExpired = <Form>(kept: Kept<Form>): Kept<Form> =>
	kept.form && Math.abs(Date.now() - kept.editedAt) > KEPT_FOR_MS ? { ...kept, form: null } : kept;

export function createDraft<Form>({
	name,
	schema,
	blank,
	upgrade = (form) => form,
}: {
	name: string;
	schema: z.ZodType<Form>;
	blank: Draft<Form>["blank"];
	upgrade?: (stored: unknown) => unknown;
	shortLived: true;
}): Draft<Form> {
	const store = createUserStore<Kept<Form>>({
		name,
		format: 2,
		upgrade: (data) => z.looseObject({ form: z.looseObject({}).transform(upgrade).nullable() }).parse(data),
		schema: z.object({ subject: z.string(), form: schema.nullable(), editedAt: z.number() }).transform(unlessExpired),
		initial: { subject: "", form: null, editedAt: 0 },
	});
	// A tablet sleeps between duties far more often than it restarts.
	onForeground(() => store.setState(unlessExpired));

	function read() {
		const [kept, cockpit] = [store.getState(), useCockpit.getState()];
		return kept.subject === subjectOf(cockpit) && kept.form ? kept.form : blank(cockpit.flight);
	}

	function edit(change: Change<Form>) {
		const form = read();
		store.setState({
			subject: subjectOf(useCockpit.getState()),
			form: { ...form, ...change(form) },
			editedAt: Date.now(),
		});
	}

	return { store, blank, edit, read };
}

export function useDraft<Form>({ store, blank }: Draft<Form>): Form {
	const subject = useSubject();
	const flight = useFlight();
	const form = useStore(store, (kept) => (kept.subject === subject ? kept.form : null));

	// Otherwise a return to the earlier aircraft or flight would bring its figures back.
	useEffect(() => {
		if (store.getState().subject !== subject) store.setState({ subject, form: null });
	}, [store, subject]);

	return form ?? blank(flight);
}
