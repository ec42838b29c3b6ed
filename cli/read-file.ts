import { readFile } from "node:fs/promises";

import { andThen, type ParseResult, readText } from "@/formats/read";
import type { Source } from "@/formats/sheet/cell";

const CAUSES: Partial<Record<string, string>> = { ENOENT: "does not exist", EISDIR: "is a folder" };

const bytesOf = (file: string) =>
	readFile(file).catch((error: NodeJS.ErrnoException) => {
		const cause = CAUSES[error.code ?? ""];
		throw cause ? new Error(`${file} ${cause}`) : error;
	});

function orRefuse<T>(file: string, read: ParseResult<T>): T {
	if (!read.ok) throw Object.assign(new Error(`${file} was refused:`), { problems: read.problems });
	return read.value;
}

/** What `reader` makes of a text file. A refusal is thrown, with its problems. */
export async function readFileWith<T>(file: string, reader: (text: string) => ParseResult<T>): Promise<T> {
	return orRefuse(file, andThen(readText(await bytesOf(file)), reader));
}

/** The same for an operator's own file, which may be a workbook. Whatever is left out of it is named. */
export async function readSourceWith<T>(file: string, reader: (source: Source) => ParseResult<T>): Promise<T> {
	const { readSource } = await import("@/server/xlsx/source");
	const read = andThen(await readSource(await bytesOf(file)), reader);
	if (read.ok) for (const note of read.leftOut ?? []) console.error(`Note: ${note}`);
	return orRefuse(file, read);
}
