import type { Term } from "@/contract/database";
import type { OutsideDataRefusal } from "@/contract/refusal";

import { noData, outOfRange } from "../input";
import type { Variable } from "./axis";
import type { Table } from "./table";
import { isBase } from "./terms";

type Step = { op: Term["op"]; table: Table };
export type Prerequisite = { variable: Variable; lookup: Lookup };

/** A formula cut down to the terms of one configuration, with its plain numbers folded. */
export class Lookup {
	private readonly hasBase: boolean;
	private readonly sum: number;
	private readonly product: number;
	private readonly floor: number;
	private readonly steps: Step[] = [];

	constructor(
		readonly name: string,
		terms: Term[],
		tableOf: (term: Term) => Table,
		/** The derived variables to work out first, each after those that it reads. */
		private readonly prerequisites: Prerequisite[],
	) {
		this.hasBase = terms.some(isBase);
		this.sum = this.hasBase ? 0 : NaN;
		this.product = 1;
		this.floor = -Infinity;
		for (const term of terms) {
			const value = typeof term.values === "number" ? term.values : NaN;
			if (term.axes?.length) this.steps.push({ op: term.op, table: tableOf(term) });
			else if (term.op === "times") this.product *= value;
			else if (term.op === "atLeast") this.floor = Math.max(this.floor, value);
			else this.sum += value;
		}
	}

	/** At the variables' present values. NaN outside the data. */
	read(): number {
		const { prerequisites, steps } = this;
		for (let i = 0; i < prerequisites.length; i++) {
			const { variable, lookup } = prerequisites[i]!;
			variable.set(lookup.read());
		}
		let { sum, product, floor } = this;
		for (let i = 0, count = steps.length; i < count; i++) {
			const { op, table } = steps[i]!;
			const value = table.read();
			if (op === "times") product *= value;
			else if (op === "atLeast") floor = Math.max(floor, value);
			else sum += value;
		}
		return floor === -Infinity ? sum * product : Math.max(sum * product, floor);
	}

	/** Why a read at the variables' present values gives NaN. */
	explain(): OutsideDataRefusal {
		this.read();
		if (!this.hasBase) return noData(this.name, "configuration");
		const failed = this.prerequisites.find(({ variable }) => Number.isNaN(variable.value));
		if (failed) return { ...failed.lookup.explain(), table: this.name };
		const axis = this.steps.flatMap(({ table }) => table.grid.axes).find(({ share }) => Number.isNaN(share));
		if (!axis) return noData(this.name, "blank");
		const bound = (end: number) => (Number.isFinite(end) ? end : null);
		const { name, value } = axis.variable;
		return outOfRange(this.name, { variable: name, value, min: bound(axis.min), max: bound(axis.max) });
	}
}
