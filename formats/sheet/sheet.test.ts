import { problemsIn, valueOf } from "@/testing/reading";

import { readSheet } from "./sheet";

const layout = {
	columns: { name: { names: ["Name", "Title"], required: true }, run: { names: ["Run"], isLength: true } },
	mayIgnore: () => false,
};
const read = (text) => readSheet(text, layout, (row) => ({ name: row.required("name"), ...row.length("run") }));

test.each([
	["commas", "Name,Run (m)\nA,3200", 2],
	["semicolons and CRLF", "Name;Run (m)\r\nA;3200\r\n", 2],
	["tabs and bare CR", "Name\tRun (m)\rA\t3200", 2],
	["a sep= line, which is not a row", "sep=;\nName;Run (m)\nA;3200", 2],
	["a title and empty rows", "Runways, winter\n\n,\nName,Run (m)\n,\nA,3200\n,\n", 6],
	["another order, case and spacing", " run_M , TITLE\n 3200 , A ", 2],
	["an empty first column and trailing separators", ",Name,Run (m),,\n,A,3200,,", 2],
	["a repeated header", "Name,Run (m)\nName,Run (m)\nA,3200", 3],
	["columns left out", "Name,Notes,# Run (ft),Run (m),Spare\nA,x,1,3200,", 2],
	[
		"every row padded to the last column",
		["Title page", "Name,Run (m)", "A,3200"].map((row) => row + ",".repeat(16_382)).join("\n"),
		3,
	],
	["protected cells", 'Name,Run (m)\n="A",="3200"', 2],
])("reads a sheet with %s", (_, text, row) => {
	expect(valueOf(read(text))).toEqual([{ place: `Row ${row}`, value: { name: "A", value: 3200, unit: "m" } }]);
});

test.each([
	["3,200", 3200],
	["3 200", 3200],
	["3'200 m", 3200],
	["3200.5", 3200.5],
	["3200,5", 3200.5],
	["3,200.5", 3200.5],
	["3.200,5", 3200.5],
	["-12", -12],
])("reads the length %s", (cell, value) => {
	expect(valueOf(read(`Name,Run (m)\nA,"${cell}"`))[0].value.value).toBe(value);
});

test.each([
	["", "The file is empty."],
	["N\0a\0m\0e\0", "not UTF-8"],
	["a,b\n1,2", 'No header row was found. It must name "Name".'],
	["Run (m)\n1", 'Row 1: the header has no column "Name"'],
	["Name\n", "no rows under the header"],
	["Name,Rnu (m)\nA,1", 'Row 1: column "Rnu (m)" is not known'],
	["Name,Run (m),Run (ft)\nA,1,3", 'column "Run (ft)" means the same as "Run (m)"'],
	["Name,Run (m)\nA,3,200", 'Row 2: "200" is under no heading'],
	['Name,Run (m)\nA,1\n"B,2\nC,3', "Row 3: a quotation mark is not closed"],
	['Name,Run (m)\n"two\nlines",1\n,2', "Row 3: Name is required"],
	["Name,Run (m)\nA,3.200", "could be thousands or a decimal"],
	["Name;Run (m)\nA;3,200", "could be thousands or a decimal"],
	["Name,Run (m)\nA,32 00", 'Row 2: Run (m) "32 00" is not a number'],
	["Name,Run (m)\nA,3.26E+03", "may have lost digits"],
	["Name,Run (m)\nA,#N/A", "is a spreadsheet error"],
	["Name,Run (m)\nA,3200 ft", "is not in the unit of its heading"],
	["Name,Run\nA,3200", "has no unit"],
	[`Name\nA${",".repeat(200)}x`, "Row 2: it has a value beyond column 200"],
])("refuses %j", (text, cause) => {
	expect(problemsIn(read(text))).toContain(cause);
});

test("refuses a sheet past the row limit", () => {
	expect(problemsIn(read(`Name\n${"A\n".repeat(200_001)}`))).toBe("The file has more than 200000 rows.");
});

test("a large sheet keeps its quoted cells and row numbers", () => {
	const name = `${"word, ".repeat(150)}\n"end"`;
	const text = `Name\n${`"${name.replaceAll('"', '""')}"\n`.repeat(3000)}`;
	expect(valueOf(read(text)).filter(({ value }) => value.name === name)).toHaveLength(3000);
	expect(problemsIn(read(`${text}"open`))).toContain("Row 3002: a quotation mark is not closed");
});

test("refuses an endless row", () => {
	expect(problemsIn(read(`Name\nA${",x".repeat(3_000_000)}`))).toContain("Row 2: it is over a million characters");
});

test("a filled column that is left out is named, unless the manual lists its heading", () => {
	const tolerant = { ...layout, mayIgnore: () => true };
	const { leftOut } = readSheet(",Name,Owner,Spare,Notes,# Old\n7,A,Ops,,x,y", tolerant, (row) => row.text("name"));
	expect(leftOut).toEqual(["Column A is left out: it has no heading", 'Column "Owner" is left out']);
});

describe("a workbook", () => {
	const sheet = (name, rows, hidden = false) => ({ name, hidden, rows });
	const HEADER = ["Name", "Run (m)"];

	test("gives the rows of every sheet that has the header, and names the other sheets", () => {
		const { value, leftOut } = read([
			sheet("Cover", [["Our runways"]]),
			sheet("North", [undefined, HEADER, undefined, ["A", { number: 304.875, text: "304.875" }]]),
			sheet("South", [HEADER, ["B", "3,200"]]),
			sheet("Old", [HEADER, ["C", "1"]], true),
			sheet("# Working", [HEADER, ["D", "1"]]),
			sheet("Empty", []),
		]);
		expect(value).toEqual([
			{ place: 'Sheet "North", row 4', value: { name: "A", value: 304.875, unit: "m" } },
			{ place: 'Sheet "South", row 2', value: { name: "B", value: 3200, unit: "m" } },
		]);
		expect(leftOut).toEqual([
			'Sheet "Cover" is left out: it has no header row',
			'Sheet "Old" is left out: it is hidden',
		]);
	});

	test.each([
		[[HEADER, ["A", { text: "2021-01-01", fault: "is a date" }]], 'Sheet "S", row 2: Run (m) "2021-01-01" is a date'],
		[[["Run (m)"], ["1"]], 'Sheet "S", row 1: the header has no column "Name"'],
		[[HEADER, ["A", { number: 0.5, text: "50%" }]], '"50%" is not a number'],
		[[["a"]], "No header row was found"],
		[[HEADER, ["A", "1", "x"]], '"x" is under no heading'],
	])("is refused with its sheet and row: %#", (rows, cause) => {
		expect(problemsIn(read([sheet("S", rows)]))).toContain(cause);
	});
});
