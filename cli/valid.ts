import type { ZodType } from "zod";

/** The value as its schema reads it. Otherwise the command stops with every problem. */
export async function valid<T>(schema: ZodType<T>, value: unknown): Promise<T> {
	const { readWith } = await import("@/formats/read");
	const read = readWith(schema, value);
	if (!read.ok) throw new Error(read.problems.join("\n"));
	return read.value;
}
