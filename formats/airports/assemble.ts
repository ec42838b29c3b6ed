import { type Airport, airportSchema, type Runway } from "@/contract/airport";

import { angleBetween, toMagnetic } from "../angles";
import { type Entry, groupBy, nameKey, valuesOf } from "../entries";
import { readWith } from "../read";

import { contradictions, geometryLengthCause, ROUNDING_M, type RunwayEntry } from "./contradictions";
import { intersectionOffsetM } from "./intersections";
import type { SheetLine, SheetRunway } from "./runway-sheet";
import type { Survey, SurveyedRunway } from "./survey";

/** Problems stop the import. Notes tell the operator what to check. */
export type Findings = { problems: string[]; notes: string[] };

type Lines = Entry<SheetLine>[];
type AirportContext = { icao: string; magVarDeg: number; survey?: Survey; findings: Findings };

/** A chart's magnetic heading can be some years older than its variation. */
const TRUE_AND_MAGNETIC_AGREE_DEG = 5;

/** A fact of a whole airport or runway may stand on any of its rows, but they must agree. */
function agreed<Fact>(lines: Lines, factOf: (line: SheetLine) => Fact, what: string, findings: Findings) {
	const [first, ...rest] = lines.filter(({ value }) => factOf(value) !== undefined);
	if (!first) return undefined;
	const spelling = ({ value }: Entry<SheetLine>) => nameKey(String(factOf(value)));
	const other = rest.find((line) => spelling(line) !== spelling(first));
	if (other) findings.problems.push(`${other.place}: ${what} differs from ${first.place.toLowerCase()}`);
	return factOf(first.value);
}

/** Public data that does not match the declared distances is out of date or wrong, and none of it is used. */
function trustedSurvey(ident: string, stated: SheetRunway, { icao, survey, findings }: AirportContext): SurveyedRunway {
	const surveyed = survey?.runways.get(ident);
	const cause = surveyed?.geometry ? geometryLengthCause(surveyed.geometry, stated) : !surveyed && "it is not listed";
	if (survey && cause) findings.notes.push(`${icao} ${ident}: nothing was taken from OurAirports, where ${cause}`);
	return surveyed && !cause ? surveyed : {};
}

function assembleRunway(
	place: string,
	ident: string,
	stated: SheetRunway,
	context: AirportContext,
): Runway | undefined {
	const { icao, magVarDeg, findings } = context;
	const fail = (cause: string) => void findings.problems.push(`${place}: ${icao} ${ident}: ${cause}`);
	const { toraM, todaM, asdaM, ldaM, lengthM } = stated;
	const surveyed = trustedSurvey(ident, stated, context);
	const trueDeg = stated.trueDeg ?? surveyed.trueDeg;
	const headingDeg = stated.headingDeg ?? (trueDeg === undefined ? undefined : toMagnetic(trueDeg, magVarDeg));
	const slopePct = stated.slopePct ?? surveyed.slopePct;

	if (headingDeg === undefined) return fail("the heading is not given");
	if (slopePct === undefined) return fail("the slope is not given (write 0 for a level runway)");
	if (lengthM !== undefined && toraM > lengthM + ROUNDING_M) return fail(`TORA is over the length, ${lengthM} m`);
	if (
		stated.trueDeg !== undefined &&
		angleBetween(headingDeg + magVarDeg, stated.trueDeg) > TRUE_AND_MAGNETIC_AGREE_DEG
	)
		return fail(`the true and magnetic headings do not differ by the variation, ${magVarDeg}°`);

	const surveyedThresholdFits = (surveyed.thresholdM ?? 0) + ldaM <= Math.max(toraM, asdaM) + ROUNDING_M;
	const thresholdM = stated.thresholdM ?? (surveyedThresholdFits ? surveyed.thresholdM : undefined);
	const widthM = stated.widthM ?? surveyed.widthM;
	return { ident, headingDeg, toraM, todaM, asdaM, ldaM, slopePct, thresholdM, widthM, geometry: surveyed.geometry };
}

function intersectionsOf(runway: Runway, lines: Lines, { findings }: AirportContext) {
	return lines.flatMap(({ place, value: { intersection } }) => {
		if (!intersection) return [];
		const placed = intersectionOffsetM(intersection, runway);
		if (!placed.ok) {
			findings.problems.push(`${place}: ${placed.problems.join()}`);
			return [];
		}
		return [{ place, value: { name: intersection.name, offsetM: placed.value } }];
	});
}

