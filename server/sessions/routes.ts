import rateLimit from "@fastify/rate-limit";

import { signInReplySchema, signInRequestSchema } from "@/contract/account";

import { noContent, type Routes } from "../http/routes";

import { TooManyAttempts } from "./attempts";
import { signIn, signOut } from "./queries";

/** Bounds the hashing that one address can ask of a process. A whole crew room may share an address. */
const SIGN_INS_A_MINUTE = 300;

export const signInRoutes: Routes = async (api, { db }) => {
	await api.register(rateLimit, {
		max: SIGN_INS_A_MINUTE,
		errorResponseBuilder: (_, { ttl }) => new TooManyAttempts(Math.ceil(ttl / 1000)),
	});

	api.post(
		"/auth/sign-in",
		{
			schema: {
				summary: "Start a 30-day session",
				security: [],
				body: signInRequestSchema,
				response: { 200: signInReplySchema },
			},
		},
		({ body, ip }) => signIn(db, body, ip),
	);
};

export const signOutRoutes: Routes = async (api, { db }) => {
	api.post(
		"/auth/sign-out",
		{ schema: { summary: "End this session", response: noContent } },
		async ({ caller }, reply) => {
			await signOut(db, caller);
			return reply.code(204).send();
		},
	);
};
