import type { TakeoffTables } from "@/contract/database";

import type { Database } from "../database/database";
import { listFormulas } from "../database/formulas";
import { reads, termsOf } from "../tables/terms";

/** The id of the option that is the thrust rating. A derate, unlike an assumed temperature, lowers the lowest V1. */
export function ratingOption({ options = {}, v1MinKt }: TakeoffTables): string | null {
	const ids = Object.keys(options);
	const movesV1Min = (id: string) => termsOf(v1MinKt).some(({ when }) => when && Object.hasOwn(when, id));
	return (
		ids.find((id) => options[id]?.rating) ?? ids.find((id) => options[id]?.rating !== false && movesV1Min(id)) ?? null
	);
}

/** Whether a takeoff has any use for the CG. */
export const readsCg = ({ file, tables }: Database) =>
	listFormulas(file).some(({ section, terms }) => section === "takeoff" && reads(terms, tables.derived, ["macPct"]));
