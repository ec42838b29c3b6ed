import { logEntries } from "@/store/calculation-log";
import { isOwn, useMessages, useOutbox } from "@/store/outbox";
import { deferralChanges } from "@/store/useDeferrals";

/** What this user has done that the server does not have. */
export function useUnsent() {
	const deferrals = useMessages(deferralChanges).map(({ payload }) => payload);
	const logCount = useMessages(logEntries).length;
	const count = useOutbox(({ queued }) => queued.filter(isOwn).length);
	return { deferrals, logCount, otherCount: count - deferrals.length - logCount };
}
