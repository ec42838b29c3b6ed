import { climbGradient, deceleration, groundMps, heaviestKg, rollM, stallKt, type State } from "./physics";

const VREF_STALL_MARGIN = 1.23;
/** From the threshold until the brakes bite, and the share of its speed that the aircraft still has then. */
const FLARE_SECONDS = 6.5;
const TOUCHDOWN_SHARE = 0.98;
const COOLING_MIN_PER_J = 0.35e-6;
const LEAST_BRAKES_SHARE = 0.1;
const GO_AROUND = { flap: "15", stallMargin: 1.3, gradientPct: 2.1 } as const;

export const vrefKt = (state: State) => VREF_STALL_MARGIN * stallKt(state);

const thresholdMps = (state: State) => groundMps(state, vrefKt(state) + state.vappAddKt);
const enginesInReverse = (state: State) => 2 * state.reverseSelected * state.reverseShare;

function rolloutMps2(state: State) {
	const available = deceleration(state, enginesInReverse(state));
	// The autobrake does not know of a dead brake, so each of its settings gives a little less.
	const selected = state.brakingMps2 * state.brakeShare ** 0.25;
	return (mps: number) => Math.min(selected, available(mps));
}

export function landingDistanceM(state: State): number {
	const mps = thresholdMps(state);
	return (FLARE_SECONDS + state.extraFlareSeconds) * mps + rollM(0, TOUCHDOWN_SHARE * mps, rolloutMps2(state));
}

/** The brakes that work take the energy that drag and reverse thrust leave. */
export function brakeCoolingMin(state: State): number {
	const mps = TOUCHDOWN_SHARE * thresholdMps(state);
	const unbraked = deceleration(state, enginesInReverse(state), 0)(mps / 2);
	const brakesShare = Math.max(LEAST_BRAKES_SHARE, 1 - unbraked / rolloutMps2(state)(mps / 2));
	return (COOLING_MIN_PER_J * brakesShare * state.weightKg * mps ** 2) / 2 / state.brakeShare;
}

export const goAroundGradientPct = (state: State) =>
	100 * climbGradient({ ...state, flap: GO_AROUND.flap }, GO_AROUND.stallMargin);

export const goAroundLimitKg = (state: State) =>
	heaviestKg(state, (trial) => goAroundGradientPct(trial) >= GO_AROUND.gradientPct);
