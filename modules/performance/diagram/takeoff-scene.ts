import type { TakeoffResult, TakeoffRun } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { ABOVE, BELOW, type Choice, closedAreas, type Mark, type Scene, type RunwayLayout, withLength } from "./scene";

export type LineEnd = "tod" | "asd";

const words = text.diagram.takeoff;

export const longerDistance = ({ todM, asdM }: TakeoffResult): LineEnd => ((asdM ?? 0) > (todM ?? 0) ? "asd" : "tod");

export const takeoffLayout = (choice: Choice, declared: TakeoffRun, unit: LengthUnit): RunwayLayout => ({
	run: { fromM: declared.startM, toM: declared.startM + declared.toraM },
	entry: choice.intersection ?? null,
	areas: [...areasPastTora(declared, unit), ...closedAreas(choice, unit)],
});

export function takeoffScene(result: TakeoffResult, lineEnd: LineEnd, unit: LengthUnit): Scene {
	const { input, declared } = result;
	const marks = marksOf(result, lineEnd, unit);
	const references = balancedOf(result, unit);
	const spoken = marks.map((mark) => (mark.chosen ? words.rollEnds(mark.words.join(", ")) : mark.words.join(", ")));
	const whyNoMarks = result.hasDistances ? words.overweight : words.noDistances;
	return {
		...takeoffLayout(input, declared, unit),
		focusM: declared.startM + (result.balancedTodM ?? 0),
		marks,
		references,
		note: marks.length === 0 ? whyNoMarks : undefined,
		spoken,
	};
}

function marksOf(result: TakeoffResult, lineEnd: LineEnd, unit: LengthUnit): Mark[] {
	const { overrun, declared } = result;
	const lengths = { tod: result.todM, tor: result.torM, asd: result.asdM };
	// The TOR matters only when it is what does not fit.
	const shown = overrun?.distance === "tor" ? (["tod", "tor", "asd"] as const) : (["tod", "asd"] as const);
	return shown.flatMap((id) => {
		const lengthM = lengths[id];
		if (lengthM === null) return [];
		const overM = overrunOf(result, id);
		const figure = `${words.distances[id]} ${formatQuantity(lengthM, unit, "up")}`;
		const liftsOffTooLate = id === "tod" && overrun?.distance === "tor";
		return {
			id,
			atM: declared.startM + lengthM,
			side: id === "asd" ? BELOW : ABOVE,
			words: overM > 0 ? [figure, words.over(formatQuantity(overM, unit, "up"))] : [figure],
			tone: overM > 0 || liftsOffTooLate ? "danger" : "accent",
			chosen: id === lineEnd,
		};
	});
}

/** The engine names the worst overrun. Only the TOD and the TOR can overrun together. */
function overrunOf({ overrun, todM, declared }: TakeoffResult, distance: LineEnd | "tor") {
	if (overrun?.distance === distance) return overrun.byM;
	return overrun?.distance === "tor" && distance === "tod" ? (todM ?? 0) - declared.todaM : 0;
}

function balancedOf({ v1Bal, balancedTodM, balancedAsdM, declared }: TakeoffResult, unit: LengthUnit) {
	if (v1Bal === null || balancedTodM === null || balancedAsdM === null) return undefined;
	return {
		ticks: [
			{ atM: declared.startM + balancedTodM, side: ABOVE },
			{ atM: declared.startM + balancedAsdM, side: BELOW },
		],
		caption: words.balanced(v1Bal, formatQuantity(balancedTodM, unit, "up"), formatQuantity(balancedAsdM, unit, "up")),
	} satisfies Scene["references"];
}

function areasPastTora({ startM, toraM, todaM, asdaM }: TakeoffRun, unit: LengthUnit) {
	const area = (kind: "clearway" | "stopway", availableM: number) => ({
		kind,
		fromM: startM + toraM,
		toM: startM + availableM,
		caption: text.diagram[kind](formatQuantity(availableM - toraM, unit, "down")),
	});
	return withLength([area("clearway", todaM), area("stopway", asdaM)]);
}
