import { z } from "zod";

import { caseSchema } from "./case";
import { label, typeCodeSchema } from "./common";
import { surfaceSchema } from "./conditions";
import { landingPhaseSchema } from "./landing";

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

const whenSchema = z.strictObject({
	flap: someOf(z.string()).optional(),
	surface: someOf(surfaceSchema).optional(),
	penalty: z.array(z.string()).length(1).optional(),
	antiIce: someOf(z.boolean()).optional(),
	packsOn: someOf(z.boolean()).optional(),
	braking: someOf(z.string()).optional(),
	reversers: someOf(z.boolean()).optional(),
	phase: someOf(landingPhaseSchema).optional(),
});

const termSchema = z.strictObject({
	op: z.enum(["base", "add", "times", "atLeast"]).optional(),
	when: whenSchema.optional(),
	axes: z.array(axisSchema).max(8).optional(),
	/** The engine checks each cell as it loads the table: a schema is too slow for that on a tablet. */
	values: z.custom<Cells>((cells) => cells !== undefined, "is required"),
});

const formulaSchema = z.union([z.number(), someOf(termSchema)], "must be a number or a list of terms");

const runwayTablesSchema = z.strictObject({
	flaps: someOf(code),
	windCredit: z.strictObject({ head: z.number().min(0).max(1), tail: z.number().min(1) }).optional(),
	maxTailwindKt: formulaSchema,
	maxCrosswindKt: formulaSchema,
	weightLimits: z.record(code, formulaSchema),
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
	brakings: someOf(z.strictObject({ id: code, label: label(60), manual: z.boolean().optional() })),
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

const loadingSchema = z.strictObject({
	index: z.strictObject({ referenceArmM: z.number(), constant: z.number().positive(), offset: z.number() }),
	mac: z.strictObject({ leadingEdgeM: z.number(), lengthM: z.number().positive() }),
	crew: z.strictObject({ inDow: z.int().nonnegative(), massKg: kg, armM: z.number() }),
	passengerMassKg: z.record(code, z.number().nonnegative()),
	zones: z.array(z.strictObject({ id: code, armM: z.number(), seats: z.int().positive() })),
	holds: z.array(z.strictObject({ id: code, armM: z.number(), maxKg: kg })),
	holdGroups: z.array(z.strictObject({ holds: someOf(code), maxKg: kg })).optional(),
	fuelIndex: curveSchema,
	trim: formulaSchema.optional(),
	lastMinuteChangeMaxKg: z.number().nonnegative().optional(),
});

const cgLimitsSchema = z.strictObject({ forward: curveSchema, aft: curveSchema });

const envelopeSchema = z.strictObject({
	/** The space in which the edges are straight. */
	unit: z.enum(["index", "macPct"]),
	zeroFuel: cgLimitsSchema,
	takeoff: cgLimitsSchema,
	landing: cgLimitsSchema,
	inFlight: cgLimitsSchema.optional(),
});

const penaltySchema = z.strictObject({
	label: label(120),
	noAssumedTemp: z.boolean().optional(),
	/** The only surfaces allowed while it is active. */
	surfaces: someOf(surfaceSchema).optional(),
});

/** The shape of a performance database. Only the engine's `loadDatabase` says whether one is fit for use. */
export const databaseFileSchema = z.strictObject({
	format: z.literal(1),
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
export type When = z.infer<typeof whenSchema>;
export type Term = z.infer<typeof termSchema>;
export type Formula = z.infer<typeof formulaSchema>;
export type RunwayTables = z.infer<typeof runwayTablesSchema>;
export type TakeoffTables = z.infer<typeof takeoffTablesSchema>;
export type LandingTables = z.infer<typeof landingTablesSchema>;
export type Curve = z.infer<typeof curveSchema>;
export type LoadingData = z.infer<typeof loadingSchema>;
export type CgLimits = z.infer<typeof cgLimitsSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
export type DatabaseFile = z.infer<typeof databaseFileSchema>;
