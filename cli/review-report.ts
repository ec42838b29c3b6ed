import type { Review, ReviewedTable, Suspect } from "@/contract/review";
import { markup } from "@/formats/print/markup";
import { answerChangeLine, cellChangeLine, type ReviewLine, suspectLine } from "@/formats/review-lines";
import { countPlots, PLOT_SIZE, plotTable, type TablePlot } from "@/formats/table-plot";

/** Enough to read on a terminal. The JSON has more. */
const MOST_LINES = 20;

function section(title: string, count: number, lines: ReviewLine[], most = MOST_LINES) {
	const shown = lines.slice(0, most).map(({ finding, where }) => `  ${finding}\n    ${where}`);
	return [`${title}: ${count}`, ...shown, ...(count > shown.length ? [`  and ${count - shown.length} more`] : [])].join(
		"\n",
	);
}

export function describeReview({ suspects, suspectCount, changes, unchecked }: Omit<Review, "tables">): string {
	const sections = [section("Suspect cells", suspectCount, suspects.map(suspectLine), Infinity)];
	if (changes) {
		const { since, answers, cells } = changes;
		const title = `Figures that differ from version ${since} in ${answers.compared} calculations (${answers.lessCautious} less cautious)`;
		sections.push(
			section(title, answers.count, answers.first.map(answerChangeLine)),
			section(`Cells that differ from version ${since}`, cells.count, cells.first.map(cellChangeLine)),
		);
	}
	const tables = unchecked.first.map(({ place, when }) => ({ finding: place, where: when }));
	return [...sections, section("Tables that no check reads", unchecked.count, tables)].join("\n\n");
}

const HEADING_HEIGHT = 44;
const PITCH = PLOT_SIZE.height + HEADING_HEIGHT;

const label = ({ x, y, text }: TablePlot["xTicks"][number], anchor = "start") =>
	markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`.markup;

const drawPlot = (heading: string, { title, curves, suspects, xTicks, yTicks }: TablePlot) => [
	label({ x: 8, y: -24, text: heading }),
	label({ x: 8, y: -8, text: title }),
	...curves.map((curve) => `<path d="${curve.path}" fill="none" stroke="steelblue"/>${label(curve.label)}`),
	...suspects.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="6" fill="none" stroke="red" stroke-width="2"/>`),
	...xTicks.map((tick) => label(tick, "middle")),
	...yTicks.map((tick) => label(tick, "end")),
];

/** One SVG with every plot of these tables, one under the other. */
export function drawPlots(tables: ReviewedTable[], suspects: Suspect[]): string {
	const places = suspects.map(({ place }) => place);
	const plots = tables.flatMap((table) =>
		Array.from({ length: countPlots(table) }, (_, page) =>
			drawPlot(`${table.place}: ${table.when}`, plotTable(table, page, places)),
		),
	);
	return [
		`<svg xmlns="http://www.w3.org/2000/svg" width="${PLOT_SIZE.width}" height="${plots.length * PITCH}" font-family="sans-serif" font-size="11" style="background: white">`,
		...plots.map((shapes, at) => `<g transform="translate(0 ${at * PITCH + HEADING_HEIGHT})">${shapes.join("")}</g>`),
		"</svg>",
	].join("\n");
}
