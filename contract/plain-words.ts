import { z } from "zod";

type Issue = z.core.$ZodRawIssue;

const TYPES: Partial<Record<string, string>> = {
	string: "text",
	number: "a number",
	int: "a whole number",
	boolean: "true or false",
	array: "a list",
	tuple: "a list",
	object: "an object",
	record: "an object",
};

const FORMATS: Partial<Record<string, string>> = {
	uuid: "an id",
	date: "a date such as 2027-01-31",
	datetime: "a UTC time such as 2027-01-31T08:00:00Z",
};

function oneOf(values: readonly unknown[]) {
	const names = values.map((value) => JSON.stringify(value));
	return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" or ");
}

function describeBound(issue: Extract<Issue, { code: "too_small" | "too_big" }>) {
	const isLeast = issue.code === "too_small";
	const bound = Number(isLeast ? issue.minimum : issue.maximum);
	const count = `${issue.exact ? "exactly" : isLeast ? "at least" : "at most"} ${bound}`;
	if (issue.origin === "string") return isLeast && bound === 1 ? "is required" : `must have ${count} characters`;
	if (issue.origin === "array") return `must have ${count} ${bound === 1 ? "entry" : "entries"}`;
	return issue.inclusive ? `must be ${count}` : `must be ${isLeast ? "more" : "less"} than ${bound}`;
}

/** The cause of a failed check, in words that follow the name of its field. */
function describeIssue(issue: Issue): string {
	if (issue.input === undefined) return "is required";
	switch (issue.code) {
		case "invalid_type":
			return `must be ${TYPES[issue.expected] ?? "left out"}`;
		case "too_small":
		case "too_big":
			return describeBound(issue);
		case "invalid_value":
			return `must be ${oneOf(issue.values)}`;
		case "invalid_format":
			return FORMATS[issue.format] ? `must be ${FORMATS[issue.format]}` : "is not written as it should be";
		case "not_multiple_of":
			return `must be a multiple of ${issue.divisor}`;
		case "unrecognized_keys":
			return `has no place for ${oneOf(issue.keys)}`;
		case "invalid_key":
			return `as a name, ${issue.issues[0]?.message ?? "is not allowed"}`;
		case "invalid_union":
			return Array.isArray(issue.options) ? `must be ${oneOf(issue.options)}` : "is not in any form that is allowed";
		default:
			return "is not allowed";
	}
}

// A schema's own message still comes first.
z.config({ customError: describeIssue });
