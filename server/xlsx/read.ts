import type ExcelJS from "exceljs";

import { accept, type ParseResult, refuse } from "@/formats/read";
import { type Cell, FAULTS, type Worksheet } from "@/formats/sheet/cell";

import { onlyCells } from "./unpack";

/** A spreadsheet shows this many, and so hides the noise of binary arithmetic. */
const SIGNIFICANT_DIGITS = 15;

const withoutNoise = (value: number) => Number(value.toPrecision(SIGNIFICANT_DIGITS));

/** Keeps what a format adds to the meaning: 0.4%, 3200 ft, runway 09, item 21.10. */
function shownAs(number: number, format = "") {
	const [pattern = ""] = format.split(";");
	const digits = pattern.replace(/"[^"]*"|\[[^\]]*\]|\\./g, "");
	if (digits.includes("%")) return `${withoutNoise(number * 100)}%`;

	const [, wholeZeros = "", decimalZeros = ""] = /^(0+)(?:\.(0+))?$/.exec(digits) ?? [];
	const fixed = number.toFixed(decimalZeros.length);
	const width = wholeZeros.length + (decimalZeros ? decimalZeros.length + 1 : 0);
	const text = number >= 0 && Number(fixed) === number ? fixed.padStart(width, "0") : String(number);
	const unit = /"\s*([a-z]+)\s*"$/i.exec(pattern)?.[1];
	return unit ? `${text} ${unit}` : text;
}

function readCell(cell: ExcelJS.Cell): Cell | undefined {
	const value: ExcelJS.CellValue = cell.formulaType ? cell.result : cell.value;
	if (value === undefined) return { fault: FAULTS.noValue, text: "" };
	if (value === null) return undefined;
	if (typeof value === "boolean") return value ? "TRUE" : "FALSE";
	if (typeof value === "number") {
		const number = withoutNoise(value);
		return { number, text: shownAs(number, cell.numFmt) };
	}
	if (value instanceof Date) return { fault: FAULTS.date, text: value.toJSON()?.slice(0, 10) ?? "" };
	if (typeof value === "object" && "error" in value) return { fault: FAULTS.error, text: value.error };
	return cell.text.replace(/\r\n?/g, "\n").trim() || undefined;
}

function readWorksheet(sheet: ExcelJS.Worksheet): Worksheet {
	const rows: Worksheet["rows"] = [];
	sheet.eachRow((row, rowNumber) =>
		row.eachCell((cell, columnNumber) => {
			const read = readCell(cell);
			if (read !== undefined) (rows[rowNumber - 1] ??= [])[columnNumber - 1] = read;
		}),
	);
	return { name: sheet.name, hidden: sheet.state !== "visible" && sheet.state !== undefined, rows };
}

/** The sheets of an .xlsx file, in the order of their tabs. */
export async function readWorkbook(bytes: Uint8Array): Promise<ParseResult<Worksheet[]>> {
	// It takes long to load, and most files are not workbooks.
	const { Workbook } = (await import("exceljs")).default;
	try {
		const slim = await onlyCells(bytes);
		if (!slim.ok) return slim;
		const workbook = await new Workbook().xlsx.load(slim.value);
		return accept(workbook.worksheets.map(readWorksheet));
	} catch {
		return refuse("The workbook is damaged or cut short. Open it in a spreadsheet, and save it again as .xlsx.");
	}
}
