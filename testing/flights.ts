import { renderHook, waitFor } from "@testing-library/react-native";

import { calculateLanding, calculateLoadsheet, calculateTakeoff, loadDatabase } from "@/engine";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { newRunwayHeader, newSheetHeader } from "@/hooks/record-header";
import { readRecord } from "@/services/record-files";
import { startApp } from "@/store/account";
import { shareRecord } from "@/store/flights/actions";
import { flushFlights, useFlights } from "@/store/flights/files";
import { legNow } from "@/store/flights/records";
import { flushStores } from "@/store/persisted";
import { syncNow, withoutSync } from "@/store/sync";
import { openFlight, useCockpit } from "@/store/useCockpit";
import { usePackage } from "@/store/usePackage";
import { saveRecord, saveSheetChange, useRecords } from "@/store/useRecords";
import { signedInUser } from "@/store/useSession";

import { signedIn } from "./signed-in";
import { copyStorage, tablet } from "./tablet/hardware";
import { sample, TestServer } from "./test-server";

// Several tablets on one real server, and what their users do to a flight. Only one app runs at a time.

export const AF300 = { number: "AF300", date: "2027-01-06", departure: "LFPG", destination: "EGLL" };

/** Signs each user in on a tablet of their own. The tablets reach the server only in `sync` and `share`. */
export async function tabletsOf(usernames, server = new TestServer().publishSample()) {
	const storages = {};
	let running;
	async function putAway() {
		await withoutSync(() => flushStores().then(flushFlights));
		storages[running] = copyStorage(tablet);
	}
	for (running of usernames) {
		await signedIn({ username: running, server });
		await putAway();
	}
	server.isReachable = false;

	/** Restarts the app on this user's tablet. */
	async function on(username) {
		if (username === running) return;
		await putAway();
		Object.assign(tablet, copyStorage(storages[(running = username)]));
		await startApp();
	}

	async function online(task = async () => {}) {
		await withoutSync(flushStores);
		server.isReachable = true;
		const outcome = await task();
		// The second pass carries the receipts for what the first has brought.
		await syncNow();
		await syncNow();
		await withoutSync(flushStores);
		server.isReachable = false;
		return outcome;
	}

	const idsOf = (names) => names.map((name) => server.users[name].id);
	return {
		server,
		on,
		async sync(...names) {
			for (const name of names) await on(name).then(() => online());
		},
		/** From the tablet that is running. */
		share: (record, to = ["pilot", "copilot"], removed = []) =>
			online(() => shareRecord(record, idsOf(to), idsOf(removed))),
	};
}

export const currentLeg = () => legNow(useCockpit.getState().flightId, useCockpit.getState().aircraftId);

/** As a tap on the one flight that Home lists. */
export const openDispatched = () => openFlight(useFlights.getState().flights.all.find(({ shared }) => shared).id);

export const recordOf = async ({ id }) => (await readRecord(signedInUser().id, id)).value.record;

let loaded;
const database = () => (loaded ??= loadDatabase(sample().database).database);

function aircraftData(deferrals = []) {
	const { manifest } = usePackage.getState();
	const aircraft = manifest.aircraft.find(({ id }) => id === useCockpit.getState().aircraftId);
	const entry = manifest.files.find(({ id }) => id === aircraft.perfDbId);
	return {
		aircraft,
		entry,
		deferrals: deferrals.map((number) => ({ item: sample().mel.items.find((item) => item.number === number) })),
	};
}

/** Finalises the current leg's next edition. More fuel makes it heavier. */
export async function finalise(blockFuelKg = 8000) {
	const data = aircraftData();
	const { dow, doi } = data.aircraft;
	const { loading, envelope } = sample().database;
	const result = calculateLoadsheet(database(), {
		...{ dow, doi, crew: { deck: 2, cabin: 4 }, blockFuelKg, taxiFuelKg: 200, tripFuelKg: 4000, fuelDensity: 0.8 },
		...{ paxByZone: loading.zones.map(() => 30), cargoByHoldKg: loading.holds.map(() => 400) },
	});
	const record = {
		...newSheetHeader(data, true),
		...{ kind: "loadsheet", status: "final", commander: "Amos", standard: { dow, doi }, runwayLimit: null },
		...{ balance: { loading, envelope }, result, lastMinute: null },
	};
	await saveRecord(record);
	return record;
}

/** Puts 50 kg on the sheet in force as a last-minute change. */
export async function changeLastMinute() {
	const record = await recordOf(currentLeg().sheets.inForce);
	const { input } = record.result;
	const result = calculateLoadsheet(database(), {
		...input,
		cargoByHoldKg: input.cargoByHoldKg.with(0, input.cargoByHoldKg[0] + 50),
	});
	const { changes = [], before = record.result } = record.lastMinute ?? {};
	const change = { at: new Date().toISOString(), by: signedInUser().username, lines: [{ hold: "1", massKg: 50 }] };
	await saveSheetChange({ ...record, result, lastMinute: { changes: [...changes, change], before } });
	return recordOf(currentLeg().sheets.inForce);
}

export const sampleAirport = (icao) => sample().airports.airports.find((airport) => airport.icao === icao);

/** Publishes the airports again, with a change to LFPG's first runway, and gives that airport. */
export function republishRunway(server, change) {
	const airport = sampleAirport("LFPG");
	const changed = { ...airport, runways: airport.runways.with(0, { ...airport.runways[0], ...change }) };
	const airports = sample().airports.airports.map((each) => (each === airport ? changed : each));
	const version = String(server.rows("packageVersions").length);
	server.publish({ kind: "airports", title: "Airports", version }, { ...sample().airports, airports });
	return changed;
}

const CALCULATIONS = {
	takeoff: { calculate: calculateTakeoff, flap: "auto", icao: "LFPG", weight: "towKg" },
	landing: { calculate: calculateLanding, flap: "30", icao: "EGLL", weight: "lwKg" },
};

/** Saves a takeoff or a landing on the airport's first runway, at the weight of the sheet in force unless one is given. */
export async function saveOnRunway(kind, { airport = undefined, deferrals = [], role = undefined, ...typed } = {}) {
	const { calculate, flap, icao, weight } = CALCULATIONS[kind];
	const place = airport ?? sampleAirport(icao);
	const [runway] = place.runways;
	const sheet = currentLeg().sheets.inForce?.figures ?? null;
	const result = calculate(database(), {
		...{ icao: place.icao, elevationFt: place.elevationFt, runway, windDir: 0, windKt: 0, oatC: 15, qnhHpa: 1013 },
		...{ condition: "dry", melPenalties: [], weightKg: Math.ceil(sheet?.[weight] ?? 54_200), flap, ...typed },
	});
	const content = { kind, result };
	const header = newRunwayHeader(aircraftData(deferrals), {
		content,
		airport: place,
		runway: runway.ident,
		sheet,
		role,
	});
	const record = { ...header, ...content, airport: place.icao, runway: runway.ident };
	await saveRecord(record);
	return record;
}

/** What any screen would say of this record now. */
export async function standingOf({ id }) {
	const summary = useRecords.getState().summaries.find((each) => each.id === id);
	const { result, unmount } = renderHook(() => useSummaryStanding(summary));
	if (result.current.status === "checking") {
		await waitFor(() => expect(result.current.status).not.toBe("checking"), { interval: 2 });
	}
	unmount();
	return result.current;
}
