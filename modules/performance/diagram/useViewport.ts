import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useSize } from "@/hooks/useSize";

import { keyPresses } from "./key-presses";
import type { Plan } from "./plan";
import { AT_REST, magnify, shift, viewportOf } from "./viewport";

const DRAG_SLOP = 8;
const KEY_STEP = 48;
const UNMEASURED = { width: 0, height: 0 };

/** The plan in its frame, under pinch, drag and arrow keys. The zoom belongs to one place, and is dropped when the place changes. */
export function useViewport(plan: Plan, place: string) {
	const { size, gauge } = useSize("diagram");
	const frame = size ?? UNMEASURED;
	const [zoom, setZoom] = useState(AT_REST);
	const [zoomedPlace, setZoomedPlace] = useState(place);
	if (place !== zoomedPlace) {
		setZoomedPlace(place);
		setZoom(AT_REST);
	}

	const zoomBy = (by: number, x: number, y?: number) =>
		setZoom((last) => magnify(last, frame, by, x, y ?? frame.height / 2));
	const moveBy = (x: number, y: number) => setZoom((last) => shift(last, frame, x, y));
	const zoomed = zoom.factor > 1;

	// Labels keep their size and are placed afresh, so the zoom is React's state and not a worklet's.
	const pinch = Gesture.Pinch()
		.withTestId("diagram-pinch")
		.runOnJS(true)
		.onChange((event) => zoomBy(event.scaleChange, event.focalX, event.focalY));
	// A drag that starts up or down is left to the page.
	const drag = Gesture.Pan()
		.withTestId("diagram-drag")
		.runOnJS(true)
		.averageTouches(true)
		.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
		.onChange((event) => zoomed && moveBy(event.changeX, event.changeY));

	const keys = keyPresses({
		ArrowLeft: () => moveBy(KEY_STEP, 0),
		ArrowRight: () => moveBy(-KEY_STEP, 0),
		ArrowUp: () => moveBy(0, KEY_STEP),
		ArrowDown: () => moveBy(0, -KEY_STEP),
	});

	return {
		view: viewportOf(plan, frame, zoom),
		gauge,
		factor: zoom.factor,
		zoomBy,
		reset: () => setZoom(AT_REST),
		gesture: Gesture.Simultaneous(pinch, drag),
		keys: zoomed ? keys : {},
	};
}
