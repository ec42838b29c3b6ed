import { randomUUID } from "node:crypto";

import { savedRecordSchema } from "@/contract/records";
import { calculateLoadsheet, loadDatabase } from "@/engine";

import { databaseFile } from "./api-files";

const LOAD = { crew: 3, paxByZone: [40], cargoByHoldKg: [500], blockFuelKg: 3000, taxiFuelKg: 100, tripFuelKg: 2000 };

/** A final loadsheet, as a dispatcher's tablet would share it. */
export const recordFor = (aircraft, changes = {}) =>
	savedRecordSchema.parse({
		format: 1,
		kind: "loadsheet",
		id: randomUUID(),
		userId: randomUUID(),
		username: "someone",
		createdAt: "2027-01-06T08:00:00.000Z",
		appVersion: "0.1.0",
		aircraft,
		flight: null,
		database: { id: randomUUID(), version: "1", checksum: "0".repeat(64), forFlight: false },
		deferrals: [],
		valid: true,
		sheetId: randomUUID(),
		edition: 1,
		status: "final",
		result: calculateLoadsheet(loadDatabase(databaseFile()).database, {
			...LOAD,
			dow: aircraft.dow,
			doi: aircraft.doi,
		}),
		...changes,
	});
