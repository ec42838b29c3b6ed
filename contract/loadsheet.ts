import { z } from "zod";

import { provenanceSchema } from "./conditions";

/** The category that a bare number of passengers means. */
export const ADULT = "adult";
/** The category that takes no seat. */
export const INFANT = "infant";

const count = z.int().nonnegative();
const kg = z.number().nonnegative();
const figure = z.number().nullable();

const zonePassengersSchema = z.union([count, z.record(z.string(), count)]);

/** Zones and holds are in the database's order. */
export const loadsheetInputSchema = z.strictObject({
	dow: z.number().positive(),
	doi: z.number(),
	crew: count,
	paxByZone: z.array(zonePassengersSchema),
	cargoByHoldKg: z.array(kg),
	blockFuelKg: kg,
	taxiFuelKg: kg,
	tripFuelKg: kg,
	/** The runway's limit, which can only lower the maximum. */
	maxTakeoffKg: z.number().positive().nullish(),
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
	limiting: z.enum(["ZFW", "TOW", "LW"]),
	phases: z.object({ zeroFuel: phaseSchema, takeoff: phaseSchema, landing: phaseSchema }),
	maxRampKg: z.number(),
	takeoffFuelKg: z.number(),
	landingFuelKg: z.number(),
	zones: z.array(z.object({ id: z.string(), seats: z.number(), seatsTaken: z.number(), massKg: z.number() })),
	holds: z.array(z.object({ id: z.string(), maxKg: z.number(), massKg: z.number() })),
	/** The mass of the crew above or below those in the DOW. */
	crewChangeKg: z.number(),
	passengerKg: z.number(),
	cargoKg: z.number(),
	trafficLoadKg: z.number(),
	/** Empty when the sheet may be finalised. */
	blocks: z.array(blockCodeSchema),
	reasons: z.array(blockReasonSchema),
});

/** A point of an envelope's outline or of the fuel burn. */
export const chartPointSchema = z.object({ weightKg: z.number(), macPct: z.number() });

export type ZonePassengers = z.infer<typeof zonePassengersSchema>;
export type LoadsheetInput = z.infer<typeof loadsheetInputSchema>;
export type Cg = z.infer<typeof cgSchema>;
export type LoadPhase = z.infer<typeof phaseSchema>;
export type BlockReason = z.infer<typeof blockReasonSchema>;
export type LoadsheetResult = z.infer<typeof loadsheetResultSchema>;
export type ChartPoint = z.infer<typeof chartPointSchema>;
