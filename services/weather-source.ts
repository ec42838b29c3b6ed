import { z } from "zod";

import { type AirportWeather, airportWeatherSchema } from "@/contract/weather";

import { demand, request } from "./api";

export interface WeatherSource {
	/** The latest reports for these airports. Rejects when they cannot be had. */
	fetch: (icaos: string[], signal?: AbortSignal) => Promise<AirportWeather[]>;
}

export const serverWeather: WeatherSource = {
	async fetch(icaos, signal) {
		const query = { icao: icaos.join(",") };
		return demand(await request({ path: "/weather", query, signal, reply: z.array(airportWeatherSchema) })).value;
	},
};

/** Answers from a fixed list and needs no server: for tests. */
export const fixedWeather = (reports: AirportWeather[]): WeatherSource => ({
	fetch: async (icaos) => reports.filter((report) => icaos.includes(report.icao)),
});
