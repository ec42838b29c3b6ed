import { z } from "zod";

import { conditionsSchema, runwayResultSchema } from "./conditions";

/** As `flap`, it leaves the choice to the engine. */
export const AUTO_FLAP = "auto";

export const takeoffInputSchema = conditionsSchema.extend({
	intersection: z.string().nullish(),
	/** The takeoff CG. Without it, a table that reads it has no data. */
	macPct: z.number().nullish(),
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

/** Speeds, distances, temperatures and outputs are `null` when overweight; distances also without `hasDistances`. */
export const takeoffResultSchema = runwayResultSchema.extend({
	input: takeoffInputSchema,
	declared: takeoffRunSchema,
	obstaclesChecked: z.boolean(),
	hasDistances: z.boolean(),
	invalidReason: z.enum(["overweight", "v1DoesNotFit", "v1BelowDefault"]).nullable(),
	flap: z.string(),
	/** The id of the option that is the thrust rating, where there is one. */
	ratingOption: z.string().nullable(),
	/** `null` when no weight works. */
	limitWeightKg: figure,
	/** Negative when overweight. */
	weightMarginKg: figure,
	assumedTempC: figure,
	/** Before the crew's cap. */
	highestAssumedTempC: figure,
	noAssumedTempReason: z
		.enum(["contaminated", "runwayCode", "penalty", "option", "fullThrust", "tooHeavy", "noData", "capped"])
		.nullable(),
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
	/** With no distances in the database: the least field length that carries the weight, from the end of the line-up. */
	requiredM: figure,
	/** With `requiredM`: the line-up, the field length that is left after it, and that less `requiredM`. */
	field: z.object({ lineUpM: z.number(), lengthM: z.number(), marginM: z.number() }).nullable(),
	/** The distance that overruns most when `v1Sel` does not fit. */
	overrun: z.object({ distance: z.enum(["tod", "tor", "asd"]), byM: z.number() }).nullable(),
});

export type TakeoffInput = z.infer<typeof takeoffInputSchema>;
export type TakeoffRun = z.infer<typeof takeoffRunSchema>;
export type TakeoffResult = z.infer<typeof takeoffResultSchema>;
