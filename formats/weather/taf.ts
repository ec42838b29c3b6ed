import { accept, andThen, type Read, refuse } from "../read";

import { isForecast, readHeading } from "./heading";

export function readTaf(raw: string, now: Date): Read<{ station: string; issuedAt: string }> {
	return andThen(readHeading(raw, "TAF", now), ({ station, time, groups }) =>
		isForecast(groups) || groups[0] === "NIL"
			? accept({ station, issuedAt: time })
			: refuse(`The TAF for ${station} has no period of validity, such as 1012/1118`),
	);
}
