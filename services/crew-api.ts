import { z } from "zod";

import { signInReplySchema, type SignInRequest } from "@/contract/account";
import type { LogEntry } from "@/contract/log";
import { type DeferralRequest, deferralSchema } from "@/contract/mel";
import { manifestSchema } from "@/contract/package";
import { type TabletReport, userIdsSchema } from "@/contract/tablet";

import { request } from "./api";

const SIGN_OUT_TIMEOUT_MS = 2_000;

/** The calls of a session and its sync. Given an ETag that still holds, a fetch gives `undefined`. */
export const crewApi = {
	signIn: (body: SignInRequest, signal?: AbortSignal) =>
		request({ method: "POST", path: "/auth/sign-in", body, signal, reply: signInReplySchema }),

	signOut: () => request({ method: "POST", path: "/auth/sign-out", reply: z.void(), timeoutMs: SIGN_OUT_TIMEOUT_MS }),

	findDisabled: (userIds: string[], signal: AbortSignal) =>
		request({ method: "POST", path: "/auth/disabled", body: { userIds }, signal, reply: userIdsSchema }),

	fetchManifest: (headers: TabletReport, etag: string | null, signal: AbortSignal) =>
		request({ path: "/package", headers, etag, signal, reply: manifestSchema.optional() }),

	defer: (body: DeferralRequest, signal: AbortSignal) =>
		request({ method: "POST", path: "/deferrals", body, signal, reply: deferralSchema }),

	clearDeferral: (id: string, entryIds: string[], at: string | undefined, signal: AbortSignal) =>
		request({
			method: "POST",
			path: `/deferrals/${id}/clear`,
			query: { at },
			body: { entryIds },
			signal,
			reply: z.void(),
		}),

	log: (entries: LogEntry[], signal: AbortSignal) =>
		request({ method: "POST", path: "/log", body: { entries }, signal, reply: z.void() }),
};
