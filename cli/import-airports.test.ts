import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { importAirportsCommand } from "./import-airports";

const END = ["ident", "latitude_deg", "longitude_deg", "elevation_ft", "displaced_threshold_ft"];
const taxiway = (id, ref, ...points) => ({
	type: "way",
	id,
	tags: { aeroway: "taxiway", ref },
	geometry: points.map(([lat, lon]) => ({ lat, lon })),
});

// A runway 3,006 m long on the equator, where a hundredth of a degree is 1,113 m east or 1,106 m north.
const FILES = {
	"airports.csv": "id,ident,name,latitude_deg,longitude_deg,elevation_ft\n7,ZZZZ,Equator,0,0,120",
	"runways.csv": [
		["airport_ref", "length_ft", ...END.map((name) => `le_${name}`), ...END.map((name) => `he_${name}`)].join(),
		"7,10000,9,0,0,100,,27,0,0.027,120,",
	].join("\n"),
	"map.json": JSON.stringify({
		elements: [taxiway(1, "B", [0.01, 0.01], [0, 0.01]), taxiway(2, "Elsewhere", [1, 1], [1, 1.01])],
	}),
};

let folder;
const file = (name) => path.join(folder, name);

beforeEach(() => {
	folder = mkdtempSync(path.join(tmpdir(), "import-airports-"));
	for (const [name, text] of Object.entries(FILES)) writeFileSync(file(name), text);
	jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => rmSync(folder, { recursive: true }));

function run(rows) {
	writeFileSync(file("sheet.csv"), `Runway,Variation,TORA,TODA,ASDA,LDA,Intersection\n${rows}`);
	const files = { out: "out.json", airports: "airports.csv", runways: "runways.csv", osm: "map.json" };
	const options = Object.entries(files).flatMap(([option, name]) => [`--${option}`, file(name)]);
	return importAirportsCommand.parseAsync([file("sheet.csv"), "--icao=zzzz", "--unit=m", ...options], { from: "user" });
}

test("fills the sheet out from public data", async () => {
	await run("09,4W,3000,3000,3000,3000\n09,,1880,,,,B");
	const [airport] = JSON.parse(readFileSync(file("out.json"), "utf8")).airports;
	expect(airport).toMatchObject({ icao: "ZZZZ", name: "Equator", elevationFt: 120 });
	expect(airport.runways).toMatchObject([{ headingDeg: 94, slopePct: 0.2, intersections: [{ offsetM: 1120 }] }]);
	expect(JSON.stringify([airport.runways[0].geometry, ...airport.taxiways])).toBe(
		"[[[0,0],[3006,0]],[[1113,1106],[1113,0]]]",
	);
});

test("refuses an export that Overpass gave up on", async () => {
	const remark = 'runtime error: Query timed out in "query" at line 1 after 26 seconds.';
	writeFileSync(file("map.json"), JSON.stringify({ ...JSON.parse(FILES["map.json"]), remark }));
	await expect(run("09,4W,3000,3000,3000,3000")).rejects.toMatchObject({
		problems: [expect.stringContaining("The export is incomplete")],
	});
});

test("takes no declared distance from public data, and writes nothing after a refusal", async () => {
	await expect(run("09,4W,,3000,3000,3000")).rejects.toMatchObject({ problems: ["Row 2: TORA is required"] });
	expect(readdirSync(folder)).not.toContain("out.json");
});
