import type { Airport, Obstacle, Polyline, Runway } from "@/contract/airport";

import { angleBetween } from "../angles";
import { duplicatesIn, type Entry, problemsOf } from "../entries";
import { quote } from "../read";

import { axisOf } from "./geometry";
import { identDeg, reciprocal } from "./ident";

export type Intersection = NonNullable<Runway["intersections"]>[number];

/** A runway with the places in the file that gave its parts. */
export type RunwayEntry = Entry<Runway> & { intersections: Entry<Intersection>[]; obstacles: Entry<Obstacle>[] };

/** Published figures are rounded one by one, often from feet. */
export const ROUNDING_M = 5;
export const SHORTEST_M = 100;
export const LONGEST_M = 6000;
export const FURTHEST_OBSTACLE_M = 50_000;
export const STEEPEST_PCT = 20;
export const ELEVATION_FT = { min: -1500, max: 15_000 };
/** No aircraft may level off under 400 ft. A higher figure than the greatest is an altitude, or in the wrong unit. */
const ACCELERATION_FT = { min: 400, max: 5000 };
const DEEPEST_BELOW_AIRPORT_FT = 500;
/** Idents are rounded to 10°, parallel runways borrow the next number, and variation drifts between repaintings. */
export const HEADING_FROM_IDENT_DEG = 25;
const HEADING_FROM_GEOMETRY_DEG = 15;

/** The causes whose conditions hold. */
const causes = (...checks: (string | false)[]) => checks.filter((check) => check !== false);

const metres = (value: number) => `${Math.round(value)} m`;

function distanceCauses({ toraM, todaM, asdaM, ldaM, thresholdM = 0, geometry }: Runway) {
	const outOfRange = Object.entries({ TORA: toraM, ASDA: asdaM, LDA: ldaM })
		.filter(([, value]) => value < SHORTEST_M || value > LONGEST_M)
		.map(([name, value]) => `${name} ${metres(value)} is outside ${SHORTEST_M} to ${LONGEST_M} m: check its unit`);
	if (outOfRange.length) return outOfRange;

	// ASDA may be under TORA, and LDA under the length less the displacement: both can give way to a safety area.
	const pavementM = Math.max(toraM, asdaM, geometry ? axisOf(geometry).lengthM : 0);
	const tora = `TORA ${metres(toraM)}`;
	return causes(
		todaM < toraM && `TODA ${metres(todaM)} is under ${tora}`,
		todaM > 2 * toraM && `TODA ${metres(todaM)} is over twice ${tora}`,
		asdaM > 2 * toraM && `ASDA ${metres(asdaM)} is over twice ${tora}`,
		asdaM < toraM / 2 && `ASDA ${metres(asdaM)} is under half of ${tora}`,
		thresholdM + ldaM > pavementM + ROUNDING_M &&
			`LDA ${metres(ldaM)} does not fit in the ${metres(pavementM - thresholdM)} after the threshold`,
	);
}

/** Why a centre line cannot be that of a runway with these distances, if it cannot. */
export function geometryLengthCause(
	geometry: Polyline,
	{ toraM, asdaM, ldaM }: Pick<Runway, "toraM" | "asdaM" | "ldaM">,
) {
	const { lengthM } = axisOf(geometry);
	const fits = lengthM >= 0.9 * toraM && lengthM <= 1.5 * Math.max(toraM, asdaM, ldaM);
	return !fits && `its ends lie ${metres(lengthM)} apart, but TORA is ${metres(toraM)}`;
}

function directionCauses({ ident, headingDeg, geometry }: Runway, magVarDeg: number) {
	const trueDeg = headingDeg + magVarDeg;
	const numberedDeg = ident.endsWith("T") ? trueDeg : headingDeg;
	if (angleBetween(numberedDeg, identDeg(ident)) > HEADING_FROM_IDENT_DEG)
		return [`magnetic heading ${headingDeg}° is far from the runway's number`];
	const drawnDeg = geometry ? axisOf(geometry).trueDeg : trueDeg;
	return causes(
		angleBetween(drawnDeg, trueDeg) > HEADING_FROM_GEOMETRY_DEG &&
			`its ends point ${Math.round(drawnDeg)}° true, against heading ${headingDeg}° with variation ${magVarDeg}°`,
	);
}

function slopeCauses({ slopePct }: Runway, opposite?: Runway) {
	// A sheet that lists gradients without their signs has both directions running uphill.
	const sameWay = opposite !== undefined && slopePct * opposite.slopePct > 0;
	return causes(
		Math.abs(slopePct) > STEEPEST_PCT && `slope ${slopePct} % is steeper than any runway`,
		sameWay &&
			Math.min(Math.abs(slopePct), Math.abs(opposite.slopePct)) >= 0.2 &&
			`it runs ${slopePct > 0 ? "uphill" : "downhill"}, and so does ${opposite.ident}`,
	);
}

function heightCauses({ accelerationHeightFt: heightFt, lowestElevationFt: lowestFt }: Runway, elevationFt: number) {
	const { min, max } = ACCELERATION_FT;
	return causes(
		heightFt !== undefined &&
			(heightFt < min || heightFt > max) &&
			`acceleration height ${heightFt} ft is outside ${min} to ${max} ft: give it above the airport`,
		lowestFt !== undefined &&
			(lowestFt > elevationFt || lowestFt < elevationFt - DEEPEST_BELOW_AIRPORT_FT) &&
			`lowest elevation ${lowestFt} ft must be at or up to ${DEEPEST_BELOW_AIRPORT_FT} ft below the airport's ${elevationFt} ft`,
	);
}

const intersectionCauses = ({ name, offsetM }: Intersection, { toraM, asdaM }: Runway) =>
	causes(
		offsetM >= Math.min(toraM, asdaM) &&
			`intersection ${quote(name)} at ${metres(offsetM)} is past the end, at ${metres(Math.min(toraM, asdaM))}`,
	);

const obstacleCauses = ({ distanceM }: Obstacle) =>
	causes(distanceM > FURTHEST_OBSTACLE_M && `an obstacle ${metres(distanceM)} away is beyond any takeoff path`);

/** Every way in which an airport's figures cannot all be true, as "place: cause" lines. */
export function contradictions(airport: Entry<Omit<Airport, "runways">>, runways: RunwayEntry[]) {
	const { icao, elevationFt, magVarDeg } = airport.value;
	const byIdent = new Map(runways.map(({ value }) => [value.ident, value]));
	const runwayCauses = (runway: Runway) =>
		[
			...distanceCauses(runway),
			...causes(runway.geometry !== undefined && geometryLengthCause(runway.geometry, runway)),
			...directionCauses(runway, magVarDeg),
			...heightCauses(runway, elevationFt),
			...slopeCauses(runway, byIdent.get(reciprocal(runway.ident))),
		].map((cause) => `${icao} ${runway.ident}: ${cause}`);
	return [
		...causes(
			(elevationFt < ELEVATION_FT.min || elevationFt > ELEVATION_FT.max) &&
				`${airport.place}: ${icao}: elevation ${elevationFt} ft is outside ${ELEVATION_FT.min} to ${ELEVATION_FT.max} ft`,
		),
		...duplicatesIn(runways, `${icao} runway`, (runway) => runway.ident),
		...problemsOf(runways, runwayCauses),
		...runways.flatMap(({ value, intersections, obstacles }) => [
			...duplicatesIn(intersections, "intersection", ({ name }) => name),
			...problemsOf(intersections, (intersection) => intersectionCauses(intersection, value)),
			...problemsOf(obstacles, obstacleCauses),
		]),
	];
}
