import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/Text";
import { FONT } from "@/constants/lettering";
import type { LoadingData } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import { paletteStyles, usePalette } from "@/hooks/usePalette";
import { useSize } from "@/hooks/useSize";
import { text } from "@/i18n";

import { againstMaximum } from "../sheet/ledger";
import { holdMassKg, seatsTaken } from "../sheet/summary";

import { compartments, DECK, fuselagePath, SHAPE_HEIGHT } from "./aircraft-shape";

const LETTER_WIDTH = 6.5;
const LEVEL_HEIGHT = 5;

type Props = { loading: LoadingData; input: LoadsheetInput };

/** How full each zone and hold is, where it lies in the aircraft. */
export function AircraftOutline({ loading, input }: Props) {
	const { size, gauge } = useSize("aircraft-outline");
	return (
		<View accessible role="img" aria-label={text.weightBalance.chart.aircraft} style={useStyles().frame}>
			{gauge}
			{size && <Fuselage width={size.width} />}
			{size && <Decks loading={loading} input={input} width={size.width} />}
		</View>
	);
}

function Fuselage({ width }: { width: number }) {
	const palette = usePalette();
	return (
		<Svg width={width} height={SHAPE_HEIGHT}>
			<Path d={fuselagePath(width)} fill={palette.card} stroke={palette.fieldLine} strokeLinejoin="round" />
		</Svg>
	);
}

function Decks({ loading, input, width }: Props & { width: number }) {
	const { zones, holds } = compartments(loading, width);
	return (
		<>
			{zones.map(({ x, width, id, seats }, at) => {
				const share = seatsTaken(input.paxByZone[at]) / seats;
				return <Compartment key={id} {...{ id, x, width, share }} y={DECK.cabinTop} isOver={share > 1} />;
			})}
			{holds.map(({ x, width, id, maxKg }, at) => {
				const massKg = holdMassKg(loading, input.cargoByHoldKg[at]);
				const isOver = againstMaximum(massKg, maxKg, "kg").margin < 0;
				return <Compartment key={id} {...{ id, x, width, isOver }} y={DECK.holdTop} share={massKg / maxKg} />;
			})}
		</>
	);
}

type CompartmentProps = { id: string; x: number; y: number; width: number; share: number; isOver: boolean };

/** One that is wide enough has its name over a level. A seat row fills from the floor up. */
function Compartment({ id, x, y, width, share, isOver }: CompartmentProps) {
	const styles = useStyles();
	const full = Math.min(1, share);
	const percent = (isOver ? Math.ceil : Math.floor)(share * 100);
	const name = `${id} · 100%`.length * LETTER_WIDTH <= width ? `${id} · ${percent}%` : id;
	const isNarrow = width < DECK.height;
	const level = isNarrow ? { width, height: DECK.height * full } : { width: width * full, height: LEVEL_HEIGHT };
	return (
		<View style={[styles.compartment, isOver && styles.overfull, { left: x, top: y, width }]}>
			<View style={[styles.level, isOver && styles.overLevel, level]} />
			{!isNarrow && (
				<Text tone={isOver ? "danger" : "text"} allowFontScaling={false} numberOfLines={1} style={styles.name}>
					{name}
				</Text>
			)}
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	frame: { height: SHAPE_HEIGHT, width: "100%", maxWidth: 560, alignSelf: "center" },
	compartment: { position: "absolute", height: DECK.height, borderRadius: 2, backgroundColor: palette.track },
	overfull: { backgroundColor: palette.dangerSoft },
	level: { position: "absolute", bottom: 0, borderRadius: 2, backgroundColor: palette.accent },
	overLevel: { backgroundColor: palette.danger },
	name: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: DECK.height - LEVEL_HEIGHT, textAlign: "center" },
}));
