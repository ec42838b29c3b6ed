import { z } from "zod";

import { idSchema, label, typeCodeSchema } from "./common";

const maximumKg = z.number().positive().optional();

/** A registration's own maxima. Each lowers the database's, and never raises it. */
export const aircraftLimitsSchema = z.strictObject({
	maxZeroFuelKg: maximumKg,
	maxRampKg: maximumKg,
	maxTakeoffKg: maximumKg,
	maxLandingKg: maximumKg,
});

export const aircraftSchema = z.object({
	id: idSchema,
	operatorId: idSchema,
	fleetId: idSchema,
	registration: label(12).toUpperCase(),
	typeCode: typeCodeSchema,
	/** The id of a published database, which stays the same from one version to the next. */
	perfDbId: idSchema.nullable(),
	/** Dry operating weight, in kg. */
	dow: z.number().positive(),
	/** Dry operating index. */
	doi: z.number(),
	limits: aircraftLimitsSchema.optional(),
	engine: z.string().trim().max(60),
	notes: z.string().trim().max(500),
});

export type AircraftLimits = z.infer<typeof aircraftLimitsSchema>;
export type Aircraft = z.infer<typeof aircraftSchema>;
