import { StyleSheet } from "react-native-web";

import type { BoxProps, SpanProps } from "./elements";

// The library's View and Text get ready for touches, measuring and a hundred attributes each time they are drawn.
// A keystroke redraws dozens that need none of it, so these go straight to the page, with the library's styles.

export function Box({ style, testID, role, accessible: _, ...props }: BoxProps) {
	const [className, inline] = StyleSheet([styles.box$raw, style]);
	const Tag = role === "form" ? "form" : "div";
	return <Tag {...props} role={role} data-testid={testID} className={className} style={inline} />;
}

export function Span({ style, testID, numberOfLines: lines, ...props }: SpanProps) {
	const { selectable: _, allowFontScaling: __, maxFontSizeMultiplier: ___, ...attributes } = props;
	const cut = lines === 1 ? styles.oneLine : lines && [styles.someLines, { WebkitLineClamp: lines }];
	const [className, inline] = StyleSheet([styles.span$raw, cut, style]);
	return <span {...attributes} data-testid={testID} className={className} style={inline} />;
}

const reset = { position: "relative", boxSizing: "border-box", border: "0 solid black" };

// A name that ends in $raw becomes one class, which every other style overrides.
const styles = StyleSheet.create({
	box$raw: {
		...reset,
		display: "flex",
		flexDirection: "column",
		flexShrink: 0,
		alignContent: "flex-start",
		minWidth: 0,
		minHeight: 0,
		zIndex: 0,
	},
	span$raw: { ...reset, textAlign: "start", whiteSpace: "pre-wrap", wordWrap: "break-word" },
	oneLine: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" },
	someLines: { display: "-webkit-box", maxWidth: "100%", overflow: "clip", WebkitBoxOrient: "vertical" },
});
