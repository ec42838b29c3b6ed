import { LOG_BATCH_SIZE, type LogEntry, logEntrySchema } from "@/contract/log";
import type { SavedRecord } from "@/contract/records";
import { crewApi } from "@/services/crew-api";
import { APP_VERSION, newId } from "@/services/device";

import { defineMessage } from "./outbox";
import { useAccounts, useSession } from "./useSession";

/** Entries belong to the operator, so any of its users sends them, and no one else. A refused one is offered again. */
export const logEntries = defineMessage<LogEntry>({
	kind: "log",
	format: 1,
	schema: logEntrySchema,
	isDue: ({ operatorId }) => operatorId === useAccounts.getState().session?.operator.id,
	send: (entry, signal) => crewApi.log([entry], signal),
	bulk: { size: LOG_BATCH_SIZE, send: crewApi.log },
});

export type Calculation = Pick<LogEntry, "kind" | "aircraft" | "flight" | "database" | "input" | "answer">;

/** It holds nothing up. If the entry cannot be stored, the outbox reports that and tries again. */
export function writeLog(event: LogEntry["event"], calculation: Calculation): void {
	const user = useSession.getState().session?.user;
	if (!user) return;
	const stamp = { id: newId(), at: new Date().toISOString(), appVersion: APP_VERSION };
	logEntries.post({ ...calculation, ...stamp, event, userId: user.id, username: user.username }).catch(() => {});
}

/** What a record has that the entry says already, or that is only a copy from its database. */
const LEFT_OUT = ["format", "userId", "balance"];

export function logRecord(event: LogEntry["event"], record: SavedRecord): void {
	const { kind, aircraft, flight, database, result, ...details } = record;
	const { input, ...figures } = result;
	const kept = Object.fromEntries(Object.entries(details).filter(([key]) => !LEFT_OUT.includes(key)));
	writeLog(event, { kind, aircraft, flight, database, input: { ...input }, answer: { ...figures, record: kept } });
}
