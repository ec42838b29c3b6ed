import { createHash } from "node:crypto";

import type { WeatherFeed } from "@/contract/admin";
import type { ParseResult } from "@/formats/read";
import { readMetar } from "@/formats/weather/metar";
import { type ParsedNotam, readNotam } from "@/formats/weather/notam";
import { readTaf } from "@/formats/weather/taf";

export type PostedNotam = ParsedNotam & { id: string; raw: string };

/** Each report that can be read, and a line for each of the others. */
export function readWeatherFeed(feed: WeatherFeed, now: Date) {
	const problems: string[] = [];
	const readEach = <T>(list: keyof WeatherFeed, read: (raw: string, now: Date) => ParseResult<T>) =>
		(feed[list] ?? []).flatMap((raw, index) => {
			const parsed = read(raw, now);
			if (!parsed.ok) problems.push(`${list}[${index}]: ${parsed.problems.join("; ")}`);
			return parsed.ok ? [{ ...parsed.value, raw: raw.trim() }] : [];
		});

	const metars = readEach("metars", readMetar).map(({ raw, station, observedAt }) => ({
		kind: "metar" as const,
		raw,
		station,
		issuedAt: observedAt,
	}));
	const tafs = readEach("tafs", readTaf).map((taf) => ({ kind: "taf" as const, ...taf }));
	const notams = readEach("notams", readNotam).map(withId);
	const withdrawn = readEach("withdrawnNotams", readNotam).map(withId);
	return { reports: [...metars, ...tafs], notams, withdrawn, problems };
}

const withId = (notam: ParsedNotam & { raw: string }): PostedNotam => ({
	...notam,
	id: notam.id ?? `Unnumbered ${createHash("sha256").update(notam.raw).digest("hex").slice(0, 8)}`,
});
