import type { Aircraft } from "@/contract/aircraft";

import { fleetIdsOf } from "../fleets/queries";
import { notFound } from "../http-error";
import { sortedBy } from "../names";
import type { Db } from "../storage/tables";

/** Each with the id of its database, even while that is withdrawn. */
export async function listAircraftRows(db: Db, operatorId: string) {
	const rows = await db
		.selectFrom("aircraft")
		.leftJoin("packages", "packages.id", "aircraft.perfDbId")
		.selectAll("aircraft")
		.select("currentVersion")
		.where("aircraft.operatorId", "=", operatorId)
		.execute();
	return sortedBy(rows, ({ registration }) => registration);
}

/** An aircraft has no database while its own is withdrawn, and has it again with the next version. */
export async function listAircraft(db: Db, operatorId: string): Promise<Aircraft[]> {
	return (await listAircraftRows(db, operatorId)).map(({ currentVersion, limits, ...row }) => ({
		...row,
		perfDbId: currentVersion ? row.perfDbId : null,
		...(limits && { limits: JSON.parse(limits) }),
	}));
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
