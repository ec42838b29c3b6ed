import { TOUCH_TARGET } from "@/constants/metrics";

import { Marks } from "./Marks";
import { PlacedPlate } from "./Plate";
import { RunwayStrip } from "./RunwayStrip";
import { labelMarks, labelOtherRunways, labelRunway } from "./labels";
import type { Plan } from "./plan";
import type { Scene } from "./scene";
import type { Ruler, Viewport } from "./viewport";

/** The height of the controls along the top of the drawing, and of the compass along its foot. */
export const BAR = TOUCH_TARGET;

type Props = { plan: Plan; scene: Scene; view: Viewport; ruler: Ruler };

/** The runway in use, the runways' numbers, and over them all that a result adds. */
export function Overlay({ plan, scene, view, ruler }: Props) {
	const { width, height } = view;
	const labels = labelMarks(scene.marks, view, ruler);
	const bars = [0, height - BAR].map((top) => ({ left: 0, top, width, height: BAR }));
	return (
		<>
			<RunwayStrip plan={plan} layout={scene} view={view} />
			{scene.marks.length > 0 && <Marks scene={scene} labels={labels} view={view} ruler={ruler} />}
			{labelOtherRunways(plan, view, [...bars, ...labels]).map((label) => (
				<PlacedPlate key={label.words} {...label} tone="muted" />
			))}
			{labelRunway(plan, scene, view, ruler).map((label, index) => (
				<PlacedPlate key={index} {...label} tone="text" />
			))}
		</>
	);
}
