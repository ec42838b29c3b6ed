// Their props are new whenever they are drawn, so React Compiler's cache would only cost.
"use no memo";

import type { SyntheticEvent } from "react";
import { StyleSheet } from "react-native-web";

import type { BoxProps, SpanProps, TappableProps } from "./elements";

// The library's View, Text and Pressable get ready for touches, measuring and a hundred attributes each time they are drawn.
// A keystroke redraws dozens that need none of it, so these go straight to the page, with the library's styles.

const stay = (event: SyntheticEvent) => event.preventDefault();

export function Box({ style, testID, role, accessible: _, ...props }: BoxProps) {
	const [className, inline] = resolve([styles.box$raw, style]);
	// On each keystroke a browser's autofill reads the field's whole form, and all fields outside any are one form to it.
	if (role === "form") return <form {...props} onSubmit={stay} className={className} style={inline} />;
	return <div {...props} role={role} data-testid={testID} className={className} style={inline} />;
}

export function Span({ style, testID, numberOfLines: lines, ...props }: SpanProps) {
	const { selectable: _, allowFontScaling: __, maxFontSizeMultiplier: ___, ...attributes } = props;
	const cut = lines === 1 ? styles.oneLine : lines && [styles.someLines, { WebkitLineClamp: lines }];
	const [className, inline] = resolve([styles.span$raw, cut, style]);
	return <span {...attributes} data-testid={testID} className={className} style={inline} />;
}

/** The page's own style sheet fades it while it is pressed. */
export function Tappable({ style, testID, disabled, onPress, ...props }: TappableProps) {
	const [className, inline] = resolve([styles.box$raw, styles.button$raw, style]);
	const attributes = { ...props, className, style: inline, disabled: !!disabled, "data-testid": testID };
	return <button type="button" {...attributes} onClick={() => onPress?.()} />;
}

type Merged = { classes?: ReturnType<typeof StyleSheet>; next: WeakMap<object, Merged> };

const UNSTYLED: Merged = { next: new WeakMap() };

function mergedWith(before: Merged, style: unknown): Merged {
	if (!style) return before;
	if (Array.isArray(style)) return style.reduce(mergedWith, before);
	const merged = before.next.get(style) ?? { next: new WeakMap() };
	before.next.set(style, merged);
	return merged;
}

/** The library merges a list of styles anew each time. Most lists have been met before. */
const resolve = (list: unknown[]) => (mergedWith(UNSTYLED, list).classes ??= StyleSheet(list));

const reset = { boxSizing: "border-box", border: "0 solid black" };

// A name that ends in $raw becomes one class, which every other style overrides.
const styles = StyleSheet.create({
	box$raw: {
		...reset,
		position: "relative",
		display: "flex",
		flexDirection: "column",
		flexShrink: 0,
		alignContent: "flex-start",
		minWidth: 0,
		minHeight: 0,
		zIndex: 0,
	},
	button$raw: {
		margin: 0,
		padding: 0,
		alignItems: "stretch",
		backgroundColor: "transparent",
		cursor: "pointer",
		touchAction: "manipulation",
	},
	span$raw: { ...reset, textAlign: "start", whiteSpace: "pre-wrap", wordWrap: "break-word" },
	oneLine: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" },
	someLines: { display: "-webkit-box", maxWidth: "100%", overflow: "clip", WebkitBoxOrient: "vertical" },
});
