import { readFile } from "node:fs/promises";

import { andThen, type ParseResult, readText } from "@/formats/read";

const CAUSES: Partial<Record<string, string>> = { ENOENT: "does not exist", EISDIR: "is a folder" };

const explain = (file: string) => (error: NodeJS.ErrnoException) => {
	const cause = CAUSES[error.code ?? ""];
	throw cause ? new Error(`${file} ${cause}`) : error;
};

/** What `reader` makes of a text file. A refusal is thrown, with its problems. */
export async function readFileWith<T>(file: string, reader: (text: string) => ParseResult<T>): Promise<T> {
	const read = andThen(readText(await readFile(file).catch(explain(file))), reader);
	if (read.ok) return read.value;
	throw Object.assign(new Error(`${file} was refused:`), { problems: read.problems });
}
