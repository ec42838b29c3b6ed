import type { ReportedSurface, RunwayEffect } from "@/contract/weather";

import { reciprocal } from "../../airports/ident";

import { bothDirections, IDENT, IDENTS, identsIn, type Mention } from "./wording";

const SURFACES: Record<string, ReportedSurface["surface"]> = {
	DRY: "dry",
	WET: "wet",
	WATER: "standingWater",
	"STANDING WATER": "standingWater",
	SLUSH: "slush",
	"DRY SNOW": "drySnow",
	"WET SNOW": "wetSnow",
	"COMPACTED SNOW": "compactSnow",
	ICE: "ice",
};

const LAYER =
	"(?:SLIPPERY (?:WHEN )?WET|SPECIALLY PREPARED WINTER RWY|(?:DRY|WET|COMPACTED) (?:SNOW|SN)|WET ICE|STANDING WATER|WATER|SLUSH|ICE|FROST|SNOW|SN|MUD|SAND|ASH|OIL|RUBBER|DRY|WET)\\b";
const DESCRIPTION = `${LAYER}(?: (?:ON TOP OF|OVER|ON) ${LAYER})?`;
const CODES = "([0-6]) ?/ ?([0-6]) ?/ ?([0-6])(?![\\d/])";

function describe(written: string): ReportedSurface {
	const description = written.replace(/\bSN\b/g, "SNOW");
	return { surface: SURFACES[description] ?? null, description };
}

function codesIn(text: string): RunwayEffect["rwycc"] {
	const [found, first, second, third] = new RegExp(`^ ?${CODES}`).exec(text) ?? [];
	return found ? [Number(first), Number(second), Number(third)] : undefined;
}

/** The condition reports in a notice, for both directions of each runway. */
export function readConditions(text: string): RunwayEffect[] {
	const reports = [...snowtamLines(text), ...fieldReports(text)];
	const mirrored = reports.map(reversed).filter(({ ident }) => !reports.some((report) => report.ident === ident));
	return [...reports, ...mirrored];
}

/** Worn or rubbered pavement is so in both directions, whatever lies on it today. */
export const slipperyAt = ({ idents, before, after }: Mention): RunwayEffect[] =>
	/\bSLIPPERY (?:WHEN |IF )?WET\b/.test(`${before} ${after}`)
		? bothDirections(idents).map((ident) => ({ ident, slipperyWhenWet: true }))
		: [];

const reversed = ({ ident, rwycc, contaminants }: RunwayEffect): RunwayEffect => ({
	ident: reciprocal(ident),
	rwycc: rwycc && [rwycc[2], rwycc[1], rwycc[0]],
	contaminants: contaminants?.map((each) => (each.third ? { ...each, third: 4 - each.third } : each)).reverse(),
});

const byThirds = (cell: string) => `(${cell}) ?/ ?(${cell}) ?/ ?(${cell})`;
const SNOWTAM_LINE = new RegExp(`\\b\\d{8} (?:RWY )?(${IDENT}) (?=${CODES})`, "g");
const SNOWTAM_COLUMNS = new RegExp(
	`^${CODES} ${byThirds("NR|\\d{1,3}")} ${byThirds("NR|\\d{1,3}")} ${byThirds(`NR|${DESCRIPTION}`)}`,
);
const LONGEST_REPORT = 400;

/** Time, runway, then codes, coverage, depth in mm and description, each by thirds. */
function snowtamLines(lettered: string): RunwayEffect[] {
	const text = lettered.replace(/ [B-G]\) ?/g, " ");
	return [...text.matchAll(SNOWTAM_LINE)].flatMap(({ 0: start, 1: list = "", index }) => {
		const line = text.slice(index + start.length, index + LONGEST_REPORT);
		const cells = SNOWTAM_COLUMNS.exec(line)?.slice(4) ?? [];
		const contaminants = cells.slice(6).map((description, at) => ({
			...describe(description),
			third: at + 1,
			percent: Number(cells[at]) || undefined,
			depthMm: Number(cells[at + 3]) || undefined,
		}));
		return identsIn(list).map((ident) => ({ ident, rwycc: codesIn(line), contaminants }));
	});
}

const FIELD_REPORT = new RegExp(`\\bRWY (${IDENTS}),? (?:FICON|RWYCC|RCC|RSC)\\b:?|\\bRSC (?:RWY )?(${IDENTS})`, "g");
const REPORT_END = /\.(?!\d)|\b(?:OBS|VALID|REMAINDER|RWY|RSC|TWY|APRON)\b/;
const DEPTH = "(?:\\d )?\\d/\\d ?IN|\\d{0,3}\\.?\\d{1,2} ?(?:IN|MM|CM)";
const COVER = new RegExp(
	`(?:\\b(\\d{1,3}) ?(?:PCT|PERCENT|%) )?(?:(${DEPTH})(?:CH|CHES|S)? )?\\b(${DESCRIPTION})`,
	"g",
);

/** A US FICON or a Canadian RSC: codes, then what covers the runway, with commas between the thirds. */
function fieldReports(text: string): RunwayEffect[] {
	return [...text.matchAll(FIELD_REPORT)].flatMap(({ 0: start, 1: ficon, 2: rsc, index }) => {
		const [body = ""] = text.slice(index + start.length, index + LONGEST_REPORT).split(REPORT_END, 1);
		const thirds = body.replace(new RegExp(`^ ?${CODES}`), "").split(",");
		const contaminants = thirds.flatMap((words, at) =>
			[...words.matchAll(COVER)].map(([, percent, depth, description = ""]) => ({
				...describe(description),
				third: thirds.length === 3 ? at + 1 : undefined,
				percent: percent ? Number(percent) : undefined,
				depthMm: depth ? depthMm(depth) : undefined,
			})),
		);
		const idents = identsIn(ficon ?? rsc ?? "");
		// With both directions named, the thirds count from the first.
		const forward = idents.filter((ident, at) => !idents.slice(0, at).includes(reciprocal(ident)));
		return forward.map((ident) => ({ ident, rwycc: codesIn(body), contaminants }));
	});
}

const MM_IN = { IN: 25.4, CM: 10, MM: 1 };

/** Whole millimetres, as the assessment matrix equates them: 1/8 inch is 3 mm. */
function depthMm(written: string) {
	const amounts = written
		.slice(0, -2)
		.trim()
		.split(" ")
		.map((amount) => amount.split("/").map(Number));
	const amount = amounts.reduce((sum, [over = 0, under]) => sum + over / (under || 1), 0);
	return Math.round(amount * MM_IN[written.slice(-2) as keyof typeof MM_IN]);
}
