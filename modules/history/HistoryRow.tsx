import { router } from "expo-router";

import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { formatQuantity } from "@/formats/figures";
import { formatUtcDateTime } from "@/formats/utc";
import type { RecordRow } from "@/hooks/useRecordRows";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

const words = text.history;

const ICONS = { loadsheet: "scale-outline", takeoff: "trending-up-outline", landing: "trending-down-outline" } as const;

/** The record that the user has asked to delete. */
export type Deletion = { id: string; name: string };

type Deletable = { onDelete: (record: Deletion) => void };

export const rowTitle = (row: RecordRow) =>
	row.kind === "loadsheet" ? words.loadsheet(row.edition) : words[row.kind](row.airport, row.runway);

export function HistoryRow({ row, onDelete }: Deletable & { row: RecordRow }) {
	const { mass } = useUnits();
	const title = `${rowTitle(row)} · ${formatQuantity(row.weightKg, mass, "up")}`;
	const detail = [row.registration, row.flight && text.common.flight(row.flight), formatUtcDateTime(row.createdAt)];
	return (
		<ListRow
			icon={ICONS[row.kind]}
			title={title}
			detail={detail.filter(Boolean).join(" · ")}
			badges={
				<>
					{row.senderName !== null && <Badge signal="accent" label={words.from(row.senderName)} />}
					{row.superseded && <Badge signal="caution" label={words.superseded} />}
					{!row.valid && <Badge signal="danger" label={words.invalid} />}
				</>
			}
			actions={<DeleteButton id={row.id} name={title} onDelete={onDelete} />}
			onPress={() => router.push(`/${row.kind}/${row.id}`)}
		/>
	);
}

/** A record from a later version cannot be deleted here: that version still has a use for it. */
export function UnreadableRow({ id, status, onDelete }: Deletable & { id: string; status: "damaged" | "newer" }) {
	const { title, hint } = text.cockpit.record[status];
	const actions = status === "damaged" && <DeleteButton id={id} name={title} onDelete={onDelete} />;
	return <ListRow icon="alert-circle-outline" title={title} detail={hint} actions={actions} />;
}

function DeleteButton({ id, name, onDelete }: Deletion & Deletable) {
	return (
		<IconButton icon="trash-outline" tone="muted" label={words.delete(name)} onPress={() => onDelete({ id, name })} />
	);
}
