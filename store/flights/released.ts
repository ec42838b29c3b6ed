import { z } from "zod";

import { idSchema } from "@/contract/common";
import { type Flight, flightSchema, releasedFlightId } from "@/contract/flight";
import { unpack } from "@/contract/stored";
import { newFlightFile } from "@/engine/flight/files";
import { newId } from "@/services/device";
import { keyValues } from "@/services/key-values";
import { userRoot } from "@/services/user-data";

import { scopeKey } from "../useCockpit";

import { changeFlight, flushFlights, putFlights } from "./files";
import { useRecords } from "./records";

// The first release's stores, as far as they are read here.

const cockpitSchema = z.object({
	aircraftId: idSchema.nullable(),
	flight: flightSchema.nullable(),
	recentFlights: z.array(flightSchema),
});
const fleetSchema = z.array(z.object({ id: idSchema, registration: z.string() }));
const packageSchema = z.object({ manifest: z.object({ aircraft: fleetSchema }).nullable() });
const sheetSchema = z.object({
	registration: z.string(),
	flight: flightSchema.nullable(),
	sheetId: idSchema,
	isFinal: z.boolean(),
	entries: z.looseObject({ flightNo: z.string() }),
});
const runwayDraftSchema = z.object({
	subject: z.string(),
	form: z.looseObject({ weightFrom: z.unknown() }).nullable(),
	editedAt: z.number(),
});
const chosenV1Schema = z.object({ choice: z.looseObject({ subject: z.string() }).nullable() });
const ledgerSchema = z.object({ dismissed: z.array(idSchema), deletedEditions: z.record(z.string(), z.int()) });

const REPLACED = ["loadsheet-drafts", "takeoff", "landing", "takeoff-v1", "handoffs", "record-ledger"];

interface Stores {
	userId: string;
	/** `undefined` unless it is there in the first release's format. */
	read: <Value>(name: string, schema: z.ZodType<Value>) => Value | undefined;
	write: (name: string, format: number, data: unknown) => Promise<void>;
}

type Cockpit = z.infer<typeof cockpitSchema>;

/** Moves what the first release kept by scope to the flights that now own it. A start that is cut off repeats it. */
export async function upgradeReleasedStores(userId: string): Promise<void> {
	const prefix = `${userRoot(userId)}/stores/`;
	const texts = await keyValues.readUnder(prefix);
	const stores: Stores = {
		userId,
		read(name, schema) {
			const found = unpack({ format: 1, schema }, texts.get(name) ?? "");
			return found.status === "ready" ? found.value : undefined;
		},
		write: (name, format, data) => keyValues.write(prefix + name, JSON.stringify({ format, data })),
	};
	await moveLedger(stores);
	const cockpit = stores.read("cockpit", cockpitSchema);
	if (cockpit) await moveCockpit(stores, cockpit);
	for (const name of REPLACED) if (texts.has(name)) await keyValues.remove(prefix + name);
}

/** It held, by `sheetId`, the highest edition deleted, and by `sheetId/edition` the most changes that a deleted copy had. */
async function moveLedger({ read, write }: Stores): Promise<void> {
	const ledger = read("record-ledger", ledgerSchema);
	if (!ledger) return;
	const sheets = useRecords.getState().summaries.filter((summary) => summary.kind === "loadsheet");
	for (const [key, count] of Object.entries(ledger.deletedEditions)) {
		const [sheetId = "", edition] = key.split("/");
		const kept = sheets.find((sheet) => sheet.sheetId === sheetId);
		if (!kept || kept.earlierSheetIds) continue;
		const place = edition ? { edition: Number(edition), changes: count } : { edition: count, changes: 0 };
		const deleted = { ...place, id: newId(), aircraftId: kept.aircraftId, sheetId, earlierSheetIds: null };
		changeFlight(kept.flightId, ({ deletedSheets }) => ({ deletedSheets: [...deletedSheets, deleted] }));
	}
	await flushFlights();
	await write("inbox", 1, { cursor: null, dismissed: ledger.dismissed });
}

/** The cockpit itself is written last, since its format says whether this is still to do. */
async function moveCockpit(stores: Stores, cockpit: Cockpit): Promise<void> {
	const { userId, read, write } = stores;
	const { aircraftId, flight } = cockpit;
	const fleet = read("package", packageSchema)?.manifest?.aircraft ?? [];
	const aircraft = fleet.find(({ id }) => id === aircraftId) ?? null;
	const sheets = Object.values(read("loadsheet-drafts", z.record(z.string(), sheetSchema)) ?? {});
	const drafts = sheets.filter(({ isFinal }) => !isFinal);
	const aircraftOf = ({ registration }: { registration: string }) =>
		fleet.find((each) => each.registration === registration) ?? null;
	const idOf = (sheet: z.infer<typeof sheetSchema>) => (sheet.flight ? releasedFlightId(sheet.flight) : sheet.sheetId);

	const entries = drafts.map((draft) => [
		scopeKey(userId, draft.registration, idOf(draft)),
		{ form: draft.entries, flight: draft.flight, editedAt: 0 },
	]);
	await write("draft-loadsheet", 1, Object.fromEntries(entries));
	await moveRunwayDrafts(stores, cockpit, aircraft?.registration ?? "");

	const fileOf = (own: Flight, flown: typeof aircraft) =>
		newFlightFile(releasedFlightId(own), { flight: own, aircraft: flown, revision: 0 });
	const unrecorded = drafts.filter((draft) => !useRecords.getState().byFlightId.has(idOf(draft)));
	putFlights(unrecorded.flatMap((draft) => (draft.flight ? [fileOf(draft.flight, aircraftOf(draft))] : [])));
	if (flight) changeFlight(releasedFlightId(flight), () => ({ plan: { flight, aircraft, revision: 0 } }));
	await flushFlights();

	const loose = sheets.filter((sheet) => !sheet.flight && aircraftOf(sheet));
	const current = loose.find(({ registration }) => registration === aircraft?.registration);
	await write("cockpit", 2, {
		...cockpit,
		flightId: flight ? releasedFlightId(flight) : (current?.sheetId ?? newId()),
		looseIds: Object.fromEntries(loose.map((sheet) => [aircraftOf(sheet)?.id, sheet.sheetId])),
		typedNumber: current?.entries.flightNo,
		commander: "",
	});
}

/** Only the current aircraft and flight had any. */
async function moveRunwayDrafts(
	{ userId, read, write }: Stores,
	{ aircraftId, flight }: Cockpit,
	registration: string,
) {
	const subject = [aircraftId, flight?.number, flight?.date, flight?.departure, flight?.destination].join();
	const key = scopeKey(userId, registration, flight && releasedFlightId(flight));
	for (const name of ["takeoff", "landing"]) {
		const draft = read(name, runwayDraftSchema);
		if (!draft?.form || draft.subject !== subject) continue;
		const keep = (as: string, form: unknown) =>
			write(`draft-${as}`, 1, { [key]: { form, flight, editedAt: draft.editedAt } });
		// It had one landing form, which an immediate return took over.
		await keep(draft.form.weightFrom === "takeoff" ? "return" : name, draft.form);
		const choice = read(`${name}-v1`, chosenV1Schema)?.choice;
		if (choice?.subject === subject) await keep(`${name}-v1`, choice);
	}
}
