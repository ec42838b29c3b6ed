import type { Aircraft } from "@/contract/aircraft";
import type { Airport } from "@/contract/airport";
import type { SheetFigures } from "@/contract/flight";
import type { NoticeRef, PublishedRunway } from "@/contract/records/header";
import type { RecordSummary, RunwaySummary, SheetSummary } from "@/contract/records/summary";

import { digest } from "./digest";
import { isOnFlight } from "./files";
import type { Leg } from "./leg";
import { publishedRunway } from "./summarise";

/** All that the tablet knows that bears on one record. */
export interface CurrentData {
	userId: string;
	/** The record's flight, on the record's aircraft. */
	leg: Leg;
	/** `undefined` once it is no longer published to this user. */
	aircraft: Aircraft | undefined;
	database: { version: string; checksum: string } | undefined;
	airport: Airport | undefined;
	deferrals: { number: string; perfPenalty?: string }[];
	/** The closures, shortenings and condition reports that bear on the record's runway. */
	notices: NoticeRef[];
}

/** What has changed for the aircraft. No last-minute change can be made to a sheet that has one. */
type DataChange =
	| { kind: "aircraftGone" | "maxima" }
	| { kind: "database"; before: string; now: string | undefined }
	| { kind: "dow" | "doi"; before: number; now: number };

export type Change =
	| DataChange
	| { kind: "swapped"; registration: string }
	| { kind: "replaced"; by: SheetFigures | null }
	| { kind: "notPicked"; names: string[] }
	| { kind: "conflict" | "offCrew" | "sheetMissing" | "sheetSuperseded" | "sheetOutdated" | "preliminary" }
	| { kind: "overLimit"; by: RunwaySummary; overKg: number }
	| { kind: "weight" | "tooLight"; sheet: SheetFigures; which: "towKg" | "lwKg"; usedKg: number }
	| { kind: "balance"; sheet: SheetFigures }
	| { kind: "takeoffWeight"; weightKg: number }
	| { kind: "route"; airport: string }
	| { kind: "deferrals"; added: string[]; removed: string[] }
	| { kind: "runway"; before: PublishedRunway; now: PublishedRunway | undefined }
	| { kind: "notices"; ids: string[] };

export interface Standing {
	/** Only `valid` may be flown on as it is. `preliminary` rests on a draft, and `tooLight` is far below its sheet. */
	status: "valid" | "invalid" | "preliminary" | "tooLight" | "outdated" | "superseded" | "conflict";
	changes: Change[];
}

/** How a record stands. Every screen, row, dialog and print-out that speaks of one asks here. */
export function standingOf(record: RecordSummary, current: CurrentData): Standing {
	const { file } = current.leg;
	const flown = file.plan?.aircraft;
	if (flown && flown.id !== record.aircraftId) {
		return { status: "superseded", changes: [{ kind: "swapped", registration: flown.registration }] };
	}
	const ending = record.kind === "loadsheet" && endOfSheet(record, current.leg);
	if (ending) return { status: ending.kind === "conflict" ? "conflict" : "superseded", changes: [ending] };

	const changes: Change[] = [
		...when(file.shared && !isOnFlight(file.shared, current.userId), { kind: "offCrew" }),
		...dataChanges(record, current),
		...(record.kind === "loadsheet"
			? brokenLimits(record, current.leg)
			: [...loadChanges(record, current), ...returnChanges(record, current.leg), ...runwayChanges(record, current)]),
	];
	if (!record.valid) return { status: "invalid", changes };
	const [first, second] = changes;
	if (!first) return { status: "valid", changes };
	// These two were so when it was saved, and are no change.
	if (!second && (first.kind === "preliminary" || first.kind === "tooLight")) return { status: first.kind, changes };
	return { status: "outdated", changes };
}

const when = <const Found extends Change>(happened: unknown, change: Found): Found[] => (happened ? [change] : []);

/** Why a final sheet is not the one in force. */
function endOfSheet({ id }: SheetSummary, { sheets }: Leg): Change | null {
	if (sheets.inForce?.id === id || !sheets.knownIds.includes(id)) return null;
	if (sheets.conflict.some((sheet) => sheet.id === id)) return { kind: "conflict" };
	if (sheets.inForce && sheets.contenderIds.includes(id)) {
		return { kind: "notPicked", names: sheets.picks.map(({ name }) => name) };
	}
	return { kind: "replaced", by: sheets.inForce?.figures ?? null };
}

export function dataChanges(
	record: RecordSummary,
	{ aircraft, database }: Pick<CurrentData, "aircraft" | "database">,
): DataChange[] {
	if (!aircraft) return [{ kind: "aircraftGone" }];
	const { dow, doi } = record.kind === "loadsheet" ? record.standard : aircraft;
	const versions = { before: record.database.version, now: database?.version };
	return [
		...when(database?.checksum !== record.database.checksum, { kind: "database", ...versions }),
		...when(digest(aircraft.limits ?? {}) !== record.maxima, { kind: "maxima" }),
		...when(dow !== aircraft.dow, { kind: "dow", before: dow, now: aircraft.dow }),
		...when(doi !== aircraft.doi, { kind: "doi", before: doi, now: aircraft.doi }),
	];
}

