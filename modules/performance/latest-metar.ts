import type { AirportWeather } from "@/contract/weather";
import { type Metar, readMetar } from "@/formats/weather/metar";

export type LatestMetar = Metar & { sample: boolean };

/** A METAR names only its day of the month, so the time that the server gave it counts. */
export function latestMetar(report: AirportWeather | undefined): LatestMetar | undefined {
	if (!report?.metarRaw) return undefined;
	const read = readMetar(report.metarRaw, new Date(report.metarTime ?? report.fetchedAt));
	if (!read.ok || read.value.station !== report.icao) return undefined;
	return { ...read.value, observedAt: report.metarTime ?? read.value.observedAt, sample: report.sample };
}
