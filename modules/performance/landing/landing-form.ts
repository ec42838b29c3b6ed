import { z } from "zod";

import type { Conditions } from "@/contract/conditions";
import { type LandingInput, landingPhaseSchema } from "@/contract/landing";
import type { LandingRecord } from "@/contract/records/landing";
import type { Units } from "@/contract/units";

import { blankConditions, conditionsFormSchema } from "../form/conditions-form";
import { createDraft } from "../form/draft";
import { conditionsFormOf } from "../form/from-record";

const landingFormSchema = conditionsFormSchema.extend({
	/** `null` is manual braking, whatever the database calls it. */
	braking: z.string().nullable(),
	reversers: z.boolean(),
	phase: landingPhaseSchema,
});

export type LandingForm = z.infer<typeof landingFormSchema>;

export const landingDraft = createDraft<LandingForm>("landing", landingFormSchema, (flight) => ({
	...blankConditions(flight?.destination),
	braking: null,
	reversers: true,
	phase: "inFlight",
}));

export const readLanding = ({ braking, reversers, phase }: LandingForm, conditions: Conditions): LandingInput => ({
	...conditions,
	braking,
	reversers,
	phase,
});

export function landingFormOf(record: LandingRecord, units: Units): LandingForm {
	const { braking, phase, input } = record.result;
	return { ...conditionsFormOf(record, units), braking, phase, reversers: input.reversers };
}

export const chooseBraking = (braking: string) => landingDraft.edit(() => ({ braking }));
