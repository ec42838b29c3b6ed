import { quote } from "@/formats/read";

import { type Block, CellProblem, type Placed } from "./blocks";
import { readNumber, readText } from "./cells";
import type { Draft } from "./draft";
import { named } from "./read-lists";
import { type Path, simplify, SPECIAL_VALUES } from "./vocabulary";

export const CHECK_PARTS = [
	{ name: "Given", key: "input" },
	{ name: "Expect", key: "expect" },
	{ name: "Tolerance", key: "tolerance" },
] as const;

/** Codes that can look like numbers, as flaps 15 does. A spreadsheet makes numbers of them. */
const IS_CODE = /^options\.|^melPenalties|\b(flap|braking|setting|intersection|ident|name|id|label|perfDbVersion)$/;

/** `runway.obstacles[0].heightFt` */
const pathOf = (name: string): Path =>
	name.split(/\.|(?=\[\d+\])/).map((key) => (/^\[\d+\]$/.test(key) ? Number(key.slice(1, -1)) : key));

function readValue(name: string, placed: Placed): unknown {
	const text = readText(placed);
	if (text === "") throw new CellProblem(placed, `${quote(name)} has no value`);
	if (SPECIAL_VALUES.has(text)) return structuredClone(SPECIAL_VALUES.get(text));
	if (IS_CODE.test(name)) return text;
	if (/^(true|false)$/i.test(text)) return simplify(text) === "true";
	return typeof placed.cell === "object" ? readNumber(placed) : text;
}

export function readCheck({ heading, rows }: Block, draft: Draft) {
	const check = draft.next(["checks"]);
	draft.set(
		check,
		{ name: readText(heading.cell(1)), kind: simplify(readText(heading.cell(2))), input: {} },
		heading.cell(1),
	);
	for (const row of rows) {
		const { key } = named([...CHECK_PARTS], row.cell(0), "a part of a check");
		const name = readText(row.cell(1));
		draft.set([...check, key, ...pathOf(name)], readValue(name, row.cell(2)), row.cell(2));
	}
}
