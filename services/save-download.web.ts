import axios from "axios";

import { authorised } from "./api";
import type { SaveDownload } from "./save-download";

/** Long enough for the browser to have begun saving. */
const KEEP_MS = 60_000;

// A plain link could not carry the session's header.
export const saveDownload: SaveDownload = async (path, name) => {
	const { url, headers } = await authorised(path);
	const { data } = await axios.get<Blob>(url, { headers, responseType: "blob" });
	const href = URL.createObjectURL(data);
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
	return true;
};
