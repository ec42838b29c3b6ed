import { randomUUID } from "node:crypto";

import { savedRecordSchema } from "@/contract/records";
import { calculateLanding, loadDatabase } from "@/engine";
import release from "@/modules/frame/fixtures/release-0.1.json";

import { databaseFile, RUNWAY } from "./api-files";

const LANDING = {
	runway: RUNWAY,
	elevationFt: 0,
	condition: "dry",
	windDir: 90,
	windKt: 10,
	oatC: 15,
	qnhHpa: 1013,
	weightKg: 20_000,
	flap: "30",
	melPenalties: [],
};

/** A valid landing, as a dispatcher's tablet would share it. */
export const recordFor = (aircraft, changes = {}) =>
	savedRecordSchema.parse({
		format: 2,
		kind: "landing",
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
		airport: "XAAA",
		runway: RUNWAY.ident,
		result: calculateLanding(loadDatabase(databaseFile()).database, LANDING),
		...changes,
	});

/** A record of flight FC214 exactly as the first release saved it, but for its id and aircraft. */
export function releasedRecord(kind, { id, registration, typeCode }) {
	const record = Object.values(release.files)
		.map(({ data }) => data.record)
		.find((each) => each.kind === kind);
	return { ...record, id: randomUUID(), aircraft: { id, registration, typeCode } };
}
