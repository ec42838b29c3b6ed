import { StyleSheet, View } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import type { Signal } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";

/** A word of status, such as "New" or "Expired". */
export function Badge({ label, signal }: { label: string; signal?: Signal }) {
	const palette = usePalette();
	return (
		<View style={[styles.badge, { backgroundColor: signal ? palette[`${signal}Soft`] : palette.track }]}>
			<Text look="smallStrong" tone={signal}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { paddingHorizontal: GAP.close, paddingVertical: GAP.hair, borderRadius: CORNER.pill },
});
