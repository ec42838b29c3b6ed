import { randomUUID } from "node:crypto";

import type { AircraftEdit, AircraftRequest } from "@/contract/admin";
import type { Aircraft } from "@/contract/aircraft";

import type { Backend } from "../backend";
import { changeKeepingDeferrals } from "../deferrals/protection";
import { fleetNamer, requireFleets } from "../fleets/queries";
import { notFound, HttpError } from "../http-error";
import { codeKey } from "../names";
import { listFiles } from "../packages/queries";
import { refuseStaleEdit, type Wording } from "../stale-edit";
import type { Db } from "../storage/tables";

import { implausibilities } from "./plausibility";
import { listAircraft } from "./queries";

/** Adds an aircraft or, given its id, edits it. */
export function saveAircraft(backend: Backend, operatorId: string, edit: AircraftEdit, id?: string) {
	const { expected, ...request } = edit;
	return changeKeepingDeferrals(backend, operatorId, async (db): Promise<Aircraft> => {
		const registered = await listAircraft(db, operatorId);
		const before = registered.find((other) => other.id === id);
		if (id && !before) throw notFound("aircraft");
		if (before && expected) refuseStaleEdit(before.registration, await wording(db, operatorId), expected, before);

		// A client that knows nothing of an aircraft's own maxima must not lift them.
		const given = request.limits ?? before?.limits ?? {};
		const limits = Object.values(given).some(Boolean) ? given : undefined;
		if (Object.values(given).some((kg) => kg <= request.dow)) {
			throw new HttpError("INVALID", "Each of the aircraft's own maxima must be above its DOW");
		}

		const aircraft = { ...request, limits, id: id ?? randomUUID(), operatorId };
		// G-ABCD and GABCD are one aircraft, and two entries for it would split its deferrals.
		const twin = registered.find(
			(other) => other.id !== id && codeKey(other.registration) === codeKey(request.registration),
		);
		if (twin) throw new HttpError("CONFLICT", `${twin.registration} is already registered`);
		await requireFleets(db, operatorId, [aircraft.fleetId]);
		await databaseOf(db, operatorId, aircraft);

		// An admin sees no database while it is withdrawn, and an edit meanwhile must not cut the aircraft off from the next.
		const keepsLink = !request.perfDbId && !before?.perfDbId && before?.typeCode === request.typeCode;
		const row = { ...aircraft, limits: limits ? JSON.stringify(limits) : null };
		await db
			.insertInto("aircraft")
			.values(row)
			.onConflict((conflict) => conflict.column("id").doUpdateSet(keepsLink ? { ...row, perfDbId: undefined } : row))
			.execute();
		return aircraft;
	});
}

export function deleteAircraft(backend: Backend, operatorId: string, id: string) {
	return changeKeepingDeferrals(backend, operatorId, async (db) => {
		await db
			.deleteFrom("aircraft")
			.where((eb) => eb.and({ operatorId, id }))
			.returning("id")
			.executeTakeFirstOrThrow(() => notFound("aircraft"));
	});
}

/** For figures that a person has typed. It reads a file, so it comes before the transaction. */
export async function requirePlausible({ db, files, workers }: Backend, operatorId: string, request: AircraftRequest) {
	const database = await databaseOf(db, operatorId, request);
	const weightData = database && (await workers.run("readWeightData", files.pathOf(database.checksum)));
	const problems = weightData ? implausibilities(request, weightData) : [];
	if (problems.length > 0) throw new HttpError("INVALID", `These figures do not fit ${database?.title}`, problems);
}

/** The aircraft's database, which must be one of its type. */
async function databaseOf(db: Db, operatorId: string, { perfDbId, typeCode }: AircraftRequest) {
	if (!perfDbId) return undefined;
	const [file] = await listFiles(db, operatorId, perfDbId);
	if (file?.kind !== "database") throw notFound("performance database");
	if (file.typeCode !== typeCode) {
		throw new HttpError("INVALID", `${file.title} is a database for the type ${file.typeCode}, not ${typeCode}`);
	}
	return file;
}

async function wording(db: Db, operatorId: string): Promise<Wording<AircraftRequest>> {
	const nameFleet = await fleetNamer(db, operatorId);
	const titles = new Map((await listFiles(db, operatorId)).map(({ id, title }) => [id, title]));
	const kg = (value?: number) => (value ? `${value.toLocaleString("en", { maximumFractionDigits: 6 })} kg` : "");
	return {
		Registration: ({ registration }) => registration,
		Fleet: ({ fleetId }) => nameFleet(fleetId),
		Type: ({ typeCode }) => typeCode,
		Database: ({ perfDbId }) => (perfDbId ? (titles.get(perfDbId) ?? "one that is withdrawn") : ""),
		DOW: ({ dow }) => kg(dow),
		DOI: ({ doi }) => String(doi),
		"Max zero fuel": ({ limits }) => kg(limits?.maxZeroFuelKg),
		"Max ramp": ({ limits }) => kg(limits?.maxRampKg),
		"Max takeoff": ({ limits }) => kg(limits?.maxTakeoffKg),
		"Max landing": ({ limits }) => kg(limits?.maxLandingKg),
		Engine: ({ engine }) => engine,
		"The note": ({ notes }) => notes,
	};
}
