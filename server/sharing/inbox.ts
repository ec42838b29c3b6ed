import { randomUUID } from "node:crypto";

import type { SharedFlight } from "@/contract/flight";
import { readSavedRecord } from "@/contract/records/upgrade";
import { type Inbox, type SharedRecord, sharedRecordSchema } from "@/contract/sharing";
import { digest } from "@/engine/flight/digest";
import { isOnFlight } from "@/engine/flight/files";
import { readJsonWith } from "@/formats/read";

import { fleetIdsOf } from "../fleets/queries";
import { findFlights } from "../flights/queries";
import { changeFlights, type FlightTables } from "../flights/tables";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

/** With the largest loadsheets, a page is about half a megabyte before compression. */
const PAGE = 50;

type Entry = Pick<FlightTables["inboxEntries"], "recipientId" | "kind" | "subjectId">;

const entriesOf = (db: Db, userId: string) => db.selectFrom("inboxEntries").where("recipientId", "=", userId);

export async function addToInbox(db: Db, entry: Entry) {
	const last = await entriesOf(db, entry.recipientId).select("position").orderBy("position", "desc").limit(1).execute();
	await db
		.insertInto("inboxEntries")
		.values({ ...entry, position: (last[0]?.position ?? 0) + 1, token: randomUUID() })
		.execute();
}

/** Without `again`, a user who has had the record, even one who has deleted it, gets nothing. */
export async function deliver(db: Db, recipientId: string, recordId: string, { again = false } = {}) {
	const added = await db
		.insertInto("deliveries")
		.values({ recipientId, recordId, sharedAt: new Date().toISOString(), deleted: 0 })
		.onConflict((conflict) => {
			const target = conflict.columns(["recipientId", "recordId"]);
			return again ? target.doUpdateSet({ deleted: 0 }) : target.doNothing();
		})
		.returning("recordId")
		.executeTakeFirst();
	if (!added) return;
	await renewRevision(db, recipientId);
	await addToInbox(db, { recipientId, kind: "record", subjectId: recordId });
}

const renewRevision = (db: Db, userId: string) =>
	db.updateTable("users").set({ inboxRevision: randomUUID() }).where("id", "=", userId).execute();

/** 0 for a cursor that this server does not know, as after a restore: the tablet then gets everything again. */
async function positionOf(db: Db, userId: string, cursor = ""): Promise<number> {
	const [digits = "", token = ""] = cursor.split(".");
	if (!/^\d{1,9}$/.test(digits)) return 0;
	const entries = entriesOf(db, userId).where((eb) => eb.and({ position: Number(digits), token }));
	return (await entries.select("position").executeTakeFirst())?.position ?? 0;
}

/** The records that have been delivered to this user, are not deleted, and are of their fleets. */
const recordsFor = (db: Db, { operatorId, userId }: Caller) =>
	db
		.selectFrom("deliveries")
		.innerJoin("sharedRecords", "sharedRecords.id", "recordId")
		.innerJoin("users", "users.id", "senderId")
		.select(["record", "senderId", "username as senderName", "sharedAt"])
		.where((eb) => eb.and({ "sharedRecords.operatorId": operatorId, recipientId: userId, deleted: 0 }))
		.where("fleetId", "in", fleetIdsOf(db, userId));

/** One damaged record must not hide the others. */
function readable<Row extends { record: string }>(rows: Row[]) {
	return rows.flatMap((row) => {
		const record = readJsonWith(sharedRecordSchema.shape.record, row.record);
		return record.ok ? [{ ...row, record: record.value }] : [];
	});
}

/** A pilot who has been taken off a flight learns that, and nothing that follows. */
const asSeenBy = (userId: string, flight: SharedFlight): SharedFlight =>
	isOnFlight(flight, userId) ? flight : { ...flight, crew: [], sheetIds: [], marks: [] };

export async function readInbox(db: Db, caller: Caller, after?: string): Promise<Inbox> {
	const { operatorId, userId } = caller;
	// A change of fleets uncovers records that were passed over, so it starts the inbox again.
	const fleets = digest(await fleetIdsOf(db, userId).orderBy("memberships.fleetId").execute());
	const from = after?.endsWith(`.${fleets}`) ? await positionOf(db, userId, after) : 0;
	const entries = await entriesOf(db, userId)
		.selectAll()
		.where("position", ">", from)
		.orderBy("position")
		.limit(PAGE)
		.execute();
	const restarted = !!after && from === 0;
	const last = entries.at(-1);
	if (!last) return { flights: [], records: [], cursor: from > 0 ? (after ?? null) : null, more: false, restarted };

	const idsOf = (wanted: Entry["kind"]) =>
		entries.filter(({ kind }) => kind === wanted).map(({ subjectId }) => subjectId);
	const flights = await findFlights(db, operatorId, idsOf("flight"));
	const recordIds = idsOf("record");
	const rows = recordIds.length > 0 ? await recordsFor(db, caller).where("recordId", "in", recordIds).execute() : [];
	return {
		flights: flights.map(({ state }) => asSeenBy(userId, state)),
		records: readable(rows).map(({ record, senderId, senderName }) => ({
			record,
			senderName: senderId === userId ? null : senderName,
		})),
		cursor: [last.position, last.token, fleets].join("."),
		more: entries.length === PAGE,
		restarted,
	};
}

/** For the first release's tablets, whose sync fails on a record of any later format. Those wait for the update. */
export async function listFormat1Records(db: Db, caller: Caller): Promise<SharedRecord[]> {
	const rows = await recordsFor(db, caller)
		.where("senderId", "!=", caller.userId)
		.orderBy("sharedAt", "desc")
		.execute();
	return readable(rows).filter(({ record }) => record.format === 1 && readSavedRecord(record).status === "ready");
}

/** A deletion does not undo a share that the tablet had not seen yet. */
export const deleteShared = (database: Db, { operatorId, userId }: Caller, recordId: string, seen?: string) =>
	changeFlights(database, operatorId, async (db) => {
		const position = await positionOf(db, userId, seen);
		const since = entriesOf(db, userId).where("position", ">", position).where("subjectId", "=", recordId);
		if (position > 0 && (await since.select("position").executeTakeFirst())) return;
		await renewRevision(db, userId);
		await db
			.updateTable("deliveries")
			.set({ deleted: 1 })
			.where((eb) => eb.and({ recipientId: userId, recordId }))
			.execute();
	});
