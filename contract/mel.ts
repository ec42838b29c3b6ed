import { z } from "zod";

import { daySchema, idSchema, instantSchema, label, typeCodeSchema } from "./common";

/** An item is known by its `number`, which stays the same from one revision to the next. */
export const melItemSchema = z.strictObject({
	number: label(24),
	title: label(200),
	category: z.enum(["A", "B", "C", "D"]),
	intervalDays: z.int().positive().optional(),
	opsProc: z.string().default(""),
	maintProc: z.string().default(""),
	remarks: z.string().optional(),
	limitations: z.string().optional(),
	/** A code among the performance database's `penalties`. */
	perfPenalty: label(40).optional(),
	isCdl: z.boolean().default(false),
});

export const melFileSchema = z.strictObject({
	/** 2 only where an item has remarks or limitations, so that other MELs still reach the first release's app. */
	format: z.literal([1, 2]),
	typeCode: typeCodeSchema,
	items: z.array(melItemSchema).min(1),
});

/** The tablet chooses the id, so that sending the request twice defers once. */
export const deferralRequestSchema = z.object({
	id: idSchema,
	aircraftId: idSchema,
	melItemNumber: melItemSchema.shape.number,
	enteredAt: instantSchema,
	/** The deferral holds to the end of this UTC day. */
	expiresAt: daySchema,
	/** Who made it, if not the user who sends it. */
	enteredBy: idSchema.optional(),
});

export const deferralSchema = deferralRequestSchema.extend({
	enteredBy: idSchema,
	enteredByName: z.string(),
	cleared: z.boolean(),
	/** The id of each request that has deferred the item, its own among them. The first release stored none. */
	entryIds: z.array(idSchema).optional(),
});

/** The entries that the crew had seen when they cleared the item. */
export const clearRequestSchema = z.object({ entryIds: z.array(idSchema).min(1).max(1000) });

export type MelItem = z.infer<typeof melItemSchema>;
export type MelFile = z.infer<typeof melFileSchema>;
export type DeferralRequest = z.infer<typeof deferralRequestSchema>;
export type Deferral = z.infer<typeof deferralSchema>;
