import { View } from "react-native";

import { CORNER } from "@/constants/metrics";
import type { Signal } from "@/constants/palettes";
import { paletteStyles, usePalette } from "@/hooks/usePalette";

type Props = { label: string; /** From 0 to 1. */ share: number; signal?: Signal };

/** How full something is, or how far it has come. */
export function Meter({ label, share, signal = "accent" }: Props) {
	const styles = useStyles();
	const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
	const fill = { width: `${percent}%`, backgroundColor: usePalette()[signal] } as const;
	return (
		<View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
			<View style={[styles.fill, fill]} />
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	track: { height: 5, borderRadius: CORNER.pill, backgroundColor: palette.track },
	fill: { height: 5, borderRadius: CORNER.pill },
}));
