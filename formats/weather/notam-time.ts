import { utc } from "@date-fns/utc";
import { isValid, parse } from "date-fns";

import type { Notam } from "@/contract/weather";

/** The standard `YYMMDDhhmm`, and the spellings of briefing services. None leaves day and month in doubt. */
const SPELLINGS: [shape: RegExp, pattern: string][] = [
	[/^\d{10}$/, "yyMMddHHmm"],
	[/^\d{6} \d{4}$/, "yyMMdd HHmm"],
	[/^\d{12}$/, "yyyyMMddHHmm"],
	[/^\d{4} \d\d \d\d \d{4}$/, "yyyy MM dd HHmm"],
	[/^\d\d? [A-Z]{3} 20\d\d \d{4}$/, "d MMM yyyy HHmm"],
	[/^\d\d? [A-Z]{3} \d{4} 20\d\d$/, "d MMM HHmm yyyy"],
	[/^[A-Z]{3} \d\d? 20\d\d \d{4}$/, "MMM d yyyy HHmm"],
	[/^\d{4} [A-Z]{3} \d\d? \d{4}$/, "yyyy MMM d HHmm"],
];

/** Makes every two-digit year one of this century. */
const MID_CENTURY = new Date(Date.UTC(2050, 0));

/** A NOTAM's time, which is always UTC. */
export function readNotamTime(written: string): string | null {
	const text = written
		.replace(/(UTC|GMT|Z|EST)\b/g, " ")
		// With the clock time last, a year such as 2025 is never taken for one.
		.replace(/^(.*?)(\d\d):(\d\d)(?::\d\d(?:\.\d+)?)?(.*)$/, "$1 $4 $2$3")
		.replace(/(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]*/, " $1 ")
		.replace(/[\s,./-]+|(?<=\d)T\b/g, " ")
		.replace(/ +/g, " ")
		.trim();
	const pattern = SPELLINGS.find(([shape]) => shape.test(text))?.[1];
	if (!pattern) return null;

	// 2400 is the end of the day, which date-fns does not take.
	const endOfDay = text.replace(pattern.endsWith("HHmm") ? /2400$/ : /2400(?= \d{4}$)/, "2359");
	const time = parse(endOfDay, pattern, MID_CENTURY, { in: utc });
	return isValid(time) ? new Date(time.getTime() + (endOfDay === text ? 0 : 60_000)).toISOString() : null;
}

export type Validity = Pick<Notam, "start" | "end" | "endKind">;

export function readValidity(from: string, until: string): Validity {
	const start = readNotamTime(from);
	if (until.startsWith("PERM")) return { start, end: null, endKind: "permanent" };
	const end = readNotamTime(until);
	if (!end || (start && end < start)) return { start, end: null, endKind: "unknown" };
	// EST is "estimated", not a time zone.
	return { start, end, endKind: /EST\b/.test(until) ? "estimated" : "fixed" };
}
