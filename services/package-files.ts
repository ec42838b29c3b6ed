import type { PackageFile } from "@/contract/package";

import { authorised } from "./api";
import { failAs, Failure } from "./failure";
import { files } from "./files";
import type { Accept, Download, FileSource, StoredFile } from "./platform";
import { userRoot } from "./user-data";

/** A download may take any time, but not stand still for this long. */
const STALL_MS = 30_000;

/** A larger file comes in parts of this size. Those that have arrived are kept, so a cut costs at most one. */
const PART_BYTES = 2 ** 20;

/** Documents leave this much free, so that a large library cannot stop a loadsheet from being saved. */
const RESERVE_BYTES = 50e6;

const folderOf = (userId: string) => `${userRoot(userId)}/package`;

/** A file is named by its content, so a new version never overwrites the one in use. */
const nameOf = (file: PackageFile) => `${file.checksum}.${file.kind === "document" ? file.format : "json"}`;

const pathOf = (userId: string, file: PackageFile) => `${folderOf(userId)}/${nameOf(file)}`;

const partName = (file: PackageFile, offset: number) => `${nameOf(file)}.from-${offset}`;

const isIntact = async (stored: StoredFile, file: PackageFile) => (await stored.checksum()) === file.checksum;

interface DownloadOptions {
	signal: AbortSignal;
	/** From 0 to 1. */
	onProgress: (share: number) => void;
	/** Throws if the app cannot use this content. */
	check?: (text: string) => unknown;
}

/** One request, which is given up if it stands still. */
async function transfer(path: string, file: PackageFile, request: Omit<Download, "url">): Promise<void> {
	const { url, headers } = await authorised(`/package/${file.id}?checksum=${file.checksum}`);
	if (request.signal.aborted) throw new Failure("download");
	const stopper = new AbortController();
	const stop = () => stopper.abort();
	let stall = setTimeout(stop, STALL_MS);
	request.signal.addEventListener("abort", stop);
	try {
		await files.download(path, {
			...request,
			url,
			headers: { ...headers, ...request.headers },
			signal: stopper.signal,
			onProgress(receivedBytes) {
				clearTimeout(stall);
				stall = setTimeout(stop, STALL_MS);
				request.onProgress(receivedBytes);
			},
		});
	} finally {
		clearTimeout(stall);
		request.signal.removeEventListener("abort", stop);
	}
}

/** Keeps the file only when it is whole, matches its checksum and passes `check`. */
async function download(userId: string, file: PackageFile, { signal, onProgress, check }: DownloadOptions) {
	async function acceptWhole(stored: StoredFile) {
		if (!(await isIntact(stored, file))) throw new Failure("checksum");
		if (check) await stored.text().then(check).catch(failAs("unreadable"));
	}
	const fetchFrom = (offset: number, path: string, headers: Download["headers"], accept: Accept) => {
		onProgress(offset / file.size);
		const roomBytes = file.size - offset + (file.kind === "document" ? RESERVE_BYTES : 0);
		const report = (received: number) => onProgress((offset + received) / file.size);
		return transfer(path, file, { headers, roomBytes, signal, accept, onProgress: report });
	};
	if (file.size <= PART_BYTES) return fetchFrom(0, pathOf(userId, file), {}, acceptWhole);

	const parts = [];
	for (let offset = 0; offset < file.size;) {
		const path = `${folderOf(userId)}/${partName(file, offset)}`;
		let size = (await files.read(path))?.size ?? 0;
		if (size === 0) {
			const wanted = Math.min(PART_BYTES, file.size - offset);
			await fetchFrom(offset, path, { Range: `bytes=${offset}-${offset + wanted - 1}` }, async (part) => {
				({ size } = part);
				// HTTP lets a proxy answer a range with the whole file.
				if (size !== wanted && size !== file.size - offset) throw new Failure("download");
			});
		}
		parts.push(path);
		offset += size;
	}
	await files.join(pathOf(userId, file), parts, acceptWhole);
}

/** Rejects if the file is gone or damaged. A damaged one is deleted, so that the next sync fetches it again. */
export async function readVerifiedText(userId: string, file: PackageFile): Promise<string> {
	const stored = await files.read(pathOf(userId, file));
	if (stored && (await isIntact(stored, file))) return stored.text();
	await files.remove(pathOf(userId, file));
	throw new Failure("checksum");
}

/** For a viewer. A PDF may be too large to hash at each opening, so it is verified only as it arrives. */
export async function packageFileSource(userId: string, file: PackageFile): Promise<FileSource> {
	const source = await files.source(pathOf(userId, file));
	if (!source) throw new Failure("storage");
	return source;
}

export interface PackageFolder {
	has: (file: PackageFile) => boolean;
	download: (file: PackageFile, options: DownloadOptions) => Promise<void>;
	/** Deletes all others: earlier versions and withdrawn files, with their parts. */
	keepOnly: (wanted: PackageFile[]) => Promise<void>;
}

/** One user's package files, listed once for a whole sync. */
export async function openPackageFolder(userId: string): Promise<PackageFolder> {
	const names = new Set(await files.list(folderOf(userId)));
	return {
		has: (file) => names.has(nameOf(file)),
		async download(file, options) {
			await download(userId, file, options);
			names.add(nameOf(file));
		},
		async keepOnly(wanted) {
			const keep = new Set(wanted.map(nameOf));
			for (const name of await files.list(folderOf(userId))) {
				const [whole = name] = name.split(".from-");
				if (keep.has(name) || (keep.has(whole) && !names.has(whole))) continue;
				await files.remove(`${folderOf(userId)}/${name}`);
				names.delete(name);
			}
		},
	};
}
