import { setImmediate as letOthersRun } from "node:timers/promises";

import type { WeatherFeed, WeatherFeedReply } from "@/contract/admin";

import type { Backend } from "../backend";
import { lockOperator } from "../operators/queries";
import { type Db, flag, type Tables } from "../storage/tables";

import { endNotam, removeExpiredNotams, removeNotam, saveNotam, saveReport } from "./queries";
import type { PostedNotam } from "./read-feed";

type Source = Pick<Tables["notams"], "operatorId" | "sample">;
type Write = (db: Db) => Promise<void>;

const CORRECTION = /\b(COR|AMD|CC[A-Z])\b/i;

/** A transaction holds up the crews' requests, so a large post is stored in many short ones. */
const WRITES_AT_ONCE = 100;

/** Stores each report that can be read, and names the others. `sample` marks them as made up. */
export async function storeWeather(
	backend: Backend,
	operatorId: string,
	feed: WeatherFeed,
	{ sample = false } = {},
): Promise<WeatherFeedReply> {
	const now = new Date();
	const source = { operatorId, sample: flag(sample) };
	const { reports, notams, withdrawn, problems } = await backend.workers.run("readWeatherFeed", feed, now);

	const writes: Write[] = [
		...reports.map(
			({ station, ...report }): Write =>
				(db) =>
					saveReport(db, { ...source, ...report, icao: station, corrected: flag(CORRECTION.test(report.raw)) }),
		),
		...notams.flatMap((notam) =>
			notam.airports.map(
				(icao): Write =>
					(db) =>
						applyNotam(db, { ...source, icao }, notam),
			),
		),
		...withdrawn.flatMap((notam) =>
			notam.airports.map(
				(icao): Write =>
					(db) =>
						withdraw(db, { operatorId, icao, id: notam.id }, notam),
			),
		),
		(db) => removeExpiredNotams(db, operatorId, now),
	];
	for (let first = 0; first < writes.length; first += WRITES_AT_ONCE) {
		await lockOperator(backend, operatorId, async (db) => {
			for (const write of writes.slice(first, first + WRITES_AT_ONCE)) await write(db);
		});
		await letOthersRun();
	}
	return { accepted: reports.length + notams.length + withdrawn.length, problems };
}

async function applyNotam(db: Db, place: Source & { icao: string }, notam: PostedNotam) {
	const { id, raw, part, start, end, endKind, cancels, replaces } = notam;
	const ended = cancels ?? (replaces === id ? undefined : replaces);
	if (ended) await withdraw(db, { operatorId: place.operatorId, icao: place.icao, id: ended }, notam);
	if (!cancels) await saveNotam(db, { ...place, id, text: raw, start, end, endKind }, part);
}

/** An ICAO number is never used again, so its end is remembered. US numbers come round each year. */
const withdraw = (db: Db, key: Tables["endedNotams"], { layout }: PostedNotam) =>
	layout === "icao" ? endNotam(db, key) : removeNotam(db, key);
