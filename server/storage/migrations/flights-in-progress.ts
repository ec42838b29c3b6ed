import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { type Kysely, sql } from "kysely";

import { flightKey, type Member, releasedFlightId, type SharedFlight } from "@/contract/flight";
import { format1RecordSchema } from "@/contract/format-1/record";
import { unique, uniqueById } from "@/engine/flight/files";
import { readJsonWith } from "@/formats/read";
import { utcDay } from "@/formats/utc";

/** No loadsheet is sent longer than this before its flight. */
const DAYS_AHEAD = 14;

type Delivery = { operatorId: string; fleetId: string; record: string } & Record<
	"senderId" | "senderName" | "recipientId" | "recipientName",
	string
>;

/** `sheets` has the last that was shared of each, by its `sheetId`. */
type Found = { operatorId: string; fleetId: string; state: SharedFlight; sheets: Map<string, string> };

/** Makes a flight of what the first release had shared for each one from yesterday on, so that it keeps its crew. */
export async function adoptFlightsInProgress(db: Kysely<unknown>) {
	const { rows } = await sql<Delivery>`
		select r."operatorId", r."fleetId", r."record", r."senderId", s."username" as "senderName",
			d."recipientId", p."username" as "recipientName"
		from "deliveries" d
		join "users" p on p."id" = d."recipientId"
		join "sharedRecords" r on r."id" = d."recordId" and r."operatorId" = p."operatorId"
		join "users" s on s."id" = r."senderId"
		where d."sharedAt" >= ${utcDay(Date.now() - DAYS_AHEAD * millisecondsInDay)}
		order by d."sharedAt"
	`.execute(db);
	const flights = new Map<string, Found>();
	for (const row of rows) addDelivery(flights, row);
	for (const flight of flights.values()) await keep(db, flight);
}

function addDelivery(flights: Map<string, Found>, row: Delivery): void {
	const read = readJsonWith(format1RecordSchema, row.record);
	const flight = read.ok ? read.value.flight : null;
	if (!read.ok || !flight || flight.date < utcDay(Date.now() - millisecondsInDay)) return;
	const record = read.value;
	const key = `${row.operatorId}/${flightKey(flight)}`;
	const { state, sheets = new Map<string, string>() } = flights.get(key) ?? {};
	if (record.kind === "loadsheet") sheets.set(record.sheetId, record.id);
	const joined = (members: Member[] | undefined, id: string, username: string) =>
		uniqueById([...(members ?? []), { id, username }]);
	const { id, registration } = record.aircraft;
	flights.set(key, {
		operatorId: row.operatorId,
		fleetId: row.fleetId,
		sheets,
		state: {
			ids: unique([...(state?.ids ?? []), releasedFlightId(flight)]),
			plan: { flight, aircraft: { id, registration }, revision: 0 },
			dispatchers: joined(state?.dispatchers, row.senderId, row.senderName),
			crew: joined(state?.crew, row.recipientId, row.recipientName),
			sheetIds: [...sheets.values()],
			marks: [],
		},
	});
}

async function keep(db: Kysely<unknown>, { operatorId, fleetId, state }: Found) {
	const [id] = state.ids;
	await sql`
		insert into "flights" ("operatorId", "id", "key", "fleetId", "state")
		values (${operatorId}, ${id}, ${flightKey(state.plan.flight)}, ${fleetId}, ${JSON.stringify(state)})
	`.execute(db);
	for (const alias of state.ids) {
		await sql`
			insert into "flightAliases" ("operatorId", "alias", "flightId") values (${operatorId}, ${alias}, ${id})
		`.execute(db);
	}
	for (const { id: userId } of [...state.dispatchers, ...state.crew]) {
		const notify = (kind: string, subjectId: string | undefined) =>
			sql`
				insert into "inboxEntries" ("recipientId", "position", "token", "kind", "subjectId")
				values (${userId}, (select coalesce(max("position"), 0) + 1 from "inboxEntries" where "recipientId" = ${userId}),
					${randomUUID()}, ${kind}, ${subjectId})
			`.execute(db);
		await notify("flight", id);
		for (const recordId of state.sheetIds) {
			await sql`
				insert into "deliveries" ("recipientId", "recordId", "sharedAt", "deleted")
				values (${userId}, ${recordId}, ${new Date().toISOString()}, 0) on conflict do nothing
			`.execute(db);
			await notify("record", recordId);
		}
	}
}
