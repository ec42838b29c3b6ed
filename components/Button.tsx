import { ActivityIndicator } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { paletteStyles, usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
	primary: "onAccent",
	outline: "text",
	soft: "accent",
	danger: "danger",
	link: "accent",
} satisfies Record<string, Tone>;

type Props = TouchableProps & { label: string; kind?: keyof typeof TONES; icon?: IconName; busy?: boolean };

export function Button({ label, kind = "outline", icon, busy = false, disabled, style, ...props }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	const tone = TONES[kind];
	return (
		<Touchable {...props} aria-busy={busy} disabled={disabled || busy} style={[styles.button, styles[kind], style]}>
			{busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
			<Text look={kind === "link" ? "smallStrong" : "strong"} tone={tone} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

type IconButtonProps = TouchableProps & { label: string; icon: IconName; tone?: Tone; outlined?: boolean };

export function IconButton({ label, icon, tone, outlined, style, ...props }: IconButtonProps) {
	const styles = useStyles();
	return (
		<Touchable {...props} aria-label={label} style={[styles.button, styles.square, outlined && styles.outline, style]}>
			<Icon name={icon} size={22} tone={tone} />
		</Touchable>
	);
}

const useStyles = paletteStyles((palette) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: GAP.close,
		paddingHorizontal: GAP.wide,
		borderRadius: CORNER.control,
		borderWidth: 1,
		borderColor: "transparent",
	},
	label: { flexShrink: 1, textAlign: "center" },
	square: { paddingHorizontal: 0 },
	primary: { backgroundColor: palette.accent },
	outline: { borderColor: palette.line, backgroundColor: palette.field },
	soft: { borderColor: palette.line, backgroundColor: palette.accentSoft },
	danger: { borderColor: palette.danger },
	link: { paddingHorizontal: GAP.tight },
}));
