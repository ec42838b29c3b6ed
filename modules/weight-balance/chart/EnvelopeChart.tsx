import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Box } from "@/components/elements";
import { FONT } from "@/constants/lettering";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { burnPath, type EnvelopeOutline, envelopeOutlines } from "@/engine";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { EnvelopeOutlines } from "./EnvelopeOutlines";
import { marksOf, STROKES } from "./marks";
import { pathThrough, type Scale, scaleFor, type Size } from "./scale";

const words = text.weightBalance.chart;

type Props = { balance: Balance; result: LoadsheetResult | null; unit: MassUnit };

export function EnvelopeChart({ balance, result, unit }: Props) {
	const [size, setSize] = useState<Size>();
	const outlines = envelopeOutlines({ file: balance });
	return (
		<Card title={words.title} style={styles.card}>
			<View
				testID="envelope-chart"
				style={styles.plot}
				onLayout={({ nativeEvent: { layout } }) => {
					// A tab that is out of view has no size.
					if (layout.width > 0) setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
				}}
			>
				{size && <Plot {...{ balance, result, unit, outlines, size }} />}
			</View>
			<Key outlines={outlines} />
		</Card>
	);
}

/** Typing redraws only the upper layer. */
function Plot({ balance, result, unit, outlines, size }: Props & { outlines: EnvelopeOutline[]; size: Size }) {
	const scale = scaleFor(outlines, size, unit);
	return (
		<>
			<EnvelopeOutlines outlines={outlines} scale={scale} size={size} unit={unit} />
			{result && <Points balance={balance} result={result} scale={scale} size={size} />}
		</>
	);
}

function Points({
	balance,
	result,
	scale,
	size,
}: {
	balance: Balance;
	result: LoadsheetResult;
	scale: Scale;
	size: Size;
}) {
	const palette = usePalette();
	const marks = marksOf(result, scale);
	const burn = pathThrough(burnPath({ file: balance }, result).map(scale.place));
	const burnColour = palette[result.blocks.includes("BURN_CG") ? "danger" : STROKES.burn.colour];
	return (
		<Box accessible role="img" aria-label={words.describe(marks.map(({ label }) => label.words))} style={styles.layer}>
			<Svg {...size}>
				<Path d={burn} fill="none" stroke={burnColour} strokeWidth={STROKES.burn.width} strokeLinejoin="round" />
				{marks.map(({ phase, x, y, inside, label }) => {
					const lettering = { x: label.x, y: label.y, textAnchor: label.anchor, fontFamily: FONT.heavy, fontSize: 12 };
					return (
						<G key={phase}>
							<SvgText {...lettering} stroke={palette.card} strokeWidth={4} strokeLinejoin="round">
								{label.words}
							</SvgText>
							<SvgText {...lettering} fill={inside ? palette.text : palette.danger}>
								{label.words}
							</SvgText>
							<Circle
								testID={`point-${phase}`}
								cx={x}
								cy={y}
								r={6}
								fill={inside ? palette.good : palette.danger}
								stroke={palette.card}
								strokeWidth={1.5}
							/>
						</G>
					);
				})}
			</Svg>
		</Box>
	);
}

function Key({ outlines }: { outlines: EnvelopeOutline[] }) {
	const palette = usePalette();
	return (
		<Row wrap style={styles.key}>
			{[...outlines.map(({ phase }) => phase), "burn" as const].map((line) => (
				<Row key={line} gap="tight">
					<Svg aria-hidden width={18} height={4}>
						<Line
							x2={18}
							y1={2}
							y2={2}
							stroke={palette[STROKES[line].colour]}
							strokeWidth={STROKES[line].width}
							strokeDasharray={STROKES[line].dashes}
						/>
					</Svg>
					<Text look="small" tone="muted">
						{words.key[line]}
					</Text>
				</Row>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: GAP.tight },
	plot: { flexGrow: 1, minHeight: 370, overflow: "hidden" },
	layer: { position: "absolute", inset: 0 },
	key: { rowGap: 0, justifyContent: "center" },
});
