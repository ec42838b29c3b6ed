import type { Formula, RunwayTables } from "@/contract/database";
import type { Suspect } from "@/contract/review";

import type { Database } from "../database/database";
import { stridesOf } from "../tables/grid";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import { type Choices, isBase } from "../tables/terms";

import { type Finding, type PlacedTable, usualOptions } from "./tables";

/** From the best grip to the worst. Deep contaminants are left out, since their drag can rightly shorten a stop. */
const SURFACES: Choices[] = [
	{ surface: "dry", rwycc: 6 },
	{ surface: "wet", rwycc: 5 },
	...[4, 3, 2].map((rwycc) => ({ surface: "compactSnow", rwycc })),
	{ surface: "ice", rwycc: 1 },
];

/** By how much a worse configuration may win before it is a suspect. A wet takeoff has credits that a dry one lacks. */
const LANDING_SLACK = 0.02;
const TAKEOFF_SLACK = 0.06;

/** Two configurations of one formula, of which `worse` should never give the more generous figure. */
type Rivals = { kind: Suspect["kind"]; name: string; formula: Formula; worse: Choices; better: Choices; slack: number };

const configurations = ({ flaps, options }: RunwayTables): Choices[] =>
	flaps.map((flap) => ({ ...usualOptions(options), flap }));

/** Each surface against every better one, since the one just above it may have no table. */
const surfacePairs = (choices: Choices) =>
	SURFACES.flatMap((surface, at) =>
		SURFACES.slice(0, at)
			.reverse()
			.map((better) => ({
				kind: "surface" as const,
				worse: { ...choices, ...surface },
				better: { ...choices, ...better },
			})),
	);

function listRivals({ file: { tables: { takeoff, landing } = {} } }: Database): Rivals[] {
	const rivals: Rivals[] = [];
	if (takeoff) {
		const [name, formula] = takeoff.asdM ? ["asdM", takeoff.asdM] : ["FIELD", takeoff.weightLimits.FIELD ?? []];
		const pairs = configurations(takeoff).flatMap(surfacePairs);
		rivals.push(...pairs.map((pair) => ({ ...pair, name, formula, slack: TAKEOFF_SLACK })));
	}
	if (landing) {
		const manual = landing.brakings.find((braking) => braking.manual)?.id;
		const pairs = configurations(landing).flatMap((configuration) =>
			landing.brakings.flatMap(({ id }) => {
				const choices = { ...configuration, phase: "inFlight", braking: id };
				const againstManual = SURFACES.map((surface) => ({
					kind: "braking" as const,
					worse: { ...choices, ...surface },
					better: { ...choices, ...surface, braking: manual },
				}));
				return [...againstManual, ...surfacePairs(choices)];
			}),
		);
		rivals.push(
			...pairs.map((pair) => ({ ...pair, name: "distanceM", formula: landing.distanceM, slack: LANDING_SLACK })),
		);
	}
	return rivals;
}

function setOrdinaryDay(tables: TableSet, weightKg: number) {
	for (const zero of [tables.isaDevC, tables.pressureAltFt, tables.windKt, tables.slopePct, tables.depthMm])
		zero.set(0);
	for (const temperature of [tables.oatC, tables.tempC]) temperature.set(15);
	tables.vappAddKt.set(5);
	tables.v1Ratio.set(0.95);
	tables.fieldM.set(2500);
	tables.weightKg.set(weightKg);
}

/** The cell nearest to the last read, in a table that the worse configuration reads and the better does not. */
function cellAtFault(worse: Lookup, better: Lookup, tables: PlacedTable[]) {
	const own = worse.terms.filter((term) => !better.terms.includes(term));
	const table = tables.find(({ term }) => term === (own.find(isBase) ?? own[0]));
	if (!table) return undefined;
	const variables = new Map(worse.axes().map(({ variable }) => [variable.name, variable.value]));
	const strides = stridesOf(table.axes);
	const cell = table.axes.reduce((sum, { of, points }, at) => {
		const distances = points.map((point) => Math.abs(point - variables.get(of)!));
		return sum + distances.indexOf(Math.min(...distances)) * strides[at]!;
	}, 0);
	return { table, cell };
}

/** Where, on an ordinary day, an autobrake beats maximum braking or a worse surface beats a better one. */
export function findBeatenRivals(database: Database, placed: PlacedTable[]): Finding[] {
	const { tables, file } = database;
	const { minKg, maxLandingKg, maxTakeoffKg } = file.limits;
	return listRivals(database).flatMap(({ kind, name, formula, slack, ...choices }) => {
		const worse = tables.select(name, formula, choices.worse);
		const better = tables.select(name, formula, choices.better);
		return [minKg, (minKg + maxLandingKg) / 2, maxLandingKg, maxTakeoffKg].flatMap((weightKg): Finding[] => {
			setOrdinaryDay(tables, weightKg);
			const bound = better.read();
			const figure = worse.read();
			const gain = name === "FIELD" ? figure - bound : bound - figure;
			const fault = gain > slack * bound && cellAtFault(worse, better, placed);
			if (!fault) return [];
			const value = fault.table.cells[fault.cell]!;
			const suggested = fault.table.term.op === "times" ? (value * bound) / figure : value + bound - figure;
			return [{ kind, ...fault, suggested }];
		});
	});
}
