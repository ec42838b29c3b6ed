import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import { EMPTY_LINE } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { text } from "@/i18n";

import { extraFuelOf, weightsOf, withUnit } from "../sheet/ledger";
import { trimFigure } from "../sheet/summary";

const words = text.weightBalance.results;

const NO_FIGURE = { value: words.noFigure, note: EMPTY_LINE, tone: "muted" } as const;

function describe(result: LoadsheetResult, unit: MassUnit) {
	const { underload, ramp } = weightsOf(result, unit);
	const spare = extraFuelOf(result, unit);
	const figure = (mass: number, margin: number, note: string) =>
		({ value: formatNumber(mass), unit, note, tone: margin < 0 ? "danger" : undefined }) as const;
	const rampNote =
		ramp.margin < 0
			? words.over(withUnit(-ramp.margin, unit))
			: text.weightBalance.entry.of(withUnit(ramp.maximum, unit));
	return {
		isOverloaded: underload < 0,
		underload: figure(Math.abs(underload), underload, words.limitedBy(result.limiting)),
		trim: { value: trimFigure(result) },
		extraFuel: spare && figure(spare.extra, spare.extra, words.limitedBy(spare.limiting)),
		ramp: figure(ramp.weight, ramp.margin, rampNote),
	};
}

/** The trim, and how much more the aircraft can take. */
export function Margins({ result, unit }: { result: LoadsheetResult | null; unit: MassUnit }) {
	const { isOverloaded, underload, trim, extraFuel, ramp } = result
		? describe(result, unit)
		: ({} as Partial<ReturnType<typeof describe>>);
	return (
		<Card style={styles.card}>
			<Row wrap align="top">
				<Figure
					label={isOverloaded ? words.overload : words.underload}
					style={styles.wide}
					{...(underload ?? NO_FIGURE)}
				/>
				<Figure label={words.trim} style={styles.narrow} {...(trim ?? NO_FIGURE)} />
			</Row>
			<Row wrap align="top">
				<Figure look="title" label={words.extraFuel} style={styles.wide} {...(extraFuel ?? NO_FIGURE)} />
				<Figure look="title" label={words.ramp} style={styles.narrow} {...(ramp ?? NO_FIGURE)} />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: GAP.normal },
	wide: { flexGrow: 1 },
	narrow: { minWidth: 98 },
});
