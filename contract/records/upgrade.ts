import { z } from "zod";

import { format1RecordSchema } from "../format-1/record";
import { upgradeFormat1Record } from "../format-1/upgrade-record";
import type { Unpacked } from "../stored";

import { RECORD_FORMAT } from "./header";
import { type SavedRecord, savedRecordSchema } from "./index";

const formatOf = (json: unknown) => z.object({ format: z.int() }).safeParse(json).data?.format;

/** Brings a sound record of an earlier format up to this one. Anything else is left for the schema to judge. */
function upgradeRecord(json: unknown): unknown {
	const old = formatOf(json) === 1 ? format1RecordSchema.safeParse(json).data : undefined;
	return old ? upgradeFormat1Record(old) : json;
}

/** A record of any format, as the device and the server both read it. */
export function readSavedRecord(json: unknown): Unpacked<SavedRecord> {
	if ((formatOf(json) ?? 0) > RECORD_FORMAT) return { status: "newer" };
	const parsed = savedRecordSchema.safeParse(upgradeRecord(json));
	return parsed.success ? { status: "ready", value: parsed.data } : { status: "damaged" };
}
