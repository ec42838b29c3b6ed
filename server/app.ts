import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";

import { aircraftRoutes } from "./aircraft/routes";
import type { Backend } from "./backend";
import { deferralRoutes } from "./deferrals/routes";
import { fleetRoutes } from "./fleets/routes";
import { requireRole, requireSession } from "./http/access";
import { sendError, validateWithSchema } from "./http/errors";
import { guardJsonBodies } from "./http/json-body";
import { describeApi } from "./http/openapi";
import type { Routes } from "./http/routes";
import { SECURITY_HEADERS } from "./http/security-headers";
import { serveWebApp } from "./http/web-app";
import { logIntakeRoutes } from "./log/intake";
import { logRoutes } from "./log/routes";
import { packageRoutes } from "./packages/routes";
import { publishingRoutes } from "./publishing/routes";
import { restoreRoutes } from "./restores/routes";
import { signInRoutes, signOutRoutes } from "./sessions/routes";
import { inboxRoutes, sendingRoutes } from "./sharing/routes";
import { tabletRoutes } from "./tablets/routes";
import { userRoutes } from "./users/routes";
import { weatherFeedRoutes, weatherRoutes } from "./weather/routes";

export interface HttpSettings {
	/** The folder of the web build. Without one, only the API is served. */
	webRoot?: string;
	/** The addresses of proxies whose X-Forwarded-For is believed, separated by commas. */
	trustProxy?: string;
}

const FOR_EVERY_ROLE = [signOutRoutes, packageRoutes, deferralRoutes, inboxRoutes, weatherRoutes, tabletRoutes];
const FOR_DISPATCHERS = [sendingRoutes];
const FOR_ADMINS = [
	userRoutes,
	fleetRoutes,
	aircraftRoutes,
	publishingRoutes,
	weatherFeedRoutes,
	logRoutes,
	restoreRoutes,
];

/** Long enough for the largest document over a slow link. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export function buildServer(backend: Backend, { webRoot, trustProxy }: HttpSettings = {}): FastifyInstance {
	const app = Fastify({
		logger: { level: "warn", stream: process.stderr },
		trustProxy,
		requestTimeout: REQUEST_TIMEOUT_MS,
		frameworkErrors: sendError,
	});
	app.setValidatorCompiler(validateWithSchema);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(sendError);
	guardJsonBodies(app);
	app.decorateRequest("caller");

	app.register(async (root) => {
		await root.register(helmet, SECURITY_HEADERS);
		await describeApi(root);
		await root.register(apiRoutes, backend);
		await serveWebApp(root, webRoot);
	});
	return app;
}

/** The guards run before a body is read, and a route cannot be added outside them by mistake. */
const apiRoutes: Routes = async (api, backend) => {
	const guarded = (guards: ReturnType<typeof requireSession>[], resources: Routes[]) =>
		api.register(async (scope) => {
			for (const guard of guards) scope.addHook("onRequest", guard);
			for (const routes of resources) await scope.register(routes, backend);
		});
	const session = requireSession(backend.db);

	// Replies only: a compressed request could unpack to any size.
	await api.register(compress, { encodings: ["gzip"], globalDecompression: false });

	api.addHook("onRequest", async (_, reply) => void reply.header("cache-control", "no-store"));
	await guarded([], [signInRoutes]);
	// It has a guard of its own, which lets a disabled user hand in the log.
	await guarded([], [logIntakeRoutes]);
	await guarded([session], FOR_EVERY_ROLE);
	await guarded([session, requireRole("dispatcher")], FOR_DISPATCHERS);
	await guarded([session, requireRole("admin")], FOR_ADMINS);
};
