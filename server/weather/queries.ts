import { sql } from "kysely";

import type { AirportWeather } from "@/contract/weather";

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

export async function saveNotam(db: Db, notam: Tables["notams"]) {
	const { operatorId, icao, id } = notam;
	const hasEnded = await db
		.selectFrom("endedNotams")
		.select("id")
		.where((eb) => eb.and({ operatorId, icao, id }))
		.executeTakeFirst();
	if (hasEnded) return;
	await db
		.insertInto("notams")
		.values(notam)
		.onConflict((conflict) => conflict.columns(["operatorId", "icao", "id"]).doUpdateSet(notam))
		.execute();
}

export async function endNotam(db: Db, key: Tables["endedNotams"]) {
	await db
		.deleteFrom("notams")
		.where((eb) => eb.and(key))
		.execute();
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
			notams: sortedBy(notams, ({ id }) => id),
			fetchedAt: now.toISOString(),
			sample: [...reports, ...notams].some(({ sample }) => sample === 1),
		};
	});
}
