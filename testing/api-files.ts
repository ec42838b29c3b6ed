import { randomUUID } from "node:crypto";

// The smallest files that publishing accepts.

export const TYPE = "T100";

export const databaseFile = ({ version = "1", codes = ["ANTISKID"], ...changes } = {}) => ({
	format: 1,
	typeCode: TYPE,
	version,
	title: "Test type",
	forFlight: false,
	limits: { minKg: 10_000, maxZeroFuelKg: 20_000, maxRampKg: 25_100, maxTakeoffKg: 25_000, maxLandingKg: 22_000 },
	penalties: Object.fromEntries(codes.map((code) => [code, { label: code, noAssumedTemp: true }])),
	tables: {
		landing: {
			flaps: ["30"],
			maxTailwindKt: 10,
			maxCrosswindKt: 30,
			weightLimits: {},
			brakings: [{ id: "MANUAL", label: "Manual", manual: true }],
			vrefKt: 120,
			distanceM: [
				{ when: { surface: ["dry"] }, axes: [{ of: "weightKg", points: [10_000, 25_000] }], values: [800, 1400] },
			],
			factor: 1.15,
			vapp: { headwindShare: 0.5, addGust: true, minAddKt: 5, maxAddKt: 15 },
		},
	},
	...changes,
});

/** `items` maps each item's number to its penalty code. */
export const melCsv = (items = { "32-42-01": "ANTISKID", "25-10-01": "" }) =>
	["Number,Title,Category,Penalty", ...Object.entries(items).map(([item, code]) => `${item},An item,C,${code}`)].join(
		"\n",
	);

export const CHECKLISTS_CSV = "Checklist,Kind,Item,Response\nBefore start,normal,Doors,CLOSED";

export const RUNWAY = { ident: "09", headingDeg: 90, toraM: 2000, todaM: 2000, asdaM: 2000, ldaM: 2000, slopePct: 0 };
export const AIRPORTS = { format: 1, airports: [{ icao: "XAAA", elevationFt: 0, magVarDeg: 0, runways: [RUNWAY] }] };

export const pdfOfSize = (size) =>
	Buffer.concat([Buffer.from("%PDF-1.7\n"), Buffer.alloc(size - 16, " "), Buffer.from("\n%%EOF\n")]);

export const deferralOn = (aircraft, changes = {}) => ({
	id: randomUUID(),
	aircraftId: aircraft.id,
	melItemNumber: "32-42-01",
	enteredAt: "2027-01-06T08:00:00.000Z",
	expiresAt: "2027-01-16",
	...changes,
});
