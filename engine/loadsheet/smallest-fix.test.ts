import fc from "fast-check";

import {
	anyInput,
	LOADING_FILE,
	loadingDatabase,
	MAC_ENVELOPE,
	MANY_PLACES,
	ROW_BY_ROW,
	sheetWith,
} from "@/testing/loadsheets";

import { calculateLoadsheet } from "./calculate";
import { isBlocked } from "./laps";
import { changeLoad } from "./load-changes";
import { byPart } from "./payload";
import { smallestFix } from "./smallest-fix";

const database = loadingDatabase();
const fixOf = (change, within = database) => smallestFix(within, sheetWith(change, within), 10);

const trim = [{ axes: [{ of: "macPct", points: [19, 25] }], values: [6, 4] }];
const narrowTrim = loadingDatabase({ loading: { ...LOADING_FILE.loading, trim } });

/** What a loader takes from a hold at each step: 10 kg or a bag, part by part. */
function* holdSteps(hold, load) {
	for (const part of ["cargo", "mail", "ballast", "baggage", "bags"]) {
		const isBags = part === "bags";
		for (let left = byPart(load)[part] ?? 0; left > 0; left -= isBags ? 1 : 10) {
			const massKg = isBags ? 15 : Math.min(10, left);
			yield {
				line: (sign, id = hold) => ({ hold: id, part, massKg: sign * massKg, ...(isBags && { count: sign }) }),
				size: massKg,
			};
		}
	}
}

function* seatSteps(zone, category, seated) {
	for (let left = seated[category]; left > 0; left--) {
		yield { line: (count, id = zone) => ({ zone: id, category, count }), size: 1 };
	}
}

/** Tries every step of every instruction, kind by kind. The size is in kg, or in passengers. */
function byBruteForce(within, input) {
	const { loading } = within.file;
	const { zones, holds } = loading;
	const others = (places, id) => places.map((place) => place.id).filter((to) => to !== id);
	const fromHolds = (targets) =>
		holds.flatMap(({ id }, at) => targets(id).map((to) => [holdSteps(id, input.cargoByHoldKg[at]), to]));
	const kinds = {
		move: fromHolds((id) => others(holds, id)),
		reseat: ["adult", "child"].flatMap((category) =>
			zones.flatMap(({ id }, at) => others(zones, id).map((to) => [seatSteps(id, category, input.paxByZone[at]), to])),
		),
		offload: fromHolds(() => [undefined]),
	};
	for (const [kind, routes] of Object.entries(kinds)) {
		let least = Infinity;
		for (const [steps, to] of routes) {
			let [changed, total] = [input, 0];
			for (const { line, size } of steps) {
				if ((total += size) >= least) break;
				changed = changeLoad(loading, changed, [line(-1), ...(to ? [line(1, to)] : [])]);
				if (!isBlocked(calculateLoadsheet(within, changed))) least = total;
			}
		}
		if (least < Infinity) return { kind, size: least };
	}
}

const kindOf = ({ taken: [{ zone }], to }) => (zone ? "reseat" : to ? "move" : "offload");

test("moves cargo first, by the longest lever", () => {
	expect(fixOf({ cargoByHoldKg: [0, 0, 3000, 1500] })).toMatchObject({ taken: [{ hold: "4", massKg: 600 }], to: "1" });
});

test("takes an overfull hold's excess to the nearest hold with room", () => {
	expect(fixOf({ cargoByHoldKg: [1101, 0, 1000, 300] })).toMatchObject({ taken: [{ hold: "1" }], to: "2", massKg: 10 });
	expect(fixOf({ cargoByHoldKg: [1000, 2300, 1000, 300] })).toMatchObject({ to: "3", massKg: 100 });
});

test("takes a split hold's cargo before its bags, and whole bags", () => {
	const { taken, input } = fixOf({ cargoByHoldKg: [0, 0, 3000, { bags: 80, cargo: 300 }] });
	expect(taken).toEqual([
		{ hold: "4", part: "cargo", massKg: 300 },
		{ hold: "4", part: "bags", count: 20, massKg: 300 },
	]);
	expect(input.cargoByHoldKg).toEqual([{ cargo: 300, bags: 20 }, 0, 3000, { cargo: 0, bags: 60 }]);
});

test("reseats passengers when no cargo can be moved, and leaves each infant a lap", () => {
	const noCargo = { cargoByHoldKg: [0, 0, 0, 0] };
	expect(fixOf({ paxByZone: [0, 30, 60], ...noCargo })).toMatchObject({ taken: [{ zone: "C" }], to: "A" });
	expect(fixOf({ paxByZone: [45, 68, 50] }).taken).toMatchObject([{ zone: "B", count: 2 }]);
	expect(fixOf({ paxByZone: [45, { adult: 68, infant: 67 }, 50] })).toBeUndefined();
});

test("offloads for weight, and leaves the fuel alone", () => {
	const fix = fixOf({ maxTakeoffKg: 63_995 });
	expect(fix).toMatchObject({ to: undefined, massKg: 210, input: { blockFuelKg: 7000, tripFuelKg: 3000 } });
});

test("has none for a sound sheet, for fuel or crew, or when one instruction is not enough", () => {
	expect(fixOf({})).toBeUndefined();
	expect(fixOf({ tripFuelKg: 7000 })).toBeUndefined();
	expect(fixOf({ crew: { deck: 5, cabin: 4 } })).toBeUndefined();
	expect(fixOf({ paxByZone: [55, 55, 50], cargoByHoldKg: [1200, 800, 1000, 300] })).toBeUndefined();
});

describe.each([
	["three zones", database, 12],
	["an envelope in %MAC", loadingDatabase({ envelope: MAC_ENVELOPE }), 3],
	["a trim table narrower than the envelope", narrowTrim, 6],
	["28 seat rows", loadingDatabase({ loading: ROW_BY_ROW }), 2],
	["28 seat rows and 40 holds", loadingDatabase({ loading: MANY_PLACES }), 0],
])("with %s", (_, within, searches) => {
	const blocked = anyInput(within.file.loading)
		.map((input) => calculateLoadsheet(within, input))
		.filter(isBlocked);

	test("an applied fix always finalises", () => {
		const kinds = new Set();
		const holds = fc.property(blocked, (sheet) => {
			const fix = smallestFix(within, sheet, 10);
			if (!fix) return;
			kinds.add(kindOf(fix));
			expect(isBlocked(calculateLoadsheet(within, fix.input))).toBe(false);
		});
		fc.assert(holds, { numRuns: 300, endOnFailure: true });
		expect(kinds).toEqual(new Set(["move", "reseat", "offload"]));
	});

	// With 40 holds, trying everything takes too long.
	if (searches === 0) return;

	test("it is the one that trying everything finds", () => {
		const agrees = fc.property(blocked, (sheet) => {
			const fix = smallestFix(within, sheet, 10);
			const found = fix && { kind: kindOf(fix), size: fix.taken[0].zone ? fix.taken[0].count : fix.massKg };
			expect(found).toEqual(byBruteForce(within, sheet.input));
		});
		fc.assert(agrees, { numRuns: searches, endOnFailure: true });
	});
});
