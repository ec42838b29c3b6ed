import { z } from "zod";

import { idSchema } from "@/contract/common";
import { crewMemberSchema, sharedRecordSchema, shareRequestSchema } from "@/contract/sharing";

import { isUnchanged, notModified } from "../http/etag";
import { idParams, noContent, type Routes } from "../http/routes";
import { HttpError } from "../http-error";

import { deleteShared, listCrew, listShared, share } from "./queries";

export const sendingRoutes: Routes = async (api, { db }) => {
	api.get(
		"/crew",
		{
			schema: {
				summary: "List the pilots of an aircraft's fleet",
				querystring: z.object({ aircraftId: idSchema }),
				response: { 200: z.array(crewMemberSchema) },
			},
		},
		({ caller, query }) => listCrew(db, caller, query.aircraftId),
	);

	api.post(
		"/calculations/:id/share",
		{
			schema: {
				summary: "Send a valid record to pilots of its aircraft's fleet",
				description: "Safe to repeat: a pilot receives a record once.",
				params: idParams,
				body: shareRequestSchema,
				response: noContent,
			},
		},
		async ({ caller, params, body }, reply) => {
			if (body.record.id !== params.id) throw new HttpError("INVALID", "The record's id is not the one in the address");
			await share(db, caller, body);
			return reply.code(204).send();
		},
	);
};

export const inboxRoutes: Routes = async (api, { db }) => {
	api.get(
		"/shared",
		{
			schema: {
				summary: "List the records that were shared with this user",
				response: { 200: z.array(sharedRecordSchema), ...notModified },
			},
		},
		async ({ caller }, reply) =>
			isUnchanged(reply, [caller.inboxRevision]) ? reply.code(304).send(undefined) : listShared(db, caller),
	);

	api.delete(
		"/shared/:id",
		{
			schema: {
				summary: "Delete this user's copy of a shared record, for good",
				params: idParams,
				response: noContent,
			},
		},
		async ({ caller, params }, reply) => {
			await deleteShared(db, caller, params.id);
			return reply.code(204).send();
		},
	);
};
