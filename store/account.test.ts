import { credentials, freshInstall, signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { refusal } from "@/testing/test-server";

import { clearLocalData, signIn, signOut, startApp } from "./account";
import { syncNow } from "./sync";
import { useCockpit } from "./useCockpit";
import { deferItem, useDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useSession } from "./useSession";
import { useSync } from "./useSync";

const DAY_MS = 24 * 3_600_000;

const dataOf = ({ id }) => [...storedFiles(id), ...[...tablet.keyValues.keys()].filter((key) => key.includes(id))];
const moveClock = (days) => jest.spyOn(Date, "now").mockReturnValue(Date.now() + days * DAY_MS);

afterEach(() => jest.restoreAllMocks());

describe("signing in", () => {
	test("resolves with the calculation data installed, and does not wait for documents", async () => {
		const server = await freshInstall();
		const manual = server.files.find(({ kind }) => kind === "document");
		server.intercept = ({ path }) => (path.endsWith(manual.id) ? new Promise(() => {}) : undefined);

		expect(await signIn(credentials())).toEqual({ code: "signedIn" });
		expect(useSession.getState()).toMatchObject({ status: "signedIn", session: { user: { username: "pilot" } } });
		const kinds = usePackage.getState().manifest.files.map(({ kind }) => kind);
		expect(kinds.sort()).toEqual(["airports", "checklists", "database", "mel"]);
	});

	test.each([
		["cancel", "/auth/sign-in", "cancelled", "signedOut"],
		["cancel", "/package/", "cancelled", "signedOut"],
		["skipDownloads", "/package/", "signedIn", "signedIn"],
	])("%s ends the wait while %s stands still", async (control, stalled, code, status) => {
		const server = await freshInstall();
		const tap = new AbortController();
		server.intercept = ({ path }) => (path.startsWith(stalled) ? new Promise(() => tap.abort()) : undefined);
		expect(await signIn(credentials(), { [control]: tap.signal })).toEqual({ code });
		expect([useSession.getState().status, tablet.keychain.size]).toEqual([status, Number(status === "signedIn")]);
	});

	test("keeps the token in the keychain only", async () => {
		await signedIn();
		const [token] = tablet.keychain.values();
		expect(token).toHaveLength(43);
		expect([...tablet.keyValues.values()].join()).not.toContain(token);
	});

	test.each([
		[refusal("INVALID_CREDENTIALS"), { code: "invalidCredentials" }],
		[refusal("ACCOUNT_DISABLED"), { code: "accountDisabled" }],
		[refusal("TOO_MANY_ATTEMPTS"), { code: "tooManyAttempts" }],
		[refusal("SERVER_FAULT"), { code: "serverFault" }],
		[
			{ status: 403, body: "<h1>Hotel Wi-Fi</h1>" },
			{ code: "noConnection", validUntil: null },
		],
		[
			{ status: 200, body: "<h1>Hotel Wi-Fi</h1>" },
			{ code: "noConnection", validUntil: null },
		],
	])("reads the answer %j", async (answer, outcome) => {
		const server = await freshInstall();
		server.intercept = () => answer;
		expect(await signIn(credentials())).toEqual(outcome);
		expect(useSession.getState().status).toBe("signedOut");
	});

	test("with no connection, gives the date of the session that still holds", async () => {
		const server = await signedIn();
		server.isReachable = false;
		const { expiresAt } = useSession.getState().session;
		expect(await signIn(credentials())).toEqual({ code: "noConnection", validUntil: expiresAt });
		expect(useSession.getState().status).toBe("signedIn");
	});

	test("says so when the session cannot be stored", async () => {
		await freshInstall();
		tablet.isFull = true;
		expect(await signIn(credentials())).toEqual({ code: "storageFault" });
		expect(tablet.keychain.size).toBe(0);
	});

	test("a renewal that cannot be stored leaves the running session", async () => {
		await signedIn();
		moveClock(28);
		tablet.isFull = true;
		expect(await signIn(credentials())).toEqual({ code: "storageFault" });
		await startApp();
		await syncNow();
		expect(useSession.getState().status).toBe("signedIn");
	});

	test("names a clock that is past the end of the new session", async () => {
		const server = await freshInstall();
		server.intercept = (request) => {
			const answer = server.route(request);
			moveClock(31);
			return answer;
		};
		expect(await signIn(credentials())).toEqual({ code: "wrongClock" });
		expect(useSession.getState()).toMatchObject({ status: "signedOut", ended: null });
	});

	test("a token that iOS kept across a reinstall is deleted", async () => {
		await signedIn();
		tablet.keyValues.clear();
		await startApp();
		expect(useSession.getState().status).toBe("signedOut");
		expect(tablet.keychain.size).toBe(0);
	});
});

describe("a session", () => {
	test("opens offline for 30 days, then locks and deletes nothing", async () => {
		const server = await signedIn();
		server.isReachable = false;
		moveClock(29.9);
		await startApp();
		expect(useSession.getState().status).toBe("signedIn");
		const data = dataOf(server.users.pilot);

		moveClock(0.2);
		await startApp();
		expect(useSession.getState()).toEqual({ status: "signedOut", session: null, ended: "locked" });
		expect(dataOf(server.users.pilot)).toEqual(data);
	});

	test("locks while the app is open, at the next sync", async () => {
		const server = await signedIn();
		server.isReachable = false;
		moveClock(31);
		await syncNow();
		expect(useSession.getState().ended).toBe("locked");
	});

	test.each([
		["a restart", startApp],
		["the next sync", syncNow],
	])("that a clock a year ahead has locked is back at %s, once the clock is right", async (_, check) => {
		const server = await signedIn();
		moveClock(365);
		server.clockOffsetMs = -365 * DAY_MS;
		await startApp();
		await syncNow();
		expect(useSession.getState().ended).toBe("locked");
		jest.restoreAllMocks();
		server.clockOffsetMs = 0;
		await check();
		expect([useSession.getState().status, useCockpit.getState().aircraftId]).toEqual([
			"signedIn",
			server.aircraft[0].id,
		]);
	});

	test("that the server's time has shown expired stays so, though the clock is put back", async () => {
		await signedIn();
		moveClock(31);
		await syncNow();
		expect(useSession.getState().ended).toBe("expired");
		jest.restoreAllMocks();
		await startApp();
		expect([useSession.getState().status, tablet.keychain.size]).toEqual(["signedOut", 0]);
	});

	test("that the server has revoked ends, and the data is there at the next sign-in", async () => {
		const server = await signedIn();
		server.changeUser("pilot", { password: "demo-flight" });
		await syncNow();
		expect(useSession.getState().ended).toBe("revoked");
		await signIn(credentials());
		expect(useCockpit.getState().aircraftId).toBe(server.aircraft[0].id);
	});

	test("follows a change of role", async () => {
		const server = await signedIn();
		server.changeUser("pilot", { role: "dispatcher" });
		await syncNow();
		expect(useSession.getState().session.user.role).toBe("dispatcher");
	});

	test.each([
		["a hotel's 403 page", { status: 403, body: "<h1>Account disabled</h1>" }, "offline"],
		["a hotel's 401 page", { status: 401, body: "Log in" }, "offline"],
		["a hotel's 200 page", { status: 200, body: "<h1>Welcome</h1>" }, "offline"],
		["a proxy's 403 in JSON", { status: 403, body: { message: "Account disabled" } }, "offline"],
		["a proxy's 502 page", { status: 502, body: "<h1>Bad Gateway</h1>" }, "failed"],
		["a missing role", refusal("FORBIDDEN"), "failed"],
		["a server fault", refusal("SERVER_FAULT"), "failed"],
	])("and its data outlast %s", async (_, answer, status) => {
		const server = await signedIn();
		const { manifest } = usePackage.getState();
		server.intercept = () => answer;
		await syncNow();
		expect(useSync.getState()).toMatchObject({ state: { status }, online: status === "failed" });
		expect(useSession.getState().status).toBe("signedIn");
		expect(usePackage.getState().manifest).toBe(manifest);
		expect(storedFiles("/package/")).toHaveLength(5);
	});
});

describe("a disabled account", () => {
	test("is signed out at the next sync, and only its own data is cleared", async () => {
		const server = await signedIn({ username: "copilot" });
		await signOut();
		await signIn(credentials());
		server.changeUser("pilot", { disabled: true });
		await syncNow();
		expect(useSession.getState()).toEqual({ status: "signedOut", session: null, ended: "disabled" });
		expect(dataOf(server.users.pilot)).toEqual([]);
		expect(tablet.keychain.size).toBe(0);
		expect(dataOf(server.users.copilot)).not.toEqual([]);
	});

	test.each(["DEMO", "OTHER"])(
		"that has signed out is cleared at the next sync by a user of %s",
		async (operatorCode) => {
			const server = await signedIn();
			server.run("addOperator", "OTHER");
			await signIn({ ...credentials("copilot"), operatorCode });
			await syncNow();
			expect(dataOf(server.users.pilot)).not.toEqual([]);
			server.changeUser("pilot", { disabled: true });
			await syncNow();
			expect([dataOf(server.users.pilot), useSession.getState().status]).toEqual([[], "signedIn"]);
		},
	);

	test("that was signed out already is cleared when it tries to sign in", async () => {
		const server = await signedIn();
		await signOut();
		server.changeUser("pilot", { disabled: true });
		expect(await signIn(credentials("PILOT"))).toEqual({ code: "accountDisabled" });
		expect(dataOf(server.users.pilot)).toEqual([]);
	});
});

test("signing out revokes the token, stops a download and keeps the data", async () => {
	const server = await signedIn();
	const manual = server.publishDocument("Winter", "# Winter");
	await new Promise((started) => {
		server.intercept = ({ path }) => (path.endsWith(manual.id) ? new Promise(started) : undefined);
		void syncNow();
	});
	await signOut();
	expect(server.rows("sessions")).toEqual([]);
	expect(usePackage.getState().manifest).toBeNull();
	expect(storedFiles("/package/")).toHaveLength(5);
});

test("clearing local data works offline, and takes what the user had not sent", async () => {
	const server = await signedIn();
	server.isReachable = false;
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: "32-41-01", expiresAt: "2099-01-01" });
	await clearLocalData();
	expect(useSession.getState().ended).toBe("cleared");
	expect(dataOf(server.users.pilot)).toEqual([]);
	expect(useDeferrals.getState()).toEqual({ published: {} });
});

test("after a start that could not read the storage, signing in finds the deferrals that were not sent", async () => {
	const server = await signedIn();
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: "32-41-01", expiresAt: "2099-01-01" });
	jest.resetModules();
	jest
		.spyOn(jest.requireMock("@react-native-async-storage/async-storage"), "getAllKeys")
		.mockRejectedValueOnce(new Error());
	const restarted = jest.requireActual("./account");
	await restarted.startApp();
	await restarted.signIn(credentials());
	expect(server.openDeferrals()).toHaveLength(1);
});
