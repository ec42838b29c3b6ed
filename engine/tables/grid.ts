import { Axis, Variable } from "./axis";

/** The variables that a takeoff search moves, slowest first. */
const SEARCHED = ["weightKg", "tempC", "v1Ratio"];

/** An axis, and the distance between two of its rows in the flat list of cells. */
type Dimension = { axis: Axis; stride: number };

/** The last axis of a table varies fastest in its cells. */
export const stridesOf = (axes: { points: number[] }[]) =>
	axes.map((_, at) => axes.slice(at + 1).reduce((stride, axis) => stride * axis.points.length, 1));

/** Stands in for the second axis of a table that has one. */
function singleRow(): Dimension {
	const variable = new Variable("");
	variable.set(0);
	return { axis: new Axis(variable, { points: [0] }), stride: 0 };
}

/**
 * The present place on a table's axes, shared by all tables that have the same ones.
 * The two axes that move most, x and y, make a plane, and the place lies in one square of it.
 * The other axes seldom move, and come down to a list of corners: the planes around the place, each with its weight.
 */
export class Grid {
	stale = true;
	/** Rises each time the place changes. */
	version = 0;
	/** The first cell of the square in the first corner. */
	start = 0;
	/** From there to the square's far sides: 0 on an exact hit, so that no blank beside it is read. */
	stepX = 0;
	stepY = 0;
	shareX = NaN;
	shareY = NaN;
	/** Equal keys mean the same cells with the same weights. */
	squareKey = 0;
	cornerCount = 1;
	readonly offsets = [0];
	readonly weights = [1];

	private readonly x: Dimension;
	private readonly y: Dimension;
	private readonly others: Dimension[];
	private readonly corners = { stale: true, origin: 0, firstKey: 0 };
	private readonly keysPerPlane: number;

	constructor(readonly axes: Axis[]) {
		const pace = ({ axis }: Dimension) => SEARCHED.indexOf(axis.variable.name);
		this.others = stridesOf(axes)
			.map((stride, at) => ({ axis: axes[at]!, stride }))
			.sort((a, b) => pace(a) - pace(b));
		this.x = this.others.pop() ?? singleRow();
		this.y = this.others.pop() ?? singleRow();
		this.keysPerPlane = axes.reduce((count, { points }) => count * points.length, 4);
		for (const axis of axes) axis.variable.dependants.push(this);
		for (const { axis } of this.others) axis.variable.dependants.push(this.corners);
	}

	update() {
		const { corners } = this;
		const { axis: x, stride: strideX } = this.x;
		const { axis: y, stride: strideY } = this.y;
		const valueX = x.variable.value;
		const valueY = y.variable.value;
		if (corners.stale) this.weighCorners();
		if (valueX !== x.located) x.locate(valueX);
		if (valueY !== y.located) y.locate(valueY);
		const isBetweenX = (this.shareX = x.share) > 0;
		const isBetweenY = (this.shareY = y.share) > 0;
		const square = x.index * strideX + y.index * strideY;
		const key = corners.firstKey + square * 4 + (isBetweenX ? 2 : 0) + (isBetweenY ? 1 : 0);
		if (key !== this.squareKey) {
			this.squareKey = key;
			this.start = corners.origin + square;
			this.stepX = isBetweenX ? strideX : 0;
			this.stepY = isBetweenY ? strideY : 0;
		}
		this.version++;
		this.stale = false;
	}

	private weighCorners() {
		const { corners, others, offsets, weights } = this;
		let count = 1;
		let origin = 0;
		weights[0] = 1;
		for (let i = 0; i < others.length; i++) {
			const { axis, stride } = others[i]!;
			const { value } = axis.variable;
			if (value !== axis.located) axis.locate(value);
			origin += axis.index * stride;
			const { share } = axis;
			if (share === 0) continue;
			for (let near = 0, far = count; near < count; near++, far++) {
				const weight = weights[near]!;
				offsets[far] = offsets[near]! + stride;
				weights[near] = weight - (weights[far] = weight * share);
			}
			count *= 2;
		}
		this.cornerCount = count;
		corners.origin = origin;
		corners.firstKey += this.keysPerPlane;
		corners.stale = false;
	}
}
