import { fixedWeather, serverWeather } from "@/services/weather-source";
import { signedIn } from "@/testing/signed-in";

import { startApp } from "./account";
import { flushStores } from "./persisted";
import { syncNow } from "./sync";
import { setFlight } from "./useCockpit";
import { useSession } from "./useSession";
import { tryWeather, setWeatherSource, useWeather, watchAirports, weatherFreshness } from "./useWeather";

const report = (icao) => ({
	icao,
	metarRaw: `${icao} 101250Z 24012KT 9999 FEW030 14/06 Q1018`,
	metarTime: "2025-01-10T12:50:00.000Z",
	tafRaw: null,
	tafTime: null,
	notams: [],
	fetchedAt: "2025-01-10T13:01:00.000Z",
	sample: false,
});

const cached = () => Object.keys(useWeather.getState().reports).sort();

afterEach(() => setWeatherSource(serverWeather));

test.each([
	["12:00:00", "fresh"],
	["13:00:00", "fresh"],
	["13:00:01", "amber"],
	["15:00:00", "amber"],
	["15:00:01", "red"],
	["11:54:00", "red"],
])("a report fetched at noon is, at %s, %s", (time, freshness) => {
	expect(weatherFreshness("2027-01-06T12:00:00Z", new Date(`2027-01-06T${time}Z`))).toBe(freshness);
});

test("the fetch time is this device's, whatever the age of the report", async () => {
	await signedIn();
	setWeatherSource(fixedWeather([report("EGLL"), report("LFPG")]));
	expect(await tryWeather(["EGLL"])).toBeNull();
	const { EGLL, LFPG } = useWeather.getState().reports;
	expect(weatherFreshness(EGLL.fetchedAt, new Date())).toBe("fresh");
	expect([EGLL.metarTime, LFPG]).toEqual(["2025-01-10T12:50:00.000Z", undefined]);
});

test("sync fetches the flight's airports and the watched ones, which stay offline and after a restart", async () => {
	const server = await signedIn();
	server.weather = ["EGLL", "LFPG", "LOWI", "KSFO"].map(report);
	setFlight({ number: "DM1", date: "2027-01-06", departure: "LFPG", destination: "EGLL" });
	watchAirports(["LOWI"]);
	await syncNow();
	const before = useWeather.getState();

	server.isReachable = false;
	expect(await tryWeather(["EGLL"])).toBe("unreachable");
	await startApp();
	expect(cached()).toEqual(["EGLL", "LFPG", "LOWI"]);
	expect(useWeather.getState()).toEqual(before);
});

test("the cache drops the oldest airports, but no watched one", async () => {
	await signedIn();
	const others = Array.from({ length: 12 }, (_, index) => `K0${index + 10}`);
	setWeatherSource(fixedWeather(["EGLL", ...others].map(report)));
	watchAirports(["EGLL"]);
	for (const icao of ["EGLL", ...others]) await tryWeather([icao]);
	expect(cached()).toEqual(["EGLL", ...others.slice(2)]);
});

test("more NOTAMs than Android can read back do not lock the user out", async () => {
	await signedIn();
	const notam = { id: "A1/27", text: "TWY A CLSD ".repeat(100), start: null, end: null, endKind: "permanent" };
	setWeatherSource(fixedWeather([{ ...report("EGLL"), notams: Array(2000).fill(notam) }]));
	await tryWeather(["EGLL"]);
	await flushStores();
	await startApp();
	expect(useSession.getState().status).toBe("signedIn");
});
