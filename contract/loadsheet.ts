import { z } from "zod";

import { aircraftLimitsSchema } from "./aircraft";
import { provenanceSchema } from "./conditions";
import { chosenOptionSchema, optionChoicesSchema } from "./options";

/** The category that a bare number of passengers means. */
export const ADULT = "adult";
/** The category that takes no seat. */
export const INFANT = "infant";

const count = z.int().nonnegative();
const kg = z.number().nonnegative();
const figure = z.number().nullable();

const zonePassengersSchema = z.union([count, z.record(z.string(), count)]);

/** `bags` is a count, and the others are kg. */
const holdPartsSchema = z.strictObject({
	bags: count.optional(),
	baggage: kg.optional(),
	cargo: kg.optional(),
	mail: kg.optional(),
	ballast: kg.optional(),
});

export const HOLD_PARTS = holdPartsSchema.keyof().options;

/** A bare number is cargo. */
const holdLoadSchema = z.union([kg, holdPartsSchema]);

/** Zones and holds are in the database's order. */
export const loadsheetInputSchema = z.strictObject({
	dow: z.number().positive(),
	doi: z.number(),
	/** The number at every station, by its id. */
	crew: z.record(z.string(), count),
	options: optionChoicesSchema.optional(),
	paxByZone: z.array(zonePassengersSchema),
	cargoByHoldKg: z.array(holdLoadSchema),
	blockFuelKg: kg,
	taxiFuelKg: kg,
	tripFuelKg: kg,
	/** In kg/l. Only a database with a fuel table for each density reads it, and that one needs it. */
	fuelDensity: z.number().positive().nullish(),
	/** The limits of a takeoff and of a landing, which can only lower the maxima. */
	maxTakeoffKg: z.number().positive().nullish(),
	maxLandingKg: z.number().positive().nullish(),
	limits: aircraftLimitsSchema.optional(),
});

const cgSchema = z.object({ index: z.number(), macPct: z.number() });

/** Unrounded. With impossible fuel, the CG and the verdict of a phase with fuel are `null`. */
const phaseSchema = z.object({
	weightKg: z.number(),
	maxKg: z.number(),
	index: figure,
	macPct: figure,
	/** `null` outside the envelope's range of weight. */
	limits: z.object({ forward: cgSchema, aft: cgSchema }).nullable(),
	inside: z.boolean().nullable(),
});

const cgBreachSchema = z.object({
	code: z.enum(["ZFW_CG", "TOW_CG", "LW_CG", "BURN_CG"]),
	/** The fuel on board. For the burn, where the breach is worst. */
	fuelKg: z.number(),
	weightKg: z.number(),
});

const excess = { overKg: z.number(), maxKg: z.number() };

/** One reason against finalising. Amounts are unrounded. */
const blockReasonSchema = z.union([
	z.object({ code: z.enum(["ZFW_MAX", "RAMP_MAX", "TOW_MAX", "LW_MAX", "FUEL_MAX"]), ...excess }),
	/** One hold, or those of a group. */
	z.object({ code: z.literal("HOLD_MAX"), holds: z.array(z.string()), ...excess }),
	z.object({ code: z.literal("ZONE_SEATS"), zone: z.string(), overSeats: z.number(), seats: z.number() }),
	/** A crew station with more than its seats, or fewer than its least. */
	z.object({
		code: z.literal("CREW_SEATS"),
		station: z.string(),
		label: z.string(),
		count: z.number(),
		side: z.enum(["over", "under"]),
		limit: z.number(),
	}),
	/** Taxi and trip fuel less block fuel: 0 when they use it exactly. */
	z.object({ code: z.literal("FUEL_PLAN"), shortKg: z.number() }),
	z.object({ code: z.literal("TRIM"), macPct: z.number() }),
	cgBreachSchema.extend({ side: z.enum(["forward", "aft"]), by: cgSchema, limit: cgSchema }),
	/** The weight is off the top or the bottom of the envelope. */
	cgBreachSchema.extend({ side: z.enum(["above", "below"]), byKg: z.number(), limitKg: z.number() }),
]);

const blockCodeSchema = z.enum([
	"ZFW_MAX",
	"RAMP_MAX",
	"TOW_MAX",
	"LW_MAX",
	"ZFW_CG",
	"TOW_CG",
	"LW_CG",
	"BURN_CG",
	"CREW_SEATS",
	"ZONE_SEATS",
	"HOLD_MAX",
	"FUEL_MAX",
	"FUEL_PLAN",
	"TRIM",
]);

export const loadsheetResultSchema = provenanceSchema.extend({
	input: loadsheetInputSchema,
	/** These four are rounded up to the kg. */
	zfw: z.number(),
	rampKg: z.number(),
	tow: z.number(),
	lw: z.number(),
	indexZfw: z.number(),
	indexTow: figure,
	indexLw: figure,
	/** In %MAC. */
	cgZfw: z.number(),
	cgTow: figure,
	cgLw: figure,
	trim: figure,
	underloadKg: z.number(),
	limiting: z.enum(["ZFW", "TOW", "LW", "RAMP"]),
	/** The most fuel that can be added, whatever the CG. It may be negative. Both are `null` only in format 1. */
	extraFuelKg: figure,
	extraFuelLimiting: z.enum(["TOW", "LW", "RAMP", "TANKS"]).nullable(),
	phases: z.object({ zeroFuel: phaseSchema, takeoff: phaseSchema, landing: phaseSchema }),
	maxRampKg: z.number(),
	takeoffFuelKg: z.number(),
	landingFuelKg: z.number(),
	zones: z.array(z.object({ id: z.string(), seats: z.number(), seatsTaken: z.number(), massKg: z.number() })),
	/** `partsKg` adds up to `massKg`: its `bags` is their mass. */
	holds: z.array(
		z.object({
			id: z.string(),
			maxKg: z.number(),
			massKg: z.number(),
			bagCount: z.number(),
			partsKg: z.record(holdPartsSchema.keyof(), z.number()),
		}),
	),
	crew: z.array(
		z.object({ id: z.string(), label: z.string(), count: z.number(), inDow: z.number(), changeKg: z.number() }),
	),
	/** Every option, defaults included, with what it adds to the DOW and the DOI. */
	options: z.array(chosenOptionSchema.extend({ massKg: z.number(), index: z.number() })),
	/** The mass of the crew above or below those in the DOW. */
	crewChangeKg: z.number(),
	optionsKg: z.number(),
	passengerKg: z.number(),
	/** All that is in the holds. */
	cargoKg: z.number(),
	trafficLoadKg: z.number(),
	/** Empty when the sheet may be finalised. */
	blocks: z.array(blockCodeSchema),
	reasons: z.array(blockReasonSchema),
});

/** A point of an envelope's outline or of the fuel burn. */
export const chartPointSchema = z.object({ weightKg: z.number(), macPct: z.number() });

export type ZonePassengers = z.infer<typeof zonePassengersSchema>;
export type HoldPart = (typeof HOLD_PARTS)[number];
export type HoldParts = z.infer<typeof holdPartsSchema>;
export type HoldLoad = z.infer<typeof holdLoadSchema>;
export type LoadsheetInput = z.infer<typeof loadsheetInputSchema>;
export type Cg = z.infer<typeof cgSchema>;
export type LoadPhase = z.infer<typeof phaseSchema>;
export type BlockReason = z.infer<typeof blockReasonSchema>;
export type LoadsheetResult = z.infer<typeof loadsheetResultSchema>;
export type ChartPoint = z.infer<typeof chartPointSchema>;
