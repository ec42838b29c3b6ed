import { randomUUID } from "node:crypto";

import { RECORD_FORMAT } from "@/contract/records/header";
import { calculateLoadsheet, calculateTakeoff, loadDatabase } from "@/engine";

import { sample } from "./test-server";

let loaded;
const database = () => (loaded ??= loadDatabase(sample().database).database);

/** As if the server's pilot had saved it on its first aircraft. */
function header(server) {
	const [{ id, registration, typeCode, perfDbId }] = server.aircraft;
	const { version, checksum, forFlight } = server.files.find((file) => file.id === perfDbId);
	return {
		format: RECORD_FORMAT,
		id: randomUUID(),
		userId: server.users.pilot.id,
		username: "pilot",
		createdAt: new Date().toISOString(),
		appVersion: "0.1.0",
		aircraft: { id, registration, typeCode },
		flight: { number: "DM101", date: "2027-01-06", departure: "LFPG", destination: "EGLL" },
		database: { id: perfDbId, version, checksum, forFlight },
		deferrals: [],
		valid: true,
	};
}

export function takeoffRecord(server, change = {}) {
	const { icao, elevationFt, runways } = sample().airports.airports[0];
	const result = calculateTakeoff(database(), {
		...{ icao, elevationFt, runway: runways[0], windDir: 0, windKt: 0, oatC: 15, qnhHpa: 1013, condition: "dry" },
		...{ melPenalties: [], weightKg: 65_000, flap: "auto" },
	});
	return { ...header(server), kind: "takeoff", airport: icao, runway: runways[0].ident, result, ...change };
}

export function loadsheetRecord(server, change = {}) {
	const { loading, envelope } = sample().database;
	const [{ dow, doi }] = server.aircraft;
	const result = calculateLoadsheet(database(), {
		...{
			dow,
			doi,
			crew: { deck: 2, cabin: 4 },
			paxByZone: loading.zones.map(() => 30),
			cargoByHoldKg: loading.holds.map(() => 400),
		},
		...{ blockFuelKg: 8000, taxiFuelKg: 200, tripFuelKg: 4000, fuelDensity: 0.8 },
	});
	return {
		...header(server),
		...{ kind: "loadsheet", sheetId: randomUUID(), edition: 1, status: "final", flightNo: "DM101", commander: "Amos" },
		...{ standard: { dow, doi }, runwayLimit: null, balance: { loading, envelope }, result, lastMinute: null },
		...change,
	};
}
