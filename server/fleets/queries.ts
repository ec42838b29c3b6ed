import { randomUUID } from "node:crypto";

import type { Fleet } from "@/contract/account";
import type { FleetRequest } from "@/contract/admin";

import type { Backend } from "../backend";
import { notFound, HttpError } from "../http-error";
import { nameKey, sortedBy } from "../names";
import { changeOperator } from "../operators/queries";
import type { Db } from "../storage/tables";

export async function listFleets(db: Db, operatorId: string): Promise<Fleet[]> {
	const fleets = await db.selectFrom("fleets").select(["id", "name"]).where("operatorId", "=", operatorId).execute();
	return sortedBy(fleets, (fleet) => fleet.name);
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

export function renameFleet(backend: Backend, operatorId: string, fleet: Fleet) {
	return changeOperator(backend, operatorId, async (db): Promise<Fleet> => {
		await requireFleets(db, operatorId, [fleet.id]);
		await requireFreeName(db, operatorId, fleet);
		await db.updateTable("fleets").set({ name: fleet.name }).where("id", "=", fleet.id).execute();
		return fleet;
	});
}

async function requireFreeName(db: Db, operatorId: string, { id, name }: Fleet) {
	const fleets = await listFleets(db, operatorId);
	const other = fleets.find((fleet) => fleet.id !== id && nameKey(fleet.name) === nameKey(name));
	if (other) throw new HttpError("CONFLICT", `There is already a fleet named ${other.name}`);
}
