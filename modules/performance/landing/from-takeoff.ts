import type { MassUnit } from "@/contract/units";
import type { SheetState } from "@/store/useHandoff";

import { takeSheetWeight } from "../form/changes";
import { blankConditions, type Change, type ConditionsForm, conditionsFormSchema } from "../form/conditions-form";

import type { LandingForm } from "./landing-form";

/** A fault that the crew added for the takeoff is still there at the landing. */
const penaltiesOf = (...forms: ConditionsForm[]) => [...new Set(forms.flatMap((form) => form.addedPenalties))];

/** The departure's runway, weather and weight, as an in-flight landing. */
export const toImmediateReturn =
	(takeoff: ConditionsForm): Change<LandingForm> =>
	(landing) => ({
		// Parsing drops the fields that only a takeoff has.
		...conditionsFormSchema.parse(takeoff),
		intersection: null,
		weightFrom: "takeoff",
		flap: landing.flap,
		addedPenalties: penaltiesOf(takeoff, landing),
		acknowledged: [],
		phase: "inFlight",
	});

/** Keeps what has been prepared for the destination, and nothing of a return or of another airport. */
export const toDestination =
	(takeoff: ConditionsForm, destination: string | undefined, sheet: SheetState | null, unit: MassUnit): Change =>
	(landing) => {
		const prepared = landing.weightFrom !== "takeoff" && (!destination || landing.enteredFor === destination);
		const start = prepared ? landing : { ...blankConditions(destination), flap: landing.flap };
		return {
			...start,
			...(sheet && takeSheetWeight(sheet, "lwKg", unit)(start)),
			addedPenalties: penaltiesOf(takeoff, landing),
		};
	};
