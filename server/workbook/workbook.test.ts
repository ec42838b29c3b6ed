import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import ExcelJS from "exceljs";

import { differences } from "@/engine";
import { compareAnswers } from "@/engine/review/answer-changes";
import { compareCells } from "@/engine/review/cell-changes";
import { andThen } from "@/formats/read";
import { buildSampleDatabase } from "@/sample/aircraft";
import { docExample } from "@/testing/doc-examples";
import { pastePrintedLanding } from "@/testing/printed-landing";
import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, readSharedJson } from "@/testing/shared-data";
import { workbookOf } from "@/testing/workbooks";

import { readSource } from "../xlsx/source";

import { loadDatabaseSource, writeWorkbook } from ".";

const read = async (bytes) => andThen(await readSource(bytes), loadDatabaseSource);
const open = async (bytes) => valueOf(await read(bytes)).database;
const load = (json) => valueOf(loadDatabaseSource(JSON.stringify(json))).database;

test("the sample aircraft comes back from its workbook with every figure and check", async () => {
	const { file } = load(buildSampleDatabase());
	const back = await open(await writeWorkbook(file));
	const isNoise = ({ from, to }) => Math.abs(from - to) < 1e-9;
	expect(compareCells(file, back.file).filter((change) => !isNoise(change))).toEqual([]);
	expect(back.file.checks.map(({ name }) => name)).toEqual(file.checks.map(({ name }) => name));
});

const hasLibreOffice = spawnSync("soffice", ["--version"]).status === 0;

(hasLibreOffice ? test : test.skip)("and so does the manual's example, once LibreOffice has saved it", async () => {
	const { file } = load({
		...JSON.parse(docExample("database-format.md", "json database")),
		title: "=1+1",
		version: "1.10",
	});
	const folder = mkdtempSync(path.join(tmpdir(), "workbook-"));
	try {
		writeFileSync(`${folder}/in.xlsx`, await writeWorkbook(file));
		const profile = `-env:UserInstallation=file://${folder}/profile`;
		execFileSync("soffice", [profile, "--convert-to", "xlsx", "--outdir", `${folder}/out`, `${folder}/in.xlsx`]);
		const back = await open(readFileSync(`${folder}/out/in.xlsx`));
		expect([compareCells(file, back.file), back.file.version]).toEqual([[], "1.10"]);
	} finally {
		rmSync(folder, { recursive: true });
	}
});

const AIRCRAFT = [
	["Settings"],
	["Type code", "TEST"],
	["Version", 1],
	["Title", "Test"],
	["For flight", "No"],
	["Minimum weight (lb)", 88_000],
	...["zero fuel", "landing", "takeoff", "ramp"].map((name, at) => [
		`Maximum ${name} weight (lb)`,
		130_000 + at * 10_000,
	]),
	["Landing flaps", 30, 40],
	["VAPP share of headwind", 0.5],
	["VAPP adds the gust", "yes"],
	["VAPP least additive", 5],
	["VAPP greatest additive", 15],
	["List", "Landing brakings"],
	["Code", "Label", "Manual"],
	["MAX", "Max manual", "x"],
	...["Landing tailwind limit", "Landing crosswind limit", "VREF", "Landing factor"].flatMap((name, at) => [
		["Table", name],
		["Value", [10, 30, 135, 1][at]],
	]),
];

const grid = () => [
	["Table", "Landing distance (ft)"],
	["When", "Surface", "Dry"],
	["Weight (1000 lb) \\ Pressure altitude (ft)", 0, 4000],
	[150, 5000, 5500],
	[90, 3000, "-"],
];

const printed = () => [
	["Printed table", "Landing distance (m)"],
	["When", "Surface", "dry"],
	["Range", "Weight (kg)", 40_000, 70_000],
	["Range", "Pressure altitude (ft)", 0, 8000, 10_000],
	["Flaps", "Braking", "Distance at 60,000 kg", "Per 5,000 kg above/below", "Per 1000 ft std/high"],
	[30, "MAX MANUAL", 1000, "+70/−60", "20/30"],
];

const withLanding = (rows) => workbookOf({ Aircraft: AIRCRAFT, Landing: rows });
const distancesOf = async (rows) => (await open(await withLanding(rows))).file.tables.landing.distanceM;

