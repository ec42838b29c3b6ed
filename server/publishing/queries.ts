import { randomUUID } from "node:crypto";

import type { PublishRequest } from "@/contract/admin";
import type { PackageFile } from "@/contract/package";

import type { Backend } from "../backend";
import { changeKeepingDeferrals } from "../deferrals/protection";
import { notFound, HttpError } from "../http-error";
import { nameKey } from "../names";
import type { PenaltyIndex } from "../packages/penalty-index";
import { readListing } from "../packages/queries";
import type { StagedFile } from "../storage/file-store";
import type { Db } from "../storage/tables";

import type { DocumentFormat } from "./document-format";

type DetailsOf<File> = File extends unknown ? Omit<File, "id" | "checksum" | "size" | "publishedAt"> : never;

/** One version of a package, validated but not yet published. */
export interface Edition {
	/** With its kind, this says which package it is a version of. */
	identity: string[];
	details: DetailsOf<PackageFile>;
	penaltyIndex?: PenaltyIndex;
}

export const documentEdition = (
	request: Extract<PublishRequest, { kind: "document" }>,
	format: DocumentFormat,
): Edition => ({
	identity: [request.manual, request.title],
	details: { ...request, ...format },
});

const identityKey = (identity: string[]) => JSON.stringify(identity.map(nameKey));

/** The id of the package that an edition is a version of, unless it is the first. */
export async function findPackage(db: Db, operatorId: string, { identity, details }: Edition) {
	const found = await db
		.selectFrom("packages")
		.select("id")
		.where((eb) => eb.and({ operatorId, kind: details.kind, identity: identityKey(identity) }))
		.executeTakeFirst();
	return found?.id;
}

export async function wasEverPublished(db: Db, operatorId: string, checksum: string) {
	const found = await db
		.selectFrom("packageVersions")
		.innerJoin("packages", "packages.id", "packageId")
		.select("packageId")
		.where((eb) => eb.and({ operatorId, checksum }))
		.executeTakeFirst();
	return found !== undefined;
}

/** Makes the edition its package's current version. Publishing an earlier file again goes back to it. */
export async function makeCurrent(db: Db, operatorId: string, edition: Edition, staged: StagedFile) {
	const { details, penaltyIndex = {} } = edition;
	const { version } = details;
	const { checksum, size } = staged;
	const packageId = await savePackage(db, operatorId, edition);

	const earlier = await db
		.selectFrom("packageVersions")
		.select(["checksum", "listing"])
		.where((eb) => eb.and({ packageId, version }))
		.executeTakeFirst();
	if (earlier?.checksum === checksum) return readListing(earlier.listing);
	// Saved records name the version that they were calculated with, so a version means one content for ever.
	if (earlier) {
		throw new HttpError(
			"CONFLICT",
			`Version ${version} was already published with other content. Give this a new version`,
		);
	}

	const file: PackageFile = { ...details, id: packageId, checksum, size, publishedAt: new Date().toISOString() };
	await db
		.insertInto("packageVersions")
		.values({ packageId, version, checksum, listing: JSON.stringify(file), penaltyIndex: JSON.stringify(penaltyIndex) })
		.execute();
	return file;
}

async function savePackage(db: Db, operatorId: string, { identity, details }: Edition) {
	const currentVersion = details.version;
	const { id } = await db
		.insertInto("packages")
		.values({
			id: randomUUID(),
			operatorId,
			kind: details.kind,
			identity: identityKey(identity),
			typeCode: "typeCode" in details ? details.typeCode : null,
			currentVersion,
		})
		.onConflict((conflict) => conflict.columns(["operatorId", "kind", "identity"]).doUpdateSet({ currentVersion }))
		.returning("id")
		.executeTakeFirstOrThrow();
	return id;
}

/** Takes a package off every tablet at its next sync. Its id and past versions stay, ready for the next version. */
export function withdraw(backend: Backend, operatorId: string, id: string) {
	return changeKeepingDeferrals(backend, operatorId, async (db) => {
		await db
			.updateTable("packages")
			.set({ currentVersion: null })
			.where((eb) => eb.and({ operatorId, id }))
			.returning("id")
			.executeTakeFirstOrThrow(() => notFound("file"));
	});
}
