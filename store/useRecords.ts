import { z } from "zod";
import { create } from "zustand";

import { idSchema } from "@/contract/common";
import type { SavedRecord } from "@/contract/records";
import type { KeptRecord, RecordSummary } from "@/contract/records/summary";
import { sharedRecordSchema } from "@/contract/sharing";
import { demand } from "@/services/api";
import { crewApi } from "@/services/crew-api";
import { Failure } from "@/services/failure";
import { deleteRecord, listRecordIds, listRecords, type RecordListing, writeRecord } from "@/services/record-files";

import { createUserStore } from "./persisted";
import { createQueue } from "./queue";
import { withdrawTakeoffLimit } from "./useHandoff";
import { signedInUser } from "./useSession";

type RecordsState = RecordListing & { status: "loading" | "ready" | "failed" };

const NOT_LOADED: RecordsState = { status: "loading", summaries: [], unreadable: [] };

/** Read on first use, not at start: screens take it through `useRecordRows`. */
export const useRecords = create<RecordsState>()(() => NOT_LOADED);

const ledgerSchema = z.object({
	/** Of the list of shared records, once every one of them is on the device. */
	sharedEtag: z.string().nullable(),
	/** Shared records that the user has deleted, until the server knows. */
	dismissed: z.array(idSchema),
	/**
	 * So that what a deleted sheet superseded stays so: by sheet, the highest final edition deleted, and by
	 * `editionKey`, the most last-minute changes that a deleted copy had.
	 */
	deletedEditions: z.record(z.string(), z.int()),
});

export const useRecordLedger = createUserStore<z.infer<typeof ledgerSchema>>({
	name: "record-ledger",
	format: 1,
	schema: ledgerSchema,
	initial: { sharedEtag: null, dismissed: [], deletedEditions: {} },
});

const inTurn = createQueue();

/** Waits for any save under way, and empties the list for the next user. */
export const forgetRecords = () => inTurn(async () => useRecords.setState(NOT_LOADED));

async function list(userId: string): Promise<void> {
	if (useRecords.getState().status === "ready") return;
	useRecords.setState({ status: "ready", ...(await listRecords(userId)) });
}

export async function loadRecords(): Promise<void> {
	const userId = signedInUser().id;
	await inTurn(() => list(userId)).catch(() => useRecords.setState({ status: "failed" }));
}

function replaceRow(id: string, rows: RecordSummary[]): void {
	useRecords.setState(({ summaries, unreadable }) => ({
		summaries: [...summaries.filter((summary) => summary.id !== id), ...rows],
		unreadable: unreadable.filter((entry) => entry.id !== id),
	}));
}

const keep = async (userId: string, kept: KeptRecord) => replaceRow(kept.record.id, [await writeRecord(userId, kept)]);

/** Rejects if it is not safely on the device. A record with the same id is replaced. */
export async function saveRecord(record: SavedRecord): Promise<void> {
	const userId = signedInUser().id;
	await inTurn(() => keep(userId, { record, senderName: null }));
}

/** Rejects if the record is still there. A shared one stays gone, also when it is deleted offline. */
export async function removeRecord(id: string): Promise<void> {
	const userId = signedInUser().id;
	await inTurn(async () => {
		await list(userId);
		const summary = useRecords.getState().summaries.find((each) => each.id === id);
		const ledger = useRecordLedger.getState();
		// An unreadable record may have been a shared one.
		if (summary?.senderName !== null) await useRecordLedger.commit({ ...ledger, dismissed: [...ledger.dismissed, id] });
		withdrawTakeoffLimit(id);
		await deleteRecord(userId, id);
		if (summary?.kind === "loadsheet" && summary.status === "final") noteDeletedSheet(summary);
		replaceRow(id, []);
	});
}

type SheetSummary = Extract<RecordSummary, { kind: "loadsheet" }>;

export const editionKey = ({ sheetId, edition }: SheetSummary) => `${sheetId}/${edition}`;

function noteDeletedSheet(deleted: SheetSummary): void {
	const { sheetId, edition, changes } = deleted;
	const copies = useRecords
		.getState()
		.summaries.filter((each) => each.kind === "loadsheet")
		.filter((each) => each.sheetId === sheetId);
	if (copies.some((each) => each.edition < edition)) noteHighest(sheetId, edition);
	if (copies.some((each) => each.edition === edition && each.changes < changes))
		noteHighest(editionKey(deleted), changes);
}

function noteHighest(key: string, count: number): void {
	useRecordLedger.setState(({ deletedEditions }) => ({
		deletedEditions: { ...deletedEditions, [key]: Math.max(count, deletedEditions[key] ?? 0) },
	}));
}

/** Tells the server which shared records were deleted here, then fetches the new ones. */
export async function exchangeShared(userId: string, signal: AbortSignal): Promise<void> {
	for (const id of useRecordLedger.getState().dismissed) {
		const outcome = await crewApi.dismissShared(id, signal);
		if (outcome.status !== "refused" || outcome.code !== "NOT_FOUND") demand(outcome);
		await inTurn(async () => {
			// The app may have been killed between noting the deletion and making it.
			await deleteRecord(userId, id);
			replaceRow(id, []);
			useRecordLedger.setState(({ dismissed }) => ({ dismissed: dismissed.filter((each) => each !== id) }));
		});
	}
	const { value: entries, etag } = demand(await crewApi.fetchShared(useRecordLedger.getState().sharedEtag, signal));
	if (entries) await inTurn(() => receive(userId, entries, etag));
}

async function receive(userId: string, entries: unknown[], sharedEtag: string | null): Promise<void> {
	const known = new Set([...(await listRecordIds(userId)), ...useRecordLedger.getState().dismissed]);
	const readable = entries.flatMap((entry) => sharedRecordSchema.safeParse(entry).data ?? []);
	for (const { record, senderName } of readable) {
		if (!known.has(record.id)) await keep(userId, { record, senderName });
	}
	if (readable.length < entries.length) throw new Failure("unreadable");
	useRecordLedger.setState({ sharedEtag });
}
