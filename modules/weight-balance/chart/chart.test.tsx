import { fireEvent, render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Path } from "react-native-svg";

import { lightPalette } from "@/constants/palettes";
import { calculateLoadsheet, envelopeOutlines } from "@/engine";
import { chartSettled } from "@/testing/loadsheet-screen";
import { anyInput, loadingDatabase, MAC_ENVELOPE, ROW_BY_ROW, sheetWith } from "@/testing/loadsheets";

import { EnvelopeChart } from "./EnvelopeChart";
import { compartments } from "./aircraft-shape";
import { marksOf, maximumLines } from "./marks";
import { MARGIN, scaleFor } from "./scale";

jest.mock("expo-router", () => ({}));

afterAll(chartSettled);

const SIZE = { width: 480, height: 450 };

/** By the crossings of a ray to the right. */
function encloses(corners, { x, y }) {
	const crossings = corners.slice(1).filter((to, at) => {
		const from = corners[at];
		return from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
	});
	return crossings.length % 2 === 1;
}

describe.each([
	["index", loadingDatabase()],
	["%MAC", loadingDatabase({ envelope: MAC_ENVELOPE })],
])("with edges that are straight in %s", (_, database) => {
	const outlines = envelopeOutlines(database);

	function expectAgreement(sheet, unit) {
		const scale = scaleFor(outlines, SIZE, unit);
		for (const mark of marksOf(sheet, scale).filter(({ phase }) => phase !== "ramp")) {
			const corners = outlines.find(({ phase }) => phase === mark.phase).points.map(scale.place);
			expect([encloses(corners, mark), mark.isSound]).toEqual(Array(2).fill(sheet.phases[mark.phase].inside));
		}
	}

	test("a point is drawn inside exactly when the engine says that it is, even a hair from an edge", () => {
		const hair = fc.constantFrom(-0.005, 0.005);
		const where = fc.tuple(fc.constantFrom("zeroFuel", "takeoff", "landing"), fc.constantFrom("forward", "aft"), hair);
		fc.assert(
			fc.property(
				anyInput(database.file.loading),
				where,
				fc.constantFrom("kg", "lb"),
				(input, [phase, side, by], unit) => {
					const sheet = calculateLoadsheet(database, input);
					expectAgreement(sheet, unit);
					const { index, limits } = sheet.phases[phase];
					if (limits)
						expectAgreement(sheetWith({ ...input, doi: input.doi - index + limits[side].index + by }, database), unit);
				},
			),
			{ numRuns: 300 },
		);
	});

	test.each([
		[61_999, true],
		[62_001, false],
	])("a ZFW of %d kg is inside: %s", (zfw, inside) => {
		const sheet = sheetWith({ dow: 42_300 + zfw - 57_400 }, database);
		expect(sheet.phases.zeroFuel).toMatchObject({ weightKg: zfw, inside });
		expectAgreement(sheet, "kg");
	});
});

test("a point far outside stays in view, with labels that do not overlap", () => {
	const scale = scaleFor(envelopeOutlines(loadingDatabase()), SIZE, "kg");
	const marks = marksOf(sheetWith({ dow: 423_000, doi: 4150 }), scale);
	expect(marks.map(({ x, y }) => [x, y])).toEqual(Array(4).fill([SIZE.width - MARGIN.right, MARGIN.top]));
	expect(marks.map(({ label }) => label.words)).toEqual([
		"ZFW off scale",
		"LW off scale",
		"TOW off scale",
		"Ramp off scale",
	]);
	const heights = marks.map(({ label }) => label.y);
	expect(
		Math.min(heights[0] - heights[1], heights[1] - heights[2], heights[2] - heights[3], heights[3]),
	).toBeGreaterThanOrEqual(12);
});

test("every maximum in use is drawn, and a point above one is red though it is inside its envelope", () => {
	const scale = scaleFor(envelopeOutlines(loadingDatabase()), SIZE, "kg");
	const sheet = sheetWith({ maxTakeoffKg: 64_000, maxLandingKg: 62_100, limits: { maxZeroFuelKg: 61_000 } });
	const lines = maximumLines(sheet, scale, "kg");
	expect(lines.map(({ words, isOver }) => [words, isOver])).toEqual([
		["Max ramp 78,250", false],
		["Takeoff limit 64,000", true],
		["Landing limit 62,100", false],
		["MZFW 61,000", false],
	]);
	lines.slice(1).forEach(({ labelY }, at) => expect(labelY - lines[at].labelY).toBeGreaterThanOrEqual(13));
	const takeoff = marksOf(sheet, scale).at(-1);
	expect(takeoff).toMatchObject({ isSound: false, label: { words: "TOW over" } });
	expect(takeoff.y).toBeLessThan(lines[1].y);
});

test("the chart library draws each outline on the points' scale, and a point outside is red", async () => {
	const { file } = loadingDatabase();
	render(<EnvelopeChart balance={file} result={sheetWith({ doi: 62 })} unit="kg" front="landing" />);
	fireEvent(screen.getByTestId("envelope-chart"), "layout", { nativeEvent: { layout: SIZE } });
	await screen.findByLabelText("CG envelope chart. ZFW outside. LW. TOW");
	const fillOf = (phase) =>
		screen.UNSAFE_getAllByType(Path).find(({ props }) => props.testID === `point-${phase}`).props.fill;
	expect([fillOf("zeroFuel"), fillOf("takeoff")]).toEqual([lightPalette.danger, lightPalette.accent]);

	const outlines = envelopeOutlines({ file });
	const scale = scaleFor(outlines, SIZE, "kg");
	const drawn = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.stroke === lightPalette.accent).props.d;
	const figures = drawn.match(/-?[\d.]+/g).map(Number);
	const expected = outlines.find(({ phase }) => phase === "takeoff").points.map(scale.place);
	// The library's own origin is at the axis, 10 points above the plot.
	expect(figures).toEqual(
		expected.flatMap(({ x, y }) => [x - MARGIN.left, y - MARGIN.top + 10].map((at) => expect.closeTo(at))),
	);
});

test("zones and holds lie in the order of their arms, and none overlaps another", () => {
	const { zones, holds } = compartments(ROW_BY_ROW, 380);
	for (const deck of [zones, holds]) {
		deck.slice(1).forEach((box, at) => expect(box.x).toBeGreaterThan(deck[at].x + deck[at].width));
	}
});
