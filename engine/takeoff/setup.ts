import type { TakeoffTables } from "@/contract/database";
import type { TakeoffInput } from "@/contract/takeoff";

import { type Database, lookupCache } from "../database/database";
import { selectWindLimits, surfaceOf, type WindLimits } from "../runway/conditions";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import { type Choices, OBSTACLE_VARIABLES, reads, termsOf } from "../tables/terms";

/** The takeoff tables of one flap on one surface. */
export type SurfaceSetup = ReturnType<typeof selectSurface>;

export type FlapSetup = {
	flap: string;
	actual: SurfaceSetup;
	/** The actual surface and, off a dry runway, the dry one: no surface may allow more than it. */
	surfaces: SurfaceSetup[];
};

type TakeoffSetup = { windLimits: WindLimits; flaps: FlapSetup[]; readsObstacles: boolean };

function selectSurface(tables: TableSet, section: TakeoffTables, choices: Choices) {
	const select = (name: "vrKt" | "v2Kt" | "v1MinKt") => tables.select(name, section[name], choices);
	const optional = (
		name: "v1MaxKt" | "v1Kt" | "assumedMinC" | "assumedMaxC" | "todM" | "torM" | "asdM",
	): Lookup | undefined => {
		const formula = section[name];
		return formula === undefined ? undefined : tables.select(name, formula, choices);
	};
	return {
		limits: Object.entries(section.weightLimits).map(([code, formula]) => ({
			lookup: tables.select(code, formula, choices),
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
		asd: optional("asdM"),
	};
}

const setups = lookupCache<TakeoffSetup>();

export function takeoffSetup(database: Database, section: TakeoffTables, input: TakeoffInput): TakeoffSetup {
	const { antiIce, packsOn, melPenalties: penalties } = input;
	const surface = surfaceOf(input);
	return setups(database, `${surface} ${antiIce} ${packsOn} ${penalties.join("\n")}`, () => {
		const { tables } = database;
		const choices = { surface, antiIce, packsOn, penalties };
		const flaps = section.flaps.map((flap) => {
			const actual = selectSurface(tables, section, { ...choices, flap });
			const dry = surface === "dry" ? [] : [selectSurface(tables, section, { ...choices, flap, surface: "dry" })];
			return { flap, actual, surfaces: [actual, ...dry] };
		});
		return {
			windLimits: selectWindLimits(tables, section, choices),
			flaps,
			readsObstacles: flaps.some(({ actual }) => actual.limits.some(({ perObstacle }) => perObstacle)),
		};
	});
}
