import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type EnvelopeOutline, envelopeOutlines } from "@/engine";
import { usePalette } from "@/hooks/usePalette";
import { type Size, useSize } from "@/hooks/useSize";
import { text } from "@/i18n";

import { PHASES } from "../sheet/ledger";

import { EnvelopeOutlines } from "./EnvelopeOutlines";
import { Points } from "./Points";
import { type Envelope, outlineOf, shapeAt, STROKES } from "./marks";
import { pathThrough, type Scale, scaleFor } from "./scale";

const words = text.weightBalance.chart;

/** With its title and key. It takes the least only where it must share a screen that does not scroll. */
export const CHART_HEIGHT = { least: 340, usual: 434 };

type Choice = { front: Envelope; onChoose: (envelope: Envelope) => void };
type Props = Choice & { balance: Balance; result: LoadsheetResult | null; unit: MassUnit };

/** The envelope in `front` is filled and drawn bold. */
export function EnvelopeChart({ balance, result, unit, front, onChoose }: Props) {
	const { size, gauge } = useSize("envelope-chart");
	const outlines = envelopeOutlines({ file: balance });
	return (
		<Card title={words.title} style={styles.card}>
			<View style={styles.plot}>
				{gauge}
				{size && <Plot {...{ balance, result, unit, outlines, size, front }} />}
			</View>
			<Key hasInFlight={!!balance.envelope.inFlight} front={front} onChoose={onChoose} />
		</Card>
	);
}

type PlotProps = Omit<Props, "onChoose"> & { outlines: EnvelopeOutline[]; size: Size };

/** Typing renders only the top layer again. */
function Plot({ balance, result, unit, outlines, size, front }: PlotProps) {
	const scale = scaleFor(outlines, size, unit);
	return (
		<>
			<EnvelopeOutlines outlines={outlines} scale={scale} size={size} unit={unit} />
			<Front outlines={outlines} scale={scale} size={size} front={front} />
			{result && <Points balance={balance} result={result} scale={scale} size={size} unit={unit} />}
		</>
	);
}

function Front({ outlines, scale, size, front }: Pick<PlotProps, "outlines" | "size" | "front"> & { scale: Scale }) {
	const colour = usePalette()[STROKES[front].colour];
	return (
		<Svg aria-hidden {...size} style={styles.layer}>
			<Path
				testID={`front-${front}`}
				d={pathThrough(outlineOf(outlines, front).map(scale.place))}
				fill={colour}
				fillOpacity={0.09}
				stroke={colour}
				strokeWidth={3}
				strokeLinejoin="round"
			/>
		</Svg>
	);
}

function Key({ hasInFlight, front, onChoose }: Choice & { hasInFlight: boolean }) {
	const envelopes: Envelope[] = hasInFlight ? [...PHASES, "inFlight"] : [...PHASES];
	return (
		<Row wrap style={styles.key}>
			<Row wrap role="radiogroup" aria-label={words.envelopes} style={styles.choices}>
				{envelopes.map((envelope) => (
					<Touchable
						key={envelope}
						role="radio"
						aria-checked={envelope === front}
						onPress={() => onChoose(envelope)}
						style={styles.choice}
					>
						<KeyEntry line={envelope} isFront={envelope === front} />
					</Touchable>
				))}
			</Row>
			<KeyEntry line="burn" />
		</Row>
	);
}

function KeyEntry({ line, isFront }: { line: keyof typeof STROKES; isFront?: boolean }) {
	const { colour, width, dashes } = STROKES[line];
	const ink = usePalette()[colour];
	return (
		<Row gap="tight">
			<Svg aria-hidden width={21} height={12} viewBox="-14 -8 28 16">
				<Line x1={-14} x2={14} stroke={ink} strokeWidth={width * 1.3} strokeDasharray={dashes} />
				{line !== "burn" && line !== "inFlight" && <Path d={shapeAt(line, 0, 0)} fill={ink} />}
			</Svg>
			<Text look={isFront ? "smallStrong" : "small"} tone={isFront ? colour : "muted"} maxFontSizeMultiplier={1.1}>
				{words.key[line]}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	card: { flex: 1, gap: GAP.tight, paddingBottom: 0 },
	plot: { flex: 1, overflow: "hidden" },
	layer: { position: "absolute" },
	key: { rowGap: 0, justifyContent: "center", marginTop: -GAP.close },
	choices: { rowGap: 0, flexShrink: 1, justifyContent: "center" },
	choice: { justifyContent: "center" },
});
