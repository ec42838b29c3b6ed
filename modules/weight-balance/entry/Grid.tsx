import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";

/** Cells of equal width, in rows of at most `columns`. */
export function Grid({ columns, children }: { columns: number; children: ReactElement[] }) {
	const perRow = Math.ceil(children.length / Math.ceil(children.length / columns));
	const width = { width: `${Math.floor(10_000 / perRow) / 100}%` } as const;
	return (
		<View style={styles.grid}>
			{children.map((cell) => (
				<View key={cell.key} style={[styles.cell, width]}>
					{cell}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: GAP.close, marginHorizontal: -GAP.hair },
	cell: { paddingHorizontal: GAP.hair },
});
