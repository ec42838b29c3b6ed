import { useState } from "react";

import { refreshWeather, useWeather } from "@/store/useWeather";

export function useRefresh() {
	const reports = useWeather((weather) => weather.reports);
	const [underWay, setUnderWay] = useState(0);
	/** The cache that a refresh failed to renew. Any later fetch, such as a sync's, ends the failure. */
	const [leftAsItWas, setLeftAsItWas] = useState<typeof reports>();

	async function refresh(icaos: string[]) {
		setUnderWay((count) => count + 1);
		if (!(await refreshWeather(icaos))) setLeftAsItWas(reports);
		setUnderWay((count) => count - 1);
	}

	return { refresh, refreshing: underWay > 0, failed: leftAsItWas === reports };
}
