import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { ScrollView, View } from "react-native";

import { GAP, WIDTH } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";

import { KEYBOARD_AWARE } from "./Page";
import { Box } from "./elements";

export type WorksheetHandle = { showInputs: () => void; showResults: () => void };

type Props = {
	inputs: ReactNode;
	results: ReactNode;
	/** Buttons, always in view. */
	actions: ReactNode;
	ref?: Ref<WorksheetHandle>;
};

/** Inputs beside their results in landscape, and above them otherwise. */
export function Worksheet({ inputs, results, actions, ref }: Props) {
	const styles = useStyles();
	const sideBySide = useFormFactor() === "landscape";
	const inputsScroll = useRef<ScrollView>(null);
	const resultsScroll = useRef<ScrollView>(null);
	const inputsView = useRef<View>(null);

	useImperativeHandle(ref, () => ({
		showInputs: () => inputsScroll.current?.scrollTo({ y: 0 }),
		showResults() {
			if (sideBySide) resultsScroll.current?.scrollTo({ y: 0 });
			else inputsView.current?.measure((_x, _y, _width, height) => inputsScroll.current?.scrollTo({ y: height }));
		},
	}));

	// The inputs keep their place in the tree, so that turning the tablet keeps the focus.
	return (
		<Box style={[styles.fill, sideBySide && styles.sideBySide]}>
			<ScrollView {...KEYBOARD_AWARE} ref={inputsScroll} tabIndex={0} style={sideBySide && styles.inputsPane}>
				<View ref={inputsView} collapsable={false} style={[styles.cards, sideBySide && styles.left]}>
					{inputs}
				</View>
				{!sideBySide && <Box style={[styles.cards, styles.below]}>{results}</Box>}
			</ScrollView>
			<Box style={sideBySide && styles.fill}>
				{sideBySide && (
					<ScrollView
						{...KEYBOARD_AWARE}
						ref={resultsScroll}
						tabIndex={0}
						contentContainerStyle={[styles.cards, styles.right, styles.tall]}
					>
						{results}
					</ScrollView>
				)}
				<Box style={[styles.actions, sideBySide ? styles.right : styles.ruled]}>{actions}</Box>
			</Box>
		</Box>
	);
}

const useStyles = paletteStyles((palette) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row" },
	inputsPane: { flexGrow: 0, flexShrink: 0, width: WIDTH.inputs + GAP.wide },
	cards: { gap: GAP.close, paddingHorizontal: GAP.wide, paddingVertical: GAP.close },
	left: { paddingRight: GAP.tight },
	right: { paddingLeft: GAP.tight },
	tall: { flexGrow: 1, paddingBottom: 0 },
	below: { paddingTop: 0 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: GAP.close,
		paddingHorizontal: GAP.wide,
		paddingVertical: GAP.close,
	},
	ruled: { borderTopWidth: 1, borderColor: palette.line },
}));
