import { memo } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Text } from "@/components/Text";
import { FONT } from "@/constants/lettering";
import { CORNER, GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import { burnPath } from "@/engine";
import { paletteStyles, usePalette } from "@/hooks/usePalette";
import type { Size } from "@/hooks/useSize";
import { text } from "@/i18n";

import { marksOf, STROKES } from "./marks";
import { pathThrough, type Scale } from "./scale";

const words = text.weightBalance.chart;

const POINT = 13;
const LABEL_ASCENT = 11;

type Props = { balance: Balance; result: LoadsheetResult; scale: Scale; size: Size };

/** The three points, and the path of the fuel burn. */
export function Points({ balance, result, scale, size }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	const marks = marksOf(result, scale);
	const burn = pathThrough(burnPath({ file: balance }, result).map(scale.place));
	const burnColour = palette[result.blocks.includes("BURN_CG") ? "danger" : STROKES.burn.colour];
	return (
		<View accessible role="img" aria-label={words.describe(marks.map(({ label }) => label.words))} style={styles.layer}>
			<Svg {...size}>
				<Path d={burn} fill="none" stroke={burnColour} strokeWidth={STROKES.burn.width} strokeLinejoin="round" />
			</Svg>
			{marks.map(({ phase, inside, label }) => (
				<Label
					key={phase}
					name={label.words}
					inside={inside}
					anchor={label.anchor}
					inset={Math.round(label.anchor === "start" ? label.x : size.width - label.x)}
					baseline={Math.round(label.y)}
				/>
			))}
			{marks.map(({ phase, x, y, inside }) => (
				<View
					key={phase}
					testID={`point-${phase}`}
					style={[styles.point, !inside && styles.outside, { transform: [{ translateX: x }, { translateY: y }] }]}
				/>
			))}
		</View>
	);
}

type LabelProps = { name: string; inside: boolean; anchor: "start" | "end"; inset: number; baseline: number };

/** It takes whole points, so that one that has hardly moved is not drawn again. */
const Label = memo(function Label({ name, inside, anchor, inset, baseline }: LabelProps) {
	const place = { [anchor === "start" ? "left" : "right"]: inset, top: baseline - LABEL_ASCENT };
	return (
		<Text tone={inside ? "text" : "danger"} allowFontScaling={false} style={[useStyles().label, place]}>
			{name}
		</Text>
	);
});

const useStyles = paletteStyles((palette) => ({
	layer: { position: "absolute", inset: 0 },
	label: {
		position: "absolute",
		marginHorizontal: -GAP.hair,
		paddingHorizontal: GAP.hair,
		borderRadius: CORNER.mark,
		// A limit that runs under it still shows.
		backgroundColor: `${palette.card}b3`,
		fontFamily: FONT.heavy,
		fontSize: 12,
		lineHeight: 14,
	},
	point: {
		position: "absolute",
		top: -POINT / 2,
		left: -POINT / 2,
		width: POINT,
		height: POINT,
		borderRadius: CORNER.pill,
		borderWidth: 1,
		borderColor: palette.card,
		backgroundColor: palette.good,
	},
	outside: { backgroundColor: palette.danger },
}));
