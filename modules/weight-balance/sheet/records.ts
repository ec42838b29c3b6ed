import type { LoadsheetResult } from "@/contract/loadsheet";
import { type LoadChange, type LoadsheetRecord, loadsheetRecordSchema } from "@/contract/records/loadsheet";
import { balanceOf } from "@/hooks/loadsheet/calculate-draft";
import { newRecordHeader } from "@/hooks/record-header";
import type { AircraftData } from "@/hooks/useDatabase";
import { newId } from "@/services/device";
import { removeRecord, saveRecord } from "@/store/useRecords";
import { signedInUser } from "@/store/useSession";

import { type Draft, type Leg, markFinal } from "./useDraft";

/** A draft in the shape of a record, to be printed or finalised. */
export function draftRecord(aircraftData: AircraftData, draft: Draft, result: LoadsheetResult): LoadsheetRecord {
	const { sheetId, edition, entries } = draft;
	return {
		...newRecordHeader(aircraftData, result.reasons.length === 0),
		id: draft.recordId,
		kind: "loadsheet",
		sheetId,
		edition,
		status: "draft",
		flightNo: draft.flight?.number ?? entries.flightNo.trim().toUpperCase(),
		commander: "",
		standard: { dow: aircraftData.aircraft.dow, doi: aircraftData.aircraft.doi },
		runwayLimit: entries.runwayLimit,
		balance: balanceOf(aircraftData.database),
		result,
		lastMinute: null,
	};
}

/** The only way to a final sheet. It rejects one that is blocked, or that cannot be written. */
async function keepFinal(leg: Leg, record: LoadsheetRecord) {
	await saveRecord(loadsheetRecordSchema.parse({ ...record, status: "final" }));
	markFinal(leg, record.id);
}

export const finalise = (leg: Leg, draft: LoadsheetRecord, commander: string) =>
	keepFinal(leg, { ...draft, commander, createdAt: new Date().toISOString() });

/** The changed sheet takes a new id, so that sharing it again reaches those who hold the old one. */
export async function recordChange(leg: Leg, record: LoadsheetRecord, lines: LoadChange[], result: LoadsheetResult) {
	const { changes = [], before = record.result } = record.lastMinute ?? {};
	const change = { at: new Date().toISOString(), by: signedInUser().username, lines };
	await keepFinal(leg, { ...record, id: newId(), result, lastMinute: { changes: [...changes, change], before } });
	// One that stays behind is listed as superseded.
	await removeRecord(record.id).catch(() => {});
}

/** Whether the aircraft still has the database, DOW and DOI that the sheet was made with. */
export const isCurrent = ({ database, standard }: LoadsheetRecord, { entry, aircraft }: AircraftData) =>
	database.checksum === entry.checksum && standard.dow === aircraft.dow && standard.doi === aircraft.doi;
