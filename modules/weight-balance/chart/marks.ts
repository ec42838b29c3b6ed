import type { Tone } from "@/constants/palettes";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { EnvelopeOutline } from "@/engine";
import { formatNumber } from "@/formats/figures";
import { text } from "@/i18n";

import { type Phase, PHASES, weightsOf } from "../sheet/ledger";

import { MARGIN, type Scale } from "./scale";

// What the screen and the print-out both draw.

const words = text.weightBalance;

export type Envelope = EnvelopeOutline["phase"];
export type Weight = Phase | "ramp";

type Stroke = { colour: Tone; width: number; dashes?: [number, number] };

/** The dashes tell them apart on a black and white print-out too. */
export const STROKES: Record<Envelope | "burn", Stroke> = {
	zeroFuel: { colour: "zeroFuel", width: 1.25 },
	takeoff: { colour: "accent", width: 1.75 },
	landing: { colour: "landingWeight", width: 1.5, dashes: [7, 4] },
	inFlight: { colour: "muted", width: 1.25, dashes: [2, 3] },
	burn: { colour: "text", width: 1.5 },
};

export const colourOf = (weight: Weight): Tone => (weight === "ramp" ? "muted" : STROKES[weight].colour);

/** A weight has one shape and one colour: on its tile, its point, its maximum and in the key. */
const SHAPES: Record<Weight, string> = {
	zeroFuel: "m-5.5-5.5h11v11h-11z",
	takeoff: "m0-8 7.5 13h-15z",
	landing: "m0 8 7.5-13h-15z",
	ramp: "m0-6 6 6-6 6-6-6z",
};

export const shapeAt = (weight: Weight, x: number, y: number) => `M${x.toFixed(2)} ${y.toFixed(2)}${SHAPES[weight]}`;

/** With no envelope of its own, a landing is held against the takeoff's. */
export const outlineOf = (outlines: EnvelopeOutline[], envelope: Envelope) =>
	(outlines.find(({ phase }) => phase === envelope) ?? outlines.find(({ phase }) => phase === "takeoff"))?.points ?? [];

/** Shares of the plot's width. The maxima are named between the CG limits, on the side where the points are not. */
const ACROSS = { leftLabelsFrom: 0.6, forwardLoadTo: 0.42, maximaLeft: 0.22, maximaRight: 0.55 };

const LABEL = { gap: 11, height: 15, room: 96, baseline: 4 };

const shareOf = (scale: Scale, x: number) => (x - MARGIN.left) / scale.width;

/** The ramp weight has no CG limit, and so has a point only to show that it is over: above the takeoff's. */
function pointsOf(result: LoadsheetResult) {
	const { phases, rampKg, cgTow } = result;
	const weights = weightsOf(result, "kg");
	const points = PHASES.map((phase) => ({
		...phases[phase],
		phase: phase as Weight,
		name: words.results.phases[phase],
		isOver: weights[phase].margin < 0,
	}));
	const ramp = { phase: "ramp" as Weight, name: words.results.ramp, weightKg: rampKg, macPct: cgTow };
	return weights.ramp.margin < 0 ? [...points, { ...ramp, inside: true, isOver: true }] : points;
}

/** The points that have a CG, from the lightest up, each with a label that covers no other. */
export function marksOf(result: LoadsheetResult, scale: Scale) {
	const lastLabelY = { start: Infinity, end: Infinity };
	// Labels on both sides of points that lie close together would cross.
	const inwardsIsLeft = shareOf(scale, scale.xOf(result.cgLw ?? result.cgZfw)) > ACROSS.leftLabelsFrom;
	return pointsOf(result)
		.sort((a, b) => a.weightKg - b.weightKg)
		.flatMap(({ phase, name, weightKg, macPct, inside, isOver }, at, all) => {
			if (macPct === null) return [];
			const { x, y } = scale.place({ weightKg, macPct });
			const isSound = inside === true && !isOver;
			const fault = scale.isOffScale({ weightKg, macPct }) ? "offScale" : isOver ? "over" : "outside";

			// A label keeps off the nearest limit: a sound point's goes inwards, and another's outwards if there is room.
			const share = shareOf(scale, x);
			const hasRoom = Math.min(share, 1 - share) * scale.width > LABEL.room;
			const isOutside = inside !== true && !isOver;
			const goesLeft = hasRoom ? (isOutside ? share < 0.5 : inwardsIsLeft) : share > 0.5;
			const anchor = goesLeft ? ("end" as const) : ("start" as const);
			const highest = LABEL.height * (all.length - at);
			const labelY = Math.min(Math.max(y + LABEL.baseline, highest), lastLabelY[anchor] - LABEL.height);
			lastLabelY[anchor] = labelY;
			const place = { x: x + (goesLeft ? -LABEL.gap : LABEL.gap), y: labelY, anchor };
			return { phase, x, y, isSound, label: { words: isSound ? name : words.chart[fault](name), ...place } };
		});
}

/** Each maximum in use as a line, from the highest down. The first has its label above it, and the others below. */
export function maximumLines(result: LoadsheetResult, scale: Scale, unit: MassUnit) {
	const weights = weightsOf(result, unit);
	const { phases, input, maxRampKg } = result;
	const runwayKg = { takeoff: input.maxTakeoffKg, landing: input.maxLandingKg };
	const isForward = shareOf(scale, scale.xOf(result.cgZfw)) < ACROSS.forwardLoadTo;
	const insideX = MARGIN.left + scale.width * (isForward ? ACROSS.maximaRight : ACROSS.maximaLeft);
	const topY = scale.yOf(scale.thousands(maxRampKg));
	let lastLabelY = 0;
	return (["ramp", "takeoff", "landing", "zeroFuel"] as const)
		.map((weight) => ({ weight, maxKg: weight === "ramp" ? maxRampKg : phases[weight].maxKg }))
		.sort((a, b) => b.maxKg - a.maxKg)
		.map(({ weight, maxKg }, at) => {
			const y = scale.yOf(scale.thousands(maxKg));
			const labelY = at === 0 ? y - LABEL.baseline : Math.max(y + LABEL.height - 2, lastLabelY + LABEL.height - 2);
			lastLabelY = labelY;
			// An envelope narrows at its top, which leaves the corner free.
			const labelX = y - topY < LABEL.height ? MARGIN.left + 2 : insideX;
			const isRunways = (weight === "takeoff" || weight === "landing") && runwayKg[weight] === maxKg;
			const name = isRunways ? words.runwayLimit[weight].title : words.chart.maxima[weight];
			const { maximum, margin } = weights[weight];
			return { weight, y, labelX, labelY, words: `${name} ${formatNumber(maximum)}`, isOver: margin < 0 };
		});
}
