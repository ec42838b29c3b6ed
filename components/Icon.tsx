import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import type { Tone } from "@/constants/palettes";

import { useTones } from "./Text";
import { Span } from "./elements";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the words beside it, or its button's label, carry the meaning. `AppRoot` loads its font. */
export function Icon({ name, size = 20, tone = "text" }: { name: IconName; size?: number; tone?: Tone }) {
	return (
		<Span aria-hidden allowFontScaling={false} style={[styles.glyph, useTones()[tone], { fontSize: size }]}>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</Span>
	);
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" } });
