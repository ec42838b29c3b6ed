import { type Migration, Migrator } from "kysely";

import { createFirstTables } from "./first-tables";
import { addAdminColumns } from "./migrations/admin";
import { createFlightTables } from "./migrations/flights";
import { createLogTable } from "./migrations/log";
import { addSyncTables } from "./migrations/sync";
import type { Db } from "./tables";

/** Forward only. Never edit one that has been released: add the next. */
const MIGRATIONS: Record<string, Migration> = {
	"0001-first-tables": { up: createFirstTables },
	"0002-admin-columns": { up: addAdminColumns },
	"0003-log": { up: createLogTable },
	"0004-flights": { up: createFlightTables },
	"0005-sync": { up: addSyncTables },
};

/** Brings the tables up to date. Servers that start at once take turns. */
export async function migrate(db: Db) {
	const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
	const { error } = await migrator.migrateToLatest();
	if (!error) return;
	// Kysely's words for a migration that the database has had and this release does not know.
	if (/previously executed migration .* is missing/.test(String(error))) {
		throw new Error("A later release has upgraded this database. Run that release, or restore a back-up");
	}
	throw error;
}
