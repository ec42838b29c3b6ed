import { z } from "zod";

import { databaseFileSchema } from "@/contract/database";

import { differences } from "../cases";
import { causesOf } from "../input";
import { TableSet } from "../tables/table-set";

import { readCells } from "./cell-rules";
import type { Database } from "./database";
import { listFormulas } from "./formulas";
import { checkLoading } from "./loading-rules";
import { checkPerformance } from "./performance-rules";
import type { Report } from "./report";
import { checkTerms } from "./term-rules";

export type LoadedDatabase = { ok: true; database: Database } | { ok: false; problems: string[] };

/** In a larger file, a list of every issue could exhaust the memory. */
const LONGEST_FULLY_REPORTED = 1_000_000;

function parse(json: unknown) {
	const stopEarly: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };
	const first = databaseFileSchema.safeParse(json, stopEarly);
	const isFinal = first.success || (JSON.stringify(json) ?? "").length > LONGEST_FULLY_REPORTED;
	return isFinal ? first : databaseFileSchema.safeParse(json);
}

/** Validates a parsed database file and runs its own checks. Each problem reads `place: cause`. */
export function loadDatabase(json: unknown): LoadedDatabase {
	const problems = new Set<string>();
	const report: Report = (place, cause) => void problems.add(`${place}: ${cause}`);
	const refuse = (): LoadedDatabase => ({ ok: false, problems: [...problems] });

	const parsed = parse(json);
	if (!parsed.success) {
		for (const { path, message } of parsed.error.issues.flatMap(causesOf)) {
			report(z.core.toDotPath(path) || "the database", message);
		}
		return refuse();
	}

	const file = parsed.data;
	const formulas = listFormulas(file);
	const derived = new Map(Object.entries(file.tables?.derived ?? {}));
	const cells = readCells(formulas, report);
	for (const placed of formulas) checkTerms(placed, file, derived, report);
	checkPerformance(file, formulas, derived, report);
	checkLoading(file, report);
	if (file.forFlight && !file.checks?.length) report("checks", "a database for flight needs at least one");
	if (problems.size > 0) return refuse();

	const database = { file, tables: new TableSet(derived, cells) };
	file.checks?.forEach((check, at) => {
		for (const difference of differences(database, check)) report(`checks[${at}] "${check.name}"`, difference);
	});
	return problems.size > 0 ? refuse() : { ok: true, database };
}
