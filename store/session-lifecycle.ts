import { demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { tokenVault } from "@/services/token";
import { wipeUserData } from "@/services/user-data";

import { logEntries } from "./calculation-log";
import { openUserData } from "./flights/open";
import { discardOwnedBy } from "./outbox";
import { forgetContent } from "./package-content";
import { sendMessages } from "./sync-outbox";
import { useDeferrals } from "./useDeferrals";
import { hasExpired, type Session, type SessionEnd, useAccounts, useSession } from "./useSession";
import { useSync } from "./useSync";

/** The app is closed to a disabled user meanwhile, so no one waits for this. */
const LAST_LOG_MS = 60_000;

/** Puts one user's data in the stores, or no one's. No sync may be running. */
export async function switchUser(userId: string | null): Promise<void> {
	await openUserData(userId);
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

/**
 * Locks a session that the device's clock has outrun, and resumes one once that is put right. The clock may be wrong,
 * so only the server ends it. Resolves to whether it is locked. No sync may be running.
 */
export async function followClock(session: Session): Promise<boolean> {
	const isLocked = hasExpired(session);
	if (isLocked === (useSession.getState().ended === "locked")) return isLocked;
	if (isLocked) useSession.setState({ status: "signedOut", session: null, ended: "locked" });
	await switchUser(isLocked ? null : session.user.id);
	if (!isLocked) useSession.setState({ status: "signedIn", session, ended: null });
	return isLocked;
}

/** Sends a user's own log entries as their session ends. What is left goes with the operator's next user. */
export async function handInLog(userId: string, timeoutMs: number): Promise<void> {
	const stopper = new AbortController();
	const timer = setTimeout(() => stopper.abort(), timeoutMs);
	await Promise.allSettled([sendMessages(logEntries, stopper.signal, ({ madeBy }) => madeBy === userId)]);
	clearTimeout(timer);
}

/** Only `cleared` and `disabled` delete the user's data. No sync may be running. */
export async function endSession(ended: SessionEnd): Promise<void> {
	const userId = useAccounts.getState().session?.user.id;
	useSession.setState({ status: "signedOut", session: null, ended });
	useAccounts.setState({ session: null });
	if (userId && (ended === "cleared" || ended === "disabled")) markForWiping(userId);
	await switchUser(null);
	if (userId && ended === "disabled") await handInLog(userId, LAST_LOG_MS);
	await removeLeftovers();
}

/** A user who has signed out never syncs again, so whoever is signed in asks after them. */
export async function wipeDisabledUsers(signal: AbortSignal, { evenAlone = false } = {}): Promise<void> {
	const { session, userIds } = useAccounts.getState();
	const others = Object.values(userIds).filter((id) => id !== session?.user.id);
	if (others.length === 0 && !evenAlone) return;
	const disabled = demand(await crewApi.findDisabled(others, signal)).value.userIds;
	disabled.forEach(markForWiping);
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
	await discardOwnedBy(userId);
	await wipeUserData(userId);
	if (Object.keys(useAccounts.getState().userIds).length === 0) useDeferrals.setState({ published: {} });
	useAccounts.setState(({ wiping }) => ({ wiping: wiping.filter((id) => id !== userId) }));
}
