import { z } from "zod";

import { idSchema, instantSchema, label } from "./common";

const kinds = z.discriminatedUnion("kind", [z.object({ kind: z.literal("a") }), z.object({ kind: z.literal("b") })]);

test.each([
	["is required", z.number(), undefined],
	["is required", z.enum(["a"]), undefined],
	["must be a number", z.number(), "1"],
	["must be a whole number", z.int(), 1.5],
	["must be a list", z.array(z.number()), {}],
	["must be more than 0", z.number().positive(), 0],
	["must be at least 0", z.number().nonnegative(), -1],
	["must be at most 360", z.number().max(360), 361],
	["must have at most 3 characters", label(3), "long"],
	["must have at least 1 entry", z.array(z.number()).min(1), []],
	["must have exactly 3 entries", z.array(z.number()).length(3), [1]],
	['must be "A", "B" or "C"', z.enum(["A", "B", "C"]), "D"],
	['must be "a" or "b"', kinds, { kind: "c" }],
	["must be an id", idSchema, "1"],
	["must be a UTC time such as 2027-01-31T08:00:00Z", instantSchema, "today"],
	['has no place for "tora"', z.strictObject({}), { tora: 1 }],
	["as a name, is required", z.record(label(3), z.number()), { "": 1 }],
	["is not in any form that is allowed", z.union([z.number(), z.boolean()]), "1"],
	["has its own words", z.number("has its own words"), undefined],
])("a failed check says: %s", (words, schema, value) => {
	expect(schema.safeParse(value).error.issues[0].message).toBe(words);
});