function brokenLimits({ figures }: SheetSummary, { takeoff, limitingLanding }: Leg): Change[] {
	const against = (by: RunwaySummary | null, kg: number) =>
		by ? when(kg > by.limitWeightKg, { kind: "overLimit", by, overKg: kg - by.limitWeightKg }) : [];
	return [...against(takeoff, figures.towKg), ...against(limitingLanding, figures.lwKg)];
}

/** A field holds a sheet's weight rounded up. */
const SAME_WEIGHT_KG = 1;
/** From this share of the sheet's weight on, a difference is more likely a slip than a choice. */
const GROSS_ERROR = 0.01;

function loadChanges(record: RunwaySummary, current: CurrentData): Change[] {
	const { sheets } = current.leg;
	const used = record.heldAgainst.sheet;
	const isReturn = record.kind === "landing" && record.role === "return";
	if (sheets.conflict.length > 0) return [{ kind: "conflict" }];
	if (!sheets.inForce) {
		// Its own sheet has gone, or one has come and gone since.
		const isOvertaken = sheets.knownIds.some((id) => id === used?.recordId || !record.earlierSheetIds.includes(id));
		return [
			...when(isOvertaken, { kind: sheets.missingIds.length > 0 ? "sheetMissing" : "sheetSuperseded" }),
			...when(used && used.standing !== "final", { kind: "preliminary" }),
		];
	}

	const sheet = sheets.inForce.figures;
	const which = record.kind === "takeoff" || isReturn ? "towKg" : "lwKg";
	const heavierKg = sheet[which] - record.weightKg;
	// A weight that differed from its sheet when it was saved is the crew's own choice, until the sheet moves.
	const weightMoved = used
		? used[which] !== sheet[which] && Math.abs(heavierKg) >= SAME_WEIGHT_KG
		: heavierKg >= SAME_WEIGHT_KG || -heavierKg >= sheet[which] * GROSS_ERROR;
	const balanceMoved =
		record.kind === "takeoff" &&
		(used
			? used.trim !== sheet.trim || used.macPct !== sheet.macPct
			: record.trim !== null && record.trim !== sheet.trim);
	const isTooLight = record.kind === "takeoff" && heavierKg >= sheet.towKg * GROSS_ERROR;
	const sheetChanges = dataChanges(sheets.inForce, current);
	return [
		...when(weightMoved || isTooLight, {
			kind: weightMoved ? "weight" : "tooLight",
			sheet,
			which,
			usedKg: record.weightKg,
		}),
		...when(balanceMoved && !weightMoved, { kind: "balance", sheet }),
		...when(sheetChanges.length > 0, { kind: "sheetOutdated" }),
	];
}

/** An immediate return is made at the weight of the leg's takeoff. */
function returnChanges(record: RunwaySummary, { takeoff }: Leg): Change[] {
	if (record.kind !== "landing" || record.role !== "return" || !takeoff) return [];
	return when(takeoff.weightKg - record.weightKg >= SAME_WEIGHT_KG, {
		kind: "takeoffWeight",
		weightKg: takeoff.weightKg,
	});
}

function runwayChanges(record: RunwaySummary, { leg, airport, deferrals, notices }: CurrentData): Change[] {
	const flight = leg.file.plan?.flight;
	const role = record.kind === "landing" ? record.role : "takeoff";
	const end = role === "destination" ? "destination" : "departure";
	const isRerouted = role !== "alternate" && flight?.[end] !== record.flight?.[end] && flight?.[end] !== record.airport;

	const before = record.heldAgainst.runway;
	const runway = airport?.runways.find(({ ident }) => ident === record.runway);
	const now = airport && runway && publishedRunway(airport.elevationFt, runway);

	const added = absentFrom(record.deferrals, deferrals);
	const removed = absentFrom(deferrals, record.deferrals);
	const wasHeld = ({ id, start }: NoticeRef) =>
		record.heldAgainst.notices.some((held) => held.id === id && held.start === start);
	const ids = notices.filter((notice) => !wasHeld(notice)).map(({ id }) => id);
	return [
		...(flight ? when(isRerouted, { kind: "route", airport: flight[end] }) : []),
		...when(added.length + removed.length > 0, { kind: "deferrals", added, removed }),
		...(before ? when(before.digest !== now?.digest, { kind: "runway", before, now }) : []),
		...when(ids.length > 0, { kind: "notices", ids }),
	];
}

type Deferrals = CurrentData["deferrals"];

const absentFrom = (list: Deferrals, sought: Deferrals) =>
	sought
		.filter(
			(item) => !list.some(({ number, perfPenalty }) => number === item.number && perfPenalty === item.perfPenalty),
		)
		.map(({ number }) => number);

/** Changes that leave a takeoff's or a landing's limit weight as it was. */
const OF_THE_LOAD = [
	"conflict",
	"sheetMissing",
	"sheetSuperseded",
	"sheetOutdated",
	"preliminary",
	"weight",
	"tooLight",
	"takeoffWeight",
];

export const limitHolds = (changes: Change[]): boolean => changes.every(({ kind }) => OF_THE_LOAD.includes(kind));
