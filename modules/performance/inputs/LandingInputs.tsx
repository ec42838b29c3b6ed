import type { ComponentProps } from "react";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { landingPhaseSchema } from "@/contract/landing";
import { text } from "@/i18n";

import { followTakeoff } from "../form/landing-form";
import type { CheckedLanding } from "../form/useLandingForm";

import { AircraftCard } from "./AircraftCard";
import { Cell, FieldRow } from "./FieldRow";
import { InputCards } from "./InputCards";
import { OptionFields, splitOptions } from "./OptionFields";

const words = text.performance;

/** As many as fit beside the autobrake. */
const EVERYDAY_OPTIONS = 1;

const PHASES = landingPhaseSchema.options.map((value) => ({ value, label: text.landing.phases[value] }));

type Props = Pick<ComponentProps<typeof InputCards>, "problems" | "costOf"> & { checkedForm: CheckedLanding };

export function LandingInputs({ checkedForm, problems, costOf }: Props) {
	const { aircraftData, role, form, edit, ownParts, takeoffPenalties } = checkedForm;
	const tables = aircraftData.database.file.tables?.landing;
	const flaps = (tables?.flaps ?? []).map((value) => ({ value, label: value }));
	const brakings = (tables?.brakings ?? []).map(({ id, label }) => ({ value: id, label }));
	const { everyday, rare, isRareInUse } = splitOptions(checkedForm, EVERYDAY_OPTIONS);
	const additiveProblem = problems.vappAdd;

	return (
		<>
			{role === "return" && <ReturnNote ownParts={ownParts} />}
			<InputCards checkedForm={checkedForm} problems={problems} costOf={costOf} takeoffPenalties={takeoffPenalties}>
				<AircraftCard
					checkedForm={checkedForm}
					problems={problems}
					flaps={flaps}
					choice={
						role !== "return" && (
							<ChipChoice
								label={words.phase}
								options={PHASES}
								value={form.phase}
								onChange={(phase) => edit(() => ({ phase }))}
							/>
						)
					}
					isRareInUse={isRareInUse || form.vappAdd !== ""}
					rare={
						<FieldRow>
							<OptionFields options={rare} checkedForm={checkedForm} problems={problems} />
							<Cell width={104}>
								<Field
									label={words.fields.vappAdd}
									keypad="whole"
									suffix="kt"
									placeholder={words.usualAdditive}
									value={form.vappAdd}
									problem={additiveProblem}
									onChange={(vappAdd) => edit(() => ({ vappAdd }))}
								/>
							</Cell>
						</FieldRow>
					}
				>
					<FieldRow>
						<Cell width={170}>
							<Select
								label={words.fields.braking}
								options={brakings}
								value={form.braking ?? tables?.brakings.find(({ manual }) => manual)?.id ?? null}
								onChange={(braking) => edit(() => ({ braking }))}
							/>
						</Cell>
						<OptionFields options={everyday} checkedForm={checkedForm} problems={problems} />
					</FieldRow>
				</AircraftCard>
			</InputCards>
		</>
	);
}

function ReturnNote({ ownParts }: Pick<CheckedLanding, "ownParts">) {
	const { follows, differs, follow, parts } = words.immediateReturn;
	if (ownParts.length === 0) {
		return (
			<Text look="small" tone="muted">
				{follows}
			</Text>
		);
	}
	return (
		<Row wrap spread>
			<Text look="small" tone="caution">
				{differs(ownParts.map((part) => parts[part]))}
			</Text>
			<Button kind="link" label={follow} onPress={followTakeoff} />
		</Row>
	);
}
