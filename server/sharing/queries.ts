import { randomUUID } from "node:crypto";

import { savedRecordSchema } from "@/contract/records";
import type { CrewMember, SharedRecord, ShareRequest } from "@/contract/sharing";
import { readJsonWith } from "@/formats/read";

import { getFleetAircraft } from "../aircraft/queries";
import { fleetIdsOf } from "../fleets/queries";
import { HttpError } from "../http-error";
import { sortedBy } from "../names";
import type { Caller } from "../sessions/queries";
import type { Db, Tables } from "../storage/tables";

/** The enabled pilots of an aircraft's fleet. */
export async function listCrew(db: Db, { userId }: Caller, aircraftId: string): Promise<CrewMember[]> {
	const { fleetId } = await getFleetAircraft(db, userId, aircraftId);
	const crew = await db
		.selectFrom("users")
		.innerJoin("memberships", "userId", "users.id")
		.select(["id", "username"])
		.where((eb) => eb.and({ fleetId, role: "pilot", disabled: 0 }))
		.execute();
	return sortedBy(crew, ({ username }) => username);
}

/** The sender, the aircraft and the fleet are the server's own facts, whatever the record says of them. */
export async function share(database: Db, caller: Caller, { record, recipientIds }: ShareRequest) {
	const { operatorId, userId, username } = caller;
	const { fleetId, registration, typeCode } = await getFleetAircraft(database, userId, record.aircraft.id);
	if (!record.valid) throw new HttpError("INVALID", "Only a valid result can be shared");
	if (record.aircraft.registration !== registration || record.aircraft.typeCode !== typeCode) {
		throw new HttpError("CONFLICT", `This aircraft is now ${registration}, type ${typeCode}. Calculate again`);
	}
	const crewIds = new Set((await listCrew(database, caller, record.aircraft.id)).map(({ id }) => id));
	if (!recipientIds.every((id) => crewIds.has(id))) {
		throw new HttpError("INVALID", `Only the pilots of ${registration}'s fleet can receive this`);
	}

	const signed = JSON.stringify({ ...record, userId, username });
	await database.transaction().execute(async (db) => {
		await keepRecord(db, { operatorId, id: record.id, senderId: userId, fleetId, record: signed });
		// Always in one order, so that two transactions never wait for each other's rows.
		for (const recipientId of [...recipientIds].sort()) await deliver(db, recipientId, record.id);
	});
}

async function keepRecord(db: Db, row: Tables["sharedRecords"]) {
	const kept = await db
		.insertInto("sharedRecords")
		.values(row)
		.onConflict((conflict) => conflict.columns(["operatorId", "id"]).doUpdateSet({ fleetId: row.fleetId }))
		.returning("record")
		.executeTakeFirstOrThrow();
	if (kept.record !== row.record) throw new HttpError("CONFLICT", "Another record was already shared with this id");
}

async function deliver(db: Db, recipientId: string, recordId: string) {
	await renewInbox(db, recipientId);
	await db
		.insertInto("deliveries")
		.values({ recipientId, recordId, sharedAt: new Date().toISOString(), deleted: 0 })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}

export async function listShared(db: Db, { operatorId, userId }: Caller): Promise<SharedRecord[]> {
	const rows = await db
		.selectFrom("deliveries")
		.innerJoin("sharedRecords", "sharedRecords.id", "recordId")
		.innerJoin("users", "users.id", "senderId")
		.select(["record", "username as senderName", "sharedAt"])
		.where((eb) => eb.and({ "sharedRecords.operatorId": operatorId, recipientId: userId, deleted: 0 }))
		.where("fleetId", "in", fleetIdsOf(db, userId))
		.orderBy("sharedAt", "desc")
		.execute();
	// One damaged record must not hide the others.
	return rows.flatMap((row) => {
		const record = readJsonWith(savedRecordSchema, row.record);
		return record.ok ? [{ ...row, record: record.value }] : [];
	});
}

export function deleteShared(database: Db, { userId }: Caller, recordId: string) {
	return database.transaction().execute(async (db) => {
		await renewInbox(db, userId);
		await db
			.updateTable("deliveries")
			.set({ deleted: 1 })
			.where((eb) => eb.and({ recipientId: userId, recordId }))
			.execute();
	});
}

const renewInbox = (db: Db, userId: string) =>
	db.updateTable("users").set({ inboxRevision: randomUUID() }).where("id", "=", userId).execute();
