import { mkdir } from "node:fs/promises";
import path from "node:path";

import { Kysely } from "kysely";

import type { Operator } from "@/contract/account";
import type { DatabaseFile } from "@/contract/database";

import { FileStore } from "./storage/file-store";
import { migrate } from "./storage/migrate";
import { postgresDialect } from "./storage/postgres";
import { sqliteDialect } from "./storage/sqlite";
import type { Db, Tables } from "./storage/tables";
import { Workers } from "./workers/pool";

export interface StorageSettings {
	/** Holds the published files, and the SQLite file where there is one. */
	dataDir: string;
	/** Selects PostgreSQL. */
	databaseUrl?: string;
	/** Throws if the data is not for this server. It runs before any migration, so a refusal changes nothing. */
	checkOperators?: (operators: Pick<Operator, "code" | "name">[]) => void;
}

export interface BackendSettings extends StorageSettings {
	/** What Admin offers as a workbook to start from. */
	sampleDatabase?: () => Promise<DatabaseFile>;
}

/** All of a server's state. A process keeps none of its own. */
export interface Backend extends Pick<BackendSettings, "sampleDatabase"> {
	db: Db;
	files: FileStore;
	workers: Workers;
	close(): Promise<void>;
}

async function operatorsIn(db: Db) {
	const isNew = !(await db.introspection.getTables()).some(({ name }) => name === "operators");
	return isNew ? [] : db.selectFrom("operators").select(["code", "name"]).execute();
}

export async function openBackend(settings: BackendSettings): Promise<Backend> {
	const { dataDir, databaseUrl, checkOperators, sampleDatabase } = settings;
	await mkdir(dataDir, { recursive: true, mode: 0o700 });
	const files = await FileStore.open(path.resolve(dataDir, "files"));
	const dialect = databaseUrl
		? postgresDialect(databaseUrl)
		: await sqliteDialect(path.join(dataDir, "database.sqlite"));
	const db = new Kysely<Tables>({ dialect });
	try {
		checkOperators?.(await operatorsIn(db));
		await migrate(db);
	} catch (error) {
		await db.destroy();
		throw error;
	}
	const workers = new Workers();
	return { db, files, workers, sampleDatabase, close: () => workers.close().finally(() => db.destroy()) };
}
