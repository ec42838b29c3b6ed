import { Command, Option } from "commander";

type Options = { against?: string; json?: boolean; plot?: string; out?: string };

async function run(databaseFile: string, { against, json, plot, out }: Options) {
	const { listSuspects, reviewDatabase } = await import("@/engine/review");
	const { openDatabase, openSource } = await import("./database-files");
	const { describeReview, drawPlots } = await import("./review-report");
	const { database, cellOf } = await openSource(databaseFile);
	const earlier = against ? await openDatabase(against) : undefined;
	const { tables, ...review } = reviewDatabase(database, earlier, listSuspects(database, cellOf));
	if (!plot) return console.log(json ? JSON.stringify(review) : describeReview(review));

	// A suspect's place will do, and so will a formula's.
	const chosen = tables.filter(({ place }) => plot.startsWith(place) || place.startsWith(`${plot}[`));
	if (chosen.length === 0) throw new Error(`No table with an axis is at ${plot}. One is at ${tables[0]?.place}.`);
	const { writeFile } = await import("node:fs/promises");
	await writeFile(out ?? "plot.svg", drawPlots(chosen, review.suspects));
	console.log(`Wrote ${out ?? "plot.svg"}.`);
}

export const reviewCommand = new Command("review")
	.description("name a database's suspect cells, what changed in it, and the tables that no check reads")
	.argument("<database>", "the performance database")
	.option("--against <earlier>", "the version to compare it with")
	.option("--json", "print the review as JSON")
	.addOption(
		new Option("--plot <place>", "draw a table, such as tables.takeoff.weightLimits.FIELD[0]").conflicts("json"),
	)
	.option("--out <file>", "the SVG file for --plot (default: plot.svg)")
	.action(run);
