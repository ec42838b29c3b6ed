import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

/**
 * Takes the gestures for the drawing that it lies over. Were it to hold the drawing, each new result would set
 * them up afresh. A drag up or down still scrolls the page.
 */
export function TouchLayer({ gesture }: Pick<ComponentProps<typeof GestureDetector>, "gesture">) {
	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false} style={StyleSheet.absoluteFill} />
		</GestureDetector>
	);
}
