import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { RecordKind, RecordOf, SavedRecord } from "@/contract/records";
import { formatUtcDateTime } from "@/formats/utc";
import { describeFlight } from "@/hooks/flight/describe";
import { useStanding } from "@/hooks/flight/useStanding";
import { useRecord } from "@/hooks/useRecord";
import { text } from "@/i18n";

import { Button } from "../Button";
import { EmptyState, Spinner } from "../EmptyState";
import { Column, Row } from "../Layout";
import { Page } from "../Page";
import { Text } from "../Text";
import { goBack } from "../go-back";

import { DeleteRecordDialog } from "./DeleteRecordDialog";
import { DuplicateButton } from "./DuplicateButton";
import { ShareButton } from "./ShareButton";
import { StandingBanner } from "./Standing";

const words = text.cockpit.record;

type Props<Kind extends RecordKind> = {
	kind: Kind;
	/** Fills the module's form from the record and opens it. The record's aircraft has just been selected. */
	onDuplicate: (record: RecordOf<Kind>) => void;
	/** Buttons of the module's own. */
	actions?: (record: RecordOf<Kind>) => ReactNode;
	children: (record: RecordOf<Kind>) => ReactNode;
};

/** The screen of an `[id]` route: a saved record, read-only, with whose it is and whether it still holds. */
export function RecordPage<Kind extends RecordKind>(props: Props<Kind>) {
	const state = useRecord(useLocalSearchParams<{ id: string }>().id, props.kind);
	if (state.status === "loading") return <Spinner />;
	if (state.status !== "ready") return <EmptyState icon="document-outline" {...words[state.status]} />;
	return <Opened {...props} record={state.record} senderName={state.senderName} />;
}

type OpenedProps<Kind extends RecordKind> = Props<Kind> & { record: RecordOf<Kind>; senderName: string | null };

function Opened<Kind extends RecordKind>({ record, senderName, onDuplicate, actions, children }: OpenedProps<Kind>) {
	const saved: SavedRecord = record;
	const standing = useStanding(saved);
	const [deleting, setDeleting] = useState(false);
	const { flight, acceptance } = standing;
	const aircraft = [text.common.aircraft(saved.aircraft), saved.database.variant].filter(Boolean).join(" ");
	return (
		<Page wide>
			<Row wrap spread>
				<Column gap="hair" style={YIELDING}>
					<Text look="heading">{flight ? `${aircraft} · ${describeFlight(flight)}` : aircraft}</Text>
					<Text look="small" tone="muted">
						{words.byline(senderName, saved.username, formatUtcDateTime(saved.createdAt))}
					</Text>
					<Text look="small" tone="muted">
						{words.versions(saved.database.version, saved.appVersion)}
					</Text>
					{acceptance && (
						<Text look="smallStrong">
							{text.cockpit.signing.accepted(acceptance.name, formatUtcDateTime(acceptance.at))}
						</Text>
					)}
				</Column>
				<Row wrap style={YIELDING}>
					<Button kind="danger" icon="trash-outline" label={text.common.delete} onPress={() => setDeleting(true)} />
					{actions?.(record)}
					<ShareButton record={saved} />
					<DuplicateButton record={saved} onDuplicate={() => onDuplicate(record)} />
				</Row>
			</Row>
			<StandingBanner standing={standing} />
			{children(record)}
			{deleting && <DeleteRecordDialog id={saved.id} onClose={() => setDeleting(false)} onDeleted={goBack} />}
		</Page>
	);
}

const YIELDING = { flexShrink: 1 };
