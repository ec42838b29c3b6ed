import type { LengthUnit, MassUnit, PressureUnit } from "@/contract/units";

import { toUnit } from "./units";

/** To the safe side: what is needed (a weight, a distance) goes up, what is available (a limit, a margin) down. */
export type Rounding = "up" | "down" | "nearest";

const FLOAT_NOISE = 1e-6;

const ROUND: Record<Rounding, (value: number) => number> = {
	up: (value) => Math.ceil(value - FLOAT_NOISE),
	down: (value) => Math.floor(value + FLOAT_NOISE),
	nearest: Math.round,
};

/** `62,500` or `−4.5`, the same in every locale. */
export function formatNumber(value: number, decimals = 0, rounding: Rounding = "nearest") {
	const scaled = ROUND[rounding](value * 10 ** decimals);
	const [whole = "", fraction] = (Math.abs(scaled) / 10 ** decimals).toFixed(decimals).split(".");
	const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
	return `${scaled < 0 ? "−" : ""}${grouped}${fraction ? `.${fraction}` : ""}`;
}

/** A value in kg or m, as a whole number of `unit`, for sums that must agree with the figures shown. */
export const wholeIn = (value: number, unit: MassUnit | LengthUnit, rounding: Rounding) =>
	ROUND[rounding](toUnit(value, unit)) + 0;

/** A value in kg or m, as a whole figure in `unit`, for where the unit is set apart. */
export const figureIn = (value: number, unit: MassUnit | LengthUnit, rounding: Rounding) =>
	formatNumber(toUnit(value, unit), 0, rounding);

/** A value in kg or m, with its unit: `62,500 kg`. */
export const formatQuantity = (value: number, unit: MassUnit | LengthUnit, rounding: Rounding) =>
	`${figureIn(value, unit, rounding)} ${unit}`;

export const formatQnh = (hPa: number, unit: PressureUnit) =>
	`${toUnit(hPa, unit).toFixed(unit === "inHg" ? 2 : 0)} ${unit}`;
