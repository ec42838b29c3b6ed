import type { Airport } from "@/contract/airport";
import type { Conditions } from "@/contract/conditions";
import type { Flight, LandingRole } from "@/contract/flight";
import type { Caution, Remarks } from "@/contract/records/remarks";
import { matrixCode, runwayCodeOf } from "@/engine";
import { noticesFor } from "@/formats/weather/in-force";
import type { LegSheet } from "@/hooks/flight/useLegSheet";
import type { AircraftData } from "@/hooks/useDatabase";

import type { ConditionsForm } from "../form/conditions-form";
import { addedTo, readConditions } from "../form/read-conditions";
import { followedSheet, type SheetWeight } from "../form/sheet-weight";
import type { Screen } from "../form/shortening";
import { penaltyLabel } from "../words/penalty-label";

import { checkNotice } from "./check-notices";
import { checkWeather } from "./check-weather";
import { checkSheetChange, checkWeight, matchOf } from "./check-weight";
import type { AirportReports } from "./useAirportReports";

export type Role = "takeoff" | LandingRole;

/** A form, and everything that the device holds it against. */
type Inputs = {
	aircraftData: AircraftData;
	role: Role;
	form: ConditionsForm;
	typedCg: number | undefined;
	published: Airport | undefined;
	flight: Flight | null;
	sheets: LegSheet;
	reports: AirportReports;
};

/** The highest code that a winter runway can be upgraded to. */
const UPGRADE_MAX_CODE = 4;

export const screenOf = (role: Role): Screen => (role === "takeoff" ? role : "landing");

/** An immediate return is made at the takeoff weight. */
export const sheetWeightOf = (role: Role): SheetWeight => (role === "takeoff" || role === "return" ? "towKg" : "lwKg");

function checkAirport({ icao }: Conditions, role: Role, flight: Flight | null): Caution[] {
	const expected = { takeoff: flight?.departure, destination: flight?.destination, return: icao, alternate: icao }[
		role
	];
	return icao && expected && icao !== expected ? [{ kind: "airport", entered: icao, expected }] : [];
}

/** Any other code above the surface's is refused. */
function checkCodes(conditions: Conditions): Caution[] {
	const { rwycc, contaminant } = conditions;
	if (!rwycc || (contaminant !== "ice" && contaminant !== "compactSnow")) return [];
	const [entered, expected] = [runwayCodeOf(conditions), matrixCode(conditions)];
	return entered > expected && entered <= UPGRADE_MAX_CODE ? [{ kind: "codeUpgrade", entered, expected }] : [];
}

/** Stored and read again, a caution's keys may come in another order. */
const keyOf = (value: unknown): string =>
	typeof value === "object" && value
		? Object.entries(value)
				.flatMap(([name, part]) => (part === undefined ? [] : `${name}(${keyOf(part)})`))
				.sort()
				.join()
		: String(value);

/** An acknowledgement covers exactly what was shown. */
const isAcknowledged = (caution: Caution, { acknowledged }: ConditionsForm) =>
	acknowledged.some((each) => keyOf(each) === keyOf(caution));

function weatherSource({ filledFrom }: ConditionsForm): Remarks {
	if (!filledFrom) return {};
	const { source, ...metar } = filledFrom;
	return source === "metar" ? { metar } : { weatherTypedAt: metar.observedAt };
}

export function checkForm({ aircraftData, role, form, typedCg, published, flight, sheets, reports }: Inputs) {
	const [screen, sheetWeight] = [screenOf(role), sheetWeightOf(role)];
	const { sheet, problem } = sheets;
	const followed = followedSheet(form, sheets);
	const parsed = readConditions(form, { screen, aircraftData, published, sheetKg: followed?.[sheetWeight] });
	const { conditions, runway, wind } = parsed;
	const matchingSheet = followed ?? matchOf(sheet, sheetWeight, parsed.weightKg);
	const notices = runway
		? noticesFor(reports.notams, runway.ident, reports.period).map((notice) =>
				checkNotice(notice, { screen, form, runway, conditions }),
			)
		: [];

	const raised: Caution[] = [];
	if (conditions && wind) {
		const { weightKg, oatC, qnhHpa } = conditions;
		raised.push(...checkAirport(conditions, role, flight), ...notices.flatMap(({ cautions }) => cautions));
		if (problem) raised.push({ kind: "sheetProblem", problem, recordId: sheet?.recordId ?? null, entered: weightKg });
		// A return has no loadsheet of its own: Takeoff announces the change.
		if (followed && form.seenSheet && role !== "return")
			raised.push(...checkSheetChange(form.seenSheet, followed, sheetWeight));
		raised.push(...checkWeight({ weightKg, typedCg, sheet, matchingSheet, sheetWeight }), ...checkCodes(conditions));
		if (reports.metar) raised.push(...checkWeather({ wind, oatC, qnhHpa }, reports.metar));
	}

	const remarks: Remarks = {
		sheet: matchingSheet
			? { edition: matchingSheet.edition, changes: matchingSheet.changes, standing: matchingSheet.standing }
			: undefined,
		trim: (role === "takeoff" && typedCg === undefined ? matchingSheet?.trim : null) ?? undefined,
		typedCg: typedCg === undefined ? undefined : true,
		...weatherSource(form),
		typedRunway: form.typedRunway ? true : undefined,
		unchecked: reports.unchecked.length > 0 ? reports.unchecked : undefined,
		addedPenalties: addedTo(aircraftData.melPenalties, form.addedPenalties).map((code) =>
			penaltyLabel(aircraftData.database, code),
		),
		acknowledged: raised.filter((caution) => isAcknowledged(caution, form)),
	};
	return {
		parsed,
		/** The loadsheet that gives the weight, where none is typed. */
		followedSheet: followed,
		/** The loadsheet whose weight is on screen, followed or typed. */
		matchingSheet,
		notices,
		/** Those not yet acknowledged. */
		cautions: raised.filter((caution) => !isAcknowledged(caution, form)),
		remarks,
	};
}
