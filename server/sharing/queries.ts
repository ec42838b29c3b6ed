import { isDeepStrictEqual } from "node:util";

import type { Member } from "@/contract/flight";
import type { SavedRecord } from "@/contract/records";
import type { FlightReference, FlightReport, ShareRequest } from "@/contract/sharing";
import { unique, uniqueById } from "@/engine/flight/files";
import { flightIdOf } from "@/engine/flight/summarise";

import { getFleetAircraft } from "../aircraft/queries";
import { findFlights, membersOf, type OpenFlight, openFlight, saveFlight } from "../flights/queries";
import { changeFlights } from "../flights/tables";
import { HttpError } from "../http-error";
import { sortedBy } from "../names";
import type { Caller } from "../sessions/queries";
import type { Db } from "../storage/tables";

import { addToInbox, deliver } from "./inbox";
import { keepRecord, readSendable } from "./records";

/** The enabled pilots of an aircraft's fleet. */
export async function listCrew(db: Db, { userId }: Caller, aircraftId: string): Promise<Member[]> {
	const { fleetId } = await getFleetAircraft(db, userId, aircraftId);
	const crew = await db
		.selectFrom("users")
		.innerJoin("memberships", "userId", "users.id")
		.select(["id", "username"])
		.where((eb) => eb.and({ fleetId, role: "pilot", disabled: 0 }))
		.execute();
	return sortedBy(crew, ({ username }) => username);
}

/** Everyone on a flight has all its loadsheets, so that they all see the same one in force. */
async function publishFlight(db: Db, operatorId: string, flight: OpenFlight) {
	const { state, before } = flight;
	if (before.length === 1 && isDeepStrictEqual(before[0]?.state, state)) return;
	await saveFlight(db, operatorId, flight);
	const told = uniqueById([...membersOf(state), ...before.flatMap((row) => membersOf(row.state))]);
	for (const { id } of told) await addToInbox(db, { recipientId: id, kind: "flight", subjectId: state.ids[0] ?? "" });
	for (const { id } of membersOf(state)) for (const sheetId of state.sheetIds) await deliver(db, id, sheetId);
}

function withSheet(flight: OpenFlight, record: SavedRecord): OpenFlight {
	const { state } = flight;
	if (!state.ids.includes(flightIdOf(record))) throw new HttpError("INVALID", "The record belongs to another flight");
	if (record.kind !== "loadsheet") return flight;
	return { ...flight, state: { ...state, sheetIds: unique([...state.sheetIds, record.id]) } };
}

/** The first release cannot say that a flight has changed aircraft, but a loadsheet for another one shows it. */
async function flightNamedBy(db: Db, operatorId: string, record: SavedRecord): Promise<FlightReference | undefined> {
	const { flight, aircraft } = record;
	if (!flight) return undefined;
	const ids = [flightIdOf(record)];
	const known = (await findFlights(db, operatorId, ids))[0]?.state.plan;
	const isSwap = known && record.kind === "loadsheet" && known.aircraft?.id !== aircraft.id;
	return {
		ids,
		plan: isSwap ? { ...known, aircraft, revision: known.revision + 1 } : { flight, aircraft, revision: 0 },
	};
}

/** The sender, the aircraft and the fleet are the server's own facts, whatever the record says of them. */
export async function share(database: Db, caller: Caller, request: ShareRequest) {
	const { operatorId, userId } = caller;
	const { recipientIds, removedIds = [] } = request;
	const record = readSendable(request.record);
	const { registration, typeCode } = await getFleetAircraft(database, userId, record.aircraft.id);
	if (record.aircraft.registration !== registration || record.aircraft.typeCode !== typeCode) {
		throw new HttpError("CONFLICT", `This aircraft is now ${registration}, type ${typeCode}. Calculate again`);
	}
	const recipients = (await listCrew(database, caller, record.aircraft.id)).filter(({ id }) =>
		recipientIds.includes(id),
	);
	if (recipients.length < unique(recipientIds).length) {
		throw new HttpError("INVALID", `Only the pilots of ${registration}'s fleet can receive this`);
	}

	await changeFlights(database, operatorId, async (db) => {
		await keepRecord(db, caller, request.record);
		const reference = request.flight ?? (await flightNamedBy(db, operatorId, record));
		if (reference) {
			const flight = withSheet(await openFlight(db, caller, reference), record);
			const crew = uniqueById([...flight.state.crew.filter(({ id }) => !removedIds.includes(id)), ...recipients]);
			await publishFlight(db, operatorId, { ...flight, state: { ...flight.state, crew } });
		}
		for (const { id } of recipients) await deliver(db, id, record.id, { again: true });
	});
}

/** Takes a correction, a swap, and the cockpit's sheets and marks, for the flight's dispatchers and crew alone. */
export const report = (database: Db, caller: Caller, { marks, sheets, ...reference }: FlightReport) =>
	changeFlights(database, caller.operatorId, async (db) => {
		let flight = await openFlight(db, caller, reference);
		const isCrew = flight.state.crew.some(({ id }) => id === caller.userId);
		if (!isCrew && marks.length + sheets.length > 0)
			throw new HttpError("FORBIDDEN", "You are not on this flight's crew");
		for (const sheet of sheets) {
			const record = readSendable(sheet);
			if (record.kind !== "loadsheet") throw new HttpError("INVALID", "Only a loadsheet goes back to dispatch");
			await keepRecord(db, caller, sheet);
			flight = withSheet(flight, record);
		}
		const { state } = flight;
		const added = marks.filter(({ id }) => !state.marks.some((mark) => mark.id === id));
		const signed = uniqueById(added).map((mark) => ({ ...mark, userId: caller.userId }));
		await publishFlight(db, caller.operatorId, { ...flight, state: { ...state, marks: [...state.marks, ...signed] } });
	});
