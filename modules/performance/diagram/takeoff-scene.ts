import type { TakeoffResult, TakeoffRun } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { requiredField, takeoffDistance } from "../takeoff/distances";
import { quantity } from "../words/margins";

import {
	ABOVE,
	BELOW,
	type RunwayChoice,
	closedAreas,
	type Mark,
	type Scene,
	type RunwayLayout,
	withLength,
} from "./scene";

export type LineEnd = "tod" | "asd";

const words = text.diagram.takeoff;

export const longerDistance = ({ todM, asdM }: TakeoffResult): LineEnd => ((asdM ?? 0) > (todM ?? 0) ? "asd" : "tod");

export const takeoffLayout = (choice: RunwayChoice, declared: TakeoffRun, unit: LengthUnit): RunwayLayout => ({
	run: { fromM: declared.startM, toM: declared.startM + declared.toraM },
	entry: choice.intersection ?? null,
	areas: [...areasPastTora(declared, unit), ...closedAreas(choice, unit)],
});

export function takeoffScene(result: TakeoffResult, lineEnd: LineEnd, unit: LengthUnit): Scene {
	const { input, declared } = result;
	const marks = result.hasDistances ? marksOf(result, lineEnd, unit) : requiredMark(result, unit);
	const references = balancedOf(result, unit);
	const spoken = marks.map((mark) => (mark.chosen ? words.rollEnds(mark.words.join(", ")) : mark.words.join(", ")));
	const note = result.hasDistances ? undefined : words.noDistances;
	return {
		...takeoffLayout(input, declared, unit),
		focusM: declared.startM + (result.balancedTodM ?? result.requiredM ?? 0),
		lineFromM: declared.startM + (result.field?.lineUpM ?? 0),
		marks,
		references,
		note: result.invalidReason === "overweight" ? words.overweight : note,
		spoken,
	};
}

function marksOf(result: TakeoffResult, lineEnd: LineEnd, unit: LengthUnit): Mark[] {
	const { overrun, declared } = result;
	// The TOR matters only when it is what does not fit.
	const shown = overrun?.distance === "tor" ? (["tod", "tor", "asd"] as const) : (["tod", "asd"] as const);
	return shown.flatMap((id) => {
		const lengthM = result[`${id}M`];
		const distance = takeoffDistance(result, id, unit);
		if (lengthM === null || !distance) return [];
		const overruns = distance.margin < 0;
		const figure = `${words.distances[id]} ${quantity(distance.needed, unit)}`;
		const liftsOffTooLate = id === "tod" && overrun?.distance === "tor";
		return {
			id,
			atM: declared.startM + lengthM,
			side: id === "asd" ? BELOW : ABOVE,
			words: [overruns ? words.over(figure, quantity(-distance.margin, unit)) : figure],
			tone: overruns || liftsOffTooLate ? "danger" : "accent",
			chosen: id === lineEnd,
		};
	});
}

/** A manual without distances gives the field length that is needed, from the end of the line-up. */
function requiredMark(result: TakeoffResult, unit: LengthUnit): Mark[] {
	const { declared, field, requiredM } = result;
	const required = requiredField(result, unit);
	if (!required || !field || requiredM === null) return [];
	const label = words.required(quantity(required.needed, unit));
	const atM = declared.startM + field.lineUpM + requiredM;
	return [{ id: "required", atM, side: ABOVE, words: [label], tone: "accent", chosen: true }];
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
