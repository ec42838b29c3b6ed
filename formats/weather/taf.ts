import { accept, andThen, type ParseResult, refuse } from "../read";

import { isForecast, readHeading } from "./heading";

export function readTaf(raw: string, now: Date): ParseResult<{ station: string; issuedAt: string }> {
	return andThen(readHeading(raw, "TAF", now), ({ station, time, groups }) =>
		isForecast(groups) || groups[0] === "NIL"
			? accept({ station, issuedAt: time })
			: refuse(`The TAF for ${station} has no period of validity, such as 1012/1118`),
	);
}
