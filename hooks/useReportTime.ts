import { useLastSync } from "@/store/useSync";

/**
 * The time that a weather report's own times are measured against: `now`, or the server's if this device is behind.
 * A fast clock is not corrected, since it may have been set right since, and a report must never look too young.
 */
export function useReportTime(now: Date): Date {
	const behindMs = useLastSync(({ clockOffsetMs }) => Math.max(0, -clockOffsetMs));
	return new Date(now.getTime() + behindMs);
}
