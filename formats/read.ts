import { z } from "zod";

/** What a reader makes of its input: the whole value, or "place: cause" lines for whoever must mend it. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; problems: string[] };

export const MOST_PROBLEMS = 20;
const LARGE_FILE_CHARACTERS = 1_000_000;
const LONGEST_QUOTE = 40;
const LONGEST_PROBLEM = 300;

const shorten = (text: string, length: number) => (text.length > length ? `${text.slice(0, length)}…` : text);

/** A piece of the input, fit for a one-line message. */
export const quote = (text: string) => JSON.stringify(shorten(text, LONGEST_QUOTE));

export const accept = <T>(value: T): ParseResult<T> => ({ ok: true, value });

export function refuse(problems: string | string[]): ParseResult<never> {
	const all = [problems].flat();
	const shown = all.slice(0, MOST_PROBLEMS).map((problem) => shorten(problem, LONGEST_PROBLEM));
	if (all.length > MOST_PROBLEMS) shown.push(`Only the first ${MOST_PROBLEMS} problems are listed.`);
	return { ok: false, problems: shown };
}

export const acceptUnless = <T>(problems: string[], value: T) => (problems.length ? refuse(problems) : accept(value));

/** Takes a reading through its next step, unless it has already failed. */
export const andThen = <From, To>(read: ParseResult<From>, next: (value: From) => ParseResult<To>) =>
	read.ok ? next(read.value) : read;

export function readText(bytes: Uint8Array): ParseResult<string> {
	try {
		return accept(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
	} catch {
		return refuse('The file is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, as "CSV UTF-8").');
	}
}

export function readJson(text: string): ParseResult<unknown> {
	if (text.trim() === "") return refuse("The file is empty.");
	try {
		return accept(JSON.parse(text));
	} catch (error) {
		const cause = (error instanceof Error ? error.message : String(error)).replace(/\s+/g, " ");
		const position = /position (\d+)/.exec(cause)?.[1];
		const line = position === undefined ? "" : ` at line ${text.slice(0, Number(position)).split("\n").length}`;
		return refuse(`The file is not valid JSON${line}: ${cause}`);
	}
}

/** JSON under a comment or a code fence counts too, so that its refusal speaks of JSON. */
export const looksLikeJson = (text: string) => /^\s*((\/[/*]|```).*\r?\n\s*)?(\{|\[\s*[[{\]])/.test(text);

/** One "place: cause" line for each issue. */
const describeIssues = (issues: readonly Pick<z.core.$ZodIssue, "path" | "message">[]) =>
	issues.map(({ path, message }) => {
		const cause = message.endsWith("received undefined") ? "is required" : message.replace(/^Invalid \w+: /, "");
		return path.length ? `${z.core.toDotPath(path)}: ${cause}` : cause;
	});

export function readWith<Schema extends z.ZodType>(
	schema: Schema,
	value: unknown,
	context?: z.core.ParseContextInternal<z.core.$ZodIssue>,
): ParseResult<z.output<Schema>> {
	const parsed = schema.safeParse(value, context);
	return parsed.success ? accept(parsed.data) : refuse(describeIssues(parsed.error.issues));
}

/** A large file is read only up to its first problem: a list of them all could fill the memory. */
export const readJsonWith = <Schema extends z.ZodType>(schema: Schema, text: string) =>
	andThen(readJson(text), (value) => readWith(schema, value, { abortEarly: text.length > LARGE_FILE_CHARACTERS }));
