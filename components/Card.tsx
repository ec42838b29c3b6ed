import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import type { Signal } from "@/constants/palettes";
import { paletteStyles, usePalette } from "@/hooks/usePalette";

import { Row } from "./Layout";
import { Text } from "./Text";

type Props = ViewProps & {
	title?: string;
	/** A chip or link at the title's right. */
	action?: ReactNode;
	signal?: Signal;
};

export function Card({ title, action, signal, style, children, ...props }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<View {...props} style={[styles.card, signal && { borderColor: palette[signal] }, style]}>
			{title && (
				<Row spread wrap>
					<Text look="eyebrow" tone={signal} role="heading" aria-level={2} style={styles.title}>
						{title}
					</Text>
					{action && <Row style={styles.action}>{action}</Row>}
				</Row>
			)}
			{children}
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	card: {
		gap: GAP.close,
		padding: GAP.normal,
		borderRadius: CORNER.card,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	title: { flexShrink: 1 },
	// The touch target reaches into the card's padding, so that the title row stays low.
	action: { marginVertical: -GAP.close, flexShrink: 1 },
}));
