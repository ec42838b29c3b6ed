import type { Case } from "@/contract/case";
import type { Axis, Cells, Curve, DatabaseFile, Formula, LoadingData, RunwayOption, Term } from "@/contract/database";
import { termsOf } from "@/engine/tables/terms";

import { valueAt } from "./draft";
import { CHECK_PARTS } from "./read-check";
import { withUnit } from "./units";
import {
	type Field,
	type FormulaName,
	FORMULAS,
	type List,
	LISTS,
	NAMED_FORMULAS,
	OPERATIONS,
	SETTINGS,
	SPECIAL_VALUES,
	VARIABLES,
} from "./vocabulary";

export type Value = string | number | boolean | undefined;

/** `heading` starts a block, and `axes` is the row of names or points above the figures. */
export type Line = { cells: Value[]; role?: "heading" | "axes" };

const line = (...cells: Value[]): Line => ({ cells });
const heading = (...cells: Value[]): Line[] => [line(), { cells, role: "heading" }];

function cellOf(value: unknown): Value {
	if (Array.isArray(value)) return value.join("; ");
	return typeof value === "boolean" ? (value ? "yes" : "no") : ((value ?? undefined) as Value);
}

function settingLines(file: DatabaseFile, settings: Field[]): Line[] {
	const lines = settings.map(({ name, unit, key }) =>
		line(withUnit(name, unit), cellOf(valueAt(file, key.split(".")))),
	);
	return [...heading("Settings"), ...lines];
}

type Entry = Record<string, unknown>;

const pointsOf = (curve: Curve = [], shared: Entry = {}) => curve.map(([kg, value]) => ({ ...shared, kg, value }));

function entriesOf({ shape }: List, held: unknown): Entry[] {
	const named = Object.entries((held ?? {}) as Record<string, never>);
	switch (shape) {
		case "rows":
			return named.map(([, entry]) => entry);
		case "byCode":
			return named.map(([id, entry]: [string, Entry]) => ({ id, ...entry }));
		case "masses":
			return named.map(([id, massKg]) => ({ id, massKg }));
		case "options":
			return named.flatMap(([option, { label, values, rating, default: usual }]: [string, RunwayOption]) =>
				values.map((value) => ({
					option,
					optionLabel: label,
					rating,
					isDefault: value.id === usual || undefined,
					...value,
				})),
			);
		case "fuel": {
			const { fuelIndex, fuelByDensity = [] } = (held ?? {}) as Partial<LoadingData>;
			return [...pointsOf(fuelIndex), ...fuelByDensity.flatMap(({ density, index }) => pointsOf(index, { density }))];
		}
		case "envelope":
			return named.flatMap(([phase, sides]: [string, Record<string, Curve>]) =>
				phase === "unit" ? [] : Object.entries(sides).flatMap(([side, curve]) => pointsOf(curve, { phase, side })),
			);
	}
}

function listLines(file: DatabaseFile, list: List): Line[] {
	const { name, columns, path } = list;
	return [
		...heading("List", name),
		{ cells: columns.map((column) => withUnit(column.name, column.unit)), role: "axes" },
		...entriesOf(list, valueAt(file, path)).map((entry) => line(...columns.map(({ key }) => cellOf(entry[key])))),
	];
}

function axisName({ of }: Axis) {
	const variable = VARIABLES.find(({ key }) => key === of);
	return variable ? withUnit(variable.name, variable.unit) : of;
}

function gridLines(axes: Axis[], values: Cells, held: Line[] = []): Line[] {
	const figures = (row: Cells) => [row].flat().map((cell) => (typeof cell === "number" ? cell : "-"));
	const [outer, ...inner] = axes;
	if (!outer) return [line("Value", ...figures(values))];
	const rows = values as Cells[];
	if (inner.length > 1) {
		return outer.points.flatMap((point, at) =>
			gridLines(inner, rows[at]!, [...held, line("At", axisName(outer), point)]),
		);
	}
	const top: Line = { cells: [axes.map(axisName).join(" \\ "), ...(inner[0] ?? outer).points], role: "axes" };
	const body = inner[0]
		? outer.points.map((point, at) => line(point, ...figures(rows[at]!)))
		: [line("Value", ...figures(values))];
	return [...held, top, ...body];
}

const termLines = ({ name, unit }: FormulaName, { op = "base", when = {}, axes = [], values }: Term): Line[] => [
	...heading("Table", withUnit(name, op === "times" ? undefined : unit)),
	...(op === "base" ? [] : [line("Operation", OPERATIONS.find((each) => each.op === op)?.name)]),
	...Object.entries(when).map(([key, choices = []]) => line("When", key === "rwycc" ? "Runway code" : key, ...choices)),
	...axes.flatMap((axis) => (axis.open ? [line("Open", axisName(axis), axis.open)] : [])),
	...gridLines(axes, values),
];

function formulasOf(file: DatabaseFile): FormulaName[] {
	const own = NAMED_FORMULAS.flatMap((family) =>
		Object.keys(valueAt(file, family.path.slice(0, family.path.indexOf("*"))) ?? {}).map((name) => ({
			...family,
			name: `${family.name} ${name}`,
			path: family.path.map((key) => (key === "*" ? name : key)),
		})),
	);
	return [...own, ...FORMULAS].filter(({ path }) => valueAt(file, path) !== undefined);
}

function checkLines(check: Case): Line[] {
	const flatten = (part: string, value: unknown, name: string): Line[] => {
		const special = [...SPECIAL_VALUES].find(([, each]) => JSON.stringify(each) === JSON.stringify(value))?.[0];
		if (name && (special || typeof value !== "object")) return [line(part, name, special ?? (value as Value))];
		return Object.entries(value ?? {}).flatMap(([key, inner]) =>
			inner === undefined
				? []
				: flatten(part, inner, Array.isArray(value) ? `${name}[${key}]` : name ? `${name}.${key}` : key),
		);
	};
	return [
		...heading("Check", check.name, check.kind),
		...CHECK_PARTS.flatMap(({ name, key }) => flatten(name, check[key], "")),
	];
}

/** Each sheet's rows, in the order of their tabs. */
export function layOut(file: DatabaseFile): Map<string, Line[]> {
	const names = ["Aircraft", "Options", "Takeoff", "Landing", "Derived", "Loading", "Envelopes", "Checks"];
	const blocks: [sheet: string, lines: Line[]][] = [
		...Object.entries(SETTINGS).map(([sheet, settings]): [string, Line[]] => [sheet, settingLines(file, settings)]),
		...LISTS.map((list): [string, Line[]] => [list.sheet, listLines(file, list)]),
		...formulasOf(file).map((formula): [string, Line[]] => [
			names.find((name) => name.toLowerCase() === formula.path[1]) ?? "Loading",
			termsOf(valueAt(file, formula.path) as Formula).flatMap((term) => termLines(formula, term)),
		]),
		["Checks", (file.checks ?? []).flatMap(checkLines)],
	];
	return new Map(
		names.map((name) => [name, blocks.flatMap(([sheet, lines]) => (sheet === name ? lines : [])).slice(1)]),
	);
}
