import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { icaoSchema } from "@/contract/common";

import { accept, quote, type ParseResult, refuse } from "../read";

import { readNotamTime, readValidity, type Validity } from "./notam-time";
import { icaoOfUsLocation } from "./us-locations";

export type ParsedNotam = Validity & {
	layout: "icao" | "snowtam" | "us";
	airports: string[];
	/** Some feeds leave the number out. */
	id: string | null;
	/** A long NOTAM comes in parts, all under one number. */
	part?: number;
	/** The id of the NOTAM that this one takes the place of. */
	replaces?: string;
	/** The id of the NOTAM that this one withdraws. */
	cancels?: string;
};

/** Reads a notice in the ICAO or the US layout, or a SNOWTAM. */
export function readNotam(raw: string, now: Date): ParseResult<ParsedNotam> {
	const whole = raw.trim().replace(/\s+/g, " ").toUpperCase();
	const part = Number(PART.exec(whole)?.[1]) || undefined;
	const text = whole.replace(new RegExp(PART, "g"), "").trim();
	const notam = readUsNotice(text) ?? readSnowtam(text, now) ?? readIcaoNotam(text);
	// It would outrank every true report until its time came.
	if (notam?.layout === "snowtam" && Date.parse(notam.start ?? "") > now.getTime() + millisecondsInHour)
		return refuse(`${quote(whole)} has a time of observation that is still to come`);
	if (notam) return accept({ ...notam, part });
	return refuse(`${quote(whole)} names no airport, as in A) EGLL, SNOWTAM 0012 EGLL or !JFK 01/001 JFK`);
}

const PART = / ?\b(?:END )?PART (\d{1,2}) OF \d{1,2}\b/;

const NUMBER = "[A-Z]?\\d{1,4}/\\d{2,4}";
const TITLE = new RegExp(`(?:^|[ (])(${NUMBER}) NOTAM([NRC])(?: (${NUMBER}))?`);

/** The text of item A), B) or C), up to the next item. */
const item = (head: string, letter: string) =>
	new RegExp(`(?:^| )${letter}\\) ?(.{0,200}?)(?= ?\\b[A-GQ]\\)|$)`).exec(head)?.[1]?.trim() ?? "";

function readIcaoNotam(text: string): ParsedNotam | undefined {
	// Item E) is free text, which may hold lettered lists and other NOTAMs' numbers.
	const head = text.split(/ E\)/, 1)[0] ?? "";
	const airports = [...new Set(item(head, "A").split(/[ ,/]+/))].filter((code) => icaoSchema.safeParse(code).success);
	if (airports.length === 0) return undefined;

	const [, id = null, type, earlier] = TITLE.exec(head) ?? [];
	return {
		layout: "icao",
		airports,
		id,
		...readValidity(item(head, "B"), item(head, "C")),
		replaces: type === "R" ? earlier : undefined,
		cancels: type === "C" ? earlier : undefined,
	};
}

/** An airport has one at a time, so they all share an id. */
export const SNOWTAM_ID = "SNOWTAM";

const SNOWTAM = /\bSNOWTAM ?\d{1,4} (?:A\) ?)?([A-Z][A-Z0-9]{3}) (?:B\) ?)?(?=\d{8}\b)/;
const SNOWTAM_LIFE_MS = 8 * millisecondsInHour;

function readSnowtam(text: string, now: Date): ParsedNotam | undefined {
	const icao = SNOWTAM.exec(text)?.[1];
	const times = (text.match(/\b\d{8}\b/g) ?? []).flatMap((stamp) => withYear(stamp, now) ?? []);
	const start = times.sort().at(-1);
	if (!icao || !start) return undefined;
	const end = new Date(Date.parse(start) + SNOWTAM_LIFE_MS).toISOString();
	return { layout: "snowtam", airports: [icao], id: SNOWTAM_ID, start, end, endKind: "fixed" };
}

/** `MMDDhhmm` as the last time that it comes round, up to a day from now. */
function withYear(stamp: string, now: Date) {
	const latest = new Date(now.getTime() + millisecondsInDay);
	return [0, 1]
		.map((back) => readNotamTime(`${latest.getUTCFullYear() - back}${stamp}`))
		.find((time) => time && time <= latest.toISOString());
}

const US_NUMBER = "\\d{1,2}/\\d{3,4}";
const US_HEADING = new RegExp(`^! ?([A-Z0-9]{3,4}) (${US_NUMBER}) (?:\\([^)]{1,30}\\) )?([A-Z0-9]{3,4})\\b`);
const US_CANCELLATION = new RegExp(`\\b(?:CANCEL|CNL|NOTAMC) (?:![A-Z0-9]{3,4} )?(${US_NUMBER})`);
const US_TIMES = /\b(\d{10}) ?- ?(\d{10}(?: ?EST)?|PERM)\b/g;

function readUsNotice(text: string): ParsedNotam | undefined {
	const [, office, number, location] = US_HEADING.exec(text) ?? [];
	if (!office || !number || !location) return undefined;
	const [, from = "", until = ""] = [...text.matchAll(US_TIMES)].at(-1) ?? [];
	const cancelled = US_CANCELLATION.exec(text)?.[1] ?? (/ CANCELL?ED$/.test(text) ? number : undefined);
	return {
		layout: "us",
		airports: [icaoOfUsLocation(location)],
		id: `${office} ${number}`,
		...readValidity(from, until),
		cancels: cancelled && `${office} ${cancelled}`,
	};
}
