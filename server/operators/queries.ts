import { randomUUID } from "node:crypto";

import type { Operator } from "@/contract/account";

import type { Backend } from "../backend";
import type { Db } from "../storage/tables";

const selectOperators = (db: Db) => db.selectFrom("operators").select(["id", "code", "name", "units"]);

export const getOperator = (db: Db, id: string): Promise<Operator> =>
	selectOperators(db).where("id", "=", id).executeTakeFirstOrThrow();

export const findOperator = ({ db }: Backend, code: string): Promise<Operator | undefined> =>
	selectOperators(db).where("code", "=", code.toUpperCase()).executeTakeFirst();

export async function getRevision(db: Db, id: string): Promise<string> {
	return (await db.selectFrom("operators").select("revision").where("id", "=", id).executeTakeFirstOrThrow()).revision;
}

/** When the present revision began, unless it is the first. */
export async function findRevisedAt(db: Db, operatorId: string): Promise<string | undefined> {
	const past = db.selectFrom("pastRevisions").select("endedAt").where("operatorId", "=", operatorId);
	return (await past.orderBy("endedAt", "desc").limit(1).executeTakeFirst())?.endedAt;
}

/** A transaction that takes turns with the operator's others, in all processes: what it checks holds at its commit. */
export function lockOperator<T>({ db }: Backend, operatorId: string, task: (db: Db) => Promise<T>): Promise<T> {
	return db.transaction().execute(async (transaction) => {
		// Writing the row is the one way to lock it that both databases have.
		await updateOperator(transaction, operatorId)
			.set((eb) => ({ revision: eb.ref("revision") }))
			.execute();
		return task(transaction);
	});
}

/** For every change to accounts, aircraft, packages or deferrals. The new revision makes tablets read their manifest. */
export function changeOperator<T>(backend: Backend, operatorId: string, change: (db: Db) => Promise<T>): Promise<T> {
	return lockOperator(backend, operatorId, async (db) => {
		await db
			.insertInto("pastRevisions")
			.values({ operatorId, id: await getRevision(db, operatorId), endedAt: new Date().toISOString() })
			.execute();
		await updateOperator(db, operatorId).set({ revision: randomUUID() }).execute();
		return change(db);
	});
}

const updateOperator = (db: Db, id: string) => db.updateTable("operators").where("id", "=", id);
