import type { Axis, Term } from "@/contract/database";

import { stridesOf } from "../tables/grid";
import { isBase } from "../tables/terms";

import { isTakeoffDistance, type PlacedFormula } from "./formulas";
import type { Report } from "./report";

const RISES_WITH = ["weightKg", "tempC", "oatC", "isaDevC"];

/** Appends the cells to `flat`, NaN for a blank. Returns the path and the cause of the first wrong one. */
function flatten(values: unknown, axes: Axis[], depth: number, flat: number[]): [string, string] | undefined {
	const axis = axes[depth];
	if (!axis) {
		if (values !== null && !Number.isFinite(values)) return ["", "must be a number, or null for a blank cell"];
		flat.push(typeof values === "number" ? values : NaN);
		return undefined;
	}
	const count = axis.points.length;
	if (!Array.isArray(values) || values.length !== count) {
		return ["", `must be a list of ${count}, one for each point of ${axis.of}`];
	}
	const isRow = depth === axes.length - 1;
	for (let at = 0; at < count; at++) {
		const value: unknown = values[at];
		// Nearly every cell is a finite number, and a large database has too many to afford a call for each.
		if (isRow && typeof value === "number" && value - value === 0) flat[flat.length] = value;
		else {
			const fault = flatten(value, axes, depth + 1, flat);
			if (fault) return [`[${at}]${fault[0]}`, fault[1]];
		}
	}
	return undefined;
}

/** The first cell that goes against `direction` along one axis, or -1. Blanks are stepped over. */
function findReversal(cells: number[], stride: number, count: number, direction: 1 | -1): number {
	const span = stride * count;
	for (let block = 0; block < cells.length; block += span) {
		for (let start = block, end = block + span; start < block + stride; start++) {
			let highest = -Infinity;
			for (let at = start; at < end; at += stride) {
				const value = cells[at]! * direction;
				if (value >= highest) highest = value;
				else if (value < highest) return at;
			}
		}
	}
	return -1;
}

/** The searches rely on these trends, and a cell against them is nearly always a slip of the keyboard. */
function checkTrends(name: string, axes: Axis[], cells: number[], place: string, report: Report) {
	const strides = stridesOf(axes);
	axes.forEach(({ of, points }, at) => {
		if (of !== "v1Ratio" && !RISES_WITH.includes(of)) return;
		const direction = of === "v1Ratio" && name !== "asdM" ? -1 : 1;
		const cell = findReversal(cells, strides[at]!, points.length, direction);
		if (cell < 0) return;
		const path = axes.map((axis, i) => `[${Math.floor(cell / strides[i]!) % axis.points.length}]`).join("");
		report(place + path, `the distance ${direction > 0 ? "falls" : "rises"} with ${of}`);
	});
}

/** Checks every table's shape and cells, and returns them flat. */
export function readCells(formulas: PlacedFormula[], report: Report): Map<Term, number[]> {
	const tables = new Map<Term, number[]>();
	for (const placed of formulas) {
		placed.terms.forEach((term, at) => {
			const place = `${placed.place}[${at}].values`;
			const cells: number[] = [];
			const fault = flatten(term.values, term.axes ?? [], 0, cells);
			if (fault) return report(place + fault[0], fault[1]);
			if (term.op === "times" && cells.some((cell) => cell <= 0)) report(place, "a multiplier must be above 0");
			if (isTakeoffDistance(placed) && isBase(term)) checkTrends(placed.name, term.axes ?? [], cells, place, report);
			tables.set(term, cells);
		});
	}
	return tables;
}
