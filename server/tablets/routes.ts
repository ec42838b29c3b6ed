import { userIdsSchema } from "@/contract/tablet";

import type { Routes } from "../http/routes";

import { keepDisabled } from "./queries";

export const tabletRoutes: Routes = async (api, { db }) => {
	api.post(
		"/auth/disabled",
		{
			schema: {
				summary: "Which of the users who have data on a tablet are disabled",
				body: userIdsSchema,
				response: { 200: userIdsSchema },
			},
		},
		async ({ body }) => ({ userIds: await keepDisabled(db, body.userIds) }),
	);
};
