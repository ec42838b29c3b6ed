import { text } from "@/i18n";
import { usePackage } from "@/store/usePackage";
import { useSync } from "@/store/useSync";

const words = text.sync.absence;

/** Why the user has no aircraft, or no such file, unless it is simply that none is published. */
export function useAbsence(of: "aircraft" | "file"): { title: string; hint: string } | null {
	const lacksFleet = usePackage(({ manifest }) => manifest?.operatorHasAircraft && manifest.user.fleetIds.length === 0);
	// Until a sync has installed all that the server offers, a missing file may simply not have arrived.
	const isWhole = usePackage(({ etag }) => etag !== null);
	const needsUpdate = useSync(({ state }) => state.status === "failed" && state.cause === "newerFormat");

	if (of === "aircraft" && lacksFleet) return words.noFleet;
	if (isWhole) return null;
	return needsUpdate ? words.needsUpdate : words.notDownloaded;
}
