import type { SavedRecord } from "@/contract/records";
import type { SheetSummary } from "@/contract/records/summary";
import { flightIdOf } from "@/engine/flight/summarise";
import type { ApiFailure } from "@/services/api";
import { flightApi } from "@/services/flight-api";
import { readRecord } from "@/services/record-files";

import { logRecord } from "../calculation-log";
import { syncNow } from "../sync";
import { rememberCommander } from "../useCockpit";
import { signedInUser } from "../useSession";

import { changeFlight, flightFile } from "./files";
import { addMark } from "./marks";
import { legNow } from "./records";
import { reportFlight } from "./report";

/** Accepts a sheet as its commander, or picks it from among those in conflict. */
export function signSheet({ flightId, id }: SheetSummary, name: string, among?: string[]): Promise<void> {
	addMark(flightId, { kind: among ? "picked" : "accepted", recordId: id, name, among });
	changeFlight(flightId, ({ news }) => ({ news: news.filter((kind) => kind !== "loadsheet") }));
	if (!among) rememberCommander(name);
	return reportFlight(flightId);
}

export function markRead(flightId: string): void {
	if (flightFile(flightId).news.length > 0) changeFlight(flightId, () => ({ news: [] }));
}

/** The flight's sheet in force, unless the server has it. */
async function unsentSheet(record: SavedRecord): Promise<SavedRecord[]> {
	const { file, sheets } = legNow(flightIdOf(record), record.aircraft.id);
	const id = sheets.inForce?.id;
	if (!file.plan || !id || file.shared?.sheetIds.includes(id)) return [];
	const read = await readRecord(signedInUser().id, id);
	return read.status === "ready" ? [read.value.record] : [];
}

/**
 * Needs a connection, so that a dispatcher knows at once whether it has gone. A takeoff or a landing takes its flight's
 * sheet along, or the crew would hold it against an earlier one.
 */
export async function shareRecord(
	shared: SavedRecord,
	recipientIds: string[],
	removedIds: string[] = [],
): Promise<ApiFailure | { status: "ok" }> {
	const { ids, plan } = flightFile(flightIdOf(shared));
	for (const record of [...(shared.kind === "loadsheet" ? [] : await unsentSheet(shared)), shared]) {
		const outcome = await flightApi.share({
			record,
			recipientIds,
			removedIds,
			flight: plan ? { ids, plan } : undefined,
		});
		if (outcome.status !== "ok") return outcome;
		logRecord("sent", record);
	}
	void syncNow();
	return { status: "ok" };
}
