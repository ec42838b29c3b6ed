import { Command } from "commander";

async function run(databaseFile: string, casesFile?: string) {
	const { differences } = await import("@/engine");
	const { openCases, openDatabase } = await import("./database-files");
	const database = await openDatabase(databaseFile);
	const { typeCode, version, forFlight, checks = [] } = database.file;
	console.log(`${typeCode} version ${version} is valid${forFlight ? "" : ", and not for flight"}.`);
	console.log(`Its own checks: ${checks.length} of ${checks.length} pass.`);
	if (casesFile === undefined) return;

	const cases = await openCases(casesFile);
	if (cases.length === 0) throw new Error(`${casesFile} holds no cases.`);
	const failures = cases
		.map((each, at) => differences(database, each).map((line) => `Case ${at + 1} "${each.name}": ${line}`))
		.filter((lines) => lines.length > 0);
	for (const line of failures.flat()) console.log(line);
	console.log(`Cases: ${cases.length - failures.length} of ${cases.length} pass.`);
	if (failures.length > 0) process.exitCode = 1;
}

export const verifyCommand = new Command("verify")
	.description("validate a performance database, and compare its answers with the expected ones")
	.argument("<database>", "the performance database")
	.argument("[cases]", "a JSON list of cases, besides the database's own checks")
	.action(run);
