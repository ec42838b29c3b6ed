import { groupBy } from "@/formats/entries";
import { matcher, searchable } from "@/formats/search";
import type { DocumentFile } from "@/hooks/useDocuments";

/** "Chapter 2" comes before "Chapter 10". */
const { compare } = new Intl.Collator("en", { numeric: true });

export type DocumentNode = { file: DocumentFile; isNew: boolean; searchableText: string };
export type ManualNode = { name: string; documents: DocumentNode[] };

/** `opened` holds the revision last opened, by document id. */
export function buildTree(files: DocumentFile[], opened: Record<string, string>): ManualNode[] {
	const documents = [...files]
		.sort((a, b) => compare(a.manual, b.manual) || compare(a.title, b.title))
		.map((file) => ({
			file,
			isNew: opened[file.id] !== file.version,
			searchableText: searchable(`${file.manual} ${file.title}`),
		}));
	return [...groupBy(documents, ({ file }) => file.manual)].map(([name, documents]) => ({ name, documents }));
}

export function searchTree(tree: ManualNode[], query: string): DocumentNode[] {
	const matches = matcher(query);
	return tree.flatMap(({ documents }) => documents.filter(({ searchableText }) => matches(searchableText)));
}
