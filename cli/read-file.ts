import { readFile } from "node:fs/promises";

import { andThen, type Read, readText } from "@/formats/read";

/** What `reader` makes of a text file. A refusal is thrown, with its problems. */
export async function readFileWith<T>(file: string, reader: (text: string) => Read<T>): Promise<T> {
	const read = andThen(readText(await readFile(file)), reader);
	if (read.ok) return read.value;
	throw Object.assign(new Error(`${file} was refused:`), { problems: read.problems });
}
