import fc from "fast-check";

import { AT_REST, magnify, MOST_ZOOM, rulerOf, scaleBarOf, shift, viewportOf } from "./viewport";

const plan = { widthM: 45, pavementM: 3000, endM: 3000 };
const frame = { width: 800, height: 300 };

test("distances are to scale, and so is an overrun that has room", () => {
	const view = viewportOf(plan, frame);
	const { xAt, breakX } = rulerOf(plan, view, 3100);
	expect(xAt(3100) - xAt(0)).toBeCloseTo(3100 * view.pxPerM);
	expect(breakX).toBeUndefined();
});

test("an overrun of any length stays in view, in order, behind a break sign", () => {
	const view = viewportOf(plan, frame);
	fc.assert(
		fc.property(fc.integer({ min: 3500, max: 50_000 }), (farthestM) => {
			const { xAt, breakX } = rulerOf(plan, view, farthestM);
			expect(xAt(3000) - xAt(0)).toBeCloseTo(3000 * view.pxPerM);
			expect(breakX).toBeGreaterThan(xAt(3000));
			expect(xAt(farthestM)).toBeGreaterThan(xAt(farthestM - 1));
			expect(xAt(farthestM)).toBeLessThan(frame.width);
		}),
	);
});

test("a zoom keeps the place under the fingers", () => {
	const xOf = (zoom) => rulerOf(plan, viewportOf(plan, frame, zoom), 0).xAt(2000);
	const twice = magnify(AT_REST, frame, 2, xOf(AT_REST), 150);
	expect(xOf(magnify(twice, frame, 1.7, xOf(twice), 150))).toBeCloseTo(xOf(AT_REST));
});

test("zoom and drag stop at their limits", () => {
	const closest = magnify(AT_REST, frame, 100, 400, 150);
	expect(closest.factor).toBe(MOST_ZOOM);
	expect(shift(closest, frame, 1e6, -1e6)).toEqual({ factor: MOST_ZOOM, x: 0, y: 300 * (1 - MOST_ZOOM) });
	expect(magnify(closest, frame, 0.001, 10, 10)).toEqual(AT_REST);
});

test("the scale bar has a round length in the display unit", () => {
	expect(scaleBarOf(0.2, "m")).toEqual({ label: "200 m", width: 40 });
	expect(scaleBarOf(0.2, "ft")).toEqual({ label: "1,000 ft", width: expect.closeTo(60.96) });
});
