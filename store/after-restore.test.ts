import { credentials, signedIn } from "@/testing/signed-in";
import { sample } from "@/testing/test-server";

import { signIn, signOut, startApp } from "./account";
import { syncNow } from "./sync";
import { deferItem, openDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useSync } from "./useSync";

const BRAKE = "32-41-01";

let server;
let backUp;

const manifest = () => usePackage.getState().manifest;
const versionOf = (kind) => manifest().files.find((file) => file.kind === kind).version;
const open = () => openDeferrals(manifest().aircraft[0].id);
const confirm = () => server.call("admin", "POST", "/admin/restore/confirm");

function publishAirports(version) {
	const airports = sample().airports.airports.slice(Number(version));
	server.publish({ kind: "airports", title: "Airports", version }, { ...sample().airports, airports });
}

/** The tablet syncs what has happened since the back-up, which is then restored. */
async function restore() {
	await syncNow();
	server.restore(backUp);
	server.clockOffsetMs += 1000;
}

beforeEach(async () => {
	server = await signedIn();
	backUp = server.backUp();
});

test("a tablet keeps its newer data and sends its deferrals again, and crew and admin are told", async () => {
	server.defer({ melItemNumber: BRAKE });
	publishAirports("2");
	server.editAircraft({ dow: 43_000 });
	await restore();
	await syncNow();
	await startApp();
	await syncNow();

	expect([versionOf("airports"), manifest().aircraft[0].dow]).toEqual(["2", 43_000]);
	expect(open()).toMatchObject([{ melItemNumber: BRAKE, delivery: "sent" }]);
	expect(server.openDeferrals()).toMatchObject([{ melItemNumber: BRAKE, enteredByName: "dispatcher" }]);
	expect(manifest().restore).toMatchObject({ noticedBy: "pilot", isTabletAhead: true });
	expect(server.call("admin", "GET", "/package").restore).toMatchObject({ isTabletAhead: false });
	expect(useSync.getState().state).toEqual({ status: "idle" });
});

test("it takes what an admin publishes or enters afterwards, and keeps the rest until they confirm", async () => {
	publishAirports("2");
	server.publishDatabase({ version: "2" });
	server.editAircraft({ dow: 43_000 });
	await restore();
	publishAirports("3");
	await syncNow();
	expect([versionOf("airports"), versionOf("database"), manifest().aircraft[0].dow]).toEqual(["3", "2", 43_000]);

	server.editAircraft({ dow: 43_100 });
	await syncNow();
	expect([versionOf("database"), manifest().aircraft[0].dow]).toEqual(["2", 43_100]);

	confirm();
	await syncNow();
	expect([versionOf("database"), manifest().restore]).toEqual(["1", undefined]);
});

test("a tablet that was away until after the confirmation takes the server's data, and still sends its deferrals", async () => {
	server.defer({ melItemNumber: BRAKE });
	publishAirports("2");
	await restore();
	const headers = { "held-revision": server.fleet.id, "held-revised-at": manifest().revisedAt };
	server.run("answerFor", "copilot", { method: "GET", path: "/package", headers });
	confirm();
	await syncNow();
	expect([versionOf("airports"), manifest().restore, server.openDeferrals().length]).toEqual(["1", undefined, 1]);
});

test("a deferral of an item that the restored MEL lacks still applies, and arrives once the MEL is back", async () => {
	const publishMel = () => server.publishMel("2", [{ number: "99-01", title: "New", category: "C" }]);
	publishMel();
	server.defer({ melItemNumber: "99-01" });
	await restore();
	await syncNow();
	await syncNow();
	expect(open()).toMatchObject([{ melItemNumber: "99-01", delivery: "refused" }]);
	publishMel();
	await syncNow();
	expect([open(), server.openDeferrals()]).toMatchObject([[{ delivery: "sent" }], [{ melItemNumber: "99-01" }]]);
});

test("the deferrals of an aircraft that was lost follow it when it is registered again", async () => {
	const { typeCode, perfDbId } = server.aircraft[0];
	const details = { typeCode, perfDbId, registration: "G-AAAA", dow: 42_000, doi: 48, engine: "", notes: "" };
	server.defer({ melItemNumber: BRAKE, aircraftId: server.run("addAircraft", details).id });
	await restore();
	await syncNow();
	expect([manifest().aircraft[0].registration, open().length]).toEqual(["G-AAAA", 1]);

	const { id } = server.run("addAircraft", details);
	await syncNow();
	expect([open(), server.openDeferrals()]).toMatchObject([[{ aircraftId: id }], [{ aircraftId: id }]]);
});

test("a deferral is not lost when the tablet's next user last synced before the back-up", async () => {
	await signIn(credentials("copilot"));
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt: "2099-01-01" });
	await restore();
	await signOut();
	await signIn(credentials("pilot"));
	expect(server.openDeferrals()).toMatchObject([{ enteredByName: "copilot" }]);
});

test("a deferral that another crew has cleared stays cleared, and is no sign of a restore", async () => {
	const deferral = server.defer({ melItemNumber: BRAKE });
	await syncNow();
	server.clear(deferral);
	await syncNow();
	expect([open(), server.openDeferrals(), manifest().restore]).toEqual([[], [], undefined]);
});
