import { useDeferredValue, useState } from "react";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { EmptyState, Loading } from "@/components/EmptyState";
import { ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
import { matcher, searchable } from "@/formats/search";
import { type RecordRow, useRecordRows } from "@/hooks/useRecordRows";
import { text } from "@/i18n";
import { loadRecords } from "@/store/useRecords";

import { HistoryRow, rowTitle, UnreadableRow } from "./HistoryRow";

const words = text.history;

const FILTERS = (["all", "loadsheet", "takeoff", "landing"] as const).map((value) => ({
	value,
	label: words.filters[value],
}));

export function HistoryScreen() {
	const { status, rows, unreadable } = useRecordRows();
	const [kind, setKind] = useState<(typeof FILTERS)[number]["value"]>("all");
	const [query, setQuery] = useState("");
	const settledQuery = useDeferredValue(query);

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
		<ListPage
			toolbar={
				<>
					<SearchField label={words.search} value={query} onChange={setQuery} />
					<ChipChoice label={words.filter} options={FILTERS} value={kind} onChange={setKind} />
				</>
			}
			topOn={`${kind} ${settledQuery}`}
			data={narrow(rows, kind, settledQuery)}
			renderItem={({ item }) => <HistoryRow row={item} />}
			ListHeaderComponent={
				<>
					{unreadable.map((entry) => (
						<UnreadableRow key={entry.id} {...entry} />
					))}
				</>
			}
			ListEmptyComponent={<EmptyState icon="search-outline" title={text.common.noMatch} />}
		/>
	);
}

function narrow(rows: RecordRow[], kind: string, query: string): RecordRow[] {
	const ofKind = rows.filter((row) => kind === "all" || row.kind === kind);
	if (query === "") return ofKind;
	const matches = matcher(query);
	return ofKind.filter((row) =>
		matches(searchable(`${rowTitle(row)} ${row.registration} ${row.flight ? text.common.flight(row.flight) : ""}`)),
	);
}
