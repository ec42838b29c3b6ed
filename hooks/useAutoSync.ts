import { useEffect } from "react";

import { onNetworkChange } from "@/services/device";
import { onUrgentMessage } from "@/store/outbox";
import { syncNow } from "@/store/sync";
import { useCockpit } from "@/store/useCockpit";
import { useSession } from "@/store/useSession";
import { useSync } from "@/store/useSync";

import { everyInterval } from "./useNow";

const SYNC_EVERY_MS = 3 * 60_000;

/** For the root layout: keeps the signed-in user in step with the server, and a locked session with the clock. */
export function useAutoSync(): void {
	const subject = useSession(({ session, ended }) => session?.user.id ?? ended === "locked");
	useEffect(() => {
		if (!subject) return;
		const sync = () => void syncNow();
		sync();
		const stops = [
			everyInterval(SYNC_EVERY_MS, sync),
			onNetworkChange(sync),
			onUrgentMessage(sync),
			// Some other request has failed, or has got through again, so the header may no longer be right.
			useSync.subscribe(
				({ online, state }, before) => online !== before.online && state.status !== "syncing" && sync(),
			),
			// A new flight needs its airports' weather.
			useCockpit.subscribe(({ flight }, before) => flight && flight !== before.flight && sync()),
		];
		return () => stops.forEach((stop) => stop());
	}, [subject]);
}
