import { RUNWAY_CODES, SURFACES } from "@/contract/conditions";
import type { Formula, Term, When } from "@/contract/database";

import { canHaveCode } from "../runway/codes";

/** What `when` is matched against: one value for each choice and option, and any number of penalties. */
export type Choices = { penalty?: string[] } & Record<string, string | number | string[] | undefined>;

export type Derived = Map<string, Formula>;

export const OBSTACLE_VARIABLES = ["obstacleDistanceM", "obstacleHeightFt"];

/** The distances and the limit that the depth of a loose contaminant must have a say in. */
export const FOLLOWS_DEPTH = ["todM", "asdM", "distanceM", "FIELD"];

export const termsOf = (formula: Formula): Term[] => (typeof formula === "number" ? [{ values: formula }] : formula);

export const isBase = (term: Term) => (term.op ?? "base") === "base";

const allows = (listed: unknown[] | undefined, choice: unknown) => !listed || listed.includes(choice);

export function applies({ when }: Term, choices: Choices): boolean {
	for (const key in when) {
		const isMet =
			key === "penalty"
				? (when.penalty?.some((code) => choices.penalty?.includes(code)) ?? true)
				: allows(when[key], choices[key]);
		if (!isMet) return false;
	}
	return true;
}

/** Whether some configuration satisfies both. Any penalties can be active together, but no runway is dry at code 3. */
export function overlap(a: When = {}, b: When = {}): boolean {
	for (const key in a) {
		const isShared = key !== "penalty" && Object.hasOwn(b, key);
		if (isShared && a[key]?.some((choice) => allows(b[key], choice)) === false) return false;
	}
	if (!a.rwycc && !b.rwycc) return true;
	const both = (key: string) => (choice: unknown) => allows(a[key], choice) && allows(b[key], choice);
	const codes = RUNWAY_CODES.filter(both("rwycc"));
	return SURFACES.filter(both("surface")).some((surface) => codes.some((code) => canHaveCode(surface, code)));
}

/** The terms, and those of every derived formula that they read, at any depth. */
export function withDerived(terms: Term[], derived: Derived): Term[] {
	const found = [...terms];
	const seen = new Set<string>();
	for (let at = 0; at < found.length; at++) {
		for (const { of } of found[at]?.axes ?? []) {
			const formula = derived.get(of);
			if (formula === undefined || seen.has(of)) continue;
			seen.add(of);
			found.push(...termsOf(formula));
		}
	}
	return found;
}

export function reads(terms: Term[], derived: Derived, variables: string[]): boolean {
	return withDerived(terms, derived).some((term) => term.axes?.some((axis) => variables.includes(axis.of)));
}
