import { z } from "zod";

import { icaoSchema } from "../common";
import { runwayCodeSchema } from "../conditions";
import { landingResultSchema } from "../landing";

import { recordHeaderSchema } from "./header";
import { remarksSchema } from "./remarks";

export const landingRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("landing"),
	airport: icaoSchema,
	runway: z.string(),
	result: landingResultSchema,
	/** The worst runway condition code at which it still fits, or `null` if none does. Format 1 has no such figure. */
	worstCode: runwayCodeSchema.nullish(),
	remarks: remarksSchema.optional(),
});

export type LandingRecord = z.infer<typeof landingRecordSchema>;
