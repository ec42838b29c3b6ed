import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { flightIdSchema, markSchema, planSchema, sharedFlightSchema } from "./flight";

/** A saved record of any format. Each is read by itself, so that one from a later version holds back no others. */
const anyRecordSchema = z.looseObject({ id: idSchema, format: z.int() });

const flightReferenceSchema = z.object({ ids: z.array(flightIdSchema).min(1).max(100), plan: planSchema });

export const shareRequestSchema = z.object({
	record: anyRecordSchema,
	/** They join the flight's crew. */
	recipientIds: z.array(idSchema).min(1, "needs at least one pilot").max(500),
	/** They leave it. */
	removedIds: z.array(idSchema).max(500).optional(),
	/** The record's flight as it is now. Without it, the flight is the one that the record names. */
	flight: flightReferenceSchema.optional(),
});

export const MAX_SHEETS_REPORTED = 20;

/** What one tablet has to say of a flight. Sending it twice changes nothing. */
export const flightReportSchema = flightReferenceSchema.extend({
	marks: z.array(markSchema).max(500),
	/** The loadsheets that were made in the cockpit. */
	sheets: z.array(anyRecordSchema).max(MAX_SHEETS_REPORTED),
});

export const sharedRecordSchema = z.object({
	record: anyRecordSchema,
	senderName: z.string(),
	sharedAt: instantSchema,
});

export const inboxSchema = z.object({
	flights: z.array(sharedFlightSchema),
	/** `senderName` is `null` for a loadsheet that this user sent. */
	records: z.array(z.object({ record: anyRecordSchema, senderName: z.string().nullable() })),
	/** Given as `after`, it fetches what has come since. `null` while the inbox is empty. */
	cursor: z.string().nullable(),
	more: z.boolean(),
	/** The cursor was not taken, as after a restore, so the inbox is being sent from its start. */
	restarted: z.boolean().default(false),
});

export type AnyRecord = z.infer<typeof anyRecordSchema>;
export type FlightReference = z.infer<typeof flightReferenceSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type FlightReport = z.infer<typeof flightReportSchema>;
export type SharedRecord = z.infer<typeof sharedRecordSchema>;
export type Inbox = z.infer<typeof inboxSchema>;
