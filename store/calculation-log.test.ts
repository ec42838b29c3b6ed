import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { credentials, signedIn } from "@/testing/signed-in";
import { storedFiles } from "@/testing/tablet/hardware";
import { refusal } from "@/testing/test-server";

import { clearLocalData, signIn, signOut, startApp } from "./account";
import { logEntries, logRecord } from "./calculation-log";
import { flushOutbox } from "./outbox";
import { syncNow } from "./sync";

let server;

beforeEach(async () => {
	server = await signedIn();
});

const logged = () => server.rows("logEntries").map(({ entry, sentById }) => ({ ...JSON.parse(entry), sentById }));

async function printOffline(count = 1) {
	server.isReachable = false;
	const record = takeoffRecord(server);
	for (let made = 0; made < count; made++) logRecord("printed", record);
	await flushOutbox();
	return record;
}

test("an entry outlasts a restart, and says who calculated what with which data", async () => {
	const { result, database, flight } = await printOffline();
	await startApp();
	server.isReachable = true;
	await syncNow();
	const { input, ...answer } = JSON.parse(JSON.stringify(result));
	expect(logged()).toMatchObject([
		{ event: "printed", kind: "takeoff", username: "pilot", aircraft: { registration: "G-TRNA" }, input, answer },
	]);
	expect(logged()[0]).toMatchObject({ database: { checksum: database.checksum }, flight: { number: flight.number } });
	expect(storedFiles("/outbox/")).toEqual([]);
});

test("a loadsheet's entry leaves out its copy of the database", async () => {
	logRecord("finalised", loadsheetRecord(server));
	await syncNow();
	expect(logged()[0].answer.record).toMatchObject({ edition: 1, status: "final" });
	expect(logged()[0].answer.record).not.toHaveProperty("balance");
});

test("entries go in batches, and one that is refused holds back no others", async () => {
	await printOffline(60);
	let bad;
	server.intercept = ({ path, body }) => {
		if (path !== "/log") return undefined;
		bad ??= body.entries[0].id;
		return body.entries.some(({ id }) => id === bad) ? refusal("INVALID") : undefined;
	};
	server.isReachable = true;
	await syncNow();
	await syncNow();
	expect(logged()).toHaveLength(59);
	expect(server.requests.filter((request) => request === "POST /log")).toHaveLength(3 + 25 + 2);
	expect(logEntries.waiting()).toHaveLength(1);
});

test.each([
	["a sign-out", signOut],
	["Clear local data", clearLocalData],
])("entries outlast %s offline, unseen by the next user, who sends them", async (_, leave) => {
	await printOffline();
	await leave();
	server.isReachable = true;
	await signIn(credentials("copilot"));
	expect(logEntries.waiting()).toEqual([]);
	await syncNow();
	expect(logged()).toMatchObject([{ username: "pilot", sentById: server.users.copilot.id }]);
});

test("with a connection, Clear local data sends them and leaves nothing", async () => {
	await printOffline();
	server.isReachable = true;
	await clearLocalData();
	expect([logged().length, storedFiles("")]).toEqual([1, []]);
});

test("they never go to another operator", async () => {
	await printOffline();
	await signOut();
	server.run("addOperator", "OTHER");
	server.isReachable = true;
	await signIn({ ...credentials(), operatorCode: "OTHER" });
	await syncNow();
	expect(server.requests).not.toContain("POST /log");
	expect(storedFiles("/outbox/")).toHaveLength(1);
});

test("a disabled user's reach the server, and the tablet is then cleared whole", async () => {
	await printOffline(30);
	server.changeUser("pilot", { disabled: true });
	server.isReachable = true;
	await syncNow();
	expect([logged().length, storedFiles("")]).toEqual([30, []]);
});
