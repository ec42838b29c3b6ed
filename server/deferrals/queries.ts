import type { Deferral, DeferralRequest } from "@/contract/mel";

import { getFleetAircraft } from "../aircraft/queries";
import type { Backend } from "../backend";
import { notFound, HttpError } from "../http-error";
import { changeOperator } from "../operators/queries";
import { melEverListed } from "../packages/penalty-index";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

const selectDeferrals = (db: Db, operatorId: string) =>
	db
		.selectFrom("deferrals")
		.innerJoin("users", "users.id", "enteredBy")
		.select(["deferrals.id", "deferrals.aircraftId", "melItemNumber", "enteredAt", "expiresAt", "clearedAt"])
		.select(["enteredBy", "username as enteredByName"])
		.where("deferrals.operatorId", "=", operatorId);

type DeferralRow = Omit<Deferral, "cleared"> & { clearedAt: string | null };

const toDeferral = ({ clearedAt, ...row }: DeferralRow): Deferral => ({ ...row, cleared: clearedAt !== null });

export async function listOpenDeferrals(db: Db, operatorId: string): Promise<Deferral[]> {
	const open = selectDeferrals(db, operatorId).where("clearedAt", "is", null);
	return (await open.orderBy("enteredAt").orderBy("deferrals.id").execute()).map(toDeferral);
}

/** Sending a request again changes nothing, however much later: it does not reopen what has been cleared. */
export function defer(backend: Backend, { operatorId, userId, username }: Caller, request: DeferralRequest) {
	return changeOperator(backend, operatorId, async (db): Promise<Deferral> => {
		const { id, aircraftId, melItemNumber, enteredAt } = request;
		const { typeCode } = await getFleetAircraft(db, userId, aircraftId);
		const isSameItem = (other: Deferral) => other.aircraftId === aircraftId && other.melItemNumber === melItemNumber;

		const replayed = await findByAlias(db, operatorId, id);
		if (replayed && !isSameItem(replayed)) throw new HttpError("CONFLICT", "Another deferral has this id");
		if (replayed) return replayed;

		const open = (await listOpenDeferrals(db, operatorId)).find(isSameItem);
		await db
			.insertInto("deferralAliases")
			.values({ operatorId, id, aircraftId, deferralId: open?.id ?? id, enteredAt })
			.execute();
		if (open) return keepEarlierExpiry(db, operatorId, open, request.expiresAt);

		if (!(await melEverListed(db, operatorId, typeCode, melItemNumber))) {
			throw new HttpError("INVALID", `The ${typeCode} MEL has no item ${melItemNumber}`);
		}
		await db
			.insertInto("deferrals")
			.values({ ...request, operatorId, enteredBy: userId })
			.execute();
		return { ...request, enteredBy: userId, enteredByName: username, cleared: false };
	});
}

/** A clear that was made offline `at` some time must not close what another crew has found since. */
export function clearDeferral(backend: Backend, { operatorId, userId }: Caller, id: string, at: string | undefined) {
	return changeOperator(backend, operatorId, async (db) => {
		const deferral = await findByAlias(db, operatorId, id);
		if (!deferral) throw notFound("deferral");
		await getFleetAircraft(db, userId, deferral.aircraftId);
		if (deferral.cleared) return;
		if (at && (await wasEnteredAgain(db, operatorId, deferral, at))) {
			throw new HttpError("CONFLICT", "Another crew deferred this item again after it was cleared");
		}
		await updateDeferral(db, operatorId, deferral)
			.set({ clearedBy: userId, clearedAt: new Date().toISOString() })
			.execute();
	});
}

async function findByAlias(db: Db, operatorId: string, id: string): Promise<Deferral | undefined> {
	const alias = db
		.selectFrom("deferralAliases")
		.select("deferralId")
		.where((eb) => eb.and({ operatorId, id }));
	const row = await selectDeferrals(db, operatorId).where("deferrals.id", "=", alias).executeTakeFirst();
	return row && toDeferral(row);
}

async function wasEnteredAgain(db: Db, operatorId: string, { id }: Deferral, since: string): Promise<boolean> {
	const merged = await db
		.selectFrom("deferralAliases")
		.select("enteredAt")
		.where((eb) => eb.and({ operatorId, deferralId: id }))
		.where("id", "!=", id)
		.execute();
	return merged.some(({ enteredAt }) => Date.parse(enteredAt) > Date.parse(since));
}

async function keepEarlierExpiry(db: Db, operatorId: string, open: Deferral, expiresAt: string): Promise<Deferral> {
	if (open.expiresAt <= expiresAt) return open;
	await updateDeferral(db, operatorId, open).set({ expiresAt }).execute();
	return { ...open, expiresAt };
}

const updateDeferral = (db: Db, operatorId: string, { id }: Deferral) =>
	db.updateTable("deferrals").where((eb) => eb.and({ operatorId, id }));
