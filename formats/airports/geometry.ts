import type { Point, Polyline } from "@/contract/airport";

import { compass } from "../angles";

export type Position = { lat: number; lon: number };

const RADIANS = Math.PI / 180;
const WGS84 = { radiusM: 6_378_137, eccentricitySquared: 0.00669438 };

/** Whole metres east and north of `origin`. Flat is near enough across one airport. */
export function project({ lat, lon }: Position, origin: Position): Point {
	const { radiusM, eccentricitySquared } = WGS84;
	const flattening = 1 - eccentricitySquared * Math.sin(origin.lat * RADIANS) ** 2;
	const eastRadiusM = (radiusM / Math.sqrt(flattening)) * Math.cos(origin.lat * RADIANS);
	const northRadiusM = (radiusM * (1 - eccentricitySquared)) / flattening ** 1.5;
	const eastDeg = compass(lon - origin.lon + 180) - 180;
	// Adding zero turns -0 into 0.
	return [Math.round(eastDeg * RADIANS * eastRadiusM) + 0, Math.round((lat - origin.lat) * RADIANS * northRadiusM) + 0];
}

export const distanceM = ([fromEast, fromNorth]: Point, [toEast, toNorth]: Point) =>
	Math.hypot(toEast - fromEast, toNorth - fromNorth);

/** The straight line from a polyline's first point to its last. */
export function axisOf(line: Polyline) {
	const [start = [0, 0]] = line;
	const end = line.at(-1) ?? start;
	const angle = Math.atan2(end[0] - start[0], end[1] - start[1]);
	return {
		lengthM: distanceM(start, end),
		trueDeg: compass(angle / RADIANS),
	};
}
