import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Text } from "@/components/Text";
import { FONT } from "@/constants/lettering";
import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { burnPath } from "@/engine";
import { paletteStyles, usePalette } from "@/hooks/usePalette";
import type { Size } from "@/hooks/useSize";
import { text } from "@/i18n";

import { colourOf, marksOf, maximumLines, shapeAt, STROKES } from "./marks";
import { MARGIN, pathThrough, type Scale } from "./scale";

const words = text.weightBalance.chart;

const LABEL_ASCENT = 11;

type Props = { balance: Balance; result: LoadsheetResult; scale: Scale; size: Size; unit: MassUnit };

/** What follows the figures: the maxima in use, the points, and the path of the fuel burn. */
export function Points({ balance, result, scale, size, unit }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	const marks = marksOf(result, scale);
	const burn = pathThrough(burnPath({ file: balance }, result).map(scale.place));
	const burnColour = palette[result.blocks.includes("BURN_CG") ? "danger" : STROKES.burn.colour];
	return (
		<View accessible role="img" aria-label={words.describe(marks.map(({ label }) => label.words))} style={styles.layer}>
			{maximumLines(result, scale, unit).map(({ weight, y, labelX, labelY, words: name, isOver }) => (
				<Maximum key={weight} {...{ name, y, labelX, labelY, scale }} tone={isOver ? "danger" : colourOf(weight)} />
			))}
			<Svg {...size}>
				<Path d={burn} fill="none" stroke={burnColour} strokeWidth={STROKES.burn.width} strokeLinejoin="round" />
				{marks.map(({ phase, x, y, isSound }) => (
					<Path
						key={phase}
						testID={`point-${phase}`}
						d={shapeAt(phase, x, y)}
						fill={palette[isSound ? colourOf(phase) : "danger"]}
						stroke={palette.card}
						strokeLinejoin="round"
					/>
				))}
			</Svg>
			{marks.map(({ phase, isSound, label }) => (
				<Label
					key={phase}
					name={label.words}
					tone={isSound ? colourOf(phase) : "danger"}
					anchor={label.anchor}
					inset={Math.round(label.anchor === "start" ? label.x : size.width - label.x)}
					baseline={Math.round(label.y)}
				/>
			))}
		</View>
	);
}

type MaximumProps = { name: string; y: number; labelX: number; labelY: number; scale: Scale; tone: Tone };

function Maximum({ name, y, labelX, labelY, scale, tone }: MaximumProps) {
	const styles = useStyles();
	const place = { left: labelX, top: labelY - LABEL_ASCENT };
	return (
		<>
			<View style={[styles.rule, { top: y - 0.5, width: scale.width, backgroundColor: usePalette()[tone] }]} />
			<Text tone={tone} allowFontScaling={false} style={[styles.label, styles.maximum, place]}>
				{name}
			</Text>
		</>
	);
}

type LabelProps = { name: string; tone: Tone; anchor: "start" | "end"; inset: number; baseline: number };

/** It takes whole points, so that one that has hardly moved is not rendered again. */
function Label({ name, tone, anchor, inset, baseline }: LabelProps) {
	const top = baseline - LABEL_ASCENT;
	const place = anchor === "start" ? { left: inset, top } : { right: inset, top };
	return (
		<Text tone={tone} allowFontScaling={false} style={[useStyles().label, place]}>
			{name}
		</Text>
	);
}

const useStyles = paletteStyles((palette) => ({
	layer: { position: "absolute", inset: 0 },
	rule: { position: "absolute", left: MARGIN.left, height: 1, opacity: 0.55 },
	maximum: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 13 },
	label: {
		position: "absolute",
		marginHorizontal: -GAP.hair,
		paddingHorizontal: GAP.hair,
		borderRadius: CORNER.mark,
		// A limit that runs under it still shows.
		backgroundColor: `${palette.card}cc`,
		fontFamily: FONT.heavy,
		fontSize: 12,
		lineHeight: 14,
	},
}));
