import { type Dialect, PostgresDialect } from "kysely";
import { Pool } from "pg";

export function postgresDialect(connectionString: string): Dialect {
	const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
	// Unheard, a lost connection would end the process. Its query fails, and the pool replaces it.
	const report = (error: Error) => console.error(`Lost a connection to PostgreSQL: ${error.message}`);
	pool.on("connect", (client) => client.on("error", report));
	pool.on("error", () => {});
	return new PostgresDialect({ pool });
}
