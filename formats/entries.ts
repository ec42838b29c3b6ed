import { quote } from "./read";

/** A value from a file, with where it stood: "Row 7" in a spreadsheet, "items[5]" in JSON. */
export type Entry<T> = { place: string; value: T };

export const entriesOf = <T>(path: string, values: T[]): Entry<T>[] =>
	values.map((value, index) => ({ place: `${path}[${index}]`, value }));

export const valuesOf = <T>(entries: Entry<T>[]) => entries.map((entry) => entry.value);

export const problemsOf = <T>(entries: Entry<T>[], causesOf: (value: T) => string[]) =>
	entries.flatMap(({ place, value }) => causesOf(value).map((cause) => `${place}: ${cause}`));

/** Names that differ only in case or spacing are one name to a reader. */
export const nameKey = (name: string) => name.normalize().replace(/\s+/g, " ").toUpperCase();

export function duplicatesIn<T>(entries: Entry<T>[], what: string, nameOf: (value: T) => string) {
	const firstPlaces = new Map<string, string>();
	return entries.flatMap(({ place, value }) => {
		const name = nameOf(value);
		const first = firstPlaces.get(nameKey(name));
		if (first !== undefined) return [`${place}: ${what} ${quote(name)} is already in ${first.replace(/^Row/, "row")}`];
		firstPlaces.set(nameKey(name), place);
		return [];
	});
}

/** Groups keep the order of the file, and none is empty. */
export function groupBy<T>(values: T[], keyOf: (value: T) => string) {
	const groups = new Map<string, [T, ...T[]]>();
	for (const value of values) {
		const group = groups.get(keyOf(value));
		if (group) group.push(value);
		else groups.set(keyOf(value), [value]);
	}
	return groups;
}
