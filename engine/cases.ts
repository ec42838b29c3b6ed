import type { Case } from "@/contract/case";
import type { LandingInput } from "@/contract/landing";
import type { LoadsheetInput } from "@/contract/loadsheet";
import { isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";

import type { Database } from "./database/database";
import { upgradeCase } from "./format-1-cases";
import { calculateLanding } from "./landing/calculate";
import { calculateLoadsheet } from "./loadsheet/calculate";
import { exceeds } from "./numbers";
import { calculateTakeoff } from "./takeoff/calculate";

/** The result or the refusal. The casts are safe: each calculation checks its input first. */
export function answerCase(database: Database, testCase: Case) {
	const { kind, input } = upgradeCase(database, testCase);
	if (kind === "takeoff") return calculateTakeoff(database, input as TakeoffInput);
	if (kind === "landing") return calculateLanding(database, input as LandingInput);
	return calculateLoadsheet(database, input as LoadsheetInput);
}

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === "object" && value !== null;

const asSet = (value: unknown) => (Array.isArray(value) ? [...new Set(value)].sort() : value);

function compare(path: string[], expected: unknown, actual: unknown, tolerance: Case["tolerance"]): string[] {
	const differs = () => [
		`${path.join(".")} is ${JSON.stringify(actual) ?? "absent"}, expected ${JSON.stringify(expected)}`,
	];
	if (path.join() === "blocks")
		return JSON.stringify(asSet(expected)) === JSON.stringify(asSet(actual)) ? [] : differs();
	if (typeof expected === "number" && typeof actual === "number") {
		const allowance = path.reduce((outer, key) => tolerance?.[key] ?? outer, 0);
		return exceeds(Math.abs(actual - expected), allowance) ? differs() : [];
	}
	if (!isObject(expected) || !isObject(actual)) return expected === actual ? [] : differs();
	if (Array.isArray(expected) && expected.length !== actual.length) return differs();
	return Object.keys(expected).flatMap((key) => compare([...path, key], expected[key], actual[key], tolerance));
}

/** Each way in which the answer differs from what the case expects. */
export function differences(database: Database, anyFormat: Case): string[] {
	const testCase = upgradeCase(database, anyFormat);
	const { expect = {}, tolerance } = testCase;
	if (Object.keys(expect).length === 0) return ["expects nothing"];
	const answer = answerCase(database, testCase);
	if (isRefusal(answer) && !("refused" in expect)) return [`was refused: ${JSON.stringify(answer)}`];
	return compare([], expect, answer, tolerance);
}
