import { z } from "zod";

import { caseSchema } from "./case";
import { label, typeCodeSchema } from "./common";
import { DRY_CODE, surfaceSchema } from "./conditions";
import { landingPhaseSchema } from "./landing";

export const DATABASE_FORMAT = 2;

/** One number, or lists nested in the order of the axes. `null` is a blank cell. */
export type Cells = number | null | Cells[];

/** Far above any manual's needs. It bounds the time that validation can take. */
const LONGEST_LIST = 2000;

const code = label(40);
const kg = z.number().positive();
const someOf = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).max(LONGEST_LIST);

const axisSchema = z.strictObject({
	of: z.string(),
	points: someOf(z.number()),
	open: z.enum(["below", "above", "both"]).optional(),
});

const builtInChoicesSchema = z.object({
	flap: someOf(z.string()).optional(),
	surface: someOf(surfaceSchema).optional(),
	rwycc: someOf(z.int().min(1).max(DRY_CODE)).optional(),
	penalty: z.array(z.string()).length(1).optional(),
	braking: someOf(z.string()).optional(),
	phase: someOf(landingPhaseSchema).optional(),
});

export const BUILT_IN_CHOICES: string[] = builtInChoicesSchema.keyof().options;

/** Any key that is not built in is the id of an option. */
export type When = z.infer<typeof builtInChoicesSchema> & Record<string, (string | number)[] | undefined>;

const whenSchema: z.ZodType<When> = builtInChoicesSchema.catchall(someOf(z.string()));

const termSchema = z.strictObject({
	op: z.enum(["base", "add", "times", "atLeast"]).optional(),
	when: whenSchema.optional(),
	axes: z.array(axisSchema).max(8).optional(),
	/** The engine checks each cell as it loads the table: a schema is too slow for that on a tablet. */
	values: z.custom<Cells>((cells) => cells !== undefined, "is required"),
});

const formulaSchema = z.union([z.number(), someOf(termSchema)], "must be a number or a list of terms");

/** What a penalty, or one value of an option, forbids. */
const restrictions = {
	noAssumedTemp: z.boolean().optional(),
	/** The only surfaces allowed. */
	surfaces: someOf(surfaceSchema).optional(),
};

const named = { id: code, label: label(60) };
const option = { label: label(60), default: code.optional() };

const runwayOptionSchema = z.strictObject({
	...option,
	values: someOf(z.strictObject({ ...named, ...restrictions })),
	/** Whether it is the thrust rating. Where no option says, that is the first one that `v1MinKt` reads. */
	rating: z.boolean().optional(),
});

const outputSchema = z.strictObject({
	label: label(60),
	unit: z.string().trim().max(20),
	decimals: z.int().min(0).max(4),
	round: z.enum(["up", "down", "nearest"]),
	/** Without it there is no result. */
	required: z.boolean().optional(),
	formula: formulaSchema,
});

const runwayTablesSchema = z.strictObject({
	flaps: someOf(code),
	windCredit: z.strictObject({ head: z.number().min(0).max(1), tail: z.number().min(1) }).optional(),
	maxTailwindKt: formulaSchema,
	maxCrosswindKt: formulaSchema,
	weightLimits: z.record(code, formulaSchema),
	options: z.record(code, runwayOptionSchema).optional(),
	outputs: z.record(code, outputSchema).optional(),
});

const takeoffTablesSchema = runwayTablesSchema.extend({
	vrKt: formulaSchema,
	v2Kt: formulaSchema,
	v1MinKt: formulaSchema,
	v1MaxKt: formulaSchema.optional(),
	assumedMinC: formulaSchema.optional(),
	assumedMaxC: formulaSchema.optional(),
	lineUpM: z.strictObject({ tod: z.number().nonnegative(), asd: z.number().nonnegative() }),
	todM: formulaSchema.optional(),
	asdM: formulaSchema.optional(),
	torM: formulaSchema.optional(),
	/** For a manual that gives no distances. */
	v1Kt: formulaSchema.optional(),
});

const landingTablesSchema = runwayTablesSchema.extend({
	brakings: someOf(z.strictObject({ ...named, manual: z.boolean().optional() })),
	vrefKt: formulaSchema,
	distanceM: formulaSchema,
	factor: formulaSchema,
	vapp: z.strictObject({
		headwindShare: z.number().min(0).max(1),
		addGust: z.boolean(),
		minAddKt: z.number().nonnegative(),
		maxAddKt: z.number().nonnegative(),
	}),
});

