import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type EnvelopeOutline, envelopeOutlines } from "@/engine";
import { usePalette } from "@/hooks/usePalette";
import { type Size, useSize } from "@/hooks/useSize";
import { text } from "@/i18n";

import { EnvelopeOutlines } from "./EnvelopeOutlines";
import { Points } from "./Points";
import { STROKES } from "./marks";
import { scaleFor } from "./scale";

const words = text.weightBalance.chart;

/** The least, with its title and key. */
export const CHART_HEIGHT = 434;

type Props = { balance: Balance; result: LoadsheetResult | null; unit: MassUnit };

export function EnvelopeChart({ balance, result, unit }: Props) {
	const { size, gauge } = useSize("envelope-chart");
	const outlines = envelopeOutlines({ file: balance });
	return (
		<Card title={words.title} style={styles.card}>
			<View style={styles.plot}>
				{gauge}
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
	// With a basis, a browser need not lay the drawing out once to measure it and again to stretch it.
	card: { flexGrow: 1, flexBasis: 0, minHeight: CHART_HEIGHT, gap: GAP.tight },
	plot: { flexGrow: 1, flexBasis: 0, overflow: "hidden" },
	key: { rowGap: 0, justifyContent: "center" },
});
