import { View } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { paletteStyles } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = TouchableProps & {
	label: string;
	icon?: IconName;
	tone?: Tone;
	/** Makes it a toggle. */
	on?: boolean;
};

export function Chip({ label, icon, on, tone: ownTone, style, ...props }: Props) {
	const styles = useStyles();
	const tone = ownTone ?? (on ? "accent" : "text");
	return (
		<Touchable
			role={on === undefined ? "button" : "switch"}
			aria-checked={on}
			{...props}
			style={[styles.target, style]}
		>
			<View style={[styles.pill, on && styles.on]}>
				{icon && <Icon name={icon} size={16} tone={tone} />}
				<Text look="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
			</View>
		</Touchable>
	);
}

export type Option<Value> = { value: Value; label: string };

type ChoiceProps<Value> = {
	label: string;
	options: readonly Option<Value>[];
	value: Value | null;
	onChange: (value: Value) => void;
};

/** One of a few options, all in view. */
export function ChipChoice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
	return (
		<Row wrap role="radiogroup" aria-label={label} style={useStyles().choice}>
			{options.map((option) => (
				<Chip
					key={option.value}
					role="radio"
					label={option.label}
					on={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	target: { justifyContent: "center", flexShrink: 1 },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: GAP.tight + GAP.hair,
		minHeight: 34,
		paddingHorizontal: GAP.normal,
		borderRadius: CORNER.pill,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.field,
	},
	on: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
	label: { flexShrink: 1 },
	choice: { rowGap: 0, flexShrink: 1 },
}));
