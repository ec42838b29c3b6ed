import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { RecordKind, RecordOf, SavedRecord } from "@/contract/records";
import { formatUtcDateTime } from "@/formats/utc";
import { useOutdated, useRecord } from "@/hooks/useRecord";
import { text } from "@/i18n";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { EmptyState, Spinner } from "../EmptyState";
import { Column, Row } from "../Layout";
import { Page } from "../Page";
import { Text } from "../Text";
import { goBack } from "../go-back";

import { DeleteRecordDialog } from "./DeleteRecordDialog";
import { DuplicateButton } from "./DuplicateButton";
import { ShareButton } from "./ShareButton";

const words = text.cockpit.record;

type Props<Kind extends RecordKind> = {
	kind: Kind;
	/** Fills the module's form from the record and opens it. The record's aircraft has just been selected. */
	onDuplicate: (record: RecordOf<Kind>) => void;
	/** Buttons of the module's own. */
	actions?: (record: RecordOf<Kind>, superseded: boolean) => ReactNode;
	children: (record: RecordOf<Kind>, superseded: boolean) => ReactNode;
};

/** The screen of an `[id]` route: a saved record, read-only, with whose it is and whether it still holds. */
export function RecordPage<Kind extends RecordKind>({ kind, onDuplicate, actions, children }: Props<Kind>) {
	const state = useRecord(useLocalSearchParams<{ id: string }>().id, kind);
	const [deleting, setDeleting] = useState(false);
	if (state.status === "loading") return <Spinner />;
	if (state.status !== "ready") return <EmptyState icon="document-outline" {...words[state.status]} />;

	const { record, senderName, superseded } = state;
	const saved: SavedRecord = record;
	const name = [text.common.aircraft(saved.aircraft), saved.flight && text.common.flight(saved.flight)]
		.filter(Boolean)
		.join(" · ");
	return (
		<Page wide>
			<Row wrap spread>
				<Column gap="hair" style={YIELDING}>
					<Text look="heading">{name}</Text>
					<Text look="small" tone="muted">
						{words.byline(senderName, saved.username, formatUtcDateTime(saved.createdAt))}
					</Text>
					<Text look="small" tone="muted">
						{words.versions(saved.database.version, saved.appVersion)}
					</Text>
				</Column>
				<Row wrap style={YIELDING}>
					<Button kind="danger" icon="trash-outline" label={text.common.delete} onPress={() => setDeleting(true)} />
					{actions?.(record, superseded)}
					{senderName === null && !superseded && <ShareButton record={saved} />}
					<DuplicateButton record={saved} onDuplicate={() => onDuplicate(record)} />
				</Row>
			</Row>
			{superseded && <Banner signal="danger" {...words.superseded} />}
			<OutdatedBanners record={saved} />
			{children(record, superseded)}
			{deleting && (
				<DeleteRecordDialog id={saved.id} name={name} onClose={() => setDeleting(false)} onDeleted={goBack} />
			)}
		</Page>
	);
}

function OutdatedBanners({ record }: { record: SavedRecord }) {
	const outdated = useOutdated(record);
	return (
		<>
			{outdated.database && <Banner signal="caution" {...words.oldDatabase} />}
			{outdated.deferrals && <Banner signal="caution" {...words.oldDeferrals} />}
		</>
	);
}

const YIELDING = { flexShrink: 1 };
