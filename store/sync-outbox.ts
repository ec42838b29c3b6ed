import type { ApiErrorCode } from "@/contract/api-error";
import { causeOf } from "@/services/api";
import { Failure } from "@/services/failure";

import {
	type Delivery,
	discardMessages,
	isOwn,
	markRefused,
	type Message,
	type MessageKind,
	type Queued,
	readMessage,
	useOutbox,
} from "./outbox";

/** These say no to the message itself. Any other failure leaves it waiting. */
const REFUSALS: ApiErrorCode[] = ["INVALID", "FORBIDDEN", "NOT_FOUND", "CONFLICT", "TOO_LARGE"];

/** The server's reason if it refused, and `null` if it took the message. Throws if it did neither. */
export function refusalIn(delivery: Delivery): string | null {
	if (delivery.status === "ok") return null;
	if (delivery.status === "refused" && REFUSALS.includes(delivery.code)) return delivery.message;
	throw new Failure(causeOf(delivery));
}

const isDue = (kind: MessageKind<unknown>, message: Queued) =>
	kind.isDue?.(message) ?? (isOwn(message) && message.refusal === undefined);

/** Sends one kind's messages in order. A refusal holds back no others, and any other failure holds back the rest. */
export async function sendMessages(
	kind: MessageKind<unknown>,
	signal: AbortSignal,
	isWanted = (message: Queued) => isDue(kind, message),
): Promise<void> {
	const due = useOutbox.getState().queued.filter((each) => each.kind === kind.kind && isWanted(each));
	const size = kind.bulk?.size ?? 1;
	for (let start = 0; start < due.length && !signal.aborted; start += size) {
		const batch = (await Promise.all(due.slice(start, start + size).map(readMessage))).filter((each) => each !== null);
		const payloads = batch.map(({ payload }) => payload);
		if (kind.bulk && refusalIn(await kind.bulk.send(payloads, signal)) === null) await discardMessages(batch);
		else for (const message of batch) await sendOne(kind, message, signal);
	}
}

async function sendOne(kind: MessageKind<unknown>, message: Message<unknown>, signal: AbortSignal): Promise<void> {
	// It may have been taken back while earlier ones were being sent.
	if (!useOutbox.getState().queued.some(({ id }) => id === message.id)) return;
	const refusal = refusalIn(await kind.send(message.payload, signal));
	if (refusal === null) await discardMessages([message]);
	else if (refusal !== message.refusal) await markRefused(message, refusal);
}
