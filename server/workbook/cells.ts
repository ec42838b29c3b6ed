import { quote } from "@/formats/read";

import { CellProblem, type Placed } from "./blocks";
import { type BaseUnit, convert, sizeOf, splitUnit, unitsOf } from "./units";
import { type Kind, type Quantity, simplify } from "./vocabulary";

export function readText(placed: Placed): string {
	const { cell, text } = placed;
	if (typeof cell === "object" && "fault" in cell) throw new CellProblem(placed, `it ${cell.fault}`);
	return text.replaceAll("\u00a0", " ");
}

export const isEmpty = (placed: Placed) => readText(placed) === "";

/** A figure that was pasted as text. `1.850` and `1,850` each mean two things, so neither is guessed. */
export function parseFigure(written: string, placed: Placed): number {
	const text = written
		.replace(/[−–]/g, "-")
		.replace(/(?<=\d)[\s'’](?=\d{3}\b)|\s*%$/g, "")
		.trim();
	if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
		throw new CellProblem(placed, `${quote(written)} is text, and could be thousands or decimals: type it as a number`);
	}
	if (!/^[+-]?(\d+([.,]\d+)?|[.,]\d+)$/.test(text)) {
		throw new CellProblem(placed, text ? `${quote(written)} is not a number` : "a number is missing");
	}
	return Number(text.replace(",", "."));
}

export function readNumber(placed: Placed): number {
	const text = readText(placed);
	const { cell } = placed;
	// A cell that shows 0.5% holds 0.005.
	return typeof cell === "object" && "number" in cell && !text.endsWith("%") ? cell.number : parseFigure(text, placed);
}

function readYesNo(placed: Placed): boolean {
	const word = simplify(readText(placed));
	if (/^(yes|y|true|x|1)$/.test(word)) return true;
	if (/^(no|n|false|0)$/.test(word)) return false;
	throw new CellProblem(placed, `${quote(placed.text)} must be yes or no`);
}

/** Words in cells side by side, or in one cell parted by semicolons or commas. */
export const readWords = (cells: Placed[]) =>
	cells
		.flatMap((placed) => readText(placed).split(/[;,]/))
		.map((word) => word.trim())
		.filter(Boolean);

/** How many of `base` make one of the unit in a heading. Where there is a choice of units, it must name one. */
export function sizeIn(heading: Placed, written: string | undefined, base: BaseUnit | undefined): number {
	const units = base ? unitsOf(base) : [];
	if (written === undefined && units.length < 2) return 1;
	const size = base && written !== undefined ? sizeOf(written, base) : undefined;
	if (size !== undefined) return size;
	throw new CellProblem(
		heading,
		`${quote(heading.text)} ${base ? `needs its unit in brackets: ${units.join(", ")}` : "takes no unit"}`,
	);
}

export type FigureReader = (placed: Placed) => number;

/** Reads the figures under a heading in the database's own unit. */
export function figuresUnder(heading: Placed, { unit, side = "exact" }: Quantity, words = heading.text): FigureReader {
	const size = sizeIn(heading, splitUnit(words).unit, unit);
	return (placed) => convert(readNumber(placed), size, side);
}

export function readAs(kind: Kind, cells: Placed[], readFigure: FigureReader) {
	if (kind === "list") return readWords(cells);
	const [first, ...others] = cells as [Placed, ...Placed[]];
	const spare = others.find((each) => !isEmpty(each));
	if (spare)
		throw new CellProblem(
			spare,
			`${quote(spare.text)} is one value too many. A remark goes in a row that starts with Note`,
		);
	return kind === "text" ? readText(first) : kind === "number" ? readFigure(first) : readYesNo(first);
}
