import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle, View } from "react-native";

import { KEYBOARD_AWARE } from "./Page";

export type PaneHandle = { scrollTo: (y: number) => void };

export type PaneProps = {
	/** It must give the pane its size: what is inside never does. */
	style: StyleProp<ViewStyle>;
	contentStyle?: StyleProp<ViewStyle>;
	ref?: Ref<PaneHandle>;
	children: ReactNode;
};

/** A part of a screen that scrolls by itself. Its content is at least as high as it is. */
export function Pane({ style, contentStyle, ref, children }: PaneProps) {
	const scroller = useRef<ScrollView>(null);
	useImperativeHandle(ref, () => ({ scrollTo: (y) => scroller.current?.scrollTo({ y }) }), []);
	return (
		<View style={style}>
			<ScrollView
				{...KEYBOARD_AWARE}
				nestedScrollEnabled
				tabIndex={0}
				ref={scroller}
				style={StyleSheet.absoluteFill}
				contentContainerStyle={[styles.content, contentStyle]}
			>
				{children}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
