import { utc } from "@date-fns/utc";
import { addDays, addHours, format, roundToNearestMinutes, startOfDay, startOfHour } from "date-fns";

import type { WeatherFeed } from "@/contract/admin";

/** The weather never changes, so that an example worked today gives the same figures tomorrow. */
const WEATHER = {
	LFPG: { sky: "09008KT 9999 FEW035", air: "15/08 Q1015", later: "07012KT SCT025" },
	EGLL: { sky: "26009KT 9999 SCT030", air: "13/07 Q1012", later: "24014KT -RA BKN014" },
	XMID: { sky: "05006KT CAVOK", air: "16/06 Q1013", later: "VRB03KT" },
	XSEA: { sky: "15014G24KT 6000 -RA BKN012", air: "09/07 Q1004", later: "18018G28KT" },
	XALT: { sky: "17005KT CAVOK", air: "28/03 Q1021", later: "20010KT FEW060" },
};

const NOTAMS = [
	{ id: "A0101", icao: "LFPG", end: "fixed", text: "TWY K3 CENTRE LINE LIGHTS U/S" },
	{ id: "A0102", icao: "LFPG", end: "estimated", text: "ILS RWY 26L U/S" },
	{ id: "A0103", icao: "LFPG", end: "fixed", text: "RWY 08R/26L CLSD DUE TO RESURFACING" },
	{ id: "A0104", icao: "LFPG", end: "fixed", text: "RWY 08L LAST 600M CLSD DUE WIP" },
	{ id: "A0201", icao: "EGLL", end: "fixed", text: "STANDS 301 TO 305 CLSD FOR RESURFACING" },
	{ id: "A0202", icao: "EGLL", end: "permanent", text: "ENGINE RUNS ABOVE IDLE NEED APPROVAL FROM GROUND" },
	{ id: "A0301", icao: "XSEA", end: "estimated", text: "GULLS GATHER NEAR THR RWY 13 AT LOW TIDE" },
] as const;

const stamp = (time: Date, pattern: string) => format(time, pattern, { in: utc });

/** The reports that would be current at `now`. */
export function buildSampleWeather(now: Date): WeatherFeed {
	const observed = roundToNearestMinutes(now, { nearestTo: 10, roundingMethod: "floor", in: utc });
	const issued = startOfHour(now, { in: utc });
	const hours = (from: number, to: number) => [from, to].map((hour) => stamp(addHours(issued, hour), "ddHH")).join("/");
	const airports = Object.entries(WEATHER);
	return {
		metars: airports.map(([icao, { sky, air }]) => `${icao} ${stamp(observed, "ddHHmm")}Z ${sky} ${air}`),
		tafs: airports.map(
			([icao, { sky, later }]) =>
				`TAF ${icao} ${stamp(issued, "ddHHmm")}Z ${hours(0, 24)} ${sky} BECMG ${hours(8, 10)} ${later}`,
		),
		notams: [...NOTAMS.map((notam) => writeNotam(notam, startOfDay(now, { in: utc }))), writeSnowtam(observed)],
	};
}

/** The year in the number is fixed, so that each day's NOTAM takes the place of the last. */
function writeNotam({ id, icao, end, text }: (typeof NOTAMS)[number], start: Date): string {
	const until = stamp(addDays(start, 7), "yyMMddHHmm");
	const ends = { fixed: until, estimated: `${until}EST`, permanent: "PERM" };
	return `${id}/00 NOTAMN\nA) ${icao} B) ${stamp(start, "yyMMddHHmm")} C) ${ends[end]}\nE) SAMPLE: ${text}`;
}

function writeSnowtam(observed: Date): string {
	const time = stamp(observed, "MMddHHmm");
	const report = "13 5/5/2 100/100/100 NR/NR/06 WET/WET/STANDING WATER";
	return `SWXS0001 XSEA ${time}\n(SNOWTAM 0001\nXSEA\n${time} ${report}\n\nREMARK/ SAMPLE.)`;
}
