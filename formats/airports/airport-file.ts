import { type Airport, type AirportFile, airportFileOf, airportFileSchema } from "@/contract/airport";

import { duplicatesIn, entriesOf, type Entry, groupBy } from "../entries";
import { accept, acceptUnless, andThen, looksLikeJson, quote, type ParseResult, readJsonWith } from "../read";
import type { Source } from "../sheet/cell";

import { assembleAirport, type Findings } from "./assemble";
import { contradictions } from "./contradictions";
import { IDENT_EXPECTED, readIdent } from "./ident";
import { readRunwaySheet, type SheetOptions } from "./runway-sheet";
import type { Survey } from "./survey";

type ImportOptions = SheetOptions & { surveyOf?: (icao: string) => Survey | undefined };

/** Builds the airport file from the operator's runway spreadsheet, with notes on what to check. */
export function importAirports(
	source: Source,
	options: ImportOptions,
): ParseResult<{ file: AirportFile; notes: string[] }> {
	return andThen(readRunwaySheet(source, options), (lines) => {
		const findings: Findings = { problems: [], notes: [] };
		const airports = [...groupBy(lines, ({ value }) => value.icao)].flatMap(([icao, own]) => {
			const survey = options.surveyOf?.(icao);
			if (options.surveyOf && !survey) findings.notes.push(`${icao} is not in the OurAirports file`);
			return assembleAirport(own, survey, findings) ?? [];
		});
		return acceptUnless(findings.problems, { file: airportFileOf(airports), notes: findings.notes });
	});
}

function jsonAirportProblems(airport: Entry<Airport>) {
	const runways = entriesOf(`${airport.place}.runways`, airport.value.runways).map(({ place, value }) => ({
		place,
		value,
		intersections: entriesOf(`${place}.intersections`, value.intersections ?? []),
		obstacles: entriesOf(`${place}.obstacles`, value.obstacles ?? []),
	}));
	const misnamed = runways
		.filter(({ value }) => readIdent(value.ident) !== value.ident)
		.map(({ place, value }) => `${place}.ident: ${quote(value.ident)} ${IDENT_EXPECTED}`);
	return misnamed.length ? misnamed : contradictions(airport, runways);
}

/** Reads the airport file, or a runway spreadsheet that holds every figure itself. */
export function readAirportFile(source: Source): ParseResult<AirportFile> {
	if (!looksLikeJson(source)) return andThen(importAirports(source, {}), ({ file }) => accept(file));
	return andThen(readJsonWith(airportFileSchema, source), (file) => {
		const airports = entriesOf("airports", file.airports);
		const duplicates = duplicatesIn(airports, "airport", ({ icao }) => icao);
		return acceptUnless([...duplicates, ...airports.flatMap(jsonAirportProblems)], airportFileOf(file.airports));
	});
}
