import { create } from "zustand";

import { type FlightFile, flightFileSchema } from "@/contract/flight-file";
import type { RecordSummary } from "@/contract/records/summary";
import { newFlightFile } from "@/engine/flight/files";
import { FlightIndex } from "@/engine/flight/flight-index";
import { shardedList } from "@/services/shards";

import { createQueue } from "../queue";
import { reportStorageFault } from "../useStorageFaults";

const NAME = "flights";

const onDevice = shardedList(NAME, { format: 1, schema: flightFileSchema });

/** Every flight that the user has entered or received. It is filled before any screen shows. */
export const useFlights = create<{ flights: FlightIndex }>()(() => ({ flights: new FlightIndex([]) }));

const inTurn = createQueue();
/** `null` while nothing may be written: no one is signed in, or a later version of the app wrote the files. */
let ownerId: string | null = null;
const unsavedIds = new Set<string>();

async function writeUnsaved(): Promise<void> {
	if (ownerId === null || unsavedIds.size === 0) return;
	const ids = [...unsavedIds];
	unsavedIds.clear();
	try {
		await onDevice.write(ownerId, useFlights.getState().flights.all, ids);
		reportStorageFault(NAME, null);
	} catch (error) {
		for (const id of ids) unsavedIds.add(id);
		reportStorageFault(NAME, "unsaved");
		throw error;
	}
}

/** Resolves once every change is on the device, and rejects if one cannot be written. */
export const flushFlights = () => inTurn(writeUnsaved);

export const loadFlights = (userId: string | null) =>
	inTurn(async () => {
		await Promise.allSettled([writeUnsaved()]);
		ownerId = null;
		useFlights.setState({ flights: new FlightIndex([]) });
		const { items, fault } = userId ? await onDevice.read(userId) : { items: [], fault: null };
		unsavedIds.clear();
		ownerId = fault === "newer" ? null : userId;
		reportStorageFault(NAME, fault);
		useFlights.setState({ flights: new FlightIndex(items) });
	});

export const flightFile = (id: string): FlightFile => useFlights.getState().flights.get(id);

/** Keeps these, each merged with any other file of the same flight. They are written in the background. */
export function putFlights(files: FlightFile[]): void {
	if (files.length === 0) return;
	const { flights, changedIds } = useFlights.getState().flights.with(files);
	for (const id of changedIds) unsavedIds.add(id);
	useFlights.setState({ flights });
	void flushFlights();
}

export function changeFlight(id: string, change: (file: FlightFile) => Partial<FlightFile>): void {
	const file = flightFile(id);
	putFlights([{ ...file, ...change(file) }]);
}

/** Gives each record's flight a file, where it has none. The first of a flight's records names its aircraft. */
export function fileFlightsOf(records: RecordSummary[]): void {
	const { flights } = useFlights.getState();
	const files = new Map<string, FlightFile>();
	for (const { flightId, flight, aircraftId, registration } of records) {
		if (!flight || flights.has(flightId) || files.has(flightId)) continue;
		files.set(flightId, newFlightFile(flightId, { flight, aircraft: { id: aircraftId, registration }, revision: 0 }));
	}
	putFlights([...files.values()]);
}
