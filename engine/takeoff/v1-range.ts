import type { TakeoffTables } from "@/contract/database";
import type { TakeoffRun } from "@/contract/takeoff";

import { clamp, NOISE, roundDown, roundUp } from "../numbers";
import type { Variable } from "../tables/axis";
import type { Lookup } from "../tables/lookup";

import type { SurfaceSetup } from "./setup";

/** How fast TOD and ASD usually close on each other. */
export const USUAL_GAP_M_PER_KT = 65;
const USUAL_BALANCED_RATIO = 0.95;
/** Keeps the range short whatever a mistyped table says. */
const FASTEST_KT = 999;

/** The distances at one V1, line-up included. They are NaN in a database that has none. */
export type Distances = {
	v1: number;
	todM: number;
	/** NaN too where it was not read. */
	torM: number;
	asdM: number;
	/** The runway to spare when continuing, which grows with V1, and when stopping, which shrinks. */
	goM: number;
	stopM: number;
};

/** The TOR is never above the TOD, so it decides nothing without a clearway. It is still read for what is answered. */
type AskTor = "always" | "ofAFit" | "withClearway";

/** The whole knots of V1 at the present weight and temperature. */
export class V1Range {
	vrKt = NaN;
	v2Kt = NaN;
	v1MinKt = NaN;
	/** The ends of the range, before the distances' data narrow it. */
	first = 0;
	last = 0;
	/** No whole knot lies from the lowest V1 to VR. */
	tooLight = false;
	/** The table that last had no data. */
	gap: Lookup | undefined = undefined;
	/** Where the last search ended: the next starts there. */
	private ratio = USUAL_BALANCED_RATIO;
	private readonly goLineUpM: number;
	private readonly stopLineUpM: number;

	constructor(
		private surface: SurfaceSetup,
		private readonly v1Ratio: Variable,
		readonly run: TakeoffRun,
		lineUpM: TakeoffTables["lineUpM"],
	) {
		this.goLineUpM = lineUpM.tod;
		this.stopLineUpM = lineUpM.asd;
	}

	get guess() {
		return Math.round(this.ratio * this.vrKt);
	}

	/** Reads the speeds. False when one has no data. */
	open(surface: SurfaceSetup): boolean {
		this.surface = surface;
		const { vr, v1Min, v2, v1Max, fixedV1 } = surface;
		const vrKt = (this.vrKt = vr.read());
		const v1MinKt = (this.v1MinKt = v1Min.read());
		const v2Kt = (this.v2Kt = v2.read());
		const v1MaxKt = v1Max ? v1Max.read() : vrKt;
		const fixedKt = fixedV1 ? fixedV1.read() : v1MinKt;
		const top = vrKt > FASTEST_KT ? FASTEST_KT : roundDown(vrKt);
		const first = (this.first = v1MinKt < 0 ? 0 : roundUp(v1MinKt));
		this.last = v1MaxKt < top ? roundDown(v1MaxKt) : top;
		this.tooLight = first > top;
		if (fixedV1) {
			this.first = Math.max(first, Math.min(top, roundDown(fixedKt)));
			this.last = Math.min(this.last, this.first);
		}
		if (vrKt + v1MinKt + v2Kt + v1MaxKt + fixedKt > 0) return true;
		this.gap = [vr, v1Min, v2, v1Max, fixedV1].find((speed) => Number.isNaN(speed?.read()));
		return false;
	}

	/** Nothing where the distances have no data. In a database without distances, any V1 fits. */
	measure(v1: number, askTor: AskTor): Distances | undefined {
		const { tod, tor, asd } = this.surface;
		if (!tod || !asd) return { v1, todM: NaN, torM: NaN, asdM: NaN, goM: Infinity, stopM: Infinity };
		const { toraM, todaM, asdaM } = this.run;
		this.v1Ratio.set(v1 / this.vrKt);
		const todM = tod.read() + this.goLineUpM;
		const asdM = asd.read() + this.stopLineUpM;
		if (!(todM + asdM > 0)) return this.lacks(todM > 0 ? asd : tod);
		let torM = NaN;
		let goM = todaM - todM;
		const stopM = asdaM - asdM;
		if (tor && (askTor === "always" || todaM > toraM || (askTor === "ofAFit" && goM >= -NOISE && stopM >= -NOISE))) {
			torM = tor.read() + this.goLineUpM;
			if (!(torM > 0)) return this.lacks(tor);
			if (toraM - torM < goM) goM = toraM - torM;
		}
		return { v1, todM, torM, asdM, goM, stopM };
	}

	/**
	 * Roughly the runway to spare, but with an exact sign: negative when no V1 fits. NaN when none has data.
	 * It moves towards the V1 at which going and stopping leave the same, and stops as soon as the sign is settled.
	 */
	spareM(thorough: boolean): number {
		let low = this.first;
		let high = this.last;
		let bestM = low > high ? -Infinity : NaN;
		let aim = this.guess;
		while (low <= high) {
			const start = clamp(aim, low, high);
			let at: Distances | undefined;
			for (let v1 = start; !at && v1 <= high; v1++) at = this.measure(v1, thorough ? "always" : "ofAFit");
			if (!at) {
				high = start - 1;
				continue;
			}
			const { v1, goM, stopM } = at;
			const canGo = goM >= -NOISE;
			const canStop = stopM >= -NOISE;
			const spareM = goM < stopM ? goM : stopM;
			const balance = v1 + (stopM - goM) / USUAL_GAP_M_PER_KT;
			if (balance > 0) this.ratio = balance / this.vrKt;
			if (canGo === canStop) return canGo ? spareM : (goM + stopM) / 2;
			if (!(spareM < bestM)) bestM = spareM;
			if (canGo) high = start - 1;
			else low = v1 + 1;
			aim = Math.round(balance);
		}
		return bestM;
	}

	private lacks(lookup: Lookup): undefined {
		this.gap = lookup;
	}
}
