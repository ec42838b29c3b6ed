import type { Axis } from "./axis";

/** The variables that a takeoff search moves, slowest first. */
const SEARCHED = ["weightKg", "tempC", "v1Ratio"];

/** An axis, and the distance between two of its rows in the flat list of cells. */
type Dimension = { axis: Axis; stride: number };

/** The last axis of a table varies fastest in its cells. */
export const stridesOf = (axes: { points: number[] }[]) =>
	axes.map((_, at) => axes.slice(at + 1).reduce((stride, axis) => stride * axis.points.length, 1));

/**
 * The axes of a table, shared by all tables that have the same ones.
 * The axis that moves most often is the `line`; the others come down to a list of weighted corners,
 * which is worked out again only when one of their variables has changed.
 */
export class Grid {
	stale = true;
	/** Rises each time the corners change. */
	version = 0;
	corners = 0;
	readonly offsets = [0];
	readonly weights = [NaN];
	readonly line: Dimension;
	private readonly others: Dimension[];

	constructor(readonly axes: Axis[]) {
		const pace = ({ axis }: Dimension) => SEARCHED.indexOf(axis.variable.name);
		this.others = stridesOf(axes).map((stride, at) => ({ axis: axes[at]!, stride }));
		this.line = this.others.sort((a, b) => pace(a) - pace(b)).pop()!;
		for (const { axis } of this.others) axis.variable.dependants.push(this);
	}

	weigh() {
		const { offsets, weights, others } = this;
		let corners = 1;
		let origin = 0;
		for (let i = 0; i < others.length; i++) {
			const { axis, stride } = others[i]!;
			if (axis.located !== axis.variable.value) axis.locate();
			origin += axis.index * stride;
		}
		offsets[0] = origin;
		weights[0] = 1;
		for (let i = 0; i < others.length; i++) {
			const { axis, stride } = others[i]!;
			const { share } = axis;
			if (share === 0) continue;
			for (let near = 0, far = corners; near < corners; near++, far++) {
				const weight = weights[near]!;
				offsets[far] = offsets[near]! + stride;
				weights[near] = weight - (weights[far] = weight * share);
			}
			corners *= 2;
		}
		this.corners = corners;
		this.version++;
		this.stale = false;
	}
}

/** Interpolates linearly on every axis. It keeps both ends of its last line, so a step along that is nearly free. */
export class Table {
	private version = -1;
	private index = -1;
	private near = NaN;
	private far = NaN;

	constructor(
		readonly grid: Grid,
		/** Flat, with NaN for a blank. */
		private readonly cells: number[],
	) {}

	read(): number {
		const { grid } = this;
		const { axis } = grid.line;
		if (grid.stale) grid.weigh();
		if (axis.located !== axis.variable.value) axis.locate();
		if (this.version !== grid.version || this.index !== axis.index) this.readEnds();
		const { share } = axis;
		return share === 0 ? this.near : this.near + (this.far - this.near) * share;
	}

	private readEnds() {
		const { cells, grid } = this;
		const { corners, offsets, weights } = grid;
		const { axis, stride } = grid.line;
		const nearRow = axis.index * stride;
		const farRow = axis.index < axis.points.length - 1 ? nearRow + stride : nearRow;
		let near = 0;
		let far = 0;
		for (let corner = 0; corner < corners; corner++) {
			const offset = offsets[corner]!;
			const weight = weights[corner]!;
			near += weight * cells[offset + nearRow]!;
			far += weight * cells[offset + farRow]!;
		}
		this.near = near;
		this.far = far;
		this.version = grid.version;
		this.index = axis.index;
	}
}
