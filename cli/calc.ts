import { Command } from "commander";

async function run(databaseFile: string, casesFile: string) {
	const { answerCase } = await import("@/engine");
	const { openCases, openDatabase } = await import("./database-files");
	const database = await openDatabase(databaseFile);
	const answers = (await openCases(casesFile)).map((each) => JSON.stringify(answerCase(database, each)));
	console.log(`[\n${answers.join(",\n")}\n]`);
}

export const calcCommand = new Command("calc")
	.description("print a JSON list with the result or the refusal of each case")
	.argument("<database>", "the performance database")
	.argument("<cases>", "a JSON list of cases")
	.action(run);
