import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { RecordSummary, RunwaySummary } from "@/contract/records/summary";
import { limitHolds } from "@/engine/flight/standing";

import { useLeg, useSummary } from "./useLeg";
import { useSummaryStanding } from "./useStanding";

/** `limitWeightKg` is 0 where no weight works. */
export type Limit = RunwayLimit & { outdated: boolean };

function useIsOutdated(summary: RecordSummary | null | undefined): boolean {
	const { status, changes } = useSummaryStanding(summary);
	return !!summary && (status === "checking" || !limitHolds(changes));
}

function useLimit(summary: RunwaySummary | null): Limit | null {
	const outdated = useIsOutdated(summary);
	if (!summary) return null;
	const { id, limitWeightKg, airport, runway, intersection, at } = summary;
	return { recordId: id, limitWeightKg, airport, runway, intersection, at, outdated };
}

/** What this leg's saved takeoff and dispatch landings allow, whether or not they were within it. */
export function useLimits(): { takeoff: Limit | null; landing: Limit | null } {
	const { takeoff, limitingLanding } = useLeg();
	return { takeoff: useLimit(takeoff), landing: useLimit(limitingLanding) };
}

/** For a limit that a sheet has taken. Nothing is known against one whose record is not on this device. */
export const useIsLimitOutdated = (recordId: string | undefined): boolean => useIsOutdated(useSummary(recordId));
