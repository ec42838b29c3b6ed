import { z } from "zod";

import { instantSchema } from "@/contract/common";
import { deferralRequestSchema, deferralSchema } from "@/contract/mel";

import { idParams, noContent, type Routes } from "../http/routes";

import { clearDeferral, defer } from "./queries";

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
				description: "`at` is when the crew cleared it. It is refused if the item has been deferred again since.",
				params: idParams,
				querystring: z.object({ at: instantSchema.optional() }),
				response: noContent,
			},
		},
		async ({ caller, params, query }, reply) => {
			await clearDeferral(backend, caller, params.id, query.at);
			return reply.code(204).send();
		},
	);
};
