import type { Aircraft } from "@/contract/aircraft";
import type { Manifest, PackageFile } from "@/contract/package";
import { READS_FORMAT } from "@/contract/tablet";
import { demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { APP_VERSION } from "@/services/device";
import { Failure, type FailureCause, reasonOf } from "@/services/failure";
import { openPackageFolder, type PackageFolder } from "@/services/package-files";

import { keepingNewerData } from "./after-restore";
import { consistentPackage } from "./consistent-package";
import { contentCheckFor, forgetDamaged, forgetReplaced, preloadContent } from "./package-content";
import { updateSession } from "./session-lifecycle";
import { usePackage } from "./usePackage";
import { showProgress, useLastSync } from "./useSync";

/** One pass of the sync, for one user. */
export interface SyncRun {
	userId: string;
	signal: AbortSignal;
	/** What went wrong without stopping the pass. */
	problems: { cause: FailureCause; fileTitle: string | null }[];
}

/** What the user is to have, and the folder that it goes into. */
export interface Offer {
	manifest: Manifest;
	etag: string | null;
	restoredAircraft?: Aircraft[];
	folder: PackageFolder;
}

/** It also tells the server what this tablet holds. */
export async function fetchManifest(signal: AbortSignal, etag = usePackage.getState().etag) {
	const { dataStamp, revision, revisedAt } = usePackage.getState().manifest ?? {};
	const report = {
		"app-version": APP_VERSION,
		"reads-format": READS_FORMAT,
		"held-data-stamp": dataStamp,
		"held-revision": revision,
		"held-revised-at": revisedAt,
	};
	return demand(await crewApi.fetchManifest(report, etag, signal));
}

export async function fetchOffer({ userId, signal }: SyncRun): Promise<Offer> {
	const { value: offered, etag, serverTime } = await fetchManifest(signal);
	if (serverTime) useLastSync.setState({ clockOffsetMs: Date.now() - serverTime.getTime() });
	const { manifest: held, ...installed } = usePackage.getState();
	const folder = await openPackageFolder(userId);

	if (!offered) {
		if (!held) throw new Failure("unreadable");
		return { ...installed, manifest: held, folder };
	}
	// The app was killed as it went from one user to the next, and has the one's token with the other's session.
	if (offered.user.id !== userId) throw new Failure("sessionEnded");
	updateSession({ user: offered.user, operator: offered.operator });
	if (!held || !offered.restore?.isTabletAhead) return { manifest: offered, etag, folder };

	const { restoredAircraft = offered.aircraft } = installed;
	return { manifest: keepingNewerData(held, offered, restoredAircraft), etag, restoredAircraft, folder };
}

/** By checksum, the files that this version has fetched and cannot read. Fetching them again would not help. */
const unreadable = new Map<string, FailureCause>();

/** Fetches those of the files that the device lacks, and installs what arrives. If stopped, it leaves that to the next pass. */
export async function bringUpToDate(run: SyncRun, offer: Offer, wanted: PackageFile[]): Promise<void> {
	try {
		await downloadAbsent(run, offer, wanted);
	} finally {
		if (!run.signal.aborted) await install(offer);
	}
}

async function downloadAbsent(run: SyncRun, offer: Offer, wanted: PackageFile[]): Promise<void> {
	const absent = wanted.filter((file) => !offer.folder.has(file));
	for (const [done, file] of absent.entries()) {
		const onProgress = (share: number) => showProgress({ title: file.title, done, total: absent.length, share });
		const cause = unreadable.get(file.checksum) ?? (await download(run, offer, file, onProgress));
		if (run.signal.aborted) return;
		if (!cause) continue;
		run.problems.push({ cause, fileTitle: file.title });
		if (cause === "unreadable" || cause === "newerFormat") unreadable.set(file.checksum, cause);
		// A download does not say whether this file or the connection is at fault, so the API is asked.
		if (cause === "download") await fetchManifest(run.signal, offer.etag);
	}
}

async function download(
	{ signal }: SyncRun,
	{ folder }: Offer,
	file: PackageFile,
	onProgress: (share: number) => void,
) {
	try {
		await folder.download(file, { signal, onProgress, check: contentCheckFor(file) });
		forgetDamaged(file);
		return null;
	} catch (error) {
		return reasonOf(error);
	}
}

/** Switches to what has arrived, in one write, and only then deletes the files that it replaces. */
async function install({ manifest: offered, etag, restoredAircraft, folder }: Offer): Promise<void> {
	const previous = usePackage.getState().manifest;
	const manifest = consistentPackage(previous, offered, folder.has);
	if (manifest !== previous) {
		await preloadContent(manifest);
		await usePackage.commit({ manifest, etag: manifest === offered ? etag : null, restoredAircraft });
		forgetReplaced(manifest);
	}
	await folder.keepOnly([...manifest.files, ...offered.files]);
}
