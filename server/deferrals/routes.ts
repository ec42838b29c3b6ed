import { z } from "zod";

import { instantSchema } from "@/contract/common";
import { clearRequestSchema, deferralRequestSchema, deferralSchema } from "@/contract/mel";

import { idParams, noContent, type Routes } from "../http/routes";

import { clearDeferral } from "./clear";
import { defer } from "./defer";

export const deferralRoutes: Routes = async (api, backend) => {
	api.post(
		"/deferrals",
		{
			schema: {
				summary: "Defer a MEL item",
				description:
					"Safe to repeat. If the item is already open, the reply is that deferral, with the earlier expiry.",
				body: deferralRequestSchema,
				response: { 200: deferralSchema },
			},
		},
		({ caller, body }) => defer(backend, caller, body),
	);

	api.post(
		"/deferrals/:id/clear",
		{
			schema: {
				summary: "Clear a deferral, by any id that it was sent with",
				description:
					"It is refused if the deferral has an entry that is not among `entryIds` or, without those, was made after `at`.",
				params: idParams,
				querystring: z.object({ at: instantSchema.optional() }),
				body: clearRequestSchema.nullish(),
				response: noContent,
			},
		},
		async ({ caller, params, query, body }, reply) => {
			await clearDeferral(backend, caller, params.id, { ...query, ...body });
			return reply.code(204).send();
		},
	);
};
