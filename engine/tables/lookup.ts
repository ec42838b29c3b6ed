import type { Term } from "@/contract/database";
import type { OutsideDataRefusal } from "@/contract/refusal";

import { noData, type NoDataReason, outOfRange } from "../input";
import { finiteOrNull, sum as total } from "../numbers";

import type { Axis, Variable } from "./axis";
import type { Table } from "./table";
import { isBase } from "./terms";

export type Prerequisite = { variable: Variable; lookup: Lookup };

const derive = ({ variable, lookup }: Prerequisite) => variable.set(lookup.read());

/** A formula cut down to the terms of one configuration, with its plain numbers folded. */
export class Lookup {
	readonly hasBase: boolean;
	private withoutBase: NoDataReason = "configuration";
	private readonly sum: number;
	private readonly product: number;
	private readonly floor: number;
	/** Those that add, then those that multiply, then those that set a floor. */
	private readonly tables: Table[];
	private readonly addsEnd: number;
	private readonly timesEnd: number;

	constructor(
		readonly name: string,
		readonly terms: Term[],
		/** The table of each term that has axes. */
		tableOf: ReadonlyMap<Term, Table>,
		/** The derived variables to work out first, each after those that it reads. */
		private readonly prerequisites?: Prerequisite[],
	) {
		const split = (...ops: Term["op"][]) => {
			const own = terms.filter(({ op }) => ops.includes(op));
			return {
				tables: own.flatMap((term) => tableOf.get(term) ?? []),
				numbers: own
					.filter(({ axes }) => !axes?.length)
					.map(({ values }) => (typeof values === "number" ? values : NaN)),
			};
		};
		const [adds, times, floors] = [split(undefined, "base", "add"), split("times"), split("atLeast")];
		this.hasBase = terms.some(isBase);
		this.sum = this.hasBase ? total(adds.numbers) : NaN;
		this.product = times.numbers.reduce((product, value) => product * value, 1);
		this.floor = Math.max(...floors.numbers);
		if (Number.isNaN(this.floor)) this.sum = NaN;
		this.tables = [...adds.tables, ...times.tables, ...floors.tables];
		this.addsEnd = adds.tables.length;
		this.timesEnd = this.addsEnd + times.tables.length;
	}

	/** Stands in for a formula that must not answer. */
	static lacking(name: string, reason: NoDataReason): Lookup {
		const lookup = new Lookup(name, [], new Map());
		lookup.withoutBase = reason;
		return lookup;
	}

	/** Those of its tables, and of the derived formulas that they read. */
	axes(): Axis[] {
		const lookups = [this, ...(this.prerequisites ?? []).map(({ lookup }) => lookup)];
		return lookups.flatMap(({ tables }) => tables.flatMap(({ grid }) => grid.axes));
	}

	/** At the variables' present values. NaN outside the data. */
	read(): number {
		this.prerequisites?.forEach(derive);
		const { tables, addsEnd } = this;
		let { sum, product, floor } = this;
		for (let i = 0, count = tables.length; i < count; i++) {
			const table = tables[i]!;
			const { grid } = table;
			if (grid.stale) grid.update();
			const value = table.gridVersion === grid.version ? table.value : table.interpolate();
			if (i < addsEnd) sum += value;
			else if (i < this.timesEnd) product *= value;
			else if (value > floor) floor = value;
			// A blank floor is neither above nor below.
			else if (!(value <= floor)) sum = NaN;
		}
		const value = sum * product;
		return value < floor ? floor : value;
	}

	/** Why a read at the variables' present values gives NaN. */
	explain(): OutsideDataRefusal {
		this.read();
		if (!this.hasBase) return noData(this.name, this.withoutBase);
		const failed = this.prerequisites?.find(({ variable }) => Number.isNaN(variable.value));
		if (failed) return { ...failed.lookup.explain(), table: this.name };
		const axis = this.tables.flatMap(({ grid }) => grid.axes).find(({ share }) => Number.isNaN(share));
		if (!axis) return noData(this.name, "blank");
		const { name, value } = axis.variable;
		if (name === "macPct" && Number.isNaN(value)) return noData(this.name, "cg");
		return outOfRange(this.name, { variable: name, value, min: finiteOrNull(axis.min), max: finiteOrNull(axis.max) });
	}
}
