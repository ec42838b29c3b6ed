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

test.each([
	[
		"a key given twice",
		'{"limits": {"CLIMB": 1,\n"FIELD": {"CLIMB": 2},\n"CLIMB": 3}}',
		'Line 3: the key "CLIMB" is given twice',
	],
	["a key given twice in two spellings", '{"A": 1, "\\u0041": 2}', 'the key "A" is given twice'],
	["deep nesting", "[".repeat(5_000_000), "nested more than 64 deep"],
	["millions of lists", `[${"[],".repeat(4_000_000)}[]]`, "more than 4 million"],
])("JSON with %s is refused", (_, text, cause) => {
	expect(problemsIn(readJson(text))).toContain(cause);
});

test("brackets, colons and quotes inside text are not taken for structure", () => {
	const value = [{ a: `${"[{".repeat(100)} "a": \\`, b: { a: 1 } }, { a: 2 }];
	expect(valueOf(readJson(JSON.stringify(value)))).toEqual(value);
});

const schema = z.object({ items: z.array(z.object({ size: z.number() })) });

test("a problem names its place and cause", () => {
	expect(problemsIn(readJsonWith(schema, '{"items": [{}, {"size": "1"}]}'))).toBe(
		"items[0].size: is required\nitems[1].size: must be a number",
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
