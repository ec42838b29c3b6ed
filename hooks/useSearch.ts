import { useMemo } from "react";

import { matcher, searchable } from "@/formats/search";

/** The items whose description has every word of the query. Keep `describe` the same function between renders. */
export function useSearch<Item>(items: Item[], describe: (item: Item) => string, query: string): Item[] {
	// React Compiler passes over a function that calls no hook, and the index is expensive.
	const index = useMemo(() => items.map((item) => searchable(describe(item))), [describe, items]);
	const matches = matcher(query);
	return items.filter((_, position) => matches(index[position] ?? ""));
}
