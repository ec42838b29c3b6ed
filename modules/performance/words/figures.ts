import type { Conditions } from "@/contract/conditions";
import type { Units } from "@/contract/units";
import { formatNumber, formatQnh } from "@/formats/figures";
import { text } from "@/i18n";

import { windText } from "../form/from-record";

const words = text.performance;

/** Stands for a figure that the result does not have. */
export const NO_FIGURE = "—";

/** With a decimal only where the value has one. */
const plain = (value: number) => formatNumber(value, Number.isInteger(value) ? 0 : 1);

export const celsius = (value: number) => `${plain(value)} °C`;

export const joined = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");

export type SurfaceInput = Pick<Conditions, "condition" | "contaminant" | "depthMm">;

/** `Dry`, or `Slush 6 mm`. */
export function describeSurface({ condition, contaminant, depthMm }: SurfaceInput) {
	if (!contaminant) return words.conditions[condition];
	return words.contaminants[contaminant] + (typeof depthMm === "number" ? ` ${plain(depthMm)} mm` : "");
}

export const describeWeather = (input: Conditions, units: Units) =>
	words.air.summary(windText(input), celsius(input.oatC), formatQnh(input.qnhHpa, units.pressure));
