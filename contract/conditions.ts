import { z } from "zod";

import { aircraftLimitsSchema } from "./aircraft";
import { declaredRunwaySchema, obstacleSchema } from "./airport";
import { chosenOptionSchema, optionChoicesSchema, outputLabelSchema } from "./options";

/** These have a depth. */
export const LOOSE_CONTAMINANTS = ["standingWater", "slush", "drySnow", "wetSnow"] as const;
export const CONTAMINANTS = [...LOOSE_CONTAMINANTS, "compactSnow", "ice"] as const;
export const SURFACES = ["dry", "wet", ...CONTAMINANTS] as const;
export const RUNWAY_CONDITIONS = ["dry", "wet", "contaminated"] as const;
export const QNH_RANGE_HPA = { min: 870, max: 1085 };

/** The runway condition codes run from nil braking to dry. */
export const NIL_CODE = 0;
export const WET_CODE = 5;
export const DRY_CODE = 6;
/** Those that tables can have, best first. */
export const RUNWAY_CODES = [6, 5, 4, 3, 2, 1];

export const surfaceSchema = z.enum(SURFACES);
export const runwayCodeSchema = z.int().min(NIL_CODE).max(DRY_CODE);

const noticedM = z.number().positive().optional();

const shorteningSchema = z.strictObject({
	/** The metres closed at each end, as seen in the direction of travel. */
	startM: z.number().nonnegative(),
	endM: z.number().nonnegative(),
	/** The declared distances that a notice gives. */
	declared: z.strictObject({ toraM: noticedM, todaM: noticedM, asdaM: noticedM, ldaM: noticedM }).optional(),
});

/** What a takeoff and a landing both start from. */
export const conditionsSchema = z.strictObject({
	/** Not calculated with: it and the runway's `ident` let a result name its own place. */
	icao: z.string().optional(),
	elevationFt: z.number(),
	/** A whole `Runway` will do. Its drawing is dropped. */
	runway: z.object({ ...declaredRunwaySchema.shape, ident: z.string().optional() }),
	shortening: shorteningSchema.nullish(),
	/** Temporary ones, such as a crane. A takeoff clears them too, but they do not make a runway surveyed. */
	addedObstacles: z.array(obstacleSchema).optional(),
	/** Magnetic, or `null` for a variable wind. */
	windDir: z.number().min(0).max(360).nullable(),
	windKt: z.number().nonnegative(),
	gustKt: z.number().nullish(),
	oatC: z.number(),
	qnhHpa: z.number().min(QNH_RANGE_HPA.min).max(QNH_RANGE_HPA.max),
	condition: z.enum(RUNWAY_CONDITIONS),
	contaminant: z.enum(CONTAMINANTS).nullish(),
	depthMm: z.number().nonnegative().nullish(),
	/** The reported condition code of each third. The lowest counts. */
	rwycc: z.array(runwayCodeSchema).length(3).nullish(),
	/** One code for each active item. */
	melPenalties: z.array(z.string()),
	weightKg: z.number().nonnegative(),
	flap: z.string(),
	options: optionChoicesSchema.optional(),
	limits: aircraftLimitsSchema.optional(),
});

/** Unrounded, never negative, and before any credit. */
export const windComponentsSchema = z.object({
	headwindKt: z.number(),
	tailwindKt: z.number(),
	crosswindKt: z.number(),
	/** `null` for a variable wind, or one along the runway. */
	crosswindFrom: z.enum(["left", "right"]).nullable(),
});

/** Every result names the database that gave it. */
export const provenanceSchema = z.object({ perfDbVersion: z.string(), forFlight: z.boolean() });

export const runwayResultSchema = provenanceSchema.extend({
	wind: windComponentsSchema,
	/** This and `runwayCode` are `null` only in a record of format 1. */
	windLimits: z.object({ tailwindKt: z.number(), crosswindKt: z.number() }).nullable(),
	/** The lowest reported code or, with no report, that of the surface. */
	runwayCode: runwayCodeSchema.nullable(),
	/** Every option of the section, defaults included, in the database's order. */
	options: z.array(chosenOptionSchema),
	/** By id, rounded as the database says. `null` where there is no data. */
	outputs: z.record(z.string(), z.number().nullable()),
	outputLabels: z.array(outputLabelSchema),
	pressureAltFt: z.number(),
	valid: z.boolean(),
	/** `STRUCTURAL`, a key of the database's `weightLimits`, or for a takeoff `FIELD` or `DATA` (the tables end). */
	limitCode: z.string(),
});

export type Surface = z.infer<typeof surfaceSchema>;
export type Contaminant = (typeof CONTAMINANTS)[number];
export type RunwayCondition = (typeof RUNWAY_CONDITIONS)[number];
export type Shortening = z.infer<typeof shorteningSchema>;
export type Conditions = z.infer<typeof conditionsSchema>;
export type WindComponents = z.infer<typeof windComponentsSchema>;

export const isLoose = (surface: Surface) => LOOSE_CONTAMINANTS.some((loose) => loose === surface);
