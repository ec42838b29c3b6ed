import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { airportFileSchema } from "@/contract/airport";
import { checklistFileSchema } from "@/contract/checklist";
import { melFileSchema } from "@/contract/mel";
import { readSavedRecord } from "@/contract/records/upgrade";
import { READS_FORMAT } from "@/contract/tablet";
import { loadDatabase } from "@/engine";
import { clientOf, PASSWORD } from "@/testing/api";
import { databaseFile } from "@/testing/api-files";
import { describeOnBothDatabases, emptyStorage, onPostgres } from "@/testing/api-storage";

import { startServer } from "../start";

// Each fixture is a server's data as a release left it. Never edit one: a release that changes a format adds its own.
const FIXTURES = path.join(__dirname, "fixtures");

const THIS_APP = { "app-version": "tests", "reads-format": String(READS_FORMAT) };

const OPENS = {
	database: (text) => loadDatabase(JSON.parse(text)).ok,
	airports: (text) => airportFileSchema.safeParse(JSON.parse(text)).success,
	mel: (text) => melFileSchema.safeParse(JSON.parse(text)).success,
	checklists: (text) => checklistFileSchema.safeParse(JSON.parse(text)).success,
	document: (text) => text === "# General",
};

async function restore(release, { dataDir, databaseUrl }) {
	cpSync(path.join(FIXTURES, release, "files"), path.join(dataDir, "files"), { recursive: true });
	const dump = readFileSync(path.join(FIXTURES, release, "database.sql"), "utf8");
	if (databaseUrl) await onPostgres(dump, databaseUrl);
	else new Sqlite(path.join(dataDir, "database.sqlite")).exec(dump).close();
}

describeOnBothDatabases("an earlier release's data", (kind) => {
	let storage, server;
	afterEach(async () => {
		await server?.close();
		await storage.remove();
	});

	async function signIn(username) {
		const { body } = await clientOf(server.url).post("/auth/sign-in", {
			operatorCode: "OLD",
			username,
			password: PASSWORD,
		});
		return clientOf(server.url, body.token);
	}

	async function open(release) {
		storage = await emptyStorage(kind);
		await restore(release, storage);
		server = await startServer({ ...storage, host: "127.0.0.1", port: 0 });
		return [await signIn("pilot"), await signIn("admin")];
	}

	test.each(readdirSync(FIXTURES))("%s opens whole", async (release) => {
		const [pilot, admin] = await open(release);

		const { aircraft, deferrals, files } = (await pilot.get("/package", THIS_APP)).body;
		expect(aircraft).toMatchObject([{ registration: "G-TEST", dow: 13_000.5 }]);
		expect(deferrals).toMatchObject([{ melItemNumber: "32-42-01", expiresAt: "2027-01-16" }]);
		expect(files.map((file) => file.kind).sort()).toEqual(Object.keys(OPENS).sort());
		for (const file of files) {
			const { body } = await pilot.get(`/package/${file.id}`);
			expect({ [file.kind]: OPENS[file.kind](body) }).toEqual({ [file.kind]: true });
		}
		const landings = (await pilot.get("/shared")).body.filter(({ record }) => record.kind === "landing");
		expect(landings).toMatchObject([{ record: { result: { vref: 120 } } }]);
		expect((await pilot.get("/weather?icao=XAAA")).body).toMatchObject([{ notams: [{ id: "A0002/27" }] }]);

		// Its packages take a next version, and its open deferral is still protected.
		const publish = (codes) => admin.publish({ kind: "database" }, databaseFile({ version: "2", codes }));
		expect((await publish([])).status).toBe(409);
		expect((await publish(["ANTISKID"])).body.file.id).toBe(aircraft[0].perfDbId);
	});

	test("release-0.2 keeps its maxima, flight, log, confirmation and last syncs", async () => {
		const [pilot, admin] = await open("release-0.2");
		const list = async (route) => (await admin.get(`/admin/${route}`)).body;

		expect(await list("aircraft")).toMatchObject([{ limits: { maxTakeoffKg: 24_000 } }]);
		expect(await list("fleets")).toMatchObject([{ name: "Short haul" }]);
		expect((await list("log?flight=AF300")).entries).toMatchObject([{ username: "pilot", answer: { vref: 120 } }]);
		expect((await list("publish")).find((file) => file.kind === "database").confirmation.by).toBe("admin");
		expect((await list("users")).find(({ username }) => username === "pilot").lastSync.appVersion).toBe("0.2.0");

		const { flights, records } = (await pilot.get("/inbox")).body;
		expect(flights).toMatchObject([{ plan: { flight: { number: "AF300" } } }]);
		expect(records.map(({ record }) => readSavedRecord(record).value.kind).sort()).toEqual(["landing", "loadsheet"]);
	});
});
