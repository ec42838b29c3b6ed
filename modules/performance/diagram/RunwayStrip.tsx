import { memo } from "react";
import { Path, Rect } from "react-native-svg";

import { GAP } from "@/constants/metrics";
import { usePalette } from "@/hooks/usePalette";

import { AreaShape } from "./AreaShape";
import type { Plan } from "./plan";
import type { Scene } from "./scene";
import type { Ruler, Viewport } from "./viewport";

type Props = { plan: Plan; scene: Scene; view: Viewport; ruler: Ruler };

/** The chosen runway, with its centre line dotted on towards the far number. */
export function RunwayStrip({ plan, scene: { areas, run }, view, ruler: { xAt } }: Props) {
	const palette = usePalette();
	const { x, y, half, pxPerM, overrunRoom } = view;
	return (
		<>
			<Path d={`M${x} ${y}h${plan.endM * pxPerM + overrunRoom}`} stroke={palette.runway} strokeDasharray="2 4" />
			<Rect x={x} y={y - half} width={plan.pavementM * pxPerM} height={2 * half} fill={palette.otherRunway} />
			{areas.map(({ kind, caption, fromM, toM }) => (
				<AreaShape key={caption} kind={kind} left={xAt(fromM)} width={(toM - fromM) * pxPerM} y={y} half={half} />
			))}
			<Run start={xAt(run.fromM)} end={xAt(run.toM)} y={y} half={half} />
		</>
	);
}

/** The part in use is darker, between two bars. */
const Run = memo(function Run({ start, end, y, half }: Record<"start" | "end" | "y" | "half", number>) {
	const palette = usePalette();
	const bar = (x: number) => `M${x} ${y - half - GAP.hair}V${y + half + GAP.hair}`;
	return (
		<>
			<Rect testID="runway-strip" x={start} y={y - half} width={end - start} height={2 * half} fill={palette.runway} />
			<Path d={`M${start} ${y}H${end}`} stroke={palette.card} strokeDasharray="10 8" />
			<Path d={bar(start) + bar(end)} stroke={palette.text} strokeWidth={2} />
		</>
	);
});
