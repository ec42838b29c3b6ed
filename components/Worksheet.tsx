import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import { GAP, WIDTH } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";

import { Pane, type PaneHandle } from "./Pane";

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
	const inputsPane = useRef<PaneHandle>(null);
	const resultsPane = useRef<PaneHandle>(null);
	const inputsEnd = useRef<View>(null);

	useImperativeHandle(
		ref,
		() => ({
			showInputs: () => inputsPane.current?.scrollTo(0),
			showResults() {
				if (sideBySide) resultsPane.current?.scrollTo(0);
				else inputsEnd.current?.measure((_x, y) => inputsPane.current?.scrollTo(y));
			},
		}),
		[sideBySide],
	);

	// The inputs keep their place in the tree, so that turning the tablet keeps the focus.
	return (
		<View style={[styles.fill, sideBySide && styles.sideBySide]}>
			<Pane
				ref={inputsPane}
				style={sideBySide ? styles.inputsPane : styles.fill}
				contentStyle={[styles.cards, sideBySide && styles.left]}
			>
				{inputs}
				{!sideBySide && (
					<>
						<View ref={inputsEnd} collapsable={false} style={styles.mark} />
						{results}
					</>
				)}
			</Pane>
			<View style={sideBySide && styles.fill}>
				{sideBySide && (
					<Pane ref={resultsPane} style={styles.fill} contentStyle={[styles.cards, styles.right, styles.flush]}>
						{results}
					</Pane>
				)}
				<View style={[styles.actions, sideBySide ? styles.right : styles.ruled]}>{actions}</View>
			</View>
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row" },
	inputsPane: { width: WIDTH.inputs + GAP.wide },
	cards: { gap: GAP.close, paddingHorizontal: GAP.wide, paddingVertical: GAP.close },
	left: { paddingRight: GAP.tight },
	right: { paddingLeft: GAP.tight },
	flush: { paddingBottom: 0 },
	// It only marks a place, and takes back the gap that it would add.
	mark: { marginTop: -GAP.close },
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
