import { z } from "zod";

import { CREW_STATION } from "@/contract/format-1/upgrade-database";

import { BLANK, massEntrySchema } from "./entries";

const format1Schema = z.looseObject({ crew: z.string().nullable(), cargo: z.record(z.string(), massEntrySchema) });

/** A format 1 draft has one figure for the crew, and one for each hold. What is not such a draft is left as it is. */
export function upgradeEntries(stored: unknown): unknown {
	const { data } = format1Schema.safeParse(stored);
	if (!data) return stored;
	const { crew, cargo, ...unchanged } = data;
	return {
		...BLANK,
		...unchanged,
		crew: crew === null ? {} : { [CREW_STATION]: crew },
		holds: Object.fromEntries(Object.entries(cargo).map(([hold, mass]) => [hold, { cargo: mass }])),
	};
}
