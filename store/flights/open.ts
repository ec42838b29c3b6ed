import { openUserStores } from "../persisted";
import { followFlight, useCockpit } from "../useCockpit";

import { flushFlights, loadFlights } from "./files";
import { loadRecords } from "./records";
import { upgradeReleasedStores } from "./released";
import { reportFlight } from "./report";

/** Fills the user's stores, flights and records, so that no screen ever shows a figure without its flight. */
export async function openUserData(userId: string | null): Promise<void> {
	await loadRecords(null);
	await openUserStores(null);
	await loadFlights(userId);
	if (!userId) return;
	await loadRecords(userId);
	await upgradeReleasedStores(userId);
	await openUserStores(userId);
	followFlight();
	await Promise.allSettled([flushFlights(), reportFlight(useCockpit.getState().flightId)]);
}
