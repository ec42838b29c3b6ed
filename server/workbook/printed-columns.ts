import { quote } from "@/formats/read";

import { CellProblem, type Placed } from "./blocks";
import { readText, sizeIn } from "./cells";
import { convert } from "./units";
import { type Field, VARIABLES } from "./vocabulary";

/** Which stretch of an axis a correction holds for: each side of the reference, and for altitude past the break. */
export type Stretch = "above" | "below" | "high";

/** A column such as "Per 10 kt tailwind". With two stretches, its cells hold a figure for each: +30/-15. */
export type Correction = { variable: Field; step: number; stretches: Stretch[] };

/** By the words after the amount and its unit. */
const WORDINGS: [words: RegExp, variable: string, stretches: Stretch[]][] = [
	[/^(kg|lb) above ?\/ ?below\b/, "weightKg", ["above", "below"]],
	[/^(kg|lb) above\b/, "weightKg", ["above"]],
	[/^(kg|lb) below\b/, "weightKg", ["below"]],
	[/^(ft|m) (std|standard) ?\/ ?high$/, "pressureAltFt", ["above", "high"]],
	[/^(ft|m)( above sea level| altitude)?$/, "pressureAltFt", ["above"]],
	[/^kts? head(wind)? ?\/ ?tail(wind)?$/, "windKt", ["above", "below"]],
	[/^kts? headwind$/, "windKt", ["above"]],
	[/^kts? tailwind$/, "windKt", ["below"]],
	[/^kts? above vref$/, "vappAddKt", ["above"]],
	[/^% down(hill)? ?\/ ?up(hill)?$/, "slopePct", ["below", "above"]],
	[/^% uphill$/, "slopePct", ["above"]],
	[/^% downhill$/, "slopePct", ["below"]],
	[/^°?c above ?\/ ?below isa$/, "isaDevC", ["above", "below"]],
	[/^°?c above isa$/, "isaDevC", ["above"]],
	[/^°?c below isa$/, "isaDevC", ["below"]],
	[/^(mm|in)( depth)?$/, "depthMm", ["above"]],
];

const AMOUNT = "(\\d{1,3}(?:[, ]\\d{3})+|\\d+)";
const amountIn = (written = "") => Number(written.replace(/\D/g, ""));
const wordsOf = (placed: Placed) => readText(placed).toLowerCase().replace(/\s+/g, " ");

export function readCorrection(heading: Placed): Correction | undefined {
	const [, amount, words = ""] = new RegExp(`^per ${AMOUNT} ?(.*)$`).exec(wordsOf(heading)) ?? [];
	if (!amount) return undefined;
	const [, key, stretches] = WORDINGS.find(([pattern]) => pattern.test(words)) ?? [];
	const variable = VARIABLES.find((each) => each.key === key);
	if (!variable || !stretches)
		throw new CellProblem(heading, `${quote(heading.text)} is not a known correction, such as Per 10 kt tailwind`);
	return {
		variable,
		stretches,
		step: convert(amountIn(amount), sizeIn(heading, words.split(" ")[0], variable.unit), "exact"),
	};
}

/** The weight, in kg, of a column such as "Distance at 225000 kg (m)". */
export function readReferenceWeight(heading: Placed): number | undefined {
	const [, amount, unit] = new RegExp(`^(?!per ).* at ${AMOUNT} ?(kg|lb)\\b`).exec(wordsOf(heading)) ?? [];
	return amount ? convert(amountIn(amount), sizeIn(heading, unit, "kg"), "exact") : undefined;
}
