import JSZip from "jszip";

import { FAULTS } from "@/formats/sheet/cell";
import { problemsIn, valueOf } from "@/testing/reading";
import { workbookOf } from "@/testing/workbooks";

import { readSource } from "./source";

const number = (value, text = String(value)) => ({ number: value, text });

/** A workbook in which one part is rewritten, as another program might have saved it. */
async function withPart(name, rewrite) {
	const zip = await JSZip.loadAsync(await workbookOf({ S: [["a"]] }));
	zip.file(name, Buffer.from(rewrite(await zip.file(name).async("string"))));
	return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE", compressionOptions: { level: 1 } });
}
const withSheet = (rows, rest = "") =>
	withPart("xl/worksheets/sheet1.xml", () => `<worksheet><sheetData>${rows}</sheetData>${rest}</worksheet>`);
const rowsOf = async (bytes) => valueOf(await readSource(await bytes))[0].rows;

test.each([
	[" text\r\nbelow ", undefined, "text\nbelow"],
	[{ richText: [{ text: "Land " }, { text: "now", font: { bold: true } }] }, undefined, "Land now"],
	[{ text: "Manual", hyperlink: "#S!A1" }, undefined, "Manual"],
	[false, undefined, "FALSE"],
	[0.1 + 0.2, undefined, number(0.3)],
	[3200.46, "#,##0", number(3200.46)],
	[0.004, "0.0%", number(0.004, "0.4%")],
	[9, "00", number(9, "09")],
	[21.1, "0.00", number(21.1, "21.10")],
	[9000, '#,##0" ft"', number(9000, "9000 ft")],
	[{ formula: "1-1", result: 0 }, undefined, number(0)],
	[{ formula: "A2", result: "B" }, undefined, "B"],
	[{ formula: "A2" }, undefined, { fault: FAULTS.noValue, text: "" }],
	[{ formula: "1/0", result: { error: "#DIV/0!" } }, undefined, { fault: FAULTS.error, text: "#DIV/0!" }],
	[{ error: "#N/A" }, undefined, { fault: FAULTS.error, text: "#N/A" }],
	[44_197, "mmm-yy", { fault: FAULTS.date, text: "2021-01-01" }],
])("the cell %j in the format %s is read", async (value, numFmt, cell) => {
	const bytes = workbookOf({ S: [] }, (sheet) => Object.assign(sheet.getCell("B2"), { value, numFmt }));
	expect((await rowsOf(bytes))[1][1]).toEqual(cell);
});

test("sheets keep their order and names, and a hidden one is marked", async () => {
	const bytes = await workbookOf({ Z: [["z"]], "A & B": [] }, (sheet) => (sheet.state = "hidden"));
	expect(valueOf(await readSource(bytes))).toEqual([
		{ name: "Z", hidden: true, rows: [["z"]] },
		{ name: "A & B", hidden: false, rows: [] },
	]);
});

test("a formula that gives empty text is a blank", async () => {
	const row = '<row r="1"><c r="A1"><v>1</v></c><c r="B1" t="str"><f>IF(1,"")</f><v></v></c></row>';
	expect(await rowsOf(withSheet(row))).toEqual([[number(1)]]);
});

test("a merge, a name or a validation over the whole sheet costs nothing", async () => {
	const all = "A1:XFD1048576";
	const rest = `<mergeCells><mergeCell ref="${all}"/></mergeCells><dataValidations><dataValidation sqref="${all}"/></dataValidations>`;
	expect(await rowsOf(withSheet('<row r="1"><c r="A1"><v>1</v></c></row>', rest))).toEqual([[number(1)]]);
	const name = '</sheets><definedNames><definedName name="all">S!$A$1:$XFD$1048576</definedName></definedNames>';
	expect(await rowsOf(withPart("xl/workbook.xml", (xml) => xml.replace("</sheets>", () => name)))).toEqual([["a"]]);
});

test.each([
	["over 100 MB when unpacked", () => withSheet(" ".repeat(101 * 1024 * 1024))],
	["more than a million cells", () => withSheet('<row r="1"><c r="XFD1"><v>1</v></c></row>'.repeat(62))],
	["more than a million cells", () => withSheet("<c><v>1</v></c>".repeat(1_000_001))],
	["damaged or cut short", async () => (await workbookOf({ S: [["a"]] })).subarray(0, 2000)],
	["not an Excel workbook", () => new JSZip().file("content.xml", "").generateAsync({ type: "nodebuffer" })],
	["has a password", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
])("a workbook is refused as: %s", async (cause, make) => {
	expect(problemsIn(await readSource(await make()))).toContain(cause);
});
