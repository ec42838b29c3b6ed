import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { accept, quote, type ParseResult, refuse } from "../read";

/** Clocks differ, so a report may be stamped a little ahead. */
const CLOCK_SLACK_MS = millisecondsInHour;

/** A report gives only its day and time. This is the last time that they come round, up to a day from now. */
function lastOccurrence(day: number, hour: number, minute: number, now: Date) {
	const latest = new Date(now.getTime() + millisecondsInDay);
	return [0, 1, 2]
		.map((back) => new Date(Date.UTC(latest.getUTCFullYear(), latest.getUTCMonth() - back, day, hour, minute)))
		.find((time) => time.getUTCDate() === day && time <= latest);
}

const PREFIXES = { METAR: "METAR|SPECI|COR", TAF: "TAF|AMD|COR|RTD" };

/** Splits a report into its station, its time and the groups that follow. */
export function readHeading(
	raw: string,
	kind: keyof typeof PREFIXES,
	now: Date,
): ParseResult<{ station: string; time: string; groups: string[] }> {
	const report = (raw.split("=", 1)[0] ?? "").trim().replace(/\s+/g, " ").toUpperCase();
	const pattern = `^(?:(?:${PREFIXES[kind]}) ){0,3}([A-Z][A-Z0-9]{3}) (?:(?:AMD|COR) )?(\\d\\d)([01]\\d|2[0-3])([0-5]\\d)Z`;
	const [heading = "", station, day, hour, minute] = new RegExp(pattern).exec(report) ?? [];
	const time = lastOccurrence(Number(day), Number(hour), Number(minute), now);
	if (!station || !time) return refuse(`${quote(report)} does not start as a ${kind} does, such as EGLL 101250Z`);
	if (time.getTime() > now.getTime() + CLOCK_SLACK_MS) return refuse(`${quote(heading)} is dated in the future`);
	return accept({ station, time: time.toISOString(), groups: report.slice(heading.length).trim().split(" ") });
}

/** Only a forecast has a period of validity, such as 1012/1118, straight after its time. */
export const isForecast = (groups: string[]) => /^\d{4}\/\d{4}$/.test(groups[0] ?? "");
