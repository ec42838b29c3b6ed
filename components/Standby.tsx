import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Box, type BoxProps } from "./elements";

const IS_WEB = Platform.OS === "web";

/** Takes its children out of sight and out of reach, while they keep their room. */
export function Veil({ hides, style, children }: BoxProps & { hides: boolean }) {
	// In a browser, the style alone hides it from a screen reader too.
	return (
		<Box aria-hidden={IS_WEB ? undefined : hides} style={[style, hides && styles.unseen]}>
			{children}
		</Box>
	);
}

/**
 * For a part that comes and goes as a field is typed. When it goes, it is veiled as it last stood: nothing around
 * it moves, and bringing it back with new figures costs far less than building it anew.
 */
export function Standby({ style, children }: BoxProps) {
	const [last, setLast] = useState<ReactNode>();
	if (children && children !== last) setLast(children);
	return (
		<Veil hides={!children} style={style}>
			{children || last}
		</Veil>
	);
}

const UNSEEN: object = IS_WEB ? { visibility: "hidden" } : { opacity: 0, pointerEvents: "none" };

const styles = StyleSheet.create({ unseen: UNSEEN });
