import { readDataFile } from "../publishing/data-files";
import { readWeightData, reviewDatabaseFiles, writePublishedWorkbook } from "../publishing/database-file";
import { readDocumentFormat } from "../publishing/document-format";
import { compareAirportFiles } from "../publishing/runway-changes";
import { readWeatherFeed } from "../weather/read-feed";
import { writeWorkbook } from "../workbook";

/** Arguments and results are copied between threads, so they are plain data. A job returns its refusal. */
const JOBS = {
	readDataFile,
	readDocumentFormat,
	compareAirportFiles,
	reviewDatabaseFiles,
	writePublishedWorkbook,
	writeWorkbook,
	readWeightData,
	readWeatherFeed,
};

export type Jobs = typeof JOBS;

export default function runJob({ name, args }: { name: keyof Jobs; args: unknown[] }): unknown {
	return Reflect.apply(JOBS[name], undefined, args);
}
