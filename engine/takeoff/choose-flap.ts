import type { OutsideDataRefusal, VmcgRefusal } from "@/contract/refusal";

import type { FlapSetup } from "./setup";
import type { Solver } from "./solver";

export type FlapChoice = { flap: FlapSetup; works: boolean; limitKg: number | null; assumedC: number | null };

/** The flap with the highest assumed temperature; of equals, that with the lowest margin; then the first. */
export function hottestFlap(solver: Solver, flaps: FlapSetup[]): FlapChoice | undefined {
	let leaders: FlapSetup[] = [];
	let bestC = -Infinity;
	for (const flap of flaps) {
		const { lowC, highC } = solver.assumable(flap);
		// A flap that cannot match the best so far needs no exact answer, and most cannot.
		const assumedC = lowC <= bestC ? solver.hottestC(flap, bestC, highC, bestC) : solver.hottestC(flap, lowC, highC);
		if (assumedC === null) continue;
		if (assumedC > bestC) leaders = [];
		leaders.push(flap);
		bestC = assumedC;
	}
	let best: FlapSetup | undefined;
	let lowestKg = Infinity;
	for (const flap of leaders) {
		const limitKg = solver.limitAboveKg(flap);
		if (limitKg >= lowestKg) continue;
		best = flap;
		lowestKg = limitKg;
	}
	if (!best) return undefined;
	if (solver.works(best, lowestKg)) return { flap: best, works: true, limitKg: lowestKg, assumedC: bestC };
	// A light aircraft can be too slow for its lowest V1, or out of the tables, only at full thrust.
	return hottestFlap(
		solver,
		flaps.filter((flap) => flap !== best),
	);
}

/** The flap with the highest limit weight at full thrust; of equals, the first. Or why none can be considered. */
export function strongestFlap(solver: Solver, flaps: FlapSetup[]): FlapChoice | VmcgRefusal | OutsideDataRefusal {
	let best: FlapChoice | undefined;
	const skips = [];
	for (const flap of flaps) {
		const works = solver.works(flap);
		const skip = works ? undefined : solver.skipReason(flap);
		if (skip) skips.push(skip);
		else {
			const limitKg = works ? solver.limitAboveKg(flap) : solver.limitBelowKg(flap);
			if (!best || (limitKg ?? 0) > (best.limitKg ?? 0)) best = { flap, works, limitKg, assumedC: null };
		}
	}
	return best ?? skips.find(({ refused }) => refused === "VMCG") ?? skips[0]!;
}
