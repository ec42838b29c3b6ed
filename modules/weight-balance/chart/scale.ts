import type { ChartPoint } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { EnvelopeOutline } from "@/engine";
import { toUnit } from "@/formats/units";
import type { Size } from "@/hooks/useSize";

type Pixel = { x: number; y: number };
type Axis = { least: number; most: number; step: number; ticks: number[] };

/** The room around the plot, for the axes' labels. */
export const MARGIN = { left: 34, right: 12, top: 24, bottom: 36 };

const PIXELS_PER_TICK = { across: 34, up: 28 };
/** The plot reaches this share past every outline, so a point held at its edge is clearly outside. */
const CLEARANCE = 0.04;

function axisOver(values: number[], mostTicks: number): Axis {
	const [low, high] = [Math.min(...values), Math.max(...values)];
	const clearance = (high - low) * CLEARANCE || 1;
	const leastStep = (high - low + 2 * clearance) / Math.max(2, mostTicks);
	const decade = 10 ** Math.floor(Math.log10(leastStep));
	const step = Math.max(1, decade * ([1, 2, 5].find((multiple) => multiple * decade >= leastStep) ?? 10));
	const [first, last] = [Math.floor((low - clearance) / step), Math.ceil((high + clearance) / step)];
	const ticks = Array.from({ length: last - first + 1 }, (_, at) => (first + at) * step);
	return { least: first * step, most: last * step, step, ticks };
}

const share = ({ least, most }: Axis, value: number) => (value - least) / (most - least);
const within = (fraction: number) => Math.min(1, Math.max(0, fraction));

/** Where %MAC and weight lie in a chart of this size. It depends on the outlines alone, so typing never moves it. */
export function scaleFor(outlines: EnvelopeOutline[], size: Size, unit: MassUnit) {
	const outlinePoints = outlines.flatMap(({ points }) => points);
	const width = size.width - MARGIN.left - MARGIN.right;
	const height = size.height - MARGIN.top - MARGIN.bottom;
	const thousands = (weightKg: number) => toUnit(weightKg, unit) / 1000;
	const macs = outlinePoints.map(({ macPct }) => macPct);
	const weights = outlinePoints.map(({ weightKg }) => thousands(weightKg));
	const [macAxis, weightAxis] = [
		axisOver(macs, width / PIXELS_PER_TICK.across),
		axisOver(weights, height / PIXELS_PER_TICK.up),
	];
	const xOf = (macPct: number) => MARGIN.left + width * within(share(macAxis, macPct));
	const yOf = (weight: number) => MARGIN.top + height * (1 - within(share(weightAxis, weight)));
	return {
		width,
		height,
		macAxis,
		weightAxis,
		thousands,
		xOf,
		yOf,
		/** A point past the axes is held at their edge. */
		place: ({ macPct, weightKg }: ChartPoint): Pixel => ({ x: xOf(macPct), y: yOf(thousands(weightKg)) }),
		isOffScale: ({ macPct, weightKg }: ChartPoint) =>
			[share(macAxis, macPct), share(weightAxis, thousands(weightKg))].some((at) => at !== within(at)),
	};
}

export type Scale = ReturnType<typeof scaleFor>;

export const pathThrough = (pixels: Pixel[]) =>
	pixels.map(({ x, y }, at) => `${at ? "L" : "M"}${x.toFixed(2)} ${y.toFixed(2)}`).join("");
