import { useDeferredValue, useState } from "react";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { EmptyState, Loading } from "@/components/EmptyState";
import { byPosition, ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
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
	const settledQuery = useDeferredValue(query);
	const found = useSearch(rows, describe, settledQuery);
	const [deleting, setDeleting] = useState<Deletion | null>(null);

	if (status === "loading") return <Loading />;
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
			<ListPage
				toolbar={
					<>
						<SearchField label={words.search} value={query} onChange={setQuery} />
						<ChipChoice label={words.filter} options={FILTERS} value={kind} onChange={setKind} />
					</>
				}
				topOn={`${kind} ${settledQuery}`}
				data={kind === "all" ? found : found.filter((row) => row.kind === kind)}
				keyExtractor={byPosition}
				renderItem={({ item }) => <HistoryRow row={item} onDelete={setDeleting} />}
				ListHeaderComponent={
					<>
						{unreadable.map((entry) => (
							<UnreadableRow key={entry.id} {...entry} onDelete={setDeleting} />
						))}
					</>
				}
				ListEmptyComponent={<EmptyState icon="search-outline" title={text.common.noMatch} />}
			/>
			{deleting && <DeleteRecordDialog {...deleting} onClose={() => setDeleting(null)} />}
		</>
	);
}
