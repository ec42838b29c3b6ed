import type { LoadsheetResult } from "@/contract/loadsheet";
import { type LoadChange, type LoadsheetRecord, loadsheetRecordSchema } from "@/contract/records/loadsheet";
import { dataChanges } from "@/engine/flight/standing";
import { summarise } from "@/engine/flight/summarise";
import { isBlocked } from "@/engine/loadsheet/laps";
import { balanceOf } from "@/hooks/loadsheet/calculate-draft";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { type Entries, entriesOf } from "@/hooks/loadsheet/entries";
import { newSheetHeader } from "@/hooks/record-header";
import type { AircraftData } from "@/hooks/useDatabase";
import { rememberCommander, useCockpit } from "@/store/useCockpit";
import { saveRecord, saveSheetChange } from "@/store/useRecords";
import { signedInUser } from "@/store/useSession";

/** A draft in the shape of a record, to be printed or finalised. */
export function draftRecord(aircraftData: AircraftData, entries: Entries, result: LoadsheetResult): LoadsheetRecord {
	return {
		...newSheetHeader(aircraftData, !isBlocked(result)),
		kind: "loadsheet",
		status: "draft",
		commander: "",
		standard: { dow: aircraftData.aircraft.dow, doi: aircraftData.aircraft.doi },
		runwayLimit: entries.runwayLimit,
		landingLimit: entries.landingLimit,
		balance: balanceOf(aircraftData.database),
		result,
		lastMinute: null,
	};
}

/** The only way to a final sheet. */
function asFinal(record: LoadsheetRecord) {
	if (isBlocked(record.result)) throw new Error("a blocked sheet cannot be final");
	return loadsheetRecordSchema.parse({ ...record, status: "final" });
}

export async function finalise(draft: LoadsheetRecord, commander: string) {
	await saveRecord(asFinal({ ...draft, commander, createdAt: new Date().toISOString() }));
	sheetDraft.discard();
	rememberCommander(commander);
}

export async function recordChange(record: LoadsheetRecord, lines: LoadChange[], result: LoadsheetResult) {
	const { changes = [], before = record.result } = record.lastMinute ?? {};
	const change = { at: new Date().toISOString(), by: signedInUser().username, lines };
	await saveSheetChange(asFinal({ ...record, result, lastMinute: { changes: [...changes, change], before } }));
}

/** Starts the next edition from a sheet. Of another registration's, only the load and the fuel come along. */
export function startFrom(record: LoadsheetRecord, input = record.result.input) {
	const isSameAircraft = record.aircraft.id === useCockpit.getState().aircraftId;
	const ownFigures = { dow: null, doi: null, runwayLimit: null, landingLimit: null };
	sheetDraft.edit(() => ({ ...entriesOf(record, input), ...(!isSameAircraft && ownFigures) }));
}

/** Whether the aircraft still has all that a sheet was calculated on. */
export const isCurrent = (record: LoadsheetRecord, { entry, aircraft }: AircraftData) =>
	dataChanges(summarise(record, null), { aircraft, database: entry }).length === 0;
