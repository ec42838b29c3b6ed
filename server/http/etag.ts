import type { FastifyReply } from "fastify";
import { z } from "zod";

export const notModified = { 304: z.undefined().describe("Unchanged since the ETag in If-None-Match") };

/** Tags the reply with what its content depends on, and tells whether the client already has that content. */
export function isUnchanged(reply: Pick<FastifyReply, "request" | "raw">, dependsOn: (string | number)[]): boolean {
	const tag = dependsOn.join(".");
	reply.raw.setHeader("etag", `"${tag}"`);
	// A proxy that compresses the reply decorates its tag, as in W/"…" or "…-gzip".
	return reply.request.headers["if-none-match"]?.includes(tag) ?? false;
}
