import type { PackageFile } from "@/contract/package";
import type { PublishConditions, PublishEffect } from "@/contract/publishing";

import { implausibilities } from "../aircraft/plausibility";
import { listAircraftRows } from "../aircraft/queries";
import { HttpError } from "../http-error";
import { listFiles } from "../packages/queries";
import type { Db } from "../storage/tables";
import { listSyncFacts } from "../tablets/queries";
import { listUsers } from "../users/queries";

import type { CheckedFile } from "./data-files";
import { type Edition, findPackage } from "./queries";

function nameIdentity(file: Edition["details"] | PackageFile) {
	if (file.kind === "document") return `${file.manual}, ${file.title}`;
	if (file.kind !== "database") return file.title;
	return `the ${file.typeCode} database with ${file.variant ? `the variant ${file.variant}` : "no variant"}`;
}

async function requireSamePackage(db: Db, operatorId: string, { details }: Edition, meantId: string, id?: string) {
	if (id === meantId) return;
	const [meant] = await listFiles(db, operatorId, meantId);
	const cause = meant ? `It is ${nameIdentity(details)}, and not ${nameIdentity(meant)}` : "That file is not in use";
	throw new HttpError("CONFLICT", `This is not a new version of ${meant?.title ?? "the file named"}`, [cause]);
}

async function aircraftReached(db: Db, operatorId: string, { details }: Edition, packageId?: string) {
	if (details.kind === "airports" || details.kind === "document") return null;
	return (await listAircraftRows(db, operatorId)).filter(({ perfDbId, typeCode }) =>
		details.kind === "database" ? perfDbId === packageId : typeCode === details.typeCode,
	);
}

/** Among the crews of these aircraft, or of all. A user with no sync on record may have any app, and is not named. */
async function usersWhoCannotRead(db: Db, operatorId: string, format: number, aircraft: { fleetId: string }[] | null) {
	const syncs = await listSyncFacts(db, operatorId);
	return (await listUsers(db, operatorId))
		.filter(({ id, disabled }) => !disabled && (syncs.get(id)?.readsFormat ?? format) < format)
		.filter(({ fleetIds }) => aircraft?.some(({ fleetId }) => fleetIds.includes(fleetId)) ?? true)
		.map(({ username }) => username);
}

/** What a file would replace, and whom it would reach. It is refused if the sender took something else for granted. */
export async function effectOf(
	db: Db,
	operatorId: string,
	{ edition, format = 1, weightData }: CheckedFile,
	conditions: PublishConditions,
): Promise<PublishEffect> {
	const packageId = await findPackage(db, operatorId, edition);
	if (conditions.newVersionOf) await requireSamePackage(db, operatorId, edition, conditions.newVersionOf, packageId);

	const [replaces = null] = packageId ? await listFiles(db, operatorId, packageId) : [];
	if (conditions.replaces && conditions.replaces !== (replaces?.checksum ?? "nothing")) {
		const now = replaces ? `Version ${replaces.version} of ${replaces.title} is now in use` : "It has been withdrawn";
		throw new HttpError("CONFLICT", "The file in use has changed meanwhile. Check yours again", [now]);
	}

	const aircraft = await aircraftReached(db, operatorId, edition, packageId);
	const misfits = weightData
		? aircraft?.flatMap((each) => implausibilities(each, weightData).map((cause) => `${each.registration}: ${cause}`))
		: [];
	return {
		replaces,
		aircraft: aircraft?.map(({ registration }) => registration) ?? null,
		outdatedUsers: format > 1 ? await usersWhoCannotRead(db, operatorId, format, aircraft) : [],
		warnings: misfits ?? [],
	};
}
