import { Field } from "@/components/Field";
import { Select } from "@/components/Select";
import { type Contaminant, CONTAMINANTS, isLoose, RUNWAY_CONDITIONS } from "@/contract/conditions";
import { text } from "@/i18n";

import { chooseCondition } from "../form/changes";
import type { ConditionsForm, Edit } from "../form/conditions-form";
import type { Problems } from "../words/gaps";

import { Cell, FieldRow } from "./FieldRow";

const words = text.performance;

const CONDITION_OPTIONS = RUNWAY_CONDITIONS.map((value) => ({ value, label: words.conditions[value] }));
const CONTAMINANT_OPTIONS = CONTAMINANTS.map((value) => ({ value, label: words.contaminants[value] }));

/** What lies on the runway, for a `FieldRow`. */
export function SurfaceFields({ form, problems, edit }: { form: ConditionsForm; problems: Problems; edit: Edit }) {
	const { condition, contaminant, depth, codes } = form;
	// Read apart, or each field would render again with every other field's problem.
	const { condition: conditionProblem, codes: codesProblem } = problems;
	return (
		<>
			<Cell width={160}>
				<Select
					label={words.fields.condition}
					options={CONDITION_OPTIONS}
					value={condition}
					problem={conditionProblem}
					onChange={(chosen) => edit(chooseCondition(chosen))}
				/>
			</Cell>
			{condition !== "dry" && (condition || codes !== "") && (
				<Cell width={80}>
					<Field
						label={words.fields.codes}
						keypad="whole"
						placeholder={words.noCodes}
						value={codes}
						problem={codesProblem}
						onChange={(typed) => edit(() => ({ codes: typed }))}
					/>
				</Cell>
			)}
			{condition === "contaminated" && (
				<ContaminantCells
					labels={words.fields}
					contaminant={contaminant}
					depth={depth}
					contaminantProblem={problems.contaminant}
					depthProblem={problems.depth}
					edit={edit}
				/>
			)}
		</>
	);
}

type ContaminantProps = {
	labels: { contaminant: string; depth: string };
	contaminant: Contaminant | null;
	depth: string;
	contaminantProblem?: string;
	depthProblem?: string;
	edit: Edit;
};

export function ContaminantFields(props: ContaminantProps) {
	return (
		<FieldRow>
			<ContaminantCells {...props} />
		</FieldRow>
	);
}

function ContaminantCells({ labels, contaminant, depth, edit, ...problems }: ContaminantProps) {
	return (
		<>
			<Cell width={170}>
				<Select
					label={labels.contaminant}
					options={CONTAMINANT_OPTIONS}
					value={contaminant}
					problem={problems.contaminantProblem}
					onChange={(chosen) => edit(() => ({ contaminant: chosen }))}
				/>
			</Cell>
			{contaminant && isLoose(contaminant) && (
				<Cell width={84}>
					<Field
						label={labels.depth}
						keypad="decimal"
						suffix="mm"
						value={depth}
						problem={problems.depthProblem}
						onChange={(typed) => edit(() => ({ depth: typed }))}
					/>
				</Cell>
			)}
		</>
	);
}
