// Format 1 of a saved record, as it was released. It is frozen, and so imports nothing that can change.

import { z } from "zod";

import { CONTAMINANTS, envelopeSchema, label, landingPhaseSchema, loadingSchema } from "./database";

const id = z.uuid();
const instant = z.iso.datetime();
const icao = z.string().regex(/^[A-Z][A-Z0-9]{3}$/);
const positive = z.number().positive();
const amount = z.number().nonnegative();
const count = z.int().nonnegative();
const figure = z.number().nullable();

/** The same schema under each of the keys. */
const each = <Key extends string, Schema extends z.ZodType>(schema: Schema, ...keys: Key[]) =>
	Object.fromEntries(keys.map((key) => [key, schema])) as Record<Key, Schema>;
const numbers = <Key extends string>(...keys: Key[]) => each(z.number(), ...keys);

const header = z.object({
	format: z.literal(1),
	id,
	userId: id,
	username: z.string(),
	createdAt: instant,
	appVersion: z.string(),
	aircraft: z.object({ id, registration: z.string(), typeCode: z.string() }),
	flight: z
		.object({ number: label(10).toUpperCase(), date: z.iso.date(), departure: icao, destination: icao })
		.nullable(),
	database: z.object({ id, version: z.string(), checksum: z.string().regex(/^[0-9a-f]{64}$/), forFlight: z.boolean() }),
	deferrals: z.array(z.object({ number: z.string(), title: z.string(), perfPenalty: z.string().optional() })),
	valid: z.boolean(),
});

const provenance = z.object({ perfDbVersion: z.string(), forFlight: z.boolean() });

const conditions = z.strictObject({
	icao: z.string().optional(),
	elevationFt: z.number(),
	runway: z.object({
		headingDeg: amount.max(360),
		...each(positive, "toraM", "todaM", "asdaM", "ldaM"),
		slopePct: z.number(),
		thresholdM: amount.optional(),
		intersections: z.array(z.strictObject({ name: label(12), offsetM: amount })).optional(),
		obstacles: z.array(z.strictObject({ distanceM: amount, heightFt: z.number() })).optional(),
		ident: z.string().optional(),
	}),
	shortening: z.strictObject({ startM: amount, endM: amount }).nullish(),
	windDir: amount.max(360).nullable(),
	windKt: amount,
	gustKt: z.number().nullish(),
	oatC: z.number(),
	qnhHpa: z.number().min(870).max(1085),
	condition: z.enum(["dry", "wet", "contaminated"]),
	contaminant: z.enum(CONTAMINANTS).nullish(),
	depthMm: amount.nullish(),
	melPenalties: z.array(z.string()),
	weightKg: amount,
	flap: z.string(),
});

const runwayResult = provenance.extend({
	wind: z.object({
		...numbers("headwindKt", "tailwindKt", "crosswindKt"),
		crosswindFrom: z.enum(["left", "right"]).nullable(),
	}),
	pressureAltFt: z.number(),
	valid: z.boolean(),
	limitCode: z.string(),
});

const runwayRecord = header.extend({
	airport: icao,
	runway: z.string(),
	remarks: z
		.object({
			sheet: z.object({ edition: z.int(), standing: z.enum(["preliminary", "blocked", "final"]) }).optional(),
			trim: z.number().optional(),
			metar: z.object({ observedAt: instant, sample: z.boolean() }).optional(),
			addedPenalties: z.array(z.string()).optional(),
			acknowledged: z
				.array(
					z.object({
						kind: z.enum(["weight", "sheetChanged", "sheetBlocked", "oat", "qnh"]),
						entered: z.number(),
						expected: figure,
					}),
				)
				.optional(),
		})
		.optional(),
});

const takeoffResult = runwayResult.extend({
	input: conditions.extend({
		intersection: z.string().nullish(),
		antiIce: z.boolean(),
		packsOn: z.boolean(),
		fullThrust: z.boolean().optional(),
		maxAssumedTempC: z.number().nullish(),
		v1Sel: z.int().nullish(),
	}),
	declared: z.object(numbers("startM", "toraM", "todaM", "asdaM")),
	obstaclesChecked: z.boolean(),
	hasDistances: z.boolean(),
	invalidReason: z.enum(["overweight", "v1DoesNotFit", "v1BelowDefault"]).nullable(),
	flap: z.string(),
	...each(figure, "limitWeightKg", "weightMarginKg", "assumedTempC", "highestAssumedTempC"),
	noAssumedTempReason: z.enum(["contaminated", "penalty", "fullThrust", "tooHeavy", "noData", "capped"]).nullable(),
	...each(figure, "vr", "v2", "v1Min", "v1Max", "v1Bal", "v1Default", "v1Sel", "v1FitMin", "v1FitMax"),
	...each(figure, "todM", "torM", "asdM", "balancedTodM", "balancedAsdM", "stopMarginM"),
	overrun: z.object({ distance: z.enum(["tod", "tor", "asd"]), byM: z.number() }).nullable(),
});

