import type { Conditions } from "@/contract/conditions";
import type { LandingResult } from "@/contract/landing";
import type { Units } from "@/contract/units";
import { formatNumber, formatQnh, type Rounding } from "@/formats/figures";
import { text } from "@/i18n";

import { windText } from "../form/from-record";

const words = text.performance;

/** Stands for a figure that the result does not have. */
export const NO_FIGURE = "—";

/** With a decimal only where the value has one. */
const plain = (value: number) => formatNumber(value, Number.isInteger(value) ? 0 : 1);

export const knots = (value: number, rounding?: Rounding) => formatNumber(value, 1, rounding).replace(/\.0$/, "");

export const celsius = (value: number) => `${plain(value)} °C`;

export const joined = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");

export type SurfaceInput = Pick<Conditions, "condition" | "contaminant" | "depthMm">;

/** `Dry`, or `Slush 6 mm`. */
export function describeSurface({ condition, contaminant, depthMm }: SurfaceInput) {
	if (!contaminant) return words.conditions[condition];
	return words.contaminants[contaminant] + (typeof depthMm === "number" ? ` ${plain(depthMm)} mm` : "");
}

/** The tailwind and the crosswind stand beside their limits. */
export function describeWeather(
	{ input, wind, windLimits }: Pick<LandingResult, "wind" | "windLimits"> & { input: Conditions },
	units: Units,
) {
	const { weather } = text.results;
	const limited = (component: string, limitKt: number | undefined) =>
		limitKt === undefined ? component : weather.withLimit(component, knots(limitKt, "down"));
	return [
		weather.wind(windText(input)),
		wind.tailwindKt > 0
			? limited(weather.tailwind(knots(wind.tailwindKt)), windLimits?.tailwindKt)
			: weather.headwind(knots(wind.headwindKt, "down")),
		limited(weather.crosswind(knots(wind.crosswindKt)), windLimits?.crosswindKt),
		weather.oat(celsius(input.oatC)),
		weather.qnh(formatQnh(input.qnhHpa, units.pressure)),
	];
}
