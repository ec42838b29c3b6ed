import type { Deferral, DeferralRequest } from "@/contract/mel";

import { getFleetAircraft } from "../aircraft/queries";
import type { Backend } from "../backend";
import { HttpError } from "../http-error";
import { changeOperator } from "../operators/queries";
import { melEverListed } from "../packages/penalty-index";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";
import { listUsers } from "../users/queries";

import { findByEntry, listOpenDeferrals, takeEarliestExpiry } from "./queries";

const isSameItem = (a: DeferralRequest, b: DeferralRequest) =>
	a.aircraftId === b.aircraftId && a.melItemNumber === b.melItemNumber;

/** Sending a request again changes nothing, however much later: it does not reopen what has been cleared. */
export async function defer(backend: Backend, caller: Caller, request: DeferralRequest): Promise<Deferral> {
	const { operatorId, userId } = caller;
	await getFleetAircraft(backend.db, userId, request.aircraftId);
	const find = (db: Db) => findByEntry(db, operatorId, request.id);

	// Each tablet repeats a deferral that has left its manifest, so a repeat must not renew the revision.
	const deferral =
		(await find(backend.db)) ??
		(await changeOperator(backend, operatorId, async (db) => {
			if (!(await find(db))) await enter(db, caller, request);
			return find(db);
		}));
	if (!deferral || !isSameItem(deferral, request)) throw new HttpError("CONFLICT", "Another deferral has this id");
	return deferral;
}

async function enter(db: Db, { operatorId, userId }: Caller, request: DeferralRequest) {
	const { id, aircraftId, melItemNumber, enteredAt, expiresAt } = request;
	const { typeCode } = await getFleetAircraft(db, userId, aircraftId);
	const open = (await listOpenDeferrals(db, operatorId)).find((other) => isSameItem(other, request));
	const entry = { operatorId, id, aircraftId, enteredAt, expiresAt };
	const receivedAt = new Date().toISOString();
	await db
		.insertInto("deferralAliases")
		.values({ ...entry, deferralId: open?.id ?? id, withdrawn: 0, sentBy: userId, receivedAt })
		.execute();
	if (open) return takeEarliestExpiry(db, operatorId, open.id);

	if (!(await melEverListed(db, operatorId, typeCode, melItemNumber))) {
		throw new HttpError("INVALID", `The ${typeCode} MEL has no item ${melItemNumber}`);
	}
	// A penalty is not turned away for its author, whose account a restore may have undone.
	const [author] = await listUsers(db, operatorId, request.enteredBy ?? userId);
	await db
		.insertInto("deferrals")
		.values({ ...entry, melItemNumber, enteredBy: author?.id ?? userId })
		.execute();
}
