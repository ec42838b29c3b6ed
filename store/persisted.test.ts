import { z } from "zod";

import { resetTablet, tablet } from "@/testing/tablet/hardware";

import { createUserStore, flushStores, openUserStores } from "./persisted";
import { useStorageFaults } from "./useStorageFaults";

const KEY = "users/ann/stores/notes";

const options = { name: "notes", format: 2, schema: z.object({ text: z.string() }), initial: { text: "" } };
const useNotes = createUserStore({ ...options, upgrade: (data) => ({ text: data.note }) });

beforeEach(async () => {
	await openUserStores(null);
	resetTablet();
});

test("each user finds their own state, and no one else's", async () => {
	await openUserStores("ann");
	useNotes.setState({ text: "Ann's" });
	await openUserStores("bob");
	expect(useNotes.getState().text).toBe("");
	await openUserStores("ann");
	expect(useNotes.getState().text).toBe("Ann's");
});

test("a change made just as the user changes is not written for the next one", async () => {
	await openUserStores("ann");
	const switching = openUserStores("bob");
	for (let tick = 0; tick < 30 && useNotes.getState().text.length === tick; tick++) {
		useNotes.setState({ text: "a".repeat(tick + 1) });
		await null;
	}
	await switching;
	await flushStores();
	expect(tablet.keyValues.has("users/bob/stores/notes")).toBe(false);
});

test("a store made after the user's data was opened starts filled", async () => {
	tablet.keyValues.set("users/ann/stores/late", JSON.stringify({ format: 2, data: { text: "kept" } }));
	await openUserStores("ann");
	expect(createUserStore({ ...options, name: "late" }).getState().text).toBe("kept");
});

test("a burst of changes costs one write", async () => {
	await openUserStores("ann");
	tablet.beforeStep = jest.fn();
	for (const text of ["1", "18", "185", "1850"]) useNotes.setState({ text });
	await useNotes.flush();
	expect(tablet.beforeStep).toHaveBeenCalledTimes(1);
	expect(JSON.parse(tablet.keyValues.get(KEY))).toEqual({ format: 2, data: { text: "1850" } });
});

test("a failed write is reported until it has been made good", async () => {
	await openUserStores("ann");
	tablet.isFull = true;
	useNotes.setState({ text: "typed" });
	await expect(useNotes.flush()).rejects.toThrow("full");
	expect(useStorageFaults.getState()).toEqual({ notes: "unsaved" });

	tablet.isFull = false;
	await flushStores();
	expect(useStorageFaults.getState()).toEqual({});
	expect(tablet.keyValues.get(KEY)).toContain("typed");
});

test("a commit that fails changes nothing", async () => {
	await openUserStores("ann");
	tablet.isFull = true;
	await expect(useNotes.commit({ text: "new" })).rejects.toThrow("full");
	expect(useStorageFaults.getState()).toEqual({});
	expect(useNotes.getState().text).toBe("");
});

test("an earlier format is upgraded", async () => {
	tablet.keyValues.set(KEY, JSON.stringify({ format: 1, data: { note: "old" } }));
	await openUserStores("ann");
	expect(useNotes.getState()).toEqual({ text: "old" });
});

test.each(['{"format":2,"da', '{"format":2,"data":{"text":5}}', "null"])("%s is reported as damaged", async (text) => {
	tablet.keyValues.set(KEY, text);
	await openUserStores("ann");
	expect(useNotes.getState()).toEqual({ text: "" });
	expect(useStorageFaults.getState()).toEqual({ notes: "damaged" });
});

test("data from a later version is left untouched", async () => {
	const text = JSON.stringify({ format: 3, data: { pages: [] } });
	tablet.keyValues.set(KEY, text);
	await openUserStores("ann");
	useNotes.setState({ text: "typed" });
	await flushStores();
	expect(tablet.keyValues.get(KEY)).toBe(text);
	expect(useStorageFaults.getState()).toEqual({ notes: "newer" });
});
