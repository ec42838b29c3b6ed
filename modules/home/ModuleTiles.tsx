import { router } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CORNER, GAP } from "@/constants/metrics";
import { MODULES } from "@/data/modules";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { RunwayState, SheetState } from "./LegState";

/** The three calculations lead the list, get a row to themselves, and show the leg. */
const LEG_STATES: Partial<Record<(typeof MODULES)[number]["id"], ReactElement>> = {
	"weight-balance": <SheetState />,
	takeoff: <RunwayState kind="takeoff" />,
	landing: <RunwayState kind="landing" />,
};

export function ModuleTiles() {
	const styles = useStyles();
	const phone = useFormFactor() === "phone";
	return (
		<Row wrap align="stretch" gap="normal">
			{MODULES.map(({ id, icon, route }) => {
				const state = LEG_STATES[id];
				const leading = [styles.leading, phone ? styles.whole : styles.third];
				const other = phone ? styles.half : styles.quarter;
				return (
					<Touchable key={id} onPress={() => router.navigate(route)} style={[styles.tile, state ? leading : other]}>
						<Icon name={icon} size={28} tone="accent" />
						<Column gap="hair">
							<Text look={state && !phone ? "title" : "heading"}>{text.frame.modules[id].title}</Text>
							{state ?? (
								<Text look="small" tone="muted">
									{text.home.tiles[id]}
								</Text>
							)}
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
		gap: GAP.close,
		padding: GAP.wide,
		borderRadius: CORNER.card,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	leading: { backgroundColor: palette.accentSoft },
	whole: { flexBasis: "100%" },
	half: { flexBasis: "40%" },
	third: { flexBasis: "30%", minHeight: 184 },
	quarter: { flexBasis: "20%", minHeight: 112 },
}));
