import type { Axis as AxisFile } from "@/contract/database";

import { NOISE } from "../numbers";

/** Closer than this to a point is an exact hit, which gives no weight to a blank cell beside it. */
const EXACT = 1e-9;

/** What tables are read against. Setting it marks only the grids that depend on it. */
export class Variable {
	value = NaN;
	readonly dependants: { stale: boolean }[] = [];

	constructor(readonly name: string) {}

	set(value: number) {
		if (value === this.value) return;
		this.value = value;
		const { dependants } = this;
		for (let i = 0, count = dependants.length; i < count; i++) dependants[i]!.stale = true;
	}
}

/** A variable's place among a list of points. Tables with the same points share one. */
export class Axis {
	/** The value that `index` and `share` describe. */
	located = NaN;
	/** The point at or below the value. */
	index = 0;
	/** How far on towards the next point, from 0 to under 1. NaN off the end, which makes any look-up NaN. */
	share = NaN;
	readonly points: number[];
	readonly min: number;
	readonly max: number;

	constructor(
		readonly variable: Variable,
		{ points, open }: AxisFile,
	) {
		this.points = points;
		this.min = open === "below" || open === "both" ? -Infinity : Math.min(...points);
		this.max = open === "above" || open === "both" ? Infinity : Math.max(...points);
	}

	locate() {
		const { points } = this;
		const { value } = this.variable;
		const last = points.length - 1;
		let { index } = this;
		while (index < last && value >= points[index + 1]! - EXACT) index++;
		while (index > 0 && value < points[index]! - EXACT) index--;
		const past = value - points[index]!;
		this.located = value;
		this.index = index;
		if (!(value >= this.min - NOISE && value <= this.max + NOISE)) this.share = NaN;
		else this.share = index === last || past < EXACT ? 0 : past / (points[index + 1]! - points[index]!);
	}
}
