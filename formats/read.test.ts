import { z } from "zod";

import { problemsIn, valueOf } from "@/testing/reading";

import { readJson, readJsonWith, readText } from "./read";

test("text is UTF-8, with or without a byte-order mark", () => {
	expect(valueOf(readText(Buffer.from("\ufeffZürich")))).toBe("Zürich");
});

test.each([
	["Windows-1252", Buffer.from("Zürich", "latin1")],
	["UTF-16", Buffer.from("\ufeffZurich", "utf16le")],
])("%s is refused, with the remedy", (_, bytes) => {
	expect(problemsIn(readText(bytes))).toContain("Save it as UTF-8");
});

test("broken JSON is refused with its line", () => {
	expect(problemsIn(readJson('{\n"a": 1,\n}'))).toContain("not valid JSON at line 3");
});

const schema = z.object({ items: z.array(z.object({ size: z.number() })) });

test("a problem names its place and cause", () => {
	expect(problemsIn(readJsonWith(schema, '{"items": [{}, {"size": "1"}]}'))).toBe(
		"items[0].size: is required\nitems[1].size: expected number, received string",
	);
});

test("a long list of problems is cut, and says so", () => {
	const { problems } = readJsonWith(schema, JSON.stringify({ items: Array(500).fill({}) }));
	expect(problems).toHaveLength(21);
	expect(problems.at(-1)).toBe("Only the first 20 problems are listed.");
});

test("a large file is refused at its first problem", () => {
	const text = JSON.stringify({ items: Array(400_000).fill({}) });
	expect(problemsIn(readJsonWith(schema, text))).toBe("items[0].size: is required");
});
