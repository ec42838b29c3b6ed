import type { RunwayEffect } from "@/contract/weather";

import { identDeg } from "../../airports/ident";
import { angleBetween } from "../../angles";
import { fromUnit } from "../../units";

import { bothDirections, type Mention, OTHER_SUBJECT } from "./wording";

const CLOSED = /\bCLSD\b|\bCLOSURE\b/;
/** These also describe lights and aids, so they count only straight after the runway. */
const UNUSABLE = /^(?:IS |ARE |WILL BE |TEMPO )?(?:NOT AVBL|NOT USABLE|UNUSABLE|U\/S|OUT OF (?:SERVICE|USE))/;
const SUSPENDED =
	/^:? ?(LDG|TKOF)(?:(?: AND |\/)(LDG|TKOF))?(?: OPS| OPERATIONS)? (?:NOT AVBL|NOT AUTH|PROHIBITED|SUSPENDED)/;
const DENIED = /\b(?:NO LONGER|NOT) (?:BE )?(?:CLSD|DISPLACED)/;
const CONDITIONAL = /\b(?:WHEN|WHENEVER|WHILE|IF|DURING|DRG)(?: THE)?$/;
const LOCATES =
	/\b(?:BTN|OF|FM|TO|WITH|FOR|AT|ON|NEAR|ADJ|ABM|CROSSING|SERVING|BEYOND|BFR)(?: THE| APCH END| DEP END| END)?$/;
/** The second end of a stretch, as in "TWY A BTN TWY B AND RWY 09". */
const ENDS_A_STRETCH = /\bBTN (?:(?! AND |,).)* AND(?: THE| APCH END| DEP END| END)?$/;

const COMPASS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const POINT = "(?:NORTH|SOUTH|[NS])? ?(?:EAST|WEST|[EW])|NORTH|SOUTH|[NS]";
const END_PART = new RegExp(`\\b(FIRST|LAST|${POINT})(?:ERN)?(?: END)? (\\d{2,5})(M|FT)\\b`);
const STRETCH = `(?:BTN|FM|BEYOND) (?:TWY|RWY|D?THR|INT|APCH|[A-Z]\\d?\\b)|(?:${POINT}) OF\\b`;
const SOME_PART = new RegExp(
	`\\b(?:${STRETCH}|FIRST\\b|LAST\\b|PORTION|PART\\b|PARTIAL|PARTLY|SECTION|\\d(?:M|FT) OF$)`,
);
const PART_FOLLOWS = new RegExp(`^ (?:${STRETCH}|(?:FOR )?(?:THE )?(?:FIRST|LAST) \\d)`);

