import { z } from "zod";

import { idSchema, instantSchema, sha256Schema } from "../common";
import { flightSchema } from "../flight";

export const RECORD_FORMAT = 1;

/** What every saved calculation and loadsheet holds, whatever its kind. */
export const recordHeaderSchema = z.object({
	format: z.literal(RECORD_FORMAT),
	id: idSchema,
	userId: idSchema,
	username: z.string(),
	createdAt: instantSchema,
	appVersion: z.string(),
	aircraft: z.object({ id: idSchema, registration: z.string(), typeCode: z.string() }),
	flight: flightSchema.nullable(),
	database: z.object({ id: idSchema, version: z.string(), checksum: sha256Schema, forFlight: z.boolean() }),
	/** The aircraft's open deferrals at the time. */
	deferrals: z.array(z.object({ number: z.string(), title: z.string(), perfPenalty: z.string().optional() })),
	/** Only a valid record can be shared. */
	valid: z.boolean(),
});

export type RecordHeader = z.infer<typeof recordHeaderSchema>;
