import { z } from "zod";

import { icaoSchema, instantSchema } from "@/contract/common";
import { CONTAMINANTS, RUNWAY_CONDITIONS } from "@/contract/conditions";
import { cautionSchema } from "@/contract/records/remarks";
import { unitsSchema } from "@/contract/units";
import { sheetStateSchema } from "@/store/useHandoff";

const typed = <Unit extends z.ZodType>(unit: Unit) => z.object({ text: z.string(), unit });

const closureSchema = z.object({ start: typed(unitsSchema.shape.length), end: typed(unitsSchema.shape.length) });

export const WEATHER_FIELDS = ["wind", "oat", "qnh"] as const;

/** What the crew has typed and chosen, as far as Takeoff and Landing ask the same. */
export const conditionsFormSchema = z.object({
	airport: z.string(),
	/** The airport that the rest was entered for. It outlasts a half-typed code. */
	enteredFor: icaoSchema.nullable(),
	runway: z.string().nullable(),
	/** Only a takeoff has one. */
	intersection: z.string().nullable(),
	/** Temporary shortenings, by runway. */
	closures: z.record(z.string(), closureSchema),
	condition: z.enum(RUNWAY_CONDITIONS).nullable(),
	contaminant: z.enum(CONTAMINANTS).nullable(),
	depth: z.string(),
	wind: z.string(),
	oat: z.string(),
	qnh: typed(unitsSchema.shape.pressure),
	/** `fields` are those that have not been edited since the fill. */
	filledFrom: z
		.object({ observedAt: instantSchema, sample: z.boolean(), fields: z.array(z.enum(WEATHER_FIELDS)) })
		.nullable(),
	weight: typed(unitsSchema.shape.mass),
	/** `null` for a weight that was typed. */
	weightFrom: z.union([sheetStateSchema, z.literal("takeoff")]).nullable(),
	flap: z.string().nullable(),
	/** Codes of the database's penalties. */
	addedPenalties: z.array(z.string()),
	acknowledged: z.array(cautionSchema),
});

export type ConditionsForm = z.infer<typeof conditionsFormSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type WeatherField = (typeof WEATHER_FIELDS)[number];

/** Gives the fields to replace, from the form as it stands. */
export type Change<Form = ConditionsForm> = (form: Form) => Partial<Form>;
export type Edit<Form = ConditionsForm> = (change: Change<Form>) => void;

export const NO_WEIGHT = { weight: { text: "", unit: "kg" }, weightFrom: null } satisfies Partial<ConditionsForm>;

/** All that is true of one airport only. */
export const NOTHING_LOCAL = {
	runway: null,
	intersection: null,
	closures: {},
	condition: null,
	contaminant: null,
	depth: "",
	wind: "",
	oat: "",
	qnh: { text: "", unit: "hPa" },
	filledFrom: null,
	acknowledged: [],
} satisfies Partial<ConditionsForm>;

export const blankConditions = (icao: string | undefined): ConditionsForm => ({
	...NOTHING_LOCAL,
	...NO_WEIGHT,
	airport: icao ?? "",
	enteredFor: icao ?? null,
	flap: null,
	addedPenalties: [],
});

/** The loadsheet that the weight was taken from, as it stood then. */
export const sourceSheet = ({ weightFrom }: ConditionsForm) => (weightFrom === "takeoff" ? null : weightFrom);
