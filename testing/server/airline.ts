import { randomUUID } from "node:crypto";

import { hashSync } from "@node-rs/argon2";
import { sql } from "kysely";

import { SAMPLE_PASSWORD } from "@/sample/accounts";
import { createFleet, openBackend, saveAircraft, storeWeather } from "@/server";
import { listAircraft } from "@/server/aircraft/queries";
import { buildServer } from "@/server/app";
import { listOpenDeferrals } from "@/server/deferrals/queries";
import { changeOperator } from "@/server/operators/queries";
import { listFiles } from "@/server/packages/queries";
import { makeCurrent } from "@/server/publishing/queries";
import { signIn } from "@/server/sessions/queries";
import { listSyncFacts } from "@/server/tablets/queries";
import { changeUser, insertUser, listUsers } from "@/server/users/queries";

const ROLES = { pilot: "pilot", copilot: "pilot", dispatcher: "dispatcher", admin: "admin" };

/** A hash carries its own cost, so signing in against this one is quick. */
const passwordHash = hashSync(SAMPLE_PASSWORD, { memoryCost: 8, timeCost: 1 });

/** The real server with one operator, and what `TestServer` asks of it. */
export async function openAirline(dataDir, units) {
	const backend = await openBackend({ dataDir });
	const { db } = backend;
	await sql`pragma synchronous = off`.execute(db);
	const app = buildServer(backend);
	const { operator, fleet } = await addOperator("DEMO");
	const change = (task) => changeOperator(backend, operator.id, task);

	async function addOperator(code) {
		const operator = { id: randomUUID(), code, name: "Demo Air", units };
		await db
			.insertInto("operators")
			.values({ ...operator, revision: randomUUID() })
			.execute();
		const fleet = await createFleet(backend, operator.id, { name: "Short haul" });
		for (const [username, role] of Object.entries(ROLES)) {
			await insertUser(db, operator.id, { username, role, passwordHash, fleetIds: [fleet.id] });
		}
		return { operator, fleet };
	}

	async function answer({ method, path, query, headers, body }) {
		const reply = await app.inject({ method, url: path, query, headers, payload: body });
		return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
	}

	return {
		addOperator,
		answer,
		facts: () => ({ operator, fleet }),
		users: () => listUsers(db, operator.id),
		aircraft: () => listAircraft(db, operator.id),
		files: () => listFiles(db, operator.id),
		openDeferrals: () => listOpenDeferrals(db, operator.id),
		syncFacts: async (userId) => (await listSyncFacts(db, operator.id)).get(userId),
		rows: (table) => db.selectFrom(table).selectAll().execute(),
		changeUser: (id, changes) => changeUser(backend, operator.id, id, changes),
		postWeather: (feed) => storeWeather(backend, operator.id, feed),
		addAircraft: (details) => saveAircraft(backend, operator.id, { ...details, fleetId: fleet.id }),
		update: (table, id, changes) =>
			change(async (db) => void (await db.updateTable(table).set(changes).where("id", "=", id).execute())),

		publish: (edition, bytes) =>
			backend.files.stage([bytes], async (staged) => {
				const file = await change((db) => makeCurrent(db, operator.id, edition, staged));
				await backend.files.keep(staged);
				return file;
			}),

		async answerFor(username, request) {
			const { token } = await signIn(db, { operatorCode: operator.code, username, password: SAMPLE_PASSWORD }, "");
			return answer({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } });
		},

		async backUp() {
			const backUp = {};
			for (const { name } of await db.introspection.getTables()) backUp[name] = await this.rows(name);
			return backUp;
		},

		async restore(backUp) {
			await sql`pragma foreign_keys = off`.execute(db);
			for (const [table, rows] of Object.entries(backUp)) {
				await db.deleteFrom(table).execute();
				for (const row of rows) await db.insertInto(table).values(row).execute();
			}
			await sql`pragma foreign_keys = on`.execute(db);
		},

		close: () => app.close().then(backend.close),
	};
}
