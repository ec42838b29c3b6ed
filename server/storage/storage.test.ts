import { readdirSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";

import { sql } from "kysely";

import { describeOnBothDatabases, emptyStorage } from "@/testing/api-storage";

import { openBackend } from "../backend";

describeOnBothDatabases("opening the storage", (kind) => {
	let storage;
	beforeEach(async () => void (storage = await emptyStorage(kind)));
	afterEach(() => storage.remove());

	async function withBackend(task) {
		const backend = await openBackend(storage);
		return task(backend).finally(backend.close);
	}

	test("a database from a later release is refused", async () => {
		await withBackend(({ db }) => sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(db));
		await expect(openBackend(storage)).rejects.toThrow(/later release/);
	});

	test("an upload that a crash left is removed, and one in progress is not", async () => {
		await withBackend(async () => {});
		const incoming = path.join(storage.dataDir, "files", "incoming");
		for (const name of ["abandoned", "in-progress"]) writeFileSync(path.join(incoming, name), "");
		utimesSync(path.join(incoming, "abandoned"), 0, 0);
		await withBackend(async () => {});
		expect(readdirSync(incoming)).toEqual(["in-progress"]);
	});

	if (kind === "SQLite") {
		test("each commit is synced to the disk", async () => {
			const { rows } = await withBackend(({ db }) => sql`pragma synchronous`.execute(db));
			expect(rows).toEqual([{ synchronous: 2 }]);
		});
	} else {
		test("eight servers may migrate at once", async () => {
			const backends = await Promise.all(Array.from({ length: 8 }, () => openBackend(storage)));
			const { rows } = await sql`select count(*)::int from operators`.execute(backends[0].db);
			await Promise.all(backends.map((backend) => backend.close()));
			expect(rows).toEqual([{ count: 0 }]);
		});

		test("a lost connection is reported and replaced", async () => {
			const reported = new Promise((resolve) => jest.spyOn(console, "error").mockImplementation(resolve));
			await withBackend(async ({ db }) => {
				const others = sql`datname = current_database() and pid <> pg_backend_pid()`;
				await withBackend((second) =>
					sql`select pg_terminate_backend(pid) from pg_stat_activity where ${others}`.execute(second.db),
				);
				expect(await reported).toMatch(/Lost a connection/);
				expect(await db.selectFrom("operators").selectAll().execute()).toEqual([]);
			});
			jest.restoreAllMocks();
		});
	}
});
