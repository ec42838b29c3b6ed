import { z } from "zod";

import { upgradeSwitches } from "@/contract/format-1/upgrade-database";

/** The parts of a format 1 form that have changed. */
const format1Schema = z.looseObject({
	filledFrom: z.looseObject({}).nullable(),
	weightFrom: z
		.union([
			z.object({ standing: z.string(), towKg: z.number(), lwKg: z.number(), trim: z.number().nullable() }),
			z.literal("takeoff"),
		])
		.nullable(),
	antiIce: z.boolean().optional(),
	packsOn: z.boolean().optional(),
	reversers: z.boolean().optional(),
});

/** Brings a format 1 form up to date. `blank` supplies the fields that it did not have. */
export function upgradeForm(stored: unknown, blank: object, sheetWeight: "towKg" | "lwKg") {
	const { filledFrom, weightFrom, antiIce, packsOn, reversers, ...kept } = format1Schema.parse(stored);
	const sheet = weightFrom === "takeoff" ? null : weightFrom;
	return {
		...blank,
		...kept,
		filledFrom: filledFrom && { ...filledFrom, source: "metar" },
		options: upgradeSwitches({ antiIce, packsOn, reversers }),
		...(sheet && {
			weight: null,
			seenSheet: { isDraft: sheet.standing !== "final", kg: sheet[sheetWeight], trim: sheet.trim, macPct: null },
		}),
	};
}
