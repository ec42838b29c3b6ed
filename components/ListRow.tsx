import type { ReactNode } from "react";
import { View } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import { paletteStyles } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
	title: string;
	detail?: string;
	icon?: IconName;
	/** At the right, inside the touch target: badges, not buttons. */
	badges?: ReactNode;
	/** At the right, outside the touch target. */
	actions?: ReactNode;
	selected?: boolean;
	onPress?: () => void;
	children?: ReactNode;
};

export function ListRow({ title, detail, icon, badges, actions, selected, onPress, children }: Props) {
	const styles = useStyles();
	const Main = onPress ? Touchable : View;
	return (
		<View style={[styles.row, selected && styles.selected]}>
			<Main {...(onPress && { onPress })} style={styles.main}>
				{icon && <Icon name={icon} size={22} tone="accent" />}
				<Column grow gap="hair">
					<Text look="strong">{title}</Text>
					{detail && (
						<Text look="small" tone="muted">
							{detail}
						</Text>
					)}
					{children}
				</Column>
				{badges && <View style={styles.badges}>{badges}</View>}
				{onPress && !actions && <Icon name={selected ? "checkmark" : "chevron-forward"} size={18} tone="muted" />}
			</Main>
			{actions && <View style={styles.actions}>{actions}</View>}
		</View>
	);
}

const useStyles = paletteStyles((palette) => ({
	row: {
		flexDirection: "row",
		borderRadius: CORNER.card,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	selected: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
	main: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.normal, padding: GAP.normal },
	badges: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: GAP.tight, maxWidth: "45%" },
	actions: { flexDirection: "row", alignItems: "center", paddingRight: GAP.close },
}));
