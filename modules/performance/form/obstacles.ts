import { z } from "zod";

import type { DeclaredRunway, Obstacle } from "@/contract/airport";
import { FURTHEST_OBSTACLE_M } from "@/formats/airports/contradictions";
import { readQuantity } from "@/formats/fields";
import { ok, readDecimal, readWholeNumber, tidy, wrong } from "@/formats/numbers";
import { toUnit } from "@/formats/units";

import { type ParsedInput, within } from "./gaps";

/** As a NOTAM gives it: its top above sea level, and its distance from the published end of the TORA. */
export const temporaryObstacleSchema = z.object({ topFt: z.number(), distanceM: z.number() });

export type TemporaryObstacle = z.infer<typeof temporaryObstacleSchema>;

export const OBSTACLE_UNITS = ["m", "NM"] as const;
export type ObstacleUnit = (typeof OBSTACLE_UNITS)[number];

const M_PER_NM = 1852;

/** An airport's elevation is its highest point, so a runway is taken to fall from there over its whole length. */
export function lowestElevationFt(elevationFt: number, runway: DeclaredRunway) {
	const fallM = (Math.abs(runway.slopePct) / 100) * Math.max(runway.toraM, runway.asdaM, runway.ldaM);
	return runway.lowestElevationFt ?? Math.floor(elevationFt - toUnit(fallM, "ft"));
}

export const aboveRunway = ({ topFt, distanceM }: TemporaryObstacle, lowestFt: number): Obstacle => ({
	distanceM,
	heightFt: topFt - lowestFt,
});

/** A top below the runway is most likely a height above the ground, which a NOTAM gives too. */
export function readObstacleTop(text: string, lowestFt: number): ParsedInput<number> {
	const top = readWholeNumber(tidy(text).replace(/(\d) ?(FT)? ?(A?MSL)?$/, "$1"));
	return top.state === "ok" && top.value <= lowestFt ? wrong("belowRunway") : top;
}

export function readObstacleDistance(text: string, unit: ObstacleUnit): ParsedInput<number> {
	if (unit === "m") return within(readQuantity({ text, unit }), 0, FURTHEST_OBSTACLE_M);
	// Read as a decimal, 1,200 would put an obstacle given in metres almost twice as far away.
	if (/^[1-9]\d*,\d{3}$/.test(text.trim())) return wrong("ambiguousSeparator");
	const miles = readDecimal(tidy(text).replace(/(\d) ?NM$/, "$1"));
	return miles.state === "ok" ? within(ok(Math.floor(miles.value * M_PER_NM)), 0, FURTHEST_OBSTACLE_M) : miles;
}
