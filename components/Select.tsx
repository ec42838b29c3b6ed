import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { GAP, TOUCH_TARGET } from "@/constants/metrics";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { Button } from "./Button";
import type { Option } from "./Chip";
import { Dialog } from "./Dialog";
import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = FieldFrameProps & {
	options: readonly Option<Value>[];
	/** `null` while nothing is chosen. */
	value: Value | null;
	onChange: (value: Value) => void;
	disabled?: boolean;
};

const NOTHING = -1;

/** One of a list, through the platform's picker. Our own text shows the choice, so it looks the same everywhere. */
export function Select<Value extends string>({ options, value, onChange, disabled, ...frame }: Props<Value>) {
	const fieldStyles = useFieldStyles();
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	const chosen = options.find((option) => option.value === value);
	const shown = chosen?.label ?? text.common.choose;
	const wheel = Platform.OS === "ios";

	const picker = (
		<Picker<Value | typeof NOTHING>
			// Android's picker does not pass `aria-label` on.
			accessibilityLabel={frame.label}
			mode="dropdown"
			enabled={!disabled}
			selectedValue={chosen?.value ?? NOTHING}
			onValueChange={(picked) => {
				const option = options.find((each) => each.value === picked);
				if (option) onChange(option.value);
			}}
			onFocus={() => setFocused(true)}
			onBlur={() => setFocused(false)}
			style={!wheel && [styles.picker, { color: palette.text, backgroundColor: palette.field }]}
			itemStyle={{ color: palette.text }}
		>
			{!chosen && <Picker.Item value={NOTHING} label={shown} />}
			{options.map((option) => (
				<Picker.Item key={option.value} value={option.value} label={option.label} />
			))}
		</Picker>
	);

	return (
		<FieldFrame {...frame} focused={focused}>
			<View aria-hidden style={styles.face}>
				<Text
					look={chosen ? "heading" : "body"}
					tone={chosen ? "text" : "muted"}
					numberOfLines={1}
					style={styles.shown}
				>
					{shown}
				</Text>
				{!disabled && <Icon name="chevron-down" size={16} tone="muted" />}
			</View>
			{wheel ? (
				<Touchable
					aria-label={frame.label}
					aria-valuetext={shown}
					disabled={disabled}
					onPress={() => setFocused(true)}
					style={fieldStyles.control}
				/>
			) : (
				picker
			)}
			{wheel && focused && (
				<Dialog
					title={frame.label}
					onClose={() => setFocused(false)}
					actions={<Button kind="primary" label={text.common.done} onPress={() => setFocused(false)} />}
				>
					{picker}
				</Dialog>
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	face: {
		position: "absolute",
		inset: 0,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: GAP.close + GAP.hair,
		paddingRight: GAP.close,
		pointerEvents: "none",
	},
	shown: { flex: 1 },
	// Any border, corner or outline makes React Native wrap the background, on which Android's picker then crashes.
	picker: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, opacity: 0 },
});
