import type { FastifyInstance } from "fastify";

import { inspectJson } from "@/formats/json-shape";

import { HttpError } from "../http-error";

/** On every route, refuses JSON that would exhaust the stack, or lose a value, before anything walks it. */
export function guardJsonBodies(app: FastifyInstance) {
	const parse = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
		const { excess, repeatedKey } = inspectJson(text);
		const problem = excess ?? repeatedKey;
		if (problem) done(new HttpError("INVALID", "The request is not valid", [problem]));
		else void parse(request, text, done);
	});
}
