import type { DatabaseFile, Formula, RunwayTables, Term } from "@/contract/database";

import { OBSTACLE_VARIABLES, termsOf } from "../tables/terms";

/** A formula with its place in the file. */
export type PlacedFormula = {
	place: string;
	/** Its key, a weight limit's code, or for an output `outputs.` and its id. */
	name: string;
	section: "takeoff" | "landing" | "trim" | "derived";
	isLimit: boolean;
	terms: Term[];
	/** What it may read. A derived formula is held to these through each formula that reads it. */
	variables: string[];
	choices: string[];
};

const RUNWAY_VARIABLES = ["weightKg", "oatC", "isaDevC", "pressureAltFt", "windKt", "slopePct", "depthMm"];
const RUNWAY_CHOICES = ["flap", "surface", "rwycc", "penalty"];

const SECTIONS = {
	takeoff: { variables: [...RUNWAY_VARIABLES, "tempC", "fieldM", "macPct"], choices: RUNWAY_CHOICES },
	landing: { variables: [...RUNWAY_VARIABLES, "vappAddKt"], choices: [...RUNWAY_CHOICES, "braking", "phase"] },
	trim: { variables: ["macPct", "weightKg"], choices: [] },
	derived: { variables: [], choices: [] },
};

export const VARIABLES = [
	...Object.values(SECTIONS).flatMap((section) => section.variables),
	"v1Ratio",
	...OBSTACLE_VARIABLES,
];

const TAKEOFF_DISTANCES = ["todM", "torM", "asdM"] as const;
const WIND_LIMITS = ["maxTailwindKt", "maxCrosswindKt"] as const;
const TAKEOFF_FIGURES = ["vrKt", "v2Kt", "v1MinKt", "v1MaxKt", "v1Kt", "assumedMinC", "assumedMaxC"] as const;
const LANDING_FIGURES = ["vrefKt", "distanceM", "factor"] as const;

export const isTakeoffDistance = (placed: PlacedFormula) =>
	placed.section === "takeoff" && !placed.isLimit && TAKEOFF_DISTANCES.some((name) => name === placed.name);

const without = (names: string[], barred: string) => names.filter((name) => name !== barred);

function placeFormula(
	section: PlacedFormula["section"],
	parent: string,
	name: string,
	formula: Formula,
): PlacedFormula {
	return { place: `${parent}.${name}`, name, section, isLimit: false, terms: termsOf(formula), ...SECTIONS[section] };
}

/** Narrows or widens what a formula may read, by its job. */
function fitted(placed: PlacedFormula): PlacedFormula {
	const { name, section, variables, choices } = placed;
	if (placed.isLimit) {
		const obstacles = section === "takeoff" ? OBSTACLE_VARIABLES : [];
		return { ...placed, variables: [...without(variables, "weightKg"), ...obstacles] };
	}
	if (isTakeoffDistance(placed)) return { ...placed, variables: [...variables, "v1Ratio"] };
	// The control speed is that of full thrust, which the crew can always select.
	if (name === "v1MinKt") return { ...placed, variables: without(variables, "tempC") };
	return WIND_LIMITS.some((limit) => limit === name) ? { ...placed, choices: without(choices, "flap") } : placed;
}

function runwayFormulas<Key extends string>(
	section: "takeoff" | "landing",
	tables: (RunwayTables & { [key in NoInfer<Key>]?: Formula }) | undefined,
	keys: readonly Key[],
): PlacedFormula[] {
	if (!tables) return [];
	const figures = [...WIND_LIMITS, ...keys].flatMap((key) => {
		const formula: Formula | undefined = tables[key];
		return formula === undefined ? [] : placeFormula(section, `tables.${section}`, key, formula);
	});
	const limits = Object.entries(tables.weightLimits).map(([code, formula]) => ({
		...placeFormula(section, `tables.${section}.weightLimits`, code, formula),
		isLimit: true,
	}));
	const outputs = Object.entries(tables.outputs ?? {}).map(([id, { formula }]) => ({
		...placeFormula(section, `tables.${section}.outputs.${id}`, "formula", formula),
		name: `outputs.${id}`,
	}));
	const choices = [...SECTIONS[section].choices, ...Object.keys(tables.options ?? {})];
	return [...figures, ...limits, ...outputs].map((placed) => fitted({ ...placed, choices }));
}

/** Every formula in the file. */
export function listFormulas({ tables = {}, loading }: DatabaseFile): PlacedFormula[] {
	return [
		...Object.entries(tables.derived ?? {}).map(([name, formula]) =>
			placeFormula("derived", "tables.derived", name, formula),
		),
		...runwayFormulas("takeoff", tables.takeoff, [...TAKEOFF_FIGURES, ...TAKEOFF_DISTANCES]),
		...runwayFormulas("landing", tables.landing, LANDING_FIGURES),
		...(loading?.trim === undefined ? [] : [placeFormula("trim", "loading", "trim", loading.trim)]),
	];
}
