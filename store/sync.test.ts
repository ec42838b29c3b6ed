import { READS_FORMAT } from "@/contract/tablet";
import { APP_VERSION } from "@/services/device";
import { takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { refusal, sample, TestServer } from "@/testing/test-server";

import { logRecord } from "./calculation-log";
import { syncNow } from "./sync";
import { deferItem } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useLastSync, useSync } from "./useSync";

const installed = (title) => usePackage.getState().manifest.files.find((file) => file.title === title);
const databaseVersion = () => installed(sample().database.title).version;
const isStored = ({ checksum }) => storedFiles(checksum).length === 1;
const syncState = () => useSync.getState().state;

const answerFor = (file, answer) => (request) => (request.path.endsWith(file.id) ? answer() : undefined);
const garbled = () => ({ body: Buffer.from("garbled") });

test("with nothing changed, it downloads and writes nothing of the package", async () => {
	const server = await signedIn();
	const before = usePackage.getState();
	server.requests = [];
	await syncNow();
	expect(server.requests).toEqual(["GET /package", "GET /inbox"]);
	expect(usePackage.getState()).toBe(before);
	expect(syncState()).toEqual({ status: "idle" });
});

test("fetches only what changed, calculation data first, and shows its progress", async () => {
	const server = await signedIn();
	const manual = server.publishDocument("Winter", "# Winter");
	const database = server.publishDatabase({ version: "2" });
	const states = [];
	const stop = useSync.subscribe(({ state }) => states.push(state));
	server.requests = [];
	await syncNow();
	stop();
	const downloads = server.requests.filter((request) => request.includes("/package/"));
	expect(downloads).toEqual([`GET /package/${database.id}`, `GET /package/${manual.id}`]);
	expect(states).toContainEqual({ status: "syncing", progress: { title: "Winter", done: 0, total: 1, share: 1 } });
	expect(databaseVersion()).toBe("2");
});

test("calls made during a pass share one further pass", async () => {
	const server = await signedIn();
	server.requests = [];
	let later;
	server.intercept = () => void (later ??= Promise.all([syncNow(), syncNow(), syncNow()]));
	await syncNow();
	await later;
	expect(server.requests.filter((request) => request === "GET /package")).toHaveLength(2);
});

test("a replaced revision and a withdrawn file leave the device", async () => {
	const server = await signedIn();
	const [first, checklists] = [installed("Loading manual"), installed("Checklists")];
	const second = server.publishDocument("Loading manual", "# Revised", "2");
	server.withdraw("checklists");
	await syncNow();
	expect([first, checklists, second].map(isStored)).toEqual([false, false, true]);
	expect(installed("Checklists")).toBeUndefined();
});

test("an operator that has published nothing syncs to an empty package", async () => {
	await signedIn({ server: new TestServer() });
	expect(usePackage.getState().manifest).toMatchObject({ aircraft: [], files: [] });
	expect(syncState()).toEqual({ status: "idle" });
});

describe("the previous version stays in use", () => {
	const cutOff = (server) => () => void (server.isReachable = false);
	const failed = (cause) => ({ status: "failed", cause });

	test.each([
		["a bad checksum", (server, file) => (server.intercept = answerFor(file, garbled)), failed("checksum")],
		["a cut connection", (server, file) => (server.intercept = answerFor(file, cutOff(server))), { status: "offline" }],
		["a full disk", () => (tablet.isFull = true), failed("storage")],
	])("after %s, and the next sync mends it", async (_, cause, state) => {
		const server = await signedIn();
		const [files, { succeededAt }] = [storedFiles("/package/"), useLastSync.getState()];
		cause(server, server.publishDatabase({ version: "2" }));
		await syncNow();
		expect(syncState()).toMatchObject(state);
		expect(databaseVersion()).toBe("1");
		expect(storedFiles("/package/")).toEqual(files);
		expect(useLastSync.getState().succeededAt).toBe(succeededAt);

		Object.assign(server, { isReachable: true, intercept: () => undefined });
		tablet.isFull = false;
		await syncNow();
		expect(databaseVersion()).toBe("2");
	});

	test("when the new one is of a later format, and the app says that it needs updating", async () => {
		const server = await signedIn();
		const { title } = server.publishDatabase({ version: "2", format: 99 });
		await syncNow();
		expect(syncState()).toEqual({ status: "failed", cause: "newerFormat", fileTitle: title });
		server.requests = [];
		await syncNow();
		expect([databaseVersion(), syncState().cause]).toEqual(["1", "newerFormat"]);
		expect(server.requests.filter((request) => request.includes("/package/"))).toEqual([]);
	});

	test("when a download stands still", async () => {
		const server = await signedIn();
		jest.useFakeTimers();
		server.intercept = answerFor(server.publishDatabase({ version: "2" }), () => new Promise(() => {}));
		const pass = syncNow();
		await jest.advanceTimersByTimeAsync(31_000);
		jest.useRealTimers();
		await pass;
		expect(syncState()).toMatchObject({ status: "failed", cause: "download" });
		expect(databaseVersion()).toBe("1");
	});
});