/** Whether the runway is named only to say where something else is, or to say whose lights or aids are meant. */
export function isAboutSomethingElse({ isThreshold, before, after }: Mention): boolean {
	// Strips for gliders and the like have thresholds too.
	if (isThreshold && /^OF (?!(?:THE )?RWY)/.test(after)) return true;
	const lead = before.split(CLOSED).at(-1) ?? "";
	const follows = new RegExp(`${OTHER_SUBJECT.source}(?: (?:POINTS?|PSN|POSITION|APCH))?$`).test(lead);
	if (OTHER_SUBJECT.test(lead) && (follows || LOCATES.test(lead) || ENDS_A_STRETCH.test(lead))) return !isListed(lead);
	const [ownWords = ""] = after.split(
		/\b(?:CLSD|DISPLACED|BTN|FM|OF|AND|INCL|INCLUDING|WITH|DUE|EXC|AVBL|RWY)\b|[,(]/,
		1,
	);
	return OTHER_SUBJECT.test(ownWords);
}

/** In "DUE TO WIP ON TWY A, CLOSURE OF RWY 09" the runway starts a new subject. */
const isListed = (lead: string) => lead.includes(",") && !OTHER_SUBJECT.test(lead.slice(lead.lastIndexOf(",")));

/** What the words around one mention close, displace or shorten. */
export function closuresAt(mention: Mention): RunwayEffect[] {
	const { idents, isThreshold, before, after } = mention;
	if (DENIED.test(after) || CONDITIONAL.test(before)) return [];
	const pavement = bothDirections(idents);
	const shorten = (directions: string[]) => directions.map((ident): RunwayEffect => ({ ident, shortened: true }));

	const effects = isThreshold ? [] : (readClosure(mention, pavement) ?? []);
	const around = `${before.slice(-40)} ${isThreshold ? "THR" : "RWY"} ${after.split(/\bRWY \d/, 1)[0]}`;
	if (/\bRELOCATED\b/.test(around) && /THR\b/.test(around)) effects.push(...shorten(pavement));
	if (/\bDTHR\b|\bDISPLACE/.test(around) && /THR\b/.test(around)) effects.push(...shorten(idents));
	if (
		/\bSHORTENED\b|\b(?:LEN|LENGTH) (?:IS |AVBL )?(?:REDUCED|CHANGED|LIMITED)|REDUCED (?:RWY )?LEN|RWY (?:REDUCED|CHANGED) (?:TO|BY) \d{3}/.test(
			around,
		)
	) {
		effects.push(...shorten(/\bLDG\b/.test(around) ? idents : pavement));
	}
	return effects;
}

function readClosure({ idents, before, after }: Mention, pavement: string[]): RunwayEffect[] | undefined {
	const barred = /(?:^|[,:] )(LDG|TKOF)(?: ON| FM)?$/.exec(before)?.[1];
	if (barred && /^(?:IS )?(?:NOT AUTH|PROHIBITED|NOT AVBL)/.test(after)) return close(idents, barred);

	const [suspended, first, second] = SUSPENDED.exec(after) ?? [];
	if (suspended) return close(idents, second ? undefined : first);

	const verb = UNUSABLE.exec(after) ?? CLOSED.exec(after);
	const announced = /(?:^|[,:] |RWY )(?:CLSD:?|(?:TEMPO )?CLOSURE OF)$/.test(before);
	if (!verb && !announced) return undefined;
	const between = after.slice(0, verb?.index ?? 0);
	// The closure belongs to a later subject, as in "RWY 09 IN USE, TWY B CLSD".
	if (/\b(?:AVBL|OPN|OPEN|IN USE|DISPLACED|WHEN|IF|DUE)\b/.test(between)) return undefined;

	const rest = after.slice(between.length + (verb?.[0].length ?? 0));
	const lead = before.split(/,|\bAND\b|\bCLSD\b|\bDUE\b/).at(-1) ?? "";
	const own = between.split(/\bAND RWY\b/, 1)[0];
	const extent = `${lead} RWY ${own}${PART_FOLLOWS.test(rest) ? rest.split(/\b(?:DUE|EXC)\b/, 1)[0] : ""}`;
	if (END_PART.test(extent) || SOME_PART.test(extent) || SOME_PART.test(lead)) {
		return pavement.map((ident) => ({ ident, shortened: true, closedEnds: closedEnds(ident, idents, extent) }));
	}
	const only = /^ (?:FOR|TO) (?:ALL )?(LDG|TKOF)\b(?!.*\b(?:LDG|TKOF|ARR|DEP))/.exec(rest)?.[1];
	return close(only ? idents : pavement, only);
}

const close = (idents: string[], only?: string) =>
	idents.map((ident): RunwayEffect => ({
		ident,
		closed: true,
		closedTo: only ? (only === "LDG" ? "landing" : "takeoff") : undefined,
	}));

/** A compass point names an end only when it lies about along the runway. */
const ALONG_DEG = 50;

function closedEnds(ident: string, named: string[], extent: string): RunwayEffect["closedEnds"] {
	const [part, ...others] = extent.matchAll(new RegExp(END_PART, "g"));
	if (!part || others.length > 0) return undefined;
	const [, end = "", length, unit] = part;
	const lengthM = Math.ceil(fromUnit(Number(length), unit === "M" ? "m" : "ft"));
	const at = (isStart: boolean) => (isStart ? { startM: lengthM, endM: 0 } : { startM: 0, endM: lengthM });

	// "FIRST" and "LAST" depend on the direction, so the notice must name just one.
	if (end === "FIRST" || end === "LAST")
		return named.length === 1 ? at((end === "FIRST") === (ident === named[0])) : undefined;
	const offDeg = angleBetween(COMPASS.indexOf(end.replace(/ORTH|OUTH|AST|EST| /g, "")) * 45, identDeg(ident));
	return offDeg <= ALONG_DEG || offDeg >= 180 - ALONG_DEG ? at(offDeg > 90) : undefined;
}

export const closesAirport = (text: string) =>
	/(?:^|[.,:] )(?:[A-Z0-9]{3,4} )?(?:AD(?: AP)?|AP|AERODROME|AIRPORT|AIRFIELD|ALL RWY|RWY ALL)(?: IS| ARE| WILL BE| TEMPO)? CLSD\b/.test(
		text,
	);
