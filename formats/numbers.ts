export type NumberProblem = "notNumber" | "ambiguousSeparator" | "notWhole" | "negative" | "tooLong";

export type FieldResult<Value, Problem = NumberProblem> =
	{ state: "empty" } | { state: "ok"; value: Value } | { state: "wrong"; problem: Problem };

export const EMPTY = { state: "empty" } as const;
export const ok = <Value>(value: Value) => ({ state: "ok", value }) as const;
export const wrong = <Problem extends string>(problem: Problem) => ({ state: "wrong", problem }) as const;

const MOST_DIGITS = 7;
const GROUPED = /^[1-9]\d{0,2}([, '’])\d{3}(\1\d{3})*$/;
const DECIMAL = /^(\d+([.,]\d+)?|[.,]\d+)$/;

/** Evens out what keyboards vary: the kind of space, the kind of minus, and case. */
export const tidy = (text: string) => text.trim().replace(/\s+/g, " ").replace(/[−–]/g, "-").toUpperCase();

/**
 * A count or a mass: `62500`, `62,500` or `62 500`.
 * `62.500` is 62,500 to some and 62.5 to others, so it is never guessed.
 */
export function readWholeNumber(text: string): FieldResult<number> {
	const typed = tidy(text);
	if (typed === "") return EMPTY;
	if (/^- ?\d/.test(typed)) return wrong("negative");
	if (/^\d+$/.test(typed) || GROUPED.test(typed)) {
		const digits = typed.replace(/\D/g, "");
		return digits.length > MOST_DIGITS ? wrong("tooLong") : ok(Number(digits));
	}
	if (/^\d+[.,]\d{1,2}$/.test(typed)) return wrong("notWhole");
	return wrong(/^\d[\d., '’]*$/.test(typed) ? "ambiguousSeparator" : "notNumber");
}

/** A small signed figure, such as an index or a depth, in which a comma can only be a decimal mark. */
export function readDecimal(text: string): FieldResult<number> {
	const typed = tidy(text);
	if (typed === "") return EMPTY;
	const digits = typed.replace(/^[+-] ?/, "");
	if (!DECIMAL.test(digits)) return wrong("notNumber");
	const size = Number(digits.replace(",", "."));
	if (size >= 10 ** MOST_DIGITS) return wrong("tooLong");
	return ok(typed.startsWith("-") && size !== 0 ? -size : size);
}
