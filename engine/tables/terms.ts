import type { Surface } from "@/contract/conditions";
import type { Formula, Term, When } from "@/contract/database";
import type { LandingPhase } from "@/contract/landing";

/** What `when` is matched against. */
export type Choices = {
	flap?: string;
	surface?: Surface;
	penalties?: string[];
	antiIce?: boolean;
	packsOn?: boolean;
	braking?: string;
	reversers?: boolean;
	phase?: LandingPhase;
};

export type Derived = Map<string, Formula>;

/** The choices that have one value at a time. Any number of penalties can be active together. */
const SINGLE_CHOICES = ["flap", "surface", "antiIce", "packsOn", "braking", "reversers", "phase"] as const;

export const OBSTACLE_VARIABLES = ["obstacleDistanceM", "obstacleHeightFt"];

/** The distances and the limit that the depth of a loose contaminant must have a say in. */
export const FOLLOWS_DEPTH = ["todM", "asdM", "distanceM", "FIELD"];

export const termsOf = (formula: Formula): Term[] => (typeof formula === "number" ? [{ values: formula }] : formula);

export const isBase = (term: Term) => (term.op ?? "base") === "base";

const allows = (listed: unknown[] | undefined, choice: unknown) => !listed || listed.includes(choice);

export function applies({ when }: Term, choices: Choices): boolean {
	if (!when) return true;
	if (when.penalty && !when.penalty.some((code) => choices.penalties?.includes(code))) return false;
	return SINGLE_CHOICES.every((key) => allows(when[key], choices[key]));
}

/** Whether some configuration satisfies both. */
export function overlap(a: When = {}, b: When = {}): boolean {
	return SINGLE_CHOICES.every((key) => a[key]?.some((choice) => allows(b[key], choice)) ?? true);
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
