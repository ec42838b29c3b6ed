import { type Checklist, type ChecklistFile, checklistFileSchema, checklistSchema } from "@/contract/checklist";

import { duplicatesIn, entriesOf, type Entry, nameKey, valuesOf } from "./entries";
import { accept, andThen, looksLikeJson, quote, type ParseResult, readWith, refuse } from "./read";
import type { Column, Layout } from "./sheet/header";
import type { Row } from "./sheet/row";
import { readSheet } from "./sheet/sheet";
import { checkTypeCell, readTypedJson, TYPE_COLUMN } from "./typed-file";

const COLUMNS = {
	title: { names: ["Checklist", "Title", "Checklist title"], required: true },
	kind: { names: ["Kind", "Category", "Type"], required: true },
	text: { names: ["Item", "Challenge", "Text"], required: true },
	response: { names: ["Response", "Action"], required: true },
	typeCode: TYPE_COLUMN,
} satisfies Record<string, Column>;

type Key = keyof typeof COLUMNS;

const LAYOUT: Layout<Key> = { columns: COLUMNS, mayIgnore: (heading) => !/warning|caution|condition/i.test(heading) };

const KINDS = { normal: "normal", "nonnormal abnormal emergency": "nonnormal" } as const;
const TITLE = checklistSchema.pick({ title: true });

/** Title and kind may be left blank after a checklist's first row, as merged cells are saved. */
function readStep(row: Row<Key>, typeCode: string) {
	checkTypeCell(row, typeCode);
	const title = row.text("title");
	const response = row.text("response");
	const isHeading = title !== "" && response === "" && row.text("text") === "";
	return {
		title: title && row.checked(TITLE, { title }).title,
		kind: row.choice("kind", KINDS, "normal or non-normal"),
		items: isHeading
			? []
			: [row.checked(checklistSchema.shape.items.element, { text: row.required("text"), response })],
	};
}

function gather(steps: Entry<ReturnType<typeof readStep>>[]): ParseResult<Entry<Checklist>[]> {
	const checklists: Entry<Checklist>[] = [];
	for (const { place, value } of steps) {
		const { title, kind, items } = value;
		const open = checklists.at(-1)?.value;
		if (open && (!title || nameKey(title) === nameKey(open.title))) {
			if (kind && kind !== open.kind) return refuse(`${place}: ${quote(open.title)} is both normal and non-normal`);
			open.items.push(...items);
		} else if (title && kind) checklists.push({ place, value: { kind, title, items } });
		else return refuse(`${place}: the first row of a checklist needs its title and kind`);
	}
	const empty = checklists.find(({ value }) => value.items.length === 0);
	return empty ? refuse(`${empty.place}: ${quote(empty.value.title)} has no items`) : accept(checklists);
}

/** Reads a type's checklists from JSON, or from CSV with one row for each item. */
export function readChecklistFile(text: string, typeCode: string): ParseResult<ChecklistFile> {
	const read = looksLikeJson(text)
		? andThen(readTypedJson(checklistFileSchema, text, typeCode), (file) =>
				accept(entriesOf("checklists", file.checklists)),
			)
		: andThen(
				readSheet(text, LAYOUT, (row) => readStep(row, typeCode)),
				gather,
			);
	return andThen(read, (checklists) => {
		const duplicates = duplicatesIn(checklists, "checklist", (checklist) => checklist.title);
		if (duplicates.length) return refuse(duplicates);
		return readWith(checklistFileSchema, { format: 1, typeCode, checklists: valuesOf(checklists) });
	});
}
