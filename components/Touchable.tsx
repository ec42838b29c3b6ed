import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { TOUCH_TARGET } from "@/constants/metrics";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, role = "button", disabled, ...props }: TouchableProps) {
	return (
		<Pressable
			{...props}
			role={role}
			disabled={disabled}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.45 },
});
