import type { SavedRecord } from "@/contract/records";
import type { SheetSummary } from "@/contract/records/summary";
import { flightIdOf } from "@/engine/flight/summarise";
import type { ApiOutcome } from "@/services/api";
import { flightApi } from "@/services/flight-api";

import { logRecord } from "../calculation-log";
import { syncNow } from "../sync";
import { rememberCommander } from "../useCockpit";

import { changeFlight, flightFile } from "./files";
import { addMark } from "./marks";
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

/** Needs a connection, so that a dispatcher knows at once whether it has gone. */
export async function shareRecord(
	record: SavedRecord,
	recipientIds: string[],
	removedIds: string[] = [],
): Promise<ApiOutcome<void>> {
	const { ids, plan } = flightFile(flightIdOf(record));
	const outcome = await flightApi.share({ record, recipientIds, removedIds, flight: plan ? { ids, plan } : undefined });
	if (outcome.status === "ok") {
		logRecord("sent", record);
		void syncNow();
	}
	return outcome;
}
