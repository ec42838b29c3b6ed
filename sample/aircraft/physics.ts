import type { Surface } from "@/contract/conditions";

import { ENGINE, type Flap, FLAPS, GEAR_DRAG, INDUCED_DRAG, SPOILER_DRAG, WING_AREA_M2 } from "./airframe";

/** Everything that the model reads. Most names are those of the database's choices and variables. */
export interface State {
	flap: Flap;
	surface: Surface;
	rwycc: number;
	depthMm: number;
	weightKg: number;
	tempC: number;
	pressureAltFt: number;
	windKt: number;
	slopePct: number;
	/** What a derate or the bleeds leave of the thrust. */
	thrustShare: number;
	v1Ratio: number;
	obstacleDistanceM: number;
	obstacleHeightFt: number;
	brakingMps2: number;
	/** From none at 0 to full reverse at 1. */
	reverseSelected: number;
	extraFlareSeconds: number;
	vappAddKt: number;
	/** These three describe a defect: the share that is left of the brakes and of reverse thrust, and added drag. */
	brakeShare: number;
	reverseShare: number;
	extraDrag: number;
}

const GRAVITY = 9.80665;
export const MPS_PER_KT = 1852 / 3600;
export const M_PER_FT = 0.3048;

const SEA_LEVEL_DENSITY = 1.225;
const ROLLING_FRICTION = 0.02;
/** The width of contaminant that the tyres push aside, spray included. */
const PLOUGH_WIDTH_M = 1.1;
/** Keeps the tables finite in corners where the aircraft could not fly at all. */
const LEAST_ACCELERATION_MPS2 = 0.15;
const SPEED_STEPS = 4;

/** Braking friction, and the density of whatever lies loose on the runway. */
const RUNWAY: Record<Surface, { friction: number; densityKgM3: number }> = {
	dry: { friction: 0.36, densityKgM3: 0 },
	wet: { friction: 0.24, densityKgM3: 0 },
	compactSnow: { friction: 0.19, densityKgM3: 0 },
	drySnow: { friction: 0.16, densityKgM3: 200 },
	wetSnow: { friction: 0.15, densityKgM3: 500 },
	slush: { friction: 0.12, densityKgM3: 850 },
	standingWater: { friction: 0.12, densityKgM3: 1000 },
	ice: { friction: 0.06, densityKgM3: 0 },
};

/** The most braking friction that a runway reported at each code can have. */
const FRICTION_BY_CODE = [0, 0.06, 0.12, 0.16, 0.19, 0.24, 0.36];

export const isaTempC = (pressureAltFt: number) => 15 - 0.0019812 * pressureAltFt;

export const pressureRatio = (state: State) => (1 - 6.8756e-6 * state.pressureAltFt) ** 5.2559;

const densityRatio = (state: State) => (pressureRatio(state) * 288.15) / (state.tempC + 273.15);

/** Ground speed at an indicated airspeed. */
export const groundMps = (state: State, indicatedKt: number) =>
	(indicatedKt / densityRatio(state) ** 0.5 - state.windKt) * MPS_PER_KT;

export const indicatedKt = (state: State, overGroundMps: number) =>
	(overGroundMps / MPS_PER_KT + state.windKt) * densityRatio(state) ** 0.5;

export const stallKt = ({ weightKg, flap }: State) =>
	((2 * weightKg * GRAVITY) / (SEA_LEVEL_DENSITY * WING_AREA_M2 * FLAPS[flap].maxLift)) ** 0.5 / MPS_PER_KT;

/** Of one engine, standing still. */
export function staticThrustN(state: State): number {
	const heatC = Math.max(0, state.tempC - isaTempC(state.pressureAltFt) - ENGINE.flatRatedIsaDevC);
	return ENGINE.staticThrustN * pressureRatio(state) ** 0.7 * (1 - ENGINE.lossPerDegree * heatC) * state.thrustShare;
}