function departureOf(lines: Lines, { findings }: AirportContext) {
	const fact = <Key extends keyof SheetLine["departure"]>(key: Key, what: string) =>
		agreed(lines, ({ departure }) => departure[key], what, findings);
	return {
		engineOutProcedure: fact("engineOutProcedure", "the engine-out procedure"),
		accelerationHeightFt: fact("accelerationHeightFt", "the acceleration height"),
		lowestElevationFt: fact("lowestElevationFt", "the lowest elevation"),
	};
}

/** Adds the intersections, obstacles and engine-out procedure on a runway's rows. */
function withDetails(place: string, runway: Runway, lines: Lines, context: AirportContext) {
	const intersections = intersectionsOf(runway, lines, context);
	const obstacles = lines.flatMap((line) => line.value.obstacles?.map((value) => ({ ...line, value })) ?? []);
	const clear = lines.find((line) => line.value.obstacles?.length === 0);
	if (clear && obstacles.length) context.findings.problems.push(`${clear.place}: marked clear, but it has obstacles`);
	const value = {
		...runway,
		...departureOf(lines, context),
		intersections: intersections.length ? valuesOf(intersections).sort((a, b) => a.offsetM - b.offsetM) : undefined,
		obstacles: clear || obstacles.length ? valuesOf(obstacles) : undefined,
	};
	return { place, value, intersections, obstacles } satisfies RunwayEntry;
}

function assembleRunways(lines: Lines, context: AirportContext) {
	return [...groupBy(lines, ({ value }) => value.ident).values()].flatMap((own) => {
		const [{ place: firstPlace, value: first }] = own;
		const [full, repeat] = own.filter(({ value }) => value.runway);
		const subject = `${context.icao} runway ${first.ident}`;
		if (!full) context.findings.problems.push(`${firstPlace}: ${subject} has no row for its full length`);
		else if (repeat)
			context.findings.problems.push(`${repeat.place}: ${subject} is already in ${full.place.toLowerCase()}`);
		const runway = full?.value.runway && assembleRunway(full.place, first.ident, full.value.runway, context);
		return runway ? [withDetails(full.place, runway, own, context)] : [];
	});
}

/** Builds one airport from its rows. The sheet always wins over the survey, and nothing has a default. */
export function assembleAirport(lines: [Entry<SheetLine>, ...Lines], survey: Survey | undefined, findings: Findings) {
	const [{ place, value: first }] = lines;
	const { icao } = first;
	const fact = <Key extends keyof SheetLine["airport"]>(key: Key, what: string) =>
		agreed(lines, ({ airport }) => airport[key], what, findings);
	fact("faaId", "the FAA ID");
	const name = fact("name", "the airport's name") ?? survey?.name;
	const elevationFt = fact("elevationFt", "the airport's elevation") ?? survey?.elevationFt;
	const magVarDeg = fact("magVarDeg", "the variation") ?? survey?.magVarDeg;
	if (elevationFt === undefined) findings.problems.push(`${place}: ${icao}: the elevation is not given`);
	if (magVarDeg === undefined) findings.problems.push(`${place}: ${icao}: the magnetic variation is not given`);
	if (elevationFt === undefined || magVarDeg === undefined) return undefined;

	const runways = assembleRunways(lines, { icao, magVarDeg, survey, findings });
	const taxiways = survey?.taxiways.length ? survey.taxiways : undefined;
	const credits = [
		runways.some(({ value }) => value.geometry) && "Runways: OurAirports.",
		taxiways && "Taxiways © OpenStreetMap contributors, ODbL.",
	];
	const credit = credits.filter(Boolean).join(" ") || undefined;
	const airport: Airport = { icao, name, elevationFt, magVarDeg, runways: valuesOf(runways), taxiways, credit };

	const problems = contradictions({ place, value: airport }, runways);
	const checked = readWith(airportSchema, airport);
	if (!checked.ok && runways.length && !problems.length) problems.push(`${place}: ${checked.problems.join("; ")}`);
	for (const problem of problems) findings.problems.push(problem);
	return checked.ok ? checked.value : undefined;
}
