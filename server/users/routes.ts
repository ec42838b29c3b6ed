import { z } from "zod";

import { userSchema } from "@/contract/account";
import { listedUserSchema, newUserSchema, userChangeSchema } from "@/contract/admin";

import { idParams, type Routes } from "../http/routes";
import { listSyncFacts } from "../tablets/queries";

import { changeUser, createUser, listUsers } from "./queries";

export const userRoutes: Routes = async (api, backend) => {
	api.get(
		"/admin/users",
		{
			schema: {
				summary: "List the operator's users, with each one's last sync",
				response: { 200: z.array(listedUserSchema) },
			},
		},
		async ({ caller: { operatorId } }) => {
			const syncs = await listSyncFacts(backend.db, operatorId);
			return (await listUsers(backend.db, operatorId)).map((user) => ({
				...user,
				lastSync: syncs.get(user.id) ?? null,
			}));
		},
	);

	api.post(
		"/admin/users",
		{ schema: { summary: "Create a user", body: newUserSchema, response: { 201: userSchema } } },
		async ({ caller, body }, reply) => reply.code(201).send(await createUser(backend, caller.operatorId, body)),
	);

	api.patch(
		"/admin/users/:id",
		{
			schema: {
				summary: "Set a user's role, fleets or password, or disable or enable them",
				params: idParams,
				body: userChangeSchema,
				response: { 200: userSchema },
			},
		},
		({ caller, params, body }) => changeUser(backend, caller.operatorId, params.id, body),
	);
};
