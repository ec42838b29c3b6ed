import { z } from "zod";

import { weatherFeedReplySchema, weatherFeedSchema } from "@/contract/admin";
import { airportWeatherSchema } from "@/contract/weather";
import { readIcaoList } from "@/formats/weather/icao-list";

import type { Routes } from "../http/routes";
import { HttpError } from "../http-error";

import { storeWeather } from "./feed";
import { readWeather } from "./queries";

const MOST_AIRPORTS = 100;
const LARGEST_FEED_BYTES = 10 * 1024 * 1024;

export const weatherRoutes: Routes = async (api, { db }) => {
	api.get(
		"/weather",
		{
			schema: {
				summary: "The latest METAR and TAF of each airport, and its NOTAMs",
				querystring: z.object({ icao: z.string().describe("ICAO codes, such as LFPG,EGLL") }),
				response: { 200: z.array(airportWeatherSchema) },
			},
		},
		async ({ caller, query }) => {
			const icaos = readIcaoList(query.icao);
			if (!icaos.ok) throw new HttpError("INVALID", "The list of airports is not valid", icaos.problems);
			if (icaos.value.length === 0 || icaos.value.length > MOST_AIRPORTS) {
				throw new HttpError("INVALID", `Ask for 1 to ${MOST_AIRPORTS} airports at a time`);
			}
			return readWeather(db, caller.operatorId, icaos.value);
		},
	);
};

export const weatherFeedRoutes: Routes = async (api, backend) => {
	api.post(
		"/admin/weather",
		{
			bodyLimit: LARGEST_FEED_BYTES,
			schema: {
				summary: "Post raw METARs, TAFs and NOTAMs",
				body: weatherFeedSchema,
				response: { 200: weatherFeedReplySchema },
			},
		},
		({ caller, body }) => storeWeather(backend, caller.operatorId, body),
	);
};
