import Papa from "papaparse";

import { docExample } from "@/testing/doc-examples";
import { problemsIn, valueOf } from "@/testing/reading";

import { importAirports, readAirportFile } from "./airport-file";

const RUNWAY_09 = {
	ICAO: "ZZZZ",
	Runway: "9",
	Elevation: "100 ft",
	Variation: "15W",
	Heading: "90",
	Slope: "0.5",
	TORA: "3000 m",
	TODA: "3200 m",
	ASDA: "3000 m",
	LDA: "2700 m",
};

/** Runway 09 with `changes`, above further rows that belong to it. */
function sheet(changes, ...details) {
	const rows = [{ ...RUNWAY_09, ...changes }, ...details.map((row) => ({ ICAO: "ZZZZ", Runway: "09", ...row }))];
	return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });
}
const runwayOf = (text) => valueOf(readAirportFile(text)).airports[0].runways[0];

const json = docExample("airport-data.md", "json airports");

test("the manual's spreadsheet gives the manual's file", () => {
	expect(valueOf(readAirportFile(docExample("airport-data.md", "csv airports")))).toEqual(JSON.parse(json));
	expect(valueOf(readAirportFile(json))).toEqual(JSON.parse(json));
});

describe("an engine-out procedure", () => {
	test("may stand on any row of its runway, and alone makes the file format 2", () => {
		const text = sheet({ "Accel height": "300 m" }, { Intersection: "B", Offset: "400 m", EOSID: "Turn left,\nhold" });
		expect(runwayOf(text)).toMatchObject({ engineOutProcedure: "Turn left, hold", accelerationHeightFt: 985 });
		expect([text, sheet({})].map((each) => valueOf(readAirportFile(each)).format)).toEqual([2, 1]);
	});

	test.each([
		[sheet({ EOSID: "Left" }, { Intersection: "B", Offset: "400 m", EOSID: "Right" }), "procedure differs from row 2"],
		[sheet({ EOSID: "Left ".repeat(90) }), "is over 400 characters"],
		[sheet({ "Acceleration height": "300 ft" }), "outside 400 to 5000 ft"],
		[sheet({ "Lowest elevation": "120 ft" }), "below the airport's 100 ft"],
	])("is refused where it cannot be right (%#)", (text, cause) => {
		expect(problemsIn(readAirportFile(text))).toContain(cause);
	});
});

test("feet convert to the safe side", () => {
	const text = sheet(
		{ TORA: "9842 ft", ASDA: "10000 ft" },
		{ Intersection: "B", Offset: "1001 ft" },
		{ "Obstacle distance": "1003 ft", "Obstacle height": "10 m" },
	);
	expect(runwayOf(text)).toMatchObject({
		toraM: 2999,
		asdaM: 3048,
		intersections: [{ name: "B", offsetM: 306 }],
		obstacles: [{ distanceM: 305, heightFt: 33 }],
	});
});

test("the sheet's unit serves distances, and never an elevation", () => {
	expect(importAirports(sheet({ TORA: "3000" }), { unit: "m" }).ok).toBe(true);
	expect(problemsIn(importAirports(sheet({ Elevation: "100" }), { unit: "m" }))).toContain("has no unit");
});

test("a true heading becomes magnetic, and a direction signs the slope", () => {
	const text = sheet({ Heading: "", "True heading": "075°", Slope: "0,5 %", "Gradient dir": "DOWN" });
	expect(runwayOf(text)).toMatchObject({ ident: "09", headingDeg: 90, slopePct: -0.5 });
});

test("a runway with no obstacle entry is not surveyed", () => {
	expect(runwayOf(sheet({})).obstacles).toBeUndefined();
});

test("ASDA may be under TORA, and LDA under the length less the displacement", () => {
	expect(runwayOf(sheet({ ASDA: "2800 m", Threshold: "100 m" }))).toMatchObject({ asdaM: 2800, ldaM: 2700 });
});

