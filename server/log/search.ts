import type { LogEntry } from "@/contract/log";
import type { LogPage, LogQuery } from "@/contract/log-search";

import type { Db } from "../storage/tables";

import { searchKeys } from "./keys";

const PAGE_SIZE = 50;

/** A page starts from the last entry of the one before, so the thousandth costs no more than the first. */
export async function searchLog(db: Db, operatorId: string, query: LogQuery, size = PAGE_SIZE): Promise<LogPage> {
	const { registrationKey, flightKey, userKey } = searchKeys(query);
	const [afterAt = "", afterId = ""] = query.after?.split("_") ?? [];
	const rows = await db
		.selectFrom("logEntries")
		.select(["id", "at", "receivedAt", "entry"])
		.select((eb) => eb.selectFrom("users").select("username").whereRef("users.id", "=", "sentById").as("sentBy"))
		.where("operatorId", "=", operatorId)
		.$if(!!query.registration, (entries) => entries.where("registrationKey", "=", registrationKey))
		.$if(!!query.flight, (entries) => entries.where("flightKey", "=", flightKey))
		.$if(!!query.user, (entries) => entries.where("userKey", "=", userKey))
		.$if(!!query.from, (entries) => entries.where("at", ">=", `${query.from}T00:00:00.000Z`))
		// Given two upper bounds, SQLite may start from the wrong one.
		.$if(!!query.to && !query.after, (entries) => entries.where("at", "<=", `${query.to}T23:59:59.999Z`))
		.$if(!!query.after, (entries) =>
			entries.where((eb) => eb(eb.refTuple("at", "id"), "<", eb.tuple(afterAt, afterId))),
		)
		.orderBy("at", "desc")
		.orderBy("id", "desc")
		.limit(size + 1)
		.execute();

	const last = rows.length > size ? rows[size - 1] : undefined;
	return {
		entries: rows.slice(0, size).map(({ entry, sentBy, receivedAt }) => ({
			...(JSON.parse(entry) as LogEntry),
			sentBy: sentBy ?? "",
			receivedAt,
		})),
		next: last ? `${last.at}_${last.id}` : null,
	};
}
