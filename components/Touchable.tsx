import { StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/metrics";

import { Tappable, type TappableProps } from "./elements";

export type TouchableProps = TappableProps;

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, role = "button", disabled, ...props }: TouchableProps) {
	return (
		<Tappable {...props} role={role} disabled={disabled} style={[styles.target, style, disabled && styles.disabled]} />
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
	disabled: { opacity: 0.45 },
});
