import { Directory, File, Paths } from "expo-file-system";

import { Failure } from "./failure";
import type { DeviceFiles } from "./platform";

/** Being filled. */
const PARTIAL = ".partial";
/** Filled, and about to take the real name. */
const WHOLE = ".whole";

const fileAt = (path: string) => new File(Paths.document, path);

function removeIfThere(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

/** A move over another file deletes that one first. If the app was killed between the two, this finishes the move. */
function settle(path: string): File {
	const whole = fileAt(path + WHOLE);
	if (whole.exists) whole.moveSync(fileAt(path), { overwrite: true });
	return fileAt(path);
}

/** Neither a write nor a download is atomic, so each fills a temporary file that then takes the real name. */
async function fillThenMove(path: string, fill: (partial: File) => Promise<void> | void): Promise<void> {
	try {
		const partial = fileAt(path + PARTIAL);
		partial.parentDirectory.create({ intermediates: true, idempotent: true });
		removeIfThere(partial);
		await fill(partial);
		partial.moveSync(fileAt(path + WHOLE), { overwrite: true });
		settle(path);
	} finally {
		// A `File` follows its move, so the temporary name is looked up afresh.
		removeIfThere(fileAt(path + PARTIAL));
	}
}

export const files: DeviceFiles = {
	async list(folder) {
		const directory = new Directory(Paths.document, folder);
		if (!directory.exists) return [];
		const names = directory
			.list()
			.map(({ name }) => (name.endsWith(WHOLE) ? settle(`${folder}/${name.slice(0, -WHOLE.length)}`).name : name));
		return [...new Set(names)];
	},

	async read(path) {
		const file = settle(path);
		return file.exists ? file : null;
	},

	async source(path) {
		const file = settle(path);
		return file.exists ? { uri: file.uri } : null;
	},

	write: (path, text) => fillThenMove(path, (partial) => partial.write(text)),

	download: (path, { url, headers, roomBytes, signal, onProgress, accept }) =>
		fillThenMove(path, async (partial) => {
			// The library reports a full disk and a cut connection alike, so the free space tells them apart.
			const hasRoom = () => Paths.availableDiskSpace >= roomBytes;
			if (!hasRoom()) throw new Failure("storage");
			await File.downloadFileAsync(url, partial, { headers, signal, onProgress }).catch((error: unknown) => {
				removeIfThere(partial);
				throw new Failure(hasRoom() ? "unreachable" : "storage", error);
			});
			await accept(partial);
		}),

	remove: async (path) => removeIfThere(settle(path)),
	removeFolder: async (folder) => removeIfThere(new Directory(Paths.document, folder)),
	removePicked: async () => removeIfThere(new Directory(Paths.cache, "DocumentPicker")),
};
