import type { OutputLabel } from "@/contract/options";
import type { LengthUnit, MassUnit } from "@/contract/units";
import { formatNumber, wholeIn } from "@/formats/figures";
import { text } from "@/i18n";

import { NO_FIGURE } from "../words/figures";
import { compareWithLimit } from "../words/margins";

import type { ReadoutFigure, RunwayResult } from "./readout";

const words = text.results;

export const speedFigure = (label: string, knots: number | null): ReadoutFigure => ({
	label,
	value: String(knots),
	unit: "kt",
	size: "hero",
});

export const wholeFigure = (
	label: string,
	whole: number,
	unit: MassUnit | LengthUnit,
	atFault = false,
): ReadoutFigure => ({
	label,
	value: formatNumber(whole),
	unit,
	tone: atFault ? "danger" : undefined,
});

/** What is left, in red once it is overdrawn. */
export const marginFigure = (label: string, margin: number, unit: MassUnit | LengthUnit) =>
	wholeFigure(label, margin, unit, margin < 0);

export function outputFigure({ outputs, input }: RunwayResult, output: OutputLabel): ReadoutFigure {
	const { id, label, unit, decimals, needsCg } = output;
	const value = outputs[id];
	if (typeof value === "number") return { label, value: formatNumber(value, decimals), unit };
	const hasCg = "macPct" in input && typeof input.macPct === "number";
	return {
		label,
		value: words.noData,
		size: "words",
		tone: "muted",
		note: needsCg && !hasCg ? words.needsCg : undefined,
	};
}

type Limit = { limitKg: number | null; marginKg: number | null; code: string };

/** The weight as it is shown, with its limit and margin. Where no weight is allowed, there is only the code. */
export function weighAgainst(weightKg: number, { limitKg, marginKg, code }: Limit, unit: MassUnit) {
	const label = words.figures.limit;
	if (limitKg === null || marginKg === null) {
		return { weight: wholeIn(weightKg, unit, "up"), figures: [{ label, value: NO_FIGURE, unit: code }] };
	}
	const { needed, limit, margin } = compareWithLimit(weightKg, limitKg, unit, marginKg >= 0);
	const figures: ReadoutFigure[] = [
		{ label, value: formatNumber(limit), unit: `${unit} ${code}` },
		marginFigure(words.figures.weightMargin, margin, unit),
	];
	return { weight: needed, margin, figures };
}
