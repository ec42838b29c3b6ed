import type { Flight, SheetFigures } from "@/contract/flight";
import type { PublishedRunway } from "@/contract/records/header";
import type { RecordSummary, RunwaySummary } from "@/contract/records/summary";
import type { LengthUnit, MassUnit, Units } from "@/contract/units";
import type { Change } from "@/engine/flight/standing";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { formatUtcDate } from "@/formats/utc";
import { text } from "@/i18n";

const { standing: words, record: names, sheet: sheetWords } = text.cockpit;

/** `FC214 · LFPG–EGLL · 6 Jan 2027` */
export const describeFlight = (flight: Flight) =>
	text.cockpit.flight.dated(text.common.flight(flight), formatUtcDate(flight.date));

export const describePlace = ({ airport, runway, intersection }: RunwaySummary) =>
	names.place(airport, runway, intersection);

/** `Takeoff LFPG 09R from K2` or `Loadsheet edition 2` */
export function recordTitle(record: RecordSummary): string {
	if (record.kind === "loadsheet") return sheetWords.title(record);
	return (record.kind === "takeoff" ? names.takeoff : names.landing[record.role])(describePlace(record));
}

/** The title, with any shortening and the weight. */
export function describeRecord(record: RecordSummary, { mass, length }: Units): string {
	const shortenedM = record.kind === "loadsheet" ? 0 : record.shortenedM;
	const shortening = shortenedM > 0 ? [names.shortened(formatQuantity(shortenedM, length, "nearest"))] : [];
	return [recordTitle(record), ...shortening, formatQuantity(record.weightKg, mass, "up")].join(" · ");
}

export const describeWeights = ({ towKg, lwKg }: SheetFigures, unit: MassUnit) =>
	sheetWords.weights(formatQuantity(towKg, unit, "up"), formatQuantity(lwKg, unit, "up"));

function describeRunway(before: PublishedRunway, now: PublishedRunway | undefined, unit: LengthUnit): string[] {
	if (!now) return [words.runwayGone];
	const length = (name: string, key: "toraM" | "ldaM") =>
		before[key] === now[key]
			? []
			: [words.runwayLength(name, formatQuantity(before[key], unit, "down"), formatQuantity(now[key], unit, "down"))];
	const obstacle = now.obstacles > before.obstacles ? [words.obstacleAdded] : [];
	const lines = [...length("TORA", "toraM"), ...length("LDA", "ldaM"), ...obstacle];
	return lines.length > 0 ? lines : [words.runwayRevised];
}

export function describeChange(change: Change, units: Units): string | string[] {
	const mass = (kg: number) => formatQuantity(kg, units.mass, "up");
	switch (change.kind) {
		case "database":
			return words.database(change.before, change.now);
		case "dow":
			return words.figure(text.cockpit.changes.dow, mass(change.before), mass(change.now));
		case "doi":
			return words.figure(text.cockpit.changes.doi, String(change.before), String(change.now));
		case "swapped":
			return words.swapped(change.registration);
		case "replaced":
			return words.replaced(change.by);
		case "notPicked":
			return words.notPicked(change.names);
		case "overLimit":
			return words.overLimit(change.by.kind, mass(change.overKg), describePlace(change.by));
		case "tooLight":
		case "weight": {
			const { sheet, which, usedKg } = change;
			return words.weight(
				sheet,
				which,
				mass(sheet[which]),
				mass(Math.abs(sheet[which] - usedKg)),
				sheet[which] > usedKg,
			);
		}
		case "balance":
			return words.balance(change.sheet, change.sheet.trim === null ? null : formatNumber(change.sheet.trim, 1));
		case "takeoffWeight":
			return words.takeoffWeight(mass(change.weightKg));
		case "route":
			return words.route(change.airport);
		case "deferrals": {
			const { added, removed } = change;
			const cleared = removed.filter((number) => !added.includes(number));
			return [...(added[0] ? [words.deferred(added)] : []), ...(cleared[0] ? [words.cleared(cleared)] : [])];
		}
		case "runway":
			return describeRunway(change.before, change.now, units.length);
		case "notices":
			return words.notices(change.ids);
		default:
			return words[change.kind];
	}
}