test.each([
	[{ LDA: "" }, "LDA is required"],
	[{ Elevation: "" }, "the elevation is not given"],
	[{ Variation: "" }, "the magnetic variation is not given"],
	[{ Heading: "" }, "the heading is not given"],
	[{ Slope: "" }, "the slope is not given"],
	[{ Runway: "09/27" }, "must be one runway direction"],
	[{ Variation: "-15W" }, "must be degrees east or west"],
	[{ "Slope direction": "" }, "Slope direction is required"],
	[{ TODA: "2900 m" }, "ZZZZ 09: TODA 2900 m is under TORA 3000 m"],
	[{ TORA: "9842 m" }, "check its unit"],
	[{ ASDA: "300 m" }, "under half of TORA"],
	[{ Threshold: "400 m" }, "LDA 2700 m does not fit in the 2600 m after the threshold"],
	[{ Length: "2500 m" }, "TORA is over the length"],
	[{ Heading: "270" }, "far from the runway's number"],
	[{ "True heading": "105" }, "do not differ by the variation"],
	[{ Elevation: "16000 ft" }, "elevation 16000 ft is outside"],
])("refuses a runway with %j", (changes, cause) => {
	const problems = problemsIn(readAirportFile(sheet(changes)));
	expect(problems).toMatch(/^Row 2: /);
	expect(problems).toContain(cause);
});

test.each([
	[RUNWAY_09, "ZZZZ runway 09 is already in row 2"],
	[{ ...RUNWAY_09, Runway: "27", Heading: "270" }, "ZZZZ 27: it runs uphill, and so does 09"],
	[{ Intersection: "B", Offset: "3000 m" }, 'intersection "B" at 3000 m is past the end'],
	[{ Intersection: "B" }, 'intersection "B" needs its offset'],
	[{ ...RUNWAY_09, Intersection: "B" }, 'intersection "B" needs its offset'],
	[{ Intersection: "B", TORA: "3100 m" }, 'intersection "B" has more distance remaining'],
	[{ Intersection: "B", Offset: "400 m", TORA: "2500 m" }, 'intersection "B" is 400 m in by one figure, and 500 m'],
	[{ Intersection: "B", Offset: "400 m", Runway: "27" }, "ZZZZ runway 27 has no row for its full length"],
	[{ Intersection: "B", Offset: "400 m", Variation: "15E" }, "the variation differs from row 2"],
	[{ "Obstacle height": "50 ft" }, "Obstacle distance is required"],
])("refuses a further row of %j", (row, cause) => {
	expect(problemsIn(readAirportFile(sheet({}, row)))).toContain(`Row 3: ${cause}`);
});

test("refuses a runway that is both clear and obstructed", () => {
	const text = sheet({ "Obstacle distance": "clear" }, { "Obstacle distance": "900 m", "Obstacle height": "50 ft" });
	expect(problemsIn(readAirportFile(text))).toBe("Row 2: marked clear, but it has obstacles");
});

test.each([
	['"todaM": 3400', '"todaM": 3100', "runways[0]: ZZZZ 09: TODA 3100 m is under TORA"],
	['"name": "C"', '"name": "b"', 'runways[0].intersections[1]: intersection "b" is already in'],
	['"ident": "27"', '"ident": "09"', 'runways[1]: ZZZZ runway "09" is already in'],
	['"ident": "27"', '"ident": "W"', "runways[1].ident"],
	['"obstacles": []', '"geometry": [[0, 0], [1000, 0]]', "runways[0]: ZZZZ 09: its ends lie 1000 m apart"],
	['"obstacles": []', '"geometry": [[3200, 0], [0, 0]]', "runways[0]: ZZZZ 09: its ends point 270° true"],
])("refuses JSON with %s changed to %s", (from, to, problem) => {
	expect(problemsIn(readAirportFile(json.replace(from, to)))).toContain(`airports[0].${problem}`);
});

test("refuses an airport listed twice", () => {
	const [airport] = JSON.parse(json).airports;
	const text = JSON.stringify({ format: 1, airports: [airport, airport] });
	expect(problemsIn(readAirportFile(text))).toBe('airports[1]: airport "ZZZZ" is already in airports[0]');
});
