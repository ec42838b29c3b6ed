import type { Aircraft } from "@/contract/aircraft";
import type { Manifest, PackageFile } from "@/contract/package";

import { listAircraft } from "../aircraft/queries";
import { listOpenDeferrals } from "../deferrals/queries";
import { listFleets } from "../fleets/queries";
import { notFound } from "../http-error";
import { getOperator } from "../operators/queries";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";
import { getUser } from "../users/queries";

import { listFiles } from "./queries";

export const MANIFEST_FORMAT = 1;

/** Read from one snapshot, so that it never pairs an aircraft or a deferral with the files of another moment. */
export function readManifest(database: Db, caller: Caller): Promise<Manifest> {
	const { operatorId } = caller;
	return database
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async (db) => {
			const { user, aircraft } = await userWithAircraft(db, caller);
			const aircraftIds = new Set(aircraft.map(({ id }) => id));
			return {
				format: MANIFEST_FORMAT,
				user,
				operator: await getOperator(db, operatorId),
				fleets: (await listFleets(db, operatorId)).filter(({ id }) => user.fleetIds.includes(id)),
				aircraft,
				files: (await listFiles(db, operatorId)).filter((file) => isFor(aircraft, file)),
				deferrals: (await listOpenDeferrals(db, operatorId)).filter(({ aircraftId }) => aircraftIds.has(aircraftId)),
			};
		});
}

/** A file that the caller's manifest lists. */
export async function getListedFile(db: Db, caller: Caller, id: string): Promise<PackageFile> {
	const [file] = await listFiles(db, caller.operatorId, id);
	const { aircraft } = await userWithAircraft(db, caller);
	if (!file || !isFor(aircraft, file)) throw notFound("file");
	return file;
}

async function userWithAircraft(db: Db, { operatorId, userId }: Caller) {
	const user = await getUser(db, operatorId, userId);
	const aircraft = await listAircraft(db, operatorId);
	return { user, aircraft: aircraft.filter(({ fleetId }) => user.fleetIds.includes(fleetId)) };
}

function isFor(aircraft: Aircraft[], file: PackageFile): boolean {
	switch (file.kind) {
		case "database":
			return aircraft.some(({ perfDbId }) => perfDbId === file.id);
		case "mel":
		case "checklists":
			return aircraft.some(({ typeCode }) => typeCode === file.typeCode);
		case "airports":
		case "document":
			return true;
	}
}
