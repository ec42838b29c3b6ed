import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { maxUploadBytes, publishRequestSchema } from "@/contract/admin";
import type { PackageKind } from "@/contract/package";
import {
	publishConditionsSchema,
	publishedFileSchema,
	publishPreviewSchema,
	publishReplySchema,
} from "@/contract/publishing";

import { idParams, noContent, type Routes } from "../http/routes";

import { describeUpload } from "./openapi";
import { previewPublish, publish } from "./publish";
import { withdraw } from "./queries";
import { listPublished } from "./suspects";
import { tooLarge, unfit, type Upload } from "./upload";
import { workbookRoutes } from "./workbook-routes";

/** More than the boundaries and headers around a file can take. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const uploadQuery = publishRequestSchema.and(publishConditionsSchema);

export const publishingRoutes: Routes = async (api, backend) => {
	await api.register(workbookRoutes, backend);
	// The parser would cut a long file short without an error, so `publish` does the counting.
	await api.register(multipart, { limits: { fileSize: Infinity, parts: 20 } });
	// A browser reads the reply only when it has sent everything, so the rest is read and dropped.
	api.addHook("onSend", async ({ raw }) => void raw.unpipe().resume());

	api.get(
		"/admin/publish",
		{ schema: { summary: "List every published file", response: { 200: z.array(publishedFileSchema) } } },
		({ caller }) => listPublished(backend.db, caller.operatorId),
	);

	api.post(
		"/admin/publish",
		{
			config: { swaggerTransform: describeUpload },
			schema: { summary: "Publish a file", querystring: uploadQuery, response: { 201: publishReplySchema } },
		},
		async (request, reply) => {
			const { caller, query } = request;
			const upload = await receiveUpload(request, query.kind);
			const conditions = { ...query, senderId: caller.userId };
			const published = await publish(
				backend,
				caller.operatorId,
				publishRequestSchema.parse(query),
				upload,
				conditions,
			);
			return reply.code(201).send(published);
		},
	);

	api.post(
		"/admin/publish/preview",
		{
			config: { swaggerTransform: describeUpload },
			schema: {
				summary: "Say what publishing a file would do, and change nothing. A document needs no body",
				querystring: uploadQuery,
				response: { 200: publishPreviewSchema },
			},
		},
		(request) => {
			const { caller, query } = request;
			const receive = () => receiveUpload(request, query.kind);
			return previewPublish(backend, caller.operatorId, publishRequestSchema.parse(query), receive, query);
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
