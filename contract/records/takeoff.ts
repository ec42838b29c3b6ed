import { z } from "zod";

import { icaoSchema } from "../common";
import { takeoffResultSchema } from "../takeoff";

import { recordHeaderSchema } from "./header";

export const takeoffRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("takeoff"),
	airport: icaoSchema,
	runway: z.string(),
	result: takeoffResultSchema,
});

export type TakeoffRecord = z.infer<typeof takeoffRecordSchema>;
