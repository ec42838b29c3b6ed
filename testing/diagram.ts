import { act, fireEvent } from "@testing-library/react-native";

import { calculateLanding, calculateTakeoff, loadDatabase } from "@/engine";
import { buildSampleDatabase } from "@/sample/aircraft";
import { buildSampleAirports } from "@/sample/airports";

const database = loadDatabase(buildSampleDatabase()).database;
const { airports } = buildSampleAirports();

export const sampleAirport = (icao) => airports.find((airport) => airport.icao === icao);

const conditionsAt = ({ icao, elevationFt, runways }, ident) => ({
	icao,
	elevationFt,
	runway: runways.find((runway) => runway.ident === ident),
	windDir: 90,
	windKt: 0,
	oatC: 15,
	qnhHpa: 1013,
	condition: "dry",
	melPenalties: [],
});

export const takeoffAt = (airport, ident, changes = {}) =>
	calculateTakeoff(database, {
		...conditionsAt(airport, ident),
		weightKg: 70_000,
		flap: "auto",
		...changes,
	});

export const landingAt = (airport, ident, changes = {}) =>
	calculateLanding(database, {
		...conditionsAt(airport, ident),
		weightKg: 61_000,
		flap: "30",
		...changes,
	});

/** What a manual without distances gives: one V1, and a field length. */
export const withoutDistances = (result) => ({
	...result,
	...Object.fromEntries(["v1Min", "v1Max", "v1FitMin", "v1FitMax"].map((key) => [key, result.v1Sel])),
	...Object.fromEntries(["todM", "torM", "asdM", "balancedTodM", "balancedAsdM"].map((key) => [key, null])),
	hasDistances: false,
	requiredM: 2000,
	field: { lineUpM: 25, lengthM: result.declared.toraM - 25, marginM: result.declared.toraM - 2025 },
});

/** Jest lays nothing out, so a test says how large a view is. Gestures take the size a moment later. */
export const layOut = (view, width, height) =>
	act(async () => fireEvent(view, "layout", { nativeEvent: { layout: { width, height } } }));
