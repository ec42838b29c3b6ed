import { useMemo } from "react";

import { DatabaseGate } from "@/components/cockpit/DatabaseGate";
import { useFlight, useScopeKey } from "@/hooks/useAircraft";
import type { Basis } from "@/hooks/useDatabase";

import { DraftSheet } from "./DraftSheet";
import { FinalSheet } from "./FinalSheet";
import { useDraft } from "./sheet/useDraft";

export function WeightBalanceScreen() {
	return <DatabaseGate needs="loading">{(basis) => <LegSheet basis={basis} />}</DatabaseGate>;
}

/** The sheet of the current registration and flight. Nothing on screen outlives a change of either. */
function LegSheet({ basis }: { basis: Basis }) {
	const scope = useScopeKey();
	const flight = useFlight();
	const { registration } = basis.aircraft;
	const leg = useMemo(() => ({ scope, registration, flight }), [scope, registration, flight]);
	const draft = useDraft(leg);
	if (draft?.isFinal) return <FinalSheet key={draft.recordId} basis={basis} leg={leg} draft={draft} />;
	return <DraftSheet key={scope} basis={basis} leg={leg} draft={draft} />;
}
