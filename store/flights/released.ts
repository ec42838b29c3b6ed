import { z } from "zod";

import { idSchema } from "@/contract/common";
import { type Flight, flightSchema, releasedFlightId } from "@/contract/flight";
import { unpack } from "@/contract/stored";
import { newFlightFile } from "@/engine/flight/files";
import { newId } from "@/services/device";
import { keyValues } from "@/services/key-values";
import { userRoot } from "@/services/user-data";

import { changeFlight, flushFlights, putFlights } from "./files";
import { useRecords } from "./records";

// The first release's stores, as far as they are read here.

const runwayDraft = z.object({ subject: z.string(), form: z.unknown(), editedAt: z.number() });

const RELEASED = {
	cockpit: z.object({
		aircraftId: idSchema.nullable(),
		flight: flightSchema.nullable(),
		recentFlights: z.array(flightSchema),
	}),
	package: z.object({
		manifest: z.object({ aircraft: z.array(z.object({ id: idSchema, registration: z.string() })) }).nullable(),
	}),
	sheets: z.record(
		z.string(),
		z.object({
			registration: z.string(),
			flight: flightSchema.nullable(),
			sheetId: idSchema,
			isFinal: z.boolean(),
			entries: z.unknown(),
		}),
	),
	ledger: z.object({ dismissed: z.array(idSchema), deletedEditions: z.record(z.string(), z.int()) }),
};

const REPLACED = ["loadsheet-drafts", "takeoff", "landing", "takeoff-v1", "handoffs", "record-ledger"];

/** Moves what the first release kept by scope to the flights that now own it. A start that is cut off repeats it. */
export async function upgradeReleasedStores(userId: string): Promise<void> {
	const prefix = `${userRoot(userId)}/stores/`;
	const texts = await keyValues.readUnder(prefix);
	function read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
		const found = unpack({ format: 1, schema }, texts.get(name) ?? "");
		return found.status === "ready" ? found.value : undefined;
	}
	const write = (name: string, format: number, data: unknown) =>
		keyValues.write(prefix + name, JSON.stringify({ format, data }));

	const ledger = read("record-ledger", RELEASED.ledger);
	if (ledger) {
		keepDeletedSheets(ledger.deletedEditions);
		await flushFlights();
		await write("inbox", 1, { cursor: null, dismissed: ledger.dismissed });
	}

	const cockpit = read("cockpit", RELEASED.cockpit);
	if (cockpit) {
		const { aircraftId, flight } = cockpit;
		const fleet = read("package", RELEASED.package)?.manifest?.aircraft ?? [];
		const aircraft = fleet.find(({ id }) => id === aircraftId) ?? null;
		const sheets = Object.values(read("loadsheet-drafts", RELEASED.sheets) ?? {});
		const keyOf = (registration = "", flightId?: string) => [userId, registration, flightId].filter(Boolean).join("/");

		const drafts = sheets.filter(({ isFinal }) => !isFinal);
		const entries = drafts.map(({ registration, flight: own, sheetId, entries: form }) => [
			keyOf(registration, own ? releasedFlightId(own) : sheetId),
			{ form, flight: own, editedAt: 0 },
		]);
		await write("draft-loadsheet", 1, Object.fromEntries(entries));

		const subject = [aircraftId, flight?.number, flight?.date, flight?.departure, flight?.destination].join();
		for (const name of ["takeoff", "landing"]) {
			const draft = read(name, runwayDraft);
			if (!draft?.form || draft.subject !== subject) continue;
			const key = keyOf(aircraft?.registration, flight ? releasedFlightId(flight) : undefined);
			await write(`draft-${name}`, 1, { [key]: { form: draft.form, flight, editedAt: draft.editedAt } });
		}

		const fileOf = (own: Flight, registration?: string) => {
			const flown = fleet.find((each) => each.registration === registration) ?? null;
			return newFlightFile(releasedFlightId(own), { flight: own, aircraft: flown, revision: 0 });
		};
		const planned = drafts.flatMap((draft) => (draft.flight ? [fileOf(draft.flight, draft.registration)] : []));
		addFlights(planned);
		if (flight) changeFlight(releasedFlightId(flight), () => ({ plan: { flight, aircraft, revision: 0 } }));
		await flushFlights();

		const looseIds = Object.fromEntries(
			fleet.flatMap(({ id, registration }) => {
				const loose = sheets.find((sheet) => !sheet.flight && sheet.registration === registration);
				return loose ? [[id, loose.sheetId]] : [];
			}),
		);
		const flightId = flight ? releasedFlightId(flight) : (looseIds[aircraftId ?? ""] ?? newId());
		await write("cockpit", 2, { ...cockpit, flightId, looseIds, commander: "" });
	}

	for (const name of REPLACED) if (texts.has(name)) await keyValues.remove(prefix + name);
}

function addFlights(files: ReturnType<typeof newFlightFile>[]): void {
	const filed = useRecords.getState().byFlightId;
	putFlights(files.filter(({ id }) => !filed.has(id)));
}

/** By `sheetId`, the highest edition deleted; by `sheetId/edition`, the most changes that a deleted copy had. */
function keepDeletedSheets(deletedEditions: Record<string, number>): void {
	const sheets = useRecords.getState().summaries.filter((summary) => summary.kind === "loadsheet");
	for (const [key, count] of Object.entries(deletedEditions)) {
		const [sheetId, edition] = key.split("/");
		const kept = sheets.find((sheet) => sheet.sheetId === sheetId);
		if (!kept) continue;
		const place = edition ? { edition: Number(edition), changes: count } : { edition: count, changes: 0 };
		const deleted = {
			...place,
			id: newId(),
			aircraftId: kept.aircraftId,
			sheetId: kept.sheetId,
			earlierSheetIds: null,
		};
		changeFlight(kept.flightId, ({ deletedSheets }) => ({ deletedSheets: [...deletedSheets, deleted] }));
	}
}
