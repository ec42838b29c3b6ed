import { z } from "zod";

import { DATABASE_FORMAT, type DatabaseFile, databaseFileSchema } from "@/contract/database";
import { type Format1Database, format1DatabaseSchema } from "@/contract/format-1/database";
import { upgradeDatabase } from "@/contract/format-1/upgrade-database";

import { differences } from "../cases";
import { upgradeCase } from "../format-1-cases";
import { causesOf } from "../input";
import { TableSet } from "../tables/table-set";

import { readCells } from "./cell-rules";
import type { Database } from "./database";
import { listFormulas } from "./formulas";
import { checkLoading } from "./loading-rules";
import { checkOptionsMatter } from "./option-rules";
import { checkPerformance } from "./performance-rules";
import type { Report } from "./report";
import { checkTerms } from "./term-rules";

/** A file as it was read, in its own format. */
type Source = DatabaseFile | Format1Database;

export type LoadedDatabase =
	| { ok: true; database: Database; source: Source }
	/** A `newer` file may be sound: it is the app that needs updating. */
	| { ok: false; newer: boolean; problems: string[] };

/** In a larger file, a list of every issue could exhaust the memory. */
const LONGEST_FULLY_REPORTED = 1_000_000;

function parse(schema: z.ZodType<Source>, json: unknown) {
	const stopEarly: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };
	const first = schema.safeParse(json, stopEarly);
	const isFinal = first.success || (JSON.stringify(json) ?? "").length > LONGEST_FULLY_REPORTED;
	return isFinal ? first : schema.safeParse(json);
}

/** Validates a parsed database file and runs its own checks. Each problem reads `place: cause`. */
export function loadDatabase(json: unknown): LoadedDatabase {
	const problems = new Set<string>();
	const report: Report = (place, cause) => void problems.add(`${place}: ${cause}`);
	const refuse = (): LoadedDatabase => ({ ok: false, newer: false, problems: [...problems] });

	const format = z.object({ format: z.int() }).safeParse(json).data?.format ?? DATABASE_FORMAT;
	if (format > DATABASE_FORMAT) {
		report("format", `is ${format}, but this version reads up to ${DATABASE_FORMAT}, so the app needs updating`);
		return { ok: false, newer: true, problems: [...problems] };
	}
	const parsed = parse(format === 1 ? format1DatabaseSchema : databaseFileSchema, json);
	if (!parsed.success) {
		for (const { path, message } of parsed.error.issues.flatMap(causesOf)) {
			report(z.core.toDotPath(path) || "the database", message);
		}
		return refuse();
	}

	const source = parsed.data;
	const file = source.format === 1 ? upgradeDatabase(source) : source;
	const formulas = listFormulas(file);
	const derived = new Map(Object.entries(file.tables?.derived ?? {}));
	const cells = readCells(formulas, report);
	for (const placed of formulas) checkTerms(placed, file, derived, report);
	checkPerformance(file, formulas, derived, report);
	// A format 1 file had no say in its options.
	if (source.format > 1) checkOptionsMatter(file, formulas, derived, report);
	checkLoading(file, report);
	if (file.forFlight && !file.checks?.length) report("checks", "a database for flight needs at least one");
	if (problems.size > 0) return refuse();

	const database = { file, sourceFormat: source.format, tables: new TableSet(derived, cells) };
	if (source.format === 1) file.checks = file.checks?.map((check) => upgradeCase(database, check));
	file.checks?.forEach((check, at) => {
		for (const difference of differences(database, check)) report(`checks[${at}] "${check.name}"`, difference);
	});
	return problems.size > 0 ? refuse() : { ok: true, database, source };
}
