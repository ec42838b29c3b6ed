import { z } from "zod";

import { fleetSchema } from "@/contract/account";
import { fleetEditSchema, fleetRequestSchema } from "@/contract/admin";

import { idParams, noContent, type Routes } from "../http/routes";

import { createFleet, deleteFleet, listFleets, renameFleet } from "./queries";

export const fleetRoutes: Routes = async (api, backend) => {
	api.get(
		"/admin/fleets",
		{ schema: { summary: "List the operator's fleets", response: { 200: z.array(fleetSchema) } } },
		({ caller }) => listFleets(backend.db, caller.operatorId),
	);

	api.post(
		"/admin/fleets",
		{ schema: { summary: "Create a fleet, and join it", body: fleetRequestSchema, response: { 201: fleetSchema } } },
		async ({ caller, body }, reply) =>
			reply.code(201).send(await createFleet(backend, caller.operatorId, body, caller.userId)),
	);

	api.put(
		"/admin/fleets/:id",
		{
			schema: { summary: "Rename a fleet", params: idParams, body: fleetEditSchema, response: { 200: fleetSchema } },
		},
		({ caller, params, body }) => renameFleet(backend, caller.operatorId, params.id, body),
	);

	api.delete(
		"/admin/fleets/:id",
		{ schema: { summary: "Delete a fleet that has no aircraft", params: idParams, response: noContent } },
		async ({ caller, params }, reply) => {
			await deleteFleet(backend, caller.operatorId, params.id);
			return reply.code(204).send();
		},
	);
};
