import type { DatabaseFile, RunwayTables } from "@/contract/database";
import { listFormulas } from "@/engine/database/formulas";
import { termsOf } from "@/engine/tables/terms";

import { layOut } from "./lay-out";

const FILLS = { heading: "FFD5E6F7", axes: "FFF0F0F0" };
const WIDTHS = [44, 34, 16];
const WIDTH = 14;

/**
 * A format 1 file has its three switches even if no table reads them, which format 2 refuses. An addition of 0 keeps
 * each as it was, and shows where its correction would go.
 */
function withEveryOptionRead(file: DatabaseFile): DatabaseFile {
	const copy = structuredClone(file);
	const read = new Set(listFormulas(file).flatMap(({ terms }) => terms.flatMap(({ when = {} }) => Object.keys(when))));
	const additions = (options: RunwayTables["options"] = {}) =>
		Object.entries(options)
			.filter(([id, { values }]) => !read.has(id) && !values.some((value) => value.surfaces || value.noAssumedTemp))
			.map(([id, { values }]) => ({ op: "add" as const, when: { [id]: [values.at(-1)!.id] }, values: 0 }));
	const { takeoff, landing } = copy.tables ?? {};
	if (takeoff) takeoff.vrKt = [...termsOf(takeoff.vrKt), ...additions(takeoff.options)];
	if (landing) landing.vrefKt = [...termsOf(landing.vrefKt), ...additions(landing.options)];
	return copy;
}

/** The database as an .xlsx file, which reads back with the same answers. Text is written as text, never as a formula. */
export async function writeWorkbook(file: DatabaseFile): Promise<Uint8Array> {
	const { Workbook } = (await import("exceljs")).default;
	const workbook = new Workbook();
	for (const [name, lines] of layOut(withEveryOptionRead(file))) {
		const sheet = workbook.addWorksheet(name, { properties: { defaultColWidth: WIDTH } });
		WIDTHS.forEach((width, at) => (sheet.getColumn(at + 1).width = width));
		for (const { cells, role } of lines) {
			sheet.addRow(cells).eachCell((cell, column) => {
				// Retyped in such a cell, version 1.10 and item 5-1 stay what they are.
				if (typeof cell.value === "string" && cell.value !== "-") cell.numFmt = "@";
				cell.alignment = { horizontal: column === 1 || role === "heading" ? "left" : "right" };
				if (role || (column === 1 && typeof cell.value === "number")) {
					cell.font = { bold: true };
					cell.fill = { type: "pattern", pattern: "solid", fgColor: { argb: FILLS[role ?? "axes"] } };
				}
			});
		}
	}
	return new Uint8Array(await workbook.xlsx.writeBuffer());
}
