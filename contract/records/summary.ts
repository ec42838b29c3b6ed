import { z } from "zod";

import { idSchema, instantSchema } from "../common";
import { surfaceSchema } from "../conditions";
import { flightIdSchema, flightSchema, landingRoleSchema, sheetFiguresSchema } from "../flight";
import { lineageSchema } from "../flight-file";

import { heldAgainstSchema } from "./header";

const commonSchema = z.object({
	id: idSchema,
	/** When, and by whom, it was saved or last changed. */
	at: instantSchema,
	by: z.string(),
	/** `null` for the user's own. */
	senderName: z.string().nullable(),
	flightId: flightIdSchema,
	flight: flightSchema.nullable(),
	aircraftId: idSchema,
	registration: z.string(),
	/** A digest of the registration's own maxima. */
	maxima: z.string(),
	database: z.object({ version: z.string(), checksum: z.string() }),
	/** For a loadsheet, its takeoff weight. */
	weightKg: z.number(),
	valid: z.boolean(),
});

const sheetSummarySchema = commonSchema.extend({
	...lineageSchema.shape,
	kind: z.literal("loadsheet"),
	figures: sheetFiguresSchema,
	standard: z.object({ dow: z.number(), doi: z.number() }),
	commander: z.string(),
});

const runwaySummarySchema = commonSchema.extend({
	airport: z.string(),
	runway: z.string(),
	intersection: z.string().nullable(),
	shortenedM: z.number(),
	surface: surfaceSchema,
	/** The most that it allows: 0 where no weight works. */
	limitWeightKg: z.number(),
	/** V1, VR and V2, or VREF and VAPP. None where the result has none. */
	speeds: z.array(z.number()),
	deferrals: z.array(z.object({ number: z.string(), perfPenalty: z.string().optional() })),
	earlierSheetIds: z.array(idSchema),
	heldAgainst: heldAgainstSchema,
});

/** Enough to list a record and to say how it stands, without opening it. */
export const recordSummarySchema = z.discriminatedUnion("kind", [
	sheetSummarySchema,
	runwaySummarySchema.extend({ kind: z.literal("takeoff"), trim: z.number().nullable() }),
	runwaySummarySchema.extend({ kind: z.literal("landing"), role: landingRoleSchema, isDispatch: z.boolean() }),
]);

export type RecordSummary = z.infer<typeof recordSummarySchema>;
export type SheetSummary = z.infer<typeof sheetSummarySchema>;
export type RunwaySummary = Exclude<RecordSummary, SheetSummary>;
