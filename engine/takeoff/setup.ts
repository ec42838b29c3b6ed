import { DRY_CODE } from "@/contract/conditions";
import type { TakeoffTables } from "@/contract/database";
import { type InputRefusal, isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";

import { type Database, lookupCache } from "../database/database";
import { selectWindLimits } from "../runway/conditions";
import { type Configuration, configurationKey, configure } from "../runway/configuration";
import type { Routes } from "../runway/coverage";
import { stoppingIfDowngraded } from "../runway/downgrade";
import { labelOutputs, type OutputSetup, requiredLookups, selectOutputs } from "../runway/outputs";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import { type Choices, OBSTACLE_VARIABLES, reads, termsOf } from "../tables/terms";

import { ratingOption } from "./declarations";

/** The takeoff tables of one flap on one surface. */
export type SurfaceSetup = ReturnType<typeof selectSurface>;

export type FlapSetup = {
	flap: string;
	actual: SurfaceSetup;
	/** The actual surface and, off a dry runway, the dry one: no surface may allow more than it. */
	surfaces: SurfaceSetup[];
	outputs: OutputSetup[];
};

/** The takeoff tables of one configuration. */
export type TakeoffSetup = ReturnType<typeof selectFlaps>;

function selectSurface(tables: TableSet, section: TakeoffTables, choices: Choices, isDowngraded: boolean) {
	const select = (name: "vrKt" | "v2Kt" | "v1MinKt") => tables.select(name, section[name], choices);
	const optional = (
		name: "v1MaxKt" | "v1Kt" | "assumedMinC" | "assumedMaxC" | "todM" | "torM" | "asdM",
	): Lookup | undefined => {
		const formula = section[name];
		return formula === undefined ? undefined : tables.select(name, formula, choices);
	};
	const stopping = section.asdM === undefined ? "FIELD" : "asdM";
	const guarded = (lookup: Lookup) =>
		isDowngraded && lookup.name === stopping ? stoppingIfDowngraded(lookup) : lookup;
	const asd = optional("asdM");
	return {
		limits: Object.entries(section.weightLimits).map(([code, formula]) => ({
			lookup: guarded(tables.select(code, formula, choices)),
			perObstacle: reads(termsOf(formula), tables.derived, OBSTACLE_VARIABLES),
		})),
		vr: select("vrKt"),
		v2: select("v2Kt"),
		v1Min: select("v1MinKt"),
		v1Max: optional("v1MaxKt"),
		fixedV1: optional("v1Kt"),
		assumedMin: optional("assumedMinC"),
		assumedMax: optional("assumedMaxC"),
		tod: optional("todM"),
		tor: optional("torM"),
		asd: asd && guarded(asd),
	};
}

function selectFlaps({ tables }: Database, section: TakeoffTables, configuration: Configuration) {
	const { isDowngraded } = configuration;
	const flaps = section.flaps.map((flap): FlapSetup => {
		const choices = { ...configuration.choices, flap };
		const actual = selectSurface(tables, section, choices, isDowngraded);
		const dry = { ...choices, surface: "dry", rwycc: DRY_CODE };
		const surfaces = choices.surface === "dry" ? [actual] : [actual, selectSurface(tables, section, dry, false)];
		return { flap, actual, surfaces, outputs: selectOutputs(tables, section, choices) };
	});
	return {
		configuration,
		flaps,
		windLimits: selectWindLimits(tables, section, configuration.choices, isDowngraded),
		readsObstacles: flaps.some(({ actual }) => actual.limits.some(({ perObstacle }) => perObstacle)),
		outputLabels: labelOutputs(tables, section),
		ratingOption: ratingOption(section),
	};
}

const setups = lookupCache<TakeoffSetup | InputRefusal>();

export const takeoffSetup = (database: Database, section: TakeoffTables, input: TakeoffInput) =>
	setups(database, configurationKey(input), () => {
		const configuration = configure(database.file, section, input);
		return isRefusal(configuration) ? configuration : selectFlaps(database, section, configuration);
	});

/** One flap with data is enough for an answer. */
export function takeoffRoutes({ windLimits }: TakeoffSetup, flaps: FlapSetup[], hasObstacles: boolean): Routes {
	const lookupsOf = ({ limits, vr, v2, v1Min, v1Max, fixedV1, tod, tor, asd }: SurfaceSetup) => [
		...limits.filter(({ perObstacle }) => hasObstacles || !perObstacle).map(({ lookup }) => lookup),
		...[vr, v2, v1Min, v1Max, fixedV1, tod, tor, asd].filter((lookup) => lookup !== undefined),
	];
	return flaps.map(({ surfaces, outputs }) => [
		...Object.values(windLimits),
		...surfaces.flatMap(lookupsOf),
		...requiredLookups(outputs),
	]);
}
