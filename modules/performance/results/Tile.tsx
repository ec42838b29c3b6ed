import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Row } from "@/components/Layout";
import { EMPTY_LINE, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { paletteStyles } from "@/hooks/usePalette";

export type TileFigures = {
	figure: string;
	tone?: Tone;
	note?: string;
	noteTone?: Tone;
};

type Props = {
	title: string;
	chosen: boolean;
	/** Without them the tile is blank, and as high as with them. */
	figures: TileFigures | null | undefined;
	onPress?: () => void;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
};

export function Tile({ title, chosen, figures, onPress, style, children }: Props) {
	const styles = useStyles();
	const frame = [styles.tile, chosen && styles.chosen, style];
	const content = (
		<>
			<Text look="smallStrong" tone={chosen ? "accent" : "text"}>
				{title}
			</Text>
			<Text look="heading" tone={figures?.tone}>
				{figures?.figure ?? EMPTY_LINE}
			</Text>
			<Text look="small" tone={figures?.noteTone ?? "muted"}>
				{figures?.note ?? EMPTY_LINE}
			</Text>
			{children}
		</>
	);
	return onPress ? (
		<Touchable role="radio" aria-checked={chosen} onPress={onPress} style={frame}>
			{content}
		</Touchable>
	) : (
		<View role="group" aria-label={title} style={frame}>
			{content}
		</View>
	);
}

/** Tiles side by side, as many as fit. With a label, they are a choice. */
export function Tiles({ label, children }: { label?: string; children: ReactNode }) {
	return (
		<Row wrap align="stretch" role={label ? "radiogroup" : undefined} aria-label={label}>
			{children}
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	tile: {
		flexGrow: 1,
		flexBasis: 132,
		paddingHorizontal: GAP.close + GAP.hair,
		paddingVertical: GAP.hair,
		borderRadius: CORNER.control,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.field,
	},
	chosen: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
}));
