import type { SignInReply, SignInRequest } from "@/contract/account";
import { type ApiFailure, watchReach } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { claimStorage } from "@/services/other-tabs";
import { tokenVault } from "@/services/token";
import { removeSummaryKeys } from "@/services/user-data";

import { discardMessages, openOutbox } from "./outbox";
import { closeDeviceStores, openDeviceStores } from "./persisted";
import { endSession, followClock, handInLog, markForWiping, removeLeftovers, switchUser } from "./session-lifecycle";
import { syncCalculationData, withoutSync } from "./sync";
import { deferralChanges, upgradeDeferralChanges } from "./useDeferrals";
import { hasExpired, useAccounts, useSession } from "./useSession";
import { useSync } from "./useSync";

export type SignInOutcome =
	| { code: "signedIn" | "cancelled" }
	| { code: "invalidCredentials" | "accountDisabled" | "tooManyAttempts" | "serverFault" | "storageFault" }
	/** The device's clock is past the end of the session that has just begun. */
	| { code: "wrongClock" }
	/** `validUntil` is the expiry of the session that this device still holds, if any. */
	| { code: "noConnection"; validUntil: string | null };

const SIGN_OUT_LOG_MS = 4_000;

const accountName = (operatorCode: string, username: string) =>
	`${operatorCode.trim()}/${username.trim()}`.toLowerCase();

/** False after a start that could not read the storage. It would then hide unsent deferrals and keep no new one. */
let isStorageOpen = false;

async function openStorage(): Promise<void> {
	isStorageOpen = false;
	await removeSummaryKeys();
	await openDeviceStores();
	await openOutbox();
	// On a full device the old queue stays, and the next start moves it.
	await Promise.allSettled([upgradeDeferralChanges()]);
	isStorageOpen = true;
}

/** Two tabs would overwrite each other's drafts, so only the one that started last runs. */
function yieldToOtherTab(): void {
	useSession.setState({ status: "signedOut", session: null, ended: "otherTab" });
	void withoutSync(async () => {
		await switchUser(null);
		await closeDeviceStores();
	});
}

/** Fills the stores and resumes the last session, with no network. */
export async function startApp(): Promise<void> {
	watchReach((online) => useSync.setState({ online }));
	claimStorage(yieldToOtherTab);
	try {
		await openStorage();
		await removeLeftovers();
		const { session } = useAccounts.getState();
		if (session && hasExpired(session)) return void (await followClock(session));
		await switchUser(session?.user.id ?? null);
		useSession.setState({ status: session ? "signedIn" : "signedOut", session, ended: null });
	} catch {
		// Storage that cannot be read must not hold the splash screen for ever; signing in tries again.
		useSession.setState({ status: "signedOut", session: null });
	}
}

export interface SignInControls {
	/** Gives the sign-in up. */
	cancel?: AbortSignal;
	/** Goes in with the data that the device has, and lets the downloads carry on. */
	skipDownloads?: AbortSignal;
}

const whenAborted = (signal?: AbortSignal) => new Promise((resolve) => signal?.addEventListener("abort", resolve));

/**
 * Resolves once the calculation data is on the device, or has failed to arrive; documents follow.
 * It may be called while signed in, to renew the session.
 */
export async function signIn(credentials: SignInRequest, controls: SignInControls = {}): Promise<SignInOutcome> {
	const { cancel, skipDownloads } = controls;
	const interrupted = Promise.race([cancel, skipDownloads].map(whenAborted));
	const outcome = await crewApi.signIn(credentials, cancel);
	if (cancel?.aborted) return { code: "cancelled" };
	if (outcome.status !== "ok") {
		const refusal = explain(outcome);
		if (refusal.code === "accountDisabled") await wipeDisabled(credentials);
		return refusal;
	}
	if (hasExpired(outcome.value)) return { code: "wrongClock" };
	try {
		await withoutSync(() => beginSession(outcome.value));
	} catch {
		// A renewal that fails leaves the running session, which may be the crew's only way to their data.
		if (!useSession.getState().session) await withoutSync(() => endSession("signedOut"));
		return { code: "storageFault" };
	}
	await Promise.race([syncCalculationData(), interrupted]);
	if (cancel?.aborted && !useSession.getState().session) return signOut().then(() => ({ code: "cancelled" }));
	const { session } = useAccounts.getState();
	if (!session) return { code: useSession.getState().ended === "disabled" ? "accountDisabled" : "serverFault" };
	useSession.setState({ status: "signedIn", session, ended: null });
	return { code: "signedIn" };
}

async function beginSession({ token, user, operator, expiresAt }: SignInReply): Promise<void> {
	if (!isStorageOpen) await openStorage();
	const isRenewal = useSession.getState().session?.user.id === user.id;
	if (!isRenewal) await endSession("signedOut");
	const { userIds, wiping } = useAccounts.getState();
	await tokenVault.write(token);
	await useAccounts.commit({
		session: { user, operator, expiresAt },
		userIds: { ...userIds, [accountName(operator.code, user.username)]: user.id },
		wiping: wiping.filter((id) => id !== user.id),
	});
	if (!isRenewal) await switchUser(user.id);
}

function explain(failure: ApiFailure): SignInOutcome {
	if (failure.status === "unreachable") {
		const { session } = useSession.getState();
		return { code: "noConnection", validUntil: session && !hasExpired(session) ? session.expiresAt : null };
	}
	switch (failure.status === "refused" && failure.code) {
		case "INVALID":
		case "INVALID_CREDENTIALS":
			return { code: "invalidCredentials" };
		case "ACCOUNT_DISABLED":
			return { code: "accountDisabled" };
		case "TOO_MANY_ATTEMPTS":
			return { code: "tooManyAttempts" };
		default:
			return { code: "serverFault" };
	}
}

/** An account that was disabled while signed out never syncs again, so this is when its data goes. */
async function wipeDisabled({ operatorCode, username }: SignInRequest): Promise<void> {
	const { session, userIds } = useAccounts.getState();
	const userId = userIds[accountName(operatorCode, username)];
	if (userId === undefined) return;
	if (userId === session?.user.id) return withoutSync(() => endSession("disabled"));
	markForWiping(userId);
	await removeLeftovers();
}

async function leaveServer(): Promise<void> {
	const userId = useAccounts.getState().session?.user.id;
	if (userId) await handInLog(userId, SIGN_OUT_LOG_MS);
	await crewApi.signOut();
}

/** The user's data stays for their next sign-in. It works offline too. */
export function signOut(): Promise<void> {
	return withoutSync(async () => {
		await leaveServer();
		await endSession("signedOut");
	});
}

/** Signs out and deletes this user's data, with all that they have not sent but the log. Other users' data stays. */
export function clearLocalData(): Promise<void> {
	return withoutSync(async () => {
		await leaveServer();
		await Promise.allSettled([discardMessages(deferralChanges.waiting())]);
		await endSession("cleared");
	});
}
