import { z } from "zod";

import { icaoSchema, label } from "./common";

/** Metres east and north (true) of the airport's reference point. */
const pointSchema = z.tuple([z.number(), z.number()]);
const polylineSchema = z.array(pointSchema).min(2);

/** What a calculation needs of a runway. */
export const declaredRunwaySchema = z.strictObject({
	/** Magnetic. */
	headingDeg: z.number().min(0).max(360),
	toraM: z.number().positive(),
	todaM: z.number().positive(),
	asdaM: z.number().positive(),
	ldaM: z.number().positive(),
	/** Uphill is positive. */
	slopePct: z.number(),
	/** From the start of the TORA to the landing threshold. */
	thresholdM: z.number().nonnegative().optional(),
	intersections: z.array(z.strictObject({ name: label(12), offsetM: z.number().nonnegative() })).optional(),
	/** Measured from the end of the TORA. An empty list means surveyed clear; none means not surveyed. */
	obstacles: z.array(z.strictObject({ distanceM: z.number().nonnegative(), heightFt: z.number() })).optional(),
});

/** One direction of a runway: 09R and 27L are two of these. */
export const runwaySchema = declaredRunwaySchema.extend({
	ident: label(4),
	widthM: z.number().positive().optional(),
	/** The centre line, from the start of the TORA to the far end of the pavement. */
	geometry: polylineSchema.optional(),
	/** Drawn with this runway only; those of the whole airport are listed once, on the airport. */
	taxiways: z.array(polylineSchema).optional(),
});

export const airportSchema = z.strictObject({
	icao: icaoSchema,
	name: label(120).optional(),
	elevationFt: z.number(),
	/** East is positive. */
	magVarDeg: z.number().min(-180).max(180),
	runways: z.array(runwaySchema).min(1),
	taxiways: z.array(polylineSchema).optional(),
	/** Shown on the diagram: where its geometry comes from. */
	credit: label(200).optional(),
});

export const airportFileSchema = z.strictObject({
	format: z.literal(1),
	airports: z.array(airportSchema).min(1),
});

export type Point = z.infer<typeof pointSchema>;
export type Polyline = z.infer<typeof polylineSchema>;
export type DeclaredRunway = z.infer<typeof declaredRunwaySchema>;
export type Runway = z.infer<typeof runwaySchema>;
export type Airport = z.infer<typeof airportSchema>;
export type AirportFile = z.infer<typeof airportFileSchema>;
