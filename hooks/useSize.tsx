import { useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

export type Size = { width: number; height: number };

/**
 * The size of the box that `gauge` is put in, as its first child. It is absent until that has been laid out.
 * A view that measured itself would be set up anew whenever the drawing in it changed.
 */
export function useSize(testID: string) {
	const [size, setSize] = useState<Size>();
	function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
		// In a browser, a tab that is out of view has no size.
		if (layout.width > 0) setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
	}
	const gauge = <View testID={testID} onLayout={measure} style={StyleSheet.absoluteFill} />;
	return { size, gauge };
}
