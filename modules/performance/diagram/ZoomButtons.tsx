import { View } from "react-native";

import { IconButton } from "@/components/Button";
import { CORNER, GAP } from "@/constants/metrics";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { MOST_ZOOM } from "./viewport";

const STEP = 2;

type Props = { factor: number; onZoom: (by: number) => void; onReset: () => void };

export function ZoomButtons({ factor, onZoom, onReset }: Props) {
	const styles = useStyles();
	const words = text.diagram;
	return (
		<View style={styles.buttons}>
			<View style={styles.pill} />
			{factor > 1 && <IconButton icon="scan-outline" label={words.wholeRunway} onPress={onReset} />}
			<IconButton icon="remove" label={words.zoomOut} disabled={factor === 1} onPress={() => onZoom(1 / STEP)} />
			<IconButton icon="add" label={words.zoomIn} disabled={factor === MOST_ZOOM} onPress={() => onZoom(STEP)} />
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	buttons: { position: "absolute", top: 0, right: GAP.close, flexDirection: "row" },
	// As low as a chip, behind buttons that keep their full touch target.
	pill: {
		position: "absolute",
		inset: 0,
		marginVertical: GAP.tight + 1,
		borderRadius: CORNER.pill,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.field,
	},
}));
