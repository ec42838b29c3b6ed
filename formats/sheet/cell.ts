/** `text` is the figure with the percent sign, unit or zeros that its format adds. It is never rounded. */
export type NumberCell = { number: number; text: string };

/** An error, a date, or a formula with no stored value. `fault` follows the cell's name in a message. */
export type FaultyCell = { fault: string; text: string };

/** A formula counts as its stored value, and a yes or no as the text `TRUE` or `FALSE`. */
export type Cell = string | NumberCell | FaultyCell;

/** `rows[0][0]` is A1. Empty rows and cells are holes, and a merged range has its value in its first cell. */
export type Worksheet = { name: string; hidden: boolean; rows: ((Cell | undefined)[] | undefined)[] };

/** An upload: its text, or the sheets of a workbook. */
export type Source = string | Worksheet[];

export const FAULTS = {
	error: "is a spreadsheet error",
	date: "has been turned into a date: format the cell as text or as a number, and type it again",
	noValue: "is a formula with no stored value: open the file in a spreadsheet, and save it again",
};

export const textOf = (cell: Cell | undefined) => (typeof cell === "object" ? cell.text : (cell ?? ""));

/** A for 0, AA for 26. */
export const columnName = (index: number): string =>
	(index < 26 ? "" : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** B7 for row 6 and column 1. */
export const cellName = (row: number, column: number) => `${columnName(column)}${row + 1}`;
