import { z } from "zod";

import { memberSchema } from "@/contract/flight";
import { type FlightReport, inboxSchema, type ShareRequest } from "@/contract/sharing";

import { request } from "./api";

/** The calls between dispatch and the cockpit. */
export const flightApi = {
	listCrew: (aircraftId: string) => request({ path: "/crew", query: { aircraftId }, reply: z.array(memberSchema) }),

	share: (body: ShareRequest) =>
		request({ method: "POST", path: `/calculations/${body.record.id}/share`, body, reply: z.void() }),

	report: (body: FlightReport, signal: AbortSignal) =>
		request({ method: "POST", path: "/flights", body, signal, reply: z.void() }),

	fetchInbox: (after: string | null, signal: AbortSignal) =>
		request({ path: "/inbox", query: after ? { after } : {}, signal, reply: inboxSchema }),

	/** `seen` is the inbox's cursor at the deletion. */
	dismiss: (id: string, seen: string | null, signal: AbortSignal) =>
		request({ method: "DELETE", path: `/shared/${id}`, query: seen ? { seen } : {}, signal, reply: z.void() }),
};
