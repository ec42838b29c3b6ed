import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { lightPalette } from "@/constants/palettes";
import { setUnits } from "@/store/usePreferences";
import { landingAt, layOut, sampleAirport, takeoffAt, withoutDistances } from "@/testing/diagram";
import { realLfpg } from "@/testing/real-airports";
import { describeShared } from "@/testing/shared-data";

import { LandingDiagram } from "./LandingDiagram";
import { TakeoffDiagram } from "./TakeoffDiagram";

const paris = sampleAirport("LFPG");
const midvale = sampleAirport("XMID");

const on = (airport, ident) => ({ runway: airport.runways.find((runway) => runway.ident === ident) });

async function show(diagram, width = 764) {
	render(diagram);
	await layOut(screen.getByTestId("diagram"), width, 280);
}

const shape = (testID) => screen.getByTestId(testID).props;
const colourOf = (testID) =>
	["accent", "landingLine", "danger"].find((ink) => processColor(lightPalette[ink]) === shape(testID).stroke.payload);

/** Reads a place off the drawing, with the run in use as the ruler. */
function metresAt(x, runM) {
	const strip = shape("runway-strip");
	return Math.round(((x - strip.x) / strip.width) * runM);
}

beforeEach(() => setUnits({ length: "m" }));

describe("the takeoff diagram", () => {
	const takeoff = (changes) => takeoffAt(paris, "09R", { intersection: "K3", ...changes });
	const balanced = takeoff();

	test("runs the line from the intersection to the longer distance, or to the one picked", async () => {
		const result = takeoff({ v1Sel: balanced.v1Bal - 5 });
		await show(<TakeoffDiagram airport={paris} result={result} />);
		const ends = () => [shape("roll-line").x1, shape("roll-line").x2].map((x) => metresAt(x, 3300));
		expect(ends()).toEqual([0, result.todM]);
		expect(colourOf("roll-line")).toBe("accent");
		expect(screen.getByText("K3")).toBeOnTheScreen();
		expect(screen.getByText(new RegExp(`^Balanced V1 ${balanced.v1Bal} kt`))).toBeOnTheScreen();

		fireEvent.press(screen.getByRole("radio", { name: "ASD" }));
		expect(ends()).toEqual([0, result.asdM]);
		expect(
			screen.getByLabelText(new RegExp(`roll ends at ASD ${result.asdM.toLocaleString("en")} m`)),
		).toBeOnTheScreen();
	});

	test("draws an overrun in red past the end, and says by how much", async () => {
		const result = takeoffAt(midvale, "06", { v1Sel: 120 });
		await show(<TakeoffDiagram airport={midvale} result={result} />);
		expect(metresAt(shape("roll-line").x2, 2500)).toBeGreaterThan(2700);
		expect(shape("roll-line").x2).toBeLessThan(764);
		expect(["roll-line", "mark-tod", "mark-asd"].map(colourOf)).toEqual(["danger", "danger", "accent"]);
		expect(screen.getByText(new RegExp(`${result.overrun.byM.toLocaleString("en")} m over`))).toBeOnTheScreen();
	});

	test("marks the TOR when that is what does not fit", async () => {
		const result = { ...takeoffAt(midvale, "06"), todM: 2690, torM: 2520, overrun: { distance: "tor", byM: 20 } };
		await show(<TakeoffDiagram airport={midvale} result={result} />);
		expect(screen.getByTestId("label-tor")).toHaveTextContent("TOR 2,520 m · 20 m over");
		expect(screen.getByTestId("label-tod")).toHaveTextContent("TOD 2,690 m");
		expect(colourOf("roll-line")).toBe("danger");
	});

	test("shows the clearway and the stopway until the far end is closed", async () => {
		await show(<TakeoffDiagram airport={midvale} result={takeoffAt(midvale, "06")} />);
		expect(screen.getAllByText(/^(Clearway 200|Stopway 60) m$/)).toHaveLength(2);
		const shortened = takeoffAt(midvale, "06", { shortening: { startM: 100, endM: 150 } });
		screen.rerender(<TakeoffDiagram airport={midvale} result={shortened} />);
		expect(screen.queryByText(/Clearway|Stopway/)).toBeNull();
		expect(screen.getAllByText(/^(First 100|Last 150) m closed$/)).toHaveLength(2);
	});

	test("has no line when overweight, and says why", async () => {
		await show(<TakeoffDiagram airport={paris} result={takeoff({ weightKg: 78_200 })} />);
		expect(screen.getByText("Overweight: no distances")).toBeOnTheScreen();
		expect(screen.queryByTestId("roll-line")).toBeNull();
	});

	test("draws the required field length from the end of the line-up, where the manual has no distances", async () => {
		await show(<TakeoffDiagram airport={paris} result={withoutDistances(balanced)} />);
		expect([shape("roll-line").x1, shape("roll-line").x2].map((x) => metresAt(x, 3300))).toEqual([25, 2025]);
		expect(screen.getByText("Required 2,000 m")).toBeOnTheScreen();
		expect(screen.queryByRole("radio")).toBeNull();
	});

	test("draws a runway closed that its shortening leaves nothing of, and the rest when only the intersection is closed", async () => {
		const entered = (shortening) => ({ ...on(paris, "09R"), intersection: "K2", shortening });
		await show(<TakeoffDiagram airport={paris} entered={entered({ startM: 3000, endM: 1500 })} />);
		expect(screen.getByText("Runway closed")).toBeOnTheScreen();
		expect(screen.queryByTestId("runway-strip")).toBeNull();
		screen.rerender(<TakeoffDiagram airport={paris} entered={entered({ startM: 500, endM: 0 })} />);
		expect(screen.getByText("First 500 m closed")).toBeOnTheScreen();
		expect(screen.getByTestId("runway-strip")).toBeOnTheScreen();
	});

	test("draws the airport before there is a result, and the runway alone once the airport is gone", async () => {
		await show(<TakeoffDiagram airport={paris} entered={on(paris, "09R")} />);
		expect(screen.getByTestId("taxiways")).toBeOnTheScreen();
		screen.rerender(<TakeoffDiagram result={balanced} />);
		expect(screen.queryByTestId("taxiways")).toBeNull();
		expect(screen.getAllByText(/^(09R|27L|Drawn from declared distances)$/)).toHaveLength(3);
		expect(metresAt(shape("mark-tod").x1, 3300)).toBe(balanced.todM);
	});

	test("draws the intersection and a closed part before there is a result", async () => {
		const entered = { ...on(paris, "09R"), intersection: "K3", shortening: { startM: 0, endM: 300 } };
		await show(<TakeoffDiagram airport={paris} entered={entered} />);
		expect(screen.getAllByText(/^(K3|Last 300 m closed)$/)).toHaveLength(2);
		const before = shape("runway-strip");
		screen.rerender(<TakeoffDiagram airport={paris} result={takeoff({ shortening: entered.shortening })} />);
		expect(shape("runway-strip")).toEqual(before);
	});

	test("shows none of a result's figures once it is gone", async () => {
		await show(<TakeoffDiagram airport={paris} result={balanced} />);
		screen.rerender(<TakeoffDiagram airport={paris} entered={on(paris, "09R")} />);
		expect(screen.queryByText(/TOD|ASD|V1/, { includeHiddenElements: true })).toBeNull();
		expect(screen.queryByTestId("roll-line")).toBeNull();
	});

	test("follows a pinch, a drag and the buttons, and starts afresh on another runway", async () => {
		await show(<TakeoffDiagram airport={paris} result={balanced} />);
		const atRest = shape("runway-strip");
		const pinch = [1, 1, 3].map((scale) => ({ scale, focalX: 400, focalY: 140 }));
		await act(async () => fireGestureHandler(getByGestureTestId("diagram-pinch"), pinch));
		const { x, width } = shape("runway-strip");
		expect(width).toBeCloseTo(3 * atRest.width);

		const drag = [0, 0, -50].map((translationX) => ({ translationX }));
		await act(async () => fireGestureHandler(getByGestureTestId("diagram-drag"), drag));
		expect(shape("runway-strip").x).toBeCloseTo(x - 50);

		fireEvent.press(screen.getByRole("button", { name: "Show the whole runway" }));
		expect(shape("runway-strip").x).toBe(atRest.x);
		fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
		expect(shape("runway-strip").width).toBeCloseTo(2 * atRest.width);

		screen.rerender(<TakeoffDiagram airport={paris} entered={on(paris, "27L")} />);
		expect(screen.getByRole("button", { name: "Zoom out" })).toBeDisabled();
	});
});

