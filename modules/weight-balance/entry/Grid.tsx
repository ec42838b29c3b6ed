import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/elements";
import { GAP } from "@/constants/metrics";

/** Cells of equal width, in rows of at most `columns`. */
export function Grid({ columns, children }: { columns: number; children: ReactElement[] }) {
	const perRow = Math.ceil(children.length / Math.ceil(children.length / columns));
	const width = { width: `${Math.floor(10_000 / perRow) / 100}%` } as const;
	return (
		<Box style={styles.grid}>
			{children.map((cell) => (
				<Box key={cell.key} style={[styles.cell, width]}>
					{cell}
				</Box>
			))}
		</Box>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: GAP.close, marginHorizontal: -GAP.hair },
	cell: { paddingHorizontal: GAP.hair },
});
