import { z } from "zod";

import "@/contract/plain-words";

import { inspectJson, lineAt } from "./json-shape";
import type { Source } from "./sheet/cell";

/**
 * What a reader makes of its input: the whole value, or "place: cause" lines for whoever must mend it.
 * `leftOut` names each filled column or sheet that the value does not hold.
 */
export type ParseResult<T> = { ok: true; value: T; leftOut?: string[] } | { ok: false; problems: string[] };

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
export function andThen<From, To>(read: ParseResult<From>, next: (value: From) => ParseResult<To>): ParseResult<To> {
	if (!read.ok) return read;
	const result = next(read.value);
	return result.ok && read.leftOut ? { ...result, leftOut: [...read.leftOut, ...(result.leftOut ?? [])] } : result;
}

export function readText(bytes: Uint8Array): ParseResult<string> {
	try {
		return accept(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
	} catch {
		return refuse('The file is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, as "CSV UTF-8").');
	}
}

export function readJson(text: string): ParseResult<unknown> {
	if (text.trim() === "") return refuse("The file is empty.");
	const { excess, repeatedKey } = inspectJson(text);
	if (excess) return refuse(excess);
	try {
		const value: unknown = JSON.parse(text);
		return repeatedKey ? refuse(repeatedKey) : accept(value);
	} catch (error) {
		const cause = (error instanceof Error ? error.message : String(error)).replace(/\s+/g, " ");
		const position = /position (\d+)/.exec(cause)?.[1];
		const line = position === undefined ? "" : ` at line ${lineAt(text, Number(position))}`;
		return refuse(`The file is not valid JSON${line}: ${cause}`);
	}
}

/** JSON under a comment or a code fence counts too, so that its refusal speaks of JSON. */
export const looksLikeJson = (source: Source): source is string =>
	typeof source === "string" && /^\s*((\/[/*]|```).*\r?\n\s*)?(\{|\[\s*[[{\]])/.test(source);

/** One "place: cause" line for each issue. */
const describeIssues = (issues: readonly Pick<z.core.$ZodIssue, "path" | "message">[]) =>
	issues.map(({ path, message }) => (path.length ? `${z.core.toDotPath(path)}: ${message}` : `It ${message}`));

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