const landingResult = runwayResult.extend({
	input: conditions.extend({
		reversers: z.boolean(),
		braking: z.string().nullish(),
		phase: landingPhaseSchema.nullish(),
	}),
	phase: landingPhaseSchema,
	braking: z.string(),
	factor: figure,
	...numbers("vref", "vappAddKt", "vapp"),
	distances: z.array(
		z.object({
			setting: z.string(),
			label: z.string(),
			manual: z.boolean(),
			...each(figure, "meters", "factor", "marginM"),
			exceedsLda: z.boolean(),
		}),
	),
	...numbers("ldaM", "thresholdM", "limitWeightKg", "weightMarginKg"),
	overweight: z.boolean(),
});

const MAXIMUM_CODES = ["ZFW_MAX", "RAMP_MAX", "TOW_MAX", "LW_MAX", "FUEL_MAX"] as const;
const CG_CODES = ["ZFW_CG", "TOW_CG", "LW_CG", "BURN_CG"] as const;

const cg = z.object(numbers("index", "macPct"));
const cgBreach = z.object({ code: z.enum(CG_CODES), ...numbers("fuelKg", "weightKg") });

const loadPhase = z.object({
	...numbers("weightKg", "maxKg"),
	...each(figure, "index", "macPct"),
	limits: z.object({ forward: cg, aft: cg }).nullable(),
	inside: z.boolean().nullable(),
});

const blockReason = z.union([
	z.object({ code: z.enum(MAXIMUM_CODES), ...numbers("overKg", "maxKg") }),
	z.object({ code: z.literal("HOLD_MAX"), holds: z.array(z.string()), ...numbers("overKg", "maxKg") }),
	z.object({ code: z.literal("ZONE_SEATS"), zone: z.string(), ...numbers("overSeats", "seats") }),
	z.object({ code: z.literal("FUEL_PLAN"), shortKg: z.number() }),
	z.object({ code: z.literal("TRIM"), macPct: z.number() }),
	cgBreach.extend({ side: z.enum(["forward", "aft"]), by: cg, limit: cg }),
	cgBreach.extend({ side: z.enum(["above", "below"]), ...numbers("byKg", "limitKg") }),
]);

const loadsheetResult = provenance.extend({
	input: z.strictObject({
		dow: positive,
		doi: z.number(),
		crew: count,
		paxByZone: z.array(z.union([count, z.record(z.string(), count)])),
		cargoByHoldKg: z.array(amount),
		...each(amount, "blockFuelKg", "taxiFuelKg", "tripFuelKg"),
		maxTakeoffKg: positive.nullish(),
	}),
	...numbers("zfw", "rampKg", "tow", "lw", "indexZfw"),
	...each(figure, "indexTow", "indexLw"),
	cgZfw: z.number(),
	...each(figure, "cgTow", "cgLw", "trim"),
	underloadKg: z.number(),
	limiting: z.enum(["ZFW", "TOW", "LW"]),
	phases: z.object(each(loadPhase, "zeroFuel", "takeoff", "landing")),
	...numbers("maxRampKg", "takeoffFuelKg", "landingFuelKg"),
	zones: z.array(z.object({ id: z.string(), ...numbers("seats", "seatsTaken", "massKg") })),
	holds: z.array(z.object({ id: z.string(), ...numbers("maxKg", "massKg") })),
	...numbers("crewChangeKg", "passengerKg", "cargoKg", "trafficLoadKg"),
	blocks: z.array(z.enum([...MAXIMUM_CODES, ...CG_CODES, "ZONE_SEATS", "HOLD_MAX", "FUEL_PLAN", "TRIM"])),
	reasons: z.array(blockReason),
});

const loadChange = z.union([
	z.object({ zone: z.string(), category: z.string(), count: z.int(), massKg: z.number() }),
	z.object({ hold: z.string(), massKg: z.number() }),
]);

const loadsheetRecord = header.extend({
	kind: z.literal("loadsheet"),
	sheetId: id,
	edition: z.int().positive(),
	status: z.enum(["draft", "final"]),
	flightNo: z.string(),
	commander: z.string(),
	standard: z.object(numbers("dow", "doi")),
	runwayLimit: z
		.object({
			recordId: id,
			limitWeightKg: positive,
			airport: icao,
			runway: z.string(),
			intersection: z.string().nullable(),
			at: instant,
		})
		.nullable(),
	balance: z.strictObject({ loading: loadingSchema, envelope: envelopeSchema }),
	result: loadsheetResult,
	lastMinute: z
		.object({
			changes: z.array(z.object({ at: instant, by: z.string(), lines: z.array(loadChange).min(1) })).min(1),
			before: loadsheetResult,
		})
		.nullable(),
});

export const format1RecordSchema = z.discriminatedUnion("kind", [
	runwayRecord.extend({ kind: z.literal("takeoff"), result: takeoffResult }),
	runwayRecord.extend({ kind: z.literal("landing"), result: landingResult }),
	loadsheetRecord,
]);

export type Format1Record = z.infer<typeof format1RecordSchema>;
export type Format1Takeoff = z.infer<typeof takeoffResult>;
export type Format1Landing = z.infer<typeof landingResult>;
export type Format1Loadsheet = z.infer<typeof loadsheetResult>;
