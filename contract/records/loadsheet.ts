import { z } from "zod";

import { idSchema } from "../common";
import { loadsheetResultSchema } from "../loadsheet";
import { recordHeaderSchema } from "./header";

export const loadsheetRecordSchema = recordHeaderSchema.extend({
	kind: z.literal("loadsheet"),
	/** The same for every edition of one sheet. */
	sheetId: idSchema,
	edition: z.int().positive(),
	status: z.enum(["draft", "final"]),
	result: loadsheetResultSchema,
});

export type LoadsheetRecord = z.infer<typeof loadsheetRecordSchema>;
