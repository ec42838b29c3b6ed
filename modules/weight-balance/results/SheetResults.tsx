import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/Layout";
import { Pane, type PaneHandle } from "@/components/Pane";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";

import { CHART_HEIGHT, EnvelopeChart } from "../chart/EnvelopeChart";
import type { Envelope } from "../chart/marks";
import { PHASES } from "../sheet/ledger";

import { Margins } from "./Margins";
import { PhaseTiles } from "./PhaseTiles";

export type ResultsProps = {
	balance: Balance;
	result: LoadsheetResult | null;
	soFar: LoadsheetResult | null;
	unit: MassUnit;
	forFlight: boolean;
	/** The sheet's edition and database, and a link beside them. */
	caption: string;
	link?: ReactNode;
	/** The verdict and what follows from it. */
	children?: ReactNode;
	/** What stands below the margins. */
	offers?: ReactNode;
	/** Takes the height that is left on the screen, where it otherwise has a height of its own. */
	fills?: boolean;
};

/** Until the user picks one, the envelope in front is the first that is broken, or else the takeoff's. */
function envelopeToShow(sheet: LoadsheetResult | null): Envelope {
	const broken = PHASES.find((phase) => sheet?.phases[phase].inside === false);
	return broken ?? (sheet?.blocks.includes("BURN_CG") ? "inFlight" : "takeoff");
}

/** A sheet's figures and chart, for a draft and a final sheet alike. On a phone, the verdict comes first. */
export function SheetResults({
	balance,
	result,
	soFar,
	unit,
	forFlight,
	caption,
	link,
	children,
	offers,
	fills,
}: ResultsProps) {
	const isPhone = useFormFactor() === "phone";
	const [chosen, setChosen] = useState<Envelope>();
	const front = chosen ?? envelopeToShow(soFar);
	// A limit is accepted at the foot of this column, and its verdict is at the top.
	const side = useRef<PaneHandle>(null);
	const { maxTakeoffKg, maxLandingKg } = soFar?.input ?? {};
	useEffect(() => {
		side.current?.scrollTo(0);
	}, [maxTakeoffKg, maxLandingKg]);

	const tiles = <PhaseTiles result={result} soFar={soFar} unit={unit} front={front} onChoose={setChosen} />;
	const chart = <EnvelopeChart balance={balance} result={soFar} unit={unit} front={front} onChoose={setChosen} />;
	const margins = <Margins result={result} unit={unit} />;
	const source = (
		<Row style={styles.source}>
			<Column grow gap="hair">
				{!forFlight && (
					<Text look="smallStrong" tone="caution">
						{text.common.notForFlight}
					</Text>
				)}
				<Text look="small" tone="muted">
					{caption}
				</Text>
			</Column>
			{link}
		</Row>
	);
	if (isPhone) {
		return (
			<>
				{children}
				{tiles}
				{margins}
				{offers}
				<View style={styles.usual}>{chart}</View>
				{source}
			</>
		);
	}
	// However long the reasons grow, the chart keeps its size.
	return (
		<>
			{tiles}
			<Row align="stretch" style={fills ? styles.rest : styles.usual}>
				<View style={styles.chart}>{chart}</View>
				<Pane ref={side} style={styles.side} contentStyle={styles.scrolled}>
					{children}
					{margins}
					{offers}
					{source}
				</Pane>
			</Row>
		</>
	);
}

const styles = StyleSheet.create({
	rest: { flexGrow: 1, flexBasis: 0, minHeight: CHART_HEIGHT.least },
	usual: { height: CHART_HEIGHT.usual },
	// The side column is as wide as the tile above it.
	chart: { flexGrow: 2, flexBasis: GAP.close, minWidth: 0 },
	side: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
	scrolled: { gap: GAP.close },
	source: { marginTop: "auto", paddingLeft: GAP.tight },
});
