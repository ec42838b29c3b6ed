import { z } from "zod";

import { icaoSchema } from "../common";
import { takeoffResultSchema } from "../takeoff";

import { recordHeaderSchema } from "./header";
import { remarksSchema } from "./remarks";

export const takeoffRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("takeoff"),
	airport: icaoSchema,
	runway: z.string(),
	result: takeoffResultSchema,
	remarks: remarksSchema.optional(),
});

export type TakeoffRecord = z.infer<typeof takeoffRecordSchema>;
