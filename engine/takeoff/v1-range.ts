import type { TakeoffTables } from "@/contract/database";
import type { TakeoffRun } from "@/contract/takeoff";

import { roundDown, roundUp } from "../numbers";
import { findEdge } from "./find-edge";
import type { SurfaceSetup } from "./setup";
import type { Variable } from "../tables/axis";
import type { Lookup } from "../tables/lookup";

/** How fast TOD and ASD usually close on each other. */
export const USUAL_GAP_M_PER_KT = 65;
const USUAL_BALANCED_RATIO = 0.95;

/** The whole knots of V1 at the present weight and temperature, and the distances at one of them. */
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

	/** At the V1 last measured, line-up included. */
	todM = NaN;
	torM = NaN;
	asdM = NaN;
	/** The runway to spare when continuing, which grows with V1, and when stopping, which shrinks. */
	goM = Infinity;
	stopM = Infinity;

	/** Where the last search ended: the next starts there. */
	private ratio = USUAL_BALANCED_RATIO;
	private bestM = -Infinity;

	constructor(
		private surface: SurfaceSetup,
		private readonly v1Ratio: Variable,
		readonly run: TakeoffRun,
		private readonly lineUpM: TakeoffTables["lineUpM"],
	) {}

	get guess() {
		return Math.floor(this.ratio * this.vrKt);
	}

	/** Reads the speeds. False when one has no data. */
	open(surface: SurfaceSetup): boolean {
		this.surface = surface;
		this.gap = undefined;
		this.vrKt = this.read(surface.vr);
		this.v1MinKt = this.read(surface.v1Min);
		this.v2Kt = this.read(surface.v2);
		const vr = roundDown(this.vrKt);
		this.first = roundUp(this.v1MinKt);
		this.last = surface.v1Max ? Math.min(vr, roundDown(this.read(surface.v1Max))) : vr;
		this.tooLight = this.first > vr;
		if (surface.fixedV1) {
			this.first = Math.max(this.first, Math.min(vr, roundDown(this.read(surface.fixedV1))));
			this.last = Math.min(this.last, this.first);
		}
		return !this.gap;
	}

	/** Reads the distances at one V1. False when they have no data. Without distances, any V1 fits. */
	measure(v1: number): boolean {
		const { tod, tor, asd } = this.surface;
		if (!tod || !asd) return true;
		const { run, lineUpM } = this;
		this.v1Ratio.set(v1 / this.vrKt);
		const todM = (this.todM = tod.read() + lineUpM.tod);
		const torM = (this.torM = tor ? tor.read() + lineUpM.tod : todM);
		const asdM = (this.asdM = asd.read() + lineUpM.asd);
		if (todM + torM + asdM > 0) {
			const todLeftM = run.todaM - todM;
			const torLeftM = run.toraM - torM;
			this.goM = todLeftM < torLeftM ? todLeftM : torLeftM;
			this.stopM = run.asdaM - asdM;
			return true;
		}
		this.gap = Number.isNaN(todM) ? tod : Number.isNaN(asdM) ? asd : tor;
		return false;
	}

	/** Measures the first V1 that has data, from `v1` upwards or downwards, and returns it. NaN if none has. */
	measureFrom(v1: number, step: 1 | -1): number {
		for (let at = v1; at >= this.first && at <= this.last; at += step) if (this.measure(at)) return at;
		return NaN;
	}

	/**
	 * The runway to spare at the best V1, which is where going and stopping leave the same.
	 * Negative when no V1 fits, and NaN when none has data.
	 */
	spareM(): number {
		if (this.first > this.last) return -Infinity;
		this.bestM = -Infinity;
		const edge = findEdge(this.first, this.last, this.guess, USUAL_GAP_M_PER_KT, this.leanAt);
		this.ratio = (edge + 0.5) / this.vrKt;
		return this.bestM === -Infinity ? NaN : this.bestM;
	}

	/** Positive while a higher V1 would leave more. */
	private readonly leanAt = (v1: number): number => {
		if (!(this.measureFrom(v1, 1) > 0)) return NaN;
		const { goM, stopM } = this;
		const spareM = goM < stopM ? goM : stopM;
		if (spareM > this.bestM) this.bestM = spareM;
		return stopM - goM;
	};

	private read(lookup: Lookup): number {
		const value = lookup.read();
		if (!(value > 0)) this.gap ??= lookup;
		return value;
	}
}
