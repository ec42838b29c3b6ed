import { z } from "zod";

import { AUTO_FLAP } from "@/contract/takeoff";
import { createDraft } from "@/store/drafts";

import { blankConditions, conditionsFormSchema } from "./conditions-form";
import { upgradeForm } from "./upgrade-form";

const takeoffFormSchema = conditionsFormSchema.extend({
	/** In %MAC. Left empty, it is the loadsheet's. */
	cg: z.string(),
	fullThrust: z.boolean(),
	maxAssumed: z.string(),
});

export type TakeoffForm = z.infer<typeof takeoffFormSchema>;

const blank = (icao?: string): TakeoffForm => ({
	...blankConditions(icao),
	flap: AUTO_FLAP,
	cg: "",
	fullThrust: false,
	maxAssumed: "",
});

export const takeoffDraft = createDraft<TakeoffForm>({
	name: "takeoff",
	schema: takeoffFormSchema,
	blank: (flight) => blank(flight?.departure),
	upgrade: (stored) => upgradeForm(stored, blank(), "towKg"),
	shortLived: true,
});

export const mayAssume = (form: TakeoffForm) => !form.fullThrust && form.condition !== "contaminated";
