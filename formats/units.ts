import type { LengthUnit, MassUnit, PressureUnit } from "@/contract/units";

export type Unit = MassUnit | LengthUnit | PressureUnit;

/** Each unit in its quantity's internal one: kg, m or hPa. */
const SIZE: Record<Unit, number> = { kg: 1, lb: 0.45359237, m: 1, ft: 0.3048, hPa: 1, inHg: 33.8639 };

export const KT_PER_MPS = 3600 / 1852;

/** A value in `unit`, as kg, m or hPa. */
export const fromUnit = (value: number, unit: Unit) => value * SIZE[unit];

/** A value in kg, m or hPa, as `unit`. */
export const toUnit = (value: number, unit: Unit) => value / SIZE[unit];
