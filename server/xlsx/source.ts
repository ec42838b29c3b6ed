import { type ParseResult, readText, refuse } from "@/formats/read";
import type { Source } from "@/formats/sheet/cell";

import { readWorkbook } from "./read";

const startsWith = (bytes: Uint8Array, hex: string) =>
	Buffer.from(bytes.subarray(0, hex.length / 2)).toString("hex") === hex;

const ZIP = "504b0304";
/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE = "d0cf11e0";

/** A data file's text or, if its content is a workbook, its sheets. */
export async function readSource(bytes: Uint8Array): Promise<ParseResult<Source>> {
	if (startsWith(bytes, COMPOUND_FILE)) {
		return refuse("The workbook has a password, or is in the old .xls format. Save it as .xlsx, with no password.");
	}
	return startsWith(bytes, ZIP) ? readWorkbook(bytes) : readText(bytes);
}
