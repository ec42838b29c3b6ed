import { z } from "zod";

import { conditionsSchema, runwayResultSchema } from "./conditions";

/** As `flap`, it leaves the choice to the engine. */
export const AUTO_FLAP = "auto";

export const takeoffInputSchema = conditionsSchema.extend({
	intersection: z.string().nullish(),
	antiIce: z.boolean(),
	packsOn: z.boolean(),
	fullThrust: z.boolean().optional(),
	/** The crew's cap on the assumed temperature. */
	maxAssumedTempC: z.number().nullish(),
	v1Sel: z.int().nullish(),
});

/** What is left of the runway after a shortening and an intersection. */
const takeoffRunSchema = z.object({
	/** From the start of the published TORA to where the roll starts. */
	startM: z.number(),
	toraM: z.number(),
	todaM: z.number(),
	asdaM: z.number(),
});

const figure = z.number().nullable();

/** Speeds, distances and temperatures are `null` when overweight; distances also without `hasDistances`. */
export const takeoffResultSchema = runwayResultSchema.extend({
	input: takeoffInputSchema,
	declared: takeoffRunSchema,
	obstaclesChecked: z.boolean(),
	hasDistances: z.boolean(),
	invalidReason: z.enum(["overweight", "v1DoesNotFit", "v1BelowDefault"]).nullable(),
	flap: z.string(),
	/** `null` when no weight works. */
	limitWeightKg: figure,
	/** Negative when overweight. */
	weightMarginKg: figure,
	assumedTempC: figure,
	/** Before the crew's cap. */
	highestAssumedTempC: figure,
	noAssumedTempReason: z.enum(["contaminated", "penalty", "fullThrust", "tooHeavy", "noData", "capped"]).nullable(),
	vr: figure,
	v2: figure,
	v1Min: figure,
	v1Max: figure,
	v1Bal: figure,
	/** The V1 used when the input names none. */
	v1Default: figure,
	v1Sel: figure,
	/** The band of V1 that fits the runway. */
	v1FitMin: figure,
	v1FitMax: figure,
	/** At `v1Sel`, from the start of the roll, line-up included. `torM` is `null` where the database has none. */
	todM: figure,
	torM: figure,
	asdM: figure,
	balancedTodM: figure,
	balancedAsdM: figure,
	/** ASDA less ASD. */
	stopMarginM: figure,
	/** The distance that overruns most when `v1Sel` does not fit. */
	overrun: z.object({ distance: z.enum(["tod", "tor", "asd"]), byM: z.number() }).nullable(),
});

export type TakeoffInput = z.infer<typeof takeoffInputSchema>;
export type TakeoffRun = z.infer<typeof takeoffRunSchema>;
export type TakeoffResult = z.infer<typeof takeoffResultSchema>;
