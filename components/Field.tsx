import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { Text } from "./Text";

/** iOS's number pads have no minus sign. On an iPad they also float over the form, and swallow the next tap. */
const IOS_FIGURES = { keyboardType: "numbers-and-punctuation" } as const;

const KEYPADS = {
	text: { autoCapitalize: "none" },
	code: { autoCapitalize: "characters" },
	whole: Platform.OS === "ios" ? IOS_FIGURES : { inputMode: "numeric" },
	decimal: Platform.OS === "ios" ? IOS_FIGURES : { inputMode: "decimal" },
	// A browser's number pad may lack the minus sign too.
	signed: Platform.select<TextInputProps>({ ios: IOS_FIGURES, android: { keyboardType: "numeric" }, default: {} }),
	wind: { ...Platform.select({ ios: IOS_FIGURES }), autoCapitalize: "characters" },
} satisfies Record<string, TextInputProps>;

/** Half-typed text is often wrong for a moment, so a message waits for a pause. */
const TYPING_PAUSE_MS = 900;

export type FieldProps = FieldFrameProps &
	Omit<TextInputProps, "style" | "onChange" | "onChangeText"> & {
		value: string;
		onChange: (text: string) => void;
		keypad?: keyof typeof KEYPADS;
		/** Inside the box, at its right: a unit, or a capacity. */
		suffix?: string;
		before?: ReactNode;
		after?: ReactNode;
		ref?: Ref<TextInput>;
	};

export function Field(props: FieldProps) {
	const { label, hideLabel, note, problem, atFault, grow, style, ...control } = props;
	const { keypad = "text", suffix, before, after, onChange, onFocus, onBlur, ref, ...input } = control;
	const styles = useFieldStyles();
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	const [pausedAt, setPausedAt] = useState<string>();
	const box = useRef<TextInput>(null);
	useImperativeHandle(ref, () => box.current as TextInput, []);
	// Typing replaces a figure, so that digits are never added to the old one. A browser would select a moment late,
	// and swallow a fast typist's first digit.
	const selectsAll = keypad !== "text" && keypad !== "code" && Platform.OS !== "web";

	const { value } = input;
	useEffect(() => {
		if (!problem) return;
		const timer = setTimeout(() => setPausedAt(value), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [problem, value]);
	const shownProblem = !focused || pausedAt === value ? problem : undefined;

	return (
		<FieldFrame {...{ label, hideLabel, note, atFault, grow, style, focused }} problem={shownProblem}>
			{before}
			<TextInput
				ref={box}
				selectTextOnFocus={selectsAll}
				aria-label={label}
				aria-invalid={atFault || !!shownProblem}
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				maxFontSizeMultiplier={1.4}
				placeholderTextColor={palette.muted}
				{...KEYPADS[keypad]}
				{...input}
				onChangeText={onChange}
				onFocus={(event) => {
					// iOS heeds `selectTextOnFocus` when code moves the focus, but not on a tap.
					if (selectsAll && Platform.OS === "ios") box.current?.setSelection(0, value.length);
					setFocused(true);
					setPausedAt(value);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				style={styles.control}
			/>
			{!!suffix && (
				<Text look="small" tone="muted" style={styles.suffix}>
					{suffix}
				</Text>
			)}
			{after}
		</FieldFrame>
	);
}
