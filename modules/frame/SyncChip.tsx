import { IconButton } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { text } from "@/i18n";
import { syncNow } from "@/store/sync";
import { useSync } from "@/store/useSync";

const LOOKS = {
	idle: { icon: "cloud-done-outline", tone: "text" },
	syncing: { icon: "sync-outline", tone: "accent" },
	offline: { icon: "cloud-offline-outline", tone: "text" },
	failed: { icon: "warning-outline", tone: "caution" },
} as const;

/** Shows the sync state, and syncs when tapped. */
export function SyncChip({ iconOnly }: { iconOnly: boolean }) {
	const status = useSync(({ state }) => state.status);
	const needsUpdate = useSync(({ state }) => state.status === "failed" && state.cause === "newerFormat");
	const name = needsUpdate ? text.sync.needsUpdate : text.sync.states[status];
	const label = text.frame.syncChip(name);
	return iconOnly ? (
		<IconButton {...LOOKS[status]} label={label} onPress={syncNow} />
	) : (
		<Chip {...LOOKS[status]} label={name} aria-label={label} onPress={syncNow} />
	);
}
