import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { Option } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import { figureIn, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { followSheet, typeWeight } from "../form/changes";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { Cell, FieldRow } from "./FieldRow";

const words = text.performance;

const STANDING_SIGNALS = { preliminary: "caution", blocked: "danger", final: undefined } as const;

type Props = {
	checkedForm: CheckedForm;
	problems: Problems;
	flaps: Option<string>[];
	/** The screen's own field, beside the weight and the flaps. */
	field?: ReactNode;
	/** The screen's own choice, beside the title. */
	choice?: ReactNode;
	children: ReactNode;
	/** Folded away unless it is in use. */
	rare: ReactNode;
	isRareInUse: boolean;
};

export function AircraftCard({ checkedForm, problems, flaps, field, choice, children, rare, isRareInUse }: Props) {
	const { form, edit, role, sheet, sheetProblem, followedSheet, sheetWeight } = checkedForm;
	const { mass } = useUnits();
	const [unfolded, setUnfolded] = useState(false);
	// It stays open when its last entry is cleared, or the field would vanish under the finger.
	if (isRareInUse && !unfolded) setUnfolded(true);
	const offered = role !== "return" && sheet !== followedSheet ? sheet : null;

	return (
		<Card
			title={words.cards.aircraft}
			action={
				<>
					{choice}
					{!isRareInUse && (
						<Button
							kind="link"
							label={unfolded ? words.fewer : words.more}
							aria-expanded={unfolded}
							onPress={() => setUnfolded(!unfolded)}
						/>
					)}
				</>
			}
		>
			<FieldRow>
				<Cell width={128}>
					<WeightField checkedForm={checkedForm} problem={problems.weight} />
				</Cell>
				<Cell width={88}>
					<Select
						label={words.fields.flap}
						options={flaps}
						value={form.flap}
						problem={problems.flap}
						onChange={(flap) => edit(() => ({ flap }))}
					/>
				</Cell>
				{field}
			</FieldRow>
			{followedSheet && (
				<Text look="small" tone={STANDING_SIGNALS[followedSheet.standing] ?? "muted"}>
					{words.weight.source[followedSheet.standing](text.cockpit.sheet.name(followedSheet))}
				</Text>
			)}
			{sheetProblem && !form.weight && !followedSheet && (
				<Text look="small" tone="caution">
					{text.cockpit.sheet.problems[sheetProblem]}
				</Text>
			)}
			{offered && (
				<Button
					kind="link"
					label={words.weight.offer(formatQuantity(offered[sheetWeight], mass, "up"))}
					onPress={() => edit(followSheet(offered, sheetWeight))}
					style={styles.offer}
				/>
			)}
			{children}
			{unfolded && rare}
		</Card>
	);
}

function WeightField({ checkedForm, problem }: { checkedForm: CheckedForm; problem?: string }) {
	const { form, edit, followedSheet } = checkedForm;
	const { weightKg } = checkedForm.parsed;
	const { mass } = useUnits();
	// What was typed keeps its own unit until it is edited. Text that cannot be read is shown as it was typed.
	const asTyped = form.weight && (form.weight.unit === mass || (weightKg === undefined && form.weight.text !== ""));
	const inFull = weightKg === undefined ? "" : figureIn(weightKg, mass, "up");
	const shown = asTyped && form.weight ? form.weight : { text: inFull, unit: mass };
	const isInThousands = inFull !== "" && inFull.replace(/\D/g, "").length > shown.text.replace(/\D/g, "").length;
	return (
		<Field
			label={words.fields.weight}
			keypad="decimal"
			suffix={shown.unit}
			value={shown.text}
			note={isInThousands ? `${inFull} ${mass}` : undefined}
			problem={problem}
			atFault={followedSheet?.standing === "blocked"}
			onChange={(typed) => edit(typeWeight({ text: typed, unit: typed.length <= 1 ? mass : shown.unit }))}
		/>
	);
}

// Its touch target reaches into the gaps around it.
const styles = StyleSheet.create({
	offer: { alignSelf: "flex-start", marginVertical: -GAP.close, paddingHorizontal: 0 },
});
