import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Standby } from "@/components/Standby";

type Props = { figures: ReactNode; /** Shown while there are no figures. */ instead: ReactNode };

/** Gives both the one place, so that the diagram below holds still while a field is being typed. */
export function Outcome({ figures, instead }: Props) {
	return (
		<View style={styles.stack}>
			<Standby readOnly style={styles.layer}>
				{figures}
			</Standby>
			{!figures && <View style={[styles.layer, styles.over]}>{instead}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	stack: { flexDirection: "row", alignItems: "flex-start" },
	layer: { width: "100%" },
	over: { marginLeft: "-100%", alignSelf: "stretch" },
});
