import { airportFileOf, type Polyline } from "@/contract/airport";

import { drawAirport, type Layout } from "./layout";

/** A loop off a taxiway, as around a terminal. */
const apron = (fromM: number, toM: number, taxiwayM: number, backM: number): Polyline => [
	[fromM, taxiwayM],
	[fromM, backM],
	[toM, backM],
	[toM, taxiwayM],
];

const crossing = (alongM: number, fromM: number, toM: number): Polyline => [
	[alongM, fromM],
	[alongM, toM],
];

const PARIS: Layout = {
	icao: "LFPG",
	name: "Paris Charles de Gaulle",
	elevationFt: 392,
	magVarDeg: 1,
	trueHeadingDeg: 86,
	strips: [
		{
			start: [220, -1580],
			lengthM: 4215,
			widthM: 45,
			slopePct: -0.15,
			taxiwayM: 200,
			links: { T2: 350, T3: 800, T4: 1250, T7: 3000, T8: 3450, T9: 3900 },
			ends: [
				{ ident: "08L", clearwayM: 60, obstacles: [] },
				{ ident: "26R", thresholdM: 600, obstacles: [{ distanceM: 2600, heightFt: 150 }] },
			],
		},
		{
			start: [1140, -1970],
			lengthM: 2700,
			widthM: 60,
			slopePct: -0.2,
			taxiwayM: 190,
			links: { V2: 330, V7: 2370 },
			ends: [
				{ ident: "08R", clearwayM: 60, obstacles: [] },
				{ ident: "26L", clearwayM: 60, obstacles: [] },
			],
		},
		{
			start: [-1540, 1800],
			lengthM: 2700,
			widthM: 60,
			slopePct: 0.15,
			taxiwayM: -190,
			links: { Z2: 330, Z7: 2370 },
			ends: [
				{ ident: "09L", clearwayM: 60, obstacles: [] },
				{ ident: "27R", clearwayM: 60, obstacles: [] },
			],
		},
		{
			start: [-2440, 1410],
			lengthM: 4200,
			widthM: 45,
			slopePct: 0.1,
			taxiwayM: -200,
			links: { K2: 400, K3: 900, K4: 1400, K7: 3000, K8: 3500, K9: 3900 },
			ends: [
				{ ident: "09R", clearwayM: 60, obstacles: [] },
				{ ident: "27L", thresholdM: 600, clearwayM: 60, obstacles: [] },
			],
		},
	],
	lanes: [
		crossing(-1040, 1410, 1610),
		crossing(1060, 1410, 1610),
		crossing(1470, -1780, -1580),
		crossing(3670, -1780, -1580),
		crossing(560, 1210, -1380),
		crossing(1060, 1210, -1380),
		apron(-1540, -300, 1210, 700),
		apron(1700, 3220, -1380, -850),
	],
};

const LONDON: Layout = {
	icao: "EGLL",
	name: "London Heathrow",
	elevationFt: 83,
	magVarDeg: 0,
	trueHeadingDeg: 90,
	strips: [
		{
			start: [-1950, 710],
			lengthM: 3900,
			widthM: 50,
			slopePct: 0,
			taxiwayM: -190,
			links: { A11: 500, A10: 1000, A5: 2850, A4: 3400 },
			ends: [
				{ ident: "09L", thresholdM: 305, obstacles: [{ distanceM: 1800, heightFt: 95 }] },
				{ ident: "27R", clearwayM: 75, obstacles: [] },
			],
		},
		{
			start: [-1770, -710],
			lengthM: 3660,
			widthM: 50,
			slopePct: 0,
			taxiwayM: 190,
			links: { N10: 450, N8: 950, N3: 2760, N2: 3260 },
			ends: [
				{ ident: "09R", thresholdM: 310, obstacles: [{ distanceM: 2400, heightFt: 120 }] },
				{ ident: "27L", obstacles: [] },
			],
		},
	],
	lanes: [-1450, -820, -450, 900, 1490].map((alongM) => crossing(alongM, 520, -520)),
};

/** Both directions have an LDA of exactly 2,500 m, and its variation is wide enough to matter in a crosswind. */
const MIDVALE: Layout = {
	icao: "XMID",
	name: "Midvale (fictional)",
	elevationFt: 240,
	magVarDeg: -12,
	trueHeadingDeg: 48,
	strips: [
		{
			start: [-1250, 0],
			lengthM: 2500,
			widthM: 45,
			slopePct: 0.2,
			taxiwayM: -180,
			links: { B: 300, C: 620, F: 2150 },
			ends: [
				{ ident: "06", clearwayM: 200, stopwayM: 60, obstacles: [] },
				{
					ident: "24",
					clearwayM: 150,
					obstacles: [{ distanceM: 1500, heightFt: 130 }],
					engineOutProcedure: "Straight ahead to 4 DME MID, then turn left to MID and hold.",
					accelerationHeightFt: 1000,
				},
			],
		},
	],
	lanes: [apron(-400, 300, -180, -380)],
};

/** Short, and with no obstacle survey for runway 31. */
const SEAHOLM: Layout = {
	icao: "XSEA",
	name: "Seaholm Island (fictional)",
	elevationFt: 60,
	magVarDeg: 3,
	trueHeadingDeg: 134,
	strips: [
		{
			start: [-850, 0],
			lengthM: 1700,
			widthM: 45,
			slopePct: -0.6,
			taxiwayM: 150,
			links: { B: 220, C: 850 },
			ends: [
				{ ident: "13", clearwayM: 300, obstacles: [] },
				{ ident: "31", thresholdM: 120, stopwayM: 60 },
			],
		},
	],
	lanes: [apron(-200, 200, 150, 300)],
};

/** High, with rising ground beyond runway 35. */
const ALTAMESA: Layout = {
	icao: "XALT",
	name: "Altamesa (fictional)",
	elevationFt: 5600,
	magVarDeg: 8,
	trueHeadingDeg: 179,
	strips: [
		{
			start: [-1850, 0],
			lengthM: 3700,
			widthM: 45,
			slopePct: -0.7,
			taxiwayM: -190,
			links: { A2: 450, A3: 950, A6: 3200 },
			ends: [
				{ ident: "17", clearwayM: 300, stopwayM: 100, obstacles: [] },
				{
					ident: "35",
					engineOutProcedure: "At 2.5 DME ALT turn right, track 120°. Hold at MESAS, right turns, inbound 300°.",
					accelerationHeightFt: 1500,
					obstacles: [
						{ distanceM: 1200, heightFt: 160 },
						{ distanceM: 5200, heightFt: 520 },
					],
				},
			],
		},
	],
	lanes: [apron(-500, 400, -190, -430)],
};

export const buildSampleAirports = () => airportFileOf([PARIS, LONDON, MIDVALE, SEAHOLM, ALTAMESA].map(drawAirport));
