import { z } from "zod";

import { icaoSchema } from "../common";
import { landingResultSchema } from "../landing";

import { recordHeaderSchema } from "./header";

export const landingRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("landing"),
	airport: icaoSchema,
	runway: z.string(),
	result: landingResultSchema,
});

export type LandingRecord = z.infer<typeof landingRecordSchema>;
