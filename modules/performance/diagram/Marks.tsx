import { StyleSheet } from "react-native";
import { Line, Path, Svg } from "react-native-svg";

import { GAP } from "@/constants/metrics";
import { clamp } from "@/engine/numbers";
import { usePalette } from "@/hooks/usePalette";

import { PlacedPlate } from "./Plate";
import type { MarkLabel } from "./labels";
import { ABOVE, type Mark, type Scene } from "./scene";
import { type Ruler, type Viewport } from "./viewport";

const ROLL_WIDTH = 10;
const TICK_WIDTH = 3;
/** A rim in the card's colour sets a line off from the runway under it. */
const RIM = 2;
const REFERENCE_REACH = 18;

type Props = { scene: Scene; labels: MarkLabel[]; view: Viewport; ruler: Ruler };

/** The thick line, a tick at each distance, and its label at the end of a leader. */
export function Marks({ scene, labels, view: { width, height, y, half }, ruler: { xAt, breakX } }: Props) {
	const palette = usePalette();
	const inkOf = (tone: Mark["tone"]) => palette[tone === "landing" ? "landingLine" : tone];
	const reach = half + GAP.tight;
	const chosen = scene.marks.find((mark) => mark.chosen);
	const roll = chosen && { x1: xAt(scene.lineFromM ?? scene.run.fromM), x2: xAt(chosen.atM), y1: y, y2: y };
	const references = scene.references?.ticks.map(
		({ atM, side }) => `M${xAt(atM)} ${y}v${side * (half + REFERENCE_REACH)}`,
	);

	function leader({ mark, markX, left, top, ...size }: MarkLabel) {
		const labelX = clamp(markX, left + GAP.close, left + size.width - GAP.close);
		return `M${markX} ${y + mark.side * reach}L${labelX} ${mark.side === ABOVE ? top + size.height : top}`;
	}

	const leadersIn = (tone: Mark["tone"]) =>
		labels.map((label) => (label.mark.tone === tone ? leader(label) : "")).join("");

	return (
		<>
			<Svg width={width} height={height} style={StyleSheet.absoluteFill}>
				{roll && (
					<>
						<Line {...roll} stroke={palette.card} strokeWidth={ROLL_WIDTH + RIM} />
						<Line testID="roll-line" {...roll} stroke={inkOf(chosen.tone)} strokeWidth={ROLL_WIDTH} />
					</>
				)}
				{breakX !== undefined && <BreakSign x={breakX} y={y} />}
				{references && (
					<Path
						testID="balanced-marks"
						d={references.join("")}
						stroke={palette.text}
						strokeWidth={1.5}
						strokeDasharray="3 3"
					/>
				)}
				<Path
					d={scene.marks.map(({ atM }) => `M${xAt(atM)} ${y - half}V${y + half}`).join("")}
					stroke={palette.card}
					strokeWidth={TICK_WIDTH + RIM}
				/>
				{scene.marks.map(({ id, atM, tone }) => (
					<Line
						key={id}
						testID={`mark-${id}`}
						x1={xAt(atM)}
						x2={xAt(atM)}
						y1={y - reach}
						y2={y + reach}
						stroke={inkOf(tone)}
						strokeWidth={TICK_WIDTH}
					/>
				))}
				{[...new Set(labels.map(({ mark }) => mark.tone))].map((tone) => (
					<Path key={tone} d={leadersIn(tone)} stroke={inkOf(tone)} strokeWidth={1.25} />
				))}
			</Svg>
			{labels.map(({ mark, markX: _, ...label }) => (
				<PlacedPlate
					key={mark.id}
					testID={`label-${mark.id}`}
					{...label}
					tone={mark.tone}
					kind={mark.chosen ? "filled" : "outlined"}
				/>
			))}
		</>
	);
}

/** Two slashes: past them, the drawing is not to scale. */
function BreakSign({ x, y }: { x: number; y: number }) {
	const palette = usePalette();
	const slash = (shift: number) => `M${x + shift + 3} ${y - 9}l-6 18`;
	return (
		<>
			<Path d={slash(0)} stroke={palette.card} strokeWidth={4} />
			<Path testID="scale-break" d={slash(-2.5) + slash(2.5)} stroke={palette.muted} strokeWidth={1.25} />
		</>
	);
}
