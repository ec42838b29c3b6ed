import type { PackageFile } from "@/contract/package";
import type { PublishedFile } from "@/contract/publishing";
import type { Suspect, Suspects } from "@/contract/review";
import { MOST_PROBLEMS } from "@/formats/read";

import { HttpError } from "../http-error";
import { listFiles } from "../packages/queries";
import type { Db } from "../storage/tables";

export function unconfirmed({ count, first }: Suspects) {
	const message =
		`This database is for flight, and has ${count} suspect ${count === 1 ? "cell" : "cells"}. ` +
		"Check each against the manual, and then publish it with confirmSuspects=true";
	const describe = ({ cell, place, value, suggested }: Suspect) =>
		`${cell ?? place}: ${value}, where its neighbours suggest ${suggested}`;
	return new HttpError("CONFLICT", message, first.slice(0, MOST_PROBLEMS).map(describe));
}

/** The first confirmation of a version stands. */
export async function recordConfirmation(
	db: Db,
	{ id, version }: PackageFile,
	confirmedBy: string,
	suspects: Suspects,
) {
	await db
		.insertInto("suspectConfirmations")
		.values({
			packageId: id,
			version,
			confirmedBy,
			confirmedAt: new Date().toISOString(),
			suspects: JSON.stringify(suspects),
		})
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}

/** The files in use, each with the confirmation of its suspects if it has one. */
export async function listPublished(db: Db, operatorId: string): Promise<PublishedFile[]> {
	const rows = await db
		.selectFrom("suspectConfirmations")
		.innerJoin("packages", (join) =>
			join.onRef("packageId", "=", "packages.id").onRef("version", "=", "currentVersion"),
		)
		.innerJoin("users", "users.id", "confirmedBy")
		.select(["packageId", "username", "confirmedAt", "suspects"])
		.where("packages.operatorId", "=", operatorId)
		.execute();
	const confirmations = new Map(
		rows.map(({ packageId, username, confirmedAt, suspects }) => {
			const { count }: Suspects = JSON.parse(suspects);
			return [packageId, { by: username, at: confirmedAt, suspectCount: count }];
		}),
	);
	return (await listFiles(db, operatorId)).map((file) => ({ ...file, confirmation: confirmations.get(file.id) }));
}
