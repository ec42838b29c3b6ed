import axios from "axios";
import { createStore, del, delMany, get, promisifyRequest, set } from "idb-keyval";

import { failAs } from "./failure";
import type { DeviceFiles } from "./platform";

const database = createStore("flight-crew-performance", "files");

const contentAt = (path: string) => get<ArrayBuffer | string>(path, database);

async function pathsUnder(folder: string): Promise<string[]> {
	const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
	const keys = await database("readonly", (store) => promisifyRequest(store.getAllKeys(range)));
	return keys.map(String);
}

export const files: DeviceFiles = {
	list: async (folder) => (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1)),

	async read(path) {
		const content = await contentAt(path);
		return content === undefined ? null : new Blob([content]);
	},

	async source(path) {
		const content = await contentAt(path);
		return content instanceof ArrayBuffer ? { bytes: new Uint8Array(content) } : null;
	},

	write: (path, text) => set(path, text, database),

	async download(path, { url, headers, signal, onProgress, accept }) {
		const { data } = await axios
			.get<ArrayBuffer>(url, { headers, signal, responseType: "arraybuffer", onDownloadProgress: onProgress })
			.catch(failAs("unreachable"));
		await accept(new Blob([data]));
		await set(path, data, database);
		// Without this, a browser that is short of space may delete the package unasked.
		void navigator.storage.persist();
	},

	remove: (path) => del(path, database),
	removeFolder: async (folder) => delMany(await pathsUnder(folder), database),
	// A browser makes none.
	removePicked: async () => {},
};
