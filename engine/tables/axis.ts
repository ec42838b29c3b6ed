import type { Axis as AxisFile } from "@/contract/database";

import { NOISE } from "../numbers";

/** Closer than this to a point is an exact hit, which gives no weight to a blank cell beside it. */
const EXACT = 1e-9;

/** What tables are read against. Setting it marks only what depends on it. */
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
		{ points, open }: Omit<AxisFile, "of">,
	) {
		this.points = points;
		this.min = open === "below" || open === "both" ? -Infinity : points[0]!;
		this.max = open === "above" || open === "both" ? Infinity : points[points.length - 1]!;
	}

	locate(value: number) {
		const { points } = this;
		const last = points.length - 1;
		const reach = value + EXACT;
		let { index } = this;
		while (index < last && reach >= points[index + 1]!) index++;
		let point = points[index]!;
		while (index > 0 && reach < point) point = points[--index]!;
		this.located = value;
		this.index = index;
		if (index < last && value - point > EXACT) this.share = (value - point) / (points[index + 1]! - point);
		else this.share = value >= this.min - NOISE && value <= this.max + NOISE ? 0 : NaN;
	}
}
