import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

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

/** All that a result can change. */
export function Overlay({ plan, scene, view, ruler }: Props) {
	const { width, height } = view;
	const labels = labelMarks(scene.marks, view, ruler);
	const bars = [0, height - BAR].map((top) => ({ left: 0, top, width, height: BAR }));
	return (
		<>
			<Svg width={width} height={height} style={styles.drawing}>
				<RunwayStrip plan={plan} scene={scene} view={view} ruler={ruler} />
				<Marks scene={scene} labels={labels} view={view} ruler={ruler} />
			</Svg>
			{labelOtherRunways(plan, view, [...bars, ...labels]).map((label) => (
				<PlacedPlate key={label.words} {...label} tone="muted" />
			))}
			{labelRunway(plan, scene, view, ruler).map((label, index) => (
				<PlacedPlate key={index} {...label} tone="text" />
			))}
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

const styles = StyleSheet.create({ drawing: { position: "absolute" } });
