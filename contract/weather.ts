import { z } from "zod";

import { icaoSchema, instantSchema } from "./common";
import { surfaceSchema } from "./conditions";

const codeSchema = z.int().min(0).max(6);

/** What lies on a runway, as a condition report gives it. */
const reportedSurfaceSchema = z.object({
	/** `null` for what no performance table names, such as frost, wet ice or one layer on another. */
	surface: surfaceSchema.nullable(),
	description: z.string(),
	/** In the direction of travel. Without one, it is for the whole runway. */
	third: z.int().min(1).max(3).optional(),
	percent: z.number().optional(),
	depthMm: z.number().optional(),
});

/** What a notice says of one direction. With nothing but `ident`, it names the runway and must be read. */
export const runwayEffectSchema = z.object({
	ident: z.string(),
	closed: z.literal(true).optional(),
	/** The closure is for this alone. */
	closedTo: z.enum(["takeoff", "landing"]).optional(),
	/** A partial closure, a displaced threshold or new distances. */
	shortened: z.literal(true).optional(),
	/** The metres closed at each end, in the direction of travel, where the notice leaves no doubt. */
	closedEnds: z.object({ startM: z.number(), endM: z.number() }).optional(),
	declared: z
		.object({ toraM: z.number(), todaM: z.number(), asdaM: z.number(), ldaM: z.number() })
		.partial()
		.optional(),
	rwycc: z.tuple([codeSchema, codeSchema, codeSchema]).optional(),
	slipperyWhenWet: z.literal(true).optional(),
	/** Only in a condition report. It is empty where none could be read. */
	contaminants: z.array(reportedSurfaceSchema).optional(),
});

export const notamSchema = z.object({
	id: z.string(),
	text: z.string(),
	start: instantSchema.nullable(),
	/** `null` for a permanent NOTAM, and for one whose end could not be read. */
	end: instantSchema.nullable(),
	endKind: z.enum(["fixed", "estimated", "permanent", "unknown"]),
	/** Absent from what the first release fetched, whose notices were not read. */
	runways: z.array(runwayEffectSchema).optional(),
	/** It closes the airport, or all its runways, without naming them. */
	closesAirport: z.literal(true).optional(),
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

export type ReportedSurface = z.infer<typeof reportedSurfaceSchema>;
export type RunwayEffect = z.infer<typeof runwayEffectSchema>;
export type Notam = z.infer<typeof notamSchema>;
export type AirportWeather = z.infer<typeof airportWeatherSchema>;
