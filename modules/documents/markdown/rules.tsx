import { ScrollView, StyleSheet, View } from "react-native";
import { type ASTNode, type RenderFunction, type RenderRules, renderRules } from "react-native-markdown-display";

import { ListPage } from "@/components/Page";
import { Text } from "@/components/Text";

import { Picture } from "./Picture";

/** A table with more columns than fit scrolls sideways. */
const LEAST_COLUMN_WIDTH = 104;

const columnCount = ({ children: [head] }: ASTNode) => head?.children[0]?.children.length ?? 1;

const heading =
	(level: number): RenderFunction =>
	// eslint-disable-next-line react/display-name -- A rule is not a component.
	(node, children, _parents, sheet) => (
		<View key={node.key} accessible role="heading" aria-level={level} style={sheet[`_VIEW_SAFE_${node.type}`]}>
			{children}
		</View>
	);

/** Where a document is drawn otherwise than the library would draw it. */
export const RULES: RenderRules = {
	// A long manual is drawn only near the window.
	body: (_node, children) => <ListPage tabIndex={0} data={children} renderItem={({ item }) => <>{item}</>} />,

	// The screen's title and the document's stand above these.
	heading1: heading(3),
	heading2: heading(4),
	heading3: heading(5),

	// Lines that were wrapped in the file flow together again.
	softbreak: () => " ",

	// HTML stays text, but for the only way to break a line in a table's cell.
	text: (node, ...rest) => renderRules.text?.({ ...node, content: node.content.replace(/<br ?\/?>/gi, "\n") }, ...rest),

	// The library puts bullets on numbered steps that lie within a bulleted list.
	list_item: (node, children, [list], sheet) => (
		<View key={node.key} style={sheet._VIEW_SAFE_list_item}>
			<Text style={styles.marker}>
				{list?.type === "ordered_list" ? `${Number(list.attributes.start ?? 1) + node.index}${node.markup}` : "•"}
			</Text>
			<View style={styles.fill}>{children}</View>
		</View>
	),

	table: (node, children, _parents, sheet) => (
		<ScrollView
			key={node.key}
			horizontal
			tabIndex={0}
			contentContainerStyle={{ flexGrow: 1, width: columnCount(node) * LEAST_COLUMN_WIDTH }}
		>
			<View style={sheet._VIEW_SAFE_table}>{children}</View>
		</ScrollView>
	),

	// A document fetches nothing: a link is only its words.
	link: (_node, children) => children,
	blocklink: (_node, children) => children,
	image: ({ key, attributes }) => <Picture key={key} uri={attributes.src} description={attributes.alt} />,
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	marker: { minWidth: 20, textAlign: "right" },
});
