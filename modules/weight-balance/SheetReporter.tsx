import { useEffect } from "react";

import { calculateDraft } from "@/hooks/loadsheet/calculate-draft";
import { useScopeKey } from "@/hooks/useAircraft";
import { type AircraftData, useDatabase } from "@/hooks/useDatabase";
import { useRecord } from "@/hooks/useRecord";
import { reportSheet } from "@/store/useHandoff";

import { sheetState } from "./sheet/sheet-state";
import { type Draft, useDrafts } from "./sheet/useDraft";

/** Takeoff and Landing stay mounted, and need not follow each keystroke. */
const TYPING_PAUSE_MS = 150;

/**
 * Keeps Takeoff and Landing told of how the sheet stands. It has no view and stands beside the tabs, since a sync
 * or a deletion can change a sheet whose own tab has not been opened.
 */
export function SheetReporter() {
	const scope = useScopeKey();
	const isDraft = useDrafts((drafts) => drafts[scope]?.isFinal === false);
	const finalId = useDrafts((drafts) => (drafts[scope]?.isFinal ? drafts[scope].recordId : undefined));
	const isAbsent = !isDraft && !finalId;
	useEffect(() => {
		if (isAbsent) reportSheet(scope, null);
	}, [isAbsent, scope]);

	if (finalId) return <FinalReporter scope={scope} recordId={finalId} />;
	return isDraft && <DraftReporter scope={scope} />;
}

function FinalReporter({ scope, recordId }: { scope: string; recordId: string }) {
	const state = useRecord(recordId, "loadsheet");
	useEffect(() => {
		if (state.status === "loading") return;
		reportSheet(scope, state.status === "ready" ? sheetState(state.record, state.record.result, true) : null);
	}, [scope, state]);
	return null;
}

function draftState(draft: Draft | undefined, aircraftData: AircraftData) {
	const result = draft && aircraftData.database.file.loading && calculateDraft(draft.entries, aircraftData).result;
	return result ? sheetState(draft, result, false) : null;
}

/** It listens outside React, so that a keystroke draws nothing here. */
function DraftReporter({ scope }: { scope: string }) {
	const state = useDatabase();
	useEffect(() => {
		if (state.status !== "ready") return;
		const report = () => reportSheet(scope, draftState(useDrafts.getState()[scope], state.value));
		let timer = setTimeout(report);
		const stopListening = useDrafts.subscribe(() => {
			clearTimeout(timer);
			timer = setTimeout(report, TYPING_PAUSE_MS);
		});
		return () => {
			clearTimeout(timer);
			stopListening();
		};
	}, [scope, state]);
	return null;
}
