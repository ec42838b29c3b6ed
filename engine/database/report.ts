/** Notes one problem: where in the file, and why. */
export type Report = (place: string, cause: string) => void;

export const rises = (values: number[]) => values.every((value, at) => at === 0 || value > values[at - 1]!);

export function reportRepeats(place: string, names: string[], report: Report) {
	const repeated = names.find((name, at) => names.indexOf(name) < at);
	if (repeated !== undefined) report(place, `lists "${repeated}" twice`);
}
