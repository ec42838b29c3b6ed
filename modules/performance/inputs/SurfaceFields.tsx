import { Field } from "@/components/Field";
import type { FieldFrameProps } from "@/components/FieldFrame";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import {
	type Contaminant,
	CONTAMINANTS,
	isLoose,
	RUNWAY_CONDITIONS,
	type RunwayCondition,
} from "@/contract/conditions";
import { text } from "@/i18n";

import type { Edit } from "../form/conditions-form";

const words = text.performance;

const CONDITION_OPTIONS = RUNWAY_CONDITIONS.map((value) => ({ value, label: words.conditions[value] }));
const CONTAMINANT_OPTIONS = CONTAMINANTS.map((value) => ({ value, label: words.contaminants[value] }));

type ConditionProps = Pick<FieldFrameProps, "problem" | "style"> & { condition: RunwayCondition | null; edit: Edit };

export function ConditionSelect({ condition, edit, ...frame }: ConditionProps) {
	return (
		<Select
			{...frame}
			label={words.fields.condition}
			options={CONDITION_OPTIONS}
			value={condition}
			onChange={(chosen) => edit(() => ({ condition: chosen }))}
		/>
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

export function ContaminantFields({ labels, contaminant, depth, edit, ...problems }: ContaminantProps) {
	return (
		<Row align="top">
			<Select
				grow
				label={labels.contaminant}
				options={CONTAMINANT_OPTIONS}
				value={contaminant}
				problem={problems.contaminantProblem}
				onChange={(chosen) => edit(() => ({ contaminant: chosen }))}
			/>
			{contaminant && isLoose(contaminant) && (
				<Field
					grow
					label={labels.depth}
					keypad="decimal"
					suffix="mm"
					value={depth}
					problem={problems.depthProblem}
					onChange={(typed) => edit(() => ({ depth: typed }))}
				/>
			)}
		</Row>
	);
}
