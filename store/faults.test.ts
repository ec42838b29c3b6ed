import fc from "fast-check";

import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { copyStorage, killApp, resetTablet, storedFiles, tablet } from "@/testing/tablet/hardware";
import { PASSWORD, sample, TestServer } from "@/testing/test-server";

// Each fault strikes at each step, that is before every change to storage and on both legs of every call.
// The app is then killed, and must open offline with a whole package and every record that it said it had saved.

const BRAKE = "32-41-01";
const PILOT = { operatorCode: "DEMO", username: "pilot", password: PASSWORD };

/** Quick to load. */
const LOADING_ONLY = { tables: undefined, penalties: undefined, checks: [] };

const APP_MODULES = [
	"./account",
	"./calculation-log",
	"./outbox",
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
	"expo-constants",
	"@/engine",
	"@/contract/records/summary",
	"@/contract/airport",
	"@/contract/package",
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

let prepared;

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

	server.publishDatabase({ ...LOADING_ONLY, version: "2" });
	server.publishMel("2", sample().mel.items.slice(1));
	server.publishDocument("Loading manual", "# Revised", "2");
	server.editAircraft({ notes: "2" });
	server.share(takeoffRecord(server));
	prepared = { server, sheet, unwanted, backUp: server.backUp(), storage: copyStorage(tablet) };
});

async function prepare() {
	const { server, backUp, storage } = prepared;
	resetTablet();
	Object.assign(tablet, copyStorage(storage));
	server.restore(backUp);
	return { ...prepared, app: await launch() };
}

/** Works on through failures, as a pilot would, and notes what the app acknowledged. */
async function fly({ app, server, sheet, unwanted }) {
	const promised = { kept: [sheet.id], gone: [], deferred: false, amended: false };
	const attempt = (action, acknowledge) => action.then(acknowledge, () => {});
	const save = (record) => attempt(app.saveRecord(record), () => promised.kept.push(record.id));
	const deferral = { aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt: "2099-01-01" };

	await attempt(app.deferItem(deferral), () => (promised.deferred = true));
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

/** Resolves to the number of steps taken. */
async function runWith(strikes) {
	const world = await prepare();
	const { server } = world;
	let steps = 0;
	tablet.beforeStep = () => {
		for (const [fault, at] of strikes) if (at === steps) FAULTS[fault](server);
		steps++;
	};
	const promised = await fly(world);

	tablet.beforeStep = () => {};
	server.isReachable = false;
	const app = await launch();
	await expectWhole(app, world, promised);

	Object.assign(server, { isReachable: true, intercept: () => undefined });
	tablet.isFull = false;
	await app.syncNow();
	await expectWhole(app, world, promised);
	expect(app.useSync.getState().state).toEqual({ status: "idle" });
	expect(app.usePackage.getState().manifest.files).toEqual(server.files);
	expect(storedFiles("/package/")).toHaveLength(5);
	expect(server.rows("deferrals").length).toBeLessThanOrEqual(1);
	if (promised.deferred) expect(server.rows("deferrals")).toHaveLength(1);
	return steps;
}

test.each(Object.keys(FAULTS))(
	"a fault that %s, at any step of sync, save or finalise, loses nothing",
	async (fault) => {
		const steps = await runWith([]);
		expect(steps).toBeGreaterThan(50);
		for (let at = 0; at < steps; at++) await runWith([[fault, at]]);
	},
);

test("nor do several faults together", async () => {
	const strike = fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.nat(await runWith([])));
	const survives = async (strikes) => void (await runWith(strikes));
	await fc.assert(fc.asyncProperty(fc.array(strike, { minLength: 2, maxLength: 4 }), survives), { numRuns: 20 });
});

test("a disabled account's data goes, at whatever step the app is killed", async () => {
	for (let at = 0, wasKilled = true; wasKilled; at++) {
		const { app, server } = await prepare();
		server.changeUser("pilot", { disabled: true });
		let steps = 0;
		tablet.beforeStep = () => steps++ === at && killApp();
		await app.syncNow();
		wasKilled = steps > at;

		tablet.beforeStep = () => {};
		await (await launch()).syncNow();
		const { id } = server.users.pilot;
		expect([...storedFiles(id), ...tablet.keyValues.keys()].filter((name) => name.includes(id))).toEqual([]);
		expect(tablet.keychain.size).toBe(0);
	}
});
