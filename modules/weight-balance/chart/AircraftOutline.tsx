import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";

import { FONT } from "@/constants/lettering";
import type { Loading } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { againstMaximum } from "../sheet/ledger";
import { seatsTaken } from "../sheet/summary";

import { compartments, DECK, fuselagePath, SHAPE_HEIGHT } from "./aircraft-shape";

const LETTER_WIDTH = 6.5;
const GAUGE_HEIGHT = 5;

/** How full each zone and hold is, where it lies in the aircraft. */
export function AircraftOutline({ loading, input }: { loading: Loading; input: LoadsheetInput }) {
	const palette = usePalette();
	const [width, setWidth] = useState(0);
	const boxes = useMemo(() => compartments(loading, width), [loading, width]);
	return (
		<View
			accessible
			role="img"
			aria-label={text.weightBalance.chart.aircraft}
			style={styles.frame}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			{width > 0 && (
				<Svg width={width} height={SHAPE_HEIGHT}>
					<Path d={fuselagePath(width)} fill={palette.card} stroke={palette.fieldLine} strokeLinejoin="round" />
					{boxes.zones.map(({ x, width, id, seats }, at) => {
						const share = seatsTaken(input.paxByZone[at]) / seats;
						return <Compartment key={id} {...{ id, x, width, share }} y={DECK.cabinTop} isOver={share > 1} />;
					})}
					{boxes.holds.map(({ x, width, id, maxKg }, at) => {
						const massKg = input.cargoByHoldKg[at] ?? 0;
						const isOver = againstMaximum(massKg, maxKg, "kg").margin < 0;
						return <Compartment key={id} {...{ id, x, width, isOver }} y={DECK.holdTop} share={massKg / maxKg} />;
					})}
				</Svg>
			)}
		</View>
	);
}

type CompartmentProps = { id: string; x: number; y: number; width: number; share: number; isOver: boolean };

/** One that is wide enough has its name over a gauge. A seat row fills from the floor up. */
const Compartment = memo(function Compartment({ id, x, y, width, share, isOver }: CompartmentProps) {
	const palette = usePalette();
	const full = Math.min(1, share);
	const percent = (isOver ? Math.ceil : Math.floor)(share * 100);
	const name = `${id} · 100%`.length * LETTER_WIDTH <= width ? `${id} · ${percent}%` : id;
	const isNarrow = width < DECK.height;
	const gauge = isNarrow ? { width, height: DECK.height * full } : { width: width * full, height: GAUGE_HEIGHT };
	return (
		<>
			<Rect x={x} y={y} width={width} height={DECK.height} rx={2} fill={isOver ? palette.dangerSoft : palette.track} />
			<Rect
				x={x}
				y={y + DECK.height - gauge.height}
				{...gauge}
				rx={2}
				fill={isOver ? palette.danger : palette.accent}
			/>
			{!isNarrow && (
				<SvgText
					x={x + width / 2}
					y={y + 12}
					textAnchor="middle"
					fontFamily={FONT.semibold}
					fontSize={11}
					fill={isOver ? palette.danger : palette.text}
				>
					{name}
				</SvgText>
			)}
		</>
	);
});

const styles = StyleSheet.create({
	frame: { height: SHAPE_HEIGHT, width: "100%", maxWidth: 560, alignSelf: "center" },
});
