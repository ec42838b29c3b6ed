import { z } from "zod";

import type { User } from "@/contract/account";
import { idSchema } from "@/contract/common";
import type { SharedFlight } from "@/contract/flight";
import type { Inbox } from "@/contract/sharing";
import { marksOf, newFlightFile, unique, withShared } from "@/engine/flight/files";
import { demand } from "@/services/api";
import { newId } from "@/services/device";
import { flightApi } from "@/services/flight-api";

import { defineMessage } from "../outbox";
import { createUserStore } from "../persisted";
import { signedInUser } from "../useSession";

import { changeFlight, flightFile, flushFlights, putFlights, useFlights } from "./files";
import { addMark } from "./marks";
import { type Arrival, keepRecords, recordsOf, useRecords } from "./records";
import { reportFlight } from "./report";

const inboxStateSchema = z.object({
	/** Everything up to here is on the device. */
	cursor: z.string().nullable(),
	/** Received records that were deleted, until the outbox has taken that over. */
	dismissed: z.array(idSchema),
});

const useInbox = createUserStore<z.infer<typeof inboxStateSchema>>({
	name: "inbox",
	format: 1,
	schema: inboxStateSchema,
	initial: { cursor: null, dismissed: [] },
});

const dismissals = defineMessage({
	kind: "dismissal",
	format: 1,
	schema: z.object({ id: idSchema, seen: z.string().nullable() }),
	send: ({ id, seen }, signal) => flightApi.dismiss(id, seen, signal),
});

/** Keeps a deleted record from coming back, unless it has been shared again since the last sync. */
export const dismiss = (id: string) => dismissals.post({ id, seen: useInbox.getState().cursor });

/** Fetches what is new for this user, a page at a time, and tells the server which sheets have arrived. */
export async function receiveInbox(signal: AbortSignal): Promise<void> {
	const { dismissed } = useInbox.getState();
	for (const id of dismissed) await dismiss(id);
	for (let more = true; more;) {
		const { value: page } = demand(await flightApi.fetchInbox(useInbox.getState().cursor, signal));
		await receive({ ...page, records: page.records.filter(({ record }) => !dismissed.includes(record.id)) });
		await useInbox.commit({ cursor: page.cursor, dismissed: [] });
		more = page.more;
	}
}

async function receive({ flights, records, restarted }: Inbox): Promise<void> {
	const user = signedInUser();
	if (restarted && user.role === "dispatcher") forgetWhatWasSent();
	// Flights first: until its sheet is on the device, a flight has none in force.
	for (const shared of flights) {
		const file = useFlights.getState().flights.find(shared) ?? newFlightFile(shared.ids[0] ?? newId(), null);
		putFlights([withShared(file, shared, user)]);
	}
	const arrived = await keepRecords(user.id, newAmong(records));
	for (const { flightId, kind, senderName } of arrived) {
		if (senderName) changeFlight(flightId, ({ news }) => ({ news: unique([...news, kind]) }));
	}
	const flightIds = unique([...flights.flatMap(({ ids }) => ids), ...arrived.map(({ flightId }) => flightId)]);
	const files = unique(flightIds.map(flightFile));
	for (const { id, shared } of files) if (shared) markReceived(id, shared, user);
	await flushFlights();
	for (const { id } of files) await reportFlight(id);
}

/** A restored server may have lost a flight. Each reads as not sent, and is one tap from it, until the server names it. */
function forgetWhatWasSent(): void {
	const { all } = useFlights.getState().flights;
	putFlights(
		all.flatMap((file) => (file.shared ? [{ ...file, shared: { ...file.shared, sheetIds: [], marks: [] } }] : [])),
	);
}

/** The user's own sheets come back too, for their other tablets, but not to one on which they were deleted. */
function newAmong(records: Arrival[]): Arrival[] {
	const held = new Set(useRecords.getState().summaries.map(({ id }) => id));
	const deleted = new Set(useFlights.getState().flights.all.flatMap((file) => file.deletedSheets.map(({ id }) => id)));
	return records.filter(({ record, senderName }) => !held.has(record.id) && (senderName || !deleted.has(record.id)));
}

function markReceived(flightId: string, { crew, sheetIds }: SharedFlight, user: User): void {
	if (!crew.some(({ id }) => id === user.id)) return;
	const file = flightFile(flightId);
	const marked = marksOf(file).filter(({ userId }) => userId === user.id);
	for (const { id } of recordsOf(file)) {
		const isNew = sheetIds.includes(id) && !marked.some(({ recordId }) => recordId === id);
		if (isNew) addMark(flightId, { kind: "received", recordId: id });
	}
}
