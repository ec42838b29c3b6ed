import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { copyStorage, killApp, resetTablet, storedFiles, tablet } from "@/testing/tablet/hardware";
import { PASSWORD, sample, TestServer } from "@/testing/test-server";

// Each fault strikes at each step, that is before every change to storage and on both legs of every call.
// The app is then killed, and must open offline with a whole package and every record, deferral and log entry
// that it said it had kept. One more sync must then bring the server up to date.

jest.setTimeout(240_000);

const BRAKE = "32-41-01";
const REVERSER = "78-31-01";
const PILOT = { operatorCode: "DEMO", username: "pilot", password: PASSWORD };

/** Quick to load. */
const LOADING_ONLY = { tables: undefined, penalties: undefined, checks: [] };

const APP_MODULES = [
	"./account",
	"./calculation-log",
	"./sync",
	"./useDeferrals",
	"./usePackage",
	"./useRecords",
	"./useSession",
	"./useSync",
	"@/services/package-files",
	"@/services/record-files",
];

/** These hold no state, and would be slow to load again for each of hundreds of runs. */
const STATELESS = [
	"zod",
	"zustand",
	"react-native",
	"@/engine",
	"@/contract/records/summary",
	"@/contract/airport",
	"@/contract/package",
	"@/contract/records",
	"@/contract/records/upgrade",
	"@/contract/sharing",
	"@/contract/flight",
	"@/contract/log",
	"@/contract/mel",
	"@/contract/checklist",
	"@/contract/weather",
	"@/i18n",
	"date-fns/constants",
	"react",
];

beforeAll(() => {
	for (const name of STATELESS) {
		const loaded = jest.requireActual(name);
		jest.doMock(name, () => loaded);
	}
});

async function launch() {
	killApp();
	jest.resetModules();
	const app = Object.assign({}, ...APP_MODULES.map((name) => jest.requireActual(name)));
	await app.startApp();
	return app;
}

function corrupt(server) {
	server.intercept = (request) => {
		const { body } = request.path.startsWith("/package/") ? server.route(request) : {};
		return body && { body: body.subarray(0, -1) };
	};
}

const FAULTS = {
	"kills the app": killApp,
	"cuts the connection": (server) => (server.isReachable = false),
	"fills the storage": () => (tablet.isFull = true),
	"corrupts the downloads": corrupt,
};

/** The steps that each fault can spoil. Before any other, it would only wait for the next of these. */
const SPOILS = {
	"kills the app": /./,
	"cuts the connection": /^(send|receive) /,
	"fills the storage": /^(finish a file|write a key)/,
	"corrupts the downloads": /^send GET \/package\//,
};

let prepared;
/** The tablet has synced all that and a deferral, and the server has gone back to version 1. */
let restored;

/** A tablet with version 1 of everything and two records, and a server that has moved on. */
beforeAll(async () => {
	const server = (tablet.server = new TestServer().publishSample(LOADING_ONLY));
	const app = await launch();
	await app.signIn(PILOT);
	await app.syncNow();
	const [sheet, unwanted] = [loadsheetRecord(server), takeoffRecord(server)];
	server.share(unwanted);
	await app.saveRecord(sheet);
	await app.syncNow();
	const earlierBackUp = server.backUp();

	server.publishDatabase({ ...LOADING_ONLY, version: "2" });
	server.publishMel("2", sample().mel.items.slice(1));
	server.publishDocument("Loading manual", "# Revised", "2");
	server.editAircraft({ notes: "2" });
	server.share(takeoffRecord(server));
	prepared = { server, sheet, unwanted, backUp: server.backUp(), storage: copyStorage(tablet) };

	server.defer({ melItemNumber: REVERSER });
	await app.syncNow();
	restored = { ...prepared, backUp: earlierBackUp, storage: copyStorage(tablet) };
});

async function prepare(world = prepared) {
	const { server, backUp, storage } = world;
	resetTablet();
	Object.assign(tablet, copyStorage(storage));
	server.restore(backUp);
	return { ...world, app: await launch() };
}

const logEntry = ({ kind, userId, username, aircraft, flight, database, createdAt, appVersion }) => ({
	...{ id: randomUUID(), event: "shown", at: createdAt, input: {}, answer: {} },
	...{ kind, userId, username, aircraft, flight, database, appVersion },
});

/** Works on through failures, as a pilot would, and notes what the app acknowledged. */
async function fly({ app, server, sheet, unwanted }) {
	const promised = { kept: [sheet.id], gone: [], deferred: false, amended: false, logged: [] };
	const attempt = (action, acknowledge) => action.then(acknowledge, () => {});
	const save = (record) => attempt(app.saveRecord(record), () => promised.kept.push(record.id));
	const deferral = { aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt: "2099-01-01" };

	await attempt(app.deferItem(deferral), () => (promised.deferred = true));
	for (const entry of [logEntry(sheet), logEntry(sheet)]) {
		await attempt(app.logEntries.post(entry), () => promised.logged.push(entry.id));
	}
	await attempt(app.removeRecord(unwanted.id), () => promised.gone.push(unwanted.id));
	await Promise.all([app.syncNow(), save(takeoffRecord(server))]);
	await attempt(app.saveRecord({ ...sheet, appVersion: "amended" }), () => (promised.amended = true));
	await save(loadsheetRecord(server, { sheetId: sheet.sheetId, edition: 2 }));
	return promised;
}

