import { flightKey, type Member, type SharedFlight, sharedFlightSchema } from "@/contract/flight";
import type { FlightReference } from "@/contract/sharing";
import { isOnFlight, unique, uniqueById } from "@/engine/flight/files";

import { getFleetAircraft } from "../aircraft/queries";
import { fleetIdsOf } from "../fleets/queries";
import { HttpError, notFound } from "../http-error";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

/** A flight being changed: `before` is the rows that it was read from, more than one if they have proved the same. */
export type OpenFlight = { state: SharedFlight; fleetId: string; before: { id: string; state: SharedFlight }[] };

export const membersOf = ({ dispatchers, crew }: SharedFlight): Member[] => uniqueById([...dispatchers, ...crew]);

export async function findFlights(db: Db, operatorId: string, aliases: string[], key = "") {
	if (aliases.length === 0) return [];
	const ids = db
		.selectFrom("flightAliases")
		.select("flightId")
		.where("flightAliases.operatorId", "=", operatorId)
		.where("alias", "in", aliases);
	const flights = db.selectFrom("flights").select(["id", "fleetId", "state"]).where("operatorId", "=", operatorId);
	const rows = [
		...(await flights.where("id", "in", ids).execute()),
		...(await flights.where("key", "=", key).execute()),
	];
	return uniqueById(rows).map((row) => ({ ...row, state: sharedFlightSchema.parse(JSON.parse(row.state)) }));
}

const merged = (first: SharedFlight, other: SharedFlight): SharedFlight => ({
	ids: unique([...first.ids, ...other.ids]),
	plan: first.plan,
	dispatchers: uniqueById([...first.dispatchers, ...other.dispatchers]),
	crew: uniqueById([...first.crew, ...other.crew]),
	sheetIds: unique([...first.sheetIds, ...other.sheetIds]),
	marks: uniqueById([...first.marks, ...other.marks]),
});

/** The flight that a tablet means, with its correction. A dispatcher of its fleet joins or starts it; a pilot must be on it. */
export async function openFlight(db: Db, caller: Caller, { ids, plan }: FlightReference): Promise<OpenFlight> {
	const { operatorId, userId, username } = caller;
	const isDispatcher = caller.role === "dispatcher";
	const fleetIds = (await fleetIdsOf(db, userId).execute()).map(({ fleetId }) => fleetId);
	const found = await findFlights(db, operatorId, ids, flightKey(plan.flight));
	const before = found.filter(
		(row) => isOnFlight(row.state, userId) || (isDispatcher && fleetIds.includes(row.fleetId)),
	);
	const [first] = before;
	if (!first && !isDispatcher) throw notFound("flight of yours");
	// A slip in a correction must not fuse two flights that each have a crew.
	if (before.length < found.length || before.filter(({ state }) => state.crew.length > 0).length > 1) {
		throw new HttpError("CONFLICT", `${plan.flight.number} on that day is another crew's flight`);
	}

	const joining = { ids, plan, dispatchers: isDispatcher ? [{ id: userId, username }] : [] };
	const states = [...before.map((row) => row.state), { ...joining, crew: [], sheetIds: [], marks: [] }];
	const state = states.reduce(merged);
	if (first && plan.revision <= first.state.plan.revision) return { state, fleetId: first.fleetId, before };

	if (!plan.aircraft) throw new HttpError("INVALID", "The flight has no aircraft");
	const { id, registration, fleetId } = await getFleetAircraft(db, userId, plan.aircraft.id);
	return { state: { ...state, plan: { ...plan, aircraft: { id, registration } } }, fleetId, before };
}

export async function saveFlight(db: Db, operatorId: string, { state, fleetId, before }: OpenFlight) {
	const [id = ""] = state.ids;
	for (const row of before) {
		await db
			.deleteFrom("flights")
			.where((eb) => eb.and({ operatorId, id: row.id }))
			.execute();
	}
	const key = flightKey(state.plan.flight);
	await db
		.insertInto("flights")
		.values({ operatorId, id, key, fleetId, state: JSON.stringify(state) })
		.execute();
	await db
		.insertInto("flightAliases")
		.values(state.ids.map((alias) => ({ operatorId, alias, flightId: id })))
		.onConflict((conflict) => conflict.columns(["operatorId", "alias"]).doUpdateSet({ flightId: id }))
		.execute();
}
