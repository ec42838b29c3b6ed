import type { Conditions, Shortening } from "@/contract/conditions";
import type { ChosenOption } from "@/contract/options";
import type { Remarks } from "@/contract/records/remarks";
import type { LengthUnit, Units } from "@/contract/units";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { formatUtcDateTime, formatUtcTime } from "@/formats/utc";
import { text } from "@/i18n";

import type { Flag, ReadoutContext, RunwayResult } from "./readout";

const words = text.results.reminders;

const SHEET_SIGNALS = { preliminary: "caution", blocked: "danger" } as const;
const DECLARED = { toraM: "TORA", todaM: "TODA", asdaM: "ASDA", ldaM: "LDA" } as const;

export const caution = (label: string): Flag => ({ label, signal: "caution" });

/** Drops the entries that do not apply. */
export const applicable = <Entry>(entries: (Entry | false | null | undefined)[]) =>
	entries.filter((entry): entry is Entry => Boolean(entry));

export const describeOption = ({ label, valueLabel }: ChosenOption) => text.results.option(label, valueLabel);

const describeTypedRunway = ({ runway, elevationFt }: Conditions) =>
	words.typedRunway(
		formatNumber(runway.headingDeg).padStart(3, "0"),
		formatNumber(runway.slopePct, 2),
		formatNumber(elevationFt),
	);

function describeShortening({ startM, endM, declared }: Shortening, unit: LengthUnit) {
	const distances = (["toraM", "todaM", "asdaM", "ldaM"] as const).map((key) => {
		const metres = declared?.[key];
		return metres !== undefined && `${DECLARED[key]} ${formatQuantity(metres, unit, "down")}`;
	});
	return words.shortened(
		applicable([
			startM > 0 && words.start(formatQuantity(startM, unit, "up")),
			endM > 0 && words.end(formatQuantity(endM, unit, "up")),
			...distances,
		]),
	);
}

export function penaltiesReminder({ remarks, deferrals }: Pick<ReadoutContext, "remarks" | "deferrals">) {
	const deferred = deferrals.filter(({ perfPenalty }) => perfPenalty).map(({ number }) => number);
	const penalties = [...deferred, ...(remarks.addedPenalties ?? [])];
	return penalties.length > 0 ? caution(words.penalties(penalties)) : undefined;
}

const sheetReminder = ({ standing, edition, changes = 0 }: NonNullable<Remarks["sheet"]>): Flag =>
	standing === "final"
		? { label: text.cockpit.sheet.title({ edition, changes }) }
		: { label: words.sheet[standing], signal: SHEET_SIGNALS[standing] };

/** Where the inputs came from, and what was not checked. */
export function remindersOf({ input, forFlight }: RunwayResult, context: ReadoutContext, units: Units): Flag[] {
	const { typedRunway, unchecked = [], sheet, metar, weatherTypedAt } = context.remarks;
	return applicable<Flag>([
		typedRunway && caution(describeTypedRunway(input)),
		input.shortening && caution(describeShortening(input.shortening, units.length)),
		penaltiesReminder(context),
		unchecked.length > 0 && caution(words.unchecked(unchecked)),
		sheet && sheetReminder(sheet),
		weatherTypedAt !== undefined && caution(words.copiedWeather(formatUtcDateTime(weatherTypedAt))),
		metar && { label: words.metar(formatUtcTime(metar.observedAt), metar.sample) },
		!forFlight && { label: text.common.notForFlight },
	]);
}
