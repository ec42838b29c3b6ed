import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";

import type { Remarks } from "@/contract/records/remarks";
import { formatAge } from "@/formats/utc";
import { periodOf } from "@/formats/weather/in-force";
import { useFlight } from "@/hooks/useAircraft";
import { useNow } from "@/hooks/useNow";
import { useReportTime } from "@/hooks/useReportTime";
import { useOnline } from "@/store/useSync";
import { tryWeather, useWeather, weatherFreshness } from "@/store/useWeather";

import { latestMetar } from "../latest-metar";

const CLOCK_MS = 30_000;
const REFETCH_AFTER_MS = 10 * millisecondsInMinute;

/** An airport's METAR and notices, fetched when it is entered and kept up while there is a connection. */
export function useAirportReports(icao: string | undefined, magVarDeg: number | undefined) {
	const deviceNow = useNow(CLOCK_MS);
	const now = useReportTime(deviceNow);
	const report = useWeather(({ reports }) => (icao ? reports[icao] : undefined));
	const flightDate = useFlight()?.date;
	const online = useOnline();

	const round = Math.floor(deviceNow.getTime() / REFETCH_AFTER_MS);
	useEffect(() => {
		if (!icao || !online) return;
		const cached = useWeather.getState().reports[icao];
		if (!cached || Math.abs(Date.now() - Date.parse(cached.fetchedAt)) > REFETCH_AFTER_MS) void tryWeather([icao]);
	}, [icao, online, round]);

	const metar = latestMetar(report, magVarDeg);
	const isWhole = metar?.wind && metar.oatC !== undefined && metar.qnhHpa !== undefined;
	const notams = report?.notams ?? [];
	// A server that has nothing at all of an airport is not fed for it, which is not the same as no notices.
	const isFed = !!report && (report.metarRaw !== null || report.tafRaw !== null || notams.length > 0);
	const wereRead = notams.every(({ runways }) => runways);

	const unchecked: NonNullable<Remarks["unchecked"]> = [];
	if (!isFed || !wereRead || weatherFreshness(report.fetchedAt, deviceNow) === "red") unchecked.push("notices");
	if (!isWhole || weatherFreshness(metar.observedAt, now) === "red") unchecked.push("weather");

	const fetchedAge = report && formatAge(report.fetchedAt, deviceNow);
	return { metar, notams, now, period: periodOf(now, flightDate), fetchedAge, unchecked };
}

export type AirportReports = ReturnType<typeof useAirportReports>;
