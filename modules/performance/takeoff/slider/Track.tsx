import { View } from "react-native";

import { Text } from "@/components/Text";
import { LETTERING } from "@/constants/lettering";
import { CORNER, GAP } from "@/constants/metrics";
import { clamp } from "@/engine/numbers";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { shareOf, type V1Range } from "./v1-range";

const words = text.diagram.slider;

const THUMB = 26;
const LINE = LETTERING.small.lineHeight;
const END_WIDTH = 30;
const CAPTION_WIDTH = 96;

export const TRACK_HEIGHT = THUMB + 2 * LINE;
/** The rail leaves room at each end for its limit. */
export const RAIL_INSET = END_WIDTH + THUMB / 2;

type Props = { range: V1Range; width: number; valid: boolean };

/** The rail is thick and green where V1 is valid. The speed stands above the thumb, clear of the finger. */
export function Track({ range, width, valid }: Props) {
	const styles = useStyles();
	const xAt = (speed: number) => RAIL_INSET + shareOf(speed, range) * (width - 2 * RAIL_INSET);
	const captionAt = (speed: number) => ({ left: clamp(xAt(speed) - CAPTION_WIDTH / 2, 0, width - CAPTION_WIDTH) });
	// Each knot owns half a step to either side, so that a band of one knot can be seen.
	const [bandLeft, bandRight] = [xAt(range.validMin - 0.5), xAt(range.validMax + 0.5)];
	const small = { look: "small", tone: "muted", allowFontScaling: false } as const;
	return (
		<>
			<Text {...small} style={styles.min}>
				{range.min}
			</Text>
			<Text {...small} style={styles.max}>
				{range.max}
			</Text>
			<View style={[styles.rail, range.min === range.max && styles.fixed]} />
			<View testID="v1-band" style={[styles.band, { left: bandLeft, width: bandRight - bandLeft }]} />
			{range.balanced !== null && (
				<>
					<View testID="v1-balanced" style={[styles.tick, { left: xAt(range.balanced) - 1 }]} />
					<Text {...small} style={[styles.below, captionAt(range.balanced)]}>
						{words.balanced(range.balanced)}
					</Text>
				</>
			)}
			<View testID="v1-thumb" style={[styles.thumb, !valid && styles.invalid, { left: xAt(range.v1) - THUMB / 2 }]} />
			<Text
				look="strong"
				tone={valid ? "text" : "danger"}
				allowFontScaling={false}
				style={[styles.above, captionAt(range.v1)]}
			>
				{words.speed(range.v1)}
			</Text>
		</>
	);
}

export function EmptyRail() {
	return <View style={useStyles().empty} />;
}

const onRail = (height: number) => ({ position: "absolute", top: (TRACK_HEIGHT - height) / 2, height }) as const;
const caption = { position: "absolute", width: CAPTION_WIDTH, lineHeight: LINE, textAlign: "center" } as const;

const useStyles = paletteStyles((palette) => ({
	min: { ...onRail(LINE), left: GAP.tight },
	max: { ...onRail(LINE), right: GAP.tight },
	rail: { ...onRail(3), left: RAIL_INSET, right: RAIL_INSET, backgroundColor: palette.danger },
	fixed: { backgroundColor: palette.track },
	empty: { ...onRail(3), left: RAIL_INSET, right: RAIL_INSET, backgroundColor: palette.track },
	band: { ...onRail(10), borderRadius: CORNER.mark, backgroundColor: palette.good },
	tick: { ...onRail(THUMB), width: 2, backgroundColor: palette.text },
	above: { ...caption, top: 0 },
	below: { ...caption, bottom: 0 },
	thumb: {
		...onRail(THUMB),
		width: THUMB,
		borderRadius: CORNER.pill,
		borderWidth: 2,
		borderColor: palette.card,
		backgroundColor: palette.accent,
	},
	invalid: { backgroundColor: palette.danger },
}));
