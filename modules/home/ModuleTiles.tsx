import { router } from "expo-router";

import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CORNER, GAP } from "@/constants/metrics";
import { MODULES } from "@/data/modules";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

/** The three calculations lead the list, and get a row to themselves. */
const CALCULATIONS = 3;

export function ModuleTiles() {
	const styles = useStyles();
	const phone = useFormFactor() === "phone";
	return (
		<Row wrap align="stretch" gap="normal">
			{MODULES.map(({ id, icon, route }, index) => {
				const leading = index < CALCULATIONS;
				const tablet = leading ? styles.third : styles.quarter;
				return (
					<Touchable
						key={id}
						onPress={() => router.navigate(route)}
						style={[styles.tile, leading && styles.leading, phone ? styles.half : tablet]}
					>
						<Icon name={icon} size={leading ? 34 : 28} tone="accent" />
						<Column gap="hair">
							<Text look={leading && !phone ? "title" : "heading"}>{text.frame.modules[id].title}</Text>
							<Text look="small" tone="muted">
								{text.home.tiles[id]}
							</Text>
						</Column>
					</Touchable>
				);
			})}
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	tile: {
		flexGrow: 1,
		gap: GAP.wide,
		padding: GAP.wide,
		borderRadius: CORNER.card,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	leading: { backgroundColor: palette.accentSoft },
	half: { flexBasis: "40%" },
	third: { flexBasis: "30%", minHeight: 184, justifyContent: "space-between" },
	quarter: { flexBasis: "20%", minHeight: 148, justifyContent: "space-between" },
}));
