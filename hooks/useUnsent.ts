import { useShallow } from "zustand/react/shallow";

import { type DeferralChange, useDeferrals } from "@/store/useDeferrals";
import { useRecordLedger } from "@/store/useRecords";
import { useSession } from "@/store/useSession";

/** What this user has done that the server does not have, and that clearing local data would lose. */
export function useUnsent(): { deferralChanges: DeferralChange[]; deletedSharedCount: number } {
	const userId = useSession(({ session }) => session?.user.id);
	const deferralChanges = useDeferrals(
		useShallow(({ changes }) => changes.filter(({ madeBy, state }) => madeBy === userId && state !== "sent")),
	);
	const deletedSharedCount = useRecordLedger(({ dismissed }) => dismissed.length);
	return { deferralChanges, deletedSharedCount };
}
