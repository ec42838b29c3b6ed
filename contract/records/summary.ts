import { z } from "zod";

import { idSchema, instantSchema } from "../common";
import { flightSchema } from "../flight";

import { savedRecordSchema } from "./index";

/** A record as the device keeps it: the user's own, or one that a dispatcher sent. */
export const keptRecordSchema = z.object({ record: savedRecordSchema, senderName: z.string().nullable() });

const rowSchema = z.object({
	id: idSchema,
	createdAt: instantSchema,
	registration: z.string(),
	flight: flightSchema.nullable(),
	/** For a loadsheet, its takeoff weight. */
	weightKg: z.number(),
	valid: z.boolean(),
	senderName: z.string().nullable(),
});

/** Enough for a row of History, which then need not open the records. */
export const recordSummarySchema = z.discriminatedUnion("kind", [
	rowSchema.extend({ kind: z.enum(["takeoff", "landing"]), airport: z.string(), runway: z.string() }),
	rowSchema.extend({
		kind: z.literal("loadsheet"),
		sheetId: idSchema,
		edition: z.int(),
		/** How many last-minute changes it has. */
		changes: z.int(),
		status: z.enum(["draft", "final"]),
	}),
]);

export type KeptRecord = z.infer<typeof keptRecordSchema>;
export type RecordSummary = z.infer<typeof recordSummarySchema>;

export function summarise({ record, senderName }: KeptRecord): RecordSummary {
	const { id, createdAt, flight, valid } = record;
	const row = { id, createdAt, registration: record.aircraft.registration, flight, valid, senderName };
	if (record.kind === "loadsheet") {
		const { kind, sheetId, edition, status } = record;
		const changes = record.lastMinute?.changes.length ?? 0;
		return { ...row, kind, sheetId, edition, changes, status, weightKg: record.result.tow };
	}
	const { kind, airport, runway } = record;
	return { ...row, kind, airport, runway, weightKg: record.result.input.weightKg };
}
