// The takeoff rules read word for word: every knot and every degree is tried, and nothing is kept.

import { describeDay, down, evaluate, evaluateStopping, least, NOISE, readOutputs, span, up } from "./literal-rules";

// Jest's sandbox makes every use of a global slow.
const { Math, Number, Object } = globalThis;

const readsObstacle = (file, formula) =>
	Array.isArray(formula) &&
	formula.some((term) =>
		term.axes?.some(
			({ of }) => /^obstacle(DistanceM|HeightFt)$/.test(of) || readsObstacle(file, file.tables.derived?.[of]),
		),
	);

/** For inputs that are well formed and have no shortening. */
export function literalTakeoff(file, input) {
	const tables = file.tables.takeoff;
	const { runway } = input;
	const day = describeDay(file, tables, input);
	const offsetM = runway.intersections?.find(({ name }) => name === input.intersection)?.offsetM ?? 0;
	const [tora, asda] = [runway.toraM - offsetM, runway.asdaM - offsetM];
	const toda = Math.min(runway.todaM - offsetM, 1.5 * tora);
	const fieldM = Math.min(tora - tables.lineUpM.tod, asda - tables.lineUpM.asd);
	const state = { ...day.state, tempC: input.oatC, macPct: input.macPct ?? NaN, fieldM };
	const obstacles = [...(runway.obstacles ?? []), ...(input.addedObstacles ?? [])];
	const stopping = tables.asdM ?? tables.weightLimits.FIELD;

	function onSurface(at) {
		const value = (formula, more) =>
			(formula === stopping ? evaluateStopping : evaluate)(file, formula, Object.assign(at, more));
		const limits = Object.entries(tables.weightLimits).flatMap(([code, formula]) =>
			(readsObstacle(file, formula) ? obstacles : [{}]).map(({ distanceM, heightFt }) => ({
				code,
				kg: value(formula, { obstacleDistanceM: tora + distanceM, obstacleHeightFt: heightFt }),
			})),
		);
		const [vr, v2, v1Min] = [tables.vrKt, tables.v2Kt, tables.v1MinKt].map((formula) => value(formula));
		const fixed = value(tables.v1Kt ?? 0);
		const top = Math.min(vr, value(tables.v1MaxKt ?? Infinity));
		const only = Math.max(up(v1Min), Math.min(down(fixed), down(vr)));
		const knots = span(up(v1Min), down(top)).filter((v1) => !tables.v1Kt || v1 === only);
		const range = knots.flatMap((v1) => {
			if (tables.v1Kt) return { v1, tod: 0, asd: 0, fits: true };
			const metres = (formula, lineUp) => value(formula, { v1Ratio: v1 / vr }) + tables.lineUpM[lineUp];
			const [tod, asd] = [metres(tables.todM, "tod"), metres(tables.asdM, "asd")];
			const tor = tables.torM ? metres(tables.torM, "tod") : tod;
			const fits = tod <= toda + NOISE && tor <= tora + NOISE && asd <= asda + NOISE;
			return Number.isNaN(tod + tor + asd) ? [] : { v1, tod, asd, fits };
		});
		const lacksData =
			[v2, v1Min, top, fixed, ...limits.map(({ kg }) => kg)].some(Number.isNaN) || (knots.length > 0 && !range.length);
		return { limits, vr, v2, range, lacksData, tooLight: up(v1Min) > down(vr) };
	}

	const DRY = { surface: "dry", rwycc: 6, isDowngraded: false, depthMm: 0 };
	const states = (flap, weightKg, tempC = input.oatC) =>
		[{}, ...(state.surface === "dry" ? [] : [DRY])].map((dry) => ({ ...state, flap, weightKg, tempC, ...dry }));
	const surfaces = (flap, weightKg, tempC) => states(flap, weightKg, tempC).map(onSurface);

	/** The limit code of what fails, or `null` when the weight works. */
	function failure(flap, weightKg, tempC) {
		if (weightKg > Math.min(file.limits.maxTakeoffKg, input.limits?.maxTakeoffKg ?? Infinity)) return "STRUCTURAL";
		const all = surfaces(flap, weightKg, tempC);
		const exceeded = all.flatMap(({ limits }) => limits).filter(({ kg }) => weightKg > kg + NOISE);
		if (exceeded.length > 0) return least(exceeded, ({ kg }) => kg).code;
		if (all.some(({ lacksData }) => lacksData)) return "DATA";
		return all.every(({ range }) => range.some(({ fits }) => fits)) ? null : "FIELD";
	}

	/** Why a flap is skipped, if it is. */
	function skip(flap) {
		const faulty = surfaces(flap, input.weightKg).find(({ tooLight, lacksData }) => tooLight || lacksData);
		return faulty && (faulty.tooLight ? "VMCG" : "OUTSIDE_DATA");
	}

	function assumedC(flap, capC = Infinity) {
		if (day.barsAssumedTemp || input.fullThrust || input.condition === "contaminated" || state.rwycc < 5) return null;
		const [min, max] = [tables.assumedMinC ?? -Infinity, tables.assumedMaxC ?? NaN].map((formula) =>
			evaluate(file, formula, { ...state, flap }),
		);
		return (
			span(up(Math.max(input.oatC, min)), down(Math.min(max, capC))).findLast(
				(tempC) => !failure(flap, input.weightKg, tempC),
			) ?? null
		);
	}

	function speeds(flap, tempC) {
		const [{ vr, v2, range }] = surfaces(flap, input.weightKg, tempC);
		const v1Bal = least(range, ({ tod, asd }) => Math.abs(tod - asd)).v1;
		const fitting = range.filter(({ fits }) => fits);
		const { v1, tod, asd } = least(fitting, (at) => Math.abs(at.v1 - v1Bal));
		return {
			vr: up(vr),
			v2: up(v2),
			v1Min: range[0].v1,
			v1Max: range.at(-1).v1,
			v1FitMin: fitting[0].v1,
			v1FitMax: fitting.at(-1).v1,
			v1Bal,
			v1Sel: v1,
			todM: tables.v1Kt ? null : up(tod),
			asdM: tables.v1Kt ? null : up(asd),
		};
	}

	const outputs = (flap, tempC) => readOutputs(file, tables, { ...state, flap, tempC });

	/** Whether the `FIELD` limit carries the weight on a field of this length. */
	const carries = (flap, tempC, lengthM) =>
		states(flap, input.weightKg, tempC).every(
			(at) => input.weightKg <= evaluate(file, stopping, { ...at, fieldM: lengthM }) + NOISE,
		);

	function refusal() {
		const flaps = input.flap === "auto" ? tables.flaps : [input.flap];
		const early = day.refusal();
		if (early && early !== "OUTSIDE_DATA") return early;
		if (flaps.every(skip)) return flaps.map(skip).includes("VMCG") ? "VMCG" : "OUTSIDE_DATA";
		const isUnread =
			obstacles.length > 0 && !Object.values(tables.weightLimits).some((limit) => readsObstacle(file, limit));
		return isUnread || input.weightKg < file.limits.minKg ? "OUTSIDE_DATA" : early;
	}

	return { failure, skip, assumedC, speeds, outputs, carries, refusal, fieldM, runwayCode: state.rwycc };
}