test("a grid is read in its printed order and units, converted on the safe side", async () => {
	const { limits, tables } = (await open(await withLanding(grid()))).file;
	expect(limits).toMatchObject({ minKg: 39_917, maxLandingKg: 63_502 });
	expect(tables.landing.distanceM).toEqual([
		{
			when: { surface: ["dry"] },
			axes: [
				{ of: "weightKg", points: [40_823.3133, 68_038.8555] },
				{ of: "pressureAltFt", points: [0, 4000] },
			],
			values: [
				[915, null],
				[1524, 1677],
			],
		},
	]);
});

test("a title, empty rows, an indent, notes, text figures and formulas change nothing, and the title is named", async () => {
	const rows = grid().map((row) => [undefined, ...row]);
	rows[3].splice(2, 2, "5 000", { formula: "C8*1.1", result: 5500 });
	const untidy = [["Landing, page 12"], [], ...rows.flatMap((row) => [row, []]), [undefined, "Note", "Checked"]];
	expect(await distancesOf(untidy)).toEqual(await distancesOf(grid()));
	expect((await read(await withLanding(untidy))).leftOut).toEqual([expect.stringContaining("Landing!A1")]);
});

test("a printed table's corrections hold from the reference to each end of their range", async () => {
	expect(await distancesOf(printed())).toMatchObject([
		{
			when: { flap: ["30"], braking: ["MAX"] },
			axes: [{ points: [40_000, 60_000, 70_000] }],
			values: [760, 1000, 1140],
		},
		{ op: "add", axes: [{ points: [0, 8000, 10_000] }], values: [0, 160, 220] },
	]);
});

test.each([
	[grid, [3, 1, { formula: "1+1" }], /^Landing!B4: .*formula with no stored value/],
	[grid, [3, 1, { error: "#REF!" }], /^Landing!B4: .*spreadsheet error/],
	[grid, [3, 1, new Date("2021-01-05")], /^Landing!B4: .*turned into a date/],
	[grid, [3, 1, "5,000"], /^Landing!B4: .*thousands or decimals/],
	[grid, [3, 3, 6000], /^Landing!D4: .*outside the table/],
	[grid, [4, 0, 150], /^Landing!B5: .*same points as Landing!B4/],
	[grid, [0, 1, "Landing distance"], /^Landing!B1: .*needs its unit/],
	[grid, [0, 1, "Landing distance (kg)"], /^Landing!B1: .*needs its unit/],
	[grid, [1, 2, "Damp"], /^Landing!B2: .*surface/],
	[grid, [0, 0, "Tabel"], /^Landing!A1: "Tabel" is in no block, and figures follow/],
	[printed, [5, 3, { formula: "30/-15", result: -2 }], /^Landing!D6: .*two figures/],
	[printed, [3, 4, undefined], /^Landing!E6: its two figures differ/],
	[printed, [2, 1, "Wind (kt)"], /^Landing!D6: needs a row above the table: Range, Weight/],
	[printed, [5, 1, "Auto 3"], /^Landing!B6: .*Auto 3/],
])("a problem names its sheet and cell (%#)", async (table, [row, column, value], problem) => {
	const rows = table();
	rows[row][column] = value;
	expect([problemsIn(await read(await withLanding(rows)))].flat().join("\n")).toMatch(problem);
});

test("what is given twice is refused, naming both cells", async () => {
	const twice = await withLanding([...grid(), ["Settings"], ["Maximum landing weight (kg)", 70_000]]);
	expect(problemsIn(await read(twice))).toContain("Landing!B7: this is already given in Aircraft!B8");
});

describeShared("real tables", () => {
	const failures = (database, cases) => readSharedJson(cases).flatMap((each) => differences(database, each));

	test.each(["b737-800", "b777-300er"])("the %s's cases pass on its workbook", async (name) => {
		const back = await open(await writeWorkbook(load(readSharedJson(`cases/${name}/database.json`)).file));
		expect(failures(back, `cases/${name}/cases.json`)).toEqual([]);
	});

	test("the 777's landing table, pasted as printed, gives its database's distances", async () => {
		const database = load(readSharedJson("cases/b777-300er/database.json"));
		const workbook = await new ExcelJS.Workbook().xlsx.load(await writeWorkbook(database.file));
		pastePrintedLanding(workbook);
		const pasted = await open(Buffer.from(await workbook.xlsx.writeBuffer()));
		expect(compareCells(database.file, pasted.file)).toEqual([]);
		expect(compareAnswers(database, pasted).changes).toEqual([]);
	});
});

test("a missing table is named as the workbook names it", async () => {
	expect(problemsIn(await read(await withLanding([])))).toContain("The workbook lacks the table Landing distance");
});
