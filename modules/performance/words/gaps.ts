import { text } from "@/i18n";

import type { Gap } from "../form/gaps";

const words = text.performance;

/** The message at each field. */
export type Problems = Partial<Record<Gap["field"], string>>;

const isEmpty = ({ problem }: Gap) => problem === "empty";

const labelOf = (gap: Gap) => ("label" in gap ? gap.label : words.fields[gap.field]);

/** An empty field is marked only once the crew has asked for a result. */
export const problemsOf = (gaps: Gap[], markEmpty: boolean): Problems =>
	Object.fromEntries(
		gaps.filter((gap) => markEmpty || !isEmpty(gap)).map((gap) => [gap.field, text.fields[gap.problem]]),
	);

/** One line for the empty fields, and one for each that is wrong. */
export function describeGaps(gaps: Gap[]): string[] {
	const empty = gaps.filter(isEmpty).map(labelOf);
	const wrong = gaps.filter((gap) => !isEmpty(gap));
	return [
		...(empty.length > 0 ? [words.stillNeeded(empty)] : []),
		...wrong.map((gap) => words.fieldProblem(labelOf(gap), text.fields[gap.problem])),
	];
}