/** On one engine with the gear up, at a multiple of the stall speed. */
export function climbGradient(state: State, stallMargin: number): number {
	const { maxLift, drag } = FLAPS[state.flap];
	const lift = maxLift / stallMargin ** 2;
	const airMps = groundMps(state, stallMargin * stallKt(state)) + state.windKt * MPS_PER_KT;
	const thrustN = staticThrustN(state) * (1 - ENGINE.lossPerMps * airMps);
	return thrustN / (state.weightKg * GRAVITY) - (drag + state.extraDrag + INDUCED_DRAG * lift ** 2) / lift;
}

type ByGroundSpeed = (mps: number) => number;

/** The deceleration from the air, the slope, the tyres and any contaminant. */
function resistance(state: State, { lift, drag, friction }: { lift: number; drag: number; friction: number }) {
	const airPerKg = (SEA_LEVEL_DENSITY * densityRatio(state) * WING_AREA_M2) / 2 / state.weightKg;
	const ploughPerKg =
		(RUNWAY[state.surface].densityKgM3 * (state.depthMm / 1000) * PLOUGH_WIDTH_M) / 2 / state.weightKg;
	// Lift takes weight off the wheels, and friction with it.
	const netDrag = drag + GEAR_DRAG + state.extraDrag + INDUCED_DRAG * lift ** 2 - friction * lift;
	return (mps: number) =>
		GRAVITY * (friction + state.slopePct / 100) +
		airPerKg * netDrag * (mps + state.windKt * MPS_PER_KT) ** 2 +
		ploughPerKg * mps ** 2 * (1 - (mps / 140) ** 2);
}

export function acceleration(state: State, engines: 1 | 2): ByGroundSpeed {
	const { rollingLift, drag } = FLAPS[state.flap];
	const resist = resistance(state, { lift: rollingLift, drag, friction: ROLLING_FRICTION });
	const thrustPerKg = (engines * staticThrustN(state)) / state.weightKg;
	return (mps) => thrustPerKg * (1 - ENGINE.lossPerMps * (mps + state.windKt * MPS_PER_KT)) - resist(mps);
}

/** With the spoilers up and full braking, or that share of it. */
export function deceleration(state: State, enginesInReverse: number, pedal = 1): ByGroundSpeed {
	const friction = Math.min(RUNWAY[state.surface].friction, FRICTION_BY_CODE[state.rwycc]!) * state.brakeShare * pedal;
	const resist = resistance(state, { lift: 0, drag: FLAPS[state.flap].drag + SPOILER_DRAG, friction });
	const reversePerKg = (enginesInReverse * ENGINE.reverseShare * staticThrustN(state)) / state.weightKg;
	return (mps) => resist(mps) + reversePerKg;
}

/** The distance over which the ground speed changes between two values: the integral of v ÷ a. */
export function rollM(slowMps: number, fastMps: number, rate: ByGroundSpeed): number {
	const stepMps = (fastMps - slowMps) / SPEED_STEPS;
	let distanceM = 0;
	for (let step = 0.5; step < SPEED_STEPS; step++) {
		const mps = slowMps + step * stepMps;
		const rateMps2 = rate(mps);
		distanceM += (mps * stepMps) / (rateMps2 > LEAST_ACCELERATION_MPS2 ? rateMps2 : LEAST_ACCELERATION_MPS2);
	}
	return distanceM;
}

/** The greatest weight that passes a test which only gets harder with weight, to within 10 kg. */
export function heaviestKg(state: State, passes: (state: State) => boolean): number {
	const trial = { ...state };
	let [lightKg, heavyKg] = [20_000, 100_000];
	while (heavyKg - lightKg > 10) {
		trial.weightKg = (lightKg + heavyKg) / 2;
		if (passes(trial)) lightKg = trial.weightKg;
		else heavyKg = trial.weightKg;
	}
	return lightKg;
}
