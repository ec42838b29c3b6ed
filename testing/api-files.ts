import { randomUUID } from "node:crypto";

// The smallest files that publishing accepts.

export const TYPE = "T100";

const limits = {
	forward: [
		[10_000, 10],
		[30_000, 10],
	],
	aft: [
		[10_000, 40],
		[30_000, 40],
	],
};

export const databaseFile = ({ version = "1", codes = ["ANTISKID"], ...changes } = {}) => ({
	format: 1,
	typeCode: TYPE,
	version,
	title: "Test type",
	forFlight: false,
	limits: { minKg: 10_000, maxZeroFuelKg: 20_000, maxRampKg: 25_100, maxTakeoffKg: 25_000, maxLandingKg: 22_000 },
	penalties: Object.fromEntries(codes.map((code) => [code, { label: code, noAssumedTemp: true }])),
	loading: {
		index: { referenceArmM: 10, constant: 1000, offset: 50 },
		mac: { leadingEdgeM: 9.25, lengthM: 3 },
		crew: { inDow: 3, massKg: 85, armM: 4 },
		passengerMassKg: { adult: 84 },
		zones: [{ id: "A", armM: 10, seats: 50 }],
		holds: [{ id: "1", armM: 10, maxKg: 1000 }],
		fuelIndex: [
			[0, 0],
			[5000, 0],
		],
	},
	envelope: { unit: "macPct", zeroFuel: limits, takeoff: limits, landing: limits },
	...changes,
});

/** `items` maps each item's number to its penalty code. */
export const melCsv = (items = { "32-42-01": "ANTISKID", "25-10-01": "" }) =>
	["Number,Title,Category,Penalty", ...Object.entries(items).map(([item, code]) => `${item},An item,C,${code}`)].join(
		"\n",
	);

export const CHECKLISTS_CSV = "Checklist,Kind,Item,Response\nBefore start,normal,Doors,CLOSED";

const runway = { ident: "09", headingDeg: 90, toraM: 2000, todaM: 2000, asdaM: 2000, ldaM: 2000, slopePct: 0 };
export const AIRPORTS = { format: 1, airports: [{ icao: "XAAA", elevationFt: 0, magVarDeg: 0, runways: [runway] }] };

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
