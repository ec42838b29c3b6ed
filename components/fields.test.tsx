import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet, TextInput } from "react-native";

import { Field } from "./Field";
import { Select } from "./Select";

const OPTIONS = [
	{ value: "dry", label: "Dry" },
	{ value: "wet", label: "Wet" },
];

test("a choice starts at nothing, and the placeholder is never reported as one", () => {
	const onChange = jest.fn();
	render(<Select label="Runway condition" options={OPTIONS} value={null} onChange={onChange} />);
	if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Runway condition" }));
	const native = screen.UNSAFE_getByType(Picker).find((node) => node.props.items);
	expect(native.props.items.map(({ label }) => label)).toEqual(["Choose", "Dry", "Wet"]);

	const pick = (index) => {
		const nativeEvent = { position: index, newIndex: index, newValue: native.props.items[index].value };
		act(() => (native.props.onSelect ?? native.props.onChange)({ nativeEvent }));
	};
	pick(0);
	expect(onChange).not.toHaveBeenCalled();
	pick(2);
	expect(onChange).toHaveBeenCalledWith("wet");
});

test("Android's picker gets no style that would wrap its background", () => {
	render(<Select label="Runway condition" options={OPTIONS} value="dry" onChange={() => {}} />);
	if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Runway condition" }));
	const style = StyleSheet.flatten(screen.UNSAFE_getByType(Picker).props.style) || {};
	expect(Object.keys(style).filter((key) => /^(border|outline|boxShadow)/.test(key))).toEqual([]);
});

test.each(["whole", "decimal", "signed", "wind"])("a tap selects a %s figure, and opens no floating pad", (keypad) => {
	render(<Field label="Figure" keypad={keypad} value="64200" onChange={() => {}} />);
	const input = screen.UNSAFE_getByType(TextInput);
	input.instance.setSelection = jest.fn();
	fireEvent(screen.getByLabelText("Figure"), "focus");

	expect(input.props.selectTextOnFocus).toBe(true);
	if (Platform.OS !== "ios") return;
	expect(input.instance.setSelection).toHaveBeenCalledWith(0, 5);
	expect([input.props.keyboardType, input.props.inputMode]).toEqual(["numbers-and-punctuation", undefined]);
});

test("a field's message waits for a pause in typing, or for the field to be left", () => {
	jest.useFakeTimers();
	const field = (value, problem) => <Field label="Cargo" value={value} problem={problem} onChange={() => {}} />;
	render(field("1"));
	fireEvent(screen.getByLabelText("Cargo"), "focus");
	screen.rerender(field("1,8", "Enter a whole number"));
	expect(screen.queryByRole("alert")).toBeNull();
	act(() => jest.advanceTimersByTime(1000));
	expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number");

	screen.rerender(field("1,85", "Enter a whole number"));
	fireEvent(screen.getByLabelText("Cargo"), "blur");
	expect(screen.getByRole("alert")).toBeTruthy();
	jest.useRealTimers();
});
