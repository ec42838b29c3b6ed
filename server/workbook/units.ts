import { fromUnit } from "@/formats/units";

/** The unit in which the database holds a kind of figure. */
export type BaseUnit = "kg" | "m" | "ft" | "kt" | "°C" | "mm" | "%" | "%MAC" | "kg/l";

/** Which way a converted figure is rounded, to a whole unit, so that it is the more cautious. */
export type SafeSide = "up" | "down" | "exact";

const KG = { kg: 1, "1000 kg": 1000, t: 1000, "100 kg": 100, lb: fromUnit(1, "lb"), "1000 lb": fromUnit(1000, "lb") };
const M = { m: 1, ft: fromUnit(1, "ft"), "1000 ft": fromUnit(1000, "ft"), in: 0.0254 };

const SIZES: Partial<Record<BaseUnit, Record<string, number>>> = {
	kg: KG,
	m: M,
	ft: { ft: 1, "1000 ft": 1000, m: 1 / M.ft },
	mm: { mm: 1, in: 25.4 },
};

export const unitsOf = (base: BaseUnit) => Object.keys(SIZES[base] ?? { [base]: 1 });

const plain = (unit: string) => unit.toLowerCase().replace(/[\s,°]|^x|s$/g, "");

/** How many of `base` make one of a heading's unit, if that is a unit of the same kind. */
export function sizeOf(written: string, base: BaseUnit): number | undefined {
	const unit = unitsOf(base).find((each) => plain(each) === plain(written));
	return unit === undefined ? undefined : (SIZES[base]?.[unit] ?? 1);
}

const DIGITS = 12;

export function convert(value: number, size: number, side: SafeSide): number {
	if (size === 1) return value;
	const exact = Number((value * size).toPrecision(DIGITS));
	// Adding 0 turns -0 into 0.
	return side === "exact" ? exact : (side === "up" ? Math.ceil(exact) : Math.floor(exact)) + 0;
}

export const withUnit = (name: string, unit?: string) => (unit ? `${name} (${unit})` : name);

/** `Weight (1000 kg)` as its name and its unit. */
export function splitUnit(heading: string): { name: string; unit?: string } {
	const [, name = heading, unit] = /^(.*)\(([^()]*)\)$/s.exec(heading.trim()) ?? [];
	return { name: name.trim(), unit: unit?.trim() };
}
