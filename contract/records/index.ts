import { z } from "zod";

import { landingRecordSchema } from "./landing";
import { loadsheetRecordSchema } from "./loadsheet";
import { takeoffRecordSchema } from "./takeoff";

export const savedRecordSchema = z.discriminatedUnion("kind", [
	takeoffRecordSchema,
	landingRecordSchema,
	loadsheetRecordSchema,
]);

export type SavedRecord = z.infer<typeof savedRecordSchema>;
export type RecordKind = SavedRecord["kind"];
export type RecordOf<Kind extends RecordKind> = Extract<SavedRecord, { kind: Kind }>;
