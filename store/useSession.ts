import { z } from "zod";
import { create } from "zustand";

import { operatorSchema, userSchema } from "@/contract/account";
import { idSchema, instantSchema } from "@/contract/common";

import { createDeviceStore } from "./persisted";

const sessionSchema = z.object({ user: userSchema, operator: operatorSchema, expiresAt: instantSchema });

export type Session = z.infer<typeof sessionSchema>;

export type SessionEnd =
	| "signedOut"
	| "cleared"
	/** Its 30 days are over by the device's clock. It resumes if that is corrected. */
	| "locked"
	/** They are over by the server's too. */
	| "expired"
	/** Another browser tab runs the app. The session goes on there. */
	| "otherTab"
	/** The server no longer accepts it, as after a change of password. */
	| "revoked"
	| "disabled";

interface SessionState {
	status: "starting" | "signedOut" | "signedIn";
	session: Session | null;
	/** Why the last session ended, until the next one begins. */
	ended: SessionEnd | null;
}

/** Who is signed in. The actions are in `account.ts`. */
export const useSession = create<SessionState>()(() => ({ status: "starting", session: null, ended: null }));

const accountsSchema = z.object({
	/** The session to resume at the next start. */
	session: sessionSchema.nullable(),
	/** The ids of those who have data on this device, by operator code and username. */
	userIds: z.record(z.string(), idSchema),
	/** Users whose data is being deleted. If the app is killed half-way, the next start finishes the job. */
	wiping: z.array(idSchema),
});

export const useAccounts = createDeviceStore<z.infer<typeof accountsSchema>>({
	name: "accounts",
	format: 1,
	schema: accountsSchema,
	initial: { session: null, userIds: {}, wiping: [] },
});

/** For actions that only a signed-in user can reach. It holds from a sign-in's first sync, before its screens show. */
export function signedInUser(): Session["user"] {
	const { session } = useAccounts.getState();
	if (!session) throw new Error("No one is signed in");
	return session.user;
}

export const hasExpired = (session: Session) => Date.parse(session.expiresAt) <= Date.now();
