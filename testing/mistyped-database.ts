import { buildSampleDatabase } from "@/sample/aircraft";

/** The sample aircraft as if it were for flight, with two digits of one cell swapped. */
export function mistypedDatabase(version = "2") {
	const database = { ...structuredClone(buildSampleDatabase()), version, forFlight: true };
	database.tables.takeoff.weightLimits.CLIMB[0].values[5][3] = 85_604;
	return database;
}

export const MISTYPED_CELL = "tables.takeoff.weightLimits.CLIMB[0].values[5][3]";
