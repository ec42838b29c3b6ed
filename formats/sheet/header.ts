import type { LengthUnit } from "@/contract/units";

import { quote } from "../read";

export type Column = {
	/** The headings that it goes by. Messages use the first. */
	names: [string, ...string[]];
	required?: boolean;
	/** Its heading may end in a unit: "TORA (m)", "tora_ft". */
	isLength?: boolean;
};

export type Layout<Key extends string> = {
	columns: Record<Key, Column>;
	/** Says which other headings may be left unread. Any that it does not pass is refused. */
	mayIgnore: (heading: string, found: Header<Key>) => boolean;
};

export type Header<Key extends string> = Partial<Record<Key, { index: number; heading: string; unit?: LengthUnit }>>;

/** A heading or keyword without its case, spaces and punctuation. */
export const keyword = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, "");

export function lengthUnitNamed(word: string): LengthUnit | undefined {
	if (/^(in)?(m|metres|meters)$/i.test(word)) return "m";
	return /^(in)?(ft|feet)$/i.test(word) ? "ft" : undefined;
}

/** The manual lists these as left out, so no reply names them. */
const ANNOTATION = /^(notes?|comments?|source|effective|revision|rev|id|date|updated)$/;

const columnsOf = <Key extends string>(layout: Layout<Key>) => Object.entries(layout.columns) as [Key, Column][];

function identify<Key extends string>(heading: string, layout: Layout<Key>) {
	if (heading.startsWith("#")) return undefined;
	const word = keyword(heading);
	for (const [key, { names, isLength }] of columnsOf(layout)) {
		for (const name of names.map(keyword)) {
			const unit = isLength && word.startsWith(name) ? lengthUnitNamed(word.slice(name.length)) : undefined;
			if (word === name || unit) return { key, unit };
		}
	}
	return undefined;
}

export function matchHeader<Key extends string>(headings: string[], layout: Layout<Key>) {
	const header: Header<Key> = {};
	headings.forEach((heading, index) => {
		const match = identify(heading, layout);
		if (match) header[match.key] ??= { index, heading, unit: match.unit };
	});
	return header;
}

const missingColumns = <Key extends string>(header: Header<Key>, layout: Layout<Key>) =>
	columnsOf(layout)
		.filter(([key, column]) => column.required && !header[key])
		.map(([, column]) => quote(column.names[0]))
		.join(", ");

export const noHeader = <Key extends string>(layout: Layout<Key>) =>
	`No header row was found. It must name ${missingColumns({}, layout)}.`;

export function headerProblem<Key extends string>(header: Header<Key>, layout: Layout<Key>) {
	const missing = missingColumns(header, layout);
	return missing ? `the header has no column ${missing}` : undefined;
}

export const isAlwaysLeftOut = (heading: string) => heading.startsWith("#") || ANNOTATION.test(keyword(heading));

/** Why a column that holds data cannot be left unread, if it cannot. */
export function unreadColumnCause<Key extends string>(heading: string, header: Header<Key>, layout: Layout<Key>) {
	const match = identify(heading, layout);
	const rival = match && header[match.key]?.heading;
	const remedy = "Correct its heading, or start it with # to leave it out";
	if (rival) return `column ${quote(heading)} means the same as ${quote(rival)} before it. ${remedy}`;
	const isIgnored = isAlwaysLeftOut(heading) || layout.mayIgnore(heading, header);
	return isIgnored ? undefined : `column ${quote(heading)} is not known. ${remedy}`;
}
