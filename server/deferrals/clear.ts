import { getFleetAircraft } from "../aircraft/queries";
import type { Backend } from "../backend";
import { HttpError, notFound } from "../http-error";
import { changeOperator } from "../operators/queries";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";
import { findLastSync } from "../tablets/queries";

import { findByEntry, selectEntries, type StoredDeferral, takeEarliestExpiry, updateDeferral } from "./queries";

/** What the crew knew as they cleared it. With neither, they know all that the server does. */
interface Knowledge {
	entryIds?: string[];
	/** From the first release, which knows nothing of entries. */
	at?: string;
}

/** A clear that was made offline must not close what another crew has found meanwhile. */
export function clearDeferral(backend: Backend, caller: Caller, id: string, { entryIds, at }: Knowledge) {
	const { operatorId, userId } = caller;
	return changeOperator(backend, operatorId, async (db) => {
		const deferral = await findByEntry(db, operatorId, id);
		if (!deferral) throw notFound("deferral");
		await getFleetAircraft(db, userId, deferral.aircraftId);
		if (deferral.cleared) return;

		const seen = entryIds ?? (at ? await entriesBefore(db, caller, deferral, at) : deferral.entryIds);
		if (!seen.includes(deferral.id)) return withdraw(db, operatorId, deferral, seen);
		if (deferral.entryIds.some((entryId) => !seen.includes(entryId))) {
			throw new HttpError("CONFLICT", "Another crew has deferred this item too, which this tablet had not seen");
		}
		await updateDeferral(db, operatorId, deferral.id)
			.set({ clearedBy: userId, clearedAt: new Date().toISOString() })
			.execute();
	});
}

/** The crew take back their own entry, which had joined a deferral that they never saw. */
async function withdraw(db: Db, operatorId: string, deferral: StoredDeferral, seen: string[]) {
	for (const id of deferral.entryIds.filter((entryId) => seen.includes(entryId))) {
		await db
			.updateTable("deferralAliases")
			.set({ withdrawn: 1 })
			.where((eb) => eb.and({ operatorId, id }))
			.execute();
	}
	await takeEarliestExpiry(db, operatorId, deferral.id);
}

/** Clocks may be wrong, so another crew's entry must also have reached the server before the user's last sync. */
async function entriesBefore(db: Db, { operatorId, userId }: Caller, deferral: StoredDeferral, at: string) {
	const lastSync = await findLastSync(db, userId);
	const entries = await selectEntries(db, operatorId, deferral.id).selectAll().execute();
	const earlier = entries.filter(({ enteredAt, sentBy, receivedAt }) => {
		const cameSince = sentBy !== userId && lastSync && receivedAt && receivedAt >= lastSync.at;
		return !cameSince && Date.parse(enteredAt) <= Date.parse(at);
	});
	return [deferral.id, ...earlier.map(({ id }) => id)];
}
