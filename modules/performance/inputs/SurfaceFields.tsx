import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { type Contaminant, CONTAMINANTS, isLoose, RUNWAY_CONDITIONS } from "@/contract/conditions";
import { text } from "@/i18n";

import type { ConditionsForm, Edit } from "../form/conditions-form";
import type { Problems } from "../words/gaps";

const words = text.performance;

const CONDITION_OPTIONS = RUNWAY_CONDITIONS.map((value) => ({ value, label: words.conditions[value] }));
const CONTAMINANT_OPTIONS = CONTAMINANTS.map((value) => ({ value, label: words.contaminants[value] }));

export function SurfaceFields({ form, problems, edit }: { form: ConditionsForm; problems: Problems; edit: Edit }) {
	return (
		<>
			<Select
				label={words.fields.condition}
				options={CONDITION_OPTIONS}
				value={form.condition}
				problem={problems.condition}
				onChange={(condition) => edit(() => ({ condition }))}
			/>
			{form.condition === "contaminated" && (
				<ContaminantFields
					labels={words.fields}
					contaminant={form.contaminant}
					depth={form.depth}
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
