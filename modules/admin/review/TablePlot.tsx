import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Svg, Text as SvgText, type TextAnchor } from "react-native-svg";

import { IconButton } from "@/components/Button";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { LETTERING } from "@/constants/lettering";
import type { ReviewedTable } from "@/contract/review";
import { countPlots, PLOT_SIZE, plotTable, type TablePlot as Plot } from "@/formats/table-plot";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

type Props = {
	table: ReviewedTable;
	suspects: string[];
	/** If it is a cell's place, the plot with that cell comes first. */
	focus: string;
};

export function TablePlot({ table, suspects, focus }: Props) {
	const palette = usePalette();
	const count = countPlots(table);
	const [page, setPage] = useState(() => pageWith(table, focus));
	const plot = plotTable(table, page, suspects);
	const labels = (list: Plot["xTicks"], anchor: TextAnchor) =>
		list.map(({ x, y, text: words }, at) => (
			<SvgText
				key={at}
				x={x}
				y={y}
				textAnchor={anchor}
				fill={palette.muted}
				fontSize={12}
				fontFamily={LETTERING.small.fontFamily}
			>
				{words}
			</SvgText>
		));
	return (
		<View>
			<Row>
				<Text look="small" tone="muted" style={styles.title}>
					{plot.title}
				</Text>
				{count > 1 && (
					<>
						<IconButton
							icon="chevron-back"
							label={text.review.earlierPlot}
							onPress={() => setPage((page + count - 1) % count)}
						/>
						<IconButton
							icon="chevron-forward"
							label={text.review.laterPlot}
							onPress={() => setPage((page + 1) % count)}
						/>
					</>
				)}
			</Row>
			<View role="img" aria-label={text.review.plot(table.place)} style={styles.plot}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${PLOT_SIZE.width} ${PLOT_SIZE.height}`}>
					<G fill="none">
						{plot.curves.map(({ path }, at) => (
							<Path key={at} d={path} stroke={palette.accent} />
						))}
						{plot.suspects.map(({ x, y }, at) => (
							<Circle key={at} testID="suspect" cx={x} cy={y} r={7} stroke={palette.danger} strokeWidth={2} />
						))}
					</G>
					{labels(
						plot.curves.map(({ label }) => label),
						"start",
					)}
					{labels(plot.xTicks, "middle")}
					{labels(plot.yTicks, "end")}
				</Svg>
			</View>
		</View>
	);
}

function pageWith(table: ReviewedTable, place: string) {
	const pages = place === table.place ? [] : Array.from({ length: countPlots(table) }, (_, page) => page);
	return pages.find((page) => plotTable(table, page, [place]).suspects.length > 0) ?? 0;
}

const styles = StyleSheet.create({
	title: { flex: 1 },
	plot: { aspectRatio: PLOT_SIZE.width / PLOT_SIZE.height },
});
