import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { CORNER, GAP } from "@/constants/metrics";
import type { Conditions } from "@/contract/conditions";
import { writeWind } from "@/formats/fields";
import { paletteStyles, usePalette } from "@/hooks/usePalette";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { downwindDeg } from "./plan";
import { scaleBarOf } from "./viewport";

const ARROW_SIZE = 20;
const NEEDLE = "M10 1L15 18L10 14L5 18Z";
const WIND_ARROW = "M10 0L16 9H11.25V19H8.75V9H4Z";

export type Wind = Pick<Conditions, "windDir" | "windKt" | "gustKt">;

type Props = Partial<Wind> & { northDeg: number; northIsTrue: boolean; headingDeg: number; pxPerM: number };

/** North, the scale and the wind, which stands last because it comes and goes as it is typed. */
export function Compass(props: Props) {
	const { northDeg, northIsTrue, headingDeg, pxPerM, windDir = null, windKt, gustKt } = props;
	const styles = useStyles();
	const palette = usePalette();
	const scale = scaleBarOf(pxPerM, useUnits().length);
	return (
		<Row gap="normal" style={styles.compass}>
			<Row gap="hair">
				<Arrow testID="north-arrow" shape={NEEDLE} turnDeg={northDeg} colour={palette.muted} />
				<Text look="smallStrong" tone="muted" allowFontScaling={false}>
					{northIsTrue ? text.diagram.north : text.diagram.magneticNorth}
				</Text>
			</Row>
			<Row gap="tight">
				<View style={[styles.scale, { width: scale.width }]} />
				<Text look="small" tone="muted" allowFontScaling={false}>
					{scale.label}
				</Text>
			</Row>
			{windKt !== undefined && (
				<Row gap="tight">
					{windDir !== null && windKt > 0 && (
						<Arrow
							testID="wind-arrow"
							shape={WIND_ARROW}
							turnDeg={downwindDeg(windDir, headingDeg)}
							colour={palette.text}
						/>
					)}
					<Text look="smallStrong" allowFontScaling={false}>
						{text.diagram.wind(writeWind({ windDir, windKt, gustKt: gustKt ?? undefined }))}
					</Text>
				</Row>
			)}
		</Row>
	);
}

function Arrow({ shape, turnDeg, colour, testID }: { shape: string; turnDeg: number; colour: string; testID: string }) {
	return (
		<View aria-hidden testID={testID} style={{ transform: [{ rotate: `${turnDeg}deg` }] }}>
			<Svg width={ARROW_SIZE} height={ARROW_SIZE}>
				<Path d={shape} fill={colour} />
			</Svg>
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	compass: {
		position: "absolute",
		left: GAP.close,
		bottom: GAP.close,
		paddingHorizontal: GAP.close,
		paddingVertical: GAP.hair,
		borderRadius: CORNER.pill,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
		pointerEvents: "none",
	},
	scale: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.muted },
}));
