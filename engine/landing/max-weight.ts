import { findEdge } from "../find-edge";
import { NOISE, roundDown, roundUp } from "../numbers";
import { rangeOf } from "../runway/coverage";
import type { Variable } from "../tables/axis";

import type { BrakingSetup } from "./setup";

/** How fast a landing distance usually grows. It only aims the search. */
const USUAL_M_PER_KG = 0.03;

export type WeightLimit = { code: string; kg: number };

/** The greatest whole kg up to `limit` at which a braking fits the LDA, and what stops one more. */
export function maxLandingWeight(
	weight: Variable,
	{ distance, factor }: BrakingSetup,
	{ ldaM, minKg, limit }: { ldaM: number; minKg: number; limit: WeightLimit },
): { code: string; kg: number | null } {
	const realKg = weight.value;
	const spareM = (kg: number) => {
		weight.set(kg);
		return ldaM - distance.read() * factor.read();
	};
	const hasData = (kg: number) => !Number.isNaN(spareM(kg));

	function search(): number | null {
		const covered = rangeOf([distance, factor], "weightKg");
		const lowKg = roundUp(Math.max(minKg, covered.min));
		const highKg = roundDown(Math.min(limit.kg, covered.max));
		// Where the real weight has data, a lighter one without any lies under the weights that fit.
		const dataFromKg = hasData(realKg) ? realKg : lowKg;
		const edgeKg = findEdge(lowKg, highKg, highKg, USUAL_M_PER_KG, (kg) => {
			const spare = spareM(kg);
			return kg < dataFromKg && Number.isNaN(spare) ? Infinity : spare;
		});
		return edgeKg >= lowKg && spareM(edgeKg) >= -NOISE ? edgeKg : null;
	}

	const kg = search();
	const code = kg === roundDown(limit.kg) ? limit.code : hasData(kg === null ? realKg : kg + 1) ? "FIELD" : "DATA";
	weight.set(realKg);
	return { code, kg };
}
