/** What the tablet and the browser each provide in their own way: `name.ts` and `name.web.ts` share a type from here. */

export type StoredFile = Pick<Blob, "text" | "arrayBuffer">;

/** How a viewer gets at a file: a URI on a tablet, the bytes in a browser. */
export type FileSource = { uri: string } | { bytes: Uint8Array };

export interface Download {
	url: string;
	headers: Record<string, string>;
	/** The free space that it needs. */
	roomBytes: number;
	signal: AbortSignal;
	onProgress: () => void;
	/** The download takes its place only if this resolves. */
	accept: (file: StoredFile) => Promise<void>;
}

/** Paths are relative, with `/` between folders. A file is there whole, or not at all. */
export interface DeviceFiles {
	/** The names of the files in a folder; none if it does not exist. */
	list: (folder: string) => Promise<string[]>;
	read: (path: string) => Promise<StoredFile | null>;
	source: (path: string) => Promise<FileSource | null>;
	write: (path: string, text: string) => Promise<void>;
	/** Rejects with a `Failure`. */
	download: (path: string, download: Download) => Promise<void>;
	remove: (path: string) => Promise<void>;
	removeFolder: (folder: string) => Promise<void>;
	/** Deletes the copies that the system's file picker has made for the app. */
	removePicked: () => Promise<void>;
}

export interface TokenVault {
	read: () => Promise<string | null>;
	write: (token: string) => Promise<void>;
	clear: () => Promise<void>;
}

/** Opens the system's print dialogue. Resolves too when the user cancels it. */
export type PrintHtml = (html: string) => Promise<void>;

/** Tells of each key that another running copy of the app writes. */
export type OnOtherTabWrite = (listener: (key: string, text: string) => void) => void;

/** The API's address, with no trailing slash; `null` in a build that was given none. */
export type ServerAddress = () => string | null;
