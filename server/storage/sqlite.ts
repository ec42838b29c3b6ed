import Sqlite from "better-sqlite3";
import {
	CompiledQuery,
	type DatabaseConnection,
	type Dialect,
	SqliteAdapter,
	SqliteDialect,
	SqliteDriver,
} from "kysely";

/** Kysely would otherwise migrate outside a transaction, and a crash would leave half the tables. */
class TransactionalAdapter extends SqliteAdapter {
	override get supportsTransactionalDdl() {
		return true;
	}
}

/** Waits for another process, such as `create-operator`, at the start. A plain `begin` would fail halfway instead. */
class WaitingDriver extends SqliteDriver {
	override async beginTransaction(connection: DatabaseConnection) {
		await connection.executeQuery(CompiledQuery.raw("begin immediate"));
	}
}

export function sqliteDialect(file: string): Dialect {
	const database = new Sqlite(file);
	database.pragma("journal_mode = WAL");
	// In WAL mode the default syncs only at checkpoints, and a power cut would lose acknowledged writes.
	database.pragma("synchronous = FULL");
	database.pragma("foreign_keys = ON");

	return Object.assign(new SqliteDialect({ database }), {
		createAdapter: () => new TransactionalAdapter(),
		createDriver: () => new WaitingDriver({ database }),
	});
}
