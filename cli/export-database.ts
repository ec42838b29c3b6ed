import { writeFile } from "node:fs/promises";

import { Command } from "commander";

async function run(databaseFile: string, { out }: { out: string }) {
	const { writeWorkbook } = await import("@/server/workbook");
	const { openDatabase } = await import("./database-files");
	if (!/\.xlsx$/i.test(out)) throw new Error(`${out} must end in .xlsx.`);
	const { file } = await openDatabase(databaseFile);
	await writeFile(out, await writeWorkbook(file));
	console.log(`Wrote ${file.typeCode} version ${file.version} to ${out}.`);
}

export const exportDatabaseCommand = new Command("export-database")
	.description("write a performance database as a workbook")
	.argument("<database>", "the performance database")
	.requiredOption("--out <file>", "the .xlsx file to write")
	.action(run);
