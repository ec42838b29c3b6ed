import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useSettled } from "@/hooks/useSettled";
import { text } from "@/i18n";

import { EmptyState } from "./EmptyState";
import { Column } from "./Layout";
import { ListPage } from "./Page";
import { Standby } from "./Standby";

const ROW_PITCH = 74;
/** The header and the search field take at least this much of the window. */
const ABOVE_LIST = 104;
/** Longer than from key to key, and shorter than it takes to reach for the list. */
const TYPING_PAUSE_MS = 350;

const NONE: never[] = [];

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

/**
 * A list that follows each keystroke. The rows that fill the window are reworded at once, and stand by while little
 * matches. Those below them are the list's cells, which cost far more, and wait for a pause.
 */
export function SearchList<Item>({ toolbar, sought, found, row, header, nothing }: Props<Item>) {
	const inView = Math.ceil((useWindowDimensions().height - ABOVE_LIST) / ROW_PITCH);
	const hasPaused = useSettled(sought, TYPING_PAUSE_MS);
	const first = Array.from({ length: inView }, (_, at) => found[at]);
	const noMatch = <>{nothing || <EmptyState icon="search-outline" title={text.common.noMatch} />}</>;
	return (
		<ListPage
			toolbar={toolbar}
			topOn={sought}
			ListHeaderComponent={
				<Column>
					{header}
					{first.map((item, at) => (
						<Standby key={at} style={!item && styles.spare}>
							{item && row(item)}
						</Standby>
					))}
				</Column>
			}
			data={hasPaused ? found.slice(inView) : NONE}
			keyExtractor={(_, at) => String(at)}
			renderItem={({ item }) => row(item)}
			initialNumToRender={1}
			ListEmptyComponent={found.length === 0 ? noMatch : null}
		/>
	);
}

const styles = StyleSheet.create({ spare: { position: "absolute", top: 0, width: "100%" } });
