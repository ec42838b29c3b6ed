import type { Review, Suspects } from "@/contract/review";

import type { Database } from "../database/database";
import { orNull } from "../numbers";

import { compareAnswers } from "./answer-changes";
import { compareCells } from "./cell-changes";
import { termsChecked } from "./coverage";
import { findSuspects } from "./suspects";
import { describeWhen, listTables } from "./tables";

const LONGEST_LIST = 200;

const cut = <Item>(items: Item[]) => ({ count: items.length, first: items.slice(0, LONGEST_LIST) });

/** `cellOf` finds a place in the workbook that the database came from. */
export function listSuspects(database: Database, cellOf?: (place: string) => string | undefined): Suspects {
	const { count, first } = cut(findSuspects(database));
	return { count, first: first.map((suspect) => ({ ...suspect, cell: cellOf?.(suspect.place) })) };
}

function changesSince(earlier: Database, database: Database): Review["changes"] {
	const { compared, changes } = compareAnswers(earlier, database);
	return {
		since: earlier.file.version,
		cells: cut(compareCells(earlier.file, database.file)),
		answers: { ...cut(changes), compared, lessCautious: changes.filter((change) => change.lessCautious).length },
	};
}

/** What an engineer should look at before this database takes the place of `earlier`. */
export function reviewDatabase(database: Database, earlier?: Database, suspects = listSuspects(database)): Review {
	const checked = termsChecked(database);
	const tables = listTables(database.file).filter(({ axes }) => axes.length > 0);
	return {
		suspects: suspects.first,
		suspectCount: suspects.count,
		changes: earlier && changesSince(earlier, database),
		unchecked: cut(
			tables.filter(({ term }) => !checked.has(term)).map(({ place, term }) => ({ place, when: describeWhen(term) })),
		),
		tables: tables.map(({ place, term, axes, cells }) => ({
			place,
			when: describeWhen(term),
			axes,
			cells: cells.map(orNull),
		})),
	};
}
