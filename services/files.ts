import { Directory, type DownloadProgress, File, Paths } from "expo-file-system";
import BlobUtil from "react-native-blob-util";

import { Failure } from "./failure";
import type { DeviceFiles, StoredFile } from "./platform";

/** Being filled. */
const PARTIAL = ".partial";
/** Filled, and about to take the real name. */
const WHOLE = ".whole";

const fileAt = (path: string) => new File(Paths.document, path);

const asStored = (file: File): StoredFile => ({
	size: file.size,
	text: () => file.text(),
	// expo-crypto would need the whole file in memory, twice over on Android. This reads a megabyte at a time.
	checksum: () => BlobUtil.fs.hash(decodeURIComponent(file.uri.replace("file://", "")), "sha256"),
});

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
		return file.exists ? asStored(file) : null;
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
			const options = { headers, signal, onProgress: (event: DownloadProgress) => onProgress(event.bytesWritten) };
			await File.downloadFileAsync(url, partial, options).catch((error: unknown) => {
				removeIfThere(partial);
				throw new Failure(hasRoom() ? "download" : "storage", error);
			});
			await accept(asStored(partial));
		}),

	join: (path, parts, accept) =>
		fillThenMove(path, async (partial) => {
			for (const part of parts.map(settle)) {
				const bytes = await part.bytes();
				// Deleted first, to make the room: on iOS, appending to a full disk ends the app.
				part.delete();
				partial.write(bytes, { append: true });
			}
			await accept(asStored(partial));
		}),

	remove: async (path) => removeIfThere(settle(path)),
	removeFolder: async (folder) => removeIfThere(new Directory(Paths.document, folder)),
	removePicked: async () => removeIfThere(new Directory(Paths.cache, "DocumentPicker")),
};
