import { randomUUID } from "node:crypto";

import type { Fleet } from "@/contract/account";
import type { FleetEdit, FleetRequest } from "@/contract/admin";

import type { Backend } from "../backend";
import { notFound, HttpError } from "../http-error";
import { nameKey, sortedBy } from "../names";
import { changeOperator } from "../operators/queries";
import { refuseStaleEdit } from "../stale-edit";
import type { Db } from "../storage/tables";

export async function listFleets(db: Db, operatorId: string): Promise<Fleet[]> {
	const fleets = await db
		.selectFrom("fleets")
		.select(["id", "name"])
		.where("operatorId", "=", operatorId)
		.where("deletedAt", "is", null)
		.execute();
	return sortedBy(fleets, (fleet) => fleet.name);
}

/** A function that gives a fleet's name for its id. */
export async function fleetNamer(db: Db, operatorId: string) {
	const names = new Map((await listFleets(db, operatorId)).map(({ id, name }) => [id, name]));
	return (id: string) => names.get(id) ?? "a deleted fleet";
}

/** A subquery, for `where("fleetId", "in", …)`. */
export const fleetIdsOf = (db: Db, userId: string) =>
	db.selectFrom("memberships").select("memberships.fleetId").where("userId", "=", userId);

export async function requireFleets(db: Db, operatorId: string, fleetIds: string[]) {
	const known = new Set((await listFleets(db, operatorId)).map((fleet) => fleet.id));
	if (!fleetIds.every((id) => known.has(id))) throw notFound("fleet");
}

export async function setMemberships(db: Db, operatorId: string, userId: string, fleetIds: string[]) {
	await requireFleets(db, operatorId, fleetIds);
	await db.deleteFrom("memberships").where("userId", "=", userId).execute();
	for (const fleetId of new Set(fleetIds)) await db.insertInto("memberships").values({ userId, fleetId }).execute();
}

/** The admin who creates a fleet joins it, and so can try its aircraft as a crew will see them. */
export function createFleet(backend: Backend, operatorId: string, { name }: FleetRequest, creatorId?: string) {
	return changeOperator(backend, operatorId, async (db): Promise<Fleet> => {
		const id = randomUUID();
		await requireFreeName(db, operatorId, { id, name });
		await db.insertInto("fleets").values({ id, operatorId, name }).execute();
		if (creatorId) await db.insertInto("memberships").values({ userId: creatorId, fleetId: id }).execute();
		return { id, name };
	});
}

export function renameFleet(backend: Backend, operatorId: string, id: string, { name, expected }: FleetEdit) {
	return changeOperator(backend, operatorId, async (db): Promise<Fleet> => {
		const before = await getFleet(db, operatorId, id);
		if (expected) refuseStaleEdit("The fleet", { "Its name": (fleet) => fleet.name }, expected, before);
		await requireFreeName(db, operatorId, { id, name });
		await db.updateTable("fleets").set({ name }).where("id", "=", id).execute();
		return { id, name };
	});
}

export function deleteFleet(backend: Backend, operatorId: string, id: string) {
	return changeOperator(backend, operatorId, async (db) => {
		const { name } = await getFleet(db, operatorId, id);
		const aircraft = await db.selectFrom("aircraft").select("registration").where("fleetId", "=", id).execute();
		if (aircraft.length > 0) {
			const registrations = aircraft.map(({ registration }) => registration).sort();
			throw new HttpError("CONFLICT", `Move or delete the aircraft of ${name} first`, [registrations.join(", ")]);
		}
		await db.deleteFrom("memberships").where("fleetId", "=", id).execute();
		await db.updateTable("fleets").set({ deletedAt: new Date().toISOString() }).where("id", "=", id).execute();
	});
}

async function getFleet(db: Db, operatorId: string, id: string) {
	const fleet = (await listFleets(db, operatorId)).find((each) => each.id === id);
	if (!fleet) throw notFound("fleet");
	return fleet;
}

async function requireFreeName(db: Db, operatorId: string, { id, name }: Fleet) {
	const fleets = await listFleets(db, operatorId);
	const other = fleets.find((fleet) => fleet.id !== id && nameKey(fleet.name) === nameKey(name));
	if (other) throw new HttpError("CONFLICT", `There is already a fleet named ${other.name}`);
}