test("a type's aircraft, database and MEL change together, and other files by themselves", async () => {
	const server = await signedIn();
	const { dow } = server.aircraft[0];
	server.editAircraft({ dow: dow + 100 });
	server.call("admin", "DELETE", `/admin/aircraft/${server.aircraft[1].id}`);
	server.publishDatabase({ version: "2" });
	server.publish(
		{ kind: "airports", title: "Airports", version: "2" },
		{ format: 1, airports: sample().airports.airports.slice(1) },
	);
	server.intercept = answerFor(server.publishMel("2", sample().mel.items.slice(1)), garbled);
	await syncNow();
	expect(usePackage.getState().manifest.aircraft.map((aircraft) => aircraft.dow)).toEqual([dow]);
	expect([databaseVersion(), installed("MEL").version, installed("Airports").version]).toEqual(["1", "1", "2"]);
});

test("a failed document holds back neither calculation data nor other documents", async () => {
	const server = await signedIn();
	const manual = server.publishDocument("Loading manual", "# Revised", "2");
	server.publishDocument("Winter", "# Winter");
	server.publishDatabase({ version: "2" });
	server.intercept = answerFor(manual, () => refusal("SERVER_FAULT"));
	await syncNow();
	expect(syncState()).toMatchObject({ status: "failed", fileTitle: "Loading manual" });
	expect([databaseVersion(), installed("Loading manual").version, installed("Winter").version]).toEqual([
		"2",
		"1",
		"1",
	]);
	expect(isStored(installed("Loading manual"))).toBe(true);
});

test("the server knows each user's last sync, app version, and whether their data is current", async () => {
	const server = await signedIn();
	const facts = () => server.run("syncFacts", server.users.pilot.id);
	expect(facts()).toMatchObject({ appVersion: APP_VERSION, readsFormat: READS_FORMAT, hasCurrentData: true });
	server.publishDocument("Winter", "# Winter");
	expect(facts().hasCurrentData).toBe(true);

	server.intercept = answerFor(server.publishDatabase({ version: "2" }), garbled);
	await syncNow();
	expect(facts().hasCurrentData).toBe(false);
	server.intercept = () => undefined;
	await syncNow();
	expect(facts().hasCurrentData).toBe(true);

	server.call("pilot", "GET", "/package");
	expect(facts()).toMatchObject({ appVersion: null, readsFormat: 1, hasCurrentData: null });
});

test("a first-release server still gives data and takes deferrals, and the log waits until it is updated", async () => {
	const server = await signedIn();
	server.intercept = (request) => {
		if (["/inbox", "/log"].includes(request.path)) return refusal("NOT_FOUND");
		if (request.path !== "/package") return undefined;
		const { revision, revisedAt, dataStamp, ...body } = server.call("pilot", "GET", "/package");
		return { body };
	};
	server.publishDatabase({ version: "2" });
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: "32-41-01", expiresAt: "2099-01-01" });
	logRecord("printed", takeoffRecord(server));
	await syncNow();
	expect([syncState().cause, databaseVersion(), server.openDeferrals().length]).toEqual(["olderServer", "2", 1]);

	server.intercept = () => undefined;
	await syncNow();
	expect([syncState(), server.rows("logEntries").length]).toEqual([{ status: "idle" }, 1]);
});

test("documents leave room for calculation data and records", async () => {
	const server = await signedIn();
	tablet.freeBytes = 10e6;
	server.publishDocument("Winter", "# Winter");
	server.publishDatabase({ version: "2" });
	await syncNow();
	expect(syncState()).toEqual({ status: "failed", cause: "storage", fileTitle: "Winter" });
	expect(databaseVersion()).toBe("2");
});

test("measures how far the device's clock is from the server's", async () => {
	const server = await signedIn();
	server.clockOffsetMs = -6 * 60_000;
	await syncNow();
	expect(Math.round(useLastSync.getState().clockOffsetMs / 60_000)).toBe(6);
});
