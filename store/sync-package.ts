import { consistentPackage } from "./consistent-package";
import { contentCheckFor, preloadContent, tidyContent } from "./package-content";
import { updateSession } from "./session-lifecycle";
import { usePackage } from "./usePackage";
import { useLastSync, useSync } from "./useSync";

import type { Manifest, PackageFile } from "@/contract/package";
import { demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { Failure, type FailureCause, reasonOf } from "@/services/failure";
import { downloadPackageFile, keepOnlyPackageFiles, listPackageFiles } from "@/services/package-files";


/** One pass of the sync, for one user. */
export interface SyncRun {
	userId: string;
	signal: AbortSignal;
	/** What went wrong without stopping the pass. */
	problems: { cause: FailureCause; fileTitle: string | null }[];
	/** The checksums of the files that it has downloaded. */
	fetched: Set<string>;
}

export interface Offer {
	manifest: Manifest;
	etag: string | null;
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
	return { manifest, etag: reply.value ? reply.etag : installed.etag };
}

/** Fetches those of the files that the device lacks, for as long as `goOn` holds. */
export async function downloadAbsent(run: SyncRun, wanted: PackageFile[], goOn = () => true): Promise<void> {
	const isHere = await listPackageFiles(run.userId);
	const absent = wanted.filter((file) => !isHere(file));
	for (const [done, file] of absent.entries()) {
		if (run.signal.aborted || !goOn()) return;
		useSync.setState({ state: { status: "syncing", progress: { done, total: absent.length } } });
		try {
			await downloadPackageFile(run.userId, file, { signal: run.signal, check: contentCheckFor(file) });
			run.fetched.add(file.checksum);
		} catch (error) {
			const cause = reasonOf(error);
			run.problems.push({ cause, fileTitle: file.title });
			// A download does not say whether this file or the connection is at fault, so the API is asked.
			if (cause === "unreachable") demand(await crewApi.fetchManifest(usePackage.getState().etag, run.signal));
		}
	}
}

/** Switches to what has arrived, in one write, and only then deletes the files that it replaces. */
export async function install({ userId, fetched }: SyncRun, offer: Offer): Promise<void> {
	const previous = usePackage.getState().manifest;
	const manifest = consistentPackage(previous, offer.manifest, await listPackageFiles(userId));
	const etag = manifest === offer.manifest ? offer.etag : null;
	if (manifest !== previous || etag !== usePackage.getState().etag) {
		await preloadContent(manifest);
		await usePackage.commit({ manifest, etag });
	}
	tidyContent(manifest, (file) => fetched.has(file.checksum));
	await keepOnlyPackageFiles(userId, [...manifest.files, ...offer.manifest.files]);
}
