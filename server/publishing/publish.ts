import type { PublishRequest } from "@/contract/admin";
import type { PackageFile, PackageKind } from "@/contract/package";
import type { PublishConditions, PublishPreview, PublishReply } from "@/contract/publishing";

import type { Backend } from "../backend";
import { keepingDeferrals } from "../deferrals/protection";
import { changeOperator } from "../operators/queries";
import type { Db } from "../storage/tables";

import { type CheckedUpload, withCheckedUpload } from "./check-upload";
import { effectOf } from "./effect";
import { documentEdition, makeCurrent, wasEverPublished } from "./queries";
import { recordConfirmation, unconfirmed } from "./suspects";
import type { Upload } from "./upload";
import { missingPenalties } from "./warnings";

const suspectsToConfirm = ({ edition: { details }, suspects }: CheckedUpload) =>
	details.kind === "database" && details.forFlight ? suspects : undefined;

async function apply(db: Db, operatorId: string, checked: CheckedUpload, conditions: PublishConditions) {
	const effect = await effectOf(db, operatorId, checked, conditions);
	// Going back to a file that crews have flown must never wait for anything.
	const needsConfirmation =
		!!suspectsToConfirm(checked)?.count && !(await wasEverPublished(db, operatorId, checked.staged.checksum));
	const file = await keepingDeferrals(db, operatorId, () =>
		makeCurrent(db, operatorId, checked.edition, checked.staged),
	);
	const warnings = [...checked.leftOut, ...effect.warnings, ...(await missingPenalties(db, operatorId, file))];
	return { ...effect, file, warnings, needsConfirmation };
}

/** Validates a file and makes it the current version of its package. A refusal changes nothing. */
export function publish(
	backend: Backend,
	operatorId: string,
	request: PublishRequest,
	upload: Upload,
	{ senderId, ...conditions }: PublishConditions & { senderId?: string } = {},
): Promise<PublishReply> {
	return withCheckedUpload(backend, request, upload, (checked) =>
		changeOperator(backend, operatorId, async (db) => {
			const { needsConfirmation, ...reply } = await apply(db, operatorId, checked, conditions);
			const suspects = suspectsToConfirm(checked);
			const confirmedBy = conditions.confirmSuspects === "true" && senderId;
			if (suspects && confirmedBy) await recordConfirmation(db, reply.file, confirmedBy, suspects);
			else if (suspects && needsConfirmation) throw unconfirmed(suspects);
			// After the last check and before the commit: no row ever names a file that is not in the store.
			await backend.files.keep(checked.staged);
			return reply;
		}),
	);
}

async function rehearse<T>({ db }: Backend, change: (db: Db) => Promise<T>): Promise<T> {
	const transaction = await db.startTransaction().execute();
	try {
		return await change(transaction);
	} finally {
		await transaction.rollback().execute();
	}
}

/** Takes every step of `publish`, and undoes them. A document is large and tells nothing here, so it is not asked for. */
export async function previewPublish(
	backend: Backend,
	operatorId: string,
	request: PublishRequest,
	receive: () => Promise<Upload>,
	conditions: PublishConditions,
): Promise<PublishPreview> {
	if (request.kind === "document") {
		const effect = await effectOf(
			backend.db,
			operatorId,
			{ edition: documentEdition(request, { format: "pdf" }) },
			conditions,
		);
		return { ...effect, title: request.title, version: request.version, needsConfirmation: false };
	}
	return withCheckedUpload(backend, request, await receive(), async (checked) => {
		const { file, ...effect } = await rehearse(backend, (db) => apply(db, operatorId, checked, conditions));
		const comparison = await compare(backend, file.kind, checked, effect.replaces);
		return { ...effect, ...comparison, title: file.title, version: file.version };
	});
}

async function compare(
	{ files, workers }: Backend,
	kind: PackageKind,
	{ staged: { path }, suspects }: CheckedUpload,
	replaced: PackageFile | null,
) {
	const inUsePath = replaced ? files.pathOf(replaced.checksum) : undefined;
	if (kind === "database") return { review: await workers.run("reviewDatabaseFiles", path, inUsePath, suspects) };
	if (kind === "airports" && inUsePath)
		return { runwayChanges: await workers.run("compareAirportFiles", inUsePath, path) };
	return {};
}
