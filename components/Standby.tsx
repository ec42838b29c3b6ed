import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & {
	/** Nothing in it takes the focus. A browser can then clip it away, and need not restyle all that it holds. */
	readOnly?: boolean;
};

/** Takes its children out of sight and out of reach, while they keep their room. */
export function Veil({ hides, readOnly, style, children }: Props & { hides: boolean }) {
	return (
		<View
			aria-hidden={hides}
			style={[style, readOnly && styles.readOnly, hides && styles[readOnly ? "clipped" : "unseen"]]}
		>
			{children}
		</View>
	);
}

/**
 * For a part that comes and goes as a field is typed. When it goes, it is veiled as it last stood: nothing around
 * it moves, and bringing it back with new figures costs far less than building it anew.
 */
export function Standby({ children, ...props }: Props) {
	const [last, setLast] = useState<ReactNode>();
	if (children && children !== last) setLast(children);
	return (
		<Veil {...props} hides={!children}>
			{children || last}
		</Veil>
	);
}

const CLEAR = { opacity: 0, pointerEvents: "none" } as const;

const styles = StyleSheet.create({
	unseen: Platform.select<object>({ web: { visibility: "hidden" }, default: CLEAR }),
	clipped: Platform.select<object>({ web: { clipPath: "inset(50%)" }, default: CLEAR }),
	readOnly: Platform.select<object>({ web: { userSelect: "none" }, default: {} }),
});
