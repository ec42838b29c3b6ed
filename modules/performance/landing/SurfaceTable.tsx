import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LandingInput } from "@/contract/landing";
import type { Database } from "@/engine";
import { text } from "@/i18n";

export type SurfaceTableProps = {
	database: Database;
	/** `null` while the inputs are incomplete: the table is then blank. */
	input: LandingInput | null;
	/** The chosen setting's name. */
	braking: string;
};

/** A side table of the landing on screen, on other surfaces. */
export function SurfaceTable({ braking, children }: { braking: string; children: ReactNode }) {
	return (
		<Column style={styles.table}>
			<Text look="eyebrow">{text.landing.withBraking(braking)}</Text>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({ table: { padding: GAP.normal, paddingTop: GAP.close } });
