import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { sharedPath } from "./shared-data";

/** The rows that go above the 777's landing table. */
const HEADING = [
	["Printed table", "Landing distance (m)"],
	["Range", "Weight (kg)", 170_000, 351_500],
	["Range", "Pressure altitude (ft)", 0, 8000],
	["Open", "Pressure altitude", "below"],
	["Range", "Wind (kt)", -15, 40],
	["Range", "Slope (%)", -2, 2],
	["Range", "ISA deviation (°C)", -50, 40],
	["Range", "VAPP additive (kt)", 0, 20],
	["Means", "Dry", "Runway code", 6],
	["Means", "Good", "Runway code", 5],
	["Means", "Medium", "Runway code", 4, 3],
	["Means", "Poor", "Runway code", 2, 1],
	["Means", "One reverser", "reverse", "one"],
	["Means", "No reverser", "reverse", "none"],
];

const DEPTHS = [
	["Table", "Landing distance (m)"],
	["Operation", "Add"],
	["When", "Surface", "standing water", "slush", "dry snow", "wet snow"],
	["Depth (mm)", 0, 13],
	["Value", 0, 0],
];

/** Takes the landing distances out of the 777's workbook, and pastes the manual's table into a sheet of its own. */
export function pastePrintedLanding(workbook) {
	const sheet = workbook.getWorksheet("Landing");
	let isDistance = false;
	sheet.eachRow((row) => {
		if (row.getCell(1).value === "Table") isDistance = row.getCell(2).value.startsWith("Landing distance");
		if (isDistance) row.values = [];
	});
	const printed = Papa.parse(readFileSync(sharedPath("cases/b777-300er/landing-as-printed.csv"), "utf8"), {
		dynamicTyping: true,
	}).data;
	workbook.addWorksheet("As printed").addRows([...HEADING, ...printed, ...DEPTHS]);
}
