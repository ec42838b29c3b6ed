import type { ComponentType } from "react";
import { Pressable, type PressableProps, Text, type TextProps, View, type ViewProps } from "react-native";

type Common = "children" | "style" | "testID" | "role" | "aria-label" | "aria-hidden";

type Value = `aria-value${"now" | "min" | "max" | "text"}`;

export type BoxProps = Pick<ViewProps, Common | Value | "accessible" | "aria-disabled" | "tabIndex"> & {
	"aria-level"?: number;
};

export type SpanProps = Pick<
	TextProps,
	Common | "numberOfLines" | "selectable" | "allowFontScaling" | "maxFontSizeMultiplier"
> & { "aria-level"?: number };

type States = "disabled" | "aria-busy" | "aria-checked" | "aria-expanded" | "aria-selected" | "aria-valuetext";

export type TappableProps = Pick<ViewProps, Common> & Pick<PressableProps, States> & { onPress?: () => void };

/** A view that only holds others: it takes no touch, and is not measured. */
export const Box: ComponentType<BoxProps> = View;

/** What `Text` is drawn with. */
export const Span: ComponentType<SpanProps> = Text;

/** What `Touchable` is drawn with. It fades while it is pressed. */
export function Tappable({ style, ...props }: TappableProps) {
	return <Pressable {...props} style={({ pressed }) => [style, pressed && PRESSED]} />;
}

const PRESSED = { opacity: 0.6 };
