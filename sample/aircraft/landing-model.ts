import { climbGradient, deceleration, groundMps, heaviestKg, rollM, stallKt, type State } from "./physics";

const VREF_STALL_MARGIN = 1.23;
/** From the threshold until the brakes bite, and the share of its speed that the aircraft still has then. */
const FLARE_SECONDS = 6.5;
const TOUCHDOWN_SHARE = 0.98;
const GO_AROUND = { flap: "15", stallMargin: 1.3, gradient: 0.021 } as const;

export const vrefKt = (state: State) => VREF_STALL_MARGIN * stallKt(state);

export function landingDistanceM(state: State): number {
	const thresholdMps = groundMps(state, vrefKt(state) + state.vappAddKt);
	const available = deceleration(state, state.reversers ? 2 * state.reverseShare : 0);
	// The autobrake does not know of a dead brake, so each of its settings gives a little less.
	const selected = state.brakingMps2 * state.brakeShare ** 0.25;
	const stopM = rollM(0, TOUCHDOWN_SHARE * thresholdMps, (mps) => Math.min(selected, available(mps)));
	return FLARE_SECONDS * thresholdMps + stopM;
}

export const goAroundLimitKg = (state: State) =>
	heaviestKg(
		{ ...state, flap: GO_AROUND.flap },
		(trial) => climbGradient(trial, GO_AROUND.stallMargin) >= GO_AROUND.gradient,
	);
