import type { ComponentType } from "react";
import { Text, type TextProps, View, type ViewProps } from "react-native";

type Common = "children" | "style" | "testID" | "role" | "aria-label" | "aria-hidden";

export type BoxProps = Pick<ViewProps, Common | "accessible" | "aria-valuenow"> & { "aria-level"?: number };

export type SpanProps = Pick<
	TextProps,
	Common | "numberOfLines" | "selectable" | "allowFontScaling" | "maxFontSizeMultiplier"
> & { "aria-level"?: number };

/** A view that only holds others: it takes no touch, and is not measured. */
export const Box: ComponentType<BoxProps> = View;

/** What `Text` is drawn with. */
export const Span: ComponentType<SpanProps> = Text;
