import type { LengthUnit } from "@/contract/units";
import { clamp } from "@/engine/numbers";
import { formatNumber } from "@/formats/figures";
import { fromUnit, toUnit } from "@/formats/units";

import type { Plan } from "./plan";

/** Left free at each side for a runway number. */
export const IDENT_ROOM = 44;
export const MOST_ZOOM = 8;

export const RESTING_HALF_WIDTH = 10;
const SCALE_BAR_MOST = 64;

export type Frame = { width: number; height: number };

/** Magnifies the resting drawing from its top left corner, then shifts it by `x` and `y`. */
export type Zoom = { factor: number; x: number; y: number };

export const AT_REST: Zoom = { factor: 1, x: 0, y: 0 };

export type Viewport = Frame & {
	pxPerM: number;
	/** Where the TORA starts, on the centre line. */
	x: number;
	y: number;
	/** Half the runway's width, which is the same for all at rest, and comes to scale with the zoom. */
	half: number;
	/** Left free past the runway's end for an overrun. */
	overrunRoom: number;
};

/** The scale follows from the runway and the frame alone, so that no result ever moves the airport. */
export function viewportOf(plan: Plan, frame: Frame, zoom: Zoom = AT_REST): Viewport {
	const { factor, x, y } = keepInFrame(zoom, frame);
	const overrunRoom = clamp(0.08 * frame.width, 24, 96);
	const pxPerM = (factor * Math.max(frame.width - 2 * IDENT_ROOM - overrunRoom, 1)) / plan.endM;
	return {
		...frame,
		pxPerM,
		x: x + factor * IDENT_ROOM,
		y: y + (factor * frame.height) / 2,
		half: clamp((plan.widthM * pxPerM) / 2, RESTING_HALF_WIDTH, factor * RESTING_HALF_WIDTH),
		overrunRoom: factor * overrunRoom,
	};
}

/**
 * Places distances along the runway. An overrun too long for its room is squeezed, so that it stays in view,
 * and `breakX` is then where a break sign says so.
 */
export function rulerOf(plan: Plan, view: Viewport, farthestM: number) {
	const overrun = (farthestM - plan.endM) * view.pxPerM;
	const squeeze = overrun > view.overrunRoom ? view.overrunRoom / overrun : 1;
	const xAt = (alongM: number) =>
		view.x + view.pxPerM * (Math.min(alongM, plan.endM) + squeeze * Math.max(alongM - plan.endM, 0));
	return { xAt, breakX: squeeze < 1 ? xAt(plan.endM) + view.overrunRoom / 4 : undefined };
}

export type Ruler = ReturnType<typeof rulerOf>;

function keepInFrame({ factor, x, y }: Zoom, { width, height }: Frame): Zoom {
	return { factor, x: clamp(x, width * (1 - factor), 0), y: clamp(y, height * (1 - factor), 0) };
}

/** What lies under the focus stays there. */
export function magnify(zoom: Zoom, frame: Frame, by: number, focusX: number, focusY: number): Zoom {
	const factor = clamp(zoom.factor * by, 1, MOST_ZOOM);
	const about = (offset: number, focus: number) => focus - ((focus - offset) * factor) / zoom.factor;
	return keepInFrame({ factor, x: about(zoom.x, focusX), y: about(zoom.y, focusY) }, frame);
}

export const shift = (zoom: Zoom, frame: Frame, byX: number, byY: number) =>
	keepInFrame({ ...zoom, x: zoom.x + byX, y: zoom.y + byY }, frame);

/** The longest round length that fits its corner of the drawing. */
export function scaleBarOf(pxPerM: number, unit: LengthUnit) {
	const most = toUnit(SCALE_BAR_MOST / pxPerM, unit);
	const power = 10 ** Math.floor(Math.log10(most));
	const length = power * ([5, 2].find((step) => step * power <= most) ?? 1);
	return { width: fromUnit(length, unit) * pxPerM, label: `${formatNumber(length)} ${unit}` };
}
