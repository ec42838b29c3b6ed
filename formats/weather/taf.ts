import { accept, andThen, type ParseResult, refuse } from "../read";

import { isForecast, readHeading } from "./heading";

export function readTaf(raw: string, now: Date): ParseResult<{ station: string; issuedAt: string }> {
	return andThen(readHeading(raw, "TAF", now), ({ station, time, groups }) =>
		isForecast(groups) || groups[0] === "NIL"
			? accept({ station, issuedAt: time })
			: refuse(`The TAF for ${station} has no period of validity, such as 1012/1118`),
	);
}

/** When the forecast's period ends: 1012/1118 ends on the first 11th after its issue, at 18:00. */
export function tafEnd(raw: string, issuedAt: string): Date | undefined {
	const [, day, hour] = /\b\d{4}\/(\d\d)(\d\d)\b/.exec(raw) ?? [];
	if (!day) return undefined;
	const issued = new Date(issuedAt);
	const month = issued.getUTCMonth() + (Number(day) < issued.getUTCDate() ? 1 : 0);
	return new Date(Date.UTC(issued.getUTCFullYear(), month, Number(day), Number(hour)));
}
