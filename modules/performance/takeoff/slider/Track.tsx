import { View } from "react-native";

import { Text } from "@/components/Text";
import { CORNER, GAP, TOUCH_TARGET } from "@/constants/metrics";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { shareOf, type V1Range } from "./v1-range";
import { clamp } from "../../diagram/viewport";

export const THUMB = { width: TOUCH_TARGET + GAP.tight, height: 30 };
export const TRACK_HEIGHT = 50;

const RAIL_Y = TRACK_HEIGHT - THUMB.height / 2 - GAP.hair;
const BALANCED_WIDTH = 96;

type Props = { range: V1Range; width: number; valid: boolean };

/** The rail, thick and green where V1 is valid, with the balanced V1 above it and the thumb on it. */
export function Track({ range, width, valid }: Props) {
	const styles = useStyles();
	const xAt = (speed: number) => THUMB.width / 2 + shareOf(speed, range) * (width - THUMB.width);
	// Each knot owns half a step to either side, so that a band of one knot can be seen.
	const [bandLeft, bandRight] = [xAt(range.validMin - 0.5), xAt(range.validMax + 0.5)];
	const balancedX = xAt(range.balanced);
	return (
		<>
			<View style={styles.rail} />
			<View testID="v1-band" style={[styles.band, { left: bandLeft, width: bandRight - bandLeft }]} />
			<View testID="v1-balanced" style={[styles.tick, { left: balancedX - 1 }]} />
			<Text
				look="small"
				tone="muted"
				allowFontScaling={false}
				style={[styles.balanced, { left: clamp(balancedX - BALANCED_WIDTH / 2, 0, width - BALANCED_WIDTH) }]}
			>
				{text.diagram.slider.balanced(range.balanced)}
			</Text>
			<View
				testID="v1-thumb"
				style={[styles.thumb, !valid && styles.invalid, { left: xAt(range.v1) - THUMB.width / 2 }]}
			>
				<Text look="strong" tone="onAccent" allowFontScaling={false}>
					{range.v1}
				</Text>
			</View>
		</>
	);
}

const onRail = (height: number) =>
	({ position: "absolute", top: RAIL_Y - height / 2, height, borderRadius: CORNER.pill }) as const;

const useStyles = paletteStyles((palette) => ({
	rail: { ...onRail(3), left: THUMB.width / 2, right: THUMB.width / 2, backgroundColor: palette.danger },
	band: { ...onRail(10), backgroundColor: palette.good },
	tick: { ...onRail(THUMB.height - GAP.tight), width: 2, backgroundColor: palette.text },
	balanced: { position: "absolute", width: BALANCED_WIDTH, textAlign: "center" },
	thumb: {
		...onRail(THUMB.height),
		width: THUMB.width,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 2,
		borderColor: palette.card,
		backgroundColor: palette.accent,
	},
	invalid: { backgroundColor: palette.danger },
}));
