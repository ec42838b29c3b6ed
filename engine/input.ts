import type { z } from "zod";

import type { InputRefusal, OutsideDataRefusal } from "@/contract/refusal";

type Issue = z.core.$ZodIssue;

/** A failed union reports every branch. The one whose type matched holds the real cause. */
export function causesOf(issue: Issue): Issue[] {
	if (issue.code !== "invalid_union") return [issue];
	const wrongType = (inner: Issue) =>
		inner.code === "invalid_type" && inner.path.length === 0 && inner.expected !== "int";
	const branch = issue.errors.find((issues) => !issues.some(wrongType));
	return branch?.flatMap((inner) => causesOf({ ...inner, path: [...issue.path, ...inner.path] })) ?? [issue];
}

type Detail = Pick<InputRefusal, "value" | "min" | "max">;

export function badInput(field: string, reason: InputRefusal["reason"], detail?: Detail): InputRefusal {
	return { refused: "INPUT", field, reason, ...detail };
}

export type NoDataReason = Exclude<OutsideDataRefusal["reason"], "range">;

export function noData(table: string, reason: NoDataReason): OutsideDataRefusal {
	return { refused: "OUTSIDE_DATA", table, reason };
}

export function outOfRange(
	table: string,
	range: { variable: string; value: number; min: number | null; max: number | null },
): OutsideDataRefusal {
	return { refused: "OUTSIDE_DATA", table, reason: "range", ...range };
}

function refusalOf(issue: Issue): InputRefusal {
	const field = issue.path.join(".");
	const value = typeof issue.input === "number" || typeof issue.input === "string" ? issue.input : undefined;
	if (issue.code === "unrecognized_keys") return badInput([...issue.path, issue.keys[0]].join("."), "unknown");
	if (issue.code === "too_small") return badInput(field, "range", { value, min: Number(issue.minimum) });
	if (issue.code === "too_big") return badInput(field, "range", { value, max: Number(issue.maximum) });
	if (issue.code === "invalid_type" && issue.expected === "int") return badInput(field, "notWhole", { value });
	if (issue.input === undefined || issue.input === null) return badInput(field, "missing");
	return badInput(field, issue.code === "invalid_value" ? "unknown" : "invalid", { value });
}

/** The input as its schema reads it, or a refusal that names the first field at fault. */
export function readInput<Input>(schema: z.ZodType<Input>, input: unknown): Input | InputRefusal {
	const parsed = schema.safeParse(input);
	if (parsed.success) return parsed.data;
	// Any option slows a parse, so the values are asked for only after a failure.
	const [issue] = schema.safeParse(input, { reportInput: true }).error?.issues.flatMap(causesOf) ?? [];
	return issue ? refusalOf(issue) : badInput("", "invalid");
}
