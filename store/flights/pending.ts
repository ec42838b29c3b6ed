import { z } from "zod";

import type { StoredFormat } from "@/contract/stored";
import { type ApiOutcome, demand } from "@/services/api";

import { createUserStore } from "../persisted";

type Send<Payload> = (payload: Payload, signal: AbortSignal) => Promise<ApiOutcome<unknown>>;

export const usePending = createUserStore<{ dismissed: { kind: string; payload: unknown }[] }>({
	name: "pending",
	format: 1,
	schema: z.object({ dismissed: z.array(z.object({ kind: z.string(), payload: z.unknown() })) }),
	initial: { dismissed: [] },
});

const senders: Record<string, Send<unknown>> = {};

export function defineMessage<Payload>(type: StoredFormat<Payload> & { kind: string; send: Send<Payload> }) {
	const { kind, schema, send } = type;
	senders[kind] = (payload, signal) => send(schema.parse(payload), signal);
	return {
		post: async (payload: Payload) =>
			usePending.setState(({ dismissed }) => ({ dismissed: [...dismissed, { kind, payload }] })),
	};
}

export async function sendPending(signal: AbortSignal): Promise<void> {
	for (const message of usePending.getState().dismissed) {
		demand(await senders[message.kind]!(message.payload, signal));
		usePending.setState(({ dismissed }) => ({ dismissed: dismissed.filter((each) => each !== message) }));
	}
}
