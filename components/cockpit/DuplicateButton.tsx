import { useState } from "react";

import type { RecordHeader } from "@/contract/records/header";
import { useAircraft, useFleetAircraft } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { selectAircraft } from "@/store/useCockpit";

import { Button } from "../Button";
import { ConfirmDialog } from "../Dialog";
import { toast } from "../Toasts";

const words = text.cockpit.record;

/** A load or a weight belongs to its aircraft, so a duplicate is made on that one, and the user is told first. */
export function DuplicateButton({ record, onDuplicate }: { record: RecordHeader; onDuplicate: () => void }) {
	const current = useAircraft();
	const inFleet = useFleetAircraft().some(({ id }) => id === record.aircraft.id);
	const [asking, setAsking] = useState(false);
	const { id, registration } = record.aircraft;

	function duplicate() {
		setAsking(false);
		selectAircraft(id);
		onDuplicate();
	}

	return (
		<>
			<Button
				kind="primary"
				icon="copy-outline"
				label={words.duplicate}
				onPress={() => (inFleet ? setAsking(true) : toast("danger", words.notInFleet(registration)))}
			/>
			{asking && (
				<ConfirmDialog
					title={current?.id === id ? words.duplicateTitle : words.changeAircraftTitle(registration)}
					message={words.duplicateMessage(registration)}
					confirmLabel={words.duplicate}
					onConfirm={duplicate}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
