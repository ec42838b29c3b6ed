/** Case, accents and the punctuation of registrations and item numbers make no difference to a search. */
export const searchable = (words: string) =>
	words
		.normalize("NFD")
		.replace(/[\u0300-\u036f–\-./]/g, "")
		.toLowerCase();

/** Tests for every word of the query, in any order. It takes text that is `searchable` already, for long lists. */
export function matcher(query: string): (searchableText: string) => boolean {
	const wanted = searchable(query).split(/\s+/);
	return (searchableText) => wanted.every((word) => searchableText.includes(word));
}
