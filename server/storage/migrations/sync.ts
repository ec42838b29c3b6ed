import { type Kysely, sql } from "kysely";

import { idOf, required } from "../columns";

export async function addSyncTables(db: Kysely<unknown>) {
	const { schema } = db;
	const revisionTable = (name: string) =>
		schema
			.createTable(name)
			.addColumn("operatorId", "text", idOf("operators"))
			.addColumn("id", "text", required)
			.addPrimaryKeyConstraint(`${name}Key`, ["operatorId", "id"]);
	const aliases = schema.alterTable("deferralAliases");

	const statements = [
		revisionTable("pastRevisions").addColumn("endedAt", "text", required),
		schema.createIndex("pastRevisionsByTime").on("pastRevisions").columns(["operatorId", "endedAt"]),
		revisionTable("lostRevisions")
			.addColumn("noticedAt", "text", required)
			.addColumn("noticedBy", "text", required)
			.addColumn("confirmedAt", "text"),
		schema
			.createTable("lastSyncs")
			.addColumn("userId", "text", (column) => idOf("users")(column).primaryKey())
			.addColumn("at", "text", required)
			.addColumn("appVersion", "text")
			.addColumn("readsFormat", "integer", required)
			.addColumn("dataStamp", "text"),
		aliases.addColumn("expiresAt", "text", (column) => column.notNull().defaultTo("")),
		aliases.addColumn("withdrawn", "integer", (column) => column.notNull().defaultTo(0)),
		aliases.addColumn("sentBy", "text"),
		aliases.addColumn("receivedAt", "text"),
		schema.createIndex("deferralAliasesByDeferral").on("deferralAliases").columns(["operatorId", "deferralId"]),
	];
	for (const statement of statements) await statement.execute();

	// It stands for all that came before, and dates the present revision.
	await sql`insert into "pastRevisions" select id, 'earlier', ${new Date().toISOString()} from operators`.execute(db);
	await sql`
		update "deferralAliases" set "expiresAt" = deferrals."expiresAt" from deferrals
		where deferrals."operatorId" = "deferralAliases"."operatorId" and deferrals.id = "deferralId"
	`.execute(db);
}
