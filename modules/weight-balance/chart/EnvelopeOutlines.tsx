import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import Svg, { Text as SvgText } from "react-native-svg";

import { FONT } from "@/constants/lettering";
import type { ChartPoint } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { EnvelopeOutline } from "@/engine";
import { usePalette } from "@/hooks/usePalette";
import type { Size } from "@/hooks/useSize";
import { text } from "@/i18n";

import { STROKES } from "./marks";
import { MARGIN, type Scale } from "./scale";

const words = text.weightBalance.chart;

/** The library draws its plot this far below its own top, and this much higher than its axis. */
const HEADROOM = 10;
const LINE_LIFT = 1;

/**
 * The library spaces a series along a line. An item's spacing is the signed distance to the next, so an outline
 * can turn back, and a first item that is not drawn carries it from the axis to where it starts.
 */
function seriesThrough(points: ChartPoint[], scale: Scale) {
	const xs = [MARGIN.left, ...points.map((point) => scale.place(point).x)];
	const weights = [scale.weightAxis.least, ...points.map(({ weightKg }) => scale.thousands(weightKg))];
	const data = xs.map((x, at) => ({ value: weights[at], spacing: (xs[at + 1] ?? x) - x }));
	return { data, startIndex: 1, endIndex: points.length };
}

type Props = { outlines: EnvelopeOutline[]; scale: Scale; size: Size; unit: MassUnit };

/** The axes and each phase's envelope. */
export function EnvelopeOutlines({ outlines, scale, size, unit }: Props) {
	const palette = usePalette();
	const { macAxis, weightAxis } = scale;
	const spacing = scale.width / (macAxis.ticks.length - 1);
	const lettering = { color: palette.muted, fontFamily: FONT.regular, fontSize: 11 };
	const caption = { fill: palette.muted, fontFamily: FONT.semibold, fontSize: 11 };

	// The first series is not drawn: it gives the vertical lines, and the width without which the others are clipped.
	const ticks = macAxis.ticks.map(() => ({ value: weightAxis.least }));
	const dataSet = [
		{ data: ticks, color: "transparent" },
		...outlines.map(({ phase, points }) => ({
			...seriesThrough(points, scale),
			color: palette[STROKES[phase].colour],
			thickness: STROKES[phase].width,
			strokeDashArray: STROKES[phase].dashes,
		})),
	];

	return (
		<View aria-hidden testID="envelope-outlines" style={styles.layer}>
			<Svg {...size}>
				<SvgText {...caption} x={0} y={10}>
					{words.weightAxis[unit]}
				</SvgText>
				<SvgText {...caption} x={MARGIN.left + scale.width / 2} y={size.height - 2} textAnchor="middle">
					{words.macAxis}
				</SvgText>
				{/* The library would cut the first and last of these in half. */}
				{macAxis.ticks.map((tick) => (
					<SvgText
						key={tick}
						{...caption}
						fontFamily={FONT.regular}
						x={scale.xOf(tick)}
						y={MARGIN.top + scale.height + 16}
						textAnchor="middle"
					>
						{tick}
					</SvgText>
				))}
			</Svg>
			<View style={styles.chart}>
				<LineChart
					// The library works its lines out again only for some of its props.
					key={`${size.width}/${size.height}/${unit}`}
					dataSet={dataSet}
					width={scale.width}
					height={scale.height}
					spacing={spacing}
					initialSpacing={0}
					endSpacing={0}
					yAxisOffset={weightAxis.least}
					maxValue={weightAxis.most - weightAxis.least}
					noOfSections={weightAxis.ticks.length - 1}
					yAxisLabelTexts={weightAxis.ticks.map(String)}
					yAxisLabelWidth={MARGIN.left}
					yAxisExtraHeight={HEADROOM}
					yAxisThickness={0}
					yAxisTextStyle={lettering}
					xAxisColor={palette.line}
					rulesType="solid"
					rulesColor={palette.line}
					showVerticalLines
					verticalLinesColor={palette.line}
					verticalLinesThickness={1}
					verticalLinesHeight={scale.height}
					hideDataPoints
					disableScroll
					// It runs its animation's timers even when nothing is animated.
					animationDuration={0}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", inset: 0, pointerEvents: "none" },
	chart: { position: "absolute", left: 0, right: 0, top: MARGIN.top - HEADROOM + LINE_LIFT },
});
