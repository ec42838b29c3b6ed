import { deferralRequestSchema, deferralSchema } from "@/contract/mel";

import { clearDeferral, defer } from "./queries";
import { idParams, noContent, type Routes } from "../http/routes";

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
		{ schema: { summary: "Clear a deferral, by any id that it was sent with", params: idParams, response: noContent } },
		async ({ caller, params }, reply) => {
			await clearDeferral(backend, caller, params.id);
			return reply.code(204).send();
		},
	);
};
