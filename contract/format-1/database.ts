// Format 1 of the performance database, as it was released. It is frozen, and so imports nothing that can change.

import { z } from "zod";

/** Far above any manual's needs. It bounds the time that validation can take. */
const LONGEST_LIST = 2000;

export const label = (maxLength: number) => z.string().trim().min(1, "is required").max(maxLength);
export const CONTAMINANTS = ["standingWater", "slush", "drySnow", "wetSnow", "compactSnow", "ice"] as const;
export const landingPhaseSchema = z.enum(["inFlight", "dispatch"]);

type Cells = number | null | Cells[];

const surfaceSchema = z.enum(["dry", "wet", ...CONTAMINANTS]);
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

const curveSchema = z
	.array(z.tuple([z.number().nonnegative(), z.number()]))
	.min(2)
	.max(LONGEST_LIST);

export const loadingSchema = z.strictObject({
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

export const envelopeSchema = z.strictObject({
	unit: z.enum(["index", "macPct"]),
	zeroFuel: cgLimitsSchema,
	takeoff: cgLimitsSchema,
	landing: cgLimitsSchema,
	inFlight: cgLimitsSchema.optional(),
});

const penaltySchema = z.strictObject({
	label: label(120),
	noAssumedTemp: z.boolean().optional(),
	surfaces: someOf(surfaceSchema).optional(),
});

const caseSchema = z.strictObject({
	name: z.string(),
	kind: z.enum(["takeoff", "landing", "loadsheet"]),
	input: z.record(z.string(), z.unknown()),
	expect: z.record(z.string(), z.unknown()).optional(),
	tolerance: z.record(z.string(), z.number().nonnegative()).optional(),
});

export const format1DatabaseSchema = z.strictObject({
	format: z.literal(1),
	typeCode: label(12).toUpperCase(),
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

export type Format1Formula = z.infer<typeof formulaSchema>;
export type Format1Loading = z.infer<typeof loadingSchema>;
export type Format1Database = z.infer<typeof format1DatabaseSchema>;
