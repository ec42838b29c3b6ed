import { type ReactNode, type Ref, useEffect, useState } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { Text } from "./Text";

// On the web the selection comes a moment late, and could swallow the first digit of a fast typist.
const selectTextOnFocus = Platform.OS !== "web";

const PUNCTUATED = "numbers-and-punctuation";

/** iOS's number pads have no minus sign, and a browser's may have none either. */
const KEYPADS = {
	text: { autoCapitalize: "none" },
	code: { autoCapitalize: "characters" },
	whole: { inputMode: "numeric", selectTextOnFocus },
	decimal: { inputMode: "decimal", selectTextOnFocus },
	signed: { keyboardType: Platform.select({ ios: PUNCTUATED, android: "numeric" }), selectTextOnFocus },
	wind: { keyboardType: Platform.select({ ios: PUNCTUATED }), autoCapitalize: "characters", selectTextOnFocus },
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
	const { keypad = "text", suffix, before, after, onChange, onFocus, onBlur, ...input } = control;
	const styles = useFieldStyles();
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	const [pausedAt, setPausedAt] = useState<string>();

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
