import type { Manifest, PackageFile } from "@/contract/package";
import { demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { Failure, type FailureCause, reasonOf } from "@/services/failure";
import { openPackageFolder, type PackageFolder } from "@/services/package-files";

import { consistentPackage } from "./consistent-package";
import { contentCheckFor, forgetDamaged, forgetReplaced, preloadContent } from "./package-content";
import { updateSession } from "./session-lifecycle";
import { usePackage } from "./usePackage";
import { useLastSync, useSync } from "./useSync";

/** One pass of the sync, for one user. */
export interface SyncRun {
	userId: string;
	signal: AbortSignal;
	/** What went wrong without stopping the pass. */
	problems: { cause: FailureCause; fileTitle: string | null }[];
}

/** What the server has for the user, and the folder that it goes into. */
export interface Offer {
	manifest: Manifest;
	etag: string | null;
	folder: PackageFolder;
}

export async function fetchOffer({ userId, signal }: SyncRun): Promise<Offer> {
	const installed = usePackage.getState();
	const reply = demand(await crewApi.fetchManifest(installed.etag, signal));
	if (reply.serverTime) useLastSync.setState({ clockOffsetMs: Date.now() - reply.serverTime.getTime() });

	const manifest = reply.value ?? installed.manifest;
	if (!manifest) throw new Failure("unreadable");
	// Another browser tab has signed someone else in.
	if (manifest.user.id !== userId) throw new Failure("sessionEnded");
	if (reply.value) updateSession({ user: manifest.user, operator: manifest.operator });
	return { manifest, etag: reply.value ? reply.etag : installed.etag, folder: await openPackageFolder(userId) };
}

/** Fetches those of the files that the device lacks, and asks after each arrival whether to give way. */
export async function downloadAbsent(run: SyncRun, offer: Offer, wanted: PackageFile[], givesWay = () => false) {
	const { signal } = run;
	const absent = wanted.filter((file) => !offer.folder.has(file));
	for (const [done, file] of absent.entries()) {
		if (signal.aborted) return;
		useSync.setState({ state: { status: "syncing", progress: { done, total: absent.length } } });
		try {
			await offer.folder.download(file, { signal, check: contentCheckFor(file) });
			forgetDamaged(file);
			if (givesWay()) return;
		} catch (error) {
			const cause = reasonOf(error);
			run.problems.push({ cause, fileTitle: file.title });
			// A download does not say whether this file or the connection is at fault, so the API is asked.
			if (cause === "unreachable") demand(await crewApi.fetchManifest(offer.etag, signal));
		}
	}
}

/** Switches to what has arrived, in one write, and only then deletes the files that it replaces. */
export async function install(offer: Offer): Promise<void> {
	const previous = usePackage.getState().manifest;
	const manifest = consistentPackage(previous, offer.manifest, offer.folder.has);
	if (manifest !== previous) {
		await preloadContent(manifest);
		await usePackage.commit({ manifest, etag: manifest === offer.manifest ? offer.etag : null });
		forgetReplaced(manifest);
	}
	await offer.folder.keepOnly([...manifest.files, ...offer.manifest.files]);
}
