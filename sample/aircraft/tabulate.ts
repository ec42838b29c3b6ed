import type { Surface } from "@/contract/conditions";
import type { Axis, Cells, Term, When } from "@/contract/database";

import { DEFECTS } from "./airframe";
import type { ModelOption } from "./options";
import { isaTempC, type State } from "./physics";

/** What the model gives in a state: a speed, a distance or a weight. */
export type Figure = (state: State) => number;

type Quantity = { [Key in keyof State]: State[Key] extends number ? Key : never }[keyof State];
export type ModelAxis = Axis & { of: Quantity | "oatC" | "isaDevC" };

/** The state in which base tables hold for whatever they have no axis for, and against which corrections are taken. */
export const REFERENCE: State = {
	flap: "5",
	surface: "dry",
	rwycc: 6,
	depthMm: 0,
	weightKg: 64_000,
	tempC: 15,
	pressureAltFt: 0,
	windKt: 0,
	slopePct: 0,
	thrustShare: 1,
	v1Ratio: 0.95,
	obstacleDistanceM: 5000,
	obstacleHeightFt: 250,
	brakingMps2: Infinity,
	reverseSelected: 1,
	extraFlareSeconds: 0,
	vappAddKt: 0,
	brakeShare: 1,
	reverseShare: 1,
	extraDrag: 0,
};

export const WEIGHT: ModelAxis = { of: "weightKg", points: [40_000, 47_000, 54_000, 61_000, 67_000, 73_000, 80_000] };
export const ALTITUDE: ModelAxis = { of: "pressureAltFt", points: [-2000, 0, 2000, 5000, 8500] };
export const OAT: ModelAxis = { of: "oatC", points: [-40, 0, 15, 30, 42, 54] };
export const WIND: ModelAxis = { of: "windKt", points: [-22.5, -10, 0, 10, 25], open: "above" };
export const SLOPE: ModelAxis = { of: "slopePct", points: [-2, 0, 2] };

const MAX_DEPTH_MM: Partial<Record<Surface, number>> = { standingWater: 13, slush: 13, wetSnow: 25, drySnow: 60 };

/** One axis for a loose contaminant, and none for any other surface. */
export function depthAxes(surface: Surface): ModelAxis[] {
	const maxMm = MAX_DEPTH_MM[surface];
	return maxMm ? [{ of: "depthMm", points: [3, 6, maxMm] }] : [];
}

export interface Table {
	when?: When;
	/** How the state differs from the reference. */
	at?: Partial<State>;
	axes?: ModelAxis[];
}

export const roundTo = (value: number, decimals: number) => Math.round(value * 10 ** decimals) / 10 ** decimals;

export function baseTerm(figure: Figure, { when, at, axes = [] }: Table, decimals = 0): Term {
	return { when, axes, values: fill({ ...REFERENCE, ...at }, axes, (state) => roundTo(figure(state), decimals)) };
}

/** The factor by which `change` and the axes move a figure. It gives no term where they make no difference. */
export function correction(
	figure: Figure,
	{ when, at, axes = [], change }: Table & { change?: Partial<State> },
): Term[] {
	const before = { ...REFERENCE, ...at };
	const after = { ...before, ...change };
	// A depth axis also says where the data ends, so it stays even where depth changes nothing.
	let matters = axes.some(({ of }) => of === "depthMm");
	const values = fill(after, axes, (state) => {
		// The base table already holds the effect of weight and of V1.
		const factor = roundTo(figure(state) / figure({ ...before, weightKg: state.weightKg, v1Ratio: state.v1Ratio }), 3);
		matters ||= factor !== 1;
		return factor;
	});
	return matters ? [{ op: "times", when, axes, values }] : [];
}

/** One term for each penalty that moves the figure. */
export const penaltyCorrections = (
	figure: Figure,
	{ when, at }: Table = {},
	defects: Record<string, Partial<State>> = DEFECTS,
): Term[] =>
	Object.entries(defects).flatMap(([code, change]) =>
		correction(figure, { when: { ...when, penalty: [code] }, at, change }),
	);

/** One term for each value of an option that moves the figure. */
export const optionCorrections = (figure: Figure, options: Record<string, ModelOption>, { when, at }: Table = {}) =>
	Object.entries(options).flatMap(([option, { values }]) =>
		values.flatMap(({ id, change }) => correction(figure, { when: { ...when, [option]: [id] }, at, change })),
	);

function fill(state: State, [axis, ...inner]: ModelAxis[], figure: Figure): Cells {
	if (!axis) return figure(state);
	return axis.points.map((point) => fill(moved(state, axis.of, point), inner, figure));
}

function moved(state: State, variable: ModelAxis["of"], point: number): State {
	const next = { ...state };
	if (variable === "isaDevC") next.tempC = isaTempC(state.pressureAltFt) + point;
	else next[variable === "oatC" ? "tempC" : variable] = point;
	return next;
}
