import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Client } from "pg";

const POSTGRES = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement, url = POSTGRES) {
	const client = new Client(url);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** Settings for an empty folder and database, and `remove` to be rid of them. */
export async function emptyStorage(kind = "SQLite") {
	const dataDir = mkdtempSync(path.join(tmpdir(), "efb-api-"));
	const removeFolder = async () => rmSync(dataDir, { recursive: true, force: true });
	if (kind === "SQLite") return { dataDir, remove: removeFolder };

	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await onPostgres(`create database ${name}`);
	const url = new URL(POSTGRES);
	url.pathname = name;
	const remove = () => onPostgres(`drop database ${name} with (force)`).finally(removeFolder);
	return { dataDir, databaseUrl: url.href, remove };
}

/** Jest's `describe`, once for each database. The body is told which. */
export function describeOnBothDatabases(title, body) {
	describe(`${title}, on SQLite`, () => body("SQLite"));
	if (POSTGRES) describe(`${title}, on PostgreSQL`, () => body("PostgreSQL"));
	else test.skip(`${title}, on PostgreSQL (skipped: TEST_DATABASE_URL is not set)`, () => {});
}
