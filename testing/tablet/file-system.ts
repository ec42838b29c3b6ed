import { createHash } from "node:crypto";
import path from "node:path";

import { Platform } from "react-native";

import { stepsOfThisRun, tablet } from "./hardware";
import { carry } from "./network";

// Follows expo-file-system's Swift and Kotlin where it matters: nothing is atomic but a rename,
// and an operation on what does not exist throws.

const step = stepsOfThisRun();

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

function fill(uri, bytes) {
	if (!tablet.folders.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
	step("start a file");
	tablet.files.set(uri, bytes.subarray(0, bytes.length >> 1));
	step("finish a file");
	if (tablet.isFull) throw new Error("No space left on device");
	tablet.files.set(uri, bytes);
}

class Entry {
	constructor(...parts) {
		this.uri = join(parts);
	}
	get name() {
		return path.basename(this.uri);
	}
}

export class Directory extends Entry {
	get exists() {
		return tablet.folders.has(this.uri);
	}
	create({ intermediates, idempotent } = {}) {
		if (this.exists && idempotent) return;
		if (this.exists) throw new Error(`${this.uri} already exists`);
		step("create a folder");
		const parent = new Directory(parentOf(this.uri));
		if (!parent.exists && !intermediates) throw new Error(`No folder for ${this.uri}`);
		parent.create({ intermediates, idempotent: true });
		tablet.folders.add(this.uri);
	}
	list() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`);
		const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
		return [
			...inside(tablet.folders).map((uri) => new Directory(uri)),
			...inside(tablet.files.keys()).map((uri) => new File(uri)),
		];
	}
	delete() {
		for (const entry of this.list()) entry.delete();
		step("delete a folder");
		tablet.folders.delete(this.uri);
	}
}

export class File extends Entry {
	get exists() {
		return tablet.files.has(this.uri);
	}
	get parentDirectory() {
		return new Directory(parentOf(this.uri));
	}
	content() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`);
		return tablet.files.get(this.uri);
	}
	async text() {
		return this.content().toString();
	}
	get size() {
		return this.exists ? this.content().length : 0;
	}
	async bytes() {
		tablet.largestRead = Math.max(tablet.largestRead, this.size);
		return this.content();
	}
	write(content, { append } = {}) {
		fill(this.uri, Buffer.concat([...(append && this.exists ? [this.content()] : []), Buffer.from(content)]));
	}
	delete() {
		this.content();
		step("delete a file");
		tablet.files.delete(this.uri);
	}
	moveSync(destination, { overwrite } = {}) {
		const content = this.content();
		if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
		if (destination.exists) destination.delete();
		step("rename a file");
		tablet.files.delete(this.uri);
		tablet.files.set(destination.uri, content);
		this.uri = destination.uri;
	}

	static async downloadFileAsync(url, destination, { headers, signal, onProgress } = {}) {
		try {
			const { status, body } = await carry(step, { method: "GET", url, headers, signal });
			if (status >= 300) throw new Error(`response has status ${status}`);
			if (destination.exists) throw new Error("Destination already exists");
			fill(destination.uri, Buffer.from(body));
			onProgress?.({ bytesWritten: body.length, totalBytes: body.length });
			return destination;
		} catch (error) {
			// Android streams into the destination, and leaves what it had.
			if (Platform.OS === "android" && !destination.exists) fill(destination.uri, Buffer.from("{"));
			throw error;
		}
	}
}

/** react-native-blob-util, whose iOS side takes a path and knows nothing of URIs. */
export const blobUtil = {
	fs: {
		dirs: { CacheDir: "/cache" },
		unlink: async () => {},
		hash: async (filePath, algorithm) =>
			createHash(algorithm)
				.update(new File(`file://${encodeURI(filePath)}`).content())
				.digest("hex"),
	},
};

export const Paths = {
	document: new Directory("file:///documents"),
	cache: new Directory("file:///cache"),
	get availableDiskSpace() {
		return tablet.isFull ? 0 : tablet.freeBytes;
	},
};
