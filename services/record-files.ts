import { z } from "zod";

import type { SavedRecord } from "@/contract/records";
import { type RecordSummary, recordSummarySchema } from "@/contract/records/summary";
import { readSavedRecord } from "@/contract/records/upgrade";
import type { AnyRecord } from "@/contract/sharing";
import { pack, unpack, type Unpacked } from "@/contract/stored";
import { summarise } from "@/engine/flight/summarise";

import { files } from "./files";
import { shardedList } from "./shards";
import { userRoot } from "./user-data";

// Each record is a file, kept as it was saved or received and upgraded as it is read.
// The file is the truth: a summary that is lost, or was never written, is made again from it.

const FILE = { format: 2, schema: z.object({ record: z.unknown(), senderName: z.string().nullable() }) };
const EXTENSION = ".json";
/** The first start after an upgrade reads every record. */
const READ_AT_ONCE = 100;

export const summaryFiles = shardedList("summaries", { format: 1, schema: recordSummarySchema });

const folderOf = (userId: string) => `${userRoot(userId)}/records`;
const pathOf = (userId: string, id: string) => `${folderOf(userId)}/${id}${EXTENSION}`;

/** `senderName` is `null` for the user's own. */
export type ReadRecord = Unpacked<{ record: SavedRecord; senderName: string | null }> | { status: "missing" };

export interface RecordListing {
	summaries: RecordSummary[];
	/** Files that this version cannot open. They are left as they are. */
	unreadable: { id: string; status: "damaged" | "newer" }[];
}

export async function readRecord(userId: string, id: string): Promise<ReadRecord> {
	try {
		const file = await files.read(pathOf(userId, id));
		if (!file) return { status: "missing" };
		const kept = unpack(FILE, await file.text());
		if (kept.status !== "ready") return kept;
		const read = readSavedRecord(kept.value.record);
		return read.status === "ready" ? { status: "ready", value: { ...kept.value, record: read.value } } : read;
	} catch {
		return { status: "damaged" };
	}
}

export const writeRecord = (userId: string, record: AnyRecord, senderName: string | null) =>
	files.write(pathOf(userId, record.id), pack(FILE, { record, senderName }));

export const deleteRecord = (userId: string, id: string) => files.remove(pathOf(userId, id));

export async function listRecords(userId: string): Promise<RecordListing> {
	const [names, { items }] = await Promise.all([files.list(folderOf(userId)), summaryFiles.read(userId)]);
	const ids = new Set(names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length)));
	const listing: RecordListing = { summaries: items.filter(({ id }) => ids.has(id)), unreadable: [] };
	for (const { id } of items) ids.delete(id);
	const unlisted = [...ids];
	async function list(id: string) {
		const read = await readRecord(userId, id);
		if (read.status === "ready") listing.summaries.push(summarise(read.value.record, read.value.senderName));
		else if (read.status !== "missing") listing.unreadable.push({ id, status: read.status });
	}
	for (let at = 0; at < unlisted.length; at += READ_AT_ONCE)
		await Promise.all(unlisted.slice(at, at + READ_AT_ONCE).map(list));
	await Promise.allSettled([summaryFiles.write(userId, listing.summaries, unlisted)]);
	return listing;
}
