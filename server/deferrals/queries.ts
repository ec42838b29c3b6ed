import type { Deferral } from "@/contract/mel";

import type { Db } from "../storage/tables";

const selectDeferrals = (db: Db, operatorId: string) =>
	db
		.selectFrom("deferrals")
		.innerJoin("users", "users.id", "enteredBy")
		.innerJoin("deferralAliases as entries", (join) =>
			join.onRef("entries.operatorId", "=", "deferrals.operatorId").onRef("deferralId", "=", "deferrals.id"),
		)
		.select(["deferrals.id", "deferrals.aircraftId", "deferrals.enteredAt", "deferrals.expiresAt"])
		.select(["melItemNumber", "enteredBy", "username as enteredByName", "clearedAt", "entries.id as entryId"])
		.where("deferrals.operatorId", "=", operatorId)
		.where("withdrawn", "=", 0)
		.orderBy("deferrals.enteredAt")
		.orderBy("entries.id");

export type StoredDeferral = Required<Deferral>;

/** The query has a row for each entry. */
async function gather(query: ReturnType<typeof selectDeferrals>): Promise<StoredDeferral[]> {
	const deferrals = new Map<string, StoredDeferral>();
	for (const { entryId, clearedAt, ...row } of await query.execute()) {
		const entryIds = [...(deferrals.get(row.id)?.entryIds ?? []), entryId];
		deferrals.set(row.id, { ...row, cleared: clearedAt !== null, entryIds });
	}
	return [...deferrals.values()];
}

export const listOpenDeferrals = (db: Db, operatorId: string) =>
	gather(selectDeferrals(db, operatorId).where("clearedAt", "is", null));

export async function findByEntry(db: Db, operatorId: string, id: string): Promise<StoredDeferral | undefined> {
	const entry = db
		.selectFrom("deferralAliases")
		.select("deferralId")
		.where((eb) => eb.and({ operatorId, id }));
	return (await gather(selectDeferrals(db, operatorId).where("deferrals.id", "=", entry)))[0];
}

export const selectEntries = (db: Db, operatorId: string, deferralId: string) =>
	db.selectFrom("deferralAliases").where((eb) => eb.and({ operatorId, deferralId, withdrawn: 0 }));

export const updateDeferral = (db: Db, operatorId: string, id: string) =>
	db.updateTable("deferrals").where((eb) => eb.and({ operatorId, id }));

export async function takeEarliestExpiry(db: Db, operatorId: string, id: string) {
	const expiresAt = selectEntries(db, operatorId, id).select("expiresAt").orderBy("expiresAt").limit(1);
	await updateDeferral(db, operatorId, id).set({ expiresAt }).execute();
}
