import { millisecondsInMinute } from "date-fns/constants";

import type { SyncFacts, TabletReport } from "@/contract/tablet";
import { remember } from "@/engine/remember";

import { listAircraft } from "../aircraft/queries";
import { listFiles } from "../packages/queries";
import { dataStampOf, shareOfFleets } from "../packages/share";
import type { Db } from "../storage/tables";
import { listUsers } from "../users/queries";

export const findLastSync = (db: Db, userId: string) =>
	db.selectFrom("lastSyncs").selectAll().where("userId", "=", userId).executeTakeFirst();

/** A sync that has nothing new to report is written at most once a minute. */
export async function noteSync(db: Db, userId: string, report: TabletReport) {
	const {
		"app-version": appVersion = null,
		"reads-format": readsFormat = 1,
		"held-data-stamp": dataStamp = null,
	} = report;
	const last = await findLastSync(db, userId);
	const isSame = last?.appVersion === appVersion && last.dataStamp === dataStamp;
	if (isSame && Date.now() - Date.parse(last.at) < millisecondsInMinute) return;

	const row = { userId, at: new Date().toISOString(), appVersion, readsFormat, dataStamp };
	await db
		.insertInto("lastSyncs")
		.values(row)
		.onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
		.execute();
}

/** By user id, for those who have ever synced. */
export async function listSyncFacts(db: Db, operatorId: string): Promise<Map<string, SyncFacts>> {
	const published = { aircraft: await listAircraft(db, operatorId), files: await listFiles(db, operatorId) };
	const fleetsOf = new Map((await listUsers(db, operatorId)).map(({ id, fleetIds }) => [id, fleetIds]));
	const stamps = new Map<string, string>();
	const currentStamp = (fleetIds: string[] = []) =>
		remember(stamps, fleetIds.join(), () => dataStampOf(shareOfFleets(published, fleetIds)));

	const rows = await db
		.selectFrom("lastSyncs")
		.innerJoin("users", "users.id", "userId")
		.selectAll("lastSyncs")
		.where("operatorId", "=", operatorId)
		.execute();
	return new Map(
		rows.map(({ userId, at, appVersion, readsFormat, dataStamp }) => {
			const hasCurrentData = appVersion === null ? null : dataStamp === currentStamp(fleetsOf.get(userId));
			return [userId, { lastSyncAt: at, appVersion, readsFormat, hasCurrentData }];
		}),
	);
}

/** Of any operator, since two may share a tablet. Only someone who has a user's id can ask after them. */
export async function keepDisabled(db: Db, userIds: string[]): Promise<string[]> {
	const asked = new Set(userIds);
	const disabled = await db.selectFrom("users").select("id").where("disabled", "=", 1).execute();
	return disabled.map(({ id }) => id).filter((id) => asked.has(id));
}
