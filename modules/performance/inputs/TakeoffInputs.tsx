import type { ComponentProps } from "react";

import { ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { AUTO_FLAP } from "@/contract/takeoff";
import { formatNumber } from "@/formats/figures";
import { text } from "@/i18n";

import { mayAssume } from "../form/takeoff-form";
import type { CheckedTakeoff } from "../form/useTakeoffForm";

import { AircraftCard } from "./AircraftCard";
import { Cell, FieldRow } from "./FieldRow";
import { InputCards } from "./InputCards";
import { OptionFields, splitOptions } from "./OptionFields";

const words = text.performance;

/** As many as fill one row. */
const EVERYDAY_OPTIONS = 3;

const REDUCTIONS = (["assumed", "full"] as const).map((value) => ({ value, label: words.reductions[value] }));

type Props = Pick<ComponentProps<typeof InputCards>, "problems" | "costOf"> & { checkedForm: CheckedTakeoff };

export function TakeoffInputs({ checkedForm, problems, costOf }: Props) {
	const { aircraftData, form, edit, needsCg, matchingSheet } = checkedForm;
	const settings = aircraftData.database.file.tables?.takeoff?.flaps ?? [];
	const flaps = [{ value: AUTO_FLAP, label: words.autoFlap }, ...settings.map((value) => ({ value, label: value }))];
	const { everyday, rare, isRareInUse } = splitOptions(checkedForm, EVERYDAY_OPTIONS);
	const sheetCg = matchingSheet?.macPct ?? null;
	// Read apart, or each field would render again with every other field's problem.
	const { cg: cgProblem, maxAssumed: capProblem } = problems;

	return (
		<InputCards checkedForm={checkedForm} problems={problems} costOf={costOf}>
			<AircraftCard
				checkedForm={checkedForm}
				problems={problems}
				flaps={flaps}
				field={
					needsCg && (
						<Cell width={110}>
							<Field
								label={words.fields.cg}
								keypad="decimal"
								suffix="%MAC"
								placeholder={sheetCg === null ? undefined : formatNumber(sheetCg, 1)}
								value={form.cg}
								problem={cgProblem}
								onChange={(cg) => edit(() => ({ cg }))}
							/>
						</Cell>
					)
				}
				isRareInUse={isRareInUse || form.fullThrust || (mayAssume(form) && form.maxAssumed !== "")}
				rare={
					<>
						{rare.length > 0 && (
							<FieldRow>
								<OptionFields options={rare} checkedForm={checkedForm} problems={problems} />
							</FieldRow>
						)}
						<Row wrap align="bottom">
							<ChipChoice
								label={words.reduction}
								options={REDUCTIONS}
								value={form.fullThrust ? "full" : "assumed"}
								onChange={(chosen) => edit(() => ({ fullThrust: chosen === "full" }))}
							/>
							{mayAssume(form) && (
								<Cell width={96}>
									<Field
										label={words.fields.maxAssumed}
										keypad="signed"
										suffix="°C"
										value={form.maxAssumed}
										problem={capProblem}
										onChange={(maxAssumed) => edit(() => ({ maxAssumed }))}
									/>
								</Cell>
							)}
						</Row>
					</>
				}
			>
				{everyday.length > 0 && (
					<FieldRow>
						<OptionFields options={everyday} checkedForm={checkedForm} problems={problems} />
					</FieldRow>
				)}
			</AircraftCard>
		</InputCards>
	);
}
