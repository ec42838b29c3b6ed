import type { ReactNode } from "react";
import { type StyleProp, type ViewStyle, View } from "react-native";

import { LETTERING } from "@/constants/lettering";
import { CORNER, GAP, TOUCH_TARGET } from "@/constants/metrics";
import { paletteStyles } from "@/hooks/usePalette";

import { Column } from "./Layout";
import { Text } from "./Text";

export type FieldFrameProps = {
	label: string;
	/** Keeps the label for screen readers only, where the layout already says it. */
	hideLabel?: boolean;
	/** Under the field, such as where its value came from. */
	note?: string;
	/** Under the field, in red. */
	problem?: string;
	/** Marks the field in red for a reason that is given elsewhere. */
	atFault?: boolean;
	/** Shares a row equally with the other fields in it. */
	grow?: boolean;
	style?: StyleProp<ViewStyle>;
};

type Props = FieldFrameProps & { focused?: boolean; children: ReactNode };

/** The label, box and message that every kind of field shares. */
export function FieldFrame({ label, hideLabel, note, problem, atFault, grow, style, focused, children }: Props) {
	const styles = useFieldStyles();
	const message = problem ?? note;
	return (
		<Column gap="hair" grow={grow} style={style}>
			{!hideLabel && (
				<Text look="small" tone="muted" numberOfLines={1}>
					{label}
				</Text>
			)}
			<View style={[styles.box, focused && styles.focused, (atFault || !!problem) && styles.atFault]}>{children}</View>
			{message && (
				<Text look="small" tone={problem ? "danger" : "muted"} role={problem ? "alert" : undefined}>
					{message}
				</Text>
			)}
		</Column>
	);
}

export const useFieldStyles = paletteStyles((palette) => ({
	box: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: CORNER.control,
		borderWidth: 1,
		borderColor: palette.fieldLine,
		backgroundColor: palette.field,
	},
	focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
	atFault: { borderColor: palette.danger, backgroundColor: palette.dangerSoft },
	control: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: GAP.close + GAP.hair,
		paddingVertical: 0,
		borderWidth: 0,
		borderRadius: CORNER.control,
		backgroundColor: "transparent",
		color: palette.text,
		fontFamily: LETTERING.heading.fontFamily,
		fontSize: LETTERING.heading.fontSize,
		// The box shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	suffix: { paddingRight: GAP.close + GAP.hair, marginLeft: -GAP.close },
}));
