import { tokenVault } from "@/services/token";
import { wipeUserData } from "@/services/user-data";

import { forgetContent } from "./package-content";
import { openUserStores } from "./persisted";
import { useDeferrals } from "./useDeferrals";
import { forgetRecords } from "./useRecords";
import { type Session, type SessionEnd, useAccounts, useSession } from "./useSession";
import { useSync } from "./useSync";

/** Puts one user's data in the stores, or no one's. No sync may be running. */
export async function switchUser(userId: string | null): Promise<void> {
	await forgetRecords();
	await openUserStores(userId);
	forgetContent();
	useSync.setState({ state: { status: "idle" } });
}

/** Keeps the session in step with the role and fleets that the server last gave. */
export function updateSession(change: Pick<Session, "user" | "operator">): void {
	const stored = useAccounts.getState().session;
	if (!stored) return;
	const session = { ...stored, ...change };
	useAccounts.setState({ session });
	if (useSession.getState().session) useSession.setState({ session });
}

/** Only `cleared` and `disabled` delete the user's data. No sync may be running. */
export async function endSession(ended: SessionEnd): Promise<void> {
	const userId = useAccounts.getState().session?.user.id;
	useSession.setState({ status: "signedOut", session: null, ended });
	useAccounts.setState({ session: null });
	if (userId && (ended === "cleared" || ended === "disabled")) markForWiping(userId);
	await switchUser(null);
	await removeLeftovers();
}

export function markForWiping(userId: string): void {
	useAccounts.setState(({ userIds, wiping }) => ({
		userIds: Object.fromEntries(Object.entries(userIds).filter(([, id]) => id !== userId)),
		wiping: [...wiping, userId],
	}));
}

/** Deletes the data that is marked for wiping, and a token with no session: iOS keeps one across a reinstall. */
export async function removeLeftovers(): Promise<void> {
	const { session, wiping } = useAccounts.getState();
	// Whatever fails here is tried again at the next start.
	await Promise.allSettled([session ? null : tokenVault.clear(), ...wiping.map(wipe)]);
	await Promise.allSettled([useAccounts.flush()]);
}

async function wipe(userId: string): Promise<void> {
	await wipeUserData(userId);
	if (Object.keys(useAccounts.getState().userIds).length === 0) useDeferrals.setState({ published: {} });
	useAccounts.setState(({ wiping }) => ({ wiping: wiping.filter((id) => id !== userId) }));
}
