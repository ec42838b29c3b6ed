import { LOOSE_CONTAMINANTS } from "@/contract/conditions";
import type { Axis as AxisFile, Formula, Term } from "@/contract/database";

import { remember } from "../remember";

import { Axis, Variable } from "./axis";
import { Grid } from "./grid";
import { Lookup, type Prerequisite } from "./lookup";
import { Table } from "./table";
import { applies, type Choices, type Derived, FOLLOWS_DEPTH, reads, termsOf } from "./terms";

/**
 * The tables of one database and the variables that they read.
 * A calculation sets the variables and reads look-ups, all in one synchronous call, so calls cannot disturb each other.
 */
export class TableSet {
	private readonly variables = new Map<string, Variable>();
	private readonly axes = new Map<string, Axis>();
	private readonly grids = new Map<string, Grid>();
	private readonly tables = new Map<Term, Table>();

	readonly weightKg = this.variable("weightKg");
	readonly oatC = this.variable("oatC");
	readonly isaDevC = this.variable("isaDevC");
	readonly pressureAltFt = this.variable("pressureAltFt");
	readonly windKt = this.variable("windKt");
	readonly slopePct = this.variable("slopePct");
	readonly depthMm = this.variable("depthMm");
	readonly tempC = this.variable("tempC");
	readonly v1Ratio = this.variable("v1Ratio");
	readonly fieldM = this.variable("fieldM");
	readonly obstacleDistanceM = this.variable("obstacleDistanceM");
	readonly obstacleHeightFt = this.variable("obstacleHeightFt");
	readonly vappAddKt = this.variable("vappAddKt");
	readonly macPct = this.variable("macPct");

	constructor(
		readonly derived: Derived,
		private readonly cells: Map<Term, number[]>,
	) {}

	/** Slow beside a read: keep what it returns. */
	select(name: string, formula: Formula, choices: Choices): Lookup {
		const prerequisites: Prerequisite[] = [];
		const prepare = (title: string, source: Formula, isOuter: boolean): Lookup => {
			const terms = termsOf(source).filter((term) => applies(term, choices));
			for (const { of } of terms.flatMap((term) => term.axes ?? [])) {
				const inner = this.derived.get(of);
				if (inner === undefined || prerequisites.some(({ variable }) => variable.name === of)) continue;
				const lookup = prepare(of, inner, false);
				prerequisites.push({ variable: this.variable(of), lookup });
			}
			for (const term of terms) if (term.axes?.length) this.keepTable(term, term.axes);
			return new Lookup(title, terms, this.tables, isOuter && prerequisites.length > 0 ? prerequisites : undefined);
		};
		return prepare(name, this.ignoresDepth(name, formula, choices) ? [] : formula, true);
	}

	/** A base may be shared by flaps or brakings of which only some have a depth term. The others have no data. */
	private ignoresDepth(name: string, formula: Formula, choices: Choices) {
		if (!FOLLOWS_DEPTH.includes(name) || !LOOSE_CONTAMINANTS.some((loose) => loose === choices.surface)) return false;
		const applying = (source: Formula) => termsOf(source).filter((term) => applies(term, choices));
		const derived = new Map([...this.derived].map(([key, source]) => [key, applying(source)]));
		return !reads(applying(formula), derived, ["depthMm"]);
	}

	private variable(name: string) {
		return remember(this.variables, name, () => new Variable(name));
	}

	private axis(axis: AxisFile) {
		return remember(this.axes, JSON.stringify(axis), () => new Axis(this.variable(axis.of), axis));
	}

	private grid(axes: AxisFile[]) {
		return remember(this.grids, JSON.stringify(axes), () => new Grid(axes.map((axis) => this.axis(axis))));
	}

	private keepTable(term: Term, axes: AxisFile[]) {
		remember(this.tables, term, () => new Table(this.grid(axes), this.cells.get(term) ?? []));
	}
}
