import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { ListPage } from "@/components/Page";
import { Text } from "@/components/Text";

import { MONOSPACE } from "./monospace";

/** A paragraph, or a part of a very long one: only those near the window are drawn. */
const BLOCKS = /^.*\S.*(?:\n.*\S.*){0,49}/gm;

export function PlainTextViewer({ text, onShown }: { text: string; onShown: () => void }) {
	useEffect(onShown, [onShown]);
	return (
		<ListPage
			tabIndex={0}
			data={text.replace(/\r\n?/g, "\n").match(BLOCKS) ?? []}
			renderItem={({ item }) => <Text style={styles.block}>{item}</Text>}
		/>
	);
}

// Its columns are lined up with spaces.
const styles = StyleSheet.create({ block: { fontFamily: MONOSPACE } });