/** `[kg, value]` pairs, weights rising. */
const curveSchema = z
	.array(z.tuple([z.number().nonnegative(), z.number()]))
	.min(2)
	.max(LONGEST_LIST);

/** Where a load sits: one of the two. */
const position = { armM: z.number().optional(), indexPerKg: z.number().optional() };

const crewStationSchema = z.strictObject({
	...named,
	...position,
	inDow: z.int().nonnegative(),
	/** `null` where the manual sets no limit. */
	seats: z.int().positive().nullable(),
	least: z.int().nonnegative().optional(),
	massKg: kg,
});

/** Each value adds its mass and its index to the dry operating ones. */
const loadingOptionSchema = z.strictObject({
	...option,
	values: someOf(z.strictObject({ ...named, massKg: z.number(), index: z.number() })),
});

const loadingSchema = z.strictObject({
	index: z.strictObject({ referenceArmM: z.number(), constant: z.number().positive(), offset: z.number() }),
	mac: z.strictObject({ leadingEdgeM: z.number(), lengthM: z.number().positive() }),
	crew: someOf(crewStationSchema),
	options: z.record(code, loadingOptionSchema).optional(),
	passengerMassKg: z.record(code, z.number().nonnegative()),
	bagMassKg: kg.optional(),
	zones: z.array(z.strictObject({ id: code, ...position, seats: z.int().positive() })),
	holds: z.array(z.strictObject({ id: code, ...position, maxKg: kg })),
	holdGroups: z.array(z.strictObject({ holds: someOf(code), maxKg: kg })).optional(),
	/** One of these two. Densities are in kg/l, and rise. */
	fuelIndex: curveSchema.optional(),
	fuelByDensity: someOf(z.strictObject({ density: z.number().positive(), index: curveSchema })).optional(),
	trim: formulaSchema.optional(),
	lastMinuteChangeMaxKg: z.number().nonnegative().optional(),
});

const cgLimitsSchema = z.strictObject({ forward: curveSchema, aft: curveSchema });

const envelopeSchema = z.strictObject({
	/** The space in which the edges are straight. */
	unit: z.enum(["index", "macPct"]),
	zeroFuel: cgLimitsSchema,
	takeoff: cgLimitsSchema,
	/** Without it, the takeoff envelope holds for the landing too. */
	landing: cgLimitsSchema.optional(),
	inFlight: cgLimitsSchema.optional(),
});

const penaltySchema = z.strictObject({ label: label(120), ...restrictions });

/** The shape of a performance database. Only the engine's `loadDatabase` says whether one is fit for use. */
export const databaseFileSchema = z.strictObject({
	format: z.literal(DATABASE_FORMAT),
	typeCode: typeCodeSchema,
	version: label(40),
	title: label(200),
	forFlight: z.boolean(),
	limits: z.strictObject({ minKg: kg, maxZeroFuelKg: kg, maxRampKg: kg, maxTakeoffKg: kg, maxLandingKg: kg }),
	penalties: z.record(code, penaltySchema).optional(),
	tables: z
		.strictObject({
			derived: z.record(code, formulaSchema).optional(),
			takeoff: takeoffTablesSchema.optional(),
			landing: landingTablesSchema.optional(),
		})
		.optional(),
	loading: loadingSchema.optional(),
	envelope: envelopeSchema.optional(),
	checks: z.array(caseSchema).optional(),
});

export type Axis = z.infer<typeof axisSchema>;
export type Term = z.infer<typeof termSchema>;
export type Formula = z.infer<typeof formulaSchema>;
export type Restrictions = Omit<z.infer<typeof penaltySchema>, "label">;
export type RunwayOption = z.infer<typeof runwayOptionSchema>;
export type Output = z.infer<typeof outputSchema>;
export type RunwayTables = z.infer<typeof runwayTablesSchema>;
export type TakeoffTables = z.infer<typeof takeoffTablesSchema>;
export type LandingTables = z.infer<typeof landingTablesSchema>;
export type Curve = z.infer<typeof curveSchema>;
export type Position = Pick<CrewStation, "armM" | "indexPerKg">;
export type CrewStation = z.infer<typeof crewStationSchema>;
export type LoadingOption = z.infer<typeof loadingOptionSchema>;
export type LoadingData = z.infer<typeof loadingSchema>;
export type CgLimits = z.infer<typeof cgLimitsSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
export type DatabaseFile = z.infer<typeof databaseFileSchema>;
