import type { Aircraft } from "@/contract/aircraft";

import { fleetIdsOf } from "../fleets/queries";
import { notFound } from "../http-error";
import { sortedBy } from "../names";
import type { Db } from "../storage/tables";

/** An aircraft has no database while its own is withdrawn, and has it again with the next version. */
export async function listAircraft(db: Db, operatorId: string): Promise<Aircraft[]> {
	const rows = await db
		.selectFrom("aircraft")
		.leftJoin("packages", "packages.id", "aircraft.perfDbId")
		.selectAll("aircraft")
		.select("currentVersion")
		.where("aircraft.operatorId", "=", operatorId)
		.execute();
	const aircraft = rows.map(({ currentVersion, ...row }) => (currentVersion ? row : { ...row, perfDbId: null }));
	return sortedBy(aircraft, ({ registration }) => registration);
}

/** An aircraft of one of this user's fleets. */
export function getFleetAircraft(db: Db, userId: string, id: string) {
	return db
		.selectFrom("aircraft")
		.select(["id", "fleetId", "registration", "typeCode"])
		.where("id", "=", id)
		.where("fleetId", "in", fleetIdsOf(db, userId))
		.executeTakeFirstOrThrow(() => notFound("aircraft in your fleets"));
}
