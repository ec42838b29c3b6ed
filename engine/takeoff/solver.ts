import type { Obstacle } from "@/contract/airport";
import type { TakeoffTables } from "@/contract/database";
import type { OutsideDataRefusal, VmcgRefusal } from "@/contract/refusal";
import type { TakeoffInput, TakeoffResult, TakeoffRun } from "@/contract/takeoff";

import type { Database } from "../database/database";
import { findEdge } from "../find-edge";
import { maximaOf } from "../maxima";
import { exceeds, NOISE, roundDown, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";

import type { FlapSetup, SurfaceSetup } from "./setup";
import { V1Range } from "./v1-range";

// How fast each margin usually falls. These only aim the searches.
const USUAL_KG_PER_C = 700;
const USUAL_M_PER_C = 30;
const USUAL_M_PER_KG = 0.06;

export const obstaclesOf = ({ runway: { obstacles = [] }, addedObstacles }: TakeoffInput) =>
	addedObstacles ? [...obstacles, ...addedObstacles] : obstacles;

/** Asks the tables about one runway in one weather, at any flap, weight and temperature. */
export class Solver {
	readonly range: V1Range;
	private readonly tables: TableSet;
	private readonly minKg: number;
	private readonly maxKg: number;
	private readonly oatC: number;
	private readonly depthMm: number;
	private readonly obstacles: Obstacle[];
	private readonly field: { lineUpM: number; lengthM: number };
	/** From the start of the roll to where the obstacles are measured from: the end of the published TORA. */
	private readonly obstacleOriginM: number;
	/** What the last `ceilingKg` came from, or stopped at for want of data. Nothing for the structural maximum. */
	private limiting: Lookup | undefined = undefined;

	constructor(
		{ file, tables }: Database,
		{ lineUpM }: TakeoffTables,
		input: TakeoffInput,
		run: TakeoffRun,
		readonly weightKg: number,
		anyFlap: FlapSetup,
	) {
		this.tables = tables;
		this.minKg = file.limits.minKg;
		this.maxKg = maximaOf(file.limits, input.limits).maxTakeoffKg;
		this.oatC = input.oatC;
		this.depthMm = input.depthMm ?? 0;
		this.obstacles = obstaclesOf(input);
		this.obstacleOriginM = input.runway.toraM - run.startM;
		this.range = new V1Range(anyFlap.actual, tables.v1Ratio, run, lineUpM);
		const go = { lineUpM: lineUpM.tod, lengthM: run.toraM - lineUpM.tod };
		const stop = { lineUpM: lineUpM.asd, lengthM: run.asdaM - lineUpM.asd };
		this.field = go.lengthM < stop.lengthM ? go : stop;
		tables.fieldM.set(this.field.lengthM);
		tables.macPct.set(input.macPct ?? NaN);
		tables.tempC.set(input.oatC);
	}

	/** Why a flap cannot be considered at the real weight and OAT, if it cannot. */
	skipReason(flap: FlapSetup): VmcgRefusal | OutsideDataRefusal | undefined {
		const { range } = this;
		const spareM = this.spareM(flap, this.weightKg, this.oatC, true);
		if (range.tooLight) return { refused: "VMCG", flap: flap.flap, v1MinKt: range.v1MinKt, vrKt: range.vrKt };
		if (Number.isNaN(spareM)) return range.gap?.explain();
		return Number.isNaN(this.ceilingKg(flap, this.oatC)) ? this.limiting?.explain() : undefined;
	}

	/** Whether the real weight works at the OAT. `knownKg` is a weight already found to be within the weight limits. */
	works(flap: FlapSetup, knownKg = 0): boolean {
		const { weightKg, oatC } = this;
		const isLightEnough = weightKg < knownKg || weightKg <= this.ceilingKg(flap, oatC) + NOISE;
		return isLightEnough && this.spareM(flap, weightKg, oatC) >= -NOISE;
	}

	/** The greatest whole kg that works at the OAT, where the real weight does. */
	limitAboveKg(flap: FlapSetup): number {
		const ceilingKg = roundDown(this.ceilingKg(flap, this.oatC));
		return findEdge(this.weightKg + 1, ceilingKg, ceilingKg, USUAL_M_PER_KG, (kg) => this.spareM(flap, kg, this.oatC));
	}

	/** The same where the real weight does not. Whole knots can leave gaps, so each side is searched on its own. */
	limitBelowKg(flap: FlapSetup): number | null {
		const { oatC, range } = this;
		const highKg = Math.min(roundDown(this.ceilingKg(flap, oatC)), this.weightKg - 1);
		const lowKg = roundUp(this.minKg);
		const limitKg = findEdge(lowKg, highKg, highKg, USUAL_M_PER_KG, (kg) => {
			const spareM = this.spareM(flap, kg, oatC);
			// The real weight has data, so a lighter one without any lies under the weights that work.
			return range.tooLight || Number.isNaN(spareM) ? Infinity : spareM;
		});
		return limitKg >= lowKg && this.spareM(flap, limitKg, oatC) >= -NOISE ? limitKg : null;
	}

	/** What stops a weight from working at the OAT. */
	limitCode(flap: FlapSetup, weightKg: number): string {
		if (exceeds(weightKg, this.maxKg)) return "STRUCTURAL";
		if (exceeds(weightKg, this.ceilingKg(flap, this.oatC)) && this.limiting) return this.limiting.name;
		return Number.isNaN(this.spareM(flap, weightKg, this.oatC, true)) ? "DATA" : "FIELD";
	}

	/** The whole degrees that may be assumed. NaN where the database has none. */
	assumable(flap: FlapSetup): { lowC: number; highC: number } {
		const { assumedMin, assumedMax } = flap.actual;
		const { oatC } = this;
		this.enter(flap, flap.actual, oatC);
		this.tables.weightKg.set(this.weightKg);
		const minC = assumedMin ? assumedMin.read() : oatC;
		return { lowC: roundUp(minC < oatC ? oatC : minC), highC: assumedMax ? roundDown(assumedMax.read()) : NaN };
	}

	/** The highest whole degree of a range at which the real weight works. */
	hottestC(flap: FlapSetup, lowC: number, highC: number, guessC = highC): number | null {
		if (!(lowC <= highC)) return null;
		const { weightKg } = this;
		// The weight limits are cheap to read, so they narrow the range before any distance is.
		const underLimitsKg = (tempC: number) => this.ceilingKg(flap, tempC, Infinity) - weightKg;
		const topC = findEdge(lowC, highC, guessC, USUAL_KG_PER_C, underLimitsKg);
		if (topC < lowC) return null;
		const hottestC = findEdge(lowC, topC, topC, USUAL_M_PER_C, (tempC) => {
			const spareM = this.spareM(flap, weightKg, tempC);
			return spareM < -NOISE || tempC === topC || underLimitsKg(tempC) >= -NOISE ? spareM : NaN;
		});
		return hottestC < lowC ? null : hottestC;
	}

	/** For a database with no distances: the least field that carries the real weight, which this field must. */
	fieldNeeded(flap: FlapSetup, tempC: number): Pick<TakeoffResult, "requiredM" | "field"> {
		const { field, tables } = this;
		const overKg = (lengthM: number) => {
			tables.fieldM.set(lengthM);
			const limitKg = Math.min(...flap.surfaces.map((surface) => this.fieldLimitKg(flap, surface, tempC)));
			// The tables start at the manual's shortest field. A weight exactly on the limit is carried.
			return Number.isNaN(limitKg) ? Infinity : this.weightKg - limitKg - 2 * NOISE;
		};
		const longestM = roundDown(field.lengthM);
		const requiredM = findEdge(0, longestM, longestM, 1 / USUAL_M_PER_KG, overKg) + 1;
		tables.fieldM.set(field.lengthM);
		return { requiredM, field: { ...field, marginM: Math.max(0, longestM - requiredM) } };
	}

	/** The V1 range on the actual surface at the real weight. */
	open(flap: FlapSetup, tempC: number): V1Range {
		this.enter(flap, flap.actual, tempC);
		this.tables.weightKg.set(this.weightKg);
		this.range.open(flap.actual);
		return this.range;
	}

	/** The least runway to spare on any of the surfaces. It stops at the first that has no data, with NaN. */
	private spareM(flap: FlapSetup, weightKg: number, tempC: number, thorough = false): number {
		const { range } = this;
		const { surfaces } = flap;
		let leastM = Infinity;
		this.tables.weightKg.set(weightKg);
		for (let i = 0; i < surfaces.length; i++) {
			this.enter(flap, surfaces[i]!, tempC);
			const spareM = range.open(surfaces[i]!) ? range.spareM(thorough) : NaN;
			if (range.tooLight || Number.isNaN(spareM)) return spareM;
			if (spareM < leastM) leastM = spareM;
		}
		return leastM;
	}

	/** The least of the weight limits on any of the surfaces, and of `maxKg`. NaN when one has no data. */
	private ceilingKg(flap: FlapSetup, tempC: number, maxKg = this.maxKg): number {
		const { surfaces } = flap;
		let leastKg = maxKg;
		this.limiting = undefined;
		for (let i = 0; i < surfaces.length; i++) {
			const { limits } = surfaces[i]!;
			this.enter(flap, surfaces[i]!, tempC);
			for (let j = 0, count = limits.length; j < count; j++) {
				const { lookup, perObstacle } = limits[j]!;
				const kg = perObstacle ? this.overObstaclesKg(lookup) : lookup.read();
				if (kg >= leastKg) continue;
				this.limiting = lookup;
				if (!(kg < leastKg)) return NaN;
				leastKg = kg;
			}
		}
		return leastKg;
	}

	private fieldLimitKg(flap: FlapSetup, surface: SurfaceSetup, tempC: number): number {
		const { lookup, perObstacle } = surface.limits.find((limit) => limit.lookup.name === "FIELD")!;
		this.enter(flap, surface, tempC);
		return perObstacle ? this.overObstaclesKg(lookup) : lookup.read();
	}

	/** The least of one limit over all the obstacles. It stops at the first that has no data, with NaN. */
	private overObstaclesKg(limit: Lookup): number {
		const { obstacles } = this;
		let leastKg = Infinity;
		for (let i = 0; i < obstacles.length && leastKg > -Infinity; i++) {
			const { distanceM, heightFt } = obstacles[i]!;
			this.tables.obstacleDistanceM.set(this.obstacleOriginM + distanceM);
			this.tables.obstacleHeightFt.set(heightFt);
			leastKg = Math.min(leastKg, limit.read());
		}
		return leastKg;
	}

	private enter(flap: FlapSetup, surface: SurfaceSetup, tempC: number) {
		this.tables.tempC.set(tempC);
		if (this.depthMm > 0) this.tables.depthMm.set(surface === flap.actual ? this.depthMm : 0);
	}
}
