import type { Conditions } from "@/contract/conditions";
import type { DatabaseFile, RunwayTables } from "@/contract/database";
import { isRefusal } from "@/contract/refusal";
import type { AnswerChange } from "@/contract/review";

import type { Database } from "../database/database";
import { calculateLanding } from "../landing/calculate";
import { fillOptions } from "../options";
import { calculateTakeoff } from "../takeoff/calculate";

import { usualOptions } from "./tables";

const LENGTHS_M = [1600, 2000, 2400, 2800, 3200, 3600, 4000];
const ELEVATIONS_FT = [0, 2000, 5000];
const OATS_C = [-10, 15, 30, 40];
const WINDS_KT = [-10, 0, 20];
const SURFACES = [
	{ condition: "dry" },
	{ condition: "wet" },
	{ condition: "contaminated", contaminant: "slush", depthMm: 6 },
	{ condition: "contaminated", contaminant: "compactSnow" },
] as const;

type Question = { words: string; input: Conditions };

/** Every field, height, temperature and surface at each flap. Wind, weight and one other option or defect take turns. */
function spread(file: DatabaseFile, section: RunwayTables, maxKg: number): Question[] {
	const usual = usualOptions(section.options);
	const variations = [
		...Object.entries(section.options ?? {}).flatMap(([id, { values }]) =>
			values
				.filter((value) => value.id !== usual[id])
				.map((value) => ({ words: `${id} ${value.id}`, options: { [id]: value.id }, melPenalties: [] })),
		),
		...Object.keys(file.penalties ?? {}).map((code) => ({ words: code, options: {}, melPenalties: [code] })),
	];
	const days = section.flaps.flatMap((flap) =>
		SURFACES.flatMap((surface) =>
			LENGTHS_M.flatMap((lengthM) =>
				ELEVATIONS_FT.flatMap((elevationFt) => OATS_C.map((oatC) => ({ flap, surface, lengthM, elevationFt, oatC }))),
			),
		),
	);
	return days.flatMap(({ flap, surface, lengthM, elevationFt, oatC }, turn) => {
		const ask = (windKt: number, share: number, variation?: (typeof variations)[number]): Question => {
			const weightKg = Math.round((maxKg * share) / 100) * 100;
			const runway = { headingDeg: 90, toraM: lengthM, todaM: lengthM, asdaM: lengthM, ldaM: lengthM, slopePct: 0 };
			const state = "contaminant" in surface ? surface.contaminant : surface.condition;
			const words = [
				`flap ${flap}`,
				`${lengthM} m ${state}`,
				`${elevationFt} ft`,
				`${oatC} °C`,
				`wind ${windKt} kt`,
				`${weightKg} kg`,
				...(variation ? [variation.words] : []),
			];
			const air = { elevationFt, oatC, qnhHpa: 1013.25, windDir: windKt < 0 ? 270 : 90, windKt: Math.abs(windKt) };
			const aircraft = {
				flap,
				weightKg,
				options: { ...usual, ...variation?.options },
				melPenalties: variation?.melPenalties ?? [],
			};
			return { words: words.join(", "), input: { runway, ...air, ...surface, ...aircraft } };
		};
		return [
			ask(0, 0.85),
			ask(WINDS_KT[turn % WINDS_KT.length]!, turn % 5 < 2 ? 0.75 : 0.95, variations[turn % variations.length]),
		];
	});
}

/** An answer's figures, each with the way in which a change is less cautious: 1 for up, -1 for down. */
type Figures = Record<string, [value: number | null, bolder: 1 | -1]>;

function takeoffFigures(database: Database, input: Conditions): Figures {
	const result = calculateTakeoff(database, input);
	if (isRefusal(result)) return {};
	return {
		"takeoff limit weight, kg": [result.limitWeightKg, 1],
		"assumed temperature, °C": [result.assumedTempC, 1],
		"VR, kt": [result.vr, -1],
		"V2, kt": [result.v2, -1],
	};
}

function landingFigures(database: Database, input: Conditions): Figures {
	const result = calculateLanding(database, input);
	if (isRefusal(result)) return {};
	return {
		"landing limit weight, kg": [result.maxWeightKg, 1],
		"VREF, kt": [result.vref, -1],
		...Object.fromEntries(
			result.distances.map(({ label, meters }) => [`landing distance with ${label}, m`, [meters, -1]]),
		),
	};
}

function compare(conditions: string, before: Figures, after: Figures): AnswerChange[] {
	return Object.entries({ ...before, ...after }).flatMap(([figure, [, bolder]]) => {
		const [from, to] = [before[figure]?.[0] ?? null, after[figure]?.[0] ?? null];
		// A figure where there was none allows what was not allowed.
		const lessCautious = to !== null && (from === null || (to - from) * bolder > 0);
		return from === to ? [] : [{ conditions, figure, from, to, lessCautious }];
	});
}

/** A share of the figure, or of a hundred for a temperature. One that came or went counts least. */
const sizeOf = ({ from, to }: AnswerChange) =>
	from === null || to === null ? 0 : Math.abs(to - from) / Math.max(from, 100);

/** The takeoff and landing figures that differ over a spread of conditions: the less cautious first, then by size. */
export function compareAnswers(earlier: Database, later: Database) {
	const { tables, limits } = later.file;
	const kinds = [
		{ kind: "takeoff", maxKg: limits.maxTakeoffKg, figuresOf: takeoffFigures },
		{ kind: "landing", maxKg: limits.maxLandingKg, figuresOf: landingFigures },
	] as const;
	const compared = kinds.flatMap(({ kind, maxKg, figuresOf }) => {
		const section = tables?.[kind];
		const earlierOptions = earlier.file.tables?.[kind]?.options;
		return (section ? spread(later.file, section, maxKg) : []).map(({ words, input }) => {
			// An option that is new, or gone, stands at its usual value in the one that has it.
			const options = { ...usualOptions(earlierOptions), ...fillOptions(earlierOptions, input.options) };
			return compare(words, figuresOf(earlier, { ...input, options }), figuresOf(later, input));
		});
	});
	const changes = compared
		.flat()
		.sort((a, b) => Number(b.lessCautious) - Number(a.lessCautious) || sizeOf(b) - sizeOf(a));
	return { compared: compared.length, changes };
}
