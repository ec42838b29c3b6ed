import { z } from "zod";

import { icaoSchema, label } from "./common";

/** Metres east and north (true) of the airport's reference point. */
const pointSchema = z.tuple([z.number(), z.number()]);
const polylineSchema = z.array(pointSchema).min(2);

/** From the end of the TORA, and above the runway's lowest point. */
export const obstacleSchema = z.strictObject({ distanceM: z.number().nonnegative(), heightFt: z.number() });

export const MAX_PROCEDURE_LENGTH = 400;

/** What format 2 adds to a runway. */
const departureSchema = z.strictObject({
	engineOutProcedure: label(MAX_PROCEDURE_LENGTH).optional(),
	/** Above the airport's elevation, with one engine out. */
	accelerationHeightFt: z.number().optional(),
	/** Above sea level. A temporary obstacle's height is taken from it. */
	lowestElevationFt: z.number().optional(),
});

/** What a calculation needs of a runway, and what its result shows. */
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
	/** An empty list means surveyed clear; none means not surveyed. */
	obstacles: z.array(obstacleSchema).optional(),
	...departureSchema.shape,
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
	format: z.literal([1, 2]),
	airports: z.array(airportSchema).min(1),
});

export type Point = z.infer<typeof pointSchema>;
export type Polyline = z.infer<typeof polylineSchema>;
export type Obstacle = z.infer<typeof obstacleSchema>;
export type DeclaredRunway = z.infer<typeof declaredRunwaySchema>;
export type Runway = z.infer<typeof runwaySchema>;
export type Airport = z.infer<typeof airportSchema>;
export type AirportFile = z.infer<typeof airportFileSchema>;

/** In the lowest format that holds these airports, so that older tablets can read it wherever possible. */
export function airportFileOf(airports: Airport[]): AirportFile {
	const needsFormat2 = (runway: Runway) => departureSchema.keyof().options.some((key) => runway[key] !== undefined);
	return { format: airports.some(({ runways }) => runways.some(needsFormat2)) ? 2 : 1, airports };
}
