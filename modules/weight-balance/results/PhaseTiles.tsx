import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { EMPTY_LINE, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { useFormFactor } from "@/hooks/useFormFactor";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { Shape } from "../chart/Shape";
import { colourOf, type Envelope } from "../chart/marks";
import { brokenSide, cgFigures } from "../sheet/cg-figures";
import { againstMaximum, LIMITING_WEIGHT, type Phase, PHASES, withUnit } from "../sheet/ledger";

const words = text.weightBalance.results;

type Choice = { onChoose: (envelope: Envelope) => void };
type Props = Choice & {
	result: LoadsheetResult | null;
	soFar: LoadsheetResult | null;
	unit: MassUnit;
	front: Envelope;
};

/** A tap on a tile brings its envelope forward on the chart. */
export function PhaseTiles({ result, soFar, unit, front, onChoose }: Props) {
	const Frame = useFormFactor() === "phone" ? Column : Row;
	return (
		<Frame style={styles.tiles}>
			{PHASES.map((phase) => {
				const sheet = phase === "zeroFuel" ? soFar : result;
				const isLimiting = result !== null && LIMITING_WEIGHT[result.limiting] === phase;
				const figures = sheet && describe(sheet, phase, isLimiting, unit);
				return <Tile key={phase} phase={phase} isFront={phase === front} onChoose={onChoose} {...figures} />;
			})}
		</Frame>
	);
}

function describe({ phases, input }: LoadsheetResult, phase: Phase, isLimiting: boolean, unit: MassUnit) {
	const figures = phases[phase];
	const { weight, maximum, margin } = againstMaximum(figures.weightKg, figures.maxKg, unit);
	const [mac, index] = [cgFigures(figures, "macPct"), cgFigures(figures, "index")];
	const isOutside = figures.inside === false;
	const byRunway =
		figures.maxKg === { zeroFuel: null, takeoff: input.maxTakeoffKg, landing: input.maxLandingKg }[phase];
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

function Tile(props: Choice & { phase: Phase; isFront: boolean } & Partial<ReturnType<typeof describe>>) {
	const { phase, isFront, onChoose, weight, maximum, remark, isOver, isOutside, cg, limits, index } = props;
	const name = words.phases[phase];
	const colour = usePalette()[isOver || isOutside ? "danger" : isFront ? colourOf(phase) : "line"];
	return (
		<Card role="group" aria-label={name} style={[styles.tile, { borderColor: colour }]}>
			<Row gap="tight">
				<Shape weight={phase} />
				<Text look="eyebrow" tone={colourOf(phase)}>
					{name}
				</Text>
				<Text look={isOver ? "smallStrong" : "small"} tone={isOver ? "danger" : "muted"} style={styles.remark}>
					{remark || EMPTY_LINE}
				</Text>
			</Row>
			<Row wrap align="baseline" style={styles.weight}>
				<Text look="figure" tone={isOver ? "danger" : weight ? "text" : "muted"}>
					{weight ?? words.noFigure}
				</Text>
				<Text look="small" tone="muted">
					{maximum}
				</Text>
			</Row>
			<Text look="strong" tone={isOutside ? "danger" : "text"}>
				{cg ?? EMPTY_LINE}
			</Text>
			<Text look="small" tone="muted" maxFontSizeMultiplier={1.15}>
				{`${limits ?? EMPTY_LINE}\n${index ?? EMPTY_LINE}`}
			</Text>
			<Touchable
				aria-label={words.bringForward(name)}
				onPress={() => onChoose(phase)}
				style={StyleSheet.absoluteFill}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flexShrink: 1, width: "100%", gap: 0, paddingVertical: GAP.close },
	remark: { flex: 1, textAlign: "right" },
	weight: { rowGap: 0 },
});
