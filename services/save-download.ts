import { Directory, File, Paths } from "expo-file-system";

import { authorised } from "./api";

/** Fetches a path of the API into a file that the user keeps. `false` if they cancel. It rejects if that fails. */
export type SaveDownload = (path: string, name: string) => Promise<boolean>;

/** What iOS and Android each reject with when the picker is dismissed. */
const CANCELLED = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

export const saveDownload: SaveDownload = async (path, name) => {
	const folder = await Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
		if (!CANCELLED.includes(error.code ?? "")) throw error;
	});
	if (!folder) return false;

	// By way of the cache, so that a download that breaks off leaves nothing in the user's folder.
	const { url, headers } = await authorised(path);
	const fetched = new File(Paths.cache, name);
	try {
		await File.downloadFileAsync(url, fetched, { headers, idempotent: true });
		await fetched.copy(folder);
	} finally {
		if (fetched.exists) fetched.delete();
	}
	return true;
};
