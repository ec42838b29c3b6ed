import type { SwaggerTransform } from "@fastify/swagger";
import { z } from "zod";

import { publishRequestSchema } from "@/contract/admin";
import { publishConditionsSchema } from "@/contract/publishing";

import { describeRoute } from "../http/openapi";

/** OpenAPI lists query parameters one by one, so each kind's are merged and the description says which go together. */
export const describeUpload: SwaggerTransform = (route) => {
	const kinds = publishRequestSchema.options.map(({ shape: { kind, ...fields } }) => ({ kind: kind.value, fields }));
	const querystring = z
		.object(Object.fromEntries(kinds.flatMap(({ fields }) => Object.entries(fields))))
		.partial()
		.extend({ kind: z.enum(kinds.map(({ kind }) => kind)), ...publishConditionsSchema.shape });

	return describeRoute({
		...route,
		schema: {
			...route.schema,
			description: kinds.map(({ kind, fields }) => `- \`${kind}\` takes ${Object.keys(fields).join(", ")}`).join("\n"),
			querystring,
			consumes: ["multipart/form-data"],
			body: z.object({ file: z.file() }),
		},
	});
};
