import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { GAP, WIDTH } from "@/constants/metrics";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; hint?: string; children?: ReactNode };

/** Stands where content would be, and says what to do next. */
export function EmptyState({ icon, title, hint, children }: Props) {
	return (
		<Column style={styles.centre}>
			<Icon name={icon} size={40} tone="muted" />
			<Text look="heading" style={styles.words}>
				{title}
			</Text>
			{hint && (
				<Text tone="muted" style={styles.words}>
					{hint}
				</Text>
			)}
			{children}
		</Column>
	);
}

export function Spinner() {
	return <ActivityIndicator aria-label={text.common.loading} color={usePalette().muted} style={styles.centre} />;
}

const styles = StyleSheet.create({
	centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: GAP.section },
	words: { textAlign: "center", maxWidth: WIDTH.dialog },
});
