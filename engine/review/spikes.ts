import { remember } from "../remember";

import { type PlacedTable, type Finding } from "./tables";

/** One way to walk from a cell: along an axis, or across tables that differ in one choice, which has no `points`. */
type Direction = { count: number; stride: number; points?: number[] };

/** Tables of one formula that have the same axes, stacked so that each cell has neighbours in the others too. */
type Stack = { directions: Direction[]; cells: Map<number, number>; starts: Map<PlacedTable, number> };

const choiceOf = ({ term }: PlacedTable, key: string) => String(term.when?.[key]);

function stack(tables: PlacedTable[]): Stack {
	const { axes, term } = tables[0]!;
	const choices = Object.keys(term.when ?? {}).map((key) => ({
		key,
		values: [...new Set(tables.map((table) => choiceOf(table, key)))],
	}));
	const directions: Direction[] = [];
	let stride = 1;
	for (const { count, points } of [
		...choices.map(({ values }) => ({ count: values.length, points: undefined })),
		...axes.map(({ points }) => ({ count: points.length, points })),
	].reverse()) {
		directions.unshift({ count, stride, points });
		stride *= count;
	}
	const startOf = (table: PlacedTable) =>
		choices.reduce(
			(start, { key, values }, at) => start + values.indexOf(choiceOf(table, key)) * directions[at]!.stride,
			0,
		);
	const starts = new Map(tables.map((table) => [table, startOf(table)]));
	const cells = new Map(
		[...starts].flatMap(([table, start]) => table.cells.map((cell, at) => [start + at, cell] as const)),
	);
	return { directions, cells, starts };
}

/** What the cells around one say that it should be. */
function estimates({ cells }: Stack, directions: Direction[], index: number): Float64Array {
	const read = (offset: number) => cells.get(index + offset) ?? NaN;
	const found: number[] = [];
	const steps = directions.map(({ count, stride }) => {
		const position = Math.floor(index / stride) % count;
		return { position, offsets: [...(position > 0 ? [-stride] : []), ...(position < count - 1 ? [stride] : [])] };
	});
	directions.forEach(({ points, stride }, at) => {
		const { position, offsets } = steps[at]!;
		// On the line between its two neighbours.
		if (points && offsets.length === 2) {
			const share = (points[position]! - points[position - 1]!) / (points[position + 1]! - points[position - 1]!);
			found.push(read(-stride) + (read(stride) - read(-stride)) * share);
		}
		// Differing from its neighbour as the next row does, by an amount or by a ratio.
		for (const along of offsets) {
			for (const across of steps.slice(at + 1).flatMap((step) => step.offsets)) {
				const [beside, above, corner] = [read(along), read(across), read(along + across)];
				found.push(beside + above - corner);
				if (beside * corner > 0 && above * corner > 0) found.push((beside * above) / corner);
			}
		}
	});
	return new Float64Array(found.filter(Number.isFinite)).sort();
}

/** The coarsest step to which all the cells are rounded. */
function roundingOf(cells: number[]): number {
	const isMultiple = (cell: number, step: number) => !(Math.abs(cell / step - Math.round(cell / step)) > 1e-6);
	return [100, 50, 10, 5, 1, 0.5, 0.1, 0.01].find((step) => cells.every((cell) => isMultiple(cell, step))) ?? 0;
}

/** A slip of 5 % must stand out, while a real kink of 2 % must not. */
const LEAST_SHARE = 0.03;

/**
 * A spike lies beyond all but the `stray` share of its estimates, and far from their median for the spread of those
 * within `core` of it. Estimates from other tables scatter more than a grid's own, so more of them are set aside.
 */
const IN_GRID = { stray: 0, core: 0.25, spreads: 2 };
const ACROSS_TABLES = { stray: 0.2, core: 0.15, spreads: 1.5 };

/** The median estimate, if the value stands out from it. */
function suggest(value: number, sorted: Float64Array, rounding: number, { stray, core, spreads }: typeof IN_GRID) {
	const last = sorted.length - 1;
	const quantile = (share: number) => sorted[Math.round(last * share)]!;
	const median = (sorted[Math.floor(last / 2)]! + sorted[Math.ceil(last / 2)]!) / 2;
	const spread = quantile(0.5 + core) - quantile(0.5 - core);
	const allowance = Math.max(LEAST_SHARE * Math.abs(median), 2 * rounding, spreads * spread);
	const isBeyond = value < quantile(stray) || value > quantile(1 - stray);
	return isBeyond && Math.abs(value - median) > allowance ? median : undefined;
}

/** The cells that their neighbours do not bear out. */
export function findSpikes(tables: PlacedTable[]): Finding[] {
	const families = new Map<string, PlacedTable[]>();
	for (const table of tables) {
		const { formula, term, axes } = table;
		const kin = JSON.stringify([formula.place, term.op ?? "base", axes, Object.keys(term.when ?? {}).sort()]);
		remember(families, kin, () => []).push(table);
	}
	return [...families.values()].flatMap((family) => {
		const stacked = stack(family);
		// A grid's own cells are better witnesses than another table's.
		const own = stacked.directions.filter(({ points, count }) => points && count > 1);
		const [directions, test] = own.length > 1 ? [own, IN_GRID] : [stacked.directions, ACROSS_TABLES];
		const rounding = roundingOf(family.flatMap(({ cells }) => cells));
		return family.flatMap((table) =>
			table.cells.flatMap((value, cell) => {
				// A correction is 0, or a factor 1, at its reference condition, which is often a corner.
				if (Number.isNaN(value) || value === (table.term.op === "times" ? 1 : 0)) return [];
				const sorted = estimates(stacked, directions, stacked.starts.get(table)! + cell);
				const suggested = sorted.length > 0 ? suggest(value, sorted, rounding, test) : undefined;
				return suggested === undefined ? [] : [{ kind: "spike" as const, table, cell, suggested }];
			}),
		);
	});
}
