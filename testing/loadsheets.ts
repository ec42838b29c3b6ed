import fc from "fast-check";

import { calculateLoadsheet, loadDatabase } from "@/engine";
import { LIMITS } from "@/sample/aircraft/airframe";
import { ENVELOPE, LOADING } from "@/sample/aircraft/loading";

import { withManyHolds } from "./loadsheet-places";
import { withSeatRows } from "./seat-rows";

/** The sample aircraft's loading data alone. */
export const LOADING_FILE = {
	...{ format: 2, typeCode: "TN18", version: "1", title: "Loading only", forFlight: false },
	...{ limits: LIMITS, loading: LOADING, envelope: ENVELOPE },
};

export const ROW_BY_ROW = withSeatRows(LOADING_FILE).loading;

export const MANY_PLACES = withManyHolds(ROW_BY_ROW);

const edge = (...corners) => corners.map(([tonnes, macPct]) => [tonnes * 1000, macPct]);
const inMac = (topT) => ({ forward: edge([40, 14], [55, 11], [topT, 16]), aft: edge([40, 26], [58, 33], [topT, 29]) });

/** An envelope whose edges are straight in %MAC. */
export const MAC_ENVELOPE = {
	unit: "macPct",
	zeroFuel: inMac(62),
	takeoff: inMac(78),
	landing: inMac(66),
	inFlight: inMac(78),
};

export function loadingDatabase(change = {}) {
	const loaded = loadDatabase({ ...LOADING_FILE, ...change });
	if (!loaded.ok) throw new Error(loaded.problems.join("\n"));
	return loaded.database;
}

/** ZFW 57,400, TOW 64,200 and LW 61,200 kg, within every limit. */
const ORDINARY_INPUT = {
	...{
		dow: 42_300,
		doi: 41.5,
		crew: { deck: 2, cabin: 4 },
		paxByZone: [45, 55, 50],
		cargoByHoldKg: [400, 800, 1000, 300],
	},
	...{ blockFuelKg: 7000, taxiFuelKg: 200, tripFuelKg: 3000, fuelDensity: 0.8 },
};

export const sheetWith = (change = {}, database = loadingDatabase()) =>
	calculateLoadsheet(database, { ...ORDINARY_INPUT, ...change });

/** Loads up to a little over each capacity, with cargo and fuel in whole units of `unitKg`. */
export function anyInput({ zones, holds }, unitKg = 1) {
	const mass = (min, max) =>
		fc
			.noBias(fc.integer({ min: Math.round(min / unitKg), max: Math.round(max / unitKg) }))
			.map((units) => units * unitKg);
	const split = (maxKg) => {
		const part = mass(0, maxKg / 4);
		const parts = { bags: fc.nat(Math.floor(maxKg / 40)), baggage: part, cargo: part, mail: part, ballast: part };
		return fc.record(parts, { requiredKeys: [] });
	};
	const people = ({ seats }) =>
		fc
			.record({ adult: fc.noBias(fc.nat(seats)), child: fc.nat(Math.floor(seats / 10)), infant: fc.nat(1) })
			.map((zone) => ({ ...zone, infant: Math.min(zone.infant, zone.adult) }));
	return fc.record({
		dow: fc.integer({ min: 41_000, max: 47_000 }),
		doi: fc.noBias(fc.integer({ min: 20, max: 65 })),
		crew: fc.record({ deck: fc.integer({ min: 2, max: 4 }), cabin: fc.nat(6) }),
		options: fc.record({ pantry: fc.constantFrom("A", "B", "ferry"), water: fc.constantFrom("full", "half") }),
		fuelDensity: fc.constantFrom(0.77, 0.8, 0.83),
		paxByZone: fc.tuple(...zones.map(people)),
		cargoByHoldKg: fc.tuple(
			...holds.map(({ maxKg }) => fc.oneof(fc.constant(0), mass(0, maxKg * 1.05), mass(0, maxKg), split(maxKg))),
		),
		blockFuelKg: mass(6000, 19_000),
		taxiFuelKg: mass(0, 400),
		tripFuelKg: mass(2000, 5000),
	});
}
