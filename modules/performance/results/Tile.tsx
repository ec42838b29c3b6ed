import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CORNER, GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { paletteStyles } from "@/hooks/usePalette";

import { NO_FIGURE } from "../words/figures";

import { useRoom } from "./useRoom";

export type TileFigures = {
	figure: string;
	tone?: Tone;
	note?: string;
	noteTone?: Tone;
	/** In green, under the rest. */
	advice?: string;
};

export const noFigure = (note: string, noteTone?: Tone): TileFigures => ({
	figure: NO_FIGURE,
	tone: "muted",
	note,
	noteTone,
});

type Props = {
	title: string;
	/** At the title's right. */
	detail?: string;
	chosen: boolean;
	/** Keeps to a grid. Otherwise the tiles of a row fill it. */
	inGrid?: boolean;
	onPress?: () => void;
	children: ReactNode;
};

/** One option of a side table. It keeps its size while it is blank. */
export function Tile({ title, detail, chosen, inGrid, onPress, children }: Props) {
	const styles = useStyles();
	const room = useRoom();
	const style = [styles.tile, styles[inGrid ? room : "filling"], chosen && styles.chosen];
	const content = (
		<>
			<Row wrap spread gap="hair">
				<Text look="smallStrong" tone={chosen ? "accent" : "text"}>
					{title}
				</Text>
				{detail && (
					<Text look="small" tone="muted">
						{detail}
					</Text>
				)}
			</Row>
			{children}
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

export function TileBody({ figure, tone, note, noteTone = "muted", advice }: TileFigures) {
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
		minHeight: 73,
		paddingHorizontal: GAP.close + GAP.hair,
		paddingVertical: GAP.tight + GAP.hair,
		borderRadius: CORNER.control,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.field,
	},
	filling: { flexGrow: 1, flexBasis: 132 },
	little: { width: "48.4%" },
	some: { width: "32.3%" },
	ample: { width: "24.1%" },
	chosen: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
}));
