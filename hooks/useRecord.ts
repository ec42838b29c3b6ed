import { useEffect, useState } from "react";

import type { RecordKind, RecordOf, SavedRecord } from "@/contract/records";
import { readRecord, type ReadRecord } from "@/services/record-files";
import { useRecords } from "@/store/useRecords";
import { useSession } from "@/store/useSession";

import { useSummary } from "./flight/useLeg";

type RecordState<Kind extends RecordKind> =
	/** `newer` was saved by a later version of the app. */
	| { status: "loading" | "missing" | "damaged" | "newer" }
	| { status: "ready"; record: RecordOf<Kind>; senderName: string | null };

const isOfKind = <Kind extends RecordKind>(record: SavedRecord, kind: Kind): record is RecordOf<Kind> =>
	record.kind === kind;

/** One saved record, exactly as it was saved. One of another kind counts as missing. */
export function useRecord<Kind extends RecordKind>(id: string | undefined, kind: Kind): RecordState<Kind> {
	const userId = useSession(({ session }) => session?.user.id);
	// The id may come from a link, and becomes part of a path only if it is listed.
	const summary = useSummary(id);
	const fault = useRecords(({ unreadable }) => unreadable.find((each) => each.id === id)?.status);
	const [opened, setOpened] = useState<{ id: string; read: ReadRecord }>();

	useEffect(() => {
		if (!userId || !summary) return;
		let isWanted = true;
		void readRecord(userId, summary.id).then((read) => isWanted && setOpened({ id: summary.id, read }));
		return () => {
			isWanted = false;
		};
	}, [summary, userId]);

	if (!summary) return { status: fault ?? "missing" };
	if (opened?.id !== summary.id) return { status: "loading" };
	if (opened.read.status !== "ready") return opened.read;
	const { record, senderName } = opened.read.value;
	return isOfKind(record, kind) ? { status: "ready", record, senderName } : { status: "missing" };
}
