import { sum } from "@/engine/numbers";

/** A printed page as one line of text. */
export const wordsOf = (html) =>
	html
		.replace(/<style>.*<\/style>/s, "")
		.replace(/<[^>]+>/g, " ")
		.replace(/\s+/g, " ");

const numberOf = (figure) => Number(figure.replace("−", "-").replaceAll(",", ""));
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));

const PARTS = ["Bags", "Baggage", "Cargo", "Mail", "Ballast"];

/** The table of weights: each line's label, and its figures from left to right. */
function weightRows(html) {
	const [table] = /<table>.*?<\/table>/s.exec(html);
	const rows = captured(table, /<tr class=.*?>(.*?)<\/tr>/gs).map(([row]) => captured(row, /<td>(.*?)<\/td>/gs).flat());
	return new Map(rows.map(([label, ...cells]) => [label, cells.slice(0, -1).map(numberOf)]));
}

/** Adds a printed loadsheet up as a load controller would, from the page alone. `expect` is the test runner's. */
export function expectSums(html, expect) {
	const rows = weightRows(html);
	const labels = [...rows.keys()];
	const listed = new Map(captured(html, /<span class="entry">(.*?)<b>(.*?)<\/b>/gs));
	const versions = rows.get("Underload").length - 1;
	const now = (label) => rows.get(label)?.[versions - 1] ?? 0;

	for (let version = 0; version < versions; version++) {
		const of = (label) => rows.get(label)[version];
		const from = (first, next) => sum(labels.slice(labels.indexOf(first), labels.indexOf(next)).map(of));
		expect(from(labels[0], "Total traffic load")).toBe(of("Total traffic load"));
		expect(from("Total traffic load", "Zero-fuel weight")).toBe(of("Zero-fuel weight"));
		expect(of("Zero-fuel weight") + of("Takeoff fuel")).toBe(of("Takeoff weight"));
		expect(of("Takeoff weight") - of("Trip fuel")).toBe(of("Landing weight"));
		const weights = ["Zero-fuel", "Takeoff", "Landing", "Ramp"].map((name) => `${name} weight`);
		expect(of("Underload")).toBe(Math.min(...weights.map((label) => rows.get(label).at(-1) - of(label))));
	}

	expect(now("Zero-fuel weight") + numberOf(listed.get("Block fuel"))).toBe(now("Ramp weight"));
	expect(now("Takeoff weight") + numberOf(listed.get("Taxi fuel"))).toBe(now("Ramp weight"));

	const holds = [...listed]
		.filter(([label]) => label.startsWith("Hold "))
		.map(([, value]) => {
			const [, total, split = `cargo ${total}`] = /^(\S+)(?: \((.*)\))?$/.exec(value);
			const parts = captured(split, /([a-z]+) ([\d,]*\d)/g).map(([part, mass]) => [
				part.replace(/^bag$/, "bags"),
				numberOf(mass),
			]);
			expect(sum(parts.map(([, mass]) => mass))).toBe(numberOf(total));
			return { total: numberOf(total), ...Object.fromEntries(parts) };
		});
	for (const part of PARTS) expect(sum(holds.map((hold) => hold[part.toLowerCase()] ?? 0))).toBe(now(part));

	const changes = [...listed]
		.filter(([label]) => label.includes(" UTC "))
		.map(([, mass]) => numberOf(mass.split(" ")[0]));
	expect(rows.get("Zero-fuel weight")[0] + sum(changes)).toBe(now("Zero-fuel weight"));
	return { holds: holds.map(({ total }) => total), tripFuel: now("Trip fuel") };
}
