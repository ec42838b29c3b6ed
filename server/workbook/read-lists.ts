import { quote } from "@/formats/read";

import { type Block, CellProblem, type Placed } from "./blocks";
import { figuresUnder, isEmpty, readAs, readText } from "./cells";
import type { Draft } from "./draft";
import { splitUnit } from "./units";
import { findNamed, type List, LISTS, type Path, SETTINGS } from "./vocabulary";

/** The one of `all` that a cell names. */
export function named<Named extends { name: string }>(all: Named[], placed: Placed, what: string): Named {
	const found = findNamed(all, splitUnit(readText(placed)).name);
	if (found) return found;
	throw new CellProblem(
		placed,
		`${quote(placed.text)} is not ${what}. These are: ${all.map(({ name }) => name).join(", ")}`,
	);
}

export function readSettings({ rows }: Block, draft: Draft) {
	for (const row of rows) {
		const setting = named(Object.values(SETTINGS).flat(), row.cell(0), "a setting");
		const cells = row.from(1);
		if (cells.every(isEmpty)) continue;
		draft.set(setting.key.split("."), readAs(setting.kind, cells, figuresUnder(row.cell(0), setting)), row.cell(1));
	}
}

/** A row's filled cells, by their column's key. */
type Entry = { first: Placed; values: Map<string, { value: unknown; from: Placed }> };

export function readList({ heading, rows: [header, ...rows] }: Block, draft: Draft) {
	const list = named(LISTS, heading.cell(1), "a list");
	const columns = (header?.from(0) ?? []).map((placed) => {
		const column = isEmpty(placed) ? undefined : named(list.columns, placed, `a column of ${list.name}`);
		return column && { ...column, readFigure: figuresUnder(placed, column) };
	});
	for (const row of rows) {
		const values: Entry["values"] = new Map();
		row.from(0).forEach((from, at) => {
			if (isEmpty(from)) return;
			const column = columns[at];
			if (!column || values.has(column.key))
				throw new CellProblem(from, `${quote(from.text)} has no heading of its own`);
			values.set(column.key, { value: readAs(column.kind, [from], column.readFigure), from });
		});
		ADD[list.shape](list, { first: row.cell(0), values }, draft);
	}
}

/** Removes a value that says where the others go. */
function take({ columns }: List, { first, values }: Entry, key: string) {
	const taken = values.get(key);
	if (!taken) throw new CellProblem(first, `this row needs its ${columns.find((column) => column.key === key)?.name}`);
	values.delete(key);
	return taken;
}

function setAll(path: Path, { values }: Entry, draft: Draft) {
	for (const [key, { value, from }] of values) draft.set([...path, key], value, from);
}

function addPoint(curve: Path, list: List, entry: Entry, draft: Draft) {
	const point = ["kg", "value"].map((key) => take(list, entry, key).value);
	draft.set(draft.next(curve), point, entry.first);
}

const ADD: Record<List["shape"], (list: List, entry: Entry, draft: Draft) => void> = {
	rows(list, entry, draft) {
		// A crew station whose manual sets no limit.
		if (list.path.includes("crew") && !entry.values.has("seats"))
			entry.values.set("seats", { value: null, from: entry.first });
		setAll(draft.next(list.path), entry, draft);
	},
	byCode(list, entry, draft) {
		const { value: code, from } = take(list, entry, "id");
		// An output's unit may be nothing.
		const unit = list.path.includes("outputs") && !entry.values.has("unit") ? { unit: "" } : {};
		draft.set([...list.path, String(code)], unit, from);
		setAll([...list.path, String(code)], entry, draft);
	},
	masses(list, entry, draft) {
		const { value, from } = take(list, entry, "massKg");
		draft.set([...list.path, String(take(list, entry, "id").value)], value, from);
	},
	options(list, entry, draft) {
		const option = [...list.path, String(take(list, entry, "option").value)];
		// What belongs to the whole option may stand in each of its rows, or in one.
		for (const [column, key] of [
			["optionLabel", "label"],
			["rating", "rating"],
		] as const) {
			const given = entry.values.has(column) && take(list, entry, column);
			if (given && given.value !== draft.get([...option, key])) draft.set([...option, key], given.value, given.from);
		}
		const isDefault = entry.values.has("isDefault") && take(list, entry, "isDefault");
		if (isDefault && isDefault.value) draft.set([...option, "default"], entry.values.get("id")?.value, isDefault.from);
		setAll(draft.next([...option, "values"]), entry, draft);
	},
	fuel(list, entry, draft) {
		const density = entry.values.get("density");
		if (!density) return addPoint([...list.path, "fuelIndex"], list, entry, draft);
		const tables = [...list.path, "fuelByDensity"];
		const next = draft.next(tables);
		const last = [...tables, Number(next.at(-1)) - 1];
		const isNew = draft.get([...last, "density"]) !== density.value;
		if (isNew) draft.set([...next, "density"], density.value, density.from);
		addPoint([...(isNew ? next : last), "index"], list, entry, draft);
	},
	envelope(list, entry, draft) {
		const phases = ["zeroFuel", "takeoff", "landing", "inFlight"].map((name) => ({ name }));
		const phase = named(phases, take(list, entry, "phase").from, "a phase");
		const side = named([{ name: "forward" }, { name: "aft" }], take(list, entry, "side").from, "a side");
		addPoint([...list.path, phase.name, side.name], list, entry, draft);
	},
};
