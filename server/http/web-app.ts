import path from "node:path";

import staticFiles from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { notFound } from "../http-error";

const API_PATH = /^\/(auth|package|calculations|shared|crew|deferrals|weather|admin|openapi\.json)(\/|$)/;

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, and its page for each of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined) {
	if (webRoot) {
		await app.register(staticFiles, {
			root: path.resolve(webRoot),
			preCompressed: true,
			dotfiles: "ignore",
			cacheControl: false,
			setHeaders(response, file) {
				const isHashed = HASHED_NAME.test(path.basename(file));
				response.setHeader("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
				response.setHeader("vary", "accept-encoding");
			},
		});
	}

	app.setNotFoundHandler(async (request, reply) => {
		if (webRoot && isAppRoute(request)) return reply.sendFile("index.html");
		throw notFound("address");
	});
}

function isAppRoute({ method, url, headers }: FastifyRequest) {
	const pathname = url.replace(/\?.*/, "");
	if (!["GET", "HEAD"].includes(method) || API_PATH.test(pathname)) return false;
	// A missing script or font must fail, or the page would be cached under its name.
	return path.extname(pathname) === "" || Boolean(headers.accept?.includes("text/html"));
}
