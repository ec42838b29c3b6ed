import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { Box } from "@/components/elements";
import { FONT } from "@/constants/lettering";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import { burnPath } from "@/engine";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { marksOf, STROKES } from "./marks";
import { pathThrough, type Scale, type Size } from "./scale";

const words = text.weightBalance.chart;

type Props = { balance: Balance; result: LoadsheetResult; scale: Scale; size: Size };

/** The three points, and the path of the fuel burn. */
export function Points({ balance, result, scale, size }: Props) {
	const palette = usePalette();
	const marks = marksOf(result, scale);
	const burn = pathThrough(burnPath({ file: balance }, result).map(scale.place));
	const burnColour = palette[result.blocks.includes("BURN_CG") ? "danger" : STROKES.burn.colour];
	return (
		<Box accessible role="img" aria-label={words.describe(marks.map(({ label }) => label.words))} style={styles.layer}>
			<Svg {...size}>
				<Path d={burn} fill="none" stroke={burnColour} strokeWidth={STROKES.burn.width} strokeLinejoin="round" />
				{marks.map(({ phase, x, y, inside, label }) => (
					<G key={phase} transform={`translate(${x} ${y})`}>
						<Point {...label} x={Math.round(label.x - x)} y={Math.round(label.y - y)} phase={phase} inside={inside} />
					</G>
				))}
			</Svg>
		</Box>
	);
}

type Mark = ReturnType<typeof marksOf>[number];

/** A point at the origin with its label beside it, so that one that only moves is not drawn again. */
const Point = memo(function Point({ phase, inside, ...label }: Pick<Mark, "phase" | "inside"> & Mark["label"]) {
	const palette = usePalette();
	const lettering = { x: label.x, y: label.y, textAnchor: label.anchor, fontFamily: FONT.heavy, fontSize: 12 };
	return (
		<>
			<SvgText {...lettering} stroke={palette.card} strokeWidth={4} strokeLinejoin="round">
				{label.words}
			</SvgText>
			<SvgText {...lettering} fill={inside ? palette.text : palette.danger}>
				{label.words}
			</SvgText>
			<Circle
				testID={`point-${phase}`}
				r={6}
				fill={inside ? palette.good : palette.danger}
				stroke={palette.card}
				strokeWidth={1.5}
			/>
		</>
	);
});

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0 } });
