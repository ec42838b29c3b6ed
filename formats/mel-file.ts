import { type MelFile, melFileSchema, type MelItem, melItemSchema } from "@/contract/mel";

import { duplicatesIn, entriesOf, problemsOf, valuesOf } from "./entries";
import { accept, andThen, looksLikeJson, type ParseResult, readWith, refuse } from "./read";
import { CATEGORY_DAYS } from "./repair-interval";
import type { Column, Layout } from "./sheet/header";
import type { Row } from "./sheet/row";
import { readSheet } from "./sheet/sheet";
import { checkTypeCell, readTypedJson, TYPE_COLUMN } from "./typed-file";

const COLUMNS = {
	number: { names: ["Number", "Item number", "Item no", "MEL number", "No", "Item"], required: true },
	title: { names: ["Title", "Item title", "Description"], required: true },
	category: { names: ["Category", "Repair category", "Cat"], required: true },
	intervalDays: { names: ["Interval days", "Repair interval days", "Repair interval", "Interval", "Days"] },
	opsProc: { names: ["Ops procedure", "Ops proc", "Operational procedure", "(O) procedure", "(O)"] },
	maintProc: { names: ["Maint procedure", "Maint proc", "Maintenance procedure", "(M) procedure", "(M)"] },
	perfPenalty: { names: ["Penalty", "Perf penalty", "Performance penalty", "Penalty code"] },
	isCdl: { names: ["CDL", "Is CDL", "MEL/CDL"] },
	typeCode: TYPE_COLUMN,
} satisfies Record<string, Column>;

type Key = keyof typeof COLUMNS;

const LAYOUT: Layout<Key> = {
	columns: COLUMNS,
	// While one of these is missing, any unknown column could be that one misspelt.
	mayIgnore: (heading, { intervalDays, opsProc, maintProc, perfPenalty, isCdl }) =>
		[intervalDays, opsProc, maintProc, perfPenalty, isCdl].every(Boolean) &&
		!/pena|perf|proc|exception|proviso/i.test(heading),
};

const CATEGORIES = { a: "A", b: "B", c: "C", d: "D" } as const;
const IS_CDL = { "yes y true 1 x cdl": true, "no n false 0 mel": false };

/** What a spreadsheet makes of a number such as 21-01 in a cell that is not formatted as text. */
const DATE = /^(\d+[-. ]+(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b.*|\d\d?[/.]\d\d?[/.]20\d\d)$/i;

function readItem(row: Row<Key>, typeCode: string) {
	checkTypeCell(row, typeCode);
	const number = row.required("number");
	if (DATE.test(number)) row.fail("number", "has been turned into a date: format the column as text");
	const intervalDays = row.decimal("intervalDays", /days?$/i);
	if (intervalDays !== undefined && !(Number.isInteger(intervalDays) && intervalDays > 0))
		row.fail("intervalDays", "must be a whole number of days");
	return row.checked(melItemSchema, {
		number,
		title: row.required("title"),
		category: row.choice("category", CATEGORIES, "A, B, C or D") ?? row.fail("category", "is required"),
		intervalDays,
		opsProc: row.optional("opsProc"),
		maintProc: row.optional("maintProc"),
		perfPenalty: row.optional("perfPenalty"),
		isCdl: row.choice("isCdl", IS_CDL, "yes or no"),
	});
}

function intervalCauses({ category, intervalDays = 0 }: MelItem) {
	const longest = CATEGORY_DAYS[category] ?? Infinity;
	return intervalDays > longest ? [`category ${category} allows ${longest} days, not ${intervalDays}`] : [];
}

/** Reads a type's MEL and CDL items from JSON or CSV. */
export function readMelFile(text: string, typeCode: string): ParseResult<MelFile> {
	const read = looksLikeJson(text)
		? andThen(readTypedJson(melFileSchema, text, typeCode), (file) => accept(entriesOf("items", file.items)))
		: readSheet(text, LAYOUT, (row) => readItem(row, typeCode));
	return andThen(read, (items) => {
		const problems = [...duplicatesIn(items, "item", (item) => item.number), ...problemsOf(items, intervalCauses)];
		if (problems.length) return refuse(problems);
		return readWith(melFileSchema, { format: 1, typeCode, items: valuesOf(items) });
	});
}
