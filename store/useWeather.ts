import { millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

import { icaoSchema, instantSchema } from "@/contract/common";
import { airportWeatherSchema } from "@/contract/weather";
import { type FailureCause, reasonOf } from "@/services/failure";
import { serverWeather, type WeatherSource } from "@/services/weather-source";

import { createUserStore } from "./persisted";
import { useAccounts } from "./useSession";

export const MAX_WATCHED_AIRPORTS = 20;

/** Besides the watched airports. */
const OTHER_AIRPORTS_KEPT = 10;

const AMBER_AFTER_MS = 60 * millisecondsInMinute;
const RED_AFTER_MS = 180 * millisecondsInMinute;

const weatherSchema = z.object({
	/** The airports listed in Tools. */
	watched: z.array(icaoSchema),
	/** By ICAO code. `fetchedAt` is by this device's clock, as is the time that it is compared with. */
	reports: z.record(z.string(), airportWeatherSchema.extend({ fetchedAt: instantSchema })),
});

export const useWeather = createUserStore<z.infer<typeof weatherSchema>>({
	name: "weather",
	format: 1,
	schema: weatherSchema,
	initial: { watched: [], reports: {} },
});

let source = serverWeather;

export function setWeatherSource(next: WeatherSource): void {
	source = next;
}

export function watchAirports(icaos: string[]): void {
	useWeather.setState({ watched: [...new Set(icaos)].slice(0, MAX_WATCHED_AIRPORTS) });
}

/** Rejects on any failure, and leaves the cache as it was. */
export async function fetchWeather(icaos: string[], signal?: AbortSignal): Promise<void> {
	if (icaos.length === 0) return;
	const userId = () => useAccounts.getState().session?.user.id;
	const askedBy = userId();
	const fetched = await source.fetch([...new Set(icaos)], signal);
	if (userId() !== askedBy) return;

	const fetchedAt = new Date().toISOString();
	useWeather.setState(({ watched, reports }) => {
		const older = Object.values(reports).filter(({ icao }) => !fetched.some((report) => report.icao === icao));
		const all = [...older, ...fetched.map((report) => ({ ...report, fetchedAt }))];
		const kept = [
			...all.filter(({ icao }) => watched.includes(icao)),
			...all.filter(({ icao }) => !watched.includes(icao)).slice(-Math.max(OTHER_AIRPORTS_KEPT, icaos.length)),
		];
		return { reports: Object.fromEntries(kept.map((report) => [report.icao, report])) };
	});
}

/** Always asks the server. Resolves to why the cache was not renewed, or to `null` if it was. */
export const tryWeather = (icaos: string[]): Promise<FailureCause | null> =>
	fetchWeather(icaos).then(() => null, reasonOf);

export type Freshness = "fresh" | "amber" | "red";

/**
 * How far a cached report can be trusted. A fetch time in the future means that the clock was changed, so the age
 * is unknown. It is given a minute's grace, since a screen's `now` may lag behind a fetch.
 */
export function weatherFreshness(fetchedAt: string, now: Date): Freshness {
	const ageMs = now.getTime() - Date.parse(fetchedAt);
	if (ageMs < -millisecondsInMinute || ageMs > RED_AFTER_MS) return "red";
	return ageMs > AMBER_AFTER_MS ? "amber" : "fresh";
}
