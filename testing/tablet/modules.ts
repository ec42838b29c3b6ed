import { randomUUID } from "node:crypto";

import { Platform } from "react-native";

import { stepsOfThisRun, tablet } from "./hardware";

const step = stepsOfThisRun();

/** The limit of Android's database. */
const KEY_VALUE_BYTES = 6 * 1024 * 1024;

/** Android stores a larger row, and then fails each read that includes it. */
const ROW_BYTES = 2 * 1024 * 1024;

function readRow(key) {
	const value = tablet.keyValues.get(key) ?? null;
	if (Buffer.byteLength(value ?? "") > ROW_BYTES) throw new Error("Row too big to fit into CursorWindow");
	return [key, value];
}

export const keyValueBytes = () =>
	[...tablet.keyValues].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

export const asyncStorage = {
	getAllKeys: async () => [...tablet.keyValues.keys()],
	multiGet: async (keys) => keys.map(readRow),
	async setItem(key, value) {
		step("write a key");
		if (tablet.isFull || keyValueBytes() + value.length > KEY_VALUE_BYTES) throw new Error("database or disk is full");
		tablet.keyValues.set(key, value);
	},
	async removeItem(key) {
		step("remove a key");
		tablet.keyValues.delete(key);
	},
	async multiRemove(keys) {
		for (const key of keys) await asyncStorage.removeItem(key);
	},
};

function checkKey(key) {
	if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
	return key;
}

export const secureStore = {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	getItemAsync: async (key) => tablet.keychain.get(checkKey(key)) ?? null,
	async setItemAsync(key, value) {
		step("write the keychain");
		tablet.keychain.set(checkKey(key), value);
	},
	async deleteItemAsync(key) {
		step("clear the keychain");
		tablet.keychain.delete(checkKey(key));
	},
};

export const crypto = { randomUUID };

export const network = {
	addNetworkStateListener(listener) {
		tablet.networkListeners.add(listener);
		return { remove: () => tablet.networkListeners.delete(listener) };
	},
};

export const print = {
	async printAsync({ html }) {
		if (!html) throw new Error("Must provide either `html` or `uri` to print");
		if (!tablet.cancelsPrinting) return void tablet.printed.push(html);
		// Only iOS tells that the dialogue was closed.
		if (Platform.OS === "ios") {
			throw Object.assign(new Error("Printing did not complete"), { code: "ERR_PRINT_INCOMPLETE" });
		}
	},
};
