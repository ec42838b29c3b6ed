import { useEffect, useMemo, useState } from "react";

import { idSchema } from "@/contract/common";
import type { RecordKind, RecordOf, SavedRecord } from "@/contract/records";
import type { RecordHeader } from "@/contract/records/header";
import { readRecord, type ReadRecord } from "@/services/record-files";
import { usePackage } from "@/store/usePackage";
import { useSession } from "@/store/useSession";

import { useOpenDeferrals } from "./useOpenDeferrals";
import { useRecordRows } from "./useRecordRows";

export type RecordState<Kind extends RecordKind> =
	/** `newer` was saved by a later version of the app. */
	| { status: "loading" | "missing" | "damaged" | "newer" }
	| { status: "ready"; record: RecordOf<Kind>; senderName: string | null; superseded: boolean };

const isOfKind = <Kind extends RecordKind>(record: SavedRecord, kind: Kind): record is RecordOf<Kind> =>
	record.kind === kind;

/** One saved record, exactly as it was saved. One of another kind counts as missing. */
export function useRecord<Kind extends RecordKind>(id: string | undefined, kind: Kind): RecordState<Kind> {
	const userId = useSession(({ session }) => session?.user.id);
	const { status: listing, rows } = useRecordRows();
	const row = rows.find((each) => each.id === id);
	const [opened, setOpened] = useState<{ id: string; read: ReadRecord }>();
	// The id comes from a link, and becomes part of a path.
	const isId = idSchema.safeParse(id).success;

	// A new row means that the record was saved again, or deleted.
	useEffect(() => {
		if (!userId || !id || !isId) return;
		let isWanted = true;
		void readRecord(userId, id).then((read) => isWanted && setOpened({ id, read }));
		return () => {
			isWanted = false;
		};
	}, [id, isId, row, userId]);

	const superseded = row?.superseded ?? false;
	return useMemo(() => {
		if (!isId) return { status: "missing" };
		if (!opened || opened.id !== id || listing === "loading") return { status: "loading" };
		if (opened.read.status !== "ready") return opened.read;
		const { record, senderName } = opened.read.value;
		return isOfKind(record, kind) ? { status: "ready", record, senderName, superseded } : { status: "missing" };
	}, [id, isId, kind, listing, opened, superseded]);
}

const fingerprint = (items: { number: string; perfPenalty?: string }[]) =>
	items
		.map(({ number, perfPenalty }) => `${number}:${perfPenalty}`)
		.sort()
		.join();

/** Which of the things that a record was calculated on have changed for its aircraft since. */
export function useOutdated(record: RecordHeader | undefined): { database: boolean; deferrals: boolean } {
	const database = usePackage(({ manifest }) => {
		if (!record) return false;
		const aircraft = manifest?.aircraft.find(({ id }) => id === record.aircraft.id);
		return manifest?.files.find(({ id }) => id === aircraft?.perfDbId)?.checksum !== record.database.checksum;
	});
	const open = useOpenDeferrals(record?.aircraft.id);
	const current =
		open.status === "ready" ? open.value.map(({ item, melItemNumber }) => item ?? { number: melItemNumber }) : null;
	const deferrals = !!record && current !== null && fingerprint(current) !== fingerprint(record.deferrals);
	return useMemo(() => ({ database, deferrals }), [database, deferrals]);
}
