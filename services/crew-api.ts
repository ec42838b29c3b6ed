import { z } from "zod";

import { signInReplySchema, type SignInRequest } from "@/contract/account";
import { type DeferralRequest, deferralSchema } from "@/contract/mel";
import { manifestSchema } from "@/contract/package";
import type { SavedRecord } from "@/contract/records";
import { crewMemberSchema } from "@/contract/sharing";

import { request } from "./api";

const SIGN_OUT_TIMEOUT_MS = 2_000;

/** The calls that pilots and dispatchers make. Given an ETag that still holds, a fetch gives `undefined`. */
export const crewApi = {
	signIn: (body: SignInRequest) => request({ method: "POST", path: "/auth/sign-in", body, reply: signInReplySchema }),

	signOut: () => request({ method: "POST", path: "/auth/sign-out", reply: z.void(), timeoutMs: SIGN_OUT_TIMEOUT_MS }),

	fetchManifest: (etag: string | null, signal: AbortSignal) =>
		request({ path: "/package", etag, signal, reply: manifestSchema.optional() }),

	defer: (body: DeferralRequest, signal: AbortSignal) =>
		request({ method: "POST", path: "/deferrals", body, signal, reply: deferralSchema }),

	clearDeferral: (id: string, at: string, signal: AbortSignal) =>
		request({ method: "POST", path: `/deferrals/${id}/clear`, query: { at }, signal, reply: z.void() }),

	listCrew: (aircraftId: string) => request({ path: "/crew", query: { aircraftId }, reply: z.array(crewMemberSchema) }),

	share: (record: SavedRecord, recipientIds: string[]) =>
		request({
			method: "POST",
			path: `/calculations/${record.id}/share`,
			body: { record, recipientIds },
			reply: z.void(),
		}),

	/** The entries are read one by one, so that one from a later version holds back no others. */
	fetchShared: (etag: string | null, signal: AbortSignal) =>
		request({ path: "/shared", etag, signal, reply: z.array(z.unknown()).optional() }),

	dismissShared: (id: string, signal: AbortSignal) =>
		request({ method: "DELETE", path: `/shared/${id}`, signal, reply: z.void() }),
};
