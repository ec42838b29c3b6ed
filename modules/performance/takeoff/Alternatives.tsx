import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import { isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";
import { calculateTakeoff, type Database } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { paletteStyles } from "@/hooks/usePalette";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { celsius, joined, NO_FIGURE } from "../words/figures";
import { refusalTitle } from "../words/refusal";

import { ratingOf } from "./takeoff-readout";

const words = text.takeoff;

/** A side table: the takeoff on screen with one thing changed in each row. */
export function Alternatives({ label, changing, children }: { label: string; changing: string; children: ReactNode }) {
	const styles = useStyles();
	const heads = [
		[changing, styles.name],
		[text.results.figures.flaps, styles.flap],
		[words.tables.thrust, styles.thrust],
		[text.results.figures.limit, styles.limit],
	] as const;
	return (
		<View role="radiogroup" aria-label={label}>
			<Row aria-hidden style={[styles.cells, styles.heads]}>
				{heads.map(([head, style], at) => (
					<Text key={at} look="eyebrow" style={style}>
						{head}
					</Text>
				))}
			</Row>
			{children}
		</View>
	);
}

type RowProps = {
	name: string;
	detail?: string;
	warning?: string;
	chosen: boolean;
	onPress: () => void;
	database: Database;
	/** Without it the row has no figures. */
	input: TakeoffInput | null | undefined;
};

export function Alternative({ name, detail, warning, chosen, onPress, database, input }: RowProps) {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-checked={chosen}
			onPress={onPress}
			style={[styles.cells, styles.row, chosen && styles.chosen]}
		>
			<Row wrap align="baseline" style={styles.name}>
				<Text look="strong" tone={chosen ? "accent" : "text"}>
					{name}
				</Text>
				{detail && (
					<Text look="small" tone="muted">
						{detail}
					</Text>
				)}
				{warning && (
					<Text look="smallStrong" tone="caution">
						{warning}
					</Text>
				)}
			</Row>
			{input && <Answer database={database} input={input} />}
		</Touchable>
	);
}

function Answer({ database, input }: { database: Database; input: TakeoffInput }) {
	const styles = useStyles();
	const { mass } = useUnits();
	const answer = calculateTakeoff(database, input);
	if (isRefusal(answer)) {
		return (
			<Text tone="danger" style={styles.refusal}>
				{refusalTitle(answer)}
			</Text>
		);
	}
	const { flap, assumedTempC, limitWeightKg, limitCode, valid } = answer;
	const temperature = assumedTempC === null ? words.fullThrust : celsius(assumedTempC);
	return (
		<>
			<Text look="strong" style={styles.flap}>
				{flap}
			</Text>
			<Text look="strong" tone={valid ? undefined : "danger"} style={styles.thrust}>
				{joined([ratingOf(answer)?.valueLabel, valid ? temperature : text.results.verdicts.overweight])}
			</Text>
			<Text style={styles.limit}>
				{limitWeightKg === null ? NO_FIGURE : formatQuantity(limitWeightKg, mass, "down")}
				<Text look="small" tone="muted">{` ${words.shortCode(limitCode)}`}</Text>
			</Text>
		</>
	);
}

const useStyles = paletteStyles((palette) => ({
	cells: { flexDirection: "row", alignItems: "center", gap: 0, paddingHorizontal: GAP.wide },
	heads: { paddingVertical: GAP.tight },
	row: { borderTopWidth: 1, borderColor: palette.line },
	chosen: { backgroundColor: palette.accentSoft },
	name: { width: "32%", rowGap: 0 },
	flap: { width: "15%" },
	thrust: { width: "27%" },
	limit: { width: "26%" },
	refusal: { width: "68%" },
}));
