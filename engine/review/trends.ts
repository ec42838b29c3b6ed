import { stridesOf } from "../tables/grid";
import { type Derived, isBase, reads } from "../tables/terms";

import type { Finding, PlacedTable } from "./tables";

const HEAT = ["tempC", "oatC", "isaDevC"];

/** Less than this is a table's rounding. */
const NOISE_SHARE = 0.002;

/** Each step at which a weight limit rises with heat, or falls with the length of the field. */
export function findWrongTrends(table: PlacedTable, derived: Derived): Finding[] {
	const { formula, term, axes, cells } = table;
	if (!formula.isLimit || !isBase(term)) return [];
	const strides = stridesOf(axes);
	return axes.flatMap((axis, at) => {
		const isHeat = HEAT.includes(axis.of);
		if (!isHeat && !reads([{ axes: [axis], values: null }], derived, ["fieldM"])) return [];
		const kind = isHeat ? "risesWithHeat" : "fallsWithLength";
		const stride = strides[at]!;
		return cells.flatMap((value, cell): Finding[] => {
			if (Math.floor(cell / stride) % axis.points.length === 0) return [];
			const before = cells[cell - stride]!;
			if (!((isHeat ? value - before : before - value) > NOISE_SHARE * value)) return [];
			// Of the two, the higher limit is the one that could do harm.
			return [
				isHeat ? { kind, table, cell, suggested: before } : { kind, table, cell: cell - stride, suggested: value },
			];
		});
	});
}
