import type { Curve, Envelope, LoadingData } from "@/contract/database";

import { LIMITS } from "./airframe";
import { roundTo } from "./tabulate";

const TRIM_WEIGHTS_KG = [LIMITS.minKg, LIMITS.maxTakeoffKg];
const TRIM_MAC_PCT = [5, 38];

const trimUnits = (weightKg: number, macPct: number) => roundTo(5.3 + weightKg / 20_000 - 0.16 * macPct, 2);

export const STANDARD_DENSITY = 0.8;

// The swept wings fill first and move the CG aft; above 7,600 kg the centre tank brings it forward again.
const STANDARD_FUEL_INDEX: Curve = [
	[0, 0],
	[2000, -0.6],
	[4000, 0.2],
	[6000, 2.6],
	[7600, 6.2],
	[10_000, 3.1],
	[14_000, -2.4],
	[20_400, -11.2],
];

/** The same volumes in the same places. */
function fuelIndexAt(density: number): Curve {
	const scale = density / STANDARD_DENSITY;
	return STANDARD_FUEL_INDEX.map(([kg, index]) => [Math.round(kg * scale), roundTo(index * scale, 2)]);
}

export const LOADING = {
	index: { referenceArmM: 17.2, constant: 1000, offset: 50 },
	mac: { leadingEdgeM: 16.2, lengthM: 4 },
	crew: [
		{ id: "deck", label: "Flight deck", inDow: 2, least: 2, seats: 4, massKg: 85, armM: 2.4 },
		{ id: "cabin", label: "Cabin crew", inDow: 4, seats: 6, massKg: 75, indexPerKg: 0.0128 },
	],
	options: {
		pantry: {
			label: "Pantry",
			default: "A",
			values: [
				{ id: "A", label: "A", massKg: 0, index: 0 },
				{ id: "B", label: "B", massKg: 280, index: 1.4 },
				{ id: "ferry", label: "Ferry", massKg: -450, index: -1.8 },
			],
		},
		water: {
			label: "Water",
			default: "full",
			values: [
				{ id: "full", label: "Full", massKg: 0, index: 0 },
				{ id: "half", label: "Half", massKg: -100, index: -1.1 },
			],
		},
	},
	passengerMassKg: { adult: 84, male: 88, female: 70, child: 35, infant: 0 },
	bagMassKg: 15,
	zones: [
		{ id: "A", armM: 9.6, seats: 54 },
		{ id: "B", armM: 17.4, seats: 66 },
		{ id: "C", armM: 25, seats: 60 },
	],
	holds: [
		{ id: "1", armM: 8, maxKg: 1100 },
		{ id: "2", armM: 11.4, maxKg: 2400 },
		{ id: "3", armM: 22.8, maxKg: 3000 },
		{ id: "4", indexPerKg: 0.0094, maxKg: 1500 },
	],
	holdGroups: [{ holds: ["1", "2"], maxKg: 3200 }],
	fuelByDensity: [0.76, STANDARD_DENSITY, 0.84].map((density) => ({ density, index: fuelIndexAt(density) })),
	trim: [
		{
			axes: [
				{ of: "weightKg", points: TRIM_WEIGHTS_KG },
				{ of: "macPct", points: TRIM_MAC_PCT },
			],
			values: TRIM_WEIGHTS_KG.map((weightKg) => TRIM_MAC_PCT.map((macPct) => trimUnits(weightKg, macPct))),
		},
	],
	lastMinuteChangeMaxKg: 500,
} satisfies LoadingData;

function indexAt(weightKg: number, macPct: number): number {
	const { index, mac } = LOADING;
	const armM = mac.leadingEdgeM + (macPct / 100) * mac.lengthM;
	return roundTo(index.offset + (weightKg * (armM - index.referenceArmM)) / index.constant, 1);
}

/** An edge of an envelope, from its corners as %MAC by weight. */
const edge = (corners: Record<number, number>): Curve =>
	Object.entries(corners).map(([weightKg, macPct]) => [Number(weightKg), indexAt(Number(weightKg), macPct)]);

const { minKg, maxZeroFuelKg, maxLandingKg, maxTakeoffKg } = LIMITS;

export const ENVELOPE: Envelope = {
	unit: "index",
	zeroFuel: {
		forward: edge({ [minKg]: 12, [maxZeroFuelKg]: 12 }),
		aft: edge({ [minKg]: 28, 50_000: 31, [maxZeroFuelKg]: 32 }),
	},
	takeoff: {
		forward: edge({ [minKg]: 11, 66_000: 11, 74_000: 13, [maxTakeoffKg]: 17 }),
		aft: edge({ [minKg]: 27, 54_000: 32.5, 72_000: 34, [maxTakeoffKg]: 29 }),
	},
	landing: {
		forward: edge({ [minKg]: 10.5, [maxLandingKg]: 10.5 }),
		aft: edge({ [minKg]: 29, 52_000: 33, [maxLandingKg]: 34 }),
	},
	inFlight: {
		forward: edge({ [minKg]: 9, 66_000: 9, 74_000: 11, [maxTakeoffKg]: 15 }),
		aft: edge({ [minKg]: 30, 52_000: 34, 72_000: 35.5, [maxTakeoffKg]: 31 }),
	},
};
