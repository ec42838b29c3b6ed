import { writeFile } from "node:fs/promises";

import { Command, Option } from "commander";

import type { LengthUnit } from "@/contract/units";

import { readFileWith, readSourceWith } from "./read-file";

type Options = { out?: string; icao?: string; unit?: LengthUnit; airports?: string; runways?: string; osm?: string[] };

async function openPublicData({ airports, runways, osm = [] }: Options) {
	if (!airports) {
		if (runways || osm.length) throw new Error("--runways and --osm need --airports, which places each airport.");
		return undefined;
	}
	const { readListedAirports, readPavements } = await import("@/formats/airports/our-airports");
	const { readOverpass } = await import("@/formats/airports/overpass");
	const { surveyAirport } = await import("@/formats/airports/survey");
	const mapped = await Promise.all(osm.map((file) => readFileWith(file, readOverpass)));
	const data = {
		airports: await readFileWith(airports, readListedAirports),
		pavements: runways ? await readFileWith(runways, readPavements) : new Map(),
		// Exports may overlap.
		taxiways: [...new Map(mapped.flat().map((taxiway) => [taxiway.id, taxiway])).values()],
		date: new Date(),
	};
	return (icao: string) => surveyAirport(icao, data);
}

async function run(sheet: string, options: Options) {
	const { importAirports } = await import("@/formats/airports/airport-file");
	const surveyOf = await openPublicData(options);
	const { file, notes } = await readSourceWith(sheet, (source) => importAirports(source, { ...options, surveyOf }));

	const json = `${JSON.stringify(file)}\n`;
	if (options.out) await writeFile(options.out, json);
	else process.stdout.write(json);

	for (const note of notes) console.error(`Note: ${note}`);
	const runways = file.airports.flatMap((airport) => airport.runways).length;
	const taxiways = file.airports.flatMap((airport) => airport.taxiways ?? []).length;
	console.error(`Airports: ${file.airports.length}. Runway directions: ${runways}. Taxiways: ${taxiways}.`);
}

export const importAirportsCommand = new Command("import-airports")
	.description("build the airport file from a spreadsheet of declared distances")
	.argument("<sheet>", "the runway spreadsheet, as .xlsx or CSV")
	.option("-o, --out <file>", "where to write the airport file (default: standard output)")
	.option("--icao <code>", "the airport, for a sheet with no ICAO column")
	.addOption(new Option("--unit <unit>", "the unit of distances whose heading names none").choices(["m", "ft"]))
	.option("--airports <file>", "airports.csv from OurAirports, for names, elevation and variation")
	.option("--runways <file>", "runways.csv from OurAirports, for runway positions, headings and slopes")
	.option("--osm <files...>", "OpenStreetMap exports in Overpass JSON, for taxiways")
	.action(run);
