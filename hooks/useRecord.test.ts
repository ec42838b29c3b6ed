import { act, renderHook, waitFor } from "@testing-library/react-native";

import { crewApi } from "@/services/crew-api";
import { signIn, signOut, startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { reportTakeoffLimit, useHandoff } from "@/store/useHandoff";
import { removeRecord, saveRecord } from "@/store/useRecords";
import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { credentials, signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { keyValueBytes } from "@/testing/tablet/modules";

import { useOutdated, useRecord } from "./useRecord";
import { useRecordRows } from "./useRecordRows";

let server;

async function settled(useHook) {
	const { result, unmount } = renderHook(useHook);
	await waitFor(() => expect(result.current.status).not.toBe("loading"));
	await act(async () => {});
	unmount();
	return result.current;
}

const history = () => settled(useRecordRows);
const listedIds = async () => (await history()).rows.map(({ id }) => id);
const opened = ({ id, kind }) => settled(() => useRecord(id, kind));

async function saved(record) {
	await saveRecord(record);
	return record;
}

beforeEach(async () => {
	server = await signedIn();
});

test("a record opens as saved after a restart, and once deleted stays gone", async () => {
	const earlier = await saved(loadsheetRecord(server, { createdAt: "2020-01-01T00:00:00.000Z" }));
	const takeoff = await saved(takeoffRecord(server));
	await startApp();
	expect(await listedIds()).toEqual([takeoff.id, earlier.id]);
	expect((await opened(takeoff)).record).toEqual(JSON.parse(JSON.stringify(takeoff)));

	await removeRecord(takeoff.id);
	await startApp();
	expect(await listedIds()).toEqual([earlier.id]);
	expect(await opened(takeoff)).toEqual({ status: "missing" });
});

test("a save that fails says so, and lists nothing", async () => {
	tablet.isFull = true;
	await expect(saveRecord(takeoffRecord(server))).rejects.toThrow("No space");
	expect([await listedIds(), storedFiles("/records/")]).toEqual([[], []]);
});

test("a link that holds no id, or the id of another kind, opens nothing", async () => {
	const { id } = await saved(takeoffRecord(server));
	expect(await opened({ id, kind: "landing" })).toEqual({ status: "missing" });
	expect(await opened({ id: `../records/${id}`, kind: "takeoff" })).toEqual({ status: "missing" });
});

test("two users of one tablet never see each other's records", async () => {
	const takeoff = await saved(takeoffRecord(server));
	await signOut();
	await signIn(credentials("copilot"));
	await syncNow();
	expect([await listedIds(), await opened(takeoff)]).toEqual([[], { status: "missing" }]);
	await signOut();
	await signIn(credentials("pilot"));
	await syncNow();
	expect(await listedIds()).toEqual([takeoff.id]);
});

test("a damaged record hides no others, a later version's is left untouched, and a lost summary is made again", async () => {
	const [damaged, newer, whole] = await Promise.all([1, 2, 3].map(() => saved(takeoffRecord(server))));
	const future = Buffer.from(JSON.stringify({ format: 99, data: {} }));
	tablet.files.set(storedFiles(damaged.id)[0], Buffer.from('{"format":1,"da'));
	tablet.files.set(storedFiles(newer.id)[0], future);
	for (const key of tablet.keyValues.keys()) if (key.includes("/summaries/")) tablet.keyValues.set(key, "{");
	await startApp();

	expect(await listedIds()).toEqual([whole.id]);
	expect((await history()).unreadable).toEqual([
		{ id: damaged.id, status: "damaged" },
		{ id: newer.id, status: "newer" },
	]);
	expect(tablet.files.get(storedFiles(newer.id)[0])).toBe(future);
});

test("an edition is superseded by a later final one, even after that is deleted", async () => {
	const first = await saved(loadsheetRecord(server));
	const next = { sheetId: first.sheetId, edition: 2 };
	await saved(loadsheetRecord(server, { ...next, status: "draft" }));
	expect((await opened(first)).superseded).toBe(false);

	const second = await saved(loadsheetRecord(server, next));
	expect([(await opened(first)).superseded, (await opened(second)).superseded]).toEqual([true, false]);
	await removeRecord(second.id);
	await startApp();
	expect((await opened(first)).superseded).toBe(true);
});

test("deleting a takeoff withdraws the limit that it offered", async () => {
	const { id, createdAt } = await saved(takeoffRecord(server));
	const limit = { limitWeightKg: 70_000, limitCode: "FIELD", airport: "LFPG", runway: "08L", intersection: null };
	reportTakeoffLimit("scope", { ...limit, recordId: id, at: createdAt });
	const { result } = renderHook(() => [useHandoff("scope").takeoffLimit, useHandoff("other").takeoffLimit]);
	expect(result.current).toMatchObject([limit, null]);
	await act(() => removeRecord(id));
	expect(result.current).toEqual([null, null]);
});

test("a record is flagged when its database or its deferrals are no longer current", async () => {
	const record = takeoffRecord(server);
	const { result } = renderHook(() => useOutdated(record));
	expect(result.current).toEqual({ database: false, deferrals: false });
	server.publishDatabase({ version: "2" });
	await act(syncNow);
	expect(result.current).toEqual({ database: true, deferrals: false });
	server.defer({ melItemNumber: "32-41-01" });
	await act(syncNow);
	await waitFor(() => expect(result.current).toEqual({ database: true, deferrals: true }));
});

test("2,000 records take under a quarter of the key-value store", async () => {
	const before = keyValueBytes();
	for (let count = 0; count < 10; count++) await saveRecord(loadsheetRecord(server));
	expect((keyValueBytes() - before) * 200).toBeLessThan(5e6 / 4);
});

describe("a shared record", () => {
	test("reaches the pilot once, with its sender's name", async () => {
		const record = takeoffRecord(server);
		await signIn(credentials("dispatcher"));
		expect((await crewApi.share(record, [server.users.pilot.id])).status).toBe("ok");
		await signIn(credentials("pilot"));
		await syncNow();
		await syncNow();
		expect((await history()).rows).toMatchObject([{ id: record.id, senderName: "dispatcher" }]);
	});

	test("is superseded by its last-minute change, even after that is deleted", async () => {
		const first = loadsheetRecord(server);
		const change = { at: first.createdAt, by: "dispatcher", lines: [{ hold: "1", massKg: 50 }] };
		const lastMinute = { changes: [change], before: first.result };
		const changed = loadsheetRecord(server, { sheetId: first.sheetId, lastMinute });
		server.share(first);
		server.share(changed);
		await syncNow();
		expect([(await opened(first)).superseded, (await opened(changed)).superseded]).toEqual([true, false]);
		await removeRecord(changed.id);
		await startApp();
		expect((await opened(first)).superseded).toBe(true);
	});

	test("deleted offline stays gone, and the server is told", async () => {
		const [record, other] = [takeoffRecord(server), takeoffRecord(server)];
		server.share(record);
		await syncNow();
		server.isReachable = false;
		await removeRecord(record.id);
		await startApp();
		server.isReachable = true;
		server.share(other);
		await syncNow();
		expect(await listedIds()).toEqual([other.id]);
		expect(server.shared[0].deleted).toBe(true);
	});

	test("from a later version holds back no others", async () => {
		const record = takeoffRecord(server);
		server.share(takeoffRecord(server, { format: 2 }));
		server.share(record);
		await syncNow();
		expect(await listedIds()).toEqual([record.id]);
	});
});
