import { buffer } from "node:stream/consumers";

import type { PublishReply, PublishRequest } from "@/contract/admin";

import type { Backend } from "../backend";
import { keepingDeferrals } from "../deferrals/protection";
import { changeOperator } from "../operators/queries";
import type { StagedFile } from "../storage/file-store";

import { readDataFile } from "./data-files";
import { readDocumentFormat } from "./document-format";
import { type Edition, makeCurrent } from "./queries";
import { type Upload, withinLimit } from "./upload";
import { missingPenalties } from "./warnings";

/** Validates a file and makes it the current version of its package. A refusal changes nothing. */
export async function publish(
	backend: Backend,
	operatorId: string,
	request: PublishRequest,
	upload: Upload,
): Promise<PublishReply> {
	const chunks = withinLimit(upload, request.kind);

	// A document streams to disk. A data file has to be read whole to be validated.
	if (request.kind === "document") {
		return backend.files.stage(chunks, async (staged) => {
			const details = { ...request, format: await readDocumentFormat(staged, upload.name) };
			return commit(backend, operatorId, { identity: [request.manual, request.title], details }, staged);
		});
	}
	const { data, ...edition } = readDataFile(request, await buffer(chunks));
	const normalised = Buffer.from(JSON.stringify(data));
	return backend.files.stage([normalised], (staged) => commit(backend, operatorId, edition, staged));
}

function commit(backend: Backend, operatorId: string, edition: Edition, staged: StagedFile) {
	return changeOperator(backend, operatorId, async (db) => {
		const file = await keepingDeferrals(db, operatorId, () => makeCurrent(db, operatorId, edition, staged));
		// After the last check and before the commit: no row ever names a file that is not in the store.
		await backend.files.keep(staged);
		return { file, warnings: await missingPenalties(db, operatorId, file) };
	});
}
