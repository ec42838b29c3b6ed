import type { Formula, Term } from "@/contract/database";

import { answerCase } from "../cases";
import { readCells } from "../database/cell-rules";
import type { Database } from "../database/database";
import { listFormulas } from "../database/formulas";
import { TableSet } from "../tables/table-set";
import { applies, type Choices, termsOf, withDerived } from "../tables/terms";

/** Notes each term that a look-up is made of, once that look-up is read. */
class WatchedTables extends TableSet {
	readonly termsRead = new Set<Term>();

	override select(name: string, formula: Formula, choices: Choices) {
		const lookup = super.select(name, formula, choices);
		const read = lookup.read.bind(lookup);
		const applying = (source: Formula) => termsOf(source).filter((term) => applies(term, choices));
		const terms = withDerived(lookup.terms, new Map([...this.derived].map(([key, source]) => [key, applying(source)])));
		lookup.read = () => {
			for (const term of terms) this.termsRead.add(term);
			return read();
		};
		return lookup;
	}
}

/** The terms that the database's own checks read. */
export function termsChecked(database: Database): Set<Term> {
	const { file } = database;
	const tables = new WatchedTables(
		database.tables.derived,
		readCells(listFormulas(file), () => {}),
	);
	const watched = { ...database, tables };
	for (const check of file.checks ?? []) answerCase(watched, check);
	return tables.termsRead;
}
