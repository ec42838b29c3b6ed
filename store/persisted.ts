import { create, type StoreApi, type UseBoundStore } from "zustand";

import { pack, type StoredFormat, unpack } from "@/contract/stored";
import { keyValues } from "@/services/key-values";
import { userRoot } from "@/services/user-data";

import { createQueue } from "./queue";
import { reportStorageFault } from "./useStorageFaults";

export interface PersistedOptions<State> extends StoredFormat<State> {
	/** The last part of its key: unique, and never changed. */
	name: string;
	initial: State;
}

/** A zustand store of plain data. Each `setState` is written in the background. */
export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
	/** Resolves once the present state is on the device, and rejects if it cannot be written. */
	flush: () => Promise<void>;
	/** Writes first and changes the state after, so a failed write changes nothing. */
	commit: (state: State) => Promise<void>;
};

/** The keys under one prefix, and the stores that live in them. */
interface StorageArea {
	/** `null` while closed: its stores then hold their initial state and write nothing. */
	prefix: string | null;
	/** Read in one go on opening, so that a store whose module loads later still starts filled. */
	texts: Map<string, string>;
	stores: { load: () => void; flush: () => Promise<void>; close: () => Promise<void> }[];
}

const deviceArea: StorageArea = { prefix: null, texts: new Map(), stores: [] };
const userArea: StorageArea = { prefix: null, texts: new Map(), stores: [] };

function createPersisted<State extends object>(
	area: StorageArea,
	options: PersistedOptions<State>,
): PersistedStore<State> {
	const { name, initial } = options;
	const store = create<State>()(() => initial);
	let key: string | null = null;
	let isNewer = false;
	let written = initial;
	const inTurn = createQueue();

	function load(): void {
		const text = area.texts.get(name);
		const found = text === undefined ? null : unpack(options, text);
		key = area.prefix === null ? null : area.prefix + name;
		isNewer = found?.status === "newer";
		written = found?.status === "ready" ? found.value : initial;
		reportStorageFault(name, found && found.status !== "ready" ? found.status : null);
		store.setState(written, true);
	}

	async function write(state: State): Promise<void> {
		if (key === null || state === written) return;
		if (isNewer) throw new Error(`"${name}" belongs to a later version of the app`);
		const text = pack(options, state);
		if (text !== area.texts.get(name)) await keyValues.write(key, text);
		written = state;
		area.texts.set(name, text);
		reportStorageFault(name, null);
	}

	async function writeCurrent(): Promise<void> {
		try {
			await write(store.getState());
		} catch (error) {
			if (!isNewer) reportStorageFault(name, "unsaved");
			throw error;
		}
	}

	// The state is read when its turn comes, so a burst of changes costs one write.
	const flush = () => inTurn(writeCurrent);
	const commit = (state: State) => inTurn(() => write(state).then(() => store.setState(state, true)));
	const close = () => inTurn(() => writeCurrent().finally(() => (key = null)));

	load();
	store.subscribe(() => void flush());
	area.stores.push({ load, flush, close });
	return Object.assign(store, { flush, commit });
}

/**
 * A store of the signed-in user's own data. It is filled before any screen shows, swapped when the user changes
 * and wiped with that user's data. Keep its actions beside it, as functions that call `setState`.
 */
export const createUserStore = <State extends object>(options: PersistedOptions<State>) =>
	createPersisted(userArea, options);

/** A store that all users of the device share. */
export const createDeviceStore = <State extends object>(options: PersistedOptions<State>) =>
	createPersisted(deviceArea, options);

/** Tries again whatever could not be written. What still fails is listed in `useStorageFaults`. */
export async function flushStores(): Promise<void> {
	await Promise.allSettled([...deviceArea.stores, ...userArea.stores].map((store) => store.flush()));
}

async function open(area: StorageArea, prefix: string | null): Promise<void> {
	// Closed first, so that no late write can cross from one user to the next.
	await Promise.allSettled(area.stores.map((store) => store.close()));
	area.texts = prefix === null ? new Map() : await keyValues.readUnder(prefix);
	area.prefix = prefix;
	for (const store of area.stores) store.load();
}

export const openDeviceStores = () => open(deviceArea, "device/");

export const closeDeviceStores = () => open(deviceArea, null);

/** With `null`, empties the stores and leaves what they wrote. */
export const openUserStores = (userId: string | null) => open(userArea, userId && `${userRoot(userId)}/stores/`);
