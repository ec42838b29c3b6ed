import { readWeightData } from "../aircraft/plausibility";
import { compareAirportFiles } from "../publishing/runway-changes";
import { readDataFile } from "../publishing/data-files";
import { readDocumentFormat } from "../publishing/document-format";

/** Arguments and results are copied between threads, so they are plain data. A job returns its refusal. */
const JOBS = { readDataFile, readDocumentFormat, compareAirportFiles, readWeightData };

export type Jobs = typeof JOBS;

export default function runJob({ name, args }: { name: keyof Jobs; args: unknown[] }): unknown {
	return Reflect.apply(JOBS[name], undefined, args);
}
