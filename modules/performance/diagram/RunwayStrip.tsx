import { Path, Rect } from "react-native-svg";

import { GAP } from "@/constants/metrics";
import { usePalette } from "@/hooks/usePalette";

import { AreaShape } from "./AreaShape";
import type { Plan } from "./plan";
import type { Scene, Span } from "./scene";
import type { Ruler, Viewport } from "./viewport";

type Props = { plan: Plan; scene: Scene; view: Viewport; ruler: Ruler };

/** The chosen runway: the part in use is darker, between two bars. */
export function RunwayStrip({ plan, scene, view, ruler: { xAt } }: Props) {
	const palette = usePalette();
	const { y, half } = view;
	const widthOf = ({ fromM, toM }: Span) => xAt(toM) - xAt(fromM);
	const strip = (span: Span) => ({ x: xAt(span.fromM), y: y - half, width: widthOf(span), height: 2 * half });
	const [start, end] = [xAt(scene.run.fromM), xAt(scene.run.toM)];
	const bar = (x: number) => `M${x} ${y - half - GAP.hair}V${y + half + GAP.hair}`;
	return (
		<>
			<Path
				d={`M${xAt(plan.pavementM)} ${y}H${xAt(plan.endM) + view.overrunRoom}`}
				stroke={palette.runway}
				strokeDasharray="2 4"
			/>
			<Rect {...strip({ fromM: 0, toM: plan.pavementM })} fill={palette.otherRunway} />
			{scene.areas.map((area) => (
				<AreaShape key={area.caption} kind={area.kind} left={xAt(area.fromM)} width={widthOf(area)} y={y} half={half} />
			))}
			<Rect testID="runway-strip" {...strip(scene.run)} fill={palette.runway} />
			<Path d={`M${start} ${y}H${end}`} stroke={palette.card} strokeDasharray="10 8" />
			<Path d={bar(start) + bar(end)} stroke={palette.text} strokeWidth={2} />
		</>
	);
}
