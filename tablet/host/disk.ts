import { createHash } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** All that outlives a restart of the app. Its files lie in a real, temporary folder. */
export class Disk {
	folder = fs.mkdtempSync(path.join(tmpdir(), "efb-tablet-"));
	keyValues = new Map<string, string>();
	keychain = new Map<string, string>();

	erase = () => fs.rmSync(this.folder, { recursive: true });
}

class Entry {
	constructor(public uri: string) {}
	validatePath() {}
	get path() {
		return fileURLToPath(this.uri);
	}
	get exists() {
		return fs.existsSync(this.path);
	}
	delete() {
		fs.rmSync(this.path, { recursive: true });
	}
}

class FileSystemFile extends Entry {
	get size() {
		return fs.statSync(this.path).size;
	}
	write(content, { append = false } = {}) {
		fs.writeFileSync(this.path, content, { flag: append ? "a" : "w" });
	}
	async text() {
		return fs.readFileSync(this.path, "utf8");
	}
	async bytes() {
		return new Uint8Array(fs.readFileSync(this.path));
	}
	moveSync(destination: Entry) {
		fs.renameSync(this.path, destination.path);
		this.uri = destination.uri;
	}
}

class FileSystemDirectory extends Entry {
	create({ intermediates = false } = {}) {
		fs.mkdirSync(this.path, { recursive: intermediates });
	}
	listAsRecords() {
		return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
			uri: pathToFileURL(path.join(this.path, entry.name)).href,
			isDirectory: entry.isDirectory(),
		}));
	}
}

/** The native half of expo-file-system. */
export const fileSystemModule = ({ folder }: Disk, network) => ({
	FileSystemFile,
	FileSystemDirectory,
	documentDirectory: `${pathToFileURL(folder)}/documents/`,
	cacheDirectory: `${pathToFileURL(folder)}/cache/`,
	availableDiskSpace: 10e9,
	async downloadFileAsync(url: string, destination: FileSystemFile, { headers }) {
		const { status, body } = await network.request({ method: "GET", url, headers });
		if (status >= 300) throw new Error(`The download has status ${status}`);
		destination.write(body);
		return destination.uri;
	},
});

/** The native half of react-native-blob-util. Like the real one, it takes a path and not a URI. */
export const blobUtilModule = ({ folder }: Disk) => ({
	getConstants: () => ({ DocumentDir: `${folder}/documents`, CacheDir: `${folder}/cache` }),
	hash: async (file: string, algorithm: string) => createHash(algorithm).update(fs.readFileSync(file)).digest("hex"),
	unlink: (_file, done) => done(null),
});

export function asyncStorageModule({ keyValues }: Disk) {
	const answering = (work) => (input, done) => queueMicrotask(() => done(null, work(input)));
	return {
		getAllKeys: (done) => answering(() => [...keyValues.keys()])(null, done),
		multiGet: answering((keys) => keys.map((key) => [key, keyValues.get(key) ?? null])),
		multiSet: answering((pairs) => pairs.forEach(([key, value]) => keyValues.set(key, value))),
		multiRemove: answering((keys) => keys.forEach((key) => keyValues.delete(key))),
	};
}

export const secureStoreModule = ({ keychain }: Disk) => ({
	getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
	setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
	deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
});
