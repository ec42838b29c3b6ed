import type { TakeoffInput } from "@/contract/takeoff";
import { readsCg } from "@/engine";
import { readTemperature } from "@/formats/fields";
import { readDecimal } from "@/formats/numbers";
import { useSentWeight } from "@/hooks/flight/sent-weight";
import type { AircraftData } from "@/hooks/useDatabase";
import { useDraft } from "@/store/drafts";

import { useCheckedForm } from "../useCheckedForm";

import { followSheet } from "./changes";
import { gapsIn, optional, valueOf, within } from "./gaps";
import { mayAssume, takeoffDraft } from "./takeoff-form";

const { edit } = takeoffDraft;

/** A rear-engined aircraft's CG may be a little ahead of its mean chord. */
const MAC_PCT = { min: -10, max: 70 };

/** The takeoff's form, with the engine's input at the default V1. */
export function useTakeoffForm(aircraftData: AircraftData) {
	const form = useDraft(takeoffDraft);
	useSentWeight("takeoff", (sheet) => edit((sent) => ({ ...followSheet(sheet, "towKg")(sent), cg: "" })));

	const needsCg = readsCg(aircraftData.database);
	const cg = optional(within(readDecimal(needsCg ? form.cg.replace("%", "") : ""), MAC_PCT.min, MAC_PCT.max));
	const cap = optional(readTemperature(mayAssume(form) ? form.maxAssumed : ""));
	const checkedForm = useCheckedForm({ aircraftData, role: "takeoff", form, edit, typedCg: valueOf(cg) ?? undefined });
	const { parsed, matchingSheet } = checkedForm;

	const gaps = [
		...parsed.gaps,
		...gapsIn([
			["cg", cg],
			["maxAssumed", cap],
		]),
	];
	const input: TakeoffInput | null =
		parsed.conditions && gaps.length === 0
			? {
					...parsed.conditions,
					intersection: form.intersection,
					macPct: needsCg ? (valueOf(cg) ?? matchingSheet?.macPct) : undefined,
					fullThrust: form.fullThrust,
					maxAssumedTempC: valueOf(cap),
				}
			: null;
	return { ...checkedForm, form, edit, needsCg, gaps, input };
}

export type CheckedTakeoff = ReturnType<typeof useTakeoffForm>;
