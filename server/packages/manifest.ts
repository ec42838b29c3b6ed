import type { Aircraft } from "@/contract/aircraft";
import type { Manifest, PackageFile } from "@/contract/package";
import type { TabletReport } from "@/contract/tablet";

import { listAircraft } from "../aircraft/queries";
import { listOpenDeferrals } from "../deferrals/queries";
import { listFleets } from "../fleets/queries";
import { notFound } from "../http-error";
import { findRevisedAt, getOperator, getRevision } from "../operators/queries";
import { findRestore } from "../restores/queries";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";
import { getUser } from "../users/queries";

import { findVersion, listFiles } from "./queries";
import { dataStampOf, shareOfFleets } from "./share";

/** That app would ignore a registration's own maxima and allow too much, so it gets no database to calculate with. */
const forFirstRelease = (aircraft: Aircraft): Aircraft =>
	Object.keys(aircraft.limits ?? {}).length > 0 ? { ...aircraft, perfDbId: null } : aircraft;

/** Read from one snapshot, so that it never pairs an aircraft or a deferral with the files of another moment. */
export function readManifest(database: Db, caller: Caller, report: TabletReport): Promise<Manifest> {
	const { operatorId } = caller;
	return database
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async (db) => {
			const { user, published, share } = await readShare(db, caller);
			const aircraftIds = new Set(share.aircraft.map(({ id }) => id));
			return {
				format: 1,
				user,
				operator: await getOperator(db, operatorId),
				fleets: (await listFleets(db, operatorId)).filter(({ id }) => user.fleetIds.includes(id)),
				files: share.files,
				aircraft: report["reads-format"] ? share.aircraft : share.aircraft.map(forFirstRelease),
				deferrals: (await listOpenDeferrals(db, operatorId)).filter(({ aircraftId }) => aircraftIds.has(aircraftId)),
				operatorHasAircraft: published.aircraft.length > 0,
				dataStamp: dataStampOf(share),
				revision: await getRevision(db, operatorId),
				revisedAt: await findRevisedAt(db, operatorId),
				restore: await findRestore(db, operatorId, report["held-revision"]),
			};
		});
}

/** A file that the caller's manifest lists: the version with this checksum, or else the current one. */
export async function getListedFile(db: Db, caller: Caller, id: string, checksum?: string): Promise<PackageFile> {
	const [current] = (await readShare(db, caller, id)).share.files;
	const file = current && checksum ? await findVersion(db, id, checksum) : current;
	if (!file) throw notFound("file");
	return file;
}

async function readShare(db: Db, { operatorId, userId }: Caller, onlyFileId?: string) {
	const user = await getUser(db, operatorId, userId);
	const published = {
		aircraft: await listAircraft(db, operatorId),
		files: await listFiles(db, operatorId, onlyFileId),
	};
	return { user, published, share: shareOfFleets(published, user.fleetIds) };
}
