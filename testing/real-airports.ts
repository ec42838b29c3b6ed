import { readFileSync } from "node:fs";

import { importAirports } from "../formats/airports/airport-file";
import { readListedAirports, readPavements } from "../formats/airports/our-airports";
import { readOverpass } from "../formats/airports/overpass";
import { surveyAirport } from "../formats/airports/survey";

import { valueOf } from "./reading";
import { sharedPath } from "./shared-data";

export const airportText = (file) => readFileSync(sharedPath("data", "airports", file), "utf8");

/** The shared OurAirports files, with the taxiways of the airports named. */
export const realPublicData = (...mapped) => ({
	airports: valueOf(readListedAirports(airportText("ourairports-airports.csv"))),
	pavements: valueOf(readPavements(airportText("ourairports-runways.csv"))),
	taxiways: mapped.flatMap((icao) => valueOf(readOverpass(airportText(`${icao}.overpass.json`)))),
	date: new Date("2026-01-01"),
});

// These distances are made up to suit the pavement.
const LFPG_SHEET = `Runway,TORA,TODA,ASDA,LDA,Intersection,Offset
08L,4140,4200,4140,4140
08L,,,,,T3,410
08L,,,,,T5,750
26R,4140,4200,4140,3540
26R,,,,,T11,730
26R,,,,,T9,990
08R,2700,2760,2700,2700
26L,2700,2760,2700,2700
09L,2700,2760,2700,2700
27R,2700,2760,2700,2700
09R,4200,4260,4200,4200
09R,,,,,D3,650
09R,,,,,D5,1040
27L,4200,4260,4200,3600
27L,,,,,Q4,730`;

/** Paris Charles de Gaulle with its real runways and 782 taxiways. It needs the shared folder. */
export function realLfpg() {
	const data = realPublicData("LFPG");
	const options = { icao: "LFPG", unit: "m", surveyOf: (icao) => surveyAirport(icao, data) };
	return valueOf(importAirports(LFPG_SHEET, options)).file.airports[0];
}
