import { z } from "zod";

import { icaoSchema, idSchema, instantSchema } from "../common";
import { databaseFileSchema } from "../database";
import { HOLD_PARTS, loadsheetResultSchema } from "../loadsheet";

import { recordHeaderSchema } from "./header";

/** The part of a database that a sheet is drawn from. */
const balanceSchema = databaseFileSchema.pick({ loading: true, envelope: true }).required();

/** The limit weight of a saved takeoff or landing. */
export const runwayLimitSchema = z.object({
	recordId: idSchema,
	limitWeightKg: z.number().positive(),
	airport: icaoSchema,
	runway: z.string(),
	intersection: z.string().nullable(),
	at: instantSchema,
});

/** Load put on, or with a negative amount taken off. */
export const loadChangeSchema = z.union([
	z.object({ zone: z.string(), category: z.string(), count: z.int(), massKg: z.number() }),
	/** With no `part`, it is cargo. Bags have a `count`. */
	z.object({ hold: z.string(), part: z.enum(HOLD_PARTS).optional(), count: z.int().optional(), massKg: z.number() }),
]);

const lastMinuteChangeSchema = z.object({ at: instantSchema, by: z.string(), lines: z.array(loadChangeSchema).min(1) });

const sheetSchema = recordHeaderSchema.extend({
	kind: z.literal("loadsheet"),
	/** The same for every edition of one sheet. */
	sheetId: idSchema,
	edition: z.int().positive(),
	status: z.enum(["draft", "final"]),
	flightNo: z.string(),
	commander: z.string(),
	/** The aircraft's own figures, from which the sheet's may differ. */
	standard: z.object({ dow: z.number(), doi: z.number() }),
	/** The takeoff's limit and the landing's, where they were taken as the sheet's maxima. */
	runwayLimit: runwayLimitSchema.nullable(),
	landingLimit: runwayLimitSchema.nullish(),
	/** Kept with the sheet, so that it is drawn the same after its database has been replaced. */
	balance: balanceSchema,
	/** The sheet as it stands, with its last-minute changes. */
	result: loadsheetResultSchema,
	/** The changes, oldest first, and the sheet as it was finalised before them. */
	lastMinute: z.object({ changes: z.array(lastMinuteChangeSchema).min(1), before: loadsheetResultSchema }).nullable(),
});

/** Every sheet is stored and shared through this, so none is ever final while a limit is broken. */
export const loadsheetRecordSchema = sheetSchema.refine(
	({ status, result }) => status === "draft" || result.reasons.length === 0,
	"a blocked sheet cannot be final",
);

export type Balance = z.infer<typeof balanceSchema>;
export type RunwayLimit = z.infer<typeof runwayLimitSchema>;
export type LoadChange = z.infer<typeof loadChangeSchema>;
export type LoadsheetRecord = z.infer<typeof loadsheetRecordSchema>;
