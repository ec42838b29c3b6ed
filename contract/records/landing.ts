import { z } from "zod";

import { icaoSchema } from "../common";
import { landingResultSchema } from "../landing";

import { recordHeaderSchema } from "./header";
import { remarksSchema } from "./remarks";

export const landingRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("landing"),
	airport: icaoSchema,
	runway: z.string(),
	result: landingResultSchema,
	remarks: remarksSchema.optional(),
});

export type LandingRecord = z.infer<typeof landingRecordSchema>;
