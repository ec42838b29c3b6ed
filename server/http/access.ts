import type { FastifyRequest } from "fastify";

import type { Role } from "@/contract/account";

import { HttpError } from "../http-error";
import { type Caller, identify } from "../sessions/queries";
import type { Db } from "../storage/tables";

declare module "fastify" {
	interface FastifyRequest {
		/** Set by `requireSession`. */
		caller: Caller;
	}
}

export const requireSession =
	(db: Db, findCaller = identify) =>
	async (request: FastifyRequest) => {
		const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
		request.caller = await findCaller(db, token);
	};

export const requireRole = (role: Role) => async (request: FastifyRequest) => {
	if (request.caller.role !== role) throw new HttpError("FORBIDDEN", `This needs the ${role} role`);
};
