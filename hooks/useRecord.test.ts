import { act, renderHook, waitFor } from "@testing-library/react-native";

import { latestFirst } from "@/engine/flight/leg";
import { signIn, signOut, startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { removeRecord, saveRecord, useRecords } from "@/store/useRecords";
import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { credentials, signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { keyValueBytes } from "@/testing/tablet/modules";

import { useRecord } from "./useRecord";

let server;

async function settled(useHook) {
	const { result, unmount } = renderHook(useHook);
	await waitFor(() => expect(result.current.status).not.toBe("loading"));
	await act(async () => {});
	unmount();
	return result.current;
}

const listedIds = () => [...useRecords.getState().summaries].sort(latestFirst).map(({ id }) => id);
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
	expect(listedIds()).toEqual([takeoff.id, earlier.id]);
	expect((await opened(takeoff)).record).toEqual(JSON.parse(JSON.stringify(takeoff)));

	await removeRecord(takeoff.id);
	await startApp();
	expect(listedIds()).toEqual([earlier.id]);
	expect(await opened(takeoff)).toEqual({ status: "missing" });
});

test("a save that fails says so, and lists nothing", async () => {
	tablet.isFull = true;
	await expect(saveRecord(takeoffRecord(server))).rejects.toThrow("No space");
	expect([listedIds(), storedFiles("/records/")]).toEqual([[], []]);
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
	expect([listedIds(), await opened(takeoff)]).toEqual([[], { status: "missing" }]);
	await signOut();
	await signIn(credentials("pilot"));
	await syncNow();
	expect(listedIds()).toEqual([takeoff.id]);
});

test("a damaged record hides no others, a later version's is left untouched, and a lost summary is made again", async () => {
	const [damaged, newer, whole] = await Promise.all([1, 2, 3].map(() => saved(takeoffRecord(server))));
	const future = Buffer.from(JSON.stringify({ format: 99, data: {} }));
	tablet.files.set(storedFiles(damaged.id)[0], Buffer.from('{"format":1,"da'));
	tablet.files.set(storedFiles(newer.id)[0], future);
	for (const uri of storedFiles("/summaries/")) tablet.files.set(uri, Buffer.from("{"));
	await startApp();

	expect(listedIds()).toEqual([whole.id]);
	expect(new Set(useRecords.getState().unreadable)).toEqual(
		new Set([
			{ id: damaged.id, status: "damaged" },
			{ id: newer.id, status: "newer" },
		]),
	);
	expect(tablet.files.get(storedFiles(newer.id)[0])).toBe(future);
});

test("History takes no room in the key-value store", async () => {
	const before = keyValueBytes();
	for (let count = 0; count < 3; count++) await saveRecord(loadsheetRecord(server));
	expect(keyValueBytes()).toBe(before);
});

describe("a shared record", () => {
	test("reaches the pilot once, with its sender's name", async () => {
		const record = takeoffRecord(server);
		server.share(record);
		await syncNow();
		await syncNow();
		expect(useRecords.getState().summaries).toMatchObject([{ id: record.id, senderName: "dispatcher" }]);
	});

	test("deleted offline stays gone, until it is shared again", async () => {
		const [record, other] = [takeoffRecord(server), takeoffRecord(server)];
		server.share(record);
		await syncNow();
		server.isReachable = false;
		await removeRecord(record.id);
		await startApp();
		server.isReachable = true;
		server.share(other);
		await syncNow();
		expect(listedIds()).toEqual([other.id]);
		expect(server.rows("deliveries")).toContainEqual(expect.objectContaining({ recordId: record.id, deleted: 1 }));

		server.share(record);
		await syncNow();
		expect(listedIds()).toContain(record.id);
	});

	test("from a later version is kept and listed, and holds back no others", async () => {
		const [newer, record] = [takeoffRecord(server, { format: 99 }), takeoffRecord(server)];
		const records = [newer, record].map((each) => ({ record: each, senderName: "dispatcher" }));
		server.intercept = ({ path }) =>
			path === "/inbox" ? { body: { flights: [], records, cursor: "1", more: false } } : undefined;
		await syncNow();
		await startApp();
		expect(listedIds()).toEqual([record.id]);
		expect(await opened(newer)).toEqual({ status: "newer" });
	});
});
