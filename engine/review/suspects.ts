import type { Suspect } from "@/contract/review";

import type { Database } from "../database/database";

import { findBeatenRivals } from "./rivals";
import { findSpikes } from "./spikes";
import { type Finding, listTables, locate } from "./tables";
import { findWrongTrends } from "./trends";

const departure = ({ table, cell, suggested }: Finding) =>
	Math.abs(table.cells[cell]! - suggested) / (Math.abs(suggested) || 1);

/** A cell in a grid has the most witnesses. */
const isInGrid = ({ table, kind }: Finding) => Number(kind === "spike" && table.axes.length > 1);

/** The cells that look like slips, each once, the likeliest first. */
export function findSuspects(database: Database): Suspect[] {
	const tables = listTables(database.file);
	const findings = [
		...findSpikes(tables),
		...tables.flatMap((table) => findWrongTrends(table, database.tables.derived)),
		...findBeatenRivals(database, tables),
	].sort((a, b) => isInGrid(b) - isInGrid(a) || departure(b) - departure(a));
	const suspects = new Map<string, Suspect>();
	for (const { kind, table, cell, suggested } of findings) {
		const { place, at } = locate(table, cell);
		if (suspects.has(place)) continue;
		suspects.set(place, { place, at, kind, value: table.cells[cell]!, suggested: Number(suggested.toPrecision(4)) });
	}
	return [...suspects.values()];
}
