import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";

import Sqlite from "better-sqlite3";

import { clientOf } from "@/testing/api";
import { emptyStorage } from "@/testing/api-storage";

let storage, child;

beforeEach(async () => void (storage = await emptyStorage()));

afterEach(async () => {
	if (child.kill()) await once(child, "exit");
	await storage.remove();
});

function runWithNoCommand(variables = {}) {
	const env = { ...process.env, PORT: "0", DATA_DIR: storage.dataDir, ...variables };
	child = spawn(process.execPath, ["--import", "tsx", "cli/main.ts"], { env, cwd: path.join(__dirname, "..") });
}

test("with no command it serves the sample on loopback, whatever HOST and DATABASE_URL say", async () => {
	const noDatabase = `postgres:///none?host=${storage.dataDir}`;
	runWithNoCommand({ HOST: "127.0.0.2", DATABASE_URL: noDatabase });
	const printed = String(await once(child.stdout, "data"));
	expect(printed).toMatch(/http:\/\/127\.0\.0\.1:\d+[^]*DEMO[^]*pilot, copilot, dispatcher or admin[^]*demo-flight/);

	const account = { operatorCode: "DEMO", username: "pilot", password: "demo-flight" };
	const reply = await clientOf(/http\S+/.exec(printed)[0]).post("/auth/sign-in", account);
	expect(reply).toMatchObject({ status: 200, body: { role: "pilot" } });
});

test("it refuses a real operator's folder, and leaves it as its own release can open it", async () => {
	const database = new Sqlite(path.join(storage.dataDir, "database.sqlite"));
	database.exec(readFileSync(path.join(__dirname, "../server/storage/fixtures/release-0.1/database.sql"), "utf8"));
	const content = () => ["sqlite_schema", "operators"].map((table) => database.prepare(`select * from ${table}`).all());
	const before = content();

	runWithNoCommand();
	const [complaint, [status]] = await Promise.all([text(child.stderr), once(child, "exit")]);
	expect([status, complaint]).toEqual([1, expect.stringContaining("belongs to the operator OLD")]);
	expect(content()).toEqual(before);
	database.close();
});
