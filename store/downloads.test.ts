import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";

import { startApp } from "./account";
import { syncNow } from "./sync";
import { openDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";
import { useSync } from "./useSync";

const MEGABYTE = 2 ** 20;
const LARGE = "%PDF-1.7".padEnd(3.5 * MEGABYTE, "abcdefg");

let server;
let manual;
/** Where each request for the manual began, in megabytes. */
let starts;

const isInstalled = () => usePackage.getState().manifest.files.some(({ checksum }) => checksum === manual.checksum);

/** `answer` takes the server's place for the part that starts at 2 MB, once. */
function interrupt(answer) {
	server.intercept = (request) => {
		if (!request.path.endsWith(manual.id)) return undefined;
		const start = Number(request.headers.Range.match(/\d+/)[0]) / MEGABYTE;
		const isFirst = !starts.includes(start);
		starts.push(start);
		return start === 2 && isFirst ? answer(request) : undefined;
	};
}

beforeEach(async () => {
	server = await signedIn();
	manual = server.publishDocument("Manual", LARGE, "1", "pdf");
	starts = [];
});

test.each([
	["a cut", () => void (server.isReachable = false)],
	["a Wi-Fi login page", () => ({ body: Buffer.from("<h1>Welcome</h1>") })],
])("after %s and a restart, a download carries on from where it stood", async (_, answer) => {
	interrupt(answer);
	await syncNow();
	expect(isInstalled()).toBe(false);
	await startApp();
	server.isReachable = true;
	await syncNow();
	expect([isInstalled(), starts]).toEqual([true, [0, 1, 2, 2, 3]]);
	expect(storedFiles(manual.checksum)).toHaveLength(1);
});

test("a document is never in memory whole, not even for its checksum", async () => {
	await syncNow();
	expect([isInstalled(), tablet.largestRead]).toEqual([true, MEGABYTE]);
});

test("a sync fetches a deferral and a database at once, while a document stands still", async () => {
	await new Promise((stalled) => {
		interrupt(() => new Promise(stalled));
		void syncNow();
	});
	server.defer({ melItemNumber: "32-42-01" });
	const database = server.publishDatabase({ version: "2" });
	server.requests = [];
	await syncNow();
	expect(openDeferrals(server.aircraft[0].id)).toHaveLength(1);
	expect(server.requests.slice(0, 2)).toEqual(["GET /package", `GET /package/${database.id}`]);
	expect([isInstalled(), starts, useSync.getState().state]).toEqual([true, [0, 1, 2, 2, 3], { status: "idle" }]);
});

test("a revision that is published meanwhile does not spoil it", async () => {
	interrupt(() => void server.publishDocument("Manual", `${LARGE}2`.replaceAll("a", "A"), "2", "pdf"));
	await syncNow();
	expect([isInstalled(), useSync.getState().state]).toEqual([true, { status: "idle" }]);
});

test("a damaged part fails the checksum, and the next sync starts afresh", async () => {
	interrupt(() => ({ body: Buffer.alloc(MEGABYTE) }));
	await syncNow();
	expect(useSync.getState().state).toMatchObject({ status: "failed", cause: "checksum" });
	await syncNow();
	expect(isInstalled()).toBe(true);
});

test("the parts of a document that is withdrawn are deleted", async () => {
	interrupt(() => ({ status: 500 }));
	await syncNow();
	server.withdraw("document");
	await syncNow();
	expect(storedFiles(manual.checksum)).toEqual([]);
});

test("it arrives through a proxy that ignores ranges", async () => {
	server.intercept = ({ headers: { Range, ...headers }, ...request }) => Range && server.route({ ...request, headers });
	await syncNow();
	expect(isInstalled()).toBe(true);
});
