import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { keyPresses } from "./key-presses";
import { AT_REST, type Frame, magnify, shift } from "./viewport";

const DRAG_SLOP = 8;
const KEY_STEP = 48;

/** Pinch, drag and arrow keys. The zoom belongs to one place, and is dropped when the place changes. */
export function useZoom(place: string, frame: Frame) {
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
		zoom,
		zoomBy,
		reset: () => setZoom(AT_REST),
		gesture: Gesture.Simultaneous(pinch, drag),
		keys: zoomed ? keys : {},
	};
}
