import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { haptics } from "@/services/haptics";
import { layOut, sampleAirport, takeoffAt } from "@/testing/diagram";

import { RAIL_INSET, TRACK_HEIGHT } from "./Track";
import { V1Slider } from "./V1Slider";

const WIDTH = 600;
const midvale = sampleAirport("XMID");
const balanced = takeoffAt(midvale, "06");
const tick = jest.spyOn(haptics, "step").mockImplementation(() => {});

function Live({ ident = "06" }) {
	const [v1Sel, setV1] = useState();
	return <V1Slider result={takeoffAt(midvale, ident, { v1Sel })} onChange={setV1} />;
}

const slider = () => screen.getByRole("adjustable", { name: "V1" });
const v1 = () => slider().props["aria-valuenow"];
const button = (way) => screen.getByRole("button", { name: `V1 ${way} 1 kt` });
const xAt = (speed) =>
	RAIL_INSET + ((speed - balanced.v1Min) / (balanced.v1Max - balanced.v1Min)) * (WIDTH - 2 * RAIL_INSET);
const touch = (gesture, ...xs) =>
	act(async () =>
		fireGestureHandler(
			getByGestureTestId(gesture),
			xs.map((x) => ({ x })),
		),
	);

async function show(element) {
	render(element);
	await layOut(screen.getByTestId("v1-rail"), WIDTH, TRACK_HEIGHT);
}

beforeEach(() => tick.mockClear());

test("starts on the default V1, and marks the balanced one and the band that fits", async () => {
	await show(<Live />);
	expect(slider()).toHaveAccessibilityValue({ min: balanced.v1Min, max: balanced.v1Max, now: balanced.v1Default });
	expect(screen.getByText(`Fits from ${balanced.v1FitMin} to ${balanced.v1FitMax} kt`)).toBeOnTheScreen();
	expect(screen.getByTestId("v1-balanced")).toHaveStyle({ left: xAt(balanced.v1Bal) - 1 });
	expect(screen.getByTestId("v1-band")).toHaveStyle({ left: xAt(balanced.v1FitMin - 0.5) });
});

test("a tap or a drag takes the nearest knot, with one tick for each change", async () => {
	await show(<Live />);
	await touch("v1-tap", xAt(130.4), xAt(130.4));
	expect(v1()).toBe(130);
	await touch("v1-drag", xAt(130), xAt(130.2), xAt(124.6));
	expect(v1()).toBe(125);
	expect(tick).toHaveBeenCalledTimes(2);
});

test("a drag past an end stops at the limit", async () => {
	await show(<Live />);
	await touch("v1-drag", 300, 300, -200);
	expect(v1()).toBe(balanced.v1Min);
	expect(button("down")).toBeDisabled();
	await touch("v1-drag", 300, 300, 2 * WIDTH);
	expect(v1()).toBe(balanced.v1Max);
	expect(button("up")).toBeDisabled();
});

test("the buttons and a screen reader move it by 1 kt", async () => {
	await show(<Live />);
	const adjust = (actionName) => fireEvent(slider(), "accessibilityAction", { nativeEvent: { actionName } });
	fireEvent.press(button("down"));
	adjust("decrement");
	expect(v1()).toBe(balanced.v1Default - 2);
	fireEvent.press(button("up"));
	adjust("increment");
	expect(v1()).toBe(balanced.v1Default);
});

test("a V1 that does not fit says by how much", async () => {
	const result = takeoffAt(midvale, "06", { v1Sel: balanced.v1FitMin - 2 });
	await show(<V1Slider result={result} wasReset />);
	expect(screen.getByText(new RegExp(`^Does not fit: TO[DR] is ${result.overrun.byM} m too long$`))).toBeOnTheScreen();
});

test("with obstacles, a V1 below the default is not valid, though it fits", async () => {
	await show(<Live ident="24" />);
	const least = v1();
	expect(screen.getByText(new RegExp(`^(Fits from|Only) ${least} `))).toBeOnTheScreen();
	fireEvent.press(button("down"));
	expect(screen.getByText(new RegExp(`^Not valid below ${least} kt.*obstacles$`))).toBeOnTheScreen();
});

test("a reset is announced", async () => {
	await show(<V1Slider result={balanced} wasReset />);
	expect(screen.getByText(`V1 reset to ${balanced.v1Default} kt: an input changed`)).toBeOnTheScreen();
});

test.each([
	["V1 comes with the result", null],
	["No V1: the aircraft is overweight", takeoffAt(midvale, "06", { weightKg: 78_200 })],
])("nothing of the V1 before is left to see or to move: %s", async (reason, result) => {
	await show(<V1Slider result={balanced} onChange={jest.fn()} />);
	screen.rerender(<V1Slider result={result} onChange={jest.fn()} />);
	expect(screen.getByText(reason)).toBeOnTheScreen();
	expect(screen.queryByText(/\d{3}/, { includeHiddenElements: true })).toBeNull();
	expect(screen.queryByRole(/adjustable|button/)).toBeNull();
});
