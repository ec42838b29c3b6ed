import type { ReactElement, ReactNode } from "react";

import { text } from "@/i18n";

import { EmptyState } from "./EmptyState";
import { Column } from "./Layout";
import { ListPage } from "./Page";

type Props<Item> = {
	/** Holds the search field. */
	toolbar: ReactNode;
	/** What is sought. When it changes, the list goes back to its top. */
	sought: string;
	found: Item[];
	/** A row has no state of its own: the next search gives its place to another item. */
	row: (item: Item) => ReactElement;
	header?: ReactNode;
	/** In place of the words for no match. */
	nothing?: ReactNode;
};

/** A list that follows each keystroke of a search. */
export function SearchList<Item>({ toolbar, sought, found, row, header, nothing }: Props<Item>) {
	return (
		<ListPage
			toolbar={toolbar}
			topOn={sought}
			ListHeaderComponent={header ? <Column>{header}</Column> : null}
			data={found}
			// Keyed by place, a keystroke rewords the rows in view instead of mounting new ones.
			keyExtractor={(_, at) => String(at)}
			renderItem={({ item }) => row(item)}
			ListEmptyComponent={<>{nothing || <EmptyState icon="search-outline" title={text.common.noMatch} />}</>}
		/>
	);
}
