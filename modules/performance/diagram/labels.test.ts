import fc from "fast-check";

import { landingAt, sampleAirport } from "@/testing/diagram";

import { leastHeight } from "./AirportView";
import { BAR } from "./Overlay";
import { fitBeside, isInside, labelMarks, labelOtherRunways, labelRunway, overlap } from "./labels";
import { landingScene } from "./landing-scene";
import { planOf } from "./plan";
import { AT_REST, magnify, rulerOf, viewportOf } from "./viewport";

const paris = sampleAirport("LFPG");
const landing = landingAt(paris, "09R");

const frames = fc.record({
	width: fc.oneof(fc.integer({ min: 286, max: 400 }), fc.integer({ min: 400, max: 1400 })),
	height: fc.integer({ min: leastHeight(2), max: 800 }),
});
const settings = fc.array(
	fc.record({
		label: fc.oneof(
			fc.constantFrom("1", "MED", "Autobrake MAX"),
			fc.string({ minLength: 1, maxLength: 60, size: "max" }),
		),
		meters: fc.oneof(fc.integer({ min: 1400, max: 1420 }), fc.integer({ min: 300, max: 20_000 })),
	}),
	{ minLength: 1, maxLength: 10 },
);
const drawings = fc.tuple(fc.constantFrom(...paris.runways), settings, fc.constantFrom("m", "ft"), frames);

function layOut([runway, brakings, unit, frame], zoom = AT_REST) {
	const { ldaM, thresholdM = 0 } = runway;
	const distances = brakings.map((each, index) => ({ ...each, setting: `${index}`, exceedsLda: each.meters > ldaM }));
	const scene = landingScene({ ...landing, ldaM, thresholdM, distances }, unit);
	const plan = planOf(runway, paris);
	const view = viewportOf(plan, frame, zoom);
	const ruler = rulerOf(plan, view, Math.max(...scene.marks.map(({ atM }) => atM)));
	const marks = labelMarks(scene.marks, view, ruler);
	const numbers = labelRunway(plan, scene, view, ruler);
	return { scene, view, marks, numbers, all: [...marks, ...numbers, ...labelOtherRunways(plan, view, marks)] };
}

const overlapping = (boxes) => boxes.filter((box, index) => boxes.slice(0, index).some((other) => overlap(box, other)));

test("labels never overlap, leave the frame or reach the controls, from phone to large tablet", () => {
	fc.assert(
		fc.property(drawings, (drawing) => {
			const { scene, view, marks, all } = layOut(drawing);
			expect(marks).toHaveLength(scene.marks.length);
			expect(overlapping(all)).toEqual([]);
			expect(all.filter((label) => !isInside(label, view))).toEqual([]);
			expect(marks.filter(({ top, height }) => top < BAR || top + height > view.height - BAR)).toEqual([]);
		}),
		{ numRuns: 500 },
	);
});

test("no line reaches a runway number, however far the overrun", () => {
	fc.assert(
		fc.property(drawings, (drawing) => {
			const { marks, numbers } = layOut(drawing);
			const [near, far] = numbers;
			expect(marks.filter(({ markX }) => markX <= near.left + near.width || markX >= far.left)).toEqual([]);
		}),
	);
});

test("zoomed in, the labels of the marks in view stay apart and within the frame's sides", () => {
	const share = fc.double({ min: 0, max: 1, noNaN: true });
	fc.assert(
		fc.property(drawings, share, share, (drawing, depth, focus) => {
			const frame = drawing[3];
			const { marks, all } = layOut(drawing, magnify(AT_REST, frame, 1 + 7 * depth, focus * frame.width, 0));
			expect(overlapping(all)).toEqual([]);
			expect(marks.filter(({ left, width }) => left < 0 || left + width > frame.width)).toEqual([]);
		}),
	);
});

test("labels keep the order of their marks, so that no leaders cross", () => {
	fc.assert(
		fc.property(drawings, (drawing) => {
			const { marks } = layOut(drawing);
			const crossed = (one, other) =>
				one.mark.side === other.mark.side && one.markX < other.markX && one.left > other.left;
			expect(marks.filter((one) => marks.some((other) => crossed(one, other)))).toEqual([]);
		}),
	);
});

test("a label with room is centred on its mark, and tags stand in where there is none", () => {
	const drawing = (width) => [
		paris.runways[0],
		Array(4).fill({ label: "W".repeat(14), meters: 2000 }),
		"m",
		{ width, height: 300 },
	];
	const phone = layOut(drawing(358));
	expect(fitBeside(phone.scene.marks, 358)).toBe(false);
	expect(phone.marks.map(({ words }) => words).sort()).toEqual(["A", "B", "C", "D"]);

	const [alone] = layOut([paris.runways[0], [{ label: "MED", meters: 2000 }], "m", { width: 800, height: 300 }]).marks;
	expect(alone.words).toBe("MED\n2,000 m");
	expect(alone.left + alone.width / 2).toBeCloseTo(alone.markX);
});
