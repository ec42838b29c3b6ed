import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { FUELS, type MassEntry, standardDensity } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

import { weightsOf, withUnit } from "../sheet/ledger";

import { EntryCard } from "./EntryCard";
import type { CardProps } from "./card-props";
import { FigureField, MassField } from "./fields";
import type { Marking } from "./markings";

const words = text.weightBalance.entry;

const WIDTHS = { blockFuelKg: 96, taxiFuelKg: 76, tripFuelKg: 96 };

function describeOnBoard(result: LoadsheetResult, unit: MassUnit) {
	const { zeroFuel, takeoff, landing } = weightsOf(result, unit);
	const onBoard = ({ weight }: typeof takeoff) => withUnit(weight - zeroFuel.weight, unit);
	return words.fuelOnBoard(onBoard(takeoff), onBoard(landing));
}

export function FuelCard({ entries, loading, unit, markings, result }: CardProps & { result: LoadsheetResult | null }) {
	const onBoard = result && result.landingFuelKg > 0 && (
		<Text look="small" tone="muted" style={NOTE}>
			{describeOnBoard(result, unit)}
		</Text>
	);
	return (
		<EntryCard title={words.fuel} action={onBoard}>
			<Row wrap align="top" gap="tight">
				{FUELS.map((fuel) => (
					<FuelField key={fuel} fuel={fuel} value={entries[fuel]} unit={unit} marking={markings[fuel]} />
				))}
				{loading.fuelByDensity && (
					<FigureField
						label={words.densityShort}
						aria-label={words.fuelDensity}
						width={76}
						keypad="decimal"
						value={entries.fuelDensity ?? String(standardDensity(loading))}
						onChange={(fuelDensity) => sheetDraft.edit(() => ({ fuelDensity }))}
						marking={markings.fuelDensity}
					/>
				)}
			</Row>
		</EntryCard>
	);
}

type FuelProps = { fuel: (typeof FUELS)[number]; value: MassEntry; unit: MassUnit; marking?: Marking };

function FuelField({ fuel, value, unit, marking }: FuelProps) {
	const change = (mass: MassEntry) => sheetDraft.edit(() => ({ [fuel]: mass }));
	return <MassField label={words[fuel]} width={WIDTHS[fuel]} {...{ value, unit, marking }} onChange={change} />;
}

// The card lets a touch target reach into its padding, which two lines of text must not.
const NOTE = { flexShrink: 1, marginVertical: GAP.close, textAlign: "right" } as const;
