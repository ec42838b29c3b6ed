import {
	DATABASE_FORMAT,
	type DatabaseFile,
	type Formula,
	type LoadingData,
	type RunwayOption,
	type When,
} from "../database";
import type { OptionChoices } from "../options";

import type { Format1Database, Format1Formula, Format1Loading } from "./database";

/** The id of the one station that holds the whole crew of a format 1 file. */
export const CREW_STATION = "crew";

const OFF = { id: "off", label: "Off" };
const ON = { id: "on", label: "On" };
const USED = { id: "used", label: "Used" };
const NOT_USED = { id: "none", label: "Not used" };

/** Format 1 had three built-in switches. Each becomes an option, which starts where its form started. */
export const SWITCHES = {
	antiIce: { section: "takeoff", id: "antiIce", label: "Anti-ice", usual: OFF, other: ON, usualIs: false },
	packsOn: { section: "takeoff", id: "packs", label: "Packs", usual: ON, other: OFF, usualIs: true },
	reversers: { section: "landing", id: "reversers", label: "Reversers", usual: USED, other: NOT_USED, usualIs: true },
} as const;

type Switch = (typeof SWITCHES)[keyof typeof SWITCHES];
export type Switches = { [Key in keyof typeof SWITCHES]?: boolean };

export const SWITCH_KEYS = Object.keys(SWITCHES) as (keyof Switches)[];

export const switchValue = ({ usual, other, usualIs }: Switch, state: boolean) => (state === usualIs ? usual : other);

/** The options that stand for these switches. */
export function upgradeSwitches(switches: Switches): OptionChoices {
	const choices: OptionChoices = {};
	for (const key of SWITCH_KEYS) {
		const state = switches[key];
		if (state !== undefined) choices[SWITCHES[key].id] = switchValue(SWITCHES[key], state).id;
	}
	return choices;
}

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
	Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

function upgradeFormula(formula: Format1Formula): Formula {
	if (typeof formula === "number") return formula;
	return formula.map(({ when: before, ...term }) => {
		if (!before) return term;
		const { antiIce, packsOn, reversers, ...rest } = before;
		const when: When = rest;
		const states = { antiIce, packsOn, reversers };
		for (const key of SWITCH_KEYS) {
			if (states[key]) when[SWITCHES[key].id] = states[key].map((state) => switchValue(SWITCHES[key], state).id);
		}
		return { ...term, when };
	});
}

/** Those of the named formulas that a section has. */
function upgradeFormulas<Section extends { [key in Key]?: Format1Formula }, Key extends keyof Section>(
	section: Section,
	keys: Key[],
) {
	const present = keys.flatMap((key) => (section[key] === undefined ? [] : [[key, upgradeFormula(section[key])]]));
	return { ...section, ...Object.fromEntries(present) } as {
		[Name in keyof Section]: Name extends Key ? Formula : Section[Name];
	};
}

function optionsOf(section: Switch["section"]): Record<string, RunwayOption> {
	const switches = Object.values(SWITCHES).filter((each) => each.section === section);
	return Object.fromEntries(
		switches.map(({ id, label, usual, other }) => [
			id,
			{ label, default: usual.id, values: [usual, other], ...(section === "takeoff" && { rating: false }) },
		]),
	);
}

function upgradeTables({ derived, takeoff, landing }: NonNullable<Format1Database["tables"]>): DatabaseFile["tables"] {
	const winds = ["maxTailwindKt", "maxCrosswindKt"] as const;
	const speeds = ["vrKt", "v2Kt", "v1MinKt", "v1MaxKt", "v1Kt"] as const;
	return {
		derived: derived && mapValues(derived, upgradeFormula),
		takeoff: takeoff && {
			...upgradeFormulas(takeoff, [...winds, ...speeds, "assumedMinC", "assumedMaxC", "todM", "torM", "asdM"]),
			weightLimits: mapValues(takeoff.weightLimits, upgradeFormula),
			options: optionsOf("takeoff"),
		},
		landing: landing && {
			...upgradeFormulas(landing, [...winds, "vrefKt", "distanceM", "factor"]),
			weightLimits: mapValues(landing.weightLimits, upgradeFormula),
			options: optionsOf("landing"),
		},
	};
}

export const upgradeLoading = (loading: Format1Loading): LoadingData => ({
	...upgradeFormulas(loading, ["trim"]),
	crew: [{ id: CREW_STATION, label: "Crew", seats: null, ...loading.crew }],
});

/** The checks are left to the engine, since their upgrade depends on its answers. */
export const upgradeDatabase = ({ tables, loading, ...rest }: Format1Database): DatabaseFile => ({
	...rest,
	format: DATABASE_FORMAT,
	tables: tables && upgradeTables(tables),
	loading: loading && upgradeLoading(loading),
});
