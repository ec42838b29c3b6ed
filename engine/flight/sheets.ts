import type { Mark } from "@/contract/flight";
import type { FlightFile, Lineage } from "@/contract/flight-file";
import type { RecordSummary, SheetSummary } from "@/contract/records/summary";

import { marksOf, unique } from "./files";

/** A flight's loadsheets, whoever made them, as they stand for one aircraft. */
export interface Sheets {
	inForce: SheetSummary | null;
	/** Made apart, and not agreed on. None of them is used. */
	conflict: SheetSummary[];
	/** Each pilot's last pick among the contenders. */
	picks: Mark[];
	/** The sheets that nothing supersedes, on this tablet or not. More than one is a conflict. */
	contenderIds: string[];
	/** Set when the sheet that would be in force was deleted here, or has not arrived. */
	missingIds: string[];
	/** After a swap, until this aircraft has a sheet: the other registration's. */
	swapped: SheetSummary | null;
	knownIds: string[];
	nextEdition: number;
}

function supersedes(later: Lineage, earlier: Lineage): boolean {
	if (later.earlierSheetIds) return later.earlierSheetIds.includes(earlier.id);
	return later.sheetId === earlier.sheetId && (later.edition - earlier.edition || later.changes - earlier.changes) > 0;
}

function picksAmong(file: FlightFile, ids: string[]): Mark[] {
	const covers = ({ kind, among, recordId }: Mark) =>
		kind === "picked" && ids.includes(recordId) && ids.every((id) => among?.includes(id));
	const picks = marksOf(file).filter(covers);
	return [...new Map(picks.map((pick) => [pick.userId, pick])).values()];
}

/** No time decides this: a sheet supersedes exactly those that its author's tablet knew of. */
export function sheetsOf(file: FlightFile, records: RecordSummary[], aircraftId: string | null): Sheets {
	const held = records.filter((each) => each.kind === "loadsheet").filter(({ figures }) => figures.recordId !== null);
	const known: Lineage[] = [...held, ...file.deletedSheets];
	const knownIds = unique(known.flatMap(({ id, earlierSheetIds }) => [...(earlierSheetIds ?? []), id]));
	const awaitedIds = (file.shared?.sheetIds ?? []).filter((id) => !knownIds.includes(id));

	const latest = known.filter((sheet) => !known.some((other) => supersedes(other, sheet)));
	const ownIds = latest.filter((sheet) => sheet.aircraftId === aircraftId).map(({ id }) => id);
	const contenderIds = unique([...ownIds, ...awaitedIds]);
	const picks = contenderIds.length > 1 ? picksAmong(file, contenderIds) : [];
	const pickedIds = unique(picks.map(({ recordId }) => recordId));
	const remainingIds = pickedIds.length === 1 ? pickedIds : contenderIds;
	const remaining = held.filter(({ id }) => remainingIds.includes(id));
	// One that has not arrived may well supersede those that have.
	const isMissing = remaining.length === 0 || awaitedIds.some((id) => remainingIds.includes(id));
	const other = contenderIds.length === 0 ? latest[0] : undefined;

	return {
		inForce: (remainingIds.length === 1 && remaining[0]) || null,
		conflict: remainingIds.length > 1 && !isMissing ? remaining : [],
		picks,
		contenderIds,
		missingIds: isMissing ? remainingIds.filter((id) => !remaining.some((sheet) => sheet.id === id)) : [],
		swapped: other ? sheetsOf(file, records, other.aircraftId).inForce : null,
		knownIds: [...knownIds, ...awaitedIds],
		nextEdition: Math.max(0, ...known.map(({ edition }) => edition)) + 1,
	};
}

export type SheetProblem = "conflict" | "missing" | "swapped";

/** Why a flight that has had a loadsheet has none in force. */
export function sheetProblem({ conflict, missingIds, swapped }: Sheets): SheetProblem | null {
	if (conflict.length > 0) return "conflict";
	if (missingIds.length > 0) return "missing";
	return swapped && "swapped";
}
