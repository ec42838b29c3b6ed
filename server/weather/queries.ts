import { sql } from "kysely";

import type { AirportWeather } from "@/contract/weather";
import { SNOWTAM_ID } from "@/formats/weather/notam";
import { readRunwayNotice } from "@/formats/weather/runway-notices";

import { sortedBy } from "../names";
import type { Db, Tables } from "../storage/tables";

/** An older report never replaces a newer one, nor an original its own correction. */
export async function saveReport(db: Db, report: Tables["weatherReports"]) {
	const rank = (table: string) => sql`(${sql.id(table, "issuedAt")}, ${sql.id(table, "corrected")})`;
	await db
		.insertInto("weatherReports")
		.values(report)
		.onConflict((conflict) =>
			conflict
				.columns(["operatorId", "icao", "kind"])
				.doUpdateSet(report)
				.where(rank("excluded"), ">=", rank("weatherReports")),
		)
		.execute();
}

const partId = (id: string, part: number | "%") => `${id} part ${part}`;

/** Each part of a NOTAM has a row of its own. A SNOWTAM gives way only to a later one. */
export async function saveNotam(db: Db, notam: Tables["notams"], part?: number) {
	const { operatorId, icao, id } = notam;
	const hasEnded = await db
		.selectFrom("endedNotams")
		.select("id")
		.where((eb) => eb.and({ operatorId, icao, id }))
		.executeTakeFirst();
	if (hasEnded) return;
	const row = { ...notam, id: part ? partId(id, part) : id };
	await db
		.insertInto("notams")
		.values(row)
		.onConflict((conflict) => {
			const update = conflict.columns(["operatorId", "icao", "id"]).doUpdateSet(row);
			return id === SNOWTAM_ID ? update.whereRef("excluded.start", ">=", "notams.start") : update;
		})
		.execute();
}

/** With all its parts. */
export async function removeNotam(db: Db, { id, ...airport }: Tables["endedNotams"]) {
	await db
		.deleteFrom("notams")
		.where((eb) => eb.and(airport))
		.where((eb) => eb("id", "=", id).or("id", "like", partId(id, "%")))
		.execute();
}

export async function endNotam(db: Db, key: Tables["endedNotams"]) {
	await removeNotam(db, key);
	await db
		.insertInto("endedNotams")
		.values(key)
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}

/** A NOTAM with an estimated end stays in force until it is replaced or cancelled. */
const hasExpired = (now: Date) => sql<boolean>`("endKind" = 'fixed' and "end" < ${now.toISOString()})`;

export async function removeExpiredNotams(db: Db, operatorId: string, now: Date) {
	await db.deleteFrom("notams").where("operatorId", "=", operatorId).where(hasExpired(now)).execute();
}

/** One entry for each airport asked for, empty where the feed has sent nothing. */
export async function readWeather(db: Db, operatorId: string, icaos: string[]): Promise<AirportWeather[]> {
	const now = new Date();
	const allReports = await db
		.selectFrom("weatherReports")
		.selectAll()
		.where("operatorId", "=", operatorId)
		.where("icao", "in", icaos)
		.execute();
	const allNotams = await db
		.selectFrom("notams")
		.selectAll()
		.where("operatorId", "=", operatorId)
		.where("icao", "in", icaos)
		.where((eb) => eb.not(hasExpired(now)))
		.execute();

	return icaos.map((icao) => {
		const reports = allReports.filter((report) => report.icao === icao);
		const notams = allNotams.filter((notam) => notam.icao === icao);
		const metar = reports.find(({ kind }) => kind === "metar");
		const taf = reports.find(({ kind }) => kind === "taf");
		return {
			icao,
			metarRaw: metar?.raw ?? null,
			metarTime: metar?.issuedAt ?? null,
			tafRaw: taf?.raw ?? null,
			tafTime: taf?.issuedAt ?? null,
			notams: sortedBy(notams, ({ id }) => id).map((notam) => ({ ...notam, ...readRunwayNotice(notam.text, icao) })),
			fetchedAt: now.toISOString(),
			sample: [...reports, ...notams].some(({ sample }) => sample === 1),
		};
	});
}
