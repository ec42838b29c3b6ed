import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import { MODULES } from "@/data/modules";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

const TABS = [
	{ id: "index", icon: "home-outline", label: text.frame.titles.home } as const,
	...MODULES.map(({ id, icon }) => ({ id, icon, label: text.frame.modules[id].tab })),
];

/** A phone reaches the rest from Home. */
const TABS_ON_A_PHONE = 5;

export function TabBar({ current, onOpen }: { current: string | undefined; onOpen: (name: string) => void }) {
	const styles = useStyles();
	const formFactor = useFormFactor();
	const { bottom } = useSafeAreaInsets();
	const tabs = formFactor === "phone" ? TABS.slice(0, TABS_ON_A_PHONE) : TABS;
	return (
		<View role="tablist" aria-label={text.frame.tabs} style={[styles.bar, { paddingBottom: bottom }]}>
			{tabs.map(({ id, icon, label }) => {
				const tone = id === current ? "accent" : "muted";
				return (
					<Touchable
						key={id}
						role="tab"
						aria-selected={id === current}
						onPress={() => onOpen(id)}
						style={[styles.tab, formFactor === "landscape" && styles.beside, id === current && styles.current]}
					>
						<Icon name={icon} size={22} tone={tone} />
						<Text look="smallStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
							{label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	bar: { flexDirection: "row", borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.bar },
	tab: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: GAP.tight,
		minHeight: 50,
		borderTopWidth: 2,
		borderColor: "transparent",
	},
	beside: { flexDirection: "row", gap: GAP.close },
	current: { borderColor: palette.accent },
}));
