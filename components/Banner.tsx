import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { CORNER, GAP } from "@/constants/metrics";
import type { Signal } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export const SIGNAL_ICONS: Record<Signal, IconName> = {
	accent: "information-circle",
	good: "checkmark-circle",
	caution: "warning",
	danger: "close-circle",
};

type Props = ViewProps & { signal: Signal; title: string; detail?: string; action?: ReactNode };

export function Banner({ signal, title, detail, action, children, style, ...props }: Props) {
	const palette = usePalette();
	const colours = { borderColor: palette[signal], backgroundColor: palette[`${signal}Soft`] };
	const role = signal === "danger" || signal === "caution" ? "alert" : "status";
	const words = (
		<Row align="top" style={!!action && styles.words}>
			<Icon name={SIGNAL_ICONS[signal]} tone={signal} />
			<Column grow gap="hair">
				<Text look="strong" tone={signal}>
					{title}
				</Text>
				{detail && <Text look="small">{detail}</Text>}
			</Column>
		</Row>
	);
	return (
		<Column role={role} gap="tight" {...props} style={[styles.banner, colours, style]}>
			{action ? (
				<Row wrap style={styles.head}>
					{words}
					{action}
				</Row>
			) : (
				words
			)}
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: GAP.normal, paddingVertical: GAP.close, borderRadius: CORNER.card, borderWidth: 1 },
	head: { justifyContent: "flex-end" },
	words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
