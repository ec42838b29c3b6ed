import type { Restore } from "@/contract/package";
import type { TabletReport } from "@/contract/tablet";

import type { Backend } from "../backend";
import { changeOperator, getRevision } from "../operators/queries";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

// A restored server cannot tell that it was. It learns so from a tablet that holds a revision which it never had.

const lostRevisions = (db: Db, operatorId: string) =>
	db.selectFrom("lostRevisions").selectAll().where("operatorId", "=", operatorId);

async function isKnown(db: Db, operatorId: string, id: string): Promise<boolean> {
	// In this order, since a revision moves from the present to the past.
	if (id === (await getRevision(db, operatorId))) return true;
	for (const table of ["pastRevisions", "lostRevisions"] as const) {
		const query = db.selectFrom(table).select("id");
		if (await query.where((eb) => eb.and({ operatorId, id })).executeTakeFirst()) return true;
	}
	return false;
}

export async function noticeRestore(backend: Backend, caller: Caller, report: TabletReport) {
	const { "held-revision": id, "held-revised-at": revisedAt } = report;
	const { operatorId, username } = caller;
	if (!id || !revisedAt || id === caller.operatorRevision || (await isKnown(backend.db, operatorId, id))) return;

	await changeOperator(backend, operatorId, async (db) => {
		// A tablet that was away all the while must not raise again a restore that an admin has confirmed.
		const settled = await lostRevisions(db, operatorId).where("confirmedAt", ">=", revisedAt).executeTakeFirst();
		const noticed = { noticedAt: new Date().toISOString(), noticedBy: username };
		await db
			.insertInto("lostRevisions")
			.values({ operatorId, id, ...noticed, confirmedAt: settled?.confirmedAt ?? null })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	});
}

/** The restore that waits for an admin, if there is one. */
export async function findRestore(db: Db, operatorId: string, heldRevision?: string): Promise<Restore | undefined> {
	const lost = await lostRevisions(db, operatorId).where("confirmedAt", "is", null).orderBy("noticedAt").execute();
	const [first] = lost;
	if (!first) return undefined;
	const { noticedAt, noticedBy } = first;
	return { noticedAt, noticedBy, isTabletAhead: lost.some(({ id }) => id === heldRevision) };
}

export function confirmRestore(backend: Backend, operatorId: string) {
	return changeOperator(backend, operatorId, async (db) => {
		await db
			.updateTable("lostRevisions")
			.set({ confirmedAt: new Date().toISOString() })
			.where("operatorId", "=", operatorId)
			.where("confirmedAt", "is", null)
			.execute();
	});
}
