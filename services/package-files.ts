import type { PackageFile } from "@/contract/package";

import { authorised } from "./api";
import { sha256 } from "./device";
import { failAs, Failure } from "./failure";
import { files } from "./files";
import type { FileSource, StoredFile } from "./platform";
import { userRoot } from "./user-data";

/** A download may take any time, but not stand still for this long. */
const STALL_MS = 30_000;

/** Documents leave this much free, so that a large library cannot stop a loadsheet from being saved. */
const RESERVE_BYTES = 50e6;

const folderOf = (userId: string) => `${userRoot(userId)}/package`;

/** A file is named by its content, so a new version never overwrites the one in use. */
const nameOf = (file: PackageFile) => `${file.checksum}.${file.kind === "document" ? file.format : "json"}`;

const pathOf = (userId: string, file: PackageFile) => `${folderOf(userId)}/${nameOf(file)}`;

const isIntact = async (stored: StoredFile, file: PackageFile) =>
	(await sha256(await stored.arrayBuffer())) === file.checksum;

interface DownloadOptions {
	signal: AbortSignal;
	/** Throws if the app cannot use this content. */
	check?: (text: string) => unknown;
}

/** Keeps the file only when it is whole, matches its checksum and passes `check`. */
async function download(userId: string, file: PackageFile, { signal, check }: DownloadOptions) {
	const transfer = new AbortController();
	const abort = () => transfer.abort();
	let stall = setTimeout(abort, STALL_MS);
	signal.addEventListener("abort", abort);
	try {
		await files.download(pathOf(userId, file), {
			...(await authorised(`/package/${file.id}`)),
			roomBytes: file.size + (file.kind === "document" ? RESERVE_BYTES : 0),
			signal: transfer.signal,
			onProgress() {
				clearTimeout(stall);
				stall = setTimeout(abort, STALL_MS);
			},
			async accept(stored) {
				if (!(await isIntact(stored, file))) throw new Failure("checksum");
				if (check) await stored.text().then(check).catch(failAs("unreadable"));
			},
		});
	} finally {
		clearTimeout(stall);
		signal.removeEventListener("abort", abort);
	}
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
	/** Deletes all others: earlier versions, withdrawn files and what an interrupted download left. */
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
			for (const name of [...names].filter((each) => !keep.has(each))) {
				await files.remove(`${folderOf(userId)}/${name}`);
				names.delete(name);
			}
		},
	};
}
