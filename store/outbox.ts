import { z } from "zod";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { pack, type StoredFormat, unpack } from "@/contract/stored";
import type { ApiOutcome } from "@/services/api";
import { type Envelope, outboxFiles } from "@/services/outbox-files";

import { createQueue } from "./queue";
import { signedInUser, useAccounts } from "./useSession";
import { reportStorageFault } from "./useStorageFaults";

// All that a tablet sends waits here until the server has it. `sync-outbox.ts` does the sending.

export interface Message<Payload> extends Envelope {
	payload: Payload;
	/** The server's reason for turning it down. */
	refusal?: string;
}

/** What a request came to. A kind may count as `ok` a refusal that does not matter to it. */
export type Delivery = { status: "ok" } | ApiOutcome<unknown>;

export interface MessageKind<Payload> extends StoredFormat<Payload> {
	/** Letters only, and never changed. */
	kind: string;
	/** Must be safe to repeat, since an answer can be lost. */
	send(payload: Payload, signal: AbortSignal): Promise<Delivery>;
	/**
	 * Whether the signed-in user is to send it now. By default they send their own, until it is refused.
	 * A kind that says otherwise is not its maker's property, and stays when their data is wiped.
	 */
	isDue?(message: Envelope & Partial<Message<Payload>>): boolean;
	/** For a kind that comes by the thousand: it is not held in memory, and starts no sync. */
	bulk?: { size: number; send(payloads: Payload[], signal: AbortSignal): Promise<Delivery> };
}

/** A message of a bulk kind has no payload here, once it is stored. */
export type Queued = Envelope & Partial<Message<unknown>>;

/** Every user's messages, oldest first. */
export const useOutbox = create<{ queued: Queued[] }>()(() => ({ queued: [] }));

export const KINDS = new Map<string, MessageKind<unknown>>();

const contentSchema = z.object({ payload: z.unknown(), refusal: z.string().optional() });
const inTurn = createQueue();
/** The ids of the messages that are in memory only. */
const unstored = new Set<number>();
let lastId = 0;

function replace(id: number, message: Queued): void {
	useOutbox.setState(({ queued }) => ({ queued: queued.map((each) => (each.id === id ? message : each)) }));
}

const reportUnstored = () => reportStorageFault("outbox", unstored.size > 0 ? "unsaved" : null);

function store(id: number): Promise<void> {
	unstored.add(id);
	return inTurn(async () => {
		const message = useOutbox.getState().queued.find((each) => each.id === id);
		const kind = message && KINDS.get(message.kind);
		if (kind && unstored.has(id)) {
			const { payload, refusal, ...envelope } = message;
			await outboxFiles.write(envelope, pack({ ...kind, schema: contentSchema }, { payload, refusal }));
			if (kind.bulk) replace(id, { ...envelope, refusal });
		}
		unstored.delete(id);
	}).finally(reportUnstored);
}

/** Tries again whatever could not be stored. */
export async function flushOutbox(): Promise<void> {
	await Promise.allSettled([...unstored].map(store));
}

/** `null` for one that this version cannot read. A damaged one is reported and deleted, and a newer one left. */
export async function readMessage(queued: Queued): Promise<Message<unknown> | null> {
	const { payload, kind: name } = queued;
	const kind = KINDS.get(name);
	if (payload !== undefined) return { ...queued, payload };
	if (!kind) return null;

	const upgrade = (data: unknown, fromFormat: number) => {
		const content = contentSchema.parse(data);
		return { ...content, payload: kind.upgrade?.(content.payload, fromFormat) ?? content.payload };
	};
	const format = { format: kind.format, schema: contentSchema.extend({ payload: kind.schema }), upgrade };
	const text = await outboxFiles.read(queued).catch(() => null);
	const read = unpack(format, text ?? "");
	if (read.status === "ready") return { ...queued, ...read.value };
	reportStorageFault(`outbox/${name}`, read.status);
	// A file that could not be opened may open another time.
	if (read.status === "damaged" && text !== null) await discardMessages([queued]);
	return null;
}

export async function openOutbox(): Promise<void> {
	await flushOutbox();
	const envelopes = await outboxFiles.list();
	const queued: Queued[] = [];
	for (const envelope of envelopes) {
		const message = KINDS.get(envelope.kind)?.bulk ? envelope : await readMessage(envelope);
		if (message) queued.push(message);
	}
	lastId = Math.max(lastId, envelopes.at(-1)?.id ?? 0);
	unstored.clear();
	reportUnstored();
	useOutbox.setState({ queued });
}

export async function markRefused(message: Message<unknown>, refusal: string): Promise<void> {
	replace(message.id, { ...message, refusal });
	await store(message.id);
}

export async function discardMessages(messages: Envelope[]): Promise<void> {
	const ids = new Set(messages.map(({ id }) => id));
	if (ids.size === 0) return;
	useOutbox.setState(({ queued }) => ({ queued: queued.filter(({ id }) => !ids.has(id)) }));
	await inTurn(async () => {
		for (const message of messages) await outboxFiles.remove(message);
	});
}

export const discardOwnedBy = (userId: string) =>
	discardMessages(
		useOutbox.getState().queued.filter(({ kind, madeBy }) => madeBy === userId && !KINDS.get(kind)?.isDue),
	);

/** Calls the listener at each new message that should go at once. Returns the function that stops it. */
export function onUrgentMessage(listener: () => void): () => void {
	return useOutbox.subscribe(({ queued }, before) => {
		const last = queued.at(-1);
		if (last && queued.length > before.queued.length && !KINDS.get(last.kind)?.bulk) listener();
	});
}

export interface MessageQueue<Payload> extends MessageKind<Payload> {
	/** Queues it at once. Rejects if it could not be stored: it then holds until the app closes. */
	post(payload: Payload, maker?: { id: string; operatorId: string }): Promise<number>;
	/** Those of this kind, whoever made them. */
	among(queued: Queued[]): Message<Payload>[];
	/** The signed-in user's. */
	waiting(): Message<Payload>[];
}

/** Call it at the top of a module that `sync.ts` imports, so that the kind is known when the outbox is opened. */
export function defineMessage<Payload>(kind: MessageKind<Payload>): MessageQueue<Payload> {
	KINDS.set(kind.kind, kind);
	const among = (queued: Queued[]) => queued.filter((each): each is Message<Payload> => each.kind === kind.kind);
	return {
		...kind,
		among,
		async post(payload, { id: madeBy, operatorId } = signedInUser()) {
			const message = { id: ++lastId, kind: kind.kind, madeBy, operatorId, payload };
			useOutbox.setState(({ queued }) => ({ queued: [...queued, message] }));
			await store(message.id);
			return message.id;
		},
		waiting: () => among(useOutbox.getState().queued).filter(isOwn),
	};
}

export const isOwn = ({ madeBy }: Envelope) => madeBy === useAccounts.getState().session?.user.id;

/** The signed-in user's messages of one kind. */
export const useMessages = <Payload>({ among }: MessageQueue<Payload>) =>
	useOutbox(useShallow(({ queued }) => among(queued).filter(isOwn)));
