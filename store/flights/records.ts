import { create } from "zustand";

import type { FlightFile } from "@/contract/flight-file";
import type { RecordSummary } from "@/contract/records/summary";
import { readSavedRecord } from "@/contract/records/upgrade";
import type { AnyRecord } from "@/contract/sharing";
import type { FlightIndex } from "@/engine/flight/flight-index";
import { latestFirst, type Leg, legOf } from "@/engine/flight/leg";
import { summarise } from "@/engine/flight/summarise";
import { remember } from "@/engine/remember";
import { groupBy } from "@/formats/entries";
import { deleteRecord, listRecords, type RecordListing, summaryFiles, writeRecord } from "@/services/record-files";

import { createQueue } from "../queue";

import { fileFlightsOf, useFlights } from "./files";

type Records = RecordListing & {
	byFlightId: Map<string, RecordSummary[]>;
	legs: WeakMap<FlightIndex, Map<string, Leg>>;
};

function indexed({ summaries, unreadable }: RecordListing): Records {
	const byFlightId = groupBy(summaries, ({ flightId }) => flightId);
	return { summaries, unreadable, byFlightId, legs: new WeakMap() };
}

const NONE = indexed({ summaries: [], unreadable: [] });

/** The user's saved and received records. It is filled before any screen shows. */
export const useRecords = create<Records>()(() => NONE);

export const recordsOf = ({ ids }: FlightFile, { byFlightId } = useRecords.getState()): RecordSummary[] =>
	ids.flatMap((id) => byFlightId.get(id) ?? []);

/** Memoised until a flight or a record changes, since every row of History asks for its leg. */
export function legIn(flights: FlightIndex, records: Records, flightId: string, aircraftId: string | null): Leg {
	const legs = remember(records.legs, flights, () => new Map<string, Leg>());
	const file = flights.get(flightId);
	return remember(legs, `${flightId}/${aircraftId}`, () => legOf(file, recordsOf(file, records), aircraftId));
}

export const legNow = (flightId: string, aircraftId: string | null) =>
	legIn(useFlights.getState().flights, useRecords.getState(), flightId, aircraftId);

const inTurn = createQueue();

/** Waits for any save under way, so that none crosses from one user to the next. */
export const loadRecords = (userId: string | null) =>
	inTurn(async () => {
		useRecords.setState(NONE);
		if (!userId) return;
		const listing = await listRecords(userId);
		fileFlightsOf([...listing.summaries].sort(latestFirst));
		useRecords.setState(indexed(listing));
	});

/** Puts `added` in the place of the records with these ids. */
async function relist(userId: string, ids: string[], added: RecordListing): Promise<void> {
	const before = useRecords.getState();
	const stays = ({ id }: { id: string }) => !ids.includes(id);
	const summaries = [...before.summaries.filter(stays), ...added.summaries];
	fileFlightsOf(added.summaries);
	useRecords.setState(indexed({ summaries, unreadable: [...before.unreadable.filter(stays), ...added.unreadable] }));
	await Promise.allSettled([summaryFiles.write(userId, summaries, ids)]);
}

export type Arrival = { record: AnyRecord; senderName: string | null };

/** Rejects unless all are on the device. One that this version cannot read is kept for a later one, and listed. */
export const keepRecords = (userId: string, arrivals: Arrival[]): Promise<RecordSummary[]> =>
	inTurn(async () => {
		const added: RecordListing = { summaries: [], unreadable: [] };
		for (const { record, senderName } of arrivals) {
			await writeRecord(userId, record, senderName);
			const read = readSavedRecord(record);
			if (read.status === "ready") added.summaries.push(summarise(read.value, senderName));
			else added.unreadable.push({ id: record.id, status: read.status });
		}
		const ids = arrivals.map(({ record }) => record.id);
		if (ids.length > 0) await relist(userId, ids, added);
		return added.summaries;
	});

export const dropRecord = (userId: string, id: string) =>
	inTurn(async () => {
		await deleteRecord(userId, id);
		await relist(userId, [id], NONE);
	});
