import { NOISE } from "./numbers";

/** After this many estimates the search halves instead, which bounds it whatever the tables hold. */
const MAX_ESTIMATES = 8;

/**
 * The greatest whole number from `low` to `high` whose margin is not negative, or `low - 1` if there is none.
 * The margin falls as the number rises, and NaN counts as negative. The answer and the number above it,
 * where they are in the range, have both been tried.
 *
 * Margins are close to straight lines, so each try aims at the zero of the line through the last two.
 * `guess` and `usualFall` (per step) aim the first two tries: they change the speed, and never the answer.
 */
export function findEdge(
	low: number,
	high: number,
	guess: number,
	usualFall: number,
	marginAt: (at: number) => number,
): number {
	let good = low - 1;
	let bad = high + 1;
	let aim = guess;
	let last = NaN;
	let lastMargin = NaN;
	for (let tries = 1; bad - good > 1; tries++) {
		const at = aim <= good ? good + 1 : aim >= bad ? bad - 1 : aim;
		const margin = marginAt(at);
		if (margin >= -NOISE) good = at;
		else bad = at;

		const fall = tries === 1 ? usualFall : (lastMargin - margin) / (at - last);
		const zero = at + margin / fall;
		const isPlausible = (zero >= good || good < low) && (zero <= bad || bad > high);
		const isUsable = tries < MAX_ESTIMATES && fall > 0 && fall < Infinity && zero - zero === 0;
		aim = Math.floor(isUsable && isPlausible ? zero : (good + bad) / 2);
		last = at;
		lastMargin = margin;
	}
	return good;
}
