import { type BlockReason, INFANT, type LoadsheetInput, type LoadsheetResult } from "@/contract/loadsheet";
import { isRefusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { roundDown, roundUp } from "../numbers";

import { type Balance, edgeAt, indexPerKg } from "./balance";
import { calculateLoadsheet } from "./calculate";
import { ENVELOPE_PHASES } from "./curve";
import { changeLoad } from "./load-changes";
import { byCategory } from "./payload";

/** Cargo with no `to` is offloaded. Passengers have a `category`. */
type Route = { from: string; to?: string; category?: string };

/** One instruction for a loader, and the sheet's input once it is carried out. */
export type Fix = Route & { steps: number; massKg: number; input: LoadsheetInput };

/** A way to change the load, a step at a time. */
type Move = Route & { stepKg: number; indexPerStep: number; mostSteps: number };

/** In steps: a skip must never pass a step that clears a limit only by the engine's allowance for noise. */
const SLACK = 0.01;

function cargoMoves({ loading }: Balance, sheet: LoadsheetResult, stepKg: number) {
	const moves: Move[] = [];
	const offloads: Move[] = [];
	loading.holds.forEach((hold, at) => {
		const from = hold.id;
		const mostSteps = roundDown(sheet.holds[at]!.partsKg.cargo / stepKg);
		const removed = -stepKg * indexPerKg(loading, hold);
		offloads.push({ from, stepKg, mostSteps, indexPerStep: removed });
		for (const to of loading.holds.filter(({ id }) => id !== from)) {
			moves.push({ from, to: to.id, stepKg, mostSteps, indexPerStep: removed + stepKg * indexPerKg(loading, to) });
		}
	});
	return { moves, offloads };
}

function seatMoves({ loading }: Balance, { zones, input }: LoadsheetResult): Move[] {
	const vacancies = loading.zones
		.map((zone, at) => ({ id: zone.id, perKg: indexPerKg(loading, zone), free: zone.seats - zones[at]!.seatsTaken }))
		.filter(({ free }) => free > 0);
	const moves: Move[] = [];
	loading.zones.forEach((zone, at) => {
		const from = zone.id;
		for (const [category, count] of Object.entries(byCategory(input.paxByZone[at]!))) {
			if (count === 0 || category === INFANT) continue;
			const stepKg = loading.passengerMassKg[category]!;
			for (const { id: to, perKg, free } of vacancies) {
				if (to === from) continue;
				const mostSteps = Math.min(count, free);
				moves.push({
					from,
					to,
					category,
					stepKg,
					mostSteps,
					indexPerStep: stepKg * (perKg - indexPerKg(loading, zone)),
				});
			}
		}
	});
	return moves;
}

/** The most that any CG limit shifts, in index, for each kg of weight. An edge is steepest at one of its ends. */
function steepestEdge(balance: Balance): number {
	const edges = ENVELOPE_PHASES.flatMap((phase) => Object.values(balance.envelope[phase] ?? {}));
	const slopes = edges.flatMap((edge) =>
		edge.flatMap(([kg]) =>
			[kg - 1, kg + 1].map((nextKg) => Math.abs(edgeAt(balance, edge, nextKg).index - edgeAt(balance, edge, kg).index)),
		),
	);
	return Math.max(...slopes);
}

/** No fewer steps of this move can clear the reason. `Infinity` when none can. */
function stepsToClear(reason: BlockReason, move: Move, edgeSlope: number): number {
	const { from, to, category, stepKg, indexPerStep } = move;
	const lighterKg = to === undefined ? stepKg : 0;
	if ("by" in reason) {
		const gain = (reason.side === "forward" ? indexPerStep : -indexPerStep) + edgeSlope * lighterKg;
		return gain > 0 ? reason.by.index / gain : Infinity;
	}
	if ("byKg" in reason) return reason.side === "above" ? reason.byKg / lighterKg : Infinity;
	switch (reason.code) {
		case "HOLD_MAX": {
			const leaves = !category && reason.holds.includes(from) && !(to && reason.holds.includes(to));
			return leaves ? reason.overKg / stepKg : Infinity;
		}
		case "ZONE_SEATS":
			return category && reason.zone === from ? reason.overSeats : Infinity;
		case "TRIM":
			return 1;
		case "CREW_SEATS":
		case "FUEL_MAX":
		case "FUEL_PLAN":
			return Infinity;
		default:
			return reason.overKg / lighterKg;
	}
}

function stepsToClearAll(reasons: BlockReason[], move: Move, edgeSlope: number): number {
	let steps = 1;
	for (const reason of reasons) steps = Math.max(steps, stepsToClear(reason, move, edgeSlope));
	return roundUp(steps - SLACK);
}

function carryOut({ loading }: Balance, input: LoadsheetInput, move: Move, steps: number): Fix {
	const { from, to, category } = move;
	const massKg = steps * move.stepKg;
	const change = (id: string, sign: number) =>
		category ? { zone: id, category, count: sign * steps, massKg: sign * massKg } : { hold: id, massKg: sign * massKg };
	const changes = to === undefined ? [change(from, -1)] : [change(from, -1), change(to, 1)];
	return { from, to, category, steps, massKg, input: changeLoad(loading, input, changes) };
}

/** Each try's reasons say how many steps to skip, so a search takes a handful of whole calculations. */
function shortest(database: Database, balance: Balance, sheet: LoadsheetResult, moves: Move[], edgeSlope: number) {
	// Of equal moves, take the one that leaves most margin on a broken CG limit, or else that shifts the CG least.
	const preference = sheet.reasons.some((reason) => "by" in reason) ? -1 : 1;
	const promising = moves
		.map((move) => ({ move, first: stepsToClearAll(sheet.reasons, move, edgeSlope) }))
		.filter(({ move, first }) => first <= move.mostSteps)
		.sort((a, b) => preference * (Math.abs(a.move.indexPerStep) - Math.abs(b.move.indexPerStep)));

	let best: Fix | undefined;
	for (const { move, first } of promising) {
		for (let steps = first; steps <= move.mostSteps && steps < (best?.steps ?? Infinity);) {
			const fix = carryOut(balance, sheet.input, move, steps);
			const tried = calculateLoadsheet(database, fix.input);
			if (isRefusal(tried)) break;
			if (tried.reasons.length === 0) best = fix;
			else steps += stepsToClearAll(tried.reasons, move, edgeSlope);
		}
	}
	return best;
}

/**
 * The least single change that clears every block: cargo moved, else passengers reseated, else cargo offloaded.
 * It never touches the fuel. `undefined` when there is none, or nothing to clear.
 */
export function smallestFix(database: Database, sheet: LoadsheetResult, cargoStepKg: number): Fix | undefined {
	const { loading, envelope } = database.file;
	if (!loading || !envelope || sheet.reasons.length === 0) return undefined;
	const balance = { loading, envelope };
	const cargo = cargoMoves(balance, sheet, cargoStepKg);
	return (
		shortest(database, balance, sheet, cargo.moves, 0) ??
		shortest(database, balance, sheet, seatMoves(balance, sheet), 0) ??
		shortest(database, balance, sheet, cargo.offloads, steepestEdge(balance))
	);
}