describeShared("with the real taxiways of LFPG", () => {
	test("no slider step, overrun or emptied field draws them again", async () => {
		const airport = realLfpg();
		const takeoff = (changes) => takeoffAt(airport, "09L", changes);
		await show(<TakeoffDiagram airport={airport} entered={on(airport, "09L")} result={takeoff()} />);
		const drawn = shape("taxiways");
		expect(drawn.d.match(/M/g)).toHaveLength(782);
		for (const result of [takeoff({ v1Sel: 140 }), takeoff({ v1Sel: 110 }), undefined, takeoff({ oatC: 20 })]) {
			screen.rerender(<TakeoffDiagram airport={airport} entered={on(airport, "09L")} result={result} />);
			expect(shape("taxiways")).toBe(drawn);
		}
	});
});

describe("the landing diagram", () => {
	const result = landingAt(midvale, "06", { braking: "3" });

	test.each(["m", "ft"])(
		"marks every setting in orange, and in red with a word past the LDA, in %s",
		async (length) => {
			setUnits({ length });
			await show(<LandingDiagram airport={midvale} result={result} />);
			expect(result.distances.map(({ meters }) => meters > 2500)).toEqual([true, false, false, false, false]);
			for (const { setting, label, meters } of result.distances) {
				const figure = Math.ceil(length === "m" ? meters : meters / 0.3048).toLocaleString("en");
				const words = `${label} ${figure} ${length}${meters > 2500 ? " (exceeds LDA)" : ""}`;
				expect(screen.getByTestId(`label-${setting}`)).toHaveTextContent(words);
				expect(colourOf(`mark-${setting}`)).toBe(meters > 2500 ? "danger" : "landingLine");
			}
			expect(shape("roll-line").x2).toBe(shape("mark-3").x1);
		},
	);

	test("measures from a displaced threshold", async () => {
		await show(<TakeoffDiagram airport={paris} entered={on(paris, "27L")} />);
		const pavement = shape("runway-strip");
		const displaced = landingAt(paris, "27L");
		await show(<LandingDiagram airport={paris} result={displaced} />);
		const alongM = ((shape("mark-2").x1 - pavement.x) / pavement.width) * 4200;
		expect(alongM).toBeCloseTo(600 + displaced.distances[1].meters);
	});

	test("moves the words to a legend on a phone", async () => {
		await show(<LandingDiagram airport={midvale} result={result} />, 320);
		expect(screen.getByTestId("label-1")).toHaveTextContent("E");
		expect(screen.getByTestId("legend-1")).toHaveTextContent(/^EAutobrake 1[\d,]+ m \(exceeds LDA\)$/);
	});

	test("names a setting that has no data, and draws no mark for it", async () => {
		const distances = result.distances.map((each) => (each.setting === "3" ? { ...each, meters: null } : each));
		await show(<LandingDiagram airport={midvale} result={{ ...result, distances }} />);
		expect(screen.getByText("Lowest that fits: Autobrake 2 · Unavailable: Autobrake 3")).toBeOnTheScreen();
		expect(screen.queryByTestId(/^(mark-3|roll-line)$/)).toBeNull();
	});
});
