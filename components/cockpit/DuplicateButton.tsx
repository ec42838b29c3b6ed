import { useState } from "react";

import type { SavedRecord } from "@/contract/records";
import { flightIdOf } from "@/engine/flight/summarise";
import { describeFlight } from "@/hooks/flight/describe";
import { useAircraft, useFleetAircraft } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { flightFile } from "@/store/flights/files";
import { isUnderWay, leaveFlight, openFlight, selectAircraft, useCockpit } from "@/store/useCockpit";

import { Button } from "../Button";
import { ConfirmDialog } from "../Dialog";
import { toast } from "../Toasts";

const words = text.cockpit.record;

/** The current flight, unless that would swap its aircraft: then the record's own, or none. */
function targetOf(record: SavedRecord) {
	const { flight, flightId, aircraftId } = useCockpit.getState();
	const { id } = record.aircraft;
	if (aircraftId === id || !isUnderWay(flightId)) return { flight, go: () => selectAircraft(id) };
	const own = flightFile(flightIdOf(record));
	if (own.plan?.aircraft?.id === id) return { flight: own.plan.flight, go: () => openFlight(own.id) };
	return { flight: null, go: () => leaveFlight(id) };
}

/** A load or a weight belongs to its aircraft, so a duplicate is made on that one, and the user is told first. */
export function DuplicateButton({ record, onDuplicate }: { record: SavedRecord; onDuplicate: () => void }) {
	const current = useAircraft();
	const inFleet = useFleetAircraft().some(({ id }) => id === record.aircraft.id);
	const [target, setTarget] = useState<ReturnType<typeof targetOf>>();
	const { id, registration } = record.aircraft;

	function duplicate() {
		setTarget(undefined);
		// A sync may have swapped the flight's aircraft while the question was open.
		targetOf(record).go();
		onDuplicate();
	}

	return (
		<>
			<Button
				kind="primary"
				icon="copy-outline"
				label={words.duplicate}
				onPress={() => (inFleet ? setTarget(targetOf(record)) : toast("danger", words.notInFleet(registration)))}
			/>
			{target && (
				<ConfirmDialog
					title={current?.id === id ? words.duplicateTitle : words.changeAircraftTitle(registration)}
					message={words.duplicateMessage(registration, target.flight && describeFlight(target.flight))}
					confirmLabel={words.duplicate}
					onConfirm={duplicate}
					onClose={() => setTarget(undefined)}
				/>
			)}
		</>
	);
}
