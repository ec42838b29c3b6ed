import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import type { LengthUnit, MassUnit } from "@/contract/units";
import { figureIn } from "@/formats/figures";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { NO_FIGURE } from "../words/figures";

const words = text.performance.result;

/** A row of figures in columns of these relative widths. A missing one keeps its column, but on a phone. */
export function Figures({ columns, children }: { columns: number[]; children: ReactNode }) {
	const phone = useFormFactor() === "phone";
	return (
		<Row wrap={phone} align="top">
			{Children.map(children, (figure, index) =>
				phone ? (
					figure && <View style={styles.third}>{figure}</View>
				) : (
					<View style={{ flex: columns[index] }}>{figure}</View>
				),
			)}
		</Row>
	);
}

export function LimitWeight({ limitKg, code }: { limitKg: number | null; code: string }) {
	const { mass } = useUnits();
	const figure = limitKg === null ? { value: NO_FIGURE } : { value: figureIn(limitKg, mass, "down"), unit: mass };
	return <Figure look="title" label={words.limit} note={code} {...figure} />;
}

/** What is left, in red once it is overdrawn. */
export function Margin({ label, value, unit }: { label: string; value: number; unit: MassUnit | LengthUnit }) {
	const tone = value < 0 ? "danger" : undefined;
	return <Figure look="heading" label={label} value={figureIn(value, unit, "down")} unit={unit} tone={tone} />;
}

const styles = StyleSheet.create({ third: { minWidth: "31%" } });
