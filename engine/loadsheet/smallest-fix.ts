import type { BlockReason, LoadsheetInput, LoadsheetResult } from "@/contract/loadsheet";
import type { LoadChange } from "@/contract/records/loadsheet";
import { isRefusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { exceeds, sum } from "../numbers";

import { type Balance, edgeAt } from "./balance";
import { weighAndBalance } from "./calculate";
import { ENVELOPE_PHASES } from "./curve";
import { lapShortages } from "./laps";
import { changeLoad } from "./load-changes";
import { holdRoutes, type Route, seatRoutes } from "./smallest-fix-routes";
import { balancedWindow, bisect, type IndexWindow, lacksTrim } from "./smallest-fix-window";

/** One instruction: what is taken from one hold or zone, and where it goes. With no `to`, it is offloaded. */
export type Fix = { taken: LoadChange[]; to?: string; massKg: number; input: LoadsheetInput };

type Search = { balance: Balance; sheet: LoadsheetResult; reasonsOf: (input: LoadsheetInput) => BlockReason[] };

/** An estimate must never pass a load that clears a limit only by the engine's allowance for noise. */
const SLACK_KG = 0.001;
/** Enough to come within a kg in any hold. */
const OFFLOAD_HALVINGS = 16;

const massOf = (taken: LoadChange[]) => sum(taken.map(({ massKg }) => massKg));

function carryOut({ balance, sheet }: Search, { to }: Route, taken: LoadChange[]): Fix {
	const off = taken.map((line) => ({ ...line, massKg: -line.massKg, ...(line.count && { count: -line.count }) }));
	const on = to === undefined ? [] : taken.map((line) => ({ ...line, ["hold" in line ? "hold" : "zone"]: to }));
	return { taken, to, massKg: massOf(taken), input: changeLoad(balance.loading, sheet.input, [...off, ...on]) };
}

/** No less along this route can clear a reason that is not the CG's or the trim's. `Infinity` when nothing can. */
function kgToClear(reason: BlockReason, { source, to }: Route): number {
	if ("by" in reason || reason.code === "TRIM") return 0;
	if (reason.code === "ZONE_SEATS") {
		return source.personKg && reason.zone === source.id ? reason.overSeats * source.personKg : Infinity;
	}
	if (reason.code === "HOLD_MAX") {
		const leaves = !source.personKg && reason.holds.includes(source.id) && !(to && reason.holds.includes(to));
		return leaves ? reason.overKg : Infinity;
	}
	if (to !== undefined || reason.code === "FUEL_MAX") return Infinity;
	if ("byKg" in reason) return reason.side === "above" ? reason.byKg : Infinity;
	return "overKg" in reason ? reason.overKg : Infinity;
}

/** Of equal fixes, the one that leaves most margin on a broken CG limit wins, or else the one that shifts it least. */
function byPreference({ reasons }: LoadsheetResult) {
	const sign = reasons.some((reason) => "by" in reason) ? -1 : 1;
	return (a: Route, b: Route) => sign * (Math.abs(a.indexPerKg) - Math.abs(b.indexPerKg));
}

/** What must go along a route to bring the index into the window, or nothing if no amount does. */
function takeInto({ least, most }: IndexWindow, route: Route, reasons: BlockReason[]) {
	const { indexPerKg, mostKg, source } = route;
	const shift = least > 0 ? least : Math.min(0, most);
	let neededKg = shift === 0 ? 0 : shift * indexPerKg > 0 ? shift / indexPerKg : Infinity;
	for (const reason of reasons) neededKg = Math.max(neededKg, kgToClear(reason, route));
	if (neededKg - SLACK_KG > mostKg) return undefined;
	const taken = source.take(neededKg - SLACK_KG);
	const massKg = massOf(taken);
	const overshoots = exceeds(massKg * indexPerKg, most) || exceeds(least, massKg * indexPerKg);
	return overshoots || exceeds(massKg, mostKg) ? undefined : { route, taken, size: massKg / (source.personKg ?? 1) };
}

/** The fewest kg, or passengers. The whole calculation has the last word, and mostly agrees at the first try. */
function shortestMove(search: Search, routes: Route[], window: IndexWindow): Fix | undefined {
	const preference = byPreference(search.sheet);
	const moves = routes
		.flatMap((route) => takeInto(window, route, search.sheet.reasons) ?? [])
		.sort((a, b) => Number(exceeds(a.size, b.size)) - Number(exceeds(b.size, a.size)) || preference(a.route, b.route));
	for (const { route, taken } of moves) {
		const fix = carryOut(search, route, taken);
		if (search.reasonsOf(fix.input).length === 0) return fix;
	}
}

function windowOf({ sheet: { phases, indexZfw, input }, reasonsOf }: Search) {
	const { limits } = phases.zeroFuel;
	if (!limits) return undefined;
	const widest = { least: limits.forward.index - indexZfw, most: limits.aft.index - indexZfw };
	return balancedWindow(widest, (shift) => reasonsOf({ ...input, doi: input.doi + shift }));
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

/** No smaller offload can clear these reasons. */
function kgToOffload(reasons: BlockReason[], route: Route, edgeSlope: number): number {
	const amounts = reasons.map((reason) => {
		if (!("by" in reason)) return kgToClear(reason, route);
		const gain = (reason.side === "forward" ? route.indexPerKg : -route.indexPerKg) + edgeSlope;
		return gain > 0 ? reason.by.index / gain : Infinity;
	});
	return Math.max(3 * SLACK_KG, ...amounts) - SLACK_KG;
}

/** Each try's reasons say how much more to take, so a hold needs a handful of whole calculations. */
function shortestOffload(search: Search, routes: Route[]): Fix | undefined {
	const { balance, sheet, reasonsOf } = search;
	const edgeSlope = steepestEdge(balance);
	let best: Fix | undefined;
	for (const route of [...routes].sort(byPreference(sheet))) {
		const offload = (kg: number) => carryOut(search, route, route.source.take(kg));
		const hasTrim = (kg: number) => !lacksTrim(reasonsOf(offload(kg).input));
		for (let kg = kgToOffload(sheet.reasons, route, edgeSlope); kg <= route.mostKg;) {
			const fix = offload(kg);
			if (best && !exceeds(best.massKg, fix.massKg)) break;
			const reasons = reasonsOf(fix.input);
			if (reasons.length === 0) best = fix;
			kg = fix.massKg + kgToOffload(reasons, route, edgeSlope);
			// The trim's reason alone does not say how far there is to go.
			if (reasons.length !== 1 || !lacksTrim(reasons)) continue;
			const mostKg = Math.min(route.mostKg, best?.massKg ?? Infinity);
			kg = hasTrim(mostKg) ? Math.max(kg, bisect(fix.massKg, mostKg, hasTrim, OFFLOAD_HALVINGS)) : Infinity;
		}
	}
	return best;
}

/**
 * The least single change that clears every block: a hold's load moved, else passengers reseated, else an offload.
 * It never touches the fuel or the crew. `undefined` when there is none, or nothing to clear.
 */
export function smallestFix(database: Database, sheet: LoadsheetResult, stepKg: number): Fix | undefined {
	const { loading, envelope } = database.file;
	if (!loading || !envelope || sheet.reasons.length === 0 || lapShortages(sheet).length > 0) return undefined;
	function reasonsOf(input: LoadsheetInput) {
		const tried = weighAndBalance(database, input);
		return isRefusal(tried) ? sheet.reasons : tried.reasons;
	}
	const search = { balance: { loading, envelope }, sheet, reasonsOf };
	const { moves, offloads } = holdRoutes(loading, sheet, stepKg);
	const window = windowOf(search);
	const move =
		window && (shortestMove(search, moves, window) ?? shortestMove(search, seatRoutes(loading, sheet), window));
	return move ?? shortestOffload(search, offloads);
}
