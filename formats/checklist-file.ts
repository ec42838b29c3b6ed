import {
	type Checklist,
	type ChecklistFile,
	checklistFileSchema,
	checklistItemSchema,
	checklistSchema,
} from "@/contract/checklist";

import { duplicatesIn, entriesOf, type Entry, nameKey, valuesOf } from "./entries";
import { accept, andThen, looksLikeJson, quote, type ParseResult, readWith, refuse } from "./read";
import type { Source } from "./sheet/cell";
import type { Column, Layout } from "./sheet/header";
import type { Row } from "./sheet/row";
import { readSheet } from "./sheet/sheet";
import { checkTypeCell, formatFor, readTypedJson, TYPE_COLUMN } from "./typed-file";

const COLUMNS = {
	title: { names: ["Checklist", "Title", "Checklist title"], required: true },
	kind: { names: ["Kind", "Category", "Type"], required: true },
	text: { names: ["Item", "Challenge", "Text"], required: true },
	response: { names: ["Response", "Action"], required: true },
	remarks: { names: ["Remarks", "Remark"] },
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
	const remarks = row.optional("remarks");
	const hasNoItem = (title !== "" || remarks !== undefined) && response === "" && row.text("text") === "";
	return {
		title: title && row.checked(TITLE, { title }).title,
		kind: row.choice("kind", KINDS, "normal or non-normal"),
		item: hasNoItem ? undefined : row.checked(checklistItemSchema, { text: row.required("text"), response }),
		remarks,
	};
}

function gather(steps: Entry<ReturnType<typeof readStep>>[]): ParseResult<Entry<Checklist>[]> {
	const checklists: Entry<Checklist>[] = [];
	for (const { place, value } of steps) {
		const { title, kind, item, remarks } = value;
		let open = checklists.at(-1)?.value;
		if (!open || (title && nameKey(title) !== nameKey(open.title))) {
			if (!title || !kind) return refuse(`${place}: the first row of a checklist needs its title and kind`);
			open = { kind, title, items: [] };
			checklists.push({ place, value: open });
		}
		if (kind && kind !== open.kind) return refuse(`${place}: ${quote(open.title)} is both normal and non-normal`);
		if (item) open.items.push(item);
		// Remarks on a row of their own stay where they stand: under the last item, or above the first.
		const remarked = open.items.at(-1) ?? open;
		if (remarks) remarked.remarks = remarked.remarks ? `${remarked.remarks}\n${remarks}` : remarks;
	}
	const empty = checklists.find(({ value }) => value.items.length === 0);
	return empty ? refuse(`${empty.place}: ${quote(empty.value.title)} has no items`) : accept(checklists);
}

const hasRemarks = ({ value }: Entry<Checklist>) => [value, ...value.items].some(({ remarks }) => remarks);

/** Reads a type's checklists from JSON, or from a spreadsheet with one row for each item. */
export function readChecklistFile(source: Source, typeCode: string): ParseResult<ChecklistFile> {
	const read = looksLikeJson(source)
		? andThen(readTypedJson(checklistFileSchema, source, typeCode), (file) =>
				accept(entriesOf("checklists", file.checklists)),
			)
		: andThen(
				readSheet(source, LAYOUT, (row) => readStep(row, typeCode)),
				gather,
			);
	return andThen(read, (checklists) => {
		const duplicates = duplicatesIn(checklists, "checklist", (checklist) => checklist.title);
		if (duplicates.length) return refuse(duplicates);
		const format = formatFor(checklists.some(hasRemarks));
		return readWith(checklistFileSchema, { format, typeCode, checklists: valuesOf(checklists) });
	});
}
