import { router } from "expo-router";

import { useAbsence } from "@/hooks/useAbsence";
import { useFleetAircraft } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { syncNow } from "@/store/sync";

import { Button } from "../Button";
import { EmptyState, Spinner } from "../EmptyState";

const words = text.cockpit;

type Props = { status: "loading" | "noAircraft" | "missing" | "damaged"; /** What is missing. */ hint?: string };

/** Stands in for a module's content, and says why it is not there. */
export function Unavailable({ status, hint }: Props) {
	const hasAircraft = useFleetAircraft().length > 0;
	const absence = useAbsence(status === "noAircraft" ? "aircraft" : "file");

	if (status === "loading") return <Spinner />;
	if (status === "noAircraft" && hasAircraft) {
		return (
			<EmptyState icon="airplane-outline" {...words.noAircraft}>
				<Button kind="primary" label={words.chooseAircraft} onPress={() => router.navigate("/aircraft")} />
			</EmptyState>
		);
	}
	const nothingPublished = {
		title: text.common.nothingPublished,
		hint: status === "noAircraft" ? words.noFleetAircraft : hint,
	};
	const reason = status === "damaged" ? words.damaged : (absence ?? nothingPublished);
	return (
		<EmptyState icon={status === "damaged" ? "alert-circle-outline" : "file-tray-outline"} {...reason}>
			<Button icon="sync-outline" label={text.sync.now} onPress={syncNow} />
		</EmptyState>
	);
}
