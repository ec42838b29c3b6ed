import { StyleSheet, View, type ViewProps } from "react-native";

import { Text } from "@/components/Text";
import { CORNER } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

import type { Place } from "./labels";

type Props = ViewProps & { words: string; tone: Tone; kind?: "bare" | "outlined" | "filled" };

/** Words on a ground of their own, so that no taxiway runs through them. */
export function Plate({ words, tone, kind = "bare", style, ...props }: Props) {
	const palette = usePalette();
	const ground = tone === "danger" ? "dangerSoft" : "card";
	const colours = { backgroundColor: palette[kind === "filled" ? tone : ground], borderColor: palette[tone] };
	return (
		<View {...props} style={[styles.plate, kind !== "bare" && styles.framed, colours, style]}>
			<Text
				look="smallStrong"
				tone={kind === "filled" ? "onAccent" : tone}
				allowFontScaling={false}
				style={styles.words}
			>
				{words}
			</Text>
		</View>
	);
}

/** A plate in its place on the drawing. */
export function PlacedPlate({ left, top, width, height, ...props }: Props & Place) {
	return <Plate {...props} style={{ position: "absolute", left, top, width, height }} />;
}

const styles = StyleSheet.create({
	plate: { justifyContent: "center", borderRadius: CORNER.mark },
	framed: { borderWidth: 1, borderRadius: 2 * CORNER.mark },
	words: { textAlign: "center" },
});
