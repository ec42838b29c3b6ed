import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Text } from "@/components/Text";
import { text } from "@/i18n";

const words = text.weightBalance.entry;

type Props = { place: string; share: number; isOver: boolean; caption: string; children?: ReactNode };

/** How full a zone or a hold is. */
export function Capacity({ place, share, isOver, caption, children }: Props) {
	return (
		<Column gap="hair">
			<Meter label={words.fullness(place)} share={share} signal={isOver ? "danger" : "accent"} />
			<Row gap="hair">
				<Text look="small" tone={isOver ? "danger" : "muted"} style={styles.caption}>
					{caption}
				</Text>
				{children}
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
