import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { Option } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { UnitField } from "@/components/UnitField";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { setWeight, takeSheetWeight, writeWeight } from "../form/changes";
import { sourceSheet } from "../form/conditions-form";
import type { CheckedForm } from "../useCheckedForm";
import { joined } from "../words/figures";
import type { Problems } from "../words/gaps";

const words = text.performance;

export const STANDING_SIGNALS = { preliminary: "caution", blocked: "danger", final: undefined } as const;

type Props = {
	checkedForm: CheckedForm;
	problems: Problems;
	flaps: Option<string>[];
	/** The screen's own field, beside the weight and the flaps. */
	field?: ReactNode;
	children: ReactNode;
};

export function AircraftCard({ checkedForm, problems, flaps, field, children }: Props) {
	const { form, edit, sheet, sheetWeight, remarks } = checkedForm;
	const { weightKg } = checkedForm.parsed;
	const { mass } = useUnits();
	const source = sourceSheet(form);
	const origin = source && remarks.sheet;
	const changed = source && source[sheetWeight] !== sheet?.[sheetWeight];
	const converted = weightKg !== undefined && form.weight.unit !== mass;

	return (
		<Card
			title={words.cards.aircraft}
			action={
				sheet &&
				(!source || changed) && (
					<Button
						kind="link"
						label={words.weight.offer(formatQuantity(sheet[sheetWeight], mass, "up"))}
						onPress={() => edit(takeSheetWeight(sheet, sheetWeight, mass))}
					/>
				)
			}
		>
			<Row align="top">
				<UnitField
					label={words.fields.weight}
					unit={mass}
					value={converted ? writeWeight(weightKg, mass) : form.weight}
					problem={problems.weight}
					atFault={origin?.standing === "blocked"}
					onChange={(typed) => edit(setWeight(typed))}
					style={styles.weight}
				/>
				<Select
					grow
					label={words.fields.flap}
					options={flaps}
					value={form.flap}
					problem={problems.flap}
					onChange={(flap) => edit(() => ({ flap }))}
				/>
				{field}
			</Row>
			{origin && (
				<Text look="small" tone={STANDING_SIGNALS[origin.standing] ?? (changed ? "caution" : "muted")}>
					{joined([words.weight.source[origin.standing](origin.edition), changed && words.weight.changed])}
				</Text>
			)}
			{form.weightFrom === "takeoff" && (
				<Text look="small" tone="muted">
					{words.weight.fromTakeoff}
				</Text>
			)}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({ weight: { flex: 1.2 } });
