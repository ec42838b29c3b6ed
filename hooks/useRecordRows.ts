import { useEffect, useMemo } from "react";

import type { RecordSummary } from "@/contract/records/summary";
import { loadRecords, useRecordLedger, useRecords } from "@/store/useRecords";
import { useSession } from "@/store/useSession";

/** A loadsheet is superseded once a later edition of it has been finalised, or its own has had a further change. */
export type RecordRow = RecordSummary & { superseded: boolean };

function toRows(summaries: RecordSummary[], deletedEditions: Record<string, number>): RecordRow[] {
	const latest = new Map(Object.entries(deletedEditions));
	for (const summary of summaries) {
		if (summary.kind !== "loadsheet" || summary.status !== "final") continue;
		latest.set(summary.sheetId, Math.max(summary.edition, latest.get(summary.sheetId) ?? 0));
	}
	const sheets = summaries.filter((summary) => summary.kind === "loadsheet");
	const mostChanges = new Map(
		sheets
			.sort((a, b) => a.changes - b.changes)
			.map(({ sheetId, edition, changes }) => [`${sheetId}/${edition}`, changes]),
	);
	const isSuperseded = ({ sheetId, edition, changes }: (typeof sheets)[number]) =>
		edition < (latest.get(sheetId) ?? 0) || changes < (mostChanges.get(`${sheetId}/${edition}`) ?? 0);
	return summaries
		.map((summary) => ({
			...summary,
			superseded: summary.kind === "loadsheet" && isSuperseded(summary),
		}))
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
