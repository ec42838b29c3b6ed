import type { Kysely } from "kysely";

import { idOf, required } from "../columns";

export async function createLogTable({ schema }: Kysely<unknown>) {
	// Each index also holds the other columns that a search may name, so that no entry is read only to be passed over.
	const index = (name: string, columns: string[]) =>
		schema
			.createIndex(name)
			.on("logEntries")
			.columns(["operatorId", ...columns]);

	const statements = [
		schema
			.createTable("logEntries")
			.addColumn("operatorId", "text", idOf("operators"))
			.addColumn("id", "text", required)
			.addColumn("at", "text", required)
			.addColumn("registrationKey", "text", required)
			.addColumn("flightKey", "text", required)
			.addColumn("userKey", "text", required)
			.addColumn("sentById", "text", idOf("users"))
			.addColumn("receivedAt", "text", required)
			.addColumn("entry", "text", required)
			.addPrimaryKeyConstraint("logEntriesKey", ["operatorId", "id"]),
		index("logByTime", ["at", "id"]),
		index("logByRegistration", ["registrationKey", "at", "id", "flightKey", "userKey"]),
		index("logByFlight", ["flightKey", "at", "id", "registrationKey", "userKey"]),
		index("logByUser", ["userKey", "at", "id", "registrationKey", "flightKey"]),
	];
	for (const statement of statements) await statement.execute();
}
