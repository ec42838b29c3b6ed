import type { LogEntry } from "@/contract/log";

import type { Db } from "../storage/tables";

import { searchKeys } from "./keys";

/** An entry that comes again changes nothing: the log is only ever added to. */
export async function storeLogEntries(db: Db, sender: { operatorId: string; userId: string }, entries: LogEntry[]) {
	if (entries.length === 0) return;
	const receivedAt = new Date().toISOString();
	const rows = entries.map((entry) => ({
		...searchKeys({ registration: entry.aircraft.registration, flight: entry.flight?.number, user: entry.username }),
		operatorId: sender.operatorId,
		id: entry.id,
		// With milliseconds always, so that the text sorts as the time does.
		at: new Date(entry.at).toISOString(),
		sentById: sender.userId,
		receivedAt,
		entry: JSON.stringify(entry),
	}));
	await db
		.insertInto("logEntries")
		.values(rows)
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}
