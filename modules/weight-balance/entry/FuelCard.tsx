import { memo } from "react";

import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type Edit, FUELS, type MassEntry } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

import { ledgerOf, withUnit } from "../sheet/ledger";

import type { CardProps } from "./card-props";
import { type Marking, MassField } from "./fields";

const words = text.weightBalance.entry;

export function FuelCard({ entries, result, unit, edit, markingOf }: CardProps & { result: LoadsheetResult | null }) {
	const ledger = result && result.landingFuelKg > 0 && ledgerOf(result, unit);
	const onBoard = ledger && (
		<Text look="small" tone="muted" style={NOTE}>
			{words.fuelOnBoard(withUnit(ledger.takeoffFuel, unit), withUnit(ledger.takeoffFuel - ledger.tripFuel, unit))}
		</Text>
	);
	return (
		<Card title={words.fuel} action={onBoard}>
			<Row align="top" gap="tight">
				{FUELS.map((fuel) => (
					<FuelField key={fuel} fuel={fuel} value={entries[fuel]} unit={unit} edit={edit} {...markingOf(fuel)} />
				))}
			</Row>
		</Card>
	);
}

type FuelProps = Marking & { fuel: (typeof FUELS)[number]; value: MassEntry; unit: MassUnit; edit: Edit };

const FuelField = memo(function FuelField({ fuel, edit, ...field }: FuelProps) {
	return <MassField {...field} grow label={words[fuel]} onChange={(mass) => edit(() => ({ [fuel]: mass }))} />;
});

const NOTE = { flexShrink: 1 };
