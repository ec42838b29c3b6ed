import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import { LETTERING, type Lettering } from "@/constants/lettering";
import type { Tone } from "@/constants/palettes";
import { paletteStyles } from "@/hooks/usePalette";

/** Keeps a line's height while it has nothing to say, so that what lies below does not move. */
export const EMPTY_LINE = "\u00a0";

/** The largest figures are legible as they are, and would push the rest of a result out of view. */
const MOST_GROWTH: Partial<Record<Lettering, number>> = { hero: 1, figure: 1.1 };

type Props = TextProps & { "aria-level"?: number } & { look?: Lettering; tone?: Tone };

export function Text({ look = "body", tone, style, ...props }: Props) {
	const ink = useTones()[tone ?? (look === "eyebrow" ? "muted" : "text")];
	// Inter's tabular figures widen the hyphen too, which pulls a registration apart.
	const hyphenated = [props.children].flat().some((child) => typeof child === "string" && child.includes("-"));
	return (
		<NativeText
			maxFontSizeMultiplier={MOST_GROWTH[look] ?? 1.6}
			{...props}
			style={[!hyphenated && styles.figures, looks[look], ink, style]}
		/>
	);
}

const looks = StyleSheet.create(LETTERING);

const styles = StyleSheet.create({ figures: { fontVariant: ["tabular-nums"] } });

const useTones = paletteStyles((palette) => ({
	text: { color: palette.text },
	muted: { color: palette.muted },
	accent: { color: palette.accent },
	onAccent: { color: palette.onAccent },
	good: { color: palette.good },
	caution: { color: palette.caution },
	danger: { color: palette.danger },
	landing: { color: palette.landing },
	zeroFuel: { color: palette.zeroFuel },
	landingWeight: { color: palette.landingWeight },
}));
