import type { Conditions } from "@/contract/conditions";
import type { LengthUnit } from "@/contract/units";
import type { Notam, RunwayEffect } from "@/contract/weather";
import { writeRunwayCodes } from "@/formats/fields";
import { formatQuantity } from "@/formats/figures";
import { formatUtcDateTime } from "@/formats/utc";
import { isConditionReport } from "@/formats/weather/in-force";
import { text } from "@/i18n";

import { DISTANCES_OF, type Screen } from "../form/shortening";
import { describeSurface } from "../words/figures";

import { worstSurfaces } from "./condition-report";

const { fields, notices: words, shortening } = text.performance;

const listed = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(", ");

/** The year is left out, to keep the line short. */
const moment = (instant: string) => formatUtcDateTime(instant).replace(/ \d{4} /, " ");

export function describeValidity({ start, end, endKind }: Pick<Notam, "start" | "end" | "endKind">) {
	const from = start && moment(start);
	if (!end) return words.openEnded(from, endKind === "permanent");
	return words.period(from && from.replace(" UTC", ""), moment(end), endKind === "estimated");
}

export const describeEntered = (conditions: Conditions) =>
	listed([conditions.rwycc && writeRunwayCodes(conditions.rwycc), describeSurface(conditions).toLowerCase()]);

/** Its codes and its worst surfaces, or all that it names where the tables do not. */
export function describeReport(effect: RunwayEffect) {
	const worst = worstSurfaces(effect);
	const lying =
		worst.length > 0 ? worst.map(describeSurface) : (effect.contaminants ?? []).map(({ description }) => description);
	const parts = [effect.rwycc && writeRunwayCodes(effect.rwycc), ...new Set(lying)];
	return listed(parts).toLowerCase() || words.unreadReport;
}

function describeShortened({ closedEnds, declared }: RunwayEffect, screen: Screen, unit: LengthUnit) {
	const [distance] = DISTANCES_OF[screen].flatMap((each) =>
		declared?.[each] ? `${fields[each]} ${formatQuantity(declared[each], unit, "down")}` : [],
	);
	const ends = listed([
		!!closedEnds?.startM && shortening.start(formatQuantity(closedEnds.startM, unit, "up")),
		!!closedEnds?.endM && shortening.end(formatQuantity(closedEnds.endM, unit, "up")),
	]);
	return listed([ends && words.partClosed(ends), distance]) || words.shortened;
}

/** What a notice does to the runway, in a few words. It is empty for one that only names it. */
export const describeNotice = (effect: RunwayEffect, screen: Screen, unit: LengthUnit) =>
	listed([
		effect.closed && words.closed[effect.closedTo ?? "all"],
		effect.shortened && describeShortened(effect, screen, unit),
		isConditionReport(effect) ? describeReport(effect) : effect.slipperyWhenWet && words.slippery,
	]);
