import { useState } from "react";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { SearchField } from "@/components/SearchField";
import { SearchList } from "@/components/SearchList";
import { DeleteRecordDialog } from "@/components/cockpit/DeleteRecordDialog";
import { type RecordRow, useRecordRows } from "@/hooks/useRecordRows";
import { useSearch } from "@/hooks/useSearch";
import { text } from "@/i18n";
import { loadRecords } from "@/store/useRecords";

import { type Deletion, HistoryRow, rowTitle, UnreadableRow } from "./HistoryRow";

const words = text.history;

const FILTERS = (["all", "loadsheet", "takeoff", "landing"] as const).map((value) => ({
	value,
	label: words.filters[value],
}));

const describe = (row: RecordRow) =>
	`${rowTitle(row)} ${row.registration} ${row.flight ? text.common.flight(row.flight) : ""}`;

export function HistoryScreen() {
	const { status, rows, unreadable } = useRecordRows();
	const [kind, setKind] = useState<(typeof FILTERS)[number]["value"]>("all");
	const [query, setQuery] = useState("");
	const found = useSearch(rows, describe, query);
	const [deleting, setDeleting] = useState<Deletion | null>(null);

	if (status === "loading") return <Spinner />;
	if (status === "failed") {
		return (
			<EmptyState icon="alert-circle-outline" title={words.failed}>
				<Button label={text.common.tryAgain} onPress={loadRecords} />
			</EmptyState>
		);
	}
	if (rows.length + unreadable.length === 0) return <EmptyState icon="time-outline" {...words.empty} />;

	return (
		<>
			<SearchList
				toolbar={
					<>
						<SearchField label={words.search} value={query} onChange={setQuery} />
						<ChipChoice label={words.filter} options={FILTERS} value={kind} onChange={setKind} />
					</>
				}
				sought={`${kind} ${query}`}
				found={kind === "all" ? found : found.filter((row) => row.kind === kind)}
				row={(item) => <HistoryRow row={item} onDelete={setDeleting} />}
				header={
					<>
						{unreadable.map((entry) => (
							<UnreadableRow key={entry.id} {...entry} onDelete={setDeleting} />
						))}
					</>
				}
			/>
			{deleting && <DeleteRecordDialog {...deleting} onClose={() => setDeleting(null)} />}
		</>
	);
}
