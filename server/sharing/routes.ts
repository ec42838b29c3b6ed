import { z } from "zod";

import { idSchema } from "@/contract/common";
import { memberSchema } from "@/contract/flight";
import { flightReportSchema, inboxSchema, sharedRecordSchema, shareRequestSchema } from "@/contract/sharing";

import { isUnchanged, notModified } from "../http/etag";
import { idParams, noContent, type Routes } from "../http/routes";
import { HttpError } from "../http-error";

import { deleteShared, listFormat1Records, readInbox } from "./inbox";
import { listCrew, report, share } from "./queries";

const cursorSchema = z.string().max(100).optional();

export const sendingRoutes: Routes = async (api, { db }) => {
	api.get(
		"/crew",
		{
			schema: {
				summary: "List the pilots of an aircraft's fleet",
				querystring: z.object({ aircraftId: idSchema }),
				response: { 200: z.array(memberSchema) },
			},
		},
		({ caller, query }) => listCrew(db, caller, query.aircraftId),
	);

	api.post(
		"/calculations/:id/share",
		{
			schema: {
				summary: "Send a valid record to pilots of its aircraft's fleet",
				description: "They join its flight's crew. Safe to repeat: a pilot holds a record once.",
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
	api.post(
		"/flights",
		{
			schema: {
				summary: "Report a flight's correction, or the loadsheets, receipts, acceptances and picks of its cockpit",
				description: "For its crew and its fleet's dispatchers. Safe to repeat.",
				body: flightReportSchema,
				response: noContent,
			},
		},
		async ({ caller, body }, reply) => {
			await report(db, caller, body);
			return reply.code(204).send();
		},
	);

	api.get(
		"/inbox",
		{
			schema: {
				summary: "Fetch the flights and records that are new for this user, a page at a time",
				querystring: z.object({ after: cursorSchema }),
				response: { 200: inboxSchema },
			},
		},
		({ caller, query }) => readInbox(db, caller, query.after),
	);

	api.get(
		"/shared",
		{
			schema: {
				summary: "List the records of format 1 that were shared with this user",
				response: { 200: z.array(sharedRecordSchema), ...notModified },
			},
		},
		async ({ caller }, reply) =>
			isUnchanged(reply, [caller.inboxRevision]) ? reply.code(304).send(undefined) : listFormat1Records(db, caller),
	);

	api.delete(
		"/shared/:id",
		{
			schema: {
				summary: "Delete this user's copy of a shared record, until it is shared again",
				params: idParams,
				querystring: z.object({ seen: cursorSchema.describe("The inbox's cursor when it was deleted") }),
				response: noContent,
			},
		},
		async ({ caller, params, query }, reply) => {
			await deleteShared(db, caller, params.id, query.seen);
			return reply.code(204).send();
		},
	);
};
