import { setImmediate } from "node:timers/promises";

import Papa from "papaparse";

import type { LogFilter, LoggedEntry } from "@/contract/log-search";

import type { Db } from "../storage/tables";

import { searchLog } from "./search";

const ROWS_AT_A_TIME = 200;
/** Without it, Excel takes UTF-8 for the local code page. */
const BYTE_ORDER_MARK = "\uFEFF";
/** A cell that a spreadsheet would run. It gets an apostrophe in front. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

const COLUMNS: Record<string, (entry: LoggedEntry) => string | undefined> = {
	"Time (UTC)": ({ at }) => at,
	Calculation: ({ kind }) => kind,
	Event: ({ event }) => event,
	User: ({ username }) => username,
	Registration: ({ aircraft }) => aircraft.registration,
	Type: ({ aircraft }) => aircraft.typeCode,
	Flight: ({ flight }) => flight?.number,
	"Flight date": ({ flight }) => flight?.date,
	Departure: ({ flight }) => flight?.departure,
	Destination: ({ flight }) => flight?.destination,
	"Database version": ({ database }) => database.version,
	"Database checksum": ({ database }) => database.checksum,
	"App version": ({ appVersion }) => appVersion,
	"Sent by": ({ sentBy }) => sentBy,
	"Received (UTC)": ({ receivedAt }) => receivedAt,
	ID: ({ id }) => id,
	Input: ({ input }) => JSON.stringify(input),
	Answer: ({ answer }) => JSON.stringify(answer),
};

const asCsv = (rows: (string | undefined)[][]) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The matching entries as CSV, read only as fast as the client takes them. */
export async function* exportLog(db: Db, operatorId: string, filter: LogFilter) {
	yield BYTE_ORDER_MARK + asCsv([Object.keys(COLUMNS)]);
	let after: string | undefined;
	do {
		const { entries, next } = await searchLog(db, operatorId, { ...filter, after }, ROWS_AT_A_TIME);
		if (entries.length > 0) yield asCsv(entries.map((entry) => Object.values(COLUMNS).map((read) => read(entry))));
		after = next ?? undefined;
		// SQLite answers without ever waiting, so other requests need a turn.
		await setImmediate();
	} while (after);
}
