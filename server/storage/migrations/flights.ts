import { type Kysely, sql } from "kysely";

import { idOf, required } from "../columns";

import { adoptFlightsInProgress } from "./flights-in-progress";

export async function createFlightTables(db: Kysely<unknown>) {
	const { schema } = db;
	const statements = [
		schema
			.createTable("flights")
			.addColumn("operatorId", "text", idOf("operators"))
			.addColumn("id", "text", required)
			.addColumn("key", "text", required)
			.addColumn("fleetId", "text", idOf("fleets"))
			.addColumn("state", "text", required)
			.addPrimaryKeyConstraint("flightsKey", ["operatorId", "id"]),
		schema.createIndex("flightsByKey").on("flights").columns(["operatorId", "key"]),
		schema
			.createTable("flightAliases")
			.addColumn("operatorId", "text", idOf("operators"))
			.addColumn("alias", "text", required)
			.addColumn("flightId", "text", required)
			.addPrimaryKeyConstraint("flightAliasesKey", ["operatorId", "alias"]),
		schema
			.createTable("inboxEntries")
			.addColumn("recipientId", "text", idOf("users"))
			.addColumn("position", "integer", required)
			.addColumn("token", "text", required)
			.addColumn("kind", "text", required)
			.addColumn("subjectId", "text", required)
			.addPrimaryKeyConstraint("inboxEntriesKey", ["recipientId", "position"]),
	];
	for (const statement of statements) await statement.execute();
	await sql`
		insert into "inboxEntries" ("recipientId", "position", "token", "kind", "subjectId")
		select "recipientId", row_number() over (partition by "recipientId" order by "sharedAt", "recordId"),
			"recordId", 'record', "recordId"
		from "deliveries" where "deleted" = 0
	`.execute(db);
	await adoptFlightsInProgress(db);
}
