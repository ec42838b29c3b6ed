import { type CSSProperties, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { PaneProps } from "./Pane";
import { Box } from "./elements";

/**
 * The library's scroll view is a flex box, which a browser lays out twice over, with all that it holds.
 * This one is a block of a settled size, so a change inside it is laid out once.
 */
const SCROLLER: CSSProperties = {
	position: "absolute",
	inset: 0,
	overflow: "hidden auto",
	contain: "strict",
	willChange: "scroll-position",
};

export function Pane({ style, contentStyle, ref, children }: PaneProps) {
	const scroller = useRef<HTMLDivElement>(null);
	useImperativeHandle(ref, () => ({ scrollTo: (top) => scroller.current?.scrollTo({ top, behavior: "smooth" }) }), []);
	return (
		<Box style={style}>
			<div ref={scroller} tabIndex={0} style={SCROLLER}>
				<Box style={[styles.content, contentStyle]}>{children}</Box>
			</div>
		</Box>
	);
}

const styles = StyleSheet.create({ content: { minHeight: "100%" } });
