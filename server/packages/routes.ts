import { open } from "node:fs/promises";

import { z } from "zod";

import { sha256Schema } from "@/contract/common";
import { manifestSchema } from "@/contract/package";
import { tabletReportSchema } from "@/contract/tablet";

import { isUnchanged, notModified } from "../http/etag";
import { idParams, type Routes } from "../http/routes";
import { noticeRestore } from "../restores/queries";
import { noteSync } from "../tablets/queries";

import { getListedFile, readManifest } from "./manifest";

const bytes = (description: string) => ({
	description,
	content: { "application/octet-stream": { schema: z.unknown() } },
});

/** A range of any other form, or past the end, is ignored, as HTTP allows. */
function readRange(header: string | undefined, size: number) {
	const [, first, last] = header?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
	const range = { start: Number(first), end: Math.min(last ? Number(last) : size, size - 1) };
	return range.start <= range.end ? range : undefined;
}

export const packageRoutes: Routes = async (api, backend) => {
	const { db, files } = backend;

	api.get(
		"/package",
		{
			schema: {
				summary: "The manifest: the user's aircraft, with their files and open deferrals",
				description: "It counts as the user's last sync.",
				headers: tabletReportSchema,
				response: { 200: manifestSchema, ...notModified },
			},
		},
		async ({ caller, headers }, reply) => {
			await noteSync(db, caller.userId, headers);
			await noticeRestore(backend, caller, headers);
			// An app drops the fields that it does not know, so once updated it must read the manifest afresh.
			if (isUnchanged(reply, [headers["app-version"] ?? "first", caller.userId, caller.operatorRevision]))
				return reply.code(304).send(undefined);
			return readManifest(db, caller, headers);
		},
	);

	api.get(
		"/package/:id",
		{
			// A range counts the bytes of the file as it is.
			config: { compress: false },
			schema: {
				summary: "Download a file in the manifest",
				description: "`checksum` names the version. Without it, the current one is sent.",
				params: idParams,
				querystring: z.object({ checksum: sha256Schema.optional() }),
				response: {
					200: bytes("The bytes whose SHA-256 is the manifest's checksum"),
					206: bytes("The part that the Range header asks for"),
				},
			},
		},
		async ({ caller, params, query, headers }, reply) => {
			const { checksum, size } = await getListedFile(db, caller, params.id, query.checksum);
			const range = readRange(headers.range, size);
			const file = await open(files.pathOf(checksum));
			if (range) reply.code(206).header("content-range", `bytes ${range.start}-${range.end}/${size}`);
			return reply
				.type("application/octet-stream")
				.headers({
					"accept-ranges": "bytes",
					"content-length": range ? range.end - range.start + 1 : size,
					"content-disposition": "attachment",
				})
				.send(file.createReadStream(range));
		},
	);
};
