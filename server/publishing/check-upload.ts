import type { PublishRequest } from "@/contract/admin";
import type { ParseResult } from "@/formats/read";

import type { Backend } from "../backend";
import type { StagedFile } from "../storage/file-store";

import type { CheckedFile } from "./data-files";
import { documentEdition } from "./queries";
import { unfit, type Upload, withinLimit } from "./upload";

/** Hashing this much does not hold up other requests. */
const CHUNK_BYTES = 1024 * 1024;

/** `staged` is what tablets will get. */
export type CheckedUpload = CheckedFile & { staged: StagedFile; leftOut: string[] };

function orRefuse<T>(read: ParseResult<T>) {
	if (!read.ok) throw unfit(read.problems);
	return read;
}

function* inChunks(bytes: Uint8Array) {
	for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

/** Streams an upload to disk, has a worker validate it, and keeps the result for as long as `task` runs. */
export function withCheckedUpload<T>(
	{ files, workers }: Backend,
	request: PublishRequest,
	upload: Upload,
	task: (checked: CheckedUpload) => Promise<T>,
): Promise<T> {
	return files.stage(withinLimit(upload, request.kind), async (received) => {
		if (request.kind === "document") {
			const format = orRefuse(await workers.run("readDocumentFormat", received, upload.name)).value;
			return task({ edition: documentEdition(request, format), staged: received, leftOut: [] });
		}
		const { value, leftOut = [] } = orRefuse(await workers.run("readDataFile", request, received.path));
		const { json, ...checked } = value;
		return files.stage(inChunks(json), (staged) => task({ ...checked, staged, leftOut }));
	});
}
