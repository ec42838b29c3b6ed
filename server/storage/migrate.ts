import { type Migration, Migrator } from "kysely";

import { createFirstTables } from "./first-tables";
import type { Db } from "./tables";

/** Forward only. Never edit one that has been released: add the next. */
const MIGRATIONS: Record<string, Migration> = {
	"0001-first-tables": { up: createFirstTables },
};

/** Brings the tables up to date. A database that a later release has migrated is refused, and left as it is. */
export async function migrate(db: Db) {
	const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
	const { error } = await migrator.migrateToLatest();
	if (error) throw error;
}
