import { setTimeout } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import {
	CompiledQuery,
	type DatabaseConnection,
	type Dialect,
	SqliteAdapter,
	type SqliteDatabase,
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

/** Preparing a query costs more than running it, and the server has only a few hundred different ones. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
	const statements = new Map<string, Sqlite.Statement>();
	return {
		close: () => connection.close(),
		prepare(sql) {
			const statement = statements.get(sql) ?? connection.prepare(sql);
			statements.set(sql, statement);
			return statement;
		},
	};
}

/** When two processes switch a new file at once, SQLite turns one away instead of making it wait. */
async function switchToWal(connection: Sqlite.Database, triesLeft = 20): Promise<void> {
	try {
		connection.pragma("journal_mode = WAL");
	} catch (error) {
		if (triesLeft === 0 || !(error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY")) throw error;
		await setTimeout(50);
		await switchToWal(connection, triesLeft - 1);
	}
}

export async function sqliteDialect(file: string): Promise<Dialect> {
	const connection = new Sqlite(file);
	await switchToWal(connection);
	// In WAL mode the default syncs only at checkpoints, and a power cut would lose acknowledged writes.
	connection.pragma("synchronous = FULL");
	connection.pragma("foreign_keys = ON");

	const database = withStatementCache(connection);
	return Object.assign(new SqliteDialect({ database }), {
		createAdapter: () => new TransactionalAdapter(),
		createDriver: () => new WaitingDriver({ database }),
	});
}
