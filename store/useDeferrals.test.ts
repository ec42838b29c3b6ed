import { credentials, signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { refusal } from "@/testing/test-server";

import { signIn, signOut, startApp } from "./account";
import { syncNow } from "./sync";
import { clearDeferral, deferItem, openDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useStorageFaults } from "./useStorageFaults";

const BRAKE = "32-41-01";

let server;

const open = () => openDeferrals(server.aircraft[0].id);
const deferBrake = (expiresAt = "2099-01-01") =>
	deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt });
const refuse = (path, code) => (request) => (request.path.endsWith(path) ? refusal(code, "Not so") : undefined);

beforeEach(async () => {
	server = await signedIn();
});

test("one made offline applies at once, outlasts a restart and is sent once", async () => {
	server.isReachable = false;
	await deferBrake();
	await syncNow();
	await startApp();
	expect(open()).toMatchObject([{ melItemNumber: BRAKE, delivery: "waiting" }]);

	server.isReachable = true;
	await syncNow();
	await syncNow();
	expect(server.requests.filter((request) => request === "POST /deferrals")).toHaveLength(1);
	expect(open()).toMatchObject([{ id: server.rows("deferrals")[0].id, delivery: "sent" }]);
	expect(storedFiles("/outbox/")).toEqual([]);
});

test("it applies at every moment of being sent", async () => {
	await deferBrake();
	const counts = new Set();
	tablet.beforeStep = () => counts.add(open().length);
	await syncNow();
	expect([...counts]).toEqual([1]);
});

test("one whose answer was lost is not reopened after another crew has cleared it", async () => {
	await deferBrake();
	tablet.beforeStep = (step) => (server.isReachable &&= step !== "receive POST /deferrals");
	await syncNow();
	server.clear(server.openDeferrals()[0]);
	tablet.beforeStep = () => {};
	server.isReachable = true;
	await syncNow();
	expect(server.rows("deferrals")).toHaveLength(1);
	expect(open()).toEqual([]);
});

test("the same item deferred on two tablets is one deferral, with the earlier expiry", async () => {
	await deferBrake("2098-01-01");
	server.defer({ melItemNumber: BRAKE });
	await syncNow();
	expect(open()).toMatchObject([{ expiresAt: "2098-01-01" }]);
});

test("taking back an unsent deferral neither clears nor shortens another crew's", async () => {
	await deferBrake("2090-01-01");
	await clearDeferral(open()[0]);
	expect(open()).toEqual([]);
	const theirs = server.defer({ melItemNumber: BRAKE });
	await syncNow();
	expect(open()).toMatchObject([{ id: theirs.id, expiresAt: "2099-01-01" }]);
});

test("nor does taking back one whose answer was lost", async () => {
	const theirs = server.defer({ melItemNumber: BRAKE });
	await deferBrake("2090-01-01");
	tablet.beforeStep = (step) => (server.isReachable &&= step !== "receive POST /deferrals");
	await syncNow();
	await clearDeferral(open()[0]);
	tablet.beforeStep = () => {};
	server.isReachable = true;
	await syncNow();
	expect(open()).toMatchObject([{ id: theirs.id, expiresAt: "2099-01-01", delivery: "sent" }]);
});

test("a clear made offline on a clock a day fast leaves another crew's later deferral", async () => {
	server.defer({ melItemNumber: BRAKE });
	await syncNow();
	jest.useFakeTimers({ now: Date.now() + 24 * 3_600_000 });
	await clearDeferral(open()[0]).finally(() => jest.useRealTimers());
	server.defer({ melItemNumber: BRAKE });
	await syncNow();
	expect(open()).toMatchObject([{ delivery: "refused", refusal: expect.stringContaining("Another crew") }]);

	await clearDeferral(open()[0]);
	await syncNow();
	expect([open(), server.openDeferrals()]).toEqual([[], []]);
});

