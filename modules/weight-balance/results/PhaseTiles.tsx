import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { EMPTY_LINE, Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";

import { brokenSide, cgFigures } from "../sheet/cg-figures";
import { againstMaximum, LIMITING_PHASE, type Phase, PHASES, withUnit } from "../sheet/ledger";

const words = text.weightBalance.results;

type Props = { result: LoadsheetResult | null; soFar: LoadsheetResult | null; unit: MassUnit };

export function PhaseTiles({ result, soFar, unit }: Props) {
	const Frame = useFormFactor() === "phone" ? Column : Row;
	return (
		<Frame style={styles.tiles}>
			{PHASES.map((phase) => {
				const sheet = phase === "zeroFuel" ? soFar : result;
				const isLimiting = result !== null && LIMITING_PHASE[result.limiting] === phase;
				return <Tile key={phase} phase={phase} {...(sheet && describe(sheet, phase, isLimiting, unit))} />;
			})}
		</Frame>
	);
}

function describe({ phases, input }: LoadsheetResult, phase: Phase, isLimiting: boolean, unit: MassUnit) {
	const figures = phases[phase];
	const { weight, maximum, margin } = againstMaximum(figures.weightKg, figures.maxKg, unit);
	const [mac, index] = [cgFigures(figures, "macPct"), cgFigures(figures, "index")];
	const isOutside = figures.inside === false;
	const byRunway = phase === "takeoff" && figures.maxKg === input.maxTakeoffKg;
	const standing = margin < 0 ? words.over(withUnit(-margin, unit)) : isLimiting && words.limiting;
	const breach = isOutside ? ` · ${words.sides[brokenSide(figures) ?? "neither"]}` : "";
	return {
		weight: formatNumber(weight),
		maximum: text.weightBalance.entry.of(withUnit(maximum, unit)),
		remark: [standing, byRunway && words.runwayLimited].filter(Boolean).join(" · "),
		isOver: margin < 0,
		isOutside,
		cg: mac && words.mac(mac.value) + breach,
		limits: mac?.limits && words.limits(mac.limits),
		index: index && words.index(index.value, index.limits),
	};
}

function Tile(props: { phase: Phase } & Partial<ReturnType<typeof describe>>) {
	const { phase, weight, maximum, remark, isOver, isOutside, cg, limits, index } = props;
	const name = words.phases[phase];
	return (
		<Card role="group" aria-label={name} signal={isOver || isOutside ? "danger" : undefined} style={styles.tile}>
			<Row spread>
				<Text look="eyebrow">{name}</Text>
				<Text look={isOver ? "smallStrong" : "small"} tone={isOver ? "danger" : "muted"} style={styles.remark}>
					{remark || EMPTY_LINE}
				</Text>
			</Row>
			<Row wrap align="baseline" gap="tight" style={styles.weight}>
				<Text look="figure" tone={isOver ? "danger" : weight ? "text" : "muted"}>
					{weight ?? words.noFigure}
				</Text>
				<Text look="small" tone="muted">
					{maximum && ` ${maximum}`}
				</Text>
			</Row>
			<Text look="strong" tone={isOutside ? "danger" : "text"}>
				{cg ?? EMPTY_LINE}
			</Text>
			<Text look="small" tone="muted">
				{`${limits ?? EMPTY_LINE}\n${index ?? EMPTY_LINE}`}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flexShrink: 1, width: "100%", gap: 0, paddingVertical: GAP.close },
	remark: { flexShrink: 1, textAlign: "right" },
	weight: { rowGap: 0 },
});
