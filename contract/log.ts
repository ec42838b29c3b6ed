import { z } from "zod";

import { daySchema, idSchema, instantSchema, sha256Schema } from "./common";

/** The most entries that one request carries. */
export const LOG_BATCH_SIZE = 25;

const name = z.string().max(200);

/** Kept as the app gave it, whatever its version: the log must outlast every change to the engine. */
const figures = z.record(z.string(), z.unknown());

/** One calculation, as a crew saw it. */
export const logEntrySchema = z.object({
	id: idSchema,
	/** `shown` stood unchanged on screen for three seconds. */
	event: z.enum(["shown", "saved", "finalised", "printed", "sent"]),
	/** By the tablet's clock. */
	at: instantSchema,
	/** Who made it. The server adds who sent it. */
	userId: idSchema,
	username: name,
	appVersion: name,
	kind: z.enum(["takeoff", "landing", "loadsheet"]),
	aircraft: z.object({ id: idSchema, registration: name, typeCode: name }),
	flight: z.object({ number: name, date: daySchema, departure: name, destination: name }).nullable(),
	database: z.object({ version: name, checksum: sha256Schema }),
	input: figures,
	answer: figures,
});

export type LogEntry = z.infer<typeof logEntrySchema>;
