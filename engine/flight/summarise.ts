import type { DeclaredRunway } from "@/contract/airport";
import { type LandingRole, releasedFlightId, type SheetFigures } from "@/contract/flight";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { RecordOf, SavedRecord } from "@/contract/records";
import type { PublishedRunway } from "@/contract/records/header";
import type { RecordSummary } from "@/contract/records/summary";

import { isBlocked } from "../loadsheet/laps";
import { surfaceOf } from "../runway/codes";

import { digest } from "./digest";

export function publishedRunway(elevationFt: number, runway: DeclaredRunway): PublishedRunway {
	const { toraM, ldaM, obstacles = [] } = runway;
	return { toraM, ldaM, obstacles: obstacles.length, digest: digest({ ...runway, elevationFt }) };
}

/** A draft's figures. */
export function sheetFigures(result: LoadsheetResult, { edition }: { edition: number }): SheetFigures {
	const { phases, trim, cgTow } = result;
	return {
		recordId: null,
		edition,
		changes: 0,
		standing: isBlocked(result) ? "blocked" : "preliminary",
		towKg: phases.takeoff.weightKg,
		lwKg: phases.landing.weightKg,
		trim,
		macPct: cgTow,
	};
}

// The first release's records lack some of the header, so these say what stands in for it.

export function flightIdOf(record: SavedRecord): string {
	if (record.flightId) return record.flightId;
	if (record.flight) return releasedFlightId(record.flight);
	return record.kind === "loadsheet" ? record.sheetId : record.id;
}

export function landingRoleOf({ heldAgainst, flight, airport }: RecordOf<"landing">): LandingRole {
	if (heldAgainst?.role) return heldAgainst.role;
	if (!flight || airport === flight.destination) return "destination";
	return airport === flight.departure ? "return" : "alternate";
}

function heldAgainstOf({ heldAgainst, result: { input } }: RecordOf<"takeoff" | "landing">) {
	return (
		heldAgainst ?? { sheet: null, runway: publishedRunway(input.elevationFt, input.runway), notices: [], digest: "" }
	);
}

/** What was closed, or what a notice's declared distance took off the published one. */
function shortenedM({ kind, result: { input } }: RecordOf<"takeoff" | "landing">): number {
	const { startM = 0, endM = 0, declared = {} } = input.shortening ?? {};
	const distance = kind === "takeoff" ? "toraM" : "ldaM";
	return Math.max(startM + endM, input.runway[distance] - (declared[distance] ?? Infinity));
}

export function summarise(record: SavedRecord, senderName: string | null): RecordSummary {
	const { id, flight, aircraft, database, valid } = record;
	const common = {
		id,
		at: record.createdAt,
		by: record.username,
		senderName,
		flightId: flightIdOf(record),
		flight,
		aircraftId: aircraft.id,
		registration: aircraft.registration,
		maxima: digest(aircraft.limits ?? {}),
		database: { version: database.version, checksum: database.checksum },
		valid,
	};
	if (record.kind === "loadsheet") {
		const { kind, sheetId, edition, standard, commander, result, earlierSheetIds = null } = record;
		const changes = record.lastMinute?.changes ?? [];
		const { at, by } = changes.at(-1) ?? common;
		const final = record.status === "final" && { recordId: id, changes: changes.length, standing: "final" as const };
		const figures = { ...sheetFigures(result, record), ...final };
		const lineage = { sheetId, edition, changes: changes.length, earlierSheetIds };
		return { ...common, ...lineage, kind, at, by, figures, standard, commander, weightKg: figures.towKg };
	}

	const { weightKg } = record.result.input;
	const onRunway = {
		...common,
		weightKg,
		airport: record.airport,
		runway: record.runway,
		shortenedM: shortenedM(record),
		surface: surfaceOf(record.result.input),
		deferrals: record.deferrals.map(({ number, perfPenalty }) => ({ number, perfPenalty })),
		earlierSheetIds: record.earlierSheetIds ?? [],
		heldAgainst: heldAgainstOf(record),
	};
	if (record.kind === "takeoff") {
		const { input, limitWeightKg, v1Sel, vr, v2 } = record.result;
		return {
			...onRunway,
			kind: "takeoff",
			intersection: input.intersection ?? null,
			limitWeightKg: limitWeightKg ?? 0,
			speeds: [v1Sel, vr, v2].filter((speed) => speed !== null),
			trim: record.remarks?.trim ?? null,
		};
	}
	const { maxWeightKg, vref, vapp, phase } = record.result;
	return {
		...onRunway,
		kind: "landing",
		intersection: null,
		limitWeightKg: maxWeightKg ?? 0,
		speeds: [vref, vapp],
		role: landingRoleOf(record),
		isDispatch: phase === "dispatch",
	};
}
