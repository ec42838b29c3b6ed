import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import { Pane, type PaneHandle } from "@/components/Pane";
import { GAP, WIDTH } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";

export type SheetLayoutHandle = { showResults: () => void };

type Props = {
	/** Two groups of cards: side by side in portrait, and otherwise one above the other. */
	cards: [ReactNode, ReactNode];
	results: ReactNode;
	/** Buttons, always in view. */
	actions: ReactNode;
	/** With nothing to type, the results come first on a phone. */
	readOnly?: boolean;
	ref?: Ref<SheetLayoutHandle>;
};

/** On a tablet the cards scroll by themselves, beside or above results that stay in view. A phone scrolls as one. */
export function SheetLayout({ cards: [first, second], results, actions, readOnly, ref }: Props) {
	const styles = useStyles();
	const formFactor = useFormFactor();
	const [isPhone, isWide] = [formFactor === "phone", formFactor === "landscape"];
	const cardsPane = useRef<PaneHandle>(null);
	const resultsPane = useRef<PaneHandle>(null);
	const cardsHeight = useRef(0);

	useImperativeHandle(ref, () => ({
		showResults: () => (isPhone ? cardsPane.current?.scrollTo(cardsHeight.current) : resultsPane.current?.scrollTo(0)),
	}));

	// The cards keep their place in the tree, so that turning the tablet keeps the focus.
	const group = [styles.stack, formFactor === "portrait" && styles.half];
	return (
		<View style={[styles.fill, isWide && styles.sideBySide]}>
			<Pane
				ref={cardsPane}
				style={isWide ? styles.leftPane : isPhone ? styles.fill : styles.upperPane}
				contentStyle={[styles.stack, styles.padded, isWide && styles.left]}
			>
				{isPhone && readOnly && results}
				<View
					onLayout={({ nativeEvent }) => (cardsHeight.current = nativeEvent.layout.height + GAP.close)}
					style={[styles.stack, formFactor === "portrait" && styles.sideBySide]}
				>
					<View style={group}>{first}</View>
					<View style={group}>{second}</View>
				</View>
				{isPhone && !readOnly && results}
			</Pane>
			<View style={isWide ? styles.fill : !isPhone && styles.lowerPane}>
				{!isPhone && (
					<Pane
						ref={resultsPane}
						style={styles.fill}
						contentStyle={[styles.stack, styles.padded, styles.flush, isWide && styles.right]}
					>
						{results}
					</Pane>
				)}
				<View style={[styles.actions, styles.padded, isWide && styles.right, isPhone && styles.ruled]}>{actions}</View>
			</View>
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row" },
	stack: { gap: GAP.close },
	half: { flex: 1, minWidth: 0 },
	leftPane: { width: WIDTH.inputs + GAP.wide + GAP.tight },
	upperPane: { flex: 2 },
	lowerPane: { flex: 3, borderTopWidth: 1, borderColor: palette.line },
	padded: { paddingHorizontal: GAP.wide, paddingVertical: GAP.close },
	left: { paddingRight: GAP.tight },
	right: { paddingLeft: GAP.tight },
	flush: { paddingBottom: 0 },
	actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: GAP.close },
	ruled: { borderTopWidth: 1, borderColor: palette.line },
}));
