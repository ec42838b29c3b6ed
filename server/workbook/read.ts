import { DATABASE_FORMAT } from "@/contract/database";
import { type Database, loadDatabase } from "@/engine";
import { accept, andThen, MOST_PROBLEMS, type ParseResult, readJson, refuse } from "@/formats/read";
import type { Source, Worksheet } from "@/formats/sheet/cell";

import { type Block, CellProblem, findBlocks } from "./blocks";
import { Draft } from "./draft";
import { readCheck } from "./read-check";
import { readList, readSettings } from "./read-lists";
import { readPrintedTable } from "./read-printed-table";
import { readTable } from "./read-table";
import { FORMULAS, LISTS, SETTINGS } from "./vocabulary";

/** `source` is the JSON that tablets get. `cellOf` finds a place of it in the workbook. */
type Loaded = { database: Database; source: { format: number }; cellOf?: (place: string) => string | undefined };

const READERS: Record<Block["kind"], (block: Block, draft: Draft) => void> = {
	settings: readSettings,
	list: readList,
	table: readTable,
	printedtable: readPrintedTable,
	check: readCheck,
};

/** What a section must have, even if its workbook lists none. */
const MAY_BE_EMPTY = [
	{ section: ["tables", "takeoff"], key: "weightLimits", value: {} },
	{ section: ["tables", "landing"], key: "weightLimits", value: {} },
	{ section: ["loading"], key: "passengerMassKg", value: {} },
	{ section: ["loading"], key: "zones", value: [] },
	{ section: ["loading"], key: "holds", value: [] },
];

/** The workbook's own names for places in the database. */
const NAMES = new Map([
	...Object.values(SETTINGS).flatMap((settings) =>
		settings.map(({ key, name }) => [key, `the setting ${name}`] as const),
	),
	...LISTS.map(({ path, name }) => [path.join("."), `the list ${name}`] as const),
	...FORMULAS.map(({ path, name }) => [path.join("."), `the table ${name}`] as const),
]);

function loadWorkbook(sheets: Worksheet[]): ParseResult<Loaded> {
	const { blocks, leftOut, problems } = findBlocks(sheets);
	if (blocks.length === 0)
		return refuse("The workbook has no row that starts with Settings, List or Table. Start from the sample's.");
	const draft = new Draft();
	// Tables refer to what the settings and lists declare.
	const declares = ({ kind }: Block) => Number(kind === "settings" || kind === "list");
	for (const block of blocks.sort((a, b) => declares(b) - declares(a))) {
		try {
			READERS[block.kind](block, draft);
		} catch (error) {
			if (!(error instanceof CellProblem)) throw error;
			if (problems.push(error.message) > MOST_PROBLEMS) break;
		}
	}
	if (problems.length > 0) return refuse(problems);

	for (const { section, key, value } of MAY_BE_EMPTY) {
		const held = draft.get(section);
		if (held) Object.assign(held, { [key]: draft.get([...section, key]) ?? value });
	}
	const loaded = loadDatabase({ format: DATABASE_FORMAT, ...draft.root });
	if (loaded.ok) return { ok: true, value: { ...loaded, cellOf: (place) => draft.cellOf(place) }, leftOut };
	const inWorkbook = (problem: string) => {
		const [place = ""] = problem.split(/: | "/, 1);
		if (NAMES.has(place) && draft.get(place.split(".")) === undefined) return `The workbook lacks ${NAMES.get(place)}`;
		return [draft.cellOf(place), (NAMES.get(place) ?? place) + problem.slice(place.length)].filter(Boolean).join(": ");
	};
	return refuse([...loaded.problems.map(inWorkbook), ...leftOut]);
}

/** Validates a database, given as JSON or as a workbook. In a workbook, each problem names its sheet and cell. */
export function loadDatabaseSource(source: Source): ParseResult<Loaded> {
	if (typeof source !== "string") return loadWorkbook(source);
	return andThen(readJson(source), (json) => {
		const loaded = loadDatabase(json);
		return loaded.ok ? accept(loaded) : refuse(loaded.problems);
	});
}
