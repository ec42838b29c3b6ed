import type { RunwayEffect } from "@/contract/weather";

import { reciprocal } from "../../airports/ident";
import { fromUnit } from "../../units";

import { IDENT, IDENTS, identsIn, mentionsIn } from "./wording";

const KEYS = { TORA: "toraM", TODA: "todaM", ASDA: "asdaM", LDA: "ldaM" } as const;
type Name = keyof typeof KEYS;
type Figure = { idents: string[]; name: Name; length: number; unit: string | undefined };

const NAME = "(?:TORA|TODA|ASDA|LDA)";
const LENGTH = "(\\d{3,5})(M|FT)?(?![A-Z\\d]|[.,]\\d)";

/** Distances from an intersection are not the runway's own. */
const FROM_INTERSECTION = /\b(?:INTERSECTION|INT|INTXN|(?:FM|VIA|AT) (?:TWY|[A-Z]\d{0,2}\b))/;

/** The declared distances that a notice gives. Where runway or unit is in any doubt, it says only that they changed. */
export function readDistances(text: string, icao: string): RunwayEffect[] {
	const first = text.search(new RegExp(`\\b${NAME}\\b(?!/DME| RWY \\d\\d[LRC]?,| APCH| PRM)|\\bDECLARED DIST`));
	if (first < 0) return [];
	const named = [...new Set(mentionsIn(text).flatMap(({ idents }) => idents))];
	const sentences = text.split(/\.(?!\d)/).filter((sentence) => new RegExp(`${NAME}|\\bDIST\\b`).test(sentence));
	if (sentences.some((sentence) => FROM_INTERSECTION.test(sentence))) {
		const changed = /\b(?:REDUCED|CHANGED|AMENDED|DECLARED)\b/.test(text);
		return named.map((ident) => ({ ident, shortened: changed || undefined }));
	}

	// Read as a list, a table's first cell would pass for its last column.
	const figures = text.search(HEADING) < 0 ? listed(text, named) : tabulated(text);
	const affected = [...new Set(figures.flatMap(({ idents }) => idents))];
	// A figure with no runway before it suggests that each runway follows its figures.
	if (affected.length === 0 || figures.some(({ idents }) => idents.length === 0)) {
		return [...named, ...affected]
			.flatMap((ident) => [ident, reciprocal(ident)])
			.map((ident) => ({ ident, shortened: true }));
	}
	const unit = impliedUnit(text, icao);
	// The other direction's figures may be there in a form that was not read.
	const toRead = affected.map((ident) => ({ ident: reciprocal(ident) }));
	const read = affected.map((ident): RunwayEffect => {
		const own = figures.filter(({ idents }) => idents.includes(ident));
		return { ident, shortened: true, declared: inMetres(own, unit) };
	});
	return [...read, ...toRead];
}

function inMetres(figures: Figure[], implied: string | undefined): RunwayEffect["declared"] {
	const declared: RunwayEffect["declared"] = {};
	for (const { name, length, unit = implied } of figures) {
		const metres = Math.floor(fromUnit(length, unit === "M" ? "m" : "ft"));
		// Two figures for one distance are an old and a new one, or belong to different hours.
		if (!unit || Number.isNaN(length) || (declared[KEYS[name]] ?? metres) !== metres) return undefined;
		declared[KEYS[name]] = metres;
	}
	return declared;
}

/** The country's own unit, provided that the notice gives other lengths in it and none in the other. */
function impliedUnit(text: string, icao: string) {
	const customary = /^[CKP]/.test(icao) ? "FT" : "M";
	const units = [...text.matchAll(/(?:\d|\(|\bIN )(M|FT|METRES|METERS|FEET)\b(?! (?:AGL|AMSL|MSL))/g)];
	const agree = units.every(([, unit = ""]) => customary.startsWith(unit.charAt(0)));
	return units.length > 0 && agree ? customary : undefined;
}

const HEADING = new RegExp(`(?:\\b${NAME} ?(?:\\((?:M|FT)\\))? ){2,4}(?:(?:RMK|REMARKS?) )?`, "g");
const CELL = "(?:\\d{3,5}(?:M|FT)?|NU|NIL|N/?A|-+)";

/** A heading of names, then a row for each runway. */
function tabulated(text: string): Figure[] {
	return [...text.matchAll(HEADING)].flatMap(({ 0: heading, index }) => {
		const columns = [...heading.matchAll(new RegExp(`(${NAME}) ?(?:\\((M|FT)\\))?`, "g"))];
		const row = new RegExp(`(?:RWY )?(${IDENT}):?((?: ${CELL}){${columns.length}})(?![A-Z\\d]| \\d{3})[., ]*`, "gy");
		return [...text.slice(index + heading.length).matchAll(row)].flatMap(([, ident = "", cells = ""]) =>
			columns.flatMap(([, name, headed], at) => {
				const [, length, unit = headed] = /^(\d+)(M|FT)?$/.exec(cells.trim().split(" ")[at] ?? "") ?? [];
				return length ? [{ idents: identsIn(ident), name: name as Name, length: Number(length), unit }] : [];
			}),
		);
	});
}

const LINK = "(?:[ :=-]|\\b(?:IS|NOW|AVBL|REDUCED TO|CHANGED TO|LIMITED TO)\\b){0,12}";
const LISTED = new RegExp(
	`\\b(${NAME}(?:(?: ?[/,] ?| AND )${NAME}){0,3})(?: (?:FOR |OF )?RWY (${IDENTS}))?${LINK}${LENGTH}`,
	"g",
);
const HEADS_FIGURES = new RegExp(
	`(?:\\bRWY |[.,:] |(?:M|FT|\\d{3}) )(${IDENTS})(?:[ :,-]|\\b(?:NEW|DECLARED|DIST|CHANGED TO)\\b){1,12}$`,
);
/** Between two figures of one runway there are only signs, a figure in the other unit, or a distance that has none. */
const RUNS_ON = new RegExp(`^(?:[ .,;/-]|AND|\\(?\\d{3,5}(?:M|FT)\\)?|${NAME}:? (?:NOT USABLE|NU|NIL|N/A)){0,12}$`);
const SUPERSEDED =
	/^(?: ?\/ ?\d{3,5}(?!\d|FT)| \d{3}| \d\d?(?:M|FT)| ?->| (?:IS )?(?:CHANGED |REDUCED |AMENDED )?TO (?:READ )?\d| (?:SHORTER|LESS))/;

/** Names each followed by their figure, as in "RWY 09 TORA 2100M LDA 1900M". */
function listed(text: string, named: string[]): Figure[] {
	let idents: string[] = [];
	let end = 0;
	return [...text.matchAll(LISTED)].flatMap(({ 0: words, 1: names = "", 2: own, 3: length, 4: unit, index }) => {
		const gap = text.slice(end, index);
		const heading = own ?? HEADS_FIGURES.exec(text.slice(Math.max(0, index - 100), index))?.[1];
		if (heading) idents = identsIn(heading);
		else if (end === 0 || !RUNS_ON.test(gap)) idents = named.length === 1 ? named : [];
		end = index + words.length;
		const figure = { idents, unit, length: SUPERSEDED.test(text.slice(end, end + 30)) ? NaN : Number(length) };
		return (names.match(new RegExp(NAME, "g")) ?? []).map((name) => ({ ...figure, name: name as Name }));
	});
}
