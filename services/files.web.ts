import axios, { type AxiosProgressEvent } from "axios";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { createStore, del, delMany, get, getMany, promisifyRequest, set } from "idb-keyval";

import { failAs } from "./failure";
import type { Accept, DeviceFiles, StoredFile } from "./platform";

const database = createStore("flight-crew-performance", "files");

const contentAt = (path: string) => get<ArrayBuffer | string>(path, database);

async function pathsUnder(folder: string): Promise<string[]> {
	const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
	const keys = await database("readonly", (store) => promisifyRequest(store.getAllKeys(range)));
	return keys.map(String);
}

const asStored = (blob: Blob): StoredFile => ({
	size: blob.size,
	text: () => blob.text(),
	async checksum() {
		const hash = await digest(CryptoDigestAlgorithm.SHA256, await blob.arrayBuffer());
		return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
	},
});

async function keep(path: string, blob: Blob, accept: Accept): Promise<void> {
	await accept(asStored(blob));
	await set(path, await blob.arrayBuffer(), database);
	// Without this, a browser that is short of space may delete the package unasked.
	void navigator.storage.persist();
}

export const files: DeviceFiles = {
	list: async (folder) => (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1)),

	async read(path) {
		const content = await contentAt(path);
		return content === undefined ? null : asStored(new Blob([content]));
	},

	async source(path) {
		const content = await contentAt(path);
		return content instanceof ArrayBuffer ? { bytes: new Uint8Array(content) } : null;
	},

	write: (path, text) => set(path, text, database),

	async download(path, { url, headers, signal, onProgress, accept }) {
		const onDownloadProgress = ({ loaded }: AxiosProgressEvent) => onProgress(loaded);
		const { data } = await axios
			.get<ArrayBuffer>(url, { headers, signal, responseType: "arraybuffer", onDownloadProgress })
			.catch(failAs("download"));
		await keep(path, new Blob([data]), accept);
	},

	async join(path, parts, accept) {
		const whole = new Blob((await getMany<ArrayBuffer>(parts, database)).map((part) => part ?? ""));
		await delMany(parts, database);
		await keep(path, whole, accept);
	},

	remove: (path) => del(path, database),
	removeFolder: async (folder) => delMany(await pathsUnder(folder), database),
	// A browser makes none.
	removePicked: async () => {},
};
