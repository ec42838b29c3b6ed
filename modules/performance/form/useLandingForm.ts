import type { LandingInput } from "@/contract/landing";
import type { AircraftData } from "@/hooks/useDatabase";

import { useCheckedForm } from "../useCheckedForm";

import { useDraftForm } from "./draft";
import { landingDrafts, type LandingKind } from "./landing-form";

/** One of the flight's landings, with the engine's input. */
export function useLandingForm(aircraftData: AircraftData, kind: LandingKind) {
	const draft = landingDrafts[kind];
	const form = useDraftForm(draft);
	const checkedForm = useCheckedForm(aircraftData, form, draft, kind === "return" ? "towKg" : "lwKg");
	const { gaps, conditions } = checkedForm.parsed;
	const { braking, reversers, phase } = form;
	const input: LandingInput | null = conditions && { ...conditions, braking, reversers, phase };
	return { ...checkedForm, form, edit: draft.edit, gaps, input };
}

export type CheckedLanding = ReturnType<typeof useLandingForm>;
