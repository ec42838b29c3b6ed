import type { Flight } from "@/contract/flight";
import type { RecordSummary } from "@/contract/records/summary";
import type { Leg } from "@/engine/flight/leg";
import { useFlights } from "@/store/flights/files";
import { legIn, useRecords } from "@/store/flights/records";
import { useCockpit } from "@/store/useCockpit";

export function useLegOf(flightId: string, aircraftId: string | null): Leg {
	const flights = useFlights((state) => state.flights);
	return legIn(flights, useRecords(), flightId, aircraftId);
}

/** The current flight on the current aircraft. `key` changes when either does. */
export function useLeg(): Leg & { key: string; flight: Flight | null } {
	const flightId = useCockpit((cockpit) => cockpit.flightId);
	const aircraftId = useCockpit((cockpit) => cockpit.aircraftId);
	const flight = useCockpit((cockpit) => cockpit.flight);
	return { ...useLegOf(flightId, aircraftId), key: `${flightId}/${aircraftId}`, flight };
}

export const useSummary = (id: string | null | undefined): RecordSummary | undefined =>
	useRecords(({ summaries }) => (id ? summaries.findLast((summary) => summary.id === id) : undefined));
