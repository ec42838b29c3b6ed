import fc from "fast-check";

import { smallDatabase } from "@/testing/small-database";

import { burnPath, calculateLoadsheet, envelopeOutlines } from "..";

const database = smallDatabase();
const KG_PER_LB = 0.45359237;
const LOAD = { dow: 42_000, doi: 50, crew: { crew: 5 }, paxByZone: [50, 50], cargoByHoldKg: [1000, 1000] };
const FUEL = { blockFuelKg: 12_200, taxiFuelKg: 200, tripFuelKg: 3500 };
const sheet = (changes = {}, on = database) => calculateLoadsheet(on, { ...LOAD, ...FUEL, ...changes });

const inMacPct = smallDatabase(({ envelope }) => {
	envelope.unit = "macPct";
	for (const phase of ["zeroFuel", "takeoff", "landing", "inFlight"]) {
		for (const point of envelope[phase].forward) point[1] = 15;
		for (const point of envelope[phase].aft) point[1] = 33;
	}
});

test("an ordinary load", () => {
	expect(sheet()).toMatchObject({
		zfw: 52_000,
		rampKg: 64_200,
		tow: 64_000,
		lw: 60_500,
		cgZfw: 25,
		trim: 3,
		blocks: [],
	});
	expect(sheet()).toMatchObject({ underloadKg: 5500, limiting: "LW", trafficLoadKg: 10_000 });
});

test("the landing index comes from the fuel on board, not the fuel burnt", () => {
	expect(sheet().indexLw).toBeCloseTo(50 + (8 * 3500) / 6000);
});

test("children and crew move both mass and index, and an infant takes no seat", () => {
	expect(sheet({ paxByZone: [50, { child: 50 }] })).toMatchObject({ zfw: 50_000, indexZfw: 40 });
	expect(sheet({ crew: { crew: 6 } })).toMatchObject({ zfw: 52_080, indexZfw: 48.8 });
	expect(sheet({ paxByZone: [80, { adult: 80, infant: 3 }], tripFuelKg: 9000 }).blocks).toEqual([]);
});

test("a hold's limit is compared unrounded, and never clamps", () => {
	const hold = (lb) => sheet({ cargoByHoldKg: [lb * KG_PER_LB, 2500] });
	expect(hold(7000).blocks).toEqual([]);
	expect(hold(7600).reasons).toEqual([{ code: "HOLD_MAX", holds: ["1"], maxKg: 3402, overKg: expect.closeTo(45.3) }]);
});

test("a CG on its limit is inside, and one a thousandth past it is not", () => {
	expect(sheet({ doi: 30 }).blocks).toEqual([]);
	expect(sheet({ doi: 29.999 }).reasons[0]).toMatchObject({
		code: "ZFW_CG",
		side: "forward",
		by: { index: expect.closeTo(0.001, 6) },
	});
});

test.each([
	[{ doi: 65 }, { code: "BURN_CG", side: "aft", fuelKg: 6000, by: { index: 1 } }],
	[{ maxTakeoffKg: 63_000 }, { code: "TOW_MAX", overKg: 1000 }],
	[
		{ paxByZone: [81, 79], tripFuelKg: 9000 },
		{ code: "ZONE_SEATS", zone: "A", overSeats: 1 },
	],
	[{ cargoByHoldKg: [3300, 3300] }, { code: "HOLD_MAX", holds: ["1", "2"], overKg: 100 }],
	[
		{ blockFuelKg: 18_001, tripFuelKg: 9000 },
		{ code: "FUEL_MAX", overKg: 1 },
	],
	[{ tripFuelKg: 12_000 }, { code: "FUEL_PLAN", shortKg: 0 }],
])("%j has one block", (changes, reason) => expect(sheet(changes).reasons).toMatchObject([reason]));

test("every reason is given at once", () => {
	const blocks = ["ZFW_MAX", "RAMP_MAX", "TOW_MAX", "LW_MAX", "ZFW_CG", "TOW_CG", "LW_CG", "BURN_CG", "TRIM"];
	expect(sheet({ dow: 57_000, doi: 120 }).blocks).toEqual(blocks);
});

test("impossible fuel leaves the figures with fuel empty", () => {
	expect(sheet({ tripFuelKg: 13_000 })).toMatchObject({
		cgTow: null,
		indexLw: null,
		trim: null,
		phases: { takeoff: { inside: null } },
	});
});

test.each([
	[{ paxByZone: [50.5, 50] }, { field: "paxByZone.0", reason: "notWhole" }],
	[{ paxByZone: [50, { child: -1 }] }, { field: "paxByZone.1.child", reason: "range" }],
	[{ paxByZone: [50, { pet: 1 }] }, { field: "paxByZone.1.pet", reason: "unknown" }],
	[{ cargoByHoldKg: [0, 0, 500] }, { field: "cargoByHoldKg", reason: "invalid" }],
	[{ cargoByHoldKg: [-1, 0] }, { field: "cargoByHoldKg.0", reason: "range" }],
])("%j cannot be true", (changes, cause) => expect(sheet(changes)).toMatchObject({ refused: "INPUT", ...cause }));

function isInside({ weightKg, macPct }, points) {
	const crossings = points.slice(1).filter((to, at) => {
		const from = points[at];
		const share = (weightKg - from.weightKg) / (to.weightKg - from.weightKg);
		return (
			from.weightKg > weightKg !== to.weightKg > weightKg && macPct < from.macPct + share * (to.macPct - from.macPct)
		);
	});
	return crossings.length % 2 === 1;
}

describe.each([
	["index", database],
	["%MAC", inMacPct],
])("with edges straight in %s", (_, on) => {
	const loads = fc.record({
		dow: fc.oneof(fc.constant(49_999), fc.integer({ min: 31_000, max: 49_999 })),
		doi: fc.noBias(fc.integer({ min: 2000, max: 8000 })).map((hundredths) => hundredths / 100 + 0.001),
	});

	test("a point is drawn inside exactly when it is inside", () => {
		const agrees = (load) => {
			const { zeroFuel } = sheet(load, on).phases;
			expect(isInside(zeroFuel, envelopeOutlines(on, [zeroFuel.weightKg])[0].points)).toBe(zeroFuel.inside);
		};
		fc.assert(fc.property(loads, agrees));
	});

	test("the burn is blocked exactly when its path leaves the envelope", () => {
		const agrees = (load) => {
			const result = sheet(load, on);
			const path = burnPath(on, result);
			const { points } = envelopeOutlines(
				on,
				path.map(({ weightKg }) => weightKg),
			)[3];
			expect([path[0].weightKg, path.at(-1).weightKg]).toEqual([result.tow, result.zfw]);
			expect(path.every((point) => isInside(point, points))).toBe(!result.blocks.includes("BURN_CG"));
		};
		fc.assert(fc.property(loads, agrees));
	});
});
