import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { LoggedEntry } from "@/contract/log-search";
import { formatUtcDate, formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";

const words = text.admin.log;

type Line = [name: string, value: string];

const isNested = (value: unknown): value is object => typeof value === "object" && value !== null;

/** Each figure under the name that its app gave it, since an entry may come from any version. */
function linesOf(value: unknown, path: string[] = []): Line[] {
	if (!isNested(value)) return [[path.join("."), String(value ?? words.nothing)]];
	if (Array.isArray(value) && !value.some(isNested)) return [[path.join("."), value.join(", ") || words.nothing]];
	return Object.entries(value).flatMap(([key, inner]) => linesOf(inner, [...path, key]));
}

function headerOf({ flight, database, ...entry }: LoggedEntry): Line[] {
	const { facts } = words;
	return [
		[words.events[entry.event], formatUtcDateTime(entry.at)],
		[facts.user, entry.username],
		[facts.aircraft, text.common.aircraft(entry.aircraft)],
		[facts.flight, flight ? `${text.common.flight(flight)} · ${formatUtcDate(flight.date)}` : words.nothing],
		[facts.database, database.version],
		[facts.checksum, database.checksum],
		[facts.app, entry.appVersion],
		[facts.sentBy, entry.sentBy],
		[facts.received, formatUtcDateTime(entry.receivedAt)],
	];
}

export function EntryDialog({ entry, onClose }: { entry: LoggedEntry; onClose: () => void }) {
	return (
		<Dialog
			title={words.title(entry.kind, entry.aircraft.registration, null)}
			onClose={onClose}
			actions={<Button kind="primary" label={text.common.done} onPress={onClose} />}
		>
			<Lines title={words.entry} lines={headerOf(entry)} />
			<Lines title={words.input} lines={linesOf(entry.input)} />
			<Lines title={words.answer} lines={linesOf(entry.answer)} />
		</Dialog>
	);
}

function Lines({ title, lines }: { title: string; lines: Line[] }) {
	return (
		<Column gap="hair">
			<Text look="eyebrow" role="heading" aria-level={3}>
				{title}
			</Text>
			{lines.map(([name, value], index) => (
				<Row key={index} align="top">
					<Text look="small" tone="muted" style={styles.half}>
						{name}
					</Text>
					<Text look="small" selectable style={styles.half}>
						{value}
					</Text>
				</Row>
			))}
		</Column>
	);
}

const styles = StyleSheet.create({ half: { flex: 1, minWidth: 0 } });
