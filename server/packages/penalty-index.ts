import type { Db } from "../storage/tables";

import { currentVersions } from "./queries";

/** What the server needs of a file to look after deferrals, kept beside each version so that no file is read again. */
export interface PenaltyIndex {
	/** Of a database: the penalty codes that it has figures for. */
	codes?: string[];
	/** Of a MEL: item numbers, each with its penalty code if it has one. */
	items?: [string, string | null][];
	/** Of a MEL: more items, with no penalty, each between two line ends. One string is quick to parse, however long. */
	otherItems?: string;
}

function readIndex(json: string) {
	const { codes, items, otherItems = "" }: PenaltyIndex = JSON.parse(json);
	const listed = new Map(items);
	const hasItem = (number: string) =>
		listed.has(number) || (!number.includes("\n") && otherItems.includes(`\n${number}\n`));
	return { codes: new Set(codes), items: listed, hasItem };
}

/** The operator's MELs and databases in use, each with its index. */
export async function currentPenalties(db: Db, operatorId: string) {
	const rows = await currentVersions(db, operatorId)
		.select(["id", "kind", "typeCode", "listing", "penaltyIndex"])
		.where("kind", "in", ["mel", "database"])
		.execute();
	const indexed = rows.map(({ penaltyIndex, ...row }) => ({ ...row, ...readIndex(penaltyIndex) }));
	return {
		mels: indexed.filter(({ kind }) => kind === "mel"),
		databases: indexed.filter(({ kind }) => kind === "database"),
	};
}

/** Any version counts: a crew may have deferred the item offline, from the version that their tablet held. */
export async function melEverListed(db: Db, operatorId: string, typeCode: string, itemNumber: string) {
	const versions = await db
		.selectFrom("packages")
		.innerJoin("packageVersions", "packageId", "packages.id")
		.select("penaltyIndex")
		.where((eb) => eb.and({ operatorId, kind: "mel", typeCode }))
		.execute();
	return versions.some(({ penaltyIndex }) => readIndex(penaltyIndex).hasItem(itemNumber));
}
