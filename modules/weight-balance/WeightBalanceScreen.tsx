import { useMemo } from "react";

import { DatabaseGate } from "@/components/cockpit/DatabaseGate";
import { useFlight, useScopeKey } from "@/hooks/useAircraft";
import type { AircraftData } from "@/hooks/useDatabase";

import { DraftSheet } from "./DraftSheet";
import { FinalSheet } from "./FinalSheet";
import { useDraft } from "./sheet/useDraft";

export function WeightBalanceScreen() {
	return <DatabaseGate needs="loading">{(aircraftData) => <LegSheet aircraftData={aircraftData} />}</DatabaseGate>;
}

/** The sheet of the current registration and flight. Nothing on screen outlives a change of either. */
function LegSheet({ aircraftData }: { aircraftData: AircraftData }) {
	const scope = useScopeKey();
	const flight = useFlight();
	const { registration } = aircraftData.aircraft;
	const leg = useMemo(() => ({ scope, registration, flight }), [scope, registration, flight]);
	const draft = useDraft(leg);
	if (draft?.isFinal) return <FinalSheet key={draft.recordId} aircraftData={aircraftData} leg={leg} draft={draft} />;
	return <DraftSheet key={scope} aircraftData={aircraftData} leg={leg} draft={draft} />;
}
