import { type MelFile, melFileSchema, type MelItem, melItemSchema } from "@/contract/mel";

import { duplicatesIn, entriesOf, problemsOf, valuesOf } from "./entries";
import { accept, andThen, looksLikeJson, type ParseResult, quote, readWith, refuse } from "./read";
import { CATEGORY_DAYS } from "./repair-interval";
import { FAULTS, type Source } from "./sheet/cell";
import type { Column, Layout } from "./sheet/header";
import type { Row } from "./sheet/row";
import { readSheet } from "./sheet/sheet";
import { checkTypeCell, formatFor, readTypedJson, TYPE_COLUMN } from "./typed-file";

const COLUMNS = {
	number: { names: ["Number", "Item number", "Item no", "MEL number", "No", "Item"], required: true },
	title: { names: ["Title", "Item title", "Description"], required: true },
	category: { names: ["Category", "Repair category", "Cat"], required: true },
	intervalDays: { names: ["Interval days", "Repair interval days", "Repair interval", "Interval", "Days"] },
	opsProc: { names: ["Ops procedure", "Ops proc", "Operational procedure", "(O) procedure", "(O)"] },
	maintProc: { names: ["Maint procedure", "Maint proc", "Maintenance procedure", "(M) procedure", "(M)"] },
	remarks: {
		names: ["Remarks", "Remark", "Remarks or exceptions", "Remarks and exceptions", "Remarks and limitations"],
	},
	limitations: { names: ["Limitations", "Limitation"] },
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

const MONTH = "(janv?|feb|févr|m[aä]r|mrz|apr|avr|ma[iy]|ju[nl]|juin|juil|aug|août|sept?|o[ck]t|nov|d[eé][cz])";
const YEAR = "(19|20)\\d\\d";

/** What a spreadsheet makes of a number such as 32-05-01 in a cell that is not formatted as text. */
const DATES = [
	`\\d+[-./ ]+${MONTH}([-./ ]+\\d*)?`,
	`${MONTH}[-./ ]+\\d+(,? \\d+)?`,
	"\\d\\d?/\\d\\d?/\\d\\d",
	`\\d\\d?[-./]\\d\\d?[-./]${YEAR}`,
	`${YEAR}[-./](0?[1-9]|1[0-2])[-./][0-3]?\\d`,
];
const DATE = new RegExp(`^(${DATES.join("|")})([ T]\\d+:.*)?$`, "i");

function readItem(row: Row<Key>, typeCode: string) {
	checkTypeCell(row, typeCode);
	const number = row.required("number");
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
		remarks: row.optional("remarks"),
		limitations: row.optional("limitations"),
		perfPenalty: row.optional("perfPenalty"),
		isCdl: row.choice("isCdl", IS_CDL, "yes or no"),
	});
}

function itemCauses({ number, category, intervalDays = 0 }: MelItem) {
	if (DATE.test(number)) return [`Number ${quote(number)} ${FAULTS.date}`];
	const longest = CATEGORY_DAYS[category] ?? Infinity;
	return intervalDays > longest ? [`category ${category} allows ${longest} days, not ${intervalDays}`] : [];
}

/** Reads a type's MEL and CDL items from JSON or a spreadsheet. */
export function readMelFile(source: Source, typeCode: string): ParseResult<MelFile> {
	const read = looksLikeJson(source)
		? andThen(readTypedJson(melFileSchema, source, typeCode), (file) => accept(entriesOf("items", file.items)))
		: readSheet(source, LAYOUT, (row) => readItem(row, typeCode));
	return andThen(read, (items) => {
		const problems = [...duplicatesIn(items, "item", (item) => item.number), ...problemsOf(items, itemCauses)];
		if (problems.length) return refuse(problems);
		const format = formatFor(items.some(({ value }) => (value.remarks ?? value.limitations) !== undefined));
		return readWith(melFileSchema, { format, typeCode, items: valuesOf(items) });
	});
}
