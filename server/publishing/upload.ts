import { maxUploadBytes, maxUploadMb } from "@/contract/admin";
import type { PackageKind } from "@/contract/package";

import { HttpError } from "../http-error";
import type { Chunks } from "../storage/file-store";

export interface Upload {
	/** The file's name on the admin's device. */
	name?: string;
	content: string | Uint8Array | AsyncIterable<Uint8Array>;
}

export const tooLarge = (kind: PackageKind) =>
	new HttpError("TOO_LARGE", `The file is over the limit of ${maxUploadMb(kind)} MB`);

export const unfit = (problems: string[]) => new HttpError("INVALID", "The file was not published", problems);

/** The upload's bytes. It is refused as soon as they pass the limit for its kind. */
export async function* withinLimit({ content }: Upload, kind: PackageKind) {
	let size = 0;
	for await (const chunk of chunksOf(content)) {
		size += chunk.length;
		if (size > maxUploadBytes(kind)) throw tooLarge(kind);
		yield chunk;
	}
	if (size === 0) throw unfit(["The file is empty"]);
}

function chunksOf(content: Upload["content"]): Chunks {
	if (typeof content === "string") return [Buffer.from(content)];
	return Symbol.asyncIterator in content ? content : [content];
}
