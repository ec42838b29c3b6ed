import { readIdent, reciprocal } from "../../airports/ident";

const SPELLINGS: [RegExp, string][] = [
	[/\b(?:RUNWAYS?|RWYS|RWY|RW|RY)(?:-| GRASS )?(?=\d)/g, "RWY "],
	[/\b(?:RUNWAYS?|RWYS)\b/g, "RWY"],
	[/\b(?:TAXIWAYS?|TWYS)\b/g, "TWY"],
	[/\bTHRESHOLDS?\b|\bTHLD\b/g, "THR"],
	[/\b(D?THR)(?=\d)/g, "$1 "],
	[/\bCLOSED\b|关闭/g, " CLSD"],
	[/\bUNAV(?:AILABLE|BL)\b/g, "NOT AVBL"],
	[/\bAVAILABLE\b/g, "AVBL"],
	[/\b(?:DSPLCD|DISP|DISPL)\b/g, "DISPLACED"],
	[/\bBETWEEN\b/g, "BTN"],
	[/\bFROM\b/g, "FM"],
	[/\bFST\b/g, "FIRST"],
	[/\bDISTANCES?\b/g, "DIST"],
	[/\bTAKE[- ]?OFFS?\b/g, "TKOF"],
	[/\bLANDINGS?\b/g, "LDG"],
	[/\b(\d\d?),(\d{3})(?!\d)/g, "$1$2"],
	[/(\d) ?(?:METRES|METERS|MTRS?|M)\b/g, "$1M"],
	[/(\d) ?(?:FEET|FT)\b/g, "$1FT"],
];

/** A notice in capitals on one line, with one spelling for each word that matters. */
export const normalise = (text: string) =>
	SPELLINGS.reduce(
		(tidy, [spellings, usual]) => tidy.replace(spellings, usual),
		text.toUpperCase().replace(/\s+/g, " ").trim(),
	).replace(/ +/g, " ");

export const IDENT = "(?:0?[1-9]|[12]\\d|3[0-6])[LRC]?(?![A-Z\\d]|\\.\\d)";

/** `09`, `09L/27R`, `09-27`, or a list of them. */
export const IDENTS = `${IDENT}(?:(?: ?[/-] ?|(?:,|,? AND) ?(?:RWY )?)${IDENT}){0,11}`;

export const identsIn = (list: string) =>
	(list.match(new RegExp(IDENT, "g")) ?? []).flatMap((ident) => readIdent(ident) ?? []);

/** Both directions share the pavement. */
export const bothDirections = (idents: string[]) => [...new Set([...idents, ...idents.map(reciprocal)])];

/** A place where a notice names runways, with the words of its sentence on either side. */
export type Mention = { idents: string[]; isThreshold: boolean; before: string; after: string };

const MENTION = new RegExp(`\\b(D?THR (?:OF )?(?:RWY )?|RWY:? )(${IDENTS})`, "g");
/** Words further off say nothing of the runway, and the bound keeps every match quick. */
const REACH = 160;

export const mentionsIn = (text: string): Mention[] =>
	text.split(/[.;](?!\d)|\bRMK\b/).flatMap((sentence) =>
		[...sentence.matchAll(MENTION)].map(({ 0: words, 1: noun = "", 2: list = "", index }) => ({
			idents: identsIn(list),
			isThreshold: noun.includes("THR"),
			before: sentence.slice(Math.max(0, index - REACH), index).trim(),
			after: sentence.slice(index + words.length, index + words.length + REACH).trim(),
		})),
	);

/** Whatever else at an airport a notice may be about, while it names a runway to say where. */
export const OTHER_SUBJECT =
	/\b(?:TWY|TXL|TAXILANE|APN|APRON|RAMP|STANDS?|HLDG|HOLDING|HOLD|RUN-?UP|PAD|BAY|EXITS?|RET|ROAD|ILS|LOC|LLZ|GP|GS|DME|VOR|NDB|TACAN|GLS|GBAS|RNP|RNAV|IAP|IAC|SIDS?|STARS?|PAPI|VASI|ALS|ALSF|MALSR|LGTS?|LIGHTS?|LIGHTING|HIRL|MIRL|REIL|REDL|RCLL|RENL|RTHL|RTZL|RVR|MARKINGS?|SIGNS?|STOP ?BARS?|CRANES?|OBST|OBSTACLES?|WDI|WINDSOCK|ARRESTING)\b/;