async function expectWhole(app, { server, sheet }, promised) {
	const userId = server.users.pilot.id;
	expect(app.useSession.getState().status).toBe("signedIn");

	const { manifest } = app.usePackage.getState();
	expect(manifest.files).toHaveLength(5);
	for (const file of manifest.files) await app.readVerifiedText(userId, file);
	const versionOf = (kind) => manifest.files.find((file) => file.kind === kind).version;
	expect([versionOf("mel"), manifest.aircraft[0].notes || "1"]).toEqual([versionOf("database"), versionOf("database")]);

	const { summaries, unreadable } = await app.listRecords(userId);
	const ids = summaries.map(({ id }) => id);
	expect(unreadable).toEqual([]);
	expect(ids).toEqual(expect.arrayContaining(promised.kept));
	expect(ids.filter((id) => promised.gone.includes(id))).toEqual([]);
	for (const id of ids) expect((await app.readRecord(userId, id)).status).toBe("ready");
	if (promised.amended) expect((await app.readRecord(userId, sheet.id)).value.record.appVersion).toBe("amended");

	const open = app.openDeferrals(server.aircraft[0].id);
	if (promised.deferred) expect(open).toMatchObject([{ melItemNumber: BRAKE }]);
}

/** Runs the task under the strikes, restarts the app offline, and then mends every fault. */
async function underFaults(strikes, { server }, task, checkOffline) {
	const steps = [];
	tablet.beforeStep = (step) => {
		for (const [fault, at] of strikes) if (at === steps.length) FAULTS[fault](server);
		steps.push(step);
	};
	const promised = await task();

	tablet.beforeStep = () => {};
	server.isReachable = false;
	const app = await launch();
	await checkOffline(app, promised);

	Object.assign(server, { isReachable: true, intercept: () => undefined });
	tablet.isFull = false;
	await app.syncNow();
	expect(app.useSync.getState().state).toEqual({ status: "idle" });
	await checkOffline(app, promised);
	return { app, promised, steps };
}

/** Each resolves to the steps that it took. */
const SCENES = {
	async "a sync, a save or a finalise"(strikes) {
		const world = await prepare();
		const { server } = world;
		const check = (app, promised) => expectWhole(app, world, promised);
		const { app, promised, steps } = await underFaults(strikes, world, () => fly(world), check);

		expect(app.usePackage.getState().manifest.files).toEqual(server.files);
		expect(storedFiles("/package/")).toHaveLength(5);
		expect(server.rows("deferrals").length).toBeLessThanOrEqual(1);
		if (promised.deferred) expect(server.rows("deferrals")).toHaveLength(1);
		expect(server.rows("logEntries").map(({ id }) => id)).toEqual(expect.arrayContaining(promised.logged));
		// What arrives is acknowledged by the next pass.
		await app.syncNow();
		await app.syncNow();
		expect(storedFiles("/outbox/").filter((name) => name.endsWith(".json"))).toEqual([]);
		return steps;
	},

	async "the sync after a restore"(strikes) {
		const world = await prepare(restored);
		const { server } = world;
		const { app, steps } = await underFaults(strikes, world, world.app.syncNow, (app) => {
			const { files, aircraft } = app.usePackage.getState().manifest;
			expect([files.find(({ kind }) => kind === "database").version, aircraft[0].notes]).toEqual(["2", "2"]);
			expect(app.openDeferrals(aircraft[0].id)).toMatchObject([{ melItemNumber: REVERSER }]);
		});
		expect(server.openDeferrals()).toMatchObject([{ melItemNumber: REVERSER }]);
		expect(app.usePackage.getState().manifest.restore).toMatchObject({ isTabletAhead: true });
		return steps;
	},
};

describe.each(Object.entries(SCENES))("nothing is lost in %s", (_, runWith) => {
	test.each(Object.keys(FAULTS))("to a fault that %s, at any step", async (fault) => {
		const steps = await runWith([]);
		expect(steps.length).toBeGreaterThan(5);
		for (const [at, step] of steps.entries()) if (SPOILS[fault].test(step)) await runWith([[fault, at]]);
	});

	test("nor to several faults together", async () => {
		const strike = fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.nat((await runWith([])).length));
		const survives = async (strikes) => void (await runWith(strikes));
		await fc.assert(fc.asyncProperty(fc.array(strike, { minLength: 2, maxLength: 4 }), survives), { numRuns: 20 });
	});
});

test("a deferral outlasts a restore at any step of being sent", async () => {
	for (let at = 0, steps = 1; at < steps; at++) {
		const { app, server, backUp } = await prepare();
		await app.deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt: "2099-01-01" });
		steps = 0;
		tablet.beforeStep = () => steps++ === at && server.restore(backUp);
		await app.syncNow();
		expect(app.openDeferrals(server.aircraft[0].id)).toHaveLength(1);
		tablet.beforeStep = () => {};
		await app.syncNow();
		expect(server.openDeferrals()).toHaveLength(1);
	}
});

test("a disabled account's data goes and its log does not, at whatever step the app is killed", async () => {
	for (let at = 0, wasKilled = true; wasKilled; at++) {
		const { app, server, sheet } = await prepare();
		const entry = logEntry(sheet);
		await app.logEntries.post(entry);
		server.changeUser("pilot", { disabled: true });
		let steps = 0;
		tablet.beforeStep = () => steps++ === at && killApp();
		await app.syncNow();
		wasKilled = steps > at;

		tablet.beforeStep = () => {};
		const restarted = await launch();
		await restarted.syncNow();
		expect(tablet.keychain.size).toBe(0);
		await restarted.signIn({ ...PILOT, username: "copilot" });
		await restarted.syncNow();
		expect(server.rows("logEntries").map(({ id }) => id)).toContain(entry.id);
		const { id } = server.users.pilot;
		expect([...storedFiles(id), ...tablet.keyValues.keys()].filter((name) => name.includes(id))).toEqual([]);
	}
});
