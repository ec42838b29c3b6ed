import { Directory, File, Paths } from "expo-file-system";

import { Failure } from "./failure";
import type { DeviceFiles } from "./platform";

const fileAt = (path: string) => new File(Paths.document, path);

function removeIfThere(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

/** Neither a write nor a download is atomic, so each fills a temporary file that then takes the real name. */
async function fillThenMove(path: string, fill: (partial: File) => Promise<void> | void): Promise<void> {
	const partialPath = `${path}.partial`;
	try {
		const partial = fileAt(partialPath);
		partial.parentDirectory.create({ intermediates: true, idempotent: true });
		removeIfThere(partial);
		await fill(partial);
		await partial.move(fileAt(path), { overwrite: true });
	} finally {
		// A `File` follows its move, so the temporary name is looked up afresh.
		removeIfThere(fileAt(partialPath));
	}
}

export const files: DeviceFiles = {
	async list(folder) {
		const directory = new Directory(Paths.document, folder);
		return directory.exists ? directory.list().map((entry) => entry.name) : [];
	},

	async read(path) {
		const file = fileAt(path);
		return file.exists ? file : null;
	},

	async source(path) {
		const file = fileAt(path);
		return file.exists ? { uri: file.uri } : null;
	},

	write: (path, text) => fillThenMove(path, (partial) => partial.write(text)),

	download: (path, { url, headers, sizeBytes, signal, onProgress, accept }) =>
		fillThenMove(path, async (partial) => {
			// The library reports a full disk and a cut connection alike, so the free space tells them apart.
			const hasRoom = () => Paths.availableDiskSpace >= sizeBytes;
			if (!hasRoom()) throw new Failure("storage");
			await File.downloadFileAsync(url, partial, { headers, signal, onProgress }).catch((error: unknown) => {
				removeIfThere(partial);
				throw new Failure(hasRoom() ? "unreachable" : "storage", error);
			});
			await accept(partial);
		}),

	remove: async (path) => removeIfThere(fileAt(path)),
	removeFolder: async (folder) => removeIfThere(new Directory(Paths.document, folder)),
};
