import type { Kysely } from "kysely";

import { idOf, key, partOf, required } from "./columns";

export async function createFirstTables({ schema }: Kysely<unknown>) {
	const operatorTable = (name: string) => schema.createTable(name).addColumn("operatorId", "text", idOf("operators"));

	const statements = [
		schema
			.createTable("operators")
			.addColumn("id", "text", key)
			.addColumn("code", "text", (column) => column.notNull().unique())
			.addColumn("name", "text", required)
			.addColumn("units", "text", required)
			.addColumn("revision", "text", required),
		operatorTable("users")
			.addColumn("id", "text", key)
			.addColumn("username", "text", required)
			.addColumn("usernameKey", "text", required)
			.addColumn("passwordHash", "text", required)
			.addColumn("role", "text", required)
			.addColumn("disabled", "integer", required)
			.addColumn("sessionEpoch", "integer", required)
			.addColumn("inboxRevision", "text", required)
			.addColumn("createdAt", "text", required)
			.addUniqueConstraint("usersByName", ["operatorId", "usernameKey"]),
		schema
			.createTable("sessions")
			.addColumn("tokenHash", "text", key)
			.addColumn("userId", "text", idOf("users"))
			.addColumn("epoch", "integer", required)
			.addColumn("expiresAt", "text", required),
		schema
			.createTable("signInAttempts")
			.addColumn("key", "text", key)
			.addColumn("count", "integer", required)
			.addColumn("lastAt", "text", required),
		schema.createIndex("signInAttemptsByTime").on("signInAttempts").column("lastAt"),
		operatorTable("fleets").addColumn("id", "text", key).addColumn("name", "text", required),
		schema
			.createTable("memberships")
			.addColumn("userId", "text", idOf("users"))
			.addColumn("fleetId", "text", idOf("fleets"))
			.addPrimaryKeyConstraint("membershipsKey", ["userId", "fleetId"]),
		operatorTable("packages")
			.addColumn("id", "text", key)
			.addColumn("kind", "text", required)
			.addColumn("identity", "text", required)
			.addColumn("typeCode", "text")
			.addColumn("currentVersion", "text")
			.addUniqueConstraint("packagesByIdentity", ["operatorId", "kind", "identity"]),
		schema
			.createTable("packageVersions")
			.addColumn("packageId", "text", idOf("packages"))
			.addColumn("version", "text", required)
			.addColumn("checksum", "text", required)
			.addColumn("listing", "text", required)
			.addColumn("penaltyIndex", "text", required)
			.addPrimaryKeyConstraint("packageVersionsKey", ["packageId", "version"]),
		operatorTable("aircraft")
			.addColumn("id", "text", key)
			.addColumn("fleetId", "text", idOf("fleets"))
			.addColumn("registration", "text", required)
			.addColumn("typeCode", "text", required)
			.addColumn("perfDbId", "text", (column) => column.references("packages.id"))
			.addColumn("dow", "double precision", required)
			.addColumn("doi", "double precision", required)
			.addColumn("engine", "text", required)
			.addColumn("notes", "text", required)
			.addUniqueConstraint("aircraftByRegistration", ["operatorId", "registration"]),
		operatorTable("deferrals")
			.addColumn("id", "text", required)
			.addColumn("aircraftId", "text", partOf("aircraft"))
			.addColumn("melItemNumber", "text", required)
			.addColumn("enteredBy", "text", idOf("users"))
			.addColumn("enteredAt", "text", required)
			.addColumn("expiresAt", "text", required)
			.addColumn("clearedBy", "text", (column) => column.references("users.id"))
			.addColumn("clearedAt", "text")
			.addPrimaryKeyConstraint("deferralsKey", ["operatorId", "id"]),
		schema.createIndex("deferralsByState").on("deferrals").columns(["operatorId", "clearedAt"]),
		operatorTable("deferralAliases")
			.addColumn("id", "text", required)
			.addColumn("aircraftId", "text", partOf("aircraft"))
			.addColumn("deferralId", "text", required)
			.addColumn("enteredAt", "text", required)
			.addPrimaryKeyConstraint("deferralAliasesKey", ["operatorId", "id"]),
		operatorTable("sharedRecords")
			.addColumn("id", "text", required)
			.addColumn("senderId", "text", idOf("users"))
			.addColumn("fleetId", "text", idOf("fleets"))
			.addColumn("record", "text", required)
			.addPrimaryKeyConstraint("sharedRecordsKey", ["operatorId", "id"]),
		schema
			.createTable("deliveries")
			.addColumn("recipientId", "text", idOf("users"))
			.addColumn("recordId", "text", required)
			.addColumn("sharedAt", "text", required)
			.addColumn("deleted", "integer", required)
			.addPrimaryKeyConstraint("deliveriesKey", ["recipientId", "recordId"]),
		operatorTable("weatherReports")
			.addColumn("icao", "text", required)
			.addColumn("kind", "text", required)
			.addColumn("raw", "text", required)
			.addColumn("issuedAt", "text", required)
			.addColumn("corrected", "integer", required)
			.addColumn("sample", "integer", required)
			.addPrimaryKeyConstraint("weatherReportsKey", ["operatorId", "icao", "kind"]),
		operatorTable("notams")
			.addColumn("icao", "text", required)
			.addColumn("id", "text", required)
			.addColumn("text", "text", required)
			.addColumn("start", "text")
			.addColumn("end", "text")
			.addColumn("endKind", "text", required)
			.addColumn("sample", "integer", required)
			.addPrimaryKeyConstraint("notamsKey", ["operatorId", "icao", "id"]),
		operatorTable("endedNotams")
			.addColumn("icao", "text", required)
			.addColumn("id", "text", required)
			.addPrimaryKeyConstraint("endedNotamsKey", ["operatorId", "icao", "id"]),
	];

	for (const statement of statements) await statement.execute();
}
