import { text } from "@/i18n";

import type { FieldName, Gap } from "../form/read-conditions";

const words = text.performance;

/** The message at each field. */
export type Problems = Partial<Record<FieldName, string>>;

const message = ({ problem }: Gap) => (problem === "unknownAirport" ? words.unknownAirport : text.fields[problem]);

const isEmpty = ({ problem }: Gap) => problem === "empty";

/** An empty field is marked only once the crew has asked for a result. */
export const problemsOf = (gaps: Gap[], markEmpty: boolean): Problems =>
	Object.fromEntries(gaps.filter((gap) => markEmpty || !isEmpty(gap)).map((gap) => [gap.field, message(gap)]));

/** One line for the empty fields, and one for each that is wrong. */
export function describeGaps(gaps: Gap[]): string[] {
	const empty = gaps.filter(isEmpty).map(({ field }) => words.fields[field]);
	const wrong = gaps.filter((gap) => !isEmpty(gap));
	return [
		...(empty.length > 0 ? [words.result.stillNeeded(empty)] : []),
		...wrong.map((gap) => words.result.fieldProblem(words.fields[gap.field], message(gap))),
	];
}
