import type { AircraftData } from "@/hooks/useDatabase";

import { useCheckedForm } from "../useCheckedForm";

import { useDraftForm } from "./draft";
import { readTakeoff, takeoffDraft } from "./takeoff-form";

/** The takeoff's form, with the engine's input at the default V1. */
export function useTakeoffForm(aircraftData: AircraftData) {
	const form = useDraftForm(takeoffDraft);
	const checkedForm = useCheckedForm(aircraftData, form, takeoffDraft, "towKg");
	return { ...checkedForm, form, edit: takeoffDraft.edit, ...readTakeoff(form, checkedForm.parsed) };
}

export type CheckedTakeoff = ReturnType<typeof useTakeoffForm>;
