import { useState } from "react";

import { ChipChoice } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { SearchField } from "@/components/SearchField";
import { SearchList } from "@/components/SearchList";
import { Text } from "@/components/Text";
import { DeleteRecordDialog } from "@/components/cockpit/DeleteRecordDialog";
import { GAP } from "@/constants/metrics";
import { useSearch } from "@/hooks/useSearch";
import { text } from "@/i18n";
import { useFlights } from "@/store/flights/files";
import { useRecords } from "@/store/useRecords";

import { HistoryRow, UnreadableRow } from "./HistoryRow";
import { describeEntry, groupByFlight, joinDates } from "./groups";

const words = text.history;

const FILTERS = (["all", "loadsheet", "takeoff", "landing"] as const).map((value) => ({
	value,
	label: words.filters[value],
}));

function useEntries() {
	const summaries = useRecords((records) => records.summaries);
	const flights = useFlights((state) => state.flights);
	return groupByFlight(summaries, flights);
}

export function HistoryScreen() {
	const entries = useEntries();
	const unreadable = useRecords((records) => records.unreadable);
	const [kind, setKind] = useState<(typeof FILTERS)[number]["value"]>("all");
	const [query, setQuery] = useState("");
	const found = useSearch(entries, describeEntry, joinDates(query)).filter(
		({ record }) => kind === "all" || record.kind === kind,
	);
	const [deletingId, setDeletingId] = useState<string>();
	if (entries.length + unreadable.length === 0) return <EmptyState icon="time-outline" {...words.empty} />;

	const rows = found.map(({ record, heading }, at) => ({
		record,
		heading: heading !== found[at - 1]?.heading && heading,
	}));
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
				found={rows}
				row={({ record, heading }) => (
					<Column>
						{heading && (
							<Text look="heading" role="heading" aria-level={2} style={HEADING}>
								{heading}
							</Text>
						)}
						<HistoryRow record={record} onDelete={setDeletingId} />
					</Column>
				)}
				header={
					unreadable.length > 0 &&
					unreadable.map((entry) => <UnreadableRow key={entry.id} {...entry} onDelete={setDeletingId} />)
				}
			/>
			{deletingId && <DeleteRecordDialog id={deletingId} onClose={() => setDeletingId(undefined)} />}
		</>
	);
}

const HEADING = { marginTop: GAP.close };
