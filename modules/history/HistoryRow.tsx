import { router } from "expo-router";

import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { StandingBadge } from "@/components/cockpit/Standing";
import type { RecordSummary } from "@/contract/records/summary";
import { formatUtcDateTime } from "@/formats/utc";
import { describeRecord } from "@/hooks/flight/describe";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

const words = text.history;

const ICONS = { loadsheet: "scale-outline", takeoff: "trending-up-outline", landing: "trending-down-outline" } as const;

type Deletable = { onDelete: (id: string) => void };

/** What tells one calculation for a runway from the next. */
function conditionsOf(record: RecordSummary): string[] {
	if (record.kind === "loadsheet") return [];
	const { conditions, contaminants } = text.performance;
	const surface = { ...conditions, ...contaminants }[record.surface];
	return record.kind === "landing" && record.isDispatch ? [surface, words.dispatch] : [surface];
}

export function HistoryRow({ record, onDelete }: Deletable & { record: RecordSummary }) {
	const standing = useSummaryStanding(record);
	const title = describeRecord(record, useUnits());
	return (
		<ListRow
			icon={ICONS[record.kind]}
			title={title}
			detail={[record.registration, ...conditionsOf(record), formatUtcDateTime(record.at)].join(" · ")}
			badges={
				<>
					{record.senderName !== null && <Badge signal="accent" label={words.from(record.senderName)} />}
					<StandingBadge standing={standing} />
				</>
			}
			actions={<DeleteButton id={record.id} name={title} onDelete={onDelete} />}
			onPress={() => router.push(`/${record.kind}/${record.id}`)}
		>
			{standing.lines.length > 0 && (
				<Text look="small" tone={standing.signal}>
					{standing.lines.join(" ")}
				</Text>
			)}
		</ListRow>
	);
}

/** A record from a later version cannot be deleted here: that version still has a use for it. */
export function UnreadableRow({ id, status, onDelete }: Deletable & { id: string; status: "damaged" | "newer" }) {
	const { title, hint } = text.cockpit.record[status];
	const actions = status === "damaged" && <DeleteButton id={id} name={title} onDelete={onDelete} />;
	return <ListRow icon="alert-circle-outline" title={title} detail={hint} actions={actions} />;
}

function DeleteButton({ id, name, onDelete }: Deletable & { id: string; name: string }) {
	return <IconButton icon="trash-outline" tone="muted" label={words.delete(name)} onPress={() => onDelete(id)} />;
}
