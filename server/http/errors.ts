import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from "fastify";
import type { ZodType } from "zod";

import { API_ERROR_STATUS, type ApiErrorBody } from "@/contract/api-error";
import { readWith } from "@/formats/read";

import { HttpError } from "../http-error";
import { TooManyAttempts } from "../sessions/attempts";

const invalid = (problems: string[]) => ({ error: new HttpError("INVALID", "The request is not valid", problems) });

/** Checks each part of a request, and names its faults in the same words as a file's. */
export const validateWithSchema: FastifySchemaCompiler<ZodType> =
	({ schema }) =>
	(data: unknown) => {
		const read = readWith(schema, data);
		if (!read.ok) return invalid(read.problems);
		// PostgreSQL cannot hold this character in text.
		if (JSON.stringify(read.value).includes("\\u0000")) return invalid(["A field holds a NUL character"]);
		return { value: read.value };
	};

/** Every failure leaves as an `ApiErrorBody`. The cause of a fault goes to the log, never to the client. */
export function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
	const { code, message, problems } = asHttpError(error);
	if (code === "SERVER_FAULT") request.log.error(error);
	if (error instanceof TooManyAttempts) reply.header("retry-after", error.waitSeconds);
	const body: ApiErrorBody = { code, message, problems };
	reply.code(API_ERROR_STATUS[code]).type("application/json").header("cache-control", "no-store");
	return reply.send(JSON.stringify(body));
}

function asHttpError(error: FastifyError | HttpError): HttpError {
	if (error instanceof HttpError) return error;
	const status = error.statusCode ?? 500;
	if (status === 413) return new HttpError("TOO_LARGE", "The request is too large");
	if (status < 500) return new HttpError("INVALID", error.message);
	return new HttpError("SERVER_FAULT", "The server could not finish this. Try again");
}
