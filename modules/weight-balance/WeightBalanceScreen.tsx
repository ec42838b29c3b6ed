import { DatabaseGate } from "@/components/cockpit/DatabaseGate";
import { SheetConflict } from "@/components/cockpit/SheetConflict";
import { useLeg } from "@/hooks/flight/useLeg";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useHasDraft } from "@/store/drafts";

import { DraftSheet } from "./DraftSheet";
import { FinalSheet } from "./FinalSheet";
import { startFrom } from "./sheet/records";

export function WeightBalanceScreen() {
	return <DatabaseGate needs="loading">{(aircraftData) => <LegSheet aircraftData={aircraftData} />}</DatabaseGate>;
}

/** What is being typed, or else the flight's final sheet. Nothing on screen outlives a change of aircraft or flight. */
function LegSheet({ aircraftData }: { aircraftData: AircraftData }) {
	const { key, sheets } = useLeg();
	const { inForce, conflict } = sheets;
	const hasDraft = useHasDraft(sheetDraft);
	if (!hasDraft && conflict.length > 0) return <SheetConflict onEdit={startFrom} />;
	if (!hasDraft && inForce) return <FinalSheet key={inForce.id} id={inForce.id} aircraftData={aircraftData} />;
	return <DraftSheet key={key} aircraftData={aircraftData} />;
}
