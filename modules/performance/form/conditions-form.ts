import { z } from "zod";

import { icaoSchema, instantSchema } from "@/contract/common";
import { CONTAMINANTS, RUNWAY_CONDITIONS } from "@/contract/conditions";
import { optionChoicesSchema } from "@/contract/options";
import { cautionSchema, WEATHER_FIELDS } from "@/contract/records/remarks";
import { unitsSchema } from "@/contract/units";

import { temporaryObstacleSchema } from "./obstacles";
import { closureSchema } from "./shortening";
import { typedRunwaySchema } from "./typed-runway";

const typed = <Unit extends z.ZodType>(unit: Unit) => z.object({ text: z.string(), unit });

/** A loadsheet as the crew last saw it here. It is never calculated with: it only tells what has changed. */
const seenSheetSchema = z.object({
	isDraft: z.boolean(),
	kg: z.number(),
	trim: z.number().nullable(),
	macPct: z.number().nullable(),
});

/** What the crew has typed and chosen, as far as Takeoff and Landing ask the same. */
export const conditionsFormSchema = z.object({
	airport: z.string(),
	/** The airport that the rest was entered for. It outlasts a half-typed code. */
	enteredFor: icaoSchema.nullable(),
	runway: z.string().nullable(),
	/** In place of `runway`. Only a landing has one. */
	typedRunway: typedRunwaySchema.nullable(),
	/** Only a takeoff has one. */
	intersection: z.string().nullable(),
	/** By runway, as are the obstacles. */
	closures: z.record(z.string(), closureSchema),
	obstacles: z.record(z.string(), z.array(temporaryObstacleSchema)),
	condition: z.enum(RUNWAY_CONDITIONS).nullable(),
	contaminant: z.enum(CONTAMINANTS).nullable(),
	depth: z.string(),
	codes: z.string(),
	wind: z.string(),
	oat: z.string(),
	qnh: typed(unitsSchema.shape.pressure),
	filledFrom: z
		.object({
			/** A METAR, or a saved record in which the weather had been typed. */
			source: z.enum(["metar", "record"]),
			observedAt: instantSchema,
			sample: z.boolean(),
			/** Those that have not been edited since. */
			fields: z.array(z.enum(WEATHER_FIELDS)),
		})
		.nullable(),
	/** `null` leaves it to the loadsheet. */
	weight: typed(unitsSchema.shape.mass).nullable(),
	seenSheet: seenSheetSchema.nullable(),
	flap: z.string().nullable(),
	/** Only what the crew chose: the database's defaults fill the rest. */
	options: optionChoicesSchema,
	/** Codes of the database's penalties. */
	addedPenalties: z.array(z.string()),
	acknowledged: z.array(cautionSchema),
});

export type ConditionsForm = z.infer<typeof conditionsFormSchema>;
export type SeenSheet = z.infer<typeof seenSheetSchema>;
export type WeatherField = (typeof WEATHER_FIELDS)[number];

/** Gives the fields to replace, from the form as it stands. */
export type Change<Form = ConditionsForm> = (form: Form) => Partial<Form>;
export type Edit<Form = ConditionsForm> = (change: Change<Form>) => void;

/** All that is true of one airport only. */
export const NOTHING_LOCAL = {
	runway: null,
	typedRunway: null,
	intersection: null,
	closures: {},
	obstacles: {},
	condition: null,
	contaminant: null,
	depth: "",
	codes: "",
	wind: "",
	oat: "",
	qnh: { text: "", unit: "hPa" },
	filledFrom: null,
	acknowledged: [],
} satisfies Partial<ConditionsForm>;

export const blankConditions = (icao: string | undefined): ConditionsForm => ({
	...NOTHING_LOCAL,
	airport: icao ?? "",
	enteredFor: icao ?? null,
	weight: null,
	seenSheet: null,
	flap: null,
	options: {},
	addedPenalties: [],
});
