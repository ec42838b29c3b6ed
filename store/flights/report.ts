import { z } from "zod";

import type { User } from "@/contract/account";
import { flightIdSchema } from "@/contract/flight";
import type { FlightFile } from "@/contract/flight-file";
import { MAX_SHEETS_REPORTED } from "@/contract/sharing";
import { isOnFlight } from "@/engine/flight/files";
import { flightApi } from "@/services/flight-api";
import { readRecord } from "@/services/record-files";

import { defineMessage, type Delivery } from "../outbox";
import { refusalIn } from "../sync-outbox";
import { signedInUser } from "../useSession";

import { changeFlight, flightFile } from "./files";
import { recordsOf } from "./records";

/** A pilot's sheets go to dispatch by themselves. A dispatcher's wait until they are shared. */
function unsentSheetIds(file: FlightFile, { role }: User): string[] {
	if (role !== "pilot") return [];
	return recordsOf(file)
		.filter(({ kind, id, senderName }) => kind === "loadsheet" && !senderName && !file.shared?.sheetIds.includes(id))
		.map(({ id }) => id);
}

const unsentMarks = ({ marks, shared }: FlightFile) =>
	marks.filter((mark) => !shared?.marks.some(({ id }) => id === mark.id));

/** Whether this tablet knows something of the flight that the server should. A pilot's own flight stays here. */
function hasUnsent(file: FlightFile, user: User): boolean {
	const { plan, shared } = file;
	if (!plan?.aircraft) return false;
	if (!shared) return user.role === "dispatcher";
	if (!isOnFlight(shared, user.id)) return false;
	return plan.revision > shared.plan.revision || unsentMarks(file).length + unsentSheetIds(file, user).length > 0;
}

const DONE: Delivery = { status: "ok" };

/** The message names only the flight, and what is sent is the flight as it then stands. */
async function send({ flightId }: { flightId: string }, signal: AbortSignal): Promise<Delivery> {
	const user = signedInUser();
	const file = flightFile(flightId);
	if (!file.plan || !hasUnsent(file, user)) return DONE;
	// The server's answer to these prompts the next report, with any that are left.
	const ids = unsentSheetIds(file, user).slice(0, MAX_SHEETS_REPORTED);
	const reads = await Promise.all(ids.map((id) => readRecord(user.id, id)));
	const sheets = reads.flatMap((read) => (read.status === "ready" ? [read.value.record] : []));
	const outcome = await flightApi.report({ ids: file.ids, plan: file.plan, marks: unsentMarks(file), sheets }, signal);

	const refusal = refusalIn(outcome);
	// A refusal is shown with the flight, and the next change to it tries again.
	if (refusal !== file.refusal) changeFlight(flightId, () => ({ refusal }));
	return DONE;
}

const reports = defineMessage({ kind: "flight", format: 1, schema: z.object({ flightId: flightIdSchema }), send });

/** Tells the server at the next sync. What cannot be queued is found again when the app next starts. */
export async function reportFlight(flightId: string): Promise<void> {
	if (hasUnsent(flightFile(flightId), signedInUser())) await Promise.allSettled([reports.post({ flightId })]);
}
