import type { BlockReason } from "@/contract/loadsheet";

/** The changes of index at which a sheet is in balance. */
export type IndexWindow = { least: number; most: number };

const HALVINGS = 30;
const TRIM_SAMPLES = 16;

/** The value nearest to `failing` that passes, where there is one edge between the two. */
export function bisect(failing: number, passing: number, passes: (value: number) => boolean, halvings = HALVINGS) {
	for (let turn = 0; turn < halvings; turn++) {
		const middle = (failing + passing) / 2;
		if (passes(middle)) passing = middle;
		else failing = middle;
	}
	return passing;
}

export const lacksTrim = (reasons: BlockReason[]) => reasons.some(({ code }) => code === "TRIM");

const furthestOut = (reasons: BlockReason[], side: "forward" | "aft") =>
	Math.max(0, ...reasons.map((reason) => ("by" in reason && reason.side === side ? reason.by.index : 0)));

/**
 * Narrows `widest` to where every CG limit holds and the trim table has a value. Moving load changes no weight,
 * so this one window serves every move.
 */
export function balancedWindow(widest: IndexWindow, reasonsAt: (shift: number) => BlockReason[]) {
	let { least, most } = widest;
	for (let by; least <= most && (by = furthestOut(reasonsAt(least), "forward")) > 0;) least += by;
	for (let by; least <= most && (by = furthestOut(reasonsAt(most), "aft")) > 0;) most -= by;
	if (least > most) return undefined;

	const hasTrim = (shift: number) => !lacksTrim(reasonsAt(shift));
	const samples = Array.from({ length: TRIM_SAMPLES + 1 }, (_, at) => least + ((most - least) * at) / TRIM_SAMPLES);
	const trimmed = samples.find(hasTrim);
	if (trimmed === undefined) return undefined;
	const nearestTrimmed = (edge: number) => (hasTrim(edge) ? edge : bisect(edge, trimmed, hasTrim));
	return { least: nearestTrimmed(least), most: nearestTrimmed(most) };
}
