import type { Caution } from "@/contract/records/remarks";
import type { Units } from "@/contract/units";
import { formatNumber, formatQnh, formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { describeValidity } from "../notices/describe-notice";

import { celsius } from "./figures";

const { cautions: words, fields } = text.performance;

type FigureCaution = Extract<Caution, { expected: number | null }>;

function describeSheetChange({ entered, expected, trim, macPct }: FigureCaution, weight: (kg: number) => string) {
	if (expected === null) return words.sheetEmptied(weight(entered));
	const [before, after] = (trim ?? macPct ?? []).map((value) => formatNumber(value, 1));
	const balance = before && after && (trim ? words.trimMoved : words.cgMoved)(before, after);
	if (expected === entered) return words.sheetRebalanced(weight(entered), balance);
	return words.sheetChanged(weight(entered), weight(expected), balance);
}

function describeFigures(caution: FigureCaution, units: Units) {
	const { kind, entered, expected } = caution;
	const weight = (kg: number) => formatQuantity(kg, units.mass, "up");
	if (kind === "sheetChanged") return describeSheetChange(caution, weight);
	if (kind === "sheetBlocked" || expected === null) return words.sheetBlocked(weight(entered));
	const figure = {
		weight,
		cg: (macPct: number) => `${formatNumber(macPct, 1)} %MAC`,
		oat: celsius,
		qnh: (hPa: number) => formatQnh(hPa, units.pressure),
		codeUpgrade: String,
	}[kind];
	return words[kind](figure(entered), figure(expected));
}

export function describeCaution(caution: Caution, units: Units): string {
	switch (caution.kind) {
		case "wind":
		case "airport":
			return words[caution.kind](caution.entered, caution.expected);
		case "sheetProblem":
			return text.cockpit.sheet.problems[caution.problem];
		case "closed":
			return words.closed(caution.notam.id, caution.runway, describeValidity(caution.notam));
		case "shortened": {
			const { notam, runway, excess } = caution;
			const length = (metres: number) => formatQuantity(metres, units.length, "down");
			const detail = excess
				? words.tooLong(fields[excess.distance], length(excess.leftM), length(excess.usedM))
				: words.readNotice;
			return words.shortened(notam.id, runway, describeValidity(notam), detail);
		}
		case "surface":
			return words.surface(caution.notam.id, caution.runway, caution.reported, caution.entered);
		default:
			return describeFigures(caution, units);
	}
}
