import { open } from "node:fs/promises";

import { z } from "zod";

import { manifestSchema } from "@/contract/package";

import { isUnchanged, notModified } from "../http/etag";
import { idParams, type Routes } from "../http/routes";

import { getListedFile, MANIFEST_FORMAT, readManifest } from "./manifest";

export const packageRoutes: Routes = async (api, { db, files }) => {
	api.get(
		"/package",
		{
			schema: {
				summary: "The manifest: the user's aircraft, with their files and open deferrals",
				response: { 200: manifestSchema, ...notModified },
			},
		},
		async ({ caller }, reply) => {
			if (isUnchanged(reply, [MANIFEST_FORMAT, caller.userId, caller.operatorRevision]))
				return reply.code(304).send(undefined);
			return readManifest(db, caller);
		},
	);

	api.get(
		"/package/:id",
		{
			schema: {
				summary: "Download the current version of a file in the manifest",
				params: idParams,
				response: {
					200: {
						description: "The bytes whose SHA-256 is the manifest's checksum",
						content: { "application/octet-stream": { schema: z.unknown() } },
					},
				},
			},
		},
		async ({ caller, params }, reply) => {
			const { checksum } = await getListedFile(db, caller, params.id);
			const file = await open(files.pathOf(checksum));
			return reply
				.type("application/octet-stream")
				.headers({ "content-length": (await file.stat()).size, "content-disposition": "attachment" })
				.send(file.createReadStream());
		},
	);
};
