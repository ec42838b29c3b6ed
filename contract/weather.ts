import { z } from "zod";

import { icaoSchema, instantSchema } from "./common";

export const notamSchema = z.object({
	id: z.string(),
	text: z.string(),
	start: instantSchema.nullable(),
	/** `null` for a permanent NOTAM, and for one whose end could not be read. */
	end: instantSchema.nullable(),
	endKind: z.enum(["fixed", "estimated", "permanent", "unknown"]),
});

export const airportWeatherSchema = z.object({
	icao: icaoSchema,
	metarRaw: z.string().nullable(),
	metarTime: instantSchema.nullable(),
	tafRaw: z.string().nullable(),
	tafTime: instantSchema.nullable(),
	notams: z.array(notamSchema),
	fetchedAt: instantSchema,
	/** The reports are made up, and must not be flown on. */
	sample: z.boolean(),
});

export type Notam = z.infer<typeof notamSchema>;
export type AirportWeather = z.infer<typeof airportWeatherSchema>;
