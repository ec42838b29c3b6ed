import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { GAP } from "@/constants/metrics";
import { usePalette } from "@/hooks/usePalette";

import { AreaShape } from "./AreaShape";
import type { Plan } from "./plan";
import type { RunwayLayout } from "./scene";
import { rulerOf, type Viewport } from "./viewport";

type Props = { plan: Plan; layout: RunwayLayout; view: Viewport };

/** The chosen runway, with its centre line dotted on towards the far number. The part in use is darker, between two bars. */
export function RunwayStrip({ plan, layout: { areas, run }, view }: Props) {
	const palette = usePalette();
	const { x, y, half, pxPerM, overrunRoom } = view;
	const { xAt } = rulerOf(plan, view, plan.endM);
	const [start, end] = [xAt(run.fromM), xAt(run.toM)];
	const bar = (at: number) => `M${at} ${y - half - GAP.hair}V${y + half + GAP.hair}`;
	return (
		<Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
			<Path d={`M${x} ${y}h${plan.endM * pxPerM + overrunRoom}`} stroke={palette.runway} strokeDasharray="2 4" />
			<Rect x={x} y={y - half} width={plan.pavementM * pxPerM} height={2 * half} fill={palette.otherRunway} />
			{areas.map(({ kind, caption, fromM, toM }) => (
				<AreaShape key={caption} kind={kind} left={xAt(fromM)} width={(toM - fromM) * pxPerM} y={y} half={half} />
			))}
			{end > start && (
				<>
					<Rect
						testID="runway-strip"
						x={start}
						y={y - half}
						width={end - start}
						height={2 * half}
						fill={palette.runway}
					/>
					<Path d={`M${start} ${y}H${end}`} stroke={palette.card} strokeDasharray="10 8" />
					<Path d={bar(start) + bar(end)} stroke={palette.text} strokeWidth={2} />
				</>
			)}
		</Svg>
	);
}
