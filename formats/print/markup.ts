/** Text that is already safe to put in a page. */
export type Markup = { markup: string };

type Part = Markup | string | number | false | null | undefined | Part[];

const escape = (words: string) => words.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function write(part: Part): string {
	if (Array.isArray(part)) return part.map(write).join("");
	if (typeof part === "string" || typeof part === "number") return escape(String(part));
	return part ? part.markup : "";
}

/** A template whose every string is escaped, so that a name stays text. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Markup => ({
	markup: fixed.map((piece, at) => piece + write(parts[at])).join(""),
});
