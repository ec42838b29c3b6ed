import type { Aircraft } from "@/contract/aircraft";
import type { Manifest, PackageFile } from "@/contract/package";

/** What a file is a version of. An id cannot say, since a package that a restore has lost is published under a new one. */
function subjectOf(file: PackageFile): string {
	if (file.kind === "database") return file.id;
	if (file.kind === "document") return `${file.manual}/${file.title}`;
	return file.kind === "airports" ? file.kind : `${file.kind}/${file.typeCode}`;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The offer of a server that has gone back, with this tablet's newer data in place of what the back-up had.
 * Whatever an admin has published or entered since is taken.
 *
 * @param restored The aircraft as the server had them when this tablet first found it restored.
 */
export function keepingNewerData(held: Manifest, offered: Manifest, restored: Aircraft[]): Manifest {
	const { revision, revisedAt = "" } = held;
	const files = new Map(offered.files.map((file) => [subjectOf(file), file]));
	for (const file of held.files) {
		const isPublishedSince = (files.get(subjectOf(file))?.publishedAt ?? "") > revisedAt;
		if (!isPublishedSince) files.set(subjectOf(file), file);
	}

	const aircraft = new Map(offered.aircraft.map((each) => [each.registration, each]));
	for (const each of held.aircraft) {
		const matches = ({ id, registration }: Aircraft) => id === each.id || registration === each.registration;
		const now = offered.aircraft.find(matches);
		if (!isSame(now, restored.find(matches))) continue;
		if (now) aircraft.delete(now.registration);
		aircraft.set(each.registration, each);
	}

	const kept = {
		files: [...files.values()],
		aircraft: [...aircraft.values()].sort((a, b) => a.registration.localeCompare(b.registration)),
	};
	const isAsOffered = isSame(kept, { files: offered.files, aircraft: offered.aircraft });
	// The lost revision stays, since it is by that that the server knows this tablet to be ahead.
	return { ...offered, ...kept, revision, revisedAt, dataStamp: isAsOffered ? offered.dataStamp : undefined };
}
