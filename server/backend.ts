import { mkdir } from "node:fs/promises";
import path from "node:path";

import { Kysely } from "kysely";

import { FileStore } from "./storage/file-store";
import { migrate } from "./storage/migrate";
import { postgresDialect } from "./storage/postgres";
import { sqliteDialect } from "./storage/sqlite";
import type { Db, Tables } from "./storage/tables";

export interface StorageSettings {
	/** Holds the published files, and the SQLite file where there is one. */
	dataDir: string;
	/** Selects PostgreSQL. */
	databaseUrl?: string;
}

/** All of a server's state. A process keeps none of its own. */
export interface Backend {
	db: Db;
	files: FileStore;
	close(): Promise<void>;
}

export async function openBackend({ dataDir, databaseUrl }: StorageSettings): Promise<Backend> {
	await mkdir(dataDir, { recursive: true, mode: 0o700 });
	const files = await FileStore.open(path.resolve(dataDir, "files"));
	const dialect = databaseUrl
		? postgresDialect(databaseUrl)
		: await sqliteDialect(path.join(dataDir, "database.sqlite"));
	const db = new Kysely<Tables>({ dialect });
	try {
		await migrate(db);
	} catch (error) {
		await db.destroy();
		throw error;
	}
	return { db, files, close: () => db.destroy() };
}
