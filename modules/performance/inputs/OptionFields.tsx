import { Select } from "@/components/Select";

import { chooseOption } from "../form/changes";
import type { Edit } from "../form/conditions-form";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { Cell } from "./FieldRow";

type Declared = { id: string; label: string; values: { id: string; label: string }[]; default?: string };

/** A database lists its everyday options first. One with no default must be chosen, so it is never folded away. */
export function splitOptions({ aircraftData, screen, parsed }: CheckedForm, everydayCount: number) {
	const declared = aircraftData.database.file.tables?.[screen]?.options ?? {};
	const all = Object.entries(declared).map(([id, option]): Declared => ({ id, ...option }));
	const everyday = all.filter((option, index) => index < everydayCount || option.default === undefined);
	const rare = all.filter((option) => !everyday.includes(option));
	return { everyday, rare, isRareInUse: rare.some((option) => parsed.options[option.id] !== option.default) };
}

type Props = { options: Declared[]; checkedForm: CheckedForm; problems: Problems };

/** A picker for each of the database's options, for a `FieldRow`. */
export function OptionFields({ options, checkedForm: { parsed, edit }, problems }: Props) {
	return options.map(({ id, label, values }) => (
		<OptionField
			key={id}
			{...{ id, label, values, edit }}
			value={parsed.options[id]}
			problem={problems[`options.${id}`]}
		/>
	));
}

/** Roughly, in points. */
const WIDTH = { least: 100, letter: 9.5, labelLetter: 7, frame: 38 };

type FieldProps = Omit<Declared, "default"> & { value?: string; problem?: string; edit: Edit };

function OptionField({ id, label, values, value, problem, edit }: FieldProps) {
	const shown = values.find((each) => each.id === value)?.label ?? "";
	return (
		<Cell width={Math.max(WIDTH.least, shown.length * WIDTH.letter + WIDTH.frame, label.length * WIDTH.labelLetter)}>
			<Select
				label={label}
				options={values.map((each) => ({ value: each.id, label: each.label }))}
				value={value ?? null}
				problem={problem}
				onChange={(chosen) => edit(chooseOption(id, chosen))}
			/>
		</Cell>
	);
}
