import { useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { DateField } from "@/components/DateField";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { ListPage } from "@/components/Page";
import { GAP } from "@/constants/metrics";
import type { LogFilter, LoggedEntry } from "@/contract/log-search";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { DownloadButton } from "../DownloadButton";
import { FailureBanner } from "../FailureBanner";
import type { SectionProps } from "../useOperatorData";

import { EntryDialog } from "./EntryDialog";
import { useLogSearch } from "./useLogSearch";

const words = text.admin.log;

/** An empty field is left out, and so matches everything. */
function withField(filter: LogFilter, name: keyof LogFilter, value: string): LogFilter {
	const { [name]: _, ...others } = filter;
	return value.trim() ? { ...others, [name]: value } : others;
}

const exportFrom = (filter: LogFilter) => adminApi.exportLog(filter, words.fileName(new Date()));

export function LogSection({ toolbar, isOffline }: SectionProps) {
	const [filter, setFilter] = useState<LogFilter>({});
	const [opened, setOpened] = useState<LoggedEntry>();
	const { page, failure, isFetchingMore, showMore } = useLogSearch(filter, isOffline);
	const isFiltered = Object.keys(filter).length > 0;

	const field = (name: keyof LogFilter) => ({
		label: words.filters[name],
		value: filter[name] ?? "",
		onChange: (value: string) => setFilter((before) => withField(before, name, value)),
		style: styles.field,
	});

	const empty = <EmptyState icon="file-tray-outline" title={isFiltered ? text.common.noMatch : words.none} />;
	return (
		<>
			<ListPage
				toolbar={
					<>
						{toolbar}
						<Row wrap align="top">
							<DateField {...field("from")} style={styles.day} />
							<DateField {...field("to")} style={styles.day} />
							<Field {...field("registration")} keypad="code" />
							<Field {...field("flight")} keypad="code" />
							<Field {...field("user")} />
						</Row>
						<Row spread align="top" style={styles.actions}>
							<Button
								kind="link"
								label={text.common.clearSearch}
								disabled={!isFiltered}
								onPress={() => setFilter({})}
							/>
							<DownloadButton label={words.export} disabled={isOffline} download={() => exportFrom(filter)} />
						</Row>
						{!isOffline && <FailureBanner failure={failure} />}
					</>
				}
				topOn={JSON.stringify(filter)}
				data={page?.entries}
				renderItem={({ item }) => (
					<ListRow
						title={words.title(item.kind, item.aircraft.registration, item.flight && text.common.flight(item.flight))}
						detail={`${formatUtcDateTime(item.at)} · ${item.username}`}
						badges={<Badge label={words.events[item.event]} />}
						onPress={() => setOpened(item)}
					/>
				)}
				ListEmptyComponent={page ? empty : failure || isOffline ? null : <Spinner />}
				ListFooterComponent={page?.next ? <Button label={words.more} busy={isFetchingMore} onPress={showMore} /> : null}
			/>
			{opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
		</>
	);
}

const styles = StyleSheet.create({
	field: { flexGrow: 1, flexBasis: 120 },
	day: { flexGrow: 1, flexBasis: 160 },
	actions: { marginTop: GAP.tight },
});
