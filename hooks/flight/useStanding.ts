import type { Signal } from "@/constants/palettes";
import type { Flight, Mark } from "@/contract/flight";
import type { SavedRecord } from "@/contract/records";
import type { RecordSummary } from "@/contract/records/summary";
import { acceptanceOf } from "@/engine/flight/files";
import { type Change, dataChanges, type CurrentData, type Standing, standingOf } from "@/engine/flight/standing";
import { summarise } from "@/engine/flight/summarise";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";
import { useWeather } from "@/store/useWeather";

import { useDatabaseEntry, useFleetAircraft } from "../useAircraft";
import { useOpenDeferrals } from "../useOpenDeferrals";
import { useAirports } from "../usePublished";
import { useUnits } from "../useUnits";

import { describeChange } from "./describe";
import { noticesBearingOn } from "./notices";
import { useLegOf } from "./useLeg";

export interface RecordStanding {
	/** `checking` while the MEL or the airports are being read. */
	status: Standing["status"] | "checking";
	changes: Change[];
	label: string;
	signal: Exclude<Signal, "accent">;
	/** What has changed, in the user's units. */
	lines: string[];
	/** As it is now, after any correction. */
	flight: Flight | null;
	acceptance: Mark | null;
	/** For a loadsheet: it is in force, and its aircraft's data is as it was, so a last-minute change can be made. */
	canChange: boolean;
}

const SIGNALS = {
	valid: "good",
	checking: "caution",
	preliminary: "caution",
	tooLight: "caution",
	outdated: "caution",
	invalid: "danger",
	superseded: "danger",
	conflict: "danger",
} as const;

const CHECKING = { status: "checking" as const, changes: [] };

/** Gathers what the tablet knows of this record's flight, aircraft and runway, and asks how the record stands. */
export function useSummaryStanding(summary: RecordSummary | null | undefined): RecordStanding {
	const onRunway = summary && summary.kind !== "loadsheet" ? summary : undefined;
	const userId = useSession(({ session }) => session?.user.id ?? "");
	const units = useUnits();
	const leg = useLegOf(summary?.flightId ?? "", summary?.aircraftId ?? null);
	const aircraft = useFleetAircraft().find(({ id }) => id === summary?.aircraftId);
	const database = useDatabaseEntry(aircraft);
	const open = useOpenDeferrals(onRunway?.aircraftId);
	const airports = useAirports();
	const notams = useWeather(({ reports }) => onRunway && reports[onRunway.airport]?.notams);

	const deferrals = open.status === "ready" ? open.value : [];
	const current: CurrentData = {
		...{ userId, leg, aircraft, database },
		airport: onRunway && airports.status === "ready" ? airports.value.find(onRunway.airport) : undefined,
		deferrals: deferrals.map(({ item, melItemNumber }) => item ?? { number: melItemNumber }),
		notices: onRunway && notams ? noticesBearingOn(onRunway, notams) : [],
	};
	const isReading = onRunway && (open.status === "loading" || airports.status === "loading");
	const { status, changes } = summary && !isReading ? standingOf(summary, current) : CHECKING;
	return {
		status,
		changes,
		label: text.cockpit.standing.labels[status],
		signal: SIGNALS[status],
		lines: changes.flatMap((change) => describeChange(change, units)),
		flight: leg.file.plan?.flight ?? summary?.flight ?? null,
		acceptance: summary ? acceptanceOf(leg.file, summary.id) : null,
		canChange: !!summary && leg.sheets.inForce?.id === summary.id && dataChanges(summary, current).length === 0,
	};
}

export const useStanding = (record: SavedRecord): RecordStanding => useSummaryStanding(summarise(record, null));
