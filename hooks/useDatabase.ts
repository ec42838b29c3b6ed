import type { Aircraft } from "@/contract/aircraft";
import type { MelItem } from "@/contract/mel";
import type { PackageFileOf } from "@/contract/package";
import type { Database } from "@/engine";
import { CONTENT } from "@/store/package-content";

import { useAircraft } from "./useAircraft";
import { useDeepMemo } from "./useDeepMemo";
import { type OpenDeferral, useOpenDeferrals } from "./useOpenDeferrals";
import { useContent, usePackageFiles } from "./usePublished";

/** All that a calculation on the current aircraft rests on. */
export interface AircraftData {
	aircraft: Aircraft;
	database: Database;
	/** The database's entry in the package: its version, checksum and date. */
	entry: PackageFileOf<"database">;
	deferrals: (OpenDeferral & { item: MelItem })[];
	/** For the engine's input: one code for each deferral that has one. */
	melPenalties: string[];
}

export type AircraftDataState =
	| { status: "noAircraft" | "loading" | "missing" | "damaged" }
	/** The MEL or the database on this device cannot say what these deferred items do to performance. */
	| { status: "unknownDeferral"; itemNumbers: string[] }
	| { status: "ready"; value: AircraftData };

/**
 * The only way to a database. It is handed out together with the aircraft's penalties, and only once every one of
 * them is known, so that no screen can calculate without one.
 */
export function useDatabase(): AircraftDataState {
	const aircraft = useAircraft();
	const entries = useDeepMemo(usePackageFiles("database").filter(({ id }) => id === aircraft?.perfDbId));
	const loaded = useContent(CONTENT.database, entries);
	const open = useOpenDeferrals(aircraft?.id);

	const [entry] = entries;
	if (!aircraft) return { status: "noAircraft" };
	if (!entry) return { status: "missing" };
	if (loaded.status !== "ready") return loaded;
	if (open.status !== "ready") return open;

	const database = loaded.value;
	const isKnown = (deferral: OpenDeferral): deferral is AircraftData["deferrals"][number] => {
		const code = deferral.item?.perfPenalty;
		return deferral.item !== null && (code === undefined || Object.hasOwn(database.file.penalties ?? {}, code));
	};
	const itemNumbers = open.value.filter((deferral) => !isKnown(deferral)).map((deferral) => deferral.melItemNumber);
	if (itemNumbers.length > 0) return { status: "unknownDeferral", itemNumbers };

	const deferrals = open.value.filter(isKnown);
	const melPenalties = deferrals.flatMap(({ item }) => item.perfPenalty ?? []);
	return { status: "ready", value: { aircraft, database, entry, deferrals, melPenalties } };
}
