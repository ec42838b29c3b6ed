import type { SignInReply, SignInRequest } from "@/contract/account";
import { type ApiFailure, watchReach } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { tokenVault } from "@/services/token";

import { openDeviceStores, openDeviceStoresIfClosed } from "./persisted";
import { endSession, markForWiping, removeLeftovers, switchUser } from "./session-lifecycle";
import { syncCalculationData, withoutSync } from "./sync";
import { dropChanges } from "./useDeferrals";
import { hasExpired, signedInUser, useAccounts, useSession } from "./useSession";
import { useSync } from "./useSync";

export type SignInOutcome =
	| { code: "signedIn" | "invalidCredentials" | "accountDisabled" | "tooManyAttempts" | "serverFault" | "storageFault" }
	/** The device's clock is past the end of the session that has just begun. */
	| { code: "wrongClock" }
	/** `validUntil` is the expiry of the session that this device still holds, if any. */
	| { code: "noConnection"; validUntil: string | null };

const accountName = (operatorCode: string, username: string) =>
	`${operatorCode.trim()}/${username.trim()}`.toLowerCase();

/** Fills the stores and resumes the last session, with no network. The root layout calls it once. */
export async function startApp(): Promise<void> {
	watchReach((online) => useSync.setState({ online }));
	try {
		await openDeviceStores();
		const { session } = useAccounts.getState();
		if (session && hasExpired(session)) return await endSession("expired");
		await removeLeftovers();
		await switchUser(session?.user.id ?? null);
		useSession.setState({ status: session ? "signedIn" : "signedOut", session });
	} catch {
		// Storage that cannot be read must not hold the splash screen for ever; signing in tries again.
		useSession.setState({ status: "signedOut", session: null });
	}
}

/**
 * Resolves once the calculation data is on the device, or has failed to arrive; documents follow.
 * It may be called while signed in, to renew the session.
 */
export async function signIn(credentials: SignInRequest): Promise<SignInOutcome> {
	const outcome = await crewApi.signIn(credentials);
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
	await syncCalculationData();
	const { session } = useAccounts.getState();
	if (!session) return { code: useSession.getState().ended === "disabled" ? "accountDisabled" : "serverFault" };
	useSession.setState({ status: "signedIn", session, ended: null });
	return { code: "signedIn" };
}

async function beginSession({ token, user, operator, expiresAt }: SignInReply): Promise<void> {
	await openDeviceStoresIfClosed();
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

/** The user's data stays for their next sign-in. It works offline too. */
export function signOut(): Promise<void> {
	return withoutSync(async () => {
		await crewApi.signOut();
		await endSession("signedOut");
	});
}

/** Signs out and deletes this user's data, with what `useUnsent` lists. Other users' data stays. */
export function clearLocalData(): Promise<void> {
	const userId = signedInUser().id;
	return withoutSync(async () => {
		await crewApi.signOut();
		dropChanges(({ madeBy }) => madeBy === userId);
		await endSession("cleared");
	});
}
