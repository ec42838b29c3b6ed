import swagger, { type SwaggerTransform } from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { apiErrorSchema } from "@/contract/api-error";

export const describeRoute: SwaggerTransform = (route) => {
	const response = Object.assign({ default: apiErrorSchema.describe("A refusal") }, route.schema.response);
	return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
};

/** Describes each route that is registered after it, from the route's own schemas. */
export async function describeApi(app: FastifyInstance) {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Flight Crew Performance", version: "1" },
			components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
			security: [{ session: [] }],
		},
		transform: describeRoute,
	});
	app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}
