/** What the tablet and the browser each provide in their own way: `name.ts` and `name.web.ts` share a type from here. */

export interface StoredFile {
	size: number;
	text: () => Promise<string>;
	/** Its SHA-256, in hex. */
	checksum: () => Promise<string>;
}

/** A new file takes its place only if this resolves. */
export type Accept = (file: StoredFile) => Promise<void>;

/** How a viewer gets at a file: a URI on a tablet, the bytes in a browser. */
export type FileSource = { uri: string } | { bytes: Uint8Array };

export interface Download {
	url: string;
	headers: Record<string, string>;
	/** The free space that it needs. */
	roomBytes: number;
	signal: AbortSignal;
	onProgress: (receivedBytes: number) => void;
	accept: Accept;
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
	/** Makes one file of several, and deletes them whether or not it is accepted. */
	join: (path: string, parts: string[], accept: Accept) => Promise<void>;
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

/** Makes this the one running copy of the app that may use the storage, until another claims it. */
export type ClaimStorage = (onLost: () => void) => void;

/** The API's address, with no trailing slash; `null` in a build that was given none. */
export type ServerAddress = () => string | null;
