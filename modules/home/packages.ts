import { millisecondsInDay } from "date-fns/constants";

import type { Aircraft } from "@/contract/aircraft";
import type { PackageFile, PackageKind } from "@/contract/package";

/** One cycle of aeronautical data. */
const CURRENT_FOR_DAYS = 28;

const KIND_ORDER: PackageKind[] = ["database", "airports", "mel", "checklists", "document"];

export const isOld = (file: PackageFile, now: Date) =>
	now.getTime() - Date.parse(file.publishedAt) > CURRENT_FOR_DAYS * millisecondsInDay;

function servesAnother(file: PackageFile, aircraft: Aircraft | null): boolean {
	if (!aircraft || file.kind === "airports" || file.kind === "document") return false;
	return file.kind === "database" ? file.id !== aircraft.perfDbId : file.typeCode !== aircraft.typeCode;
}

/** What the current aircraft's figures rest on comes first, and the library last. */
export function byRelevance(files: PackageFile[], aircraft: Aircraft | null): PackageFile[] {
	const tier = (file: PackageFile) => (file.kind === "document" ? 2 : Number(servesAnother(file, aircraft)));
	return [...files].sort((a, b) => tier(a) - tier(b) || KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
}
