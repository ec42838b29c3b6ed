// The landing rules read word for word.

import {
	applying,
	describeDay,
	down,
	evaluate,
	evaluateStopping,
	least,
	NOISE,
	readOutputs,
	up,
} from "./literal-rules";

/** For inputs that are well formed and have no shortening. `distanceM` is that of the chosen braking at any weight. */
export function literalLanding(file, input) {
	const tables = file.tables.landing;
	const { vapp, brakings } = tables;
	const day = describeDay(file, tables, input);
	const gustAddKt = vapp.addGust ? (input.gustKt ?? input.windKt) - input.windKt : 0;
	const usualKt = Math.min(Math.max(up(vapp.headwindShare * day.head + gustAddKt), vapp.minAddKt), vapp.maxAddKt);
	const state = {
		...day.state,
		braking: input.braking ?? brakings.find(({ manual }) => manual).id,
		phase: input.phase ?? "inFlight",
		vappAddKt: input.vappAddKt ?? usualKt,
	};

	function distanceM(weightKg, braking = state.braking) {
		const at = { ...state, weightKg, braking };
		const readsAdditive = applying(tables.distanceM, at).some(({ axes }) => axes?.some(({ of }) => of === "vappAddKt"));
		if (state.vappAddKt > usualKt && !readsAdditive) return NaN;
		return evaluateStopping(file, tables.distanceM, at) * evaluate(file, tables.factor, at);
	}
	const fits = (weightKg) => distanceM(weightKg) <= input.runway.ldaM + NOISE;

	const limits = [
		{ code: "STRUCTURAL", kg: Math.min(file.limits.maxLandingKg, input.limits?.maxLandingKg ?? Infinity) },
		...Object.entries(tables.weightLimits).map(([code, formula]) => ({ code, kg: evaluate(file, formula, state) })),
	];
	const limit = least(limits, ({ kg }) => kg);
	const vref = evaluate(file, tables.vrefKt, state);
	const distances = brakings.map(({ id }) => distanceM(input.weightKg, id));
	const outputs = readOutputs(file, tables, state);

	const namesPhase =
		Array.isArray(tables.factor) && tables.factor.some(({ when }) => when?.phase?.includes("dispatch"));
	const lacksData =
		[vref, ...limits.map(({ kg }) => kg)].some(Number.isNaN) ||
		distances.every(Number.isNaN) ||
		input.weightKg < file.limits.minKg ||
		(state.phase === "dispatch" && !namesPhase) ||
		!outputs;
	const refused = state.vappAddKt < vapp.minAddKt ? "INPUT" : (day.refusal(state) ?? (lacksData && "OUTSIDE_DATA"));
	if (refused) return { expected: { refused } };

	const expected = {
		valid: input.weightKg <= limit.kg + NOISE && fits(input.weightKg),
		vref: up(vref),
		vapp: up(vref + state.vappAddKt),
		distances: distances.map((metres) => ({ meters: Number.isNaN(metres) ? null : up(metres) })),
		limitWeightKg: down(limit.kg),
		limitCode: limit.code,
		runwayCode: state.rwycc,
		outputs,
	};
	return { expected, distanceM, fits };
}
