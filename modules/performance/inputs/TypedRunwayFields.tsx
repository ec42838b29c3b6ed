import { Field } from "@/components/Field";
import { UnitField } from "@/components/UnitField";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { Edit } from "../form/conditions-form";
import type { TypedRunway } from "../form/typed-runway";
import type { Problems } from "../words/gaps";

import { Cell } from "./FieldRow";

const { fields, typedRunway: words } = text.performance;

type Props = { typed: TypedRunway; needsElevation: boolean; problems: Problems; edit: Edit };

/** For a `FieldRow`. */
export function TypedRunwayFields({ typed, needsElevation, problems, edit }: Props) {
	const { length } = useUnits();
	const change = (part: Partial<TypedRunway>) => edit(() => ({ typedRunway: { ...typed, ...part } }));
	const entry = (name: "heading" | "slope" | "elevation") => ({
		label: fields[name],
		value: typed[name],
		problem: problems[name],
		onChange: (value: string) => change({ [name]: value }),
	});
	return (
		<>
			<Cell width={92}>
				<Field
					label={fields.runway}
					keypad="code"
					value={typed.ident}
					problem={problems.runway}
					onChange={(ident) => change({ ident })}
				/>
			</Cell>
			<Cell width={104}>
				<Field {...entry("heading")} keypad="whole" />
			</Cell>
			<Cell width={104}>
				<UnitField
					label={fields.typedLda}
					unit={length}
					value={typed.lda}
					problem={problems.typedLda}
					onChange={(lda) => change({ lda })}
				/>
			</Cell>
			<Cell width={104}>
				<Field {...entry("slope")} keypad="signed" suffix="%" note={words.slopeHint} />
			</Cell>
			{needsElevation && (
				<Cell width={104}>
					<Field {...entry("elevation")} keypad="signed" suffix="ft" />
				</Cell>
			)}
		</>
	);
}
