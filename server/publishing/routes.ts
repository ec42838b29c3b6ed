import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { maxUploadBytes, publishReplySchema, publishRequestSchema } from "@/contract/admin";
import { packageFileSchema, type PackageKind } from "@/contract/package";

import { idParams, noContent, type Routes } from "../http/routes";
import { listFiles } from "../packages/queries";

import { describeUpload } from "./openapi";
import { publish } from "./publish";
import { withdraw } from "./queries";
import { tooLarge, unfit, type Upload } from "./upload";

/** More than the boundaries and headers around a file can take. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export const publishingRoutes: Routes = async (api, backend) => {
	// The parser would cut a long file short without an error, so `publish` does the counting.
	await api.register(multipart, { limits: { fileSize: Infinity, parts: 20 } });

	api.get(
		"/admin/publish",
		{ schema: { summary: "List every published file", response: { 200: z.array(packageFileSchema) } } },
		({ caller }) => listFiles(backend.db, caller.operatorId),
	);

	api.post(
		"/admin/publish",
		{
			config: { swaggerTransform: describeUpload },
			schema: {
				summary: "Publish a file",
				querystring: publishRequestSchema,
				response: { 201: publishReplySchema },
			},
		},
		async (request, reply) => {
			try {
				const upload = await receiveUpload(request, request.query.kind);
				return reply.code(201).send(await publish(backend, request.caller.operatorId, request.query, upload));
			} finally {
				// A browser reads the reply only when it has sent everything, so the rest is read and dropped.
				request.raw.unpipe().resume();
			}
		},
	);

	api.delete(
		"/admin/publish/:id",
		{ schema: { summary: "Withdraw a file", params: idParams, response: noContent } },
		async ({ caller, params }, reply) => {
			await withdraw(backend, caller.operatorId, params.id);
			return reply.code(204).send();
		},
	);
};

async function receiveUpload(request: FastifyRequest, kind: PackageKind): Promise<Upload> {
	if (Number(request.headers["content-length"]) > maxUploadBytes(kind) + MULTIPART_OVERHEAD_BYTES) throw tooLarge(kind);
	const part = await request.file().catch(() => undefined);
	if (!part) throw unfit(["No file came with the request. Send it as multipart/form-data"]);
	return { name: part.filename, content: whole(part.file) };
}

/** A body that breaks off is the sender's fault, not the server's. */
async function* whole(chunks: AsyncIterable<Uint8Array>) {
	try {
		yield* chunks;
	} catch {
		throw unfit(["The upload was cut short"]);
	}
}
