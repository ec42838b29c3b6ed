import { useState } from "react";

import type { FailureCause } from "@/services/failure";
import { tryWeather, useWeather } from "@/store/useWeather";

export function useRefresh() {
	const reports = useWeather((weather) => weather.reports);
	const [underWay, setUnderWay] = useState(0);
	/** With the cache that it failed to renew. Any later fetch, such as a sync's, ends the failure. */
	const [failure, setFailure] = useState<{ cause: FailureCause; cache: typeof reports }>();

	async function refresh(icaos: string[]) {
		setUnderWay((count) => count + 1);
		const cause = await tryWeather(icaos);
		setFailure(cause ? { cause, cache: reports } : undefined);
		setUnderWay((count) => count - 1);
	}

	return { refresh, refreshing: underWay > 0, failedBy: failure?.cache === reports ? failure.cause : undefined };
}
