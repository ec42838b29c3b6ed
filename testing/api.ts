import { randomUUID } from "node:crypto";

import { createFleet, createOperator, createUser, publish, saveAircraft, startServer } from "@/server";
import { signIn } from "@/server/sessions/queries";

import { databaseFile, melCsv, TYPE } from "./api-files";
import { describeOnBothDatabases, emptyStorage } from "./api-storage";
import { smallFile } from "./small-database";

export const PASSWORD = "correct horse";

const sampleDatabase = async () => smallFile();

/** Calls the API over HTTP. Each call gives `{status, headers, body, bytes}`, a refusal too. */
export function clientOf(url, token = undefined) {
	async function call(method, route, body = undefined, extraHeaders = {}) {
		const json = body !== undefined && !(body instanceof FormData);
		const reply = await fetch(url + route, {
			method,
			body: json ? JSON.stringify(body) : body,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(json && { "content-type": "application/json" }),
				...extraHeaders,
			},
		});
		const bytes = Buffer.from(await reply.arrayBuffer());
		const isJson = reply.headers.get("content-type")?.includes("json");
		return { status: reply.status, headers: reply.headers, bytes, body: isJson ? JSON.parse(`${bytes}`) : `${bytes}` };
	}
	return {
		token,
		call,
		get: (route, headers = {}) => call("GET", route, undefined, headers),
		post: (route, body = undefined) => call("POST", route, body),
		manifest: async () => (await call("GET", "/package")).body,
		publish: (details, content, name = "upload") =>
			call("POST", `/admin/publish?${new URLSearchParams(details)}`, formWith(content, name)),
	};
}

export function formWith(content, name = "upload") {
	const isRaw = typeof content === "string" || content instanceof Uint8Array;
	const form = new FormData();
	form.append("file", new Blob([isRaw ? content : JSON.stringify(content)]), name);
	return form;
}

/** A new operator with two fleets, a database, a MEL, one aircraft, and a signed-in user of each role. */
export async function createAirline({ url, backend }) {
	const code = randomUUID().slice(0, 8).toUpperCase();
	const first = { username: "admin", password: PASSWORD };
	const { operator, admin } = await createOperator(backend, { code, name: "Test Air", units: "metric" }, first);
	const fleet = await createFleet(backend, operator.id, { name: "Short haul" }, admin.id);
	const otherFleet = await createFleet(backend, operator.id, { name: "Long haul" });
	const publishFile = async (request, content) => (await publish(backend, operator.id, request, { content })).file;
	const database = await publishFile({ kind: "database" }, JSON.stringify(databaseFile()));
	const mel = await publishFile({ kind: "mel", typeCode: TYPE, version: "1" }, melCsv());
	const details = { registration: "G-TEST", typeCode: TYPE, dow: 13_000.5, doi: 50.123456789, engine: "", notes: "" };
	const aircraft = await saveAircraft(backend, operator.id, { ...details, fleetId: fleet.id, perfDbId: database.id });

	async function signedIn(username) {
		const { token, user } = await signIn(backend.db, { operatorCode: code, username, password: PASSWORD }, "tests");
		return { ...user, ...clientOf(url, token) };
	}
	async function hire(username, role, fleetIds = [fleet.id]) {
		await createUser(backend, operator.id, { username, password: PASSWORD, role, fleetIds });
		return signedIn(username);
	}
	const crew = { admin: await signedIn("admin"), pilot: await hire("pilot", "pilot") };
	const dispatcher = await hire("dispatcher", "dispatcher");
	const changeUser = (user, change) => crew.admin.call("PATCH", `/admin/users/${user.id}`, change);
	const editAircraft = (change) => crew.admin.call("PUT", `/admin/aircraft/${aircraft.id}`, { ...aircraft, ...change });
	return { operator, fleet, otherFleet, database, mel, aircraft, ...crew, dispatcher, hire, changeUser, editAircraft };
}

/**
 * Runs a suite on both databases, against a real server on a loopback port. The body's argument is filled before each
 * test with the `server`, an `anonymous` client and a fresh airline.
 */
export function describeApi(title, body, settings = {}) {
	describeOnBothDatabases(title, (kind) => {
		const air = {};
		beforeAll(async () => {
			air.storage = await emptyStorage(kind);
			air.server = await startServer({ ...air.storage, ...settings, sampleDatabase, host: "127.0.0.1", port: 0 });
			air.anonymous = clientOf(air.server.url);
		});
		beforeEach(async () => void Object.assign(air, await createAirline(air.server)));
		afterEach(() => void jest.restoreAllMocks());
		afterAll(async () => {
			await air.server.close();
			await air.storage.remove();
		});
		body(air);
	});
}

/** Moves the server's clock on, until the end of the test. */
export function passTime(ms) {
	const later = Date.now() + ms;
	jest.spyOn(Date, "now").mockReturnValue(later);
}

export const refusal = (code, message = /./) => ({ body: { code, message: expect.stringMatching(message) } });
