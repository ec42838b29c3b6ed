import type { AirportWeather } from "@/contract/weather";
import type { Wind } from "@/formats/fields";
import { magneticWind, type Metar, readMetar } from "@/formats/weather/metar";

export type LatestMetar = Metar & {
	sample: boolean;
	/** Absent where the report has no wind, or the airport's variation is not known. */
	magneticWind?: Wind;
};

/** A METAR names only its day of the month, so the time that the server gave it counts. */
export function latestMetar(
	report: AirportWeather | undefined,
	magVarDeg: number | undefined,
): LatestMetar | undefined {
	if (!report?.metarRaw) return undefined;
	const read = readMetar(report.metarRaw, new Date(report.metarTime ?? report.fetchedAt));
	if (!read.ok || read.value.station !== report.icao) return undefined;
	const wind = read.value.wind && magVarDeg !== undefined ? magneticWind(read.value.wind, magVarDeg) : undefined;
	return {
		...read.value,
		observedAt: report.metarTime ?? read.value.observedAt,
		sample: report.sample,
		magneticWind: wind && { windDir: wind.directionDeg, windKt: wind.speedKt, gustKt: wind.gustKt },
	};
}
