import { z } from "zod";

import { instantSchema } from "../common";

/** A figure that disagrees with its source, in kg, °C or hPa. `expected` is `null` where the source has none. */
export const cautionSchema = z.object({
	kind: z.enum(["weight", "sheetChanged", "sheetBlocked", "oat", "qnh"]),
	entered: z.number(),
	expected: z.number().nullable(),
});

/** What stood beside a takeoff's or a landing's figures when they were saved. */
export const remarksSchema = z.object({
	/** The loadsheet that the weight belongs to. */
	sheet: z.object({ edition: z.int(), standing: z.enum(["preliminary", "blocked", "final"]) }).optional(),
	trim: z.number().optional(),
	/** The report that some of the weather was filled from. */
	metar: z.object({ observedAt: instantSchema, sample: z.boolean() }).optional(),
	/** The labels of the penalties that the crew added to the deferred ones. */
	addedPenalties: z.array(z.string()).optional(),
	/** The runway was typed by hand, and is not from the airport file. */
	typedRunway: z.literal(true).optional(),
	/** The checks that were not made, for want of a recent report. */
	unchecked: z.array(z.enum(["notices", "weather"])).optional(),
	acknowledged: z.array(cautionSchema).optional(),
});

export type Caution = z.infer<typeof cautionSchema>;
export type Remarks = z.infer<typeof remarksSchema>;
