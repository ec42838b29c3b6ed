import { type ReactNode, type Ref, useEffect, useRef } from "react";
import {
	FlatList,
	type FlatListProps,
	InteractionManager,
	Platform,
	ScrollView,
	type ScrollViewProps,
	StyleSheet,
	View,
} from "react-native";

import { GAP, WIDTH } from "@/constants/metrics";

/** Keeps the field being typed in above the keyboard, and lets the first tap reach a button. */
export const KEYBOARD_AWARE = {
	automaticallyAdjustKeyboardInsets: true,
	keyboardShouldPersistTaps: "handled",
} as const;

// In a browser, a list draws further rows in idle time, which Chromium can withhold for good after a turn of the
// wheel. With a deadline it uses a timer.
if (Platform.OS === "web") InteractionManager.setDeadline(50);

type PageProps = ScrollViewProps & {
	/** Uses the window's whole width. */
	wide?: boolean;
	ref?: Ref<ScrollView>;
};

/** A screen that scrolls as one column. */
export function Page({ wide, ...props }: PageProps) {
	return (
		<ScrollView
			{...KEYBOARD_AWARE}
			tabIndex={0}
			{...props}
			contentContainerStyle={[styles.content, !wide && styles.narrow]}
		/>
	);
}

type ListPageProps<Item> = FlatListProps<Item> & {
	/** Stays in view above the list. */
	toolbar?: ReactNode;
	/** When this changes, as a search does, the list goes back to its top. */
	topOn?: string;
};

/** Part of its row. A list loses its place when the window's edge falls in a flex gap, which belongs to no row. */
const RowGap = () => <View style={styles.rowGap} />;

/** A screen that is a list of any length: only the rows near the window are drawn. */
export function ListPage<Item>({ toolbar, topOn, ...props }: ListPageProps<Item>) {
	const list = useRef<FlatList<Item>>(null);
	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topOn]);
	return (
		<View style={styles.fill}>
			{toolbar && <View style={[styles.toolbar, styles.narrow]}>{toolbar}</View>}
			<FlatList
				{...KEYBOARD_AWARE}
				ref={list}
				// A change redraws every row that is mounted, so few are kept beyond those in view.
				initialNumToRender={10}
				maxToRenderPerBatch={3}
				windowSize={2}
				ItemSeparatorComponent={RowGap}
				ListHeaderComponentStyle={styles.header}
				ListFooterComponentStyle={styles.footer}
				{...props}
				contentContainerStyle={[styles.content, styles.narrow, styles.list]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flexGrow: 1, gap: GAP.normal, paddingHorizontal: GAP.wide, paddingVertical: GAP.normal },
	narrow: { width: "100%", maxWidth: WIDTH.page, alignSelf: "center" },
	toolbar: { gap: GAP.tight, paddingHorizontal: GAP.wide, paddingTop: GAP.normal },
	list: { gap: 0 },
	rowGap: { height: GAP.close },
	header: { paddingBottom: GAP.close },
	footer: { paddingTop: GAP.close },
});
