// A CommonJS package, in which Node finds no named export.
import geomagnetism from "geomagnetism";

import type { Polyline } from "@/contract/airport";

import { fromUnit } from "../units";

import { axisOf, distanceM, type Position, project } from "./geometry";
import type { ListedAirport, Pavement } from "./our-airports";
import type { MappedTaxiway } from "./overpass";

export type SurveyedRunway = {
	geometry?: Polyline;
	trueDeg?: number;
	slopePct?: number;
	widthM?: number;
	thresholdM?: number;
};

/** What public data knows of an airport. It fills what the operator's sheet leaves out, but no declared distance. */
export type Survey = {
	name?: string;
	elevationFt?: number;
	magVarDeg?: number;
	/** By ident. */
	runways: Map<string | undefined, SurveyedRunway>;
	taxiways: Polyline[];
};

export type PublicData = {
	airports: Map<string | undefined, ListedAirport>;
	pavements: Map<string, Pavement[]>;
	taxiways: MappedTaxiway[];
	/** The day for which the variation is worked out. */
	date: Date;
};

/** Steeper than this, a mistyped elevation is likelier than the slope, and the sheet must state it. */
const STEEPEST_SURVEYED_PCT = 2;
/** The furthest that an airport's taxiways lie from its reference point. */
const AIRPORT_RADIUS_M = 7000;

type End = Pavement["low"];

const wholeMetres = (feet?: number) => (feet ? Math.round(fromUnit(feet, "ft")) : undefined);

function slopePct(start: End, end: End, lengthFt?: number) {
	if (start.elevationFt === undefined || end.elevationFt === undefined || !lengthFt) return undefined;
	const pct = Number((((end.elevationFt - start.elevationFt) / lengthFt) * 100).toFixed(2)) + 0;
	return Math.abs(pct) <= STEEPEST_SURVEYED_PCT ? pct : undefined;
}

function surveyRunway(start: End, end: End, { lengthFt, widthFt }: Pavement, origin?: Position): SurveyedRunway {
	const geometry =
		origin &&
		start.position &&
		end.position &&
		[start.position, end.position].map((position) => project(position, origin));
	return {
		geometry,
		// The listed "true" heading is often the magnetic one, so only the positions are trusted.
		trueDeg: geometry && axisOf(geometry).trueDeg,
		slopePct: slopePct(start, end, lengthFt),
		widthM: wholeMetres(widthFt),
		thresholdM: wholeMetres(start.displacedFt),
	};
}

function taxiwaysAround(origin: Position, taxiways: MappedTaxiway[]): Polyline[] {
	const isNear = (position?: Position) => position && distanceM([0, 0], project(position, origin)) <= AIRPORT_RADIUS_M;
	return taxiways
		.filter(({ positions }) => isNear(positions[0]))
		.map(({ positions }) => positions.map((position) => project(position, origin)))
		.filter((line) => line.length >= 2);
}

/** From the World Magnetic Model. Once that has expired, the sheet must state the variation. */
function variationDeg({ lat, lon }: Position, date: Date) {
	try {
		return Number(geomagnetism.model(date).point([lat, lon]).decl.toFixed(1)) + 0;
	} catch {
		return undefined;
	}
}

export function surveyAirport(icao: string, { airports, pavements, taxiways, date }: PublicData): Survey | undefined {
	const airport = airports.get(icao);
	if (!airport) return undefined;
	const { id, name, elevationFt, position: origin } = airport;
	const runways: Survey["runways"] = new Map();
	for (const pavement of pavements.get(id) ?? []) {
		const { low, high } = pavement;
		runways.set(low.ident, surveyRunway(low, high, pavement, origin));
		runways.set(high.ident, surveyRunway(high, low, pavement, origin));
	}
	return {
		name,
		elevationFt,
		magVarDeg: origin && variationDeg(origin, date),
		runways,
		taxiways: origin ? taxiwaysAround(origin, taxiways) : [],
	};
}
