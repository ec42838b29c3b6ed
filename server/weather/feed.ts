import { createHash } from "node:crypto";

import type { WeatherFeed, WeatherFeedReply } from "@/contract/admin";
import type { ParseResult } from "@/formats/read";
import { readMetar } from "@/formats/weather/metar";
import { type ParsedNotam, readNotam } from "@/formats/weather/notam";
import { readTaf } from "@/formats/weather/taf";

import type { Backend } from "../backend";
import { lockOperator } from "../operators/queries";
import { type Db, flag, type Tables } from "../storage/tables";

import { endNotam, removeExpiredNotams, removeNotam, saveNotam, saveReport } from "./queries";

type Source = Pick<Tables["notams"], "operatorId" | "sample">;

const CORRECTION = /\b(COR|AMD|CC[A-Z])\b/i;

/** Stores each report that can be read, and names the others. `sample` marks them as made up. */
export async function storeWeather(
	backend: Backend,
	operatorId: string,
	feed: WeatherFeed,
	{ sample = false } = {},
): Promise<WeatherFeedReply> {
	const now = new Date();
	const source = { operatorId, sample: flag(sample) };
	const metars = readEach("metars", feed, (raw) => readMetar(raw, now));
	const tafs = readEach("tafs", feed, (raw) => readTaf(raw, now));
	const notams = readEach("notams", feed, (raw) => readNotam(raw, now));
	const withdrawn = readEach("withdrawnNotams", feed, (raw) => readNotam(raw, now));
	const reports = [
		...metars.read.map(({ raw, station, observedAt }) => ({
			kind: "metar" as const,
			raw,
			station,
			issuedAt: observedAt,
		})),
		...tafs.read.map((taf) => ({ kind: "taf" as const, ...taf })),
	];

	await lockOperator(backend, operatorId, async (db) => {
		for (const { station, ...report } of reports) {
			await saveReport(db, { ...source, ...report, icao: station, corrected: flag(CORRECTION.test(report.raw)) });
		}
		for (const notam of notams.read) await applyNotam(db, source, notam);
		for (const notam of withdrawn.read) {
			for (const icao of notam.airports) await withdraw(db, { operatorId, icao, id: idOf(notam) }, notam);
		}
		await removeExpiredNotams(db, operatorId, now);
	});
	return {
		accepted: reports.length + notams.read.length + withdrawn.read.length,
		problems: [metars, tafs, notams, withdrawn].flatMap(({ problems }) => problems),
	};
}

function readEach<T>(list: keyof WeatherFeed, feed: WeatherFeed, reader: (raw: string) => ParseResult<T>) {
	const read: (T & { raw: string })[] = [];
	const problems: string[] = [];
	feed[list]?.forEach((raw, index) => {
		const reading = reader(raw);
		if (reading.ok) read.push({ ...reading.value, raw: raw.trim() });
		else problems.push(`${list}[${index}]: ${reading.problems.join("; ")}`);
	});
	return { read, problems };
}

type PostedNotam = ParsedNotam & { raw: string };

const idOf = ({ id, raw }: PostedNotam) =>
	id ?? `Unnumbered ${createHash("sha256").update(raw).digest("hex").slice(0, 8)}`;

async function applyNotam(db: Db, source: Source, notam: PostedNotam) {
	const { raw, part, start, end, endKind } = notam;
	const id = idOf(notam);
	const ended = notam.cancels ?? notam.replaces;
	for (const icao of notam.airports) {
		if (ended && (ended !== id || notam.cancels))
			await withdraw(db, { operatorId: source.operatorId, icao, id: ended }, notam);
		if (!notam.cancels) await saveNotam(db, { ...source, icao, id, text: raw, start, end, endKind }, part);
	}
}

/** An ICAO number is never used again, so its end is remembered. US numbers come round each year. */
const withdraw = (db: Db, key: Tables["endedNotams"], { layout }: PostedNotam) =>
	layout === "icao" ? endNotam(db, key) : removeNotam(db, key);
