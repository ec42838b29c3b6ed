import type { LandingRole } from "@/contract/flight";
import type { RecordOf } from "@/contract/records";

import { contentDigest, type RunwayContent } from "../record-header";
import { useRecord } from "../useRecord";

import { useLeg } from "./useLeg";
import { useSummaryStanding } from "./useStanding";

/** The leg's latest takeoff or landing, if it is the user's own, is what is on screen, and nothing has changed under it. */
export function useSavedCopy(
	content: RunwayContent | null,
	role: LandingRole = "destination",
): RecordOf<"takeoff" | "landing"> | null {
	const { takeoff, landings } = useLeg();
	const kind = content?.kind ?? "takeoff";
	const latest = kind === "takeoff" ? takeoff : landings[role];
	const state = useRecord(latest?.id, kind);
	const { changes } = useSummaryStanding(latest);
	if (!content || state.status !== "ready" || state.senderName !== null) return null;
	// Saving again would not mend these.
	const holds = changes.every((change) => LASTING.includes(change.kind));
	return holds && latest?.heldAgainst.digest === contentDigest(content) ? state.record : null;
}

const LASTING = ["preliminary", "tooLight", "conflict", "sheetOutdated", "offCrew", "takeoffWeight"];
