import { lineageSchema } from "@/contract/flight-file";
import { type SavedRecord, savedRecordSchema } from "@/contract/records";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { uniqueById } from "@/engine/flight/files";
import { flightIdOf } from "@/engine/flight/summarise";
import { newId } from "@/services/device";

import { logRecord } from "./calculation-log";
import { changeFlight, flightFile } from "./flights/files";
import { dismiss } from "./flights/inbox";
import { dropRecord, keepRecords, legNow, useRecords } from "./flights/records";
import { reportFlight } from "./flights/report";
import { signedInUser } from "./useSession";

export { useRecords };

/** Rejects if it is not safely on the device. A pilot's loadsheet then goes to the flight's dispatcher and crew. */
export async function saveRecord(record: SavedRecord): Promise<void> {
	await keepRecords(signedInUser().id, [{ record: savedRecordSchema.parse(record), senderName: null }]);
	logRecord(record.kind === "loadsheet" ? "finalised" : "saved", record);
	if (record.kind === "loadsheet") await reportFlight(flightIdOf(record));
}

/** Takes the sheet in force with a further last-minute change, and saves it as the record that follows that one. */
export async function saveSheetChange(changed: LoadsheetRecord): Promise<void> {
	const flightId = flightIdOf(changed);
	const { file, sheets } = legNow(flightId, changed.aircraft.id);
	// If another has arrived meanwhile, the change was not made to that one, and the two are in conflict.
	const earlierSheetIds =
		sheets.inForce?.id === changed.id ? sheets.knownIds : [...(changed.earlierSheetIds ?? []), changed.id];
	await saveRecord({ ...changed, id: newId(), flightId, flight: file.plan?.flight ?? null, earlierSheetIds });
}

/** Rejects if the record is still there. A received one stays gone until it is shared again. */
export async function removeRecord(id: string): Promise<void> {
	const summary = useRecords.getState().summaries.find((each) => each.id === id);
	if (summary?.kind === "loadsheet") {
		const deleted = lineageSchema.parse(summary);
		changeFlight(summary.flightId, ({ deletedSheets }) => ({ deletedSheets: uniqueById([...deletedSheets, deleted]) }));
	}
	await dropRecord(signedInUser().id, id);
	// An unreadable record may have been a received one.
	const isOnServer = summary?.senderName !== null || flightFile(summary.flightId).shared?.sheetIds.includes(id);
	if (isOnServer) await Promise.allSettled([dismiss(id)]);
}
