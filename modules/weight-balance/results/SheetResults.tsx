import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Column, Row } from "@/components/Layout";
import { Pane } from "@/components/Pane";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";

import { CHART_HEIGHT, EnvelopeChart } from "../chart/EnvelopeChart";
import { ledgerOf } from "../sheet/ledger";
import { trimFigure } from "../sheet/summary";

import { PhaseTiles } from "./PhaseTiles";

const words = text.weightBalance.results;

type Props = {
	balance: Balance;
	result: LoadsheetResult | null;
	soFar: LoadsheetResult | null;
	unit: MassUnit;
	forFlight: boolean;
	/** The sheet's edition and database. */
	caption: string;
	/** The verdict and what follows from it. */
	children?: ReactNode;
};

/** A sheet's figures and chart, for a draft and a final sheet alike. On a phone, the verdict comes first. */
export function SheetResults({ balance, result, soFar, unit, forFlight, caption, children }: Props) {
	const formFactor = useFormFactor();
	const tiles = <PhaseTiles result={result} soFar={soFar} unit={unit} />;
	const chart = <EnvelopeChart balance={balance} result={soFar} unit={unit} />;
	const margins = result && <Margins result={result} unit={unit} />;
	const source = (
		<Column gap="hair" style={styles.source}>
			{!forFlight && (
				<Text look="smallStrong" tone="caution">
					{text.common.notForFlight}
				</Text>
			)}
			<Text look="small" tone="muted">
				{caption}
			</Text>
		</Column>
	);
	if (formFactor === "phone") {
		return (
			<>
				{children}
				{tiles}
				{margins}
				{chart}
				{source}
			</>
		);
	}
	const side = (
		<>
			{children}
			{margins}
			{source}
		</>
	);
	const isWide = formFactor === "landscape";
	// However long the reasons grow, the chart keeps its size.
	return (
		<>
			{tiles}
			<Row align={isWide ? "stretch" : "top"} style={isWide && styles.rest}>
				<View style={styles.chart}>{chart}</View>
				{isWide ? (
					<Pane style={styles.side} contentStyle={styles.scrolled}>
						{side}
					</Pane>
				) : (
					<Column style={styles.side}>{side}</Column>
				)}
			</Row>
		</>
	);
}

function Margins({ result, unit }: { result: LoadsheetResult; unit: MassUnit }) {
	const { underload } = ledgerOf(result, unit);
	return (
		<Card style={styles.margins}>
			<Figure
				label={underload < 0 ? words.overload : words.underload}
				value={formatNumber(Math.abs(underload))}
				unit={unit}
				note={words.limitedBy(result.limiting)}
				tone={underload < 0 ? "danger" : undefined}
			/>
			<Figure label={words.trim} value={trimFigure(result)} />
		</Card>
	);
}

const styles = StyleSheet.create({
	rest: { flexGrow: 1, flexBasis: 0, minHeight: CHART_HEIGHT },
	// The side column is as wide as the tile above it.
	chart: { flexGrow: 2, flexBasis: GAP.close, minWidth: 0 },
	side: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
	scrolled: { gap: GAP.close },
	margins: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
	source: { marginTop: "auto", paddingHorizontal: GAP.tight },
});
