import { RECORD_FORMAT } from "@/contract/records/header";
import {
	type KeptRecord,
	keptRecordSchema,
	type RecordSummary,
	recordSummarySchema,
	summarise,
} from "@/contract/records/summary";
import { pack, unpack, type Unpacked } from "@/contract/stored";

import { files } from "./files";
import { keyValues } from "./key-values";
import { userRoot } from "./user-data";

// Thousands of records would overfill the key-value store, so each is a file, and only its summary has a key.
// The file is the truth: a summary that is lost, or was never written, is made again from it.

const RECORD = { format: RECORD_FORMAT, schema: keptRecordSchema };
const SUMMARY = { format: 1, schema: recordSummarySchema };
const EXTENSION = ".json";

const folderOf = (userId: string) => `${userRoot(userId)}/records`;
const pathOf = (userId: string, id: string) => `${folderOf(userId)}/${id}${EXTENSION}`;
const keyOf = (userId: string, id: string) => `${userRoot(userId)}/summaries/${id}`;

export type ReadRecord = Unpacked<KeptRecord> | { status: "missing" };

export interface RecordListing {
	summaries: RecordSummary[];
	/** Files that this version cannot open. They are left as they are. */
	unreadable: { id: string; status: "damaged" | "newer" }[];
}

export async function listRecordIds(userId: string): Promise<string[]> {
	const names = await files.list(folderOf(userId));
	return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
}

export async function readRecord(userId: string, id: string): Promise<ReadRecord> {
	try {
		const file = await files.read(pathOf(userId, id));
		return file ? unpack(RECORD, await file.text()) : { status: "missing" };
	} catch {
		return { status: "damaged" };
	}
}

async function writeSummary(userId: string, kept: KeptRecord): Promise<RecordSummary> {
	const summary = summarise(kept);
	await Promise.allSettled([keyValues.write(keyOf(userId, summary.id), pack(SUMMARY, summary))]);
	return summary;
}

/** Rejects unless the record is on the device, in a form that can be read back. */
export async function writeRecord(userId: string, kept: KeptRecord): Promise<RecordSummary> {
	const text = pack(RECORD, keptRecordSchema.parse(kept));
	// If this replaces a record, its summary must not outlive it.
	await keyValues.remove(keyOf(userId, kept.record.id));
	await files.write(pathOf(userId, kept.record.id), text);
	return writeSummary(userId, kept);
}

export async function deleteRecord(userId: string, id: string): Promise<void> {
	await keyValues.remove(keyOf(userId, id));
	await files.remove(pathOf(userId, id));
}

export async function listRecords(userId: string): Promise<RecordListing> {
	const [ids, texts] = await Promise.all([listRecordIds(userId), keyValues.readUnder(keyOf(userId, ""))]);
	const listing: RecordListing = { summaries: [], unreadable: [] };
	for (const id of ids) {
		const summary = unpack(SUMMARY, texts.get(id) ?? "");
		if (summary.status === "ready") {
			listing.summaries.push(summary.value);
			continue;
		}
		const read = await readRecord(userId, id);
		if (read.status === "ready") listing.summaries.push(await writeSummary(userId, read.value));
		else if (read.status !== "missing") listing.unreadable.push({ id, status: read.status });
	}
	return listing;
}
