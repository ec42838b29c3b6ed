import { useEffect, useMemo } from "react";

import type { RecordSummary } from "@/contract/records/summary";
import { editionKey, loadRecords, useRecordLedger, useRecords } from "@/store/useRecords";
import { useSession } from "@/store/useSession";

/** A loadsheet is superseded once a later edition of it has been finalised, or its own has had a further change. */
export type RecordRow = RecordSummary & { superseded: boolean };

function toRows(summaries: RecordSummary[], deletedEditions: Record<string, number>): RecordRow[] {
	const highest = new Map(Object.entries(deletedEditions));
	const highestOf = (key: string) => highest.get(key) ?? 0;
	for (const sheet of summaries) {
		if (sheet.kind !== "loadsheet" || sheet.status !== "final") continue;
		highest.set(sheet.sheetId, Math.max(sheet.edition, highestOf(sheet.sheetId)));
		highest.set(editionKey(sheet), Math.max(sheet.changes, highestOf(editionKey(sheet))));
	}
	const isSuperseded = (sheet: RecordSummary) =>
		sheet.kind === "loadsheet" &&
		(sheet.edition < highestOf(sheet.sheetId) || sheet.changes < highestOf(editionKey(sheet)));
	return summaries
		.map((summary) => ({ ...summary, superseded: isSuperseded(summary) }))
		.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}

/** The user's saved and received records, the latest first, and those that cannot be opened. */
export function useRecordRows() {
	const isSignedIn = useSession(({ session }) => session !== null);
	const { status, summaries, unreadable } = useRecords();
	const deletedEditions = useRecordLedger((ledger) => ledger.deletedEditions);
	useEffect(() => {
		if (isSignedIn && status === "loading") void loadRecords();
	}, [isSignedIn, status]);
	const rows = useMemo(() => toRows(summaries, deletedEditions), [deletedEditions, summaries]);
	return useMemo(() => ({ status, rows, unreadable }), [rows, status, unreadable]);
}
