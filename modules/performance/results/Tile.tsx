import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { paletteStyles } from "@/hooks/usePalette";

export type TileFigures = {
	figure: string;
	tone?: Tone;
	note?: string;
	noteTone?: Tone;
	/** In green, under the rest. */
	advice?: string;
};

type Props = { title: string; figures: TileFigures | null; chosen: boolean; onPress?: () => void };

/** One option of a side table. Without `figures` it is blank, and keeps its size. */
export function Tile({ title, figures, chosen, onPress }: Props) {
	const styles = useStyles();
	const style = [styles.tile, chosen && styles.chosen];
	const content = (
		<>
			<Text look="smallStrong" tone={chosen ? "accent" : "muted"}>
				{title}
			</Text>
			{figures && <Figures {...figures} />}
		</>
	);
	return onPress ? (
		<Touchable role="radio" aria-checked={chosen} onPress={onPress} style={style}>
			{content}
		</Touchable>
	) : (
		<View role="group" aria-label={title} style={style}>
			{content}
		</View>
	);
}

function Figures({ figure, tone, note, noteTone = "muted", advice }: TileFigures) {
	return (
		<>
			<Text look="heading" tone={tone}>
				{figure}
			</Text>
			{note && (
				<Text look="small" tone={noteTone}>
					{note}
				</Text>
			)}
			{advice && (
				<Text look="smallStrong" tone="good">
					{advice}
				</Text>
			)}
		</>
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
		minHeight: 73,
		paddingHorizontal: GAP.close + GAP.hair,
		paddingVertical: GAP.tight + GAP.hair,
		borderRadius: CORNER.control,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.field,
	},
	chosen: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
}));
