import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";

import { type ApiErrorBody, apiErrorSchema } from "@/contract/api-error";
import { text } from "@/i18n";

import { Failure, type FailureCause } from "./failure";
import { serverAddress } from "./server-address";
import { tokenVault } from "./token";

const TIMEOUT_MS = 15_000;

export type ApiFailure =
	/** The API's own refusal. */
	| ({ status: "refused" } & ApiErrorBody)
	/** No answer in time, or one from something else, such as a hotel's Wi-Fi page. */
	| { status: "unreachable" }
	/** JSON that this version of the app cannot read. */
	| { status: "unreadable" };

export type ApiOutcome<Value> =
	{ status: "ok"; value: Value; etag: string | null; serverTime: Date | null } | ApiFailure;

export interface ApiRequest<Value> {
	method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: string;
	query?: Record<string, string | number | undefined>;
	headers?: Record<string, string | number | undefined>;
	/** JSON, or `FormData` for an upload. */
	body?: unknown;
	/** What the reply must be. A 204 or a 304 is read as `undefined`, so `z.void()` suits a call with no reply. */
	reply: z.ZodType<Value>;
	/** Of the reply that the caller holds already. */
	etag?: string | null;
	/** 0 for none. */
	timeoutMs?: number;
	signal?: AbortSignal;
	/** From 0 to 1. */
	onUploadProgress?: (fraction: number) => void;
}

let reportReach: (reached: boolean) => void = () => {};

/** Sets who is told, after each call, whether the API answered. */
export function watchReach(listener: (reached: boolean) => void): void {
	reportReach = listener;
}

/** The address of a path, with the headers that sign the user in. */
export async function authorised(path: string): Promise<{ url: string; headers: Record<string, string> }> {
	const address = serverAddress();
	if (address === null) throw new Failure("unreachable");
	const token = await tokenVault.read();
	return { url: address + path, headers: token === null ? {} : { Authorization: `Bearer ${token}` } };
}

/** Calls the API. It never rejects. */
export async function request<Value>(call: ApiRequest<Value>): Promise<ApiOutcome<Value>> {
	const response = await send(call).catch(() => null);
	const outcome: ApiOutcome<Value> = response ? readResponse(response, call.reply) : { status: "unreachable" };
	if (!call.signal?.aborted) reportReach(outcome.status !== "unreachable");
	return outcome;
}

async function send(call: ApiRequest<unknown>): Promise<AxiosResponse<unknown>> {
	const { url, headers } = await authorised(call.path);
	const { onUploadProgress } = call;
	const config: AxiosRequestConfig = {
		url,
		method: call.method ?? "GET",
		params: call.query,
		data: call.body,
		headers: {
			...call.headers,
			...headers,
			...(call.etag ? { "If-None-Match": call.etag } : {}),
			// Left alone, axios calls an empty POST a form, which the server refuses.
			...(call.body === undefined ? { "Content-Type": false } : {}),
		},
		timeout: call.timeoutMs ?? TIMEOUT_MS,
		signal: call.signal,
		onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
		validateStatus: null,
	};
	return axios.request(config);
}

function readResponse<Value>(response: AxiosResponse<unknown>, reply: z.ZodType<Value>): ApiOutcome<Value> {
	const { status, data, headers } = response;
	if (status >= 400) {
		const refusal = apiErrorSchema.safeParse(data);
		if (refusal.success) return { status: "refused", ...refusal.data };
		if (status < 500 || status > 504) return { status: "unreachable" };
		// The proxy in front of the server was reached, and the server behind it has failed.
		return { status: "refused", code: "SERVER_FAULT", message: text.sync.causes.server };
	}
	const isEmpty = status === 204 || status === 304;
	if (!isEmpty && typeof data !== "object") return { status: "unreachable" };

	const parsed = reply.safeParse(isEmpty ? undefined : data);
	if (!parsed.success) return { status: "unreadable" };
	const serverMs = Date.parse(String(headers.date));
	return {
		status: "ok",
		value: parsed.data,
		etag: typeof headers.etag === "string" ? headers.etag : null,
		serverTime: Number.isNaN(serverMs) ? null : new Date(serverMs),
	};
}

export function causeOf(failure: ApiFailure): FailureCause {
	if (failure.status !== "refused") return failure.status;
	if (failure.code === "ACCOUNT_DISABLED") return "accountDisabled";
	return failure.code === "SESSION_ENDED" ? "sessionEnded" : "server";
}

/** For callers that cannot go on without the reply: throws a `Failure` for any other outcome. */
export function demand<Value>(outcome: ApiOutcome<Value>): Extract<ApiOutcome<Value>, { status: "ok" }> {
	if (outcome.status !== "ok") throw new Failure(causeOf(outcome));
	return outcome;
}
