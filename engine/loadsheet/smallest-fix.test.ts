import fc from "fast-check";

import { anyInput, loadingDatabase, MAC_ENVELOPE, ROW_BY_ROW, sheetWith } from "@/testing/loadsheets";

import { calculateLoadsheet } from "./calculate";
import { changeLoad } from "./load-changes";
import { smallestFix } from "./smallest-fix";

const database = loadingDatabase();
const fixOf = (change, within = database) => smallestFix(within, sheetWith(change, within), 10);

/** The sheet after so many steps of an instruction, or a refusal once there is nothing left to move. */
function after(within, input, { from, to, category }, steps) {
	const line = (id, count) => (category ? { zone: id, category, count } : { hold: id, massKg: count * 10 });
	const lines = [line(from, -steps), ...(to ? [line(to, steps)] : [])];
	return calculateLoadsheet(within, changeLoad(within.file.loading, input, lines));
}

/** Tries every step of every instruction, kind by kind. */
function byBruteForce(within, input) {
	const { zones, holds } = within.file.loading;
	const pairs = (places) => places.flatMap(({ id }) => places.map((to) => ({ from: id, to: to.id })));
	const kinds = {
		move: pairs(holds),
		reseat: ["adult", "child"].flatMap((category) => pairs(zones).map((pair) => ({ ...pair, category }))),
		offload: holds.map(({ id }) => ({ from: id })),
	};
	for (const [kind, routes] of Object.entries(kinds)) {
		let open = routes.filter(({ from, to }) => from !== to);
		for (let steps = 1; open.length > 0; steps++) {
			const sheets = open.map((route) => after(within, input, route, steps));
			if (sheets.some(({ blocks }) => blocks?.length === 0)) return { kind, steps };
			open = open.filter((_, at) => !sheets[at].refused);
		}
	}
}

const kindOf = ({ to, category }) => (category ? "reseat" : to ? "move" : "offload");

test("moves cargo first, by the longest lever", () => {
	expect(fixOf({ cargoByHoldKg: [0, 0, 3000, 1500] })).toMatchObject({ from: "4", to: "1", massKg: 600 });
});

test("takes an overfull hold's excess to the nearest hold with room", () => {
	expect(fixOf({ cargoByHoldKg: [1101, 0, 1000, 300] })).toMatchObject({ from: "1", to: "2", massKg: 10 });
	expect(fixOf({ cargoByHoldKg: [1000, 2300, 1000, 300] })).toMatchObject({ from: "2", to: "3", massKg: 100 });
});

test("reseats passengers when no cargo can be moved", () => {
	const fix = fixOf({ paxByZone: [0, 30, 60], cargoByHoldKg: [0, 0, 0, 0] });
	expect(fix).toMatchObject({ from: "C", to: "A", category: "adult" });
	expect(fixOf({ paxByZone: [45, 68, 50] })).toMatchObject({ from: "B", steps: 2 });
});

test("offloads for weight, and leaves the fuel alone", () => {
	const fix = fixOf({ maxTakeoffKg: 63_995 });
	expect(fix).toMatchObject({ to: undefined, massKg: 210, input: { blockFuelKg: 7000, tripFuelKg: 3000 } });
});

test("has none for a sound sheet, for fuel, or when one instruction is not enough", () => {
	expect(fixOf({})).toBeUndefined();
	expect(fixOf({ tripFuelKg: 7000 })).toBeUndefined();
	expect(fixOf({ paxByZone: [55, 55, 50], cargoByHoldKg: [1200, 800, 1000, 300] })).toBeUndefined();
});

describe.each([
	["three zones", database, 15],
	["an envelope in %MAC", loadingDatabase({ envelope: MAC_ENVELOPE }), 3],
	["28 seat rows", loadingDatabase({ loading: ROW_BY_ROW }), 2],
])("with %s", (_, within, searches) => {
	const blocked = anyInput(within.file.loading)
		.map((input) => calculateLoadsheet(within, input))
		.filter(({ blocks }) => blocks.length > 0);

	test("an applied fix always finalises, and one step less does not", () => {
		const kinds = new Set();
		const holds = fc.property(blocked, (sheet) => {
			const fix = smallestFix(within, sheet, 10);
			if (!fix) return;
			kinds.add(kindOf(fix));
			expect(calculateLoadsheet(within, fix.input).blocks).toEqual([]);
			expect(after(within, sheet.input, fix, fix.steps - 1).blocks).not.toEqual([]);
		});
		fc.assert(holds, { numRuns: 300, endOnFailure: true });
		expect(kinds).toEqual(new Set(["move", "reseat", "offload"]));
	});

	test("it is the one that trying everything finds", () => {
		const agrees = fc.property(blocked, (sheet) => {
			const fix = smallestFix(within, sheet, 10);
			expect(fix && { kind: kindOf(fix), steps: fix.steps }).toEqual(byBruteForce(within, sheet.input));
		});
		fc.assert(agrees, { numRuns: searches, endOnFailure: true });
	});
});
