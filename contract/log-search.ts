import { z } from "zod";

import { daySchema, instantSchema, label } from "./common";
import { logEntrySchema } from "./log";

/** Days are UTC, and both count. Names match whole, in any case. */
export const logFilterSchema = z
	.strictObject({ from: daySchema, to: daySchema, registration: label(60), flight: label(60), user: label(60) })
	.partial();

export const logQuerySchema = logFilterSchema.extend({
	/** The `next` of the page before. */
	after: z
		.string()
		.regex(/^\S{24}_\S{36}$/, "must be the `next` of an earlier reply")
		.optional(),
});

export const loggedEntrySchema = logEntrySchema.extend({ sentBy: z.string(), receivedAt: instantSchema });

/** The newest first. */
export const logPageSchema = z.object({ entries: z.array(loggedEntrySchema), next: z.string().nullable() });

export type LogFilter = z.infer<typeof logFilterSchema>;
export type LogQuery = z.infer<typeof logQuerySchema>;
export type LoggedEntry = z.infer<typeof loggedEntrySchema>;
export type LogPage = z.infer<typeof logPageSchema>;
