import { readMetar } from "@/formats/weather/metar";
import { readNotam } from "@/formats/weather/notam";
import { readTaf } from "@/formats/weather/taf";
import { valueOf } from "@/testing/reading";

import { buildSampleAirports } from "./airports";
import { buildSampleWeather } from "./weather-reports";

test("every airport has current reports that can be read, at the turn of a year too", () => {
	const now = new Date("2030-12-31T23:58:30Z");
	const { metars, tafs, notams } = buildSampleWeather(now);
	const stations = buildSampleAirports().airports.map(({ icao }) => icao);

	expect(metars.map((raw) => valueOf(readMetar(raw, now)))).toMatchObject(
		stations.map((station) => ({ station, observedAt: "2030-12-31T23:50:00.000Z", qnhHpa: expect.any(Number) })),
	);
	expect(tafs.map((raw) => valueOf(readTaf(raw, now)))).toMatchObject(
		stations.map((station) => ({ station, issuedAt: "2030-12-31T23:00:00.000Z" })),
	);
	expect(new Set(notams.map((raw) => valueOf(readNotam(raw, now)).end))).toEqual(
		new Set(["2031-01-07T00:00:00.000Z", "2031-01-01T07:50:00.000Z", null]),
	);
});
