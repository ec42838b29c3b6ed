import { icaoSchema, instantSchema } from "@/contract/common";
import type { Notam } from "@/contract/weather";

import { accept, quote, type ParseResult, refuse } from "../read";

export type ParsedNotam = Pick<Notam, "start" | "end" | "endKind"> & {
	airports: string[];
	/** Some feeds leave the number out. */
	id: string | null;
	/** The id of the NOTAM that this one takes the place of. */
	replaces?: string;
	/** The id of the NOTAM that this one withdraws. */
	cancels?: string;
};

const NUMBER = "[A-Z]?\\d{1,4}/\\d{2,4}";
const TITLE = new RegExp(`(?:^|[ (])(${NUMBER}) NOTAM([NRC])(?: (${NUMBER}))?`);

/** The text of item A), B) or C), up to the next item. */
const item = (head: string, letter: string) =>
	new RegExp(`(?:^| )${letter}\\) ?(.*?)(?= ?\\b[A-GQ]\\)|$)`).exec(head)?.[1]?.trim() ?? "";

/** `YYMMDDhhmm`, always in UTC. */
function readTime(text: string) {
	const [, year, month, day, hour, minute] = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(text) ?? [];
	return instantSchema.safeParse(`20${year}-${month}-${day}T${hour}:${minute}:00.000Z`).data ?? null;
}

function readEnd(text: string, start: string | null): Pick<Notam, "end" | "endKind"> {
	if (text === "PERM") return { end: null, endKind: "permanent" };
	// EST is "estimated", not a time zone.
	const end = readTime(text.replace(/ ?EST$/, ""));
	if (!end || (start && end < start)) return { end: null, endKind: "unknown" };
	return { end, endKind: text.endsWith("EST") ? "estimated" : "fixed" };
}

/** Reads a NOTAM in the ICAO layout. */
export function readNotam(raw: string): ParseResult<ParsedNotam> {
	const text = raw.trim().replace(/\s+/g, " ").toUpperCase();
	// Item E) is free text, which may hold lettered lists and other NOTAMs' numbers.
	const head = text.split(/ E\)/, 1)[0] ?? "";
	const airports = [...new Set(item(head, "A").split(/[ ,/]+/))].filter((code) => icaoSchema.safeParse(code).success);
	if (airports.length === 0) return refuse(`${quote(text)} names no airport in an item A), such as A) EGLL`);

	const [, id = null, type, earlier] = TITLE.exec(head) ?? [];
	const start = readTime(item(head, "B"));
	return accept({
		airports,
		id,
		start,
		...readEnd(item(head, "C"), start),
		replaces: type === "R" ? earlier : undefined,
		cancels: type === "C" ? earlier : undefined,
	});
}
