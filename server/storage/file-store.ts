import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import { millisecondsInDay } from "date-fns/constants";

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A file that is whole and on disk, but not yet in the store. */
export interface StagedFile {
	path: string;
	checksum: string;
	size: number;
}

/** Published files, each named by its SHA-256. None ever changes, so any number of processes may share the folder. */
export class FileStore {
	private readonly incoming: string;

	private constructor(private readonly folder: string) {
		this.incoming = path.join(folder, "incoming");
	}

	static async open(folder: string) {
		const store = new FileStore(folder);
		await mkdir(store.incoming, { recursive: true });
		await store.removeAbandoned();
		return store;
	}

	pathOf(checksum: string) {
		return path.join(this.folder, checksum);
	}

	/** Writes the chunks to a temporary file, which is removed after `task` unless that has called `keep`. */
	async stage<T>(chunks: Chunks, task: (file: StagedFile) => Promise<T>): Promise<T> {
		const temporary = path.join(this.incoming, randomUUID());
		try {
			return await task(await writeDurably(temporary, chunks));
		} finally {
			await rm(temporary, { force: true });
		}
	}

	async keep(file: StagedFile) {
		await rename(file.path, this.pathOf(file.checksum));
		// The new name survives a power cut only once its folder is synced, which Windows does not offer.
		if (process.platform === "win32") return;
		const folder = await open(this.folder);
		await folder.sync().finally(() => folder.close());
	}

	/** Removes what a crash left behind. A younger file may be another process's upload. */
	private async removeAbandoned() {
		for (const name of await readdir(this.incoming)) {
			const file = path.join(this.incoming, name);
			const found = await stat(file).catch(() => null);
			if (found && Date.now() - found.mtimeMs > millisecondsInDay) await rm(file, { force: true });
		}
	}
}

async function writeDurably(target: string, chunks: Chunks): Promise<StagedFile> {
	const hash = createHash("sha256");
	let size = 0;
	const handle = await open(target, "wx");
	try {
		for await (const chunk of chunks) {
			hash.update(chunk);
			size += chunk.length;
			await handle.appendFile(chunk);
		}
		await handle.sync();
	} finally {
		await handle.close();
	}
	return { path: target, checksum: hash.digest("hex"), size };
}
