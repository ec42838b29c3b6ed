import { z } from "zod";

import { LOG_BATCH_SIZE, type LogEntry, logEntrySchema } from "@/contract/log";

import { requireSession } from "../http/access";
import { noContent, type Routes } from "../http/routes";
import { HttpError } from "../http-error";
import { type Caller, identifyEvenIfDisabled } from "../sessions/queries";
import type { Db } from "../storage/tables";

import { storeLogEntries } from "./store";

/** It has its own guard: a disabled user's tablet hands in their entries before it is cleared. */
export const logIntakeRoutes: Routes = async (api, { db }) => {
	api.post(
		"/log",
		{
			onRequest: requireSession(db, identifyEvenIfDisabled),
			schema: {
				summary: "Add calculations to the operator's log",
				description: "Safe to repeat. A user sends their own or a colleague's; a disabled user, only their own.",
				body: z.object({ entries: z.array(logEntrySchema).max(LOG_BATCH_SIZE) }),
				response: noContent,
			},
		},
		async ({ caller, body }, reply) => {
			const entries = [];
			for (const entry of body.entries) entries.push({ ...entry, username: await nameOfMaker(db, caller, entry) });
			await storeLogEntries(db, caller, entries);
			return reply.code(204).send();
		},
	);
};

/** The entry's own word stands only for an account that the server no longer has, as after a restore. */
async function nameOfMaker(db: Db, caller: Caller, { userId, username }: LogEntry): Promise<string> {
	if (userId === caller.userId) return caller.username;
	const maker = await db
		.selectFrom("users")
		.select(["operatorId", "username"])
		.where("id", "=", userId)
		.executeTakeFirst();
	if (caller.disabled || (maker && maker.operatorId !== caller.operatorId)) {
		throw new HttpError("FORBIDDEN", "This account may not send another's entries");
	}
	return maker?.username ?? username;
}
