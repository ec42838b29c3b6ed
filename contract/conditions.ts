import { z } from "zod";

import { declaredRunwaySchema } from "./airport";

/** These have a depth. */
export const LOOSE_CONTAMINANTS = ["standingWater", "slush", "drySnow", "wetSnow"] as const;
export const CONTAMINANTS = [...LOOSE_CONTAMINANTS, "compactSnow", "ice"] as const;
export const SURFACES = ["dry", "wet", ...CONTAMINANTS] as const;
export const RUNWAY_CONDITIONS = ["dry", "wet", "contaminated"] as const;
export const QNH_RANGE_HPA = { min: 870, max: 1085 };

export const surfaceSchema = z.enum(SURFACES);

/** The metres closed at each end, as seen in the direction of travel. */
const shorteningSchema = z.strictObject({ startM: z.number().nonnegative(), endM: z.number().nonnegative() });

/** What a takeoff and a landing both start from. */
export const conditionsSchema = z.strictObject({
	/** Not calculated with: it and the runway's `ident` let a result name its own place. */
	icao: z.string().optional(),
	elevationFt: z.number(),
	/** A whole `Runway` will do. Its drawing is dropped. */
	runway: z.object({ ...declaredRunwaySchema.shape, ident: z.string().optional() }),
	shortening: shorteningSchema.nullish(),
	/** Magnetic, or `null` for a variable wind. */
	windDir: z.number().min(0).max(360).nullable(),
	windKt: z.number().nonnegative(),
	gustKt: z.number().nullish(),
	oatC: z.number(),
	qnhHpa: z.number().min(QNH_RANGE_HPA.min).max(QNH_RANGE_HPA.max),
	condition: z.enum(RUNWAY_CONDITIONS),
	contaminant: z.enum(CONTAMINANTS).nullish(),
	depthMm: z.number().nonnegative().nullish(),
	/** One code for each active item. */
	melPenalties: z.array(z.string()),
	weightKg: z.number().nonnegative(),
	flap: z.string(),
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
