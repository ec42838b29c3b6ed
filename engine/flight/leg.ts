import type { LandingRole } from "@/contract/flight";
import type { FlightFile } from "@/contract/flight-file";
import type { RecordSummary, RunwaySummary } from "@/contract/records/summary";

import { type Sheets, sheetsOf } from "./sheets";

/** One flight on one aircraft, with what has been worked out for it. */
export interface Leg {
	file: FlightFile;
	/** The flight's, on any aircraft, the latest first. */
	records: RecordSummary[];
	sheets: Sheets;
	/** The latest of each. */
	takeoff: RunwaySummary | null;
	landings: Record<LandingRole, RunwaySummary | null>;
	/** The dispatch landing, at the destination or the alternate, that allows the least weight. */
	limitingLanding: RunwaySummary | null;
}

export const latestFirst = (a: RecordSummary, b: RecordSummary) => (a.at < b.at ? 1 : -1);

export function legOf(file: FlightFile, flightRecords: RecordSummary[], aircraftId: string | null): Leg {
	const records = [...flightRecords].sort(latestFirst);
	const onAircraft = records.filter((record) => record.aircraftId === aircraftId);
	const landings = onAircraft.filter((record) => record.kind === "landing");
	const landing = (role: LandingRole) => landings.find((each) => each.role === role) ?? null;
	const planned = ["destination", "alternate"].flatMap(
		(role) => landings.find((each) => each.role === role && each.isDispatch) ?? [],
	);
	return {
		file,
		records,
		sheets: sheetsOf(file, records, aircraftId),
		takeoff: onAircraft.find((record) => record.kind === "takeoff") ?? null,
		landings: { destination: landing("destination"), return: landing("return"), alternate: landing("alternate") },
		limitingLanding: planned.sort((a, b) => a.limitWeightKg - b.limitWeightKg)[0] ?? null,
	};
}
