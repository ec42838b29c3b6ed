import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { ScrollView, View } from "react-native";

import { KEYBOARD_AWARE } from "@/components/Page";
import { GAP, WIDTH } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";

export type LayoutHandle = { showInputs: () => void; showResult: () => void };

type Props = {
	inputs: ReactNode;
	result: ReactNode;
	/** The diagram and the side tables, which take the room that is left. */
	details: ReactNode;
	actions: ReactNode;
	ref?: Ref<LayoutHandle>;
};

export function CalculationLayout(props: Props) {
	return useFormFactor() === "phone" ? <OneColumn {...props} /> : <AroundResult {...props} />;
}

/** The result stays in view while the inputs, beside or above it, and the details scroll by themselves. */
function AroundResult({ inputs, result, details, actions, ref }: Props) {
	const styles = useStyles();
	const beside = useFormFactor() === "landscape";
	const inputsPane = useRef<ScrollView>(null);
	const resultPane = useRef<ScrollView>(null);
	useImperativeHandle(ref, () => ({
		showInputs: () => inputsPane.current?.scrollTo({ y: 0 }),
		showResult: () => resultPane.current?.scrollTo({ y: 0 }),
	}));
	return (
		<View style={[styles.fill, beside && styles.row]}>
			<ScrollView
				{...KEYBOARD_AWARE}
				ref={inputsPane}
				style={beside ? styles.inputsBeside : styles.inputsAbove}
				contentContainerStyle={[styles.cards, beside && styles.left]}
			>
				{inputs}
			</ScrollView>
			<View style={[styles.fill, styles.cards, beside && styles.right]}>
				{/* It scrolls only when cautions or large text leave the details too little. */}
				<ScrollView
					{...KEYBOARD_AWARE}
					tabIndex={0}
					ref={resultPane}
					style={styles.result}
					contentContainerStyle={styles.stack}
				>
					{result}
				</ScrollView>
				<View style={styles.details}>{details}</View>
				<View style={styles.actions}>{actions}</View>
			</View>
		</View>
	);
}

function OneColumn({ inputs, result, details, actions, ref }: Props) {
	const styles = useStyles();
	const page = useRef<ScrollView>(null);
	const resultView = useRef<View>(null);
	useImperativeHandle(ref, () => ({
		showInputs: () => page.current?.scrollTo({ y: 0 }),
		showResult: () => resultView.current?.measure((_x, y) => page.current?.scrollTo({ y: y - GAP.close })),
	}));
	return (
		<View style={styles.fill}>
			<ScrollView {...KEYBOARD_AWARE} ref={page} contentContainerStyle={styles.cards}>
				{inputs}
				<View ref={resultView} collapsable={false} style={styles.stack}>
					{result}
				</View>
				{details}
			</ScrollView>
			<View style={[styles.actions, styles.cards, styles.ruled]}>{actions}</View>
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	stack: { gap: GAP.close },
	cards: { gap: GAP.close, paddingHorizontal: GAP.wide, paddingVertical: GAP.close },
	inputsBeside: { flexGrow: 0, flexShrink: 0, width: WIDTH.inputs + GAP.wide },
	inputsAbove: { flexGrow: 0, flexShrink: 0, maxHeight: "42%", borderBottomWidth: 1, borderColor: palette.line },
	left: { paddingRight: GAP.tight },
	right: { paddingLeft: GAP.tight },
	result: { flexGrow: 0, flexShrink: 1 },
	details: { flexGrow: 1, flexBasis: 140 },
	actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: GAP.close },
	ruled: { borderTopWidth: 1, borderColor: palette.line },
}));
