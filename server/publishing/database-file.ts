import { readFile } from "node:fs/promises";

import type { Suspects } from "@/contract/review";
import { loadDatabase } from "@/engine";
import { reviewDatabase } from "@/engine/review";

import { weightDataOf } from "../aircraft/plausibility";
import { writeWorkbook } from "../workbook";

/** A database that has passed validation before. */
async function openPublishedDatabase(path: string) {
	const loaded = loadDatabase(JSON.parse(await readFile(path, "utf8")));
	if (!loaded.ok) throw new Error(`${path} is not a valid database: ${loaded.problems[0]}`);
	return loaded.database;
}

export const readWeightData = async (path: string) => weightDataOf((await openPublishedDatabase(path)).file);

export async function reviewDatabaseFiles(nextPath: string, inUsePath?: string, suspects?: Suspects) {
	const inUse = inUsePath === undefined ? undefined : await openPublishedDatabase(inUsePath);
	return reviewDatabase(await openPublishedDatabase(nextPath), inUse, suspects);
}

export const writePublishedWorkbook = async (path: string) => writeWorkbook((await openPublishedDatabase(path)).file);