test("what the first release had queued moves to the outbox, and is sent", async () => {
	const { entryIds, ...cleared } = server.defer({ melItemNumber: "78-31-01" });
	const { id: madeBy } = server.users.copilot;
	const deferral = { ...cleared, id: madeBy, melItemNumber: BRAKE, enteredBy: madeBy };
	const change = { madeBy, madeAt: deferral.enteredAt, state: "waiting" };
	const changes = [
		{ ...change, action: "clear", deferral: cleared },
		{ ...change, action: "defer", deferral },
	];
	const data = { published: { [deferral.aircraftId]: [cleared] }, changes };
	tablet.keyValues.set("device/deferrals", JSON.stringify({ format: 1, data }));
	await startApp();
	await startApp();
	expect([open(), storedFiles("/outbox/").length]).toMatchObject([[{ melItemNumber: BRAKE }], 2]);
	await syncNow();
	expect(server.openDeferrals()).toMatchObject([{ melItemNumber: BRAKE, enteredByName: "copilot" }]);
});

test("clearing and deferring again, all offline, leaves the new deferral open", async () => {
	server.defer({ melItemNumber: BRAKE, expiresAt: "2090-01-01" });
	await syncNow();
	await clearDeferral(open()[0]);
	await deferBrake();
	expect(open()).toMatchObject([{ expiresAt: "2099-01-01" }]);
	await syncNow();
	expect(server.openDeferrals()).toMatchObject([{ expiresAt: "2099-01-01" }]);
});

test("a refused deferral still applies, with the reason, until it is cleared", async () => {
	server.intercept = refuse("/deferrals", "INVALID");
	await deferBrake();
	await syncNow();
	expect(open()).toMatchObject([{ delivery: "refused", refusal: "Not so" }]);
	await clearDeferral(open()[0]);
	expect(storedFiles("/outbox/")).toEqual([]);
});

test("a refused clear brings the deferral back, with the reason, and can be tried again", async () => {
	server.defer({ melItemNumber: BRAKE });
	await syncNow();
	server.intercept = refuse("/clear", "FORBIDDEN");
	await clearDeferral(open()[0]);
	await syncNow();
	expect(open()).toMatchObject([{ delivery: "refused", refusal: "Not so" }]);

	server.intercept = () => undefined;
	await clearDeferral(open()[0]);
	await syncNow();
	expect([open(), server.openDeferrals()]).toEqual([[], []]);
});

test("a fault of the server leaves it waiting, and the package still arrives", async () => {
	server.intercept = refuse("/deferrals", "SERVER_FAULT");
	server.editAircraft({ dow: 43_000 });
	await deferBrake();
	await syncNow();
	expect(open()).toMatchObject([{ delivery: "waiting" }]);
	expect(usePackage.getState().manifest.aircraft[0].dow).toBe(43_000);
});

test("one that cannot be stored says so, and applies meanwhile", async () => {
	tablet.isFull = true;
	await expect(deferBrake()).rejects.toThrow("No space");
	expect(open()).toHaveLength(1);
});

test("a damaged message is reported and holds back no others, and one of a later version is left alone", async () => {
	for (const melItemNumber of [BRAKE, "78-31-01", "33-45-01"]) {
		await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber, expiresAt: "2099-01-01" });
	}
	const [, damaged, newer] = storedFiles("/outbox/").sort();
	tablet.files.set(damaged, Buffer.from("{"));
	await startApp();
	expect(Object.values(useStorageFaults.getState())).toEqual(["damaged"]);
	tablet.files.set(newer, Buffer.from(JSON.stringify({ format: 99, data: {} })));
	await startApp();
	await syncNow();
	expect([server.openDeferrals(), storedFiles("/outbox/")]).toMatchObject([[{ melItemNumber: BRAKE }], [newer]]);
});

describe("on a tablet with two users", () => {
	test("an unsent one applies to the other, who sends it in its author's name", async () => {
		await deferBrake();
		await signOut();
		await signIn(credentials("copilot"));
		expect(open()).toHaveLength(1);
		await syncNow();
		expect(server.openDeferrals()).toMatchObject([{ enteredByName: "pilot" }]);
	});

	test("a sent one applies to the other, even if their own package could not be renewed", async () => {
		await signOut();
		await signIn(credentials("copilot"));
		await deferBrake();
		await syncNow();
		await signOut();
		server.intercept = refuse("/package", "SERVER_FAULT");
		await signIn(credentials("pilot"));
		expect(usePackage.getState().manifest.deferrals).toEqual([]);
		expect(open()).toHaveLength(1);
	});
});
