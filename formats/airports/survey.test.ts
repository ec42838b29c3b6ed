import { problemsIn, valueOf } from "@/testing/reading";
import { airportText, realLfpg, realPublicData } from "@/testing/real-airports";
import { describeShared } from "@/testing/shared-data";

import { importAirports, readAirportFile } from "./airport-file";
import { project } from "./geometry";
import { surveyAirport } from "./survey";

test("positions are projected across the date line", () => {
	expect(project({ lat: 0.01, lon: -179.995 }, { lat: 0, lon: 179.995 })).toEqual([1113, 1106]);
});

describeShared("real airports", () => {
	const data = realPublicData("ELLX");
	const build = (sheet, icao) =>
		importAirports(sheet, { icao, unit: "m", surveyOf: (code) => surveyAirport(code, data) });

	test("San Francisco, from the FAA's sheet as it is", () => {
		const { file, notes } = valueOf(build(airportText("ksfo-declared-distances.csv"), "KSFO"));
		const [airport] = file.airports;
		expect(notes).toEqual([]);
		expect(airport).toMatchObject({ elevationFt: 13, magVarDeg: 14, taxiways: undefined });
		expect(airport.runways.filter((runway) => runway.geometry)).toHaveLength(8);
		expect(airport.runways.at(-1)).toMatchObject({
			ident: "28L",
			headingDeg: 284,
			toraM: 3468,
			asdaM: 3347,
			ldaM: 3131,
			thresholdM: 91,
			slopePct: -0.06,
		});
	});

	test("Luxembourg gets its taxiways from the map, and no intersection's distance", () => {
		const sheet = "Runway,TORA,TODA,ASDA,LDA,Intersection\n24,4002,4062,4002,4002";
		const [airport] = valueOf(build(sheet, "ELLX")).file.airports;
		expect(airport.taxiways).toHaveLength(106);
		expect(airport.runways[0].slopePct).toBe(-0.43);
		expect(problemsIn(build(`${sheet}\n24,,,,,E`, "ELLX"))).toContain('intersection "E" needs its offset');
	});

	test("Paris keeps its 782 taxiways in a small file that can be published", () => {
		const airport = realLfpg();
		const text = JSON.stringify({ format: 1, airports: [airport] });
		expect(valueOf(readAirportFile(text)).airports[0].taxiways).toHaveLength(782);
		expect(airport.credit).toContain("© OpenStreetMap contributors");
		expect(text.length).toBeLessThan(120_000);
	});

	test("public data that disagrees with the declared distances supplies nothing", () => {
		const sheet = "Runway,TORA,TODA,ASDA,LDA\n24,5000,5000,5000,5000";
		expect(problemsIn(build(sheet, "ELLX"))).toContain("the heading is not given");
	});
});
