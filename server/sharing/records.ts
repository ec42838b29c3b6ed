import { isDeepStrictEqual } from "node:util";

import { format1RecordSchema } from "@/contract/format-1/record";
import type { SavedRecord } from "@/contract/records";
import { readSavedRecord } from "@/contract/records/upgrade";
import type { AnyRecord } from "@/contract/sharing";

import { getFleetAircraft } from "../aircraft/queries";
import { HttpError } from "../http-error";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

/** A record of any released format, if it may be sent on. */
export function readSendable(sent: AnyRecord): SavedRecord {
	const read = readSavedRecord(sent);
	if (read.status === "newer")
		throw new HttpError("INVALID", "The server must be updated before it can take this record");
	if (read.status !== "ready") throw new HttpError("INVALID", "This is not a whole record as the app saves it");
	if (!read.value.valid) throw new HttpError("INVALID", "Only a valid result can be shared");
	if (read.value.kind === "loadsheet" && read.value.status !== "final") {
		throw new HttpError("INVALID", "Only a final loadsheet can be shared");
	}
	return read.value;
}

async function findRecord(db: Db, operatorId: string, id: string | undefined): Promise<SavedRecord | undefined> {
	const row = await db
		.selectFrom("sharedRecords")
		.select("record")
		.where((eb) => eb.and({ operatorId, id: id ?? "" }))
		.executeTakeFirst();
	const read = row && readSavedRecord(JSON.parse(row.record));
	return read?.status === "ready" ? read.value : undefined;
}

/** The author is the sender, whatever the record says; but a last-minute change leaves a sheet its known author. */
async function signed(db: Db, { operatorId, userId, username }: Caller, record: SavedRecord): Promise<SavedRecord> {
	if (record.kind !== "loadsheet" || !record.lastMinute) return { ...record, userId, username };
	const earlier = await Promise.all(
		(record.earlierSheetIds ?? []).slice(-50).map((id) => findRecord(db, operatorId, id)),
	);
	const author = earlier.find((sheet) => sheet?.kind === "loadsheet" && sheet.sheetId === record.sheetId);
	const changes = record.lastMinute.changes.map((change, at, all) =>
		at === all.length - 1 ? { ...change, by: username } : change,
	);
	const lastMinute = { ...record.lastMinute, changes };
	return { ...record, userId: author?.userId ?? userId, username: author?.username ?? username, lastMinute };
}

const asJson = (record: SavedRecord): unknown => JSON.parse(JSON.stringify(record));

/** Keeps a record once. The first release's stays in its own format, for the tablets that read no other. */
export async function keepRecord(db: Db, caller: Caller, sent: AnyRecord): Promise<void> {
	const { operatorId, userId, username } = caller;
	const record = readSendable(sent);
	const { fleetId } = await getFleetAircraft(db, userId, record.aircraft.id);
	const own = await signed(db, caller, record);
	const kept = await findRecord(db, operatorId, record.id);
	if (kept && ![own, record].some((each) => isDeepStrictEqual(asJson(each), asJson(kept)))) {
		throw new HttpError("CONFLICT", "Another record was already shared with this id");
	}
	const stored = sent.format === 1 ? { ...format1RecordSchema.parse(sent), userId, username } : own;
	await db
		.insertInto("sharedRecords")
		.values({ operatorId, id: record.id, senderId: userId, fleetId, record: JSON.stringify(stored) })
		.onConflict((conflict) => conflict.columns(["operatorId", "id"]).doUpdateSet({ fleetId }))
		.execute();
}
