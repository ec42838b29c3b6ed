import type { Kysely } from "kysely";

import { idOf, required } from "../columns";

export async function addAdminColumns({ schema }: Kysely<unknown>) {
	const statements = [
		schema.alterTable("aircraft").addColumn("limits", "text"),
		schema.alterTable("fleets").addColumn("deletedAt", "text"),
		schema
			.createTable("suspectConfirmations")
			.addColumn("packageId", "text", idOf("packages"))
			.addColumn("version", "text", required)
			.addColumn("confirmedBy", "text", idOf("users"))
			.addColumn("confirmedAt", "text", required)
			.addColumn("suspects", "text", required)
			.addPrimaryKeyConstraint("suspectConfirmationsKey", ["packageId", "version"]),
	];
	for (const statement of statements) await statement.execute();
}
