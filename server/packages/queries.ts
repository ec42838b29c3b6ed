import { type PackageFile, packageFileSchema } from "@/contract/package";

import { sortedBy } from "../names";
import type { Db } from "../storage/tables";

/** The version in use of each package that is not withdrawn. */
export const currentVersions = (db: Db, operatorId: string) =>
	db
		.selectFrom("packages")
		.innerJoin("packageVersions", (join) =>
			join.onRef("packageId", "=", "packages.id").onRef("version", "=", "currentVersion"),
		)
		.where("operatorId", "=", operatorId);

export const readListing = (listing: string): PackageFile => packageFileSchema.parse(JSON.parse(listing));

export async function listFiles(db: Db, operatorId: string, onlyId?: string): Promise<PackageFile[]> {
	const query = currentVersions(db, operatorId).select("listing").orderBy("id");
	const rows = await (onlyId ? query.where("id", "=", onlyId) : query).execute();
	return sortedBy(
		rows.map(({ listing }) => readListing(listing)),
		(file) => file.title,
	);
}

export async function findVersion(db: Db, packageId: string, checksum: string): Promise<PackageFile | undefined> {
	const row = await db
		.selectFrom("packageVersions")
		.select("listing")
		.where((eb) => eb.and({ packageId, checksum }))
		.executeTakeFirst();
	return row && readListing(row.listing);
}
