import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP } from "@/constants/metrics";

type ColumnProps = ViewProps & {
	gap?: keyof typeof GAP;
	/** Takes the room that is left in its parent. */
	grow?: boolean;
};

export function Column({ gap = "close", grow, style, ...props }: ColumnProps) {
	return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

type RowProps = ColumnProps & { align?: keyof typeof aligns; wrap?: boolean; spread?: boolean };

export function Row({ gap = "close", align = "centre", grow, wrap, spread, style, ...props }: RowProps) {
	const shape = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
	return <View {...props} style={[styles.row, gaps[gap], aligns[align], shape, style]} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	grow: { flex: 1, minWidth: 0 },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
});

const gaps = StyleSheet.create({
	hair: { gap: GAP.hair },
	tight: { gap: GAP.tight },
	close: { gap: GAP.close },
	normal: { gap: GAP.normal },
	wide: { gap: GAP.wide },
	section: { gap: GAP.section },
});

const aligns = StyleSheet.create({
	top: { alignItems: "flex-start" },
	centre: { alignItems: "center" },
	baseline: { alignItems: "baseline" },
	bottom: { alignItems: "flex-end" },
	stretch: { alignItems: "stretch" },
});
