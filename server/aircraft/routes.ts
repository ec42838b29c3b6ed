import { z } from "zod";

import { aircraftEditSchema, aircraftRequestSchema } from "@/contract/admin";
import { aircraftSchema } from "@/contract/aircraft";

import { idParams, noContent, type Routes } from "../http/routes";

import { deleteAircraft, requirePlausible, saveAircraft } from "./changes";
import { listAircraft } from "./queries";

export const aircraftRoutes: Routes = async (api, backend) => {
	api.get(
		"/admin/aircraft",
		{ schema: { summary: "List the aircraft of every fleet", response: { 200: z.array(aircraftSchema) } } },
		({ caller }) => listAircraft(backend.db, caller.operatorId),
	);

	api.post(
		"/admin/aircraft",
		{ schema: { summary: "Add an aircraft", body: aircraftRequestSchema, response: { 201: aircraftSchema } } },
		async ({ caller, body }, reply) => {
			await requirePlausible(backend, caller.operatorId, body);
			return reply.code(201).send(await saveAircraft(backend, caller.operatorId, body));
		},
	);

	api.put(
		"/admin/aircraft/:id",
		{
			schema: {
				summary: "Edit an aircraft",
				params: idParams,
				body: aircraftEditSchema,
				response: { 200: aircraftSchema },
			},
		},
		async ({ caller, params, body }) => {
			await requirePlausible(backend, caller.operatorId, body);
			return saveAircraft(backend, caller.operatorId, body, params.id);
		},
	);

	api.delete(
		"/admin/aircraft/:id",
		{ schema: { summary: "Delete an aircraft that has no open deferral", params: idParams, response: noContent } },
		async ({ caller, params }, reply) => {
			await deleteAircraft(backend, caller.operatorId, params.id);
			return reply.code(204).send();
		},
	);
};
