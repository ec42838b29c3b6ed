import { useEffect } from "react";

import { onNetworkChange } from "@/services/device";
import { syncNow } from "@/store/sync";
import { useCockpit } from "@/store/useCockpit";
import { useDeferrals } from "@/store/useDeferrals";
import { useRecordLedger } from "@/store/useRecords";
import { useSession } from "@/store/useSession";

import { everyInterval } from "./useNow";

const SYNC_EVERY_MS = 3 * 60_000;

/** For the root layout: keeps the signed-in user in step with the server. */
export function useAutoSync(): void {
	const userId = useSession(({ session }) => session?.user.id);
	useEffect(() => {
		if (!userId) return;
		const sync = () => void syncNow();
		sync();
		const stops = [
			everyInterval(SYNC_EVERY_MS, sync),
			onNetworkChange(sync),
			useDeferrals.subscribe(({ changes }, before) => {
				if (changes.some((change) => change.state === "waiting" && !before.changes.includes(change))) sync();
			}),
			useRecordLedger.subscribe(({ dismissed }, before) => dismissed.length > before.dismissed.length && sync()),
			// A new flight needs its airports' weather.
			useCockpit.subscribe(({ flight }, before) => flight && flight !== before.flight && sync()),
		];
		return () => stops.forEach((stop) => stop());
	}, [userId]);
}
