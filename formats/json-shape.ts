/** Far deeper than any file or request of ours. Parsers and validators recurse, and would run out of stack. */
const DEEPEST = 64;
/** A parser cannot be stopped halfway, and each list or object costs it some 60 bytes. */
const MOST_CONTAINERS = 4_000_000;

export const lineAt = (text: string, position: number) => text.slice(0, position).split("\n").length;

function endOfString(text: string, start: number) {
	let end = start + 1;
	while (end < text.length && text[end] !== '"') end += text[end] === "\\" ? 2 : 1;
	return end;
}

/** `"\u0041"` and `"A"` are one key. */
function keyOf(written: string): string {
	try {
		return written.includes("\\") ? JSON.parse(`"${written}"`) : written;
	} catch {
		return written;
	}
}

/**
 * Looks for what `JSON.parse` would let through. `excess` says why the text must not be parsed at all. `repeatedKey`
 * names a key whose first value the parser would drop, and means something only if the text is valid JSON.
 */
export function inspectJson(text: string): { excess?: string; repeatedKey?: string } {
	const open: (Set<string> | undefined)[] = [];
	let containers = 0;
	let stringStart = 0;
	let stringEnd = 0;
	let repeatedKey: string | undefined;

	for (let at = 0; at < text.length; at++) {
		switch (text[at]) {
			case '"':
				stringStart = at + 1;
				at = stringEnd = endOfString(text, at);
				break;
			case "{":
			case "[":
				if (open.push(undefined) > DEEPEST) return { excess: `The JSON is nested more than ${DEEPEST} deep.` };
				if (++containers > MOST_CONTAINERS) return { excess: "The JSON has more than 4 million lists and objects." };
				break;
			case "}":
			case "]":
				open.pop();
				break;
			case ":": {
				if (repeatedKey || open.length === 0) break;
				const keys = (open[open.length - 1] ??= new Set());
				const key = keyOf(text.slice(stringStart, stringEnd));
				if (keys.has(key)) repeatedKey = `Line ${lineAt(text, at)}: the key ${JSON.stringify(key)} is given twice`;
				keys.add(key);
			}
		}
	}
	return { repeatedKey };
}
