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

export function sqliteDialect(file: string): Dialect {
	const connection = new Sqlite(file);
	connection.pragma("journal_mode = WAL");
	// In WAL mode the default syncs only at checkpoints, and a power cut would lose acknowledged writes.
	connection.pragma("synchronous = FULL");
	connection.pragma("foreign_keys = ON");

	const database = withStatementCache(connection);
	return Object.assign(new SqliteDialect({ database }), {
		createAdapter: () => new TransactionalAdapter(),
		createDriver: () => new WaitingDriver({ database }),
	});
}
