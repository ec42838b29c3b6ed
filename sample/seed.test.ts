import timers from "node:timers/promises";

import { createOperator, openBackend, startServer } from "@/server";
import { deleteAircraft } from "@/server/aircraft/changes";
import { withdraw } from "@/server/publishing/queries";
import { clientOf } from "@/testing/api";
import { emptyStorage } from "@/testing/api-storage";

import { keepSampleWeatherFresh, refuseRealOperators, seedSampleOperator } from ".";
import { DEMO_OPERATOR, SAMPLE_PASSWORD } from "./accounts";
import { buildDemoPlan } from "./demo-plan";
import { seedOperator } from "./seed-operator";

let storage, server, backend;

beforeEach(async () => {
	storage = await emptyStorage();
	server = await startServer({ ...storage, host: "127.0.0.1", port: 0 });
	backend = server.backend;
});

afterEach(async () => {
	jest.useRealTimers();
	jest.restoreAllMocks();
	await server.close();
	await storage.remove();
});

async function getAs(username, route = "/package", operatorCode = "DEMO") {
	const { body } = await clientOf(server.url).post("/auth/sign-in", {
		operatorCode,
		username,
		password: SAMPLE_PASSWORD,
	});
	return (await clientOf(server.url, body.token).get(route)).body;
}

const registrations = async (username) => (await getAs(username)).aircraft.map(({ registration }) => registration);

async function expectWholeSample() {
	expect(await registrations("pilot")).toEqual(["F-DEMA", "F-DEMB"]);
	expect(await registrations("dispatcher")).toEqual(["F-DEMA", "F-DEMB", "G-DEMC"]);
	expect(await registrations("admin")).toEqual(["F-DEMA", "F-DEMB", "G-DEMC"]);

	const { files, aircraft } = await getAs("pilot");
	const kinds = ["airports", "checklists", "database", "document", "document", "document", "mel"];
	expect(files.map(({ kind }) => kind).sort()).toEqual(kinds);
	expect(files.find(({ id }) => id === aircraft[0].perfDbId)).toMatchObject({ kind: "database", forFlight: false });
	for (const username of ["pilot", "dispatcher", "admin"]) {
		expect(await getAs(username, "/package", "EMPTY")).toMatchObject({ files: [], aircraft: [] });
	}
}

test("DEMO has two fleets and every kind of file, and EMPTY has nothing", async () => {
	await seedSampleOperator(backend);
	await expectWholeSample();
});

test("seeding again brings back nothing that an admin has removed", async () => {
	await seedSampleOperator(backend);
	const { operator, aircraft, files } = await getAs("admin");
	await deleteAircraft(backend, operator.id, aircraft[0].id);
	await withdraw(backend, operator.id, files.find(({ kind }) => kind === "document").id);
	const before = await getAs("admin");

	await seedSampleOperator(backend);
	expect(await getAs("admin")).toEqual(before);
});

test.each([
	["while publishing", (plan) => plan.publications.push({ ...plan.publications[0], content: "cut" })],
	["while registering aircraft", (plan) => plan.fleets[1].aircraft.push(plan.fleets[0].aircraft[0])],
])("a seed that failed %s is completed by the next", async (_, spoil) => {
	const plan = await buildDemoPlan();
	spoil(plan);
	await expect(seedOperator(backend, DEMO_OPERATOR, async () => plan)).rejects.toThrow();

	await seedSampleOperator(backend);
	await expectWholeSample();
});

test.each(["ACME", "DEMO"])("a folder with the real operator %s is refused", async (code) => {
	await createOperator(backend, { code, name: "Acme", units: "metric" }, { username: "admin", password: "not-shared" });
	await expect(openBackend({ ...storage, checkOperators: refuseRealOperators })).rejects.toThrow(
		`belongs to the operator ${code}`,
	);
});

test("the weather is marked as a sample, and is still fresh the next day", async () => {
	await seedSampleOperator(backend);
	// The first wait lasts a day, and the second ends the loop.
	const aDayLater = async () => jest.useFakeTimers({ now: Date.now() + 24 * 3_600_000, advanceTimers: true });
	const wait = jest.spyOn(timers, "setTimeout").mockImplementationOnce(aDayLater);
	const refreshed = new Promise((resolve) => wait.mockImplementationOnce(async () => resolve()));
	await keepSampleWeatherFresh(backend);
	await refreshed;

	const [paris] = await getAs("pilot", "/weather?icao=LFPG");
	expect(paris).toMatchObject({ sample: true, tafRaw: expect.stringContaining("TAF LFPG") });
	expect(Date.now() - Date.parse(paris.metarTime)).toBeLessThan(15 * 60_000);
	expect(paris.notams).toHaveLength(4);
});
