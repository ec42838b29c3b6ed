import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { DownloadProgress } from "@/components/cockpit/DownloadProgress";
import { formatUtcDate, formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";
import { syncNow } from "@/store/sync";
import { useSession } from "@/store/useSession";
import { type SyncState, useLastSync, useSync } from "@/store/useSync";

const words = text.sync;

function headline(state: SyncState, expiresAt: string): string {
	if (state.status === "offline") return words.validUntil(formatUtcDate(expiresAt));
	if (state.status === "failed") return words.causes[state.cause];
	return words.states[state.status];
}

export function SyncCard() {
	const state = useSync((sync) => sync.state);
	const succeededAt = useLastSync((last) => last.succeededAt);
	const session = useSession((current) => current.session);
	if (!session) return null;
	const signal = state.status === "failed" ? "caution" : undefined;
	const progress = state.status === "syncing" && state.progress;
	return (
		<Card title={words.title} signal={signal} action={<Button kind="link" label={words.now} onPress={syncNow} />}>
			{progress ? (
				<DownloadProgress progress={progress} />
			) : (
				<Text look="strong" tone={signal}>
					{headline(state, session.expiresAt)}
				</Text>
			)}
			{state.status === "failed" && <Text look="small">{words.keptPrevious(state.fileTitle)}</Text>}
			<Text look="small" tone="muted">
				{succeededAt ? words.last(formatUtcDateTime(succeededAt)) : words.never}
			</Text>
			<Text look="small" tone="muted">{`${session.operator.name} · ${session.user.username}`}</Text>
		</Card>
	);
}
