import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Column, Row } from "@/components/Layout";
import { ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
import { matcher, searchable } from "@/formats/search";
import { text } from "@/i18n";

type Props<Item> = {
	words: { search: string; add: string; none: string };
	toolbar: ReactNode;
	isOffline: boolean;
	items: Item[];
	/** What a search looks through, and the list is sorted by. */
	nameOf: (item: Item) => string;
	/** There is no `edit` while offline. */
	row: (item: Item, edit?: () => void) => ReactElement;
	/** The form for an item, or for a new one. */
	form: (item: Item | undefined, close: () => void) => ReactNode;
};

/** What each admin section is: a list to search, a button that adds to it, and a form over it. */
export function SectionList<Item extends { id: string }>(props: Props<Item>) {
	const { words, toolbar, isOffline, items, nameOf, row, form } = props;
	const [query, setQuery] = useState("");
	const [open, setOpen] = useState<{ item?: Item } | null>(null);
	const sorted = items
		.map((item) => ({ key: item.id, item, name: searchable(nameOf(item)) }))
		.sort((a, b) => (a.name < b.name ? -1 : 1));
	const matches = matcher(query);
	return (
		<>
			<ListPage
				toolbar={
					<>
						{toolbar}
						<Row>
							<Column grow>
								<SearchField label={words.search} value={query} onChange={setQuery} />
							</Column>
							<Button kind="primary" icon="add" label={words.add} disabled={isOffline} onPress={() => setOpen({})} />
						</Row>
					</>
				}
				topOn={query}
				data={sorted.filter(({ name }) => matches(name))}
				renderItem={({ item: { item } }) => row(item, isOffline ? undefined : () => setOpen({ item }))}
				ListEmptyComponent={
					<EmptyState icon="file-tray-outline" title={items.length === 0 ? words.none : text.common.noMatch} />
				}
			/>
			{open && form(open.item, () => setOpen(null))}
		</>
	);
}
