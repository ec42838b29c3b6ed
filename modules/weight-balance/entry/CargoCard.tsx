import { memo } from "react";

import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Text } from "@/components/Text";
import type { LoadingData } from "@/contract/database";
import type { MassUnit } from "@/contract/units";
import { sum } from "@/engine/numbers";
import { formatQuantity } from "@/formats/figures";
import { type Edit, type MassEntry, NO_MASS } from "@/hooks/loadsheet/entries";
import { holdField } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";

import { againstMaximum, withUnit } from "../sheet/ledger";

import { Grid } from "./Grid";
import type { CardProps } from "./card-props";
import { type Marking, MassField } from "./fields";

const words = text.weightBalance;

export function CargoCard({ entries, input, loading, unit, edit, markingOf }: CardProps) {
	const totalKg = sum(input.cargoByHoldKg);
	return (
		<Card title={`${words.entry.cargo} · ${formatQuantity(totalKg, unit, "nearest")}`}>
			<Grid columns={4}>
				{loading.holds.map((hold, at) => (
					<HoldField
						key={hold.id}
						hold={hold}
						value={entries.cargo[hold.id] ?? NO_MASS}
						massKg={input.cargoByHoldKg[at] ?? 0}
						unit={unit}
						edit={edit}
						{...markingOf(holdField(hold.id))}
					/>
				))}
			</Grid>
		</Card>
	);
}

type HoldProps = Marking & {
	hold: LoadingData["holds"][number];
	value: MassEntry;
	massKg: number;
	unit: MassUnit;
	edit: Edit;
};

const HoldField = memo(function HoldField({ hold, massKg, edit, ...field }: HoldProps) {
	const label = words.hold(hold.id);
	const { maximum, margin } = againstMaximum(massKg, hold.maxKg, field.unit);
	const change = (mass: MassEntry) => edit(({ cargo }) => ({ cargo: { ...cargo, [hold.id]: mass } }));
	return (
		<Column gap="tight">
			<MassField {...field} label={label} suffix="" onChange={change} />
			<Meter
				label={words.entry.fullness(label)}
				share={massKg / hold.maxKg}
				signal={margin < 0 ? "danger" : "accent"}
			/>
			<Text look="small" tone={margin < 0 ? "danger" : "muted"}>
				{words.entry.of(withUnit(maximum, field.unit))}
			</Text>
		</Column>
	);
});
