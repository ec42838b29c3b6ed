import type { Caution } from "@/contract/records/remarks";
import type { Units } from "@/contract/units";
import { formatQnh, formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { celsius } from "./figures";

const words = text.performance.cautions;

export function describeCaution({ kind, entered, expected }: Caution, units: Units): string {
	const figure = (value: number) => {
		if (kind === "oat") return celsius(value);
		return kind === "qnh" ? formatQnh(value, units.pressure) : formatQuantity(value, units.mass, "up");
	};
	if (kind === "sheetBlocked") return words.sheetBlocked(figure(entered));
	if (expected === null) return words.sheetEmptied(figure(entered));
	if (expected === entered) return words.sheetRebalanced(figure(entered));
	return words[kind](figure(entered), figure(expected));
}
