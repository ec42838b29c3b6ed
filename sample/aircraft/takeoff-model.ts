import { BRAKE_ENERGY_J, ENGINE, TYRE_LIMIT_KT } from "./airframe";
import {
	acceleration,
	climbGradient,
	deceleration,
	groundMps,
	heaviestKg,
	indicatedKt,
	M_PER_FT,
	MPS_PER_KT,
	pressureRatio,
	rollM,
	stallKt,
	type State,
	staticThrustN,
} from "./physics";

const V2_STALL_MARGIN = 1.13;
const LEAST_VR_KT = 108;
const LEAST_V2_KT = 118;
const SEA_LEVEL_VMCG_KT = 101;
const LIFT_OFF_ABOVE_VR_KT = 4;
const ALL_ENGINES_FACTOR = 1.15;
/** The two seconds of the regulations, and the time to brake and raise the spoilers. */
const SECONDS_AT_V1 = 4;
const SECOND_SEGMENT_GRADIENT = 0.024;
const NET_PATH_MARGIN = 0.008;

const gradient = (state: State) => climbGradient(state, V2_STALL_MARGIN);

export const v2Kt = (state: State) => Math.max(LEAST_V2_KT, V2_STALL_MARGIN * stallKt(state));

/** The more thrust there is to spare, the more speed is gained between rotation and the screen height. */
export const vrKt = (state: State) =>
	Math.max(LEAST_VR_KT, V2_STALL_MARGIN * stallKt(state) - 4 - 110 * Math.max(0, gradient(state)));

/** The rudder must hold the live engine, and its force grows with the square of the speed. */
export const v1MinKt = (state: State) => SEA_LEVEL_VMCG_KT * Math.sqrt(staticThrustN(state) / ENGINE.staticThrustN);

/** Thin air and warm air each need a faster fan for the same thrust. */
export function n1Pct(state: State): number {
	const effort = staticThrustN(state) / ENGINE.staticThrustN / pressureRatio(state);
	return ENGINE.n1Pct * effort ** 0.45 * Math.sqrt((state.tempC + 273.15) / 288.15);
}

/** The fastest stop whose energy the brakes can take. */
export const v1MaxKt = (state: State) => indicatedKt(state, Math.sqrt((2 * BRAKE_ENERGY_J) / state.weightKg));

/** To lift-off and a share of the way from there to the screen: the longer of losing an engine at V1, and not. */
function goM(state: State, airShare: number): number {
	const rotateKt = vrKt(state);
	const v1Mps = groundMps(state, state.v1Ratio * rotateKt);
	const liftOffMps = groundMps(state, rotateKt + LIFT_OFF_ABOVE_VR_KT);
	const onBoth = acceleration(state, 2);
	// The screen is 35 ft high on a dry runway, and 15 ft on any other.
	const airM = airShare * liftOffMps * (state.surface === "dry" ? 5.5 : 3.8);
	const engineOutM = rollM(0, v1Mps, onBoth) + rollM(v1Mps, liftOffMps, acceleration(state, 1)) + airM;
	return Math.max(engineOutM, ALL_ENGINES_FACTOR * (rollM(0, liftOffMps, onBoth) + 0.7 * airM));
}

export const todM = (state: State) => goM(state, 1);

/** A clearway counts on a dry runway only. */
export const torM = (state: State) => goM(state, state.surface === "dry" ? 0.5 : 1);

/** Reverse thrust counts off a dry runway only, and only if either engine could give it. */
export function asdM(state: State): number {
	const v1Mps = groundMps(state, state.v1Ratio * vrKt(state));
	const enginesInReverse = state.surface !== "dry" && state.reverseShare === 1 ? 1 : 0;
	const stopM = rollM(0, v1Mps, deceleration(state, enginesInReverse));
	return rollM(0, v1Mps, acceleration(state, 2)) + SECONDS_AT_V1 * v1Mps + stopM;
}

export const climbLimitKg = (state: State) => heaviestKg(state, (trial) => gradient(trial) >= SECOND_SEGMENT_GRADIENT);

export const tyreLimitKg = (state: State) =>
	heaviestKg(state, (trial) => groundMps(trial, vrKt(trial) + LIFT_OFF_ABOVE_VR_KT) <= TYRE_LIMIT_KT * MPS_PER_KT);

/** The net path starts at the end of the takeoff distance, and a headwind steepens it. */
export const obstacleLimitKg = (state: State) =>
	heaviestKg(state, (trial) => {
		const climbM = trial.obstacleDistanceM - todM(trial);
		const steepening = 1 + (trial.windKt * MPS_PER_KT) / groundMps(trial, v2Kt(trial));
		const heightM = climbM * (gradient(trial) - NET_PATH_MARGIN) * steepening;
		return climbM >= 0 && heightM >= trial.obstacleHeightFt * M_PER_FT;
	});
