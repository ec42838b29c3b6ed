import { randomUUID } from "node:crypto";

import type { AircraftRequest } from "@/contract/admin";
import type { Aircraft } from "@/contract/aircraft";

import type { Backend } from "../backend";
import { changeKeepingDeferrals } from "../deferrals/protection";
import { requireFleets } from "../fleets/queries";
import { notFound, HttpError } from "../http-error";
import { listFiles } from "../packages/queries";
import type { Db } from "../storage/tables";

import { listAircraft } from "./queries";

/** Adds an aircraft or, given its id, edits it. */
export function saveAircraft(backend: Backend, operatorId: string, request: AircraftRequest, id?: string) {
	return changeKeepingDeferrals(backend, operatorId, async (db): Promise<Aircraft> => {
		const registered = await listAircraft(db, operatorId);
		const before = registered.find((other) => other.id === id);
		if (id && !before) throw notFound("aircraft");

		const aircraft = { ...request, id: id ?? randomUUID(), operatorId };
		const twin = registered.find((other) => other.id !== id && sameRegistration(other, aircraft));
		if (twin) throw new HttpError("CONFLICT", `${twin.registration} is already registered`);
		await requireFleets(db, operatorId, [aircraft.fleetId]);
		await requireDatabaseOfType(db, aircraft);

		// An admin sees no database while it is withdrawn, and an edit meanwhile must not cut the aircraft off from the next.
		const keepsLink = !request.perfDbId && !before?.perfDbId && before?.typeCode === request.typeCode;
		const changes = keepsLink ? { ...request, perfDbId: undefined } : request;

		await db
			.insertInto("aircraft")
			.values(aircraft)
			.onConflict((conflict) => conflict.column("id").doUpdateSet(changes))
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

/** G-ABCD and GABCD are one aircraft, and two entries for it would split its deferrals. */
function sameRegistration(a: Aircraft, b: Aircraft) {
	const bare = ({ registration }: Aircraft) => registration.replace(/[\s-]/g, "");
	return bare(a) === bare(b);
}

async function requireDatabaseOfType(db: Db, { operatorId, perfDbId, typeCode }: Aircraft) {
	if (!perfDbId) return;
	const [file] = await listFiles(db, operatorId, perfDbId);
	if (file?.kind !== "database") throw notFound("performance database");
	if (file.typeCode !== typeCode) {
		throw new HttpError("INVALID", `${file.title} is a database for the type ${file.typeCode}, not ${typeCode}`);
	}
}
