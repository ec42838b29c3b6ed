import type { LandingRole } from "@/contract/flight";
import type { LandingInput } from "@/contract/landing";
import { readWholeNumber } from "@/formats/numbers";
import { useSentWeight } from "@/hooks/flight/sent-weight";
import { useFlight } from "@/hooks/useAircraft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useFormInView } from "@/hooks/useFormInView";
import { useDraft } from "@/store/drafts";

import { useCheckedForm } from "../useCheckedForm";

import { followSheet } from "./changes";
import type { Edit } from "./conditions-form";
import { changeReturn, ownParts, returnForm, withTakeoffPenalties } from "./from-takeoff";
import { gapsIn, optional, valueOf } from "./gaps";
import { landingDrafts, type LandingForm, showLanding } from "./landing-form";
import { takeoffDraft } from "./takeoff-form";

/** One of the flight's landings, with the engine's input. */
export function useLandingForm(aircraftData: AircraftData, kind: LandingRole) {
	const draft = landingDrafts[kind];
	const stored = useDraft(draft);
	const flight = useFlight();
	const takeoff = useFormInView(takeoffDraft) ?? takeoffDraft.blank(flight);
	const isReturn = kind === "return";
	const form = withTakeoffPenalties(isReturn ? returnForm(stored, takeoff) : stored, takeoff);

	// Takeoff's penalties are stored with each change, since its form is gone before a long flight lands.
	const edit: Edit<LandingForm> = (change) =>
		draft.edit((before) => {
			const now = takeoffDraft.read();
			const penalised = withTakeoffPenalties(before, now);
			return { ...penalised, ...(isReturn ? changeReturn(change, now) : change)(penalised) };
		});

	useSentWeight("landing", (sheet) => {
		landingDrafts.destination.edit(followSheet(sheet, "lwKg"));
		showLanding("destination");
	});

	const checkedForm = useCheckedForm({ aircraftData, role: kind, form, edit });
	const { conditions } = checkedForm.parsed;
	const additive = optional(readWholeNumber(form.vappAdd.replace(/^\s*\+/, "")));
	const gaps = [...checkedForm.parsed.gaps, ...gapsIn([["vappAdd", additive]])];
	const input: LandingInput | null =
		conditions && gaps.length === 0
			? { ...conditions, braking: form.braking, phase: form.phase, vappAddKt: valueOf(additive) }
			: null;

	return {
		...checkedForm,
		form,
		edit,
		gaps,
		input,
		takeoffPenalties: takeoff.addedPenalties,
		/** In a return, the parts that differ from Takeoff. */
		ownParts: isReturn ? ownParts(stored, takeoff) : [],
	};
}

export type CheckedLanding = ReturnType<typeof useLandingForm>;
