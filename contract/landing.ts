import { z } from "zod";

import { conditionsSchema, runwayResultSchema } from "./conditions";

export const landingPhaseSchema = z.enum(["inFlight", "dispatch"]);

export const landingInputSchema = conditionsSchema.extend({
	/** The id of a braking setting. The manual one by default. */
	braking: z.string().nullish(),
	/** In flight by default. */
	phase: landingPhaseSchema.nullish(),
	/** The crew's own additive to VREF, in place of the one that the wind gives. */
	vappAddKt: z.int().nullish(),
});

/** The figures are `null` where the setting has no data. */
const brakingDistanceSchema = z.object({
	setting: z.string(),
	label: z.string(),
	manual: z.boolean(),
	/** From the threshold, factor included. */
	meters: z.number().nullable(),
	factor: z.number().nullable(),
	/** LDA less the distance. */
	marginM: z.number().nullable(),
	exceedsLda: z.boolean(),
});

export const landingResultSchema = runwayResultSchema.extend({
	input: landingInputSchema,
	phase: landingPhaseSchema,
	braking: z.string(),
	/** That of the chosen braking. */
	factor: z.number().nullable(),
	vref: z.number(),
	vappAddKt: z.number(),
	vapp: z.number(),
	/** In the database's order. */
	distances: z.array(brakingDistanceSchema),
	/** After any shortening. */
	ldaM: z.number(),
	/** From the start of the published TORA, for drawing. Without a published one, the LDA ends with the TORA. */
	thresholdM: z.number(),
	/** The least of the structural maximum and the database's weight limits, whatever the runway's length. */
	limitWeightKg: z.number(),
	/** To `limitWeightKg`. Negative when overweight. */
	weightMarginKg: z.number(),
	overweight: z.boolean(),
	/** The limit to show: the most, up to `limitWeightKg`, at which the chosen braking fits. `null` if nothing does. */
	maxWeightKg: z.number().nullable(),
	/** `limitCode`, `FIELD`, or `DATA` (the tables end). */
	maxWeightCode: z.string(),
	maxWeightMarginKg: z.number().nullable(),
});

export type LandingPhase = z.infer<typeof landingPhaseSchema>;
export type LandingInput = z.infer<typeof landingInputSchema>;
export type BrakingDistance = z.infer<typeof brakingDistanceSchema>;
export type LandingResult = z.infer<typeof landingResultSchema>;
