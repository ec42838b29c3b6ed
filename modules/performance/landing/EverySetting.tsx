import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";
import type { LandingResult } from "@/contract/landing";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Tile, Tiles } from "../results/Tile";

import { distanceFigures } from "./distance-tile";

type Props = {
	settings: { id: string; label: string }[];
	chosen: string | null;
	/** Without it the tiles are blank, and can still be chosen. */
	result: LandingResult | undefined;
	/** Without it the table is read-only. */
	onChoose?: (braking: string) => void;
};

export function EverySetting({ settings, chosen, result, onChoose }: Props) {
	const { length } = useUnits();
	const distanceOf = (id: string) => result?.distances.find(({ setting }) => setting === id);
	return (
		<View style={styles.table}>
			<Tiles label={onChoose && text.landing.everySetting}>
				{settings.map(({ id, label }) => (
					<Tile
						key={id}
						title={label}
						chosen={id === chosen}
						figures={result && distanceFigures(result, distanceOf(id), length)}
						onPress={onChoose && (() => onChoose(id))}
					/>
				))}
			</Tiles>
		</View>
	);
}

const styles = StyleSheet.create({ table: { paddingHorizontal: GAP.close, paddingBottom: GAP.close } });
