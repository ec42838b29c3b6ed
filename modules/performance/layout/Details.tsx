import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { Card } from "@/components/Card";
import { ChipChoice } from "@/components/Chip";
import { KEYBOARD_AWARE } from "@/components/Page";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import { useDeepMemo } from "@/hooks/useDeepMemo";
import { useFormFactor } from "@/hooks/useFormFactor";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

const words = text.results.views;

const DIAGRAM = "diagram";

export type SideTable = { id: string; label: string; content: ReactNode };

type Props = { /** `null` until there is a runway to draw. */ diagram: ReactNode; tables: SideTable[] };

/** The diagram or one side table, each a tap away. A phone has them one under another. */
export function Details({ diagram, tables }: Props) {
	const [chosen, setChosen] = useState(DIAGRAM);
	const [isScrolled, setScrolled] = useState(false);
	const palette = usePalette();
	const table = tables.find(({ id }) => id === chosen);
	const views = useDeepMemo([
		{ value: DIAGRAM, label: words.diagram },
		...tables.map(({ id, label }) => ({ value: id, label })),
	]);
	if (useFormFactor() === "phone") {
		return (
			<>
				{diagram && <Panel>{diagram}</Panel>}
				{tables.map(({ id, content }) => (
					<Panel key={id}>{content}</Panel>
				))}
			</>
		);
	}
	function show(id: string) {
		if (id !== chosen) setScrolled(false);
		setChosen(id);
	}
	return (
		<Panel style={StyleSheet.absoluteFill}>
			<View
				style={[
					styles.views,
					!table && styles.overDiagram,
					isScrolled && { width: "100%", backgroundColor: palette.card },
				]}
			>
				{tables.length > 0 && (
					<ChipChoice label={words.title} options={views} value={table?.id ?? DIAGRAM} onChange={show} />
				)}
			</View>
			<ScrollView
				{...KEYBOARD_AWARE}
				key={table?.id}
				tabIndex={0}
				onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
				scrollEventThrottle={50}
				contentContainerStyle={styles.content}
			>
				{table?.content ?? diagram ?? (
					<Text tone="muted" style={styles.hint}>
						{words.needsRunway}
					</Text>
				)}
			</ScrollView>
		</Panel>
	);
}

/** A card whose content reaches its edges. */
export function Panel({ style, ...props }: ViewProps) {
	return <Card {...props} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
	panel: { padding: 0, gap: 0, overflow: "hidden" },
	views: { paddingHorizontal: GAP.close },
	// The diagram keeps this corner free, until it is scrolled.
	overDiagram: { position: "absolute", zIndex: 1 },
	content: { flexGrow: 1 },
	hint: { margin: "auto" },
});
