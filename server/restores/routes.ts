import { noContent, type Routes } from "../http/routes";

import { confirmRestore } from "./queries";

export const restoreRoutes: Routes = async (api, backend) => {
	api.post(
		"/admin/restore/confirm",
		{
			schema: {
				summary: "After a restore, confirm that this server's data is the data to fly with",
				description: "Until then, tablets keep whatever newer data they hold.",
				response: noContent,
			},
		},
		async ({ caller }, reply) => {
			await confirmRestore(backend, caller.operatorId);
			return reply.code(204).send();
		},
	);
};
