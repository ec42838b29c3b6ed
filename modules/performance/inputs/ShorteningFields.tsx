import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { UnitField } from "@/components/UnitField";
import { unitsSchema } from "@/contract/units";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { closeRunway } from "../form/changes";
import type { Edit } from "../form/conditions-form";
import { blankDeclared, type Closure, DISTANCES, hasDeclared, type Screen } from "../form/shortening";
import type { Problems } from "../words/gaps";

import { Cell, FieldRow } from "./FieldRow";

const { fields, shortening: words } = text.performance;

const ENDS = [
	["start", "closedStart"],
	["end", "closedEnd"],
] as const;

const UNITS = unitsSchema.shape.length.options.map((value) => ({ value, label: value }));

type Props = { screen: Screen; ident: string; closure: Closure; problems: Problems; edit: Edit };

export function ShorteningFields({ screen, ident, closure, problems, edit }: Props) {
	const { length } = useUnits();
	const { declared } = closure;
	const change = (part: Partial<Closure>) => edit(closeRunway(ident, { ...closure, ...part }));
	return (
		<>
			<FieldRow>
				{ENDS.map(([end, field]) => (
					<Cell key={end} width={140}>
						<UnitField
							label={fields[field]}
							unit={length}
							value={closure[end]}
							problem={problems[field]}
							onChange={(typed) => change({ [end]: typed })}
						/>
					</Cell>
				))}
			</FieldRow>
			{declared && (
				<FieldRow>
					{DISTANCES.map((distance) => (
						<Cell key={distance} width={140}>
							<Field
								label={fields[distance]}
								keypad="whole"
								suffix={declared.unit}
								value={declared[distance]}
								problem={problems[distance]}
								onChange={(typed) => change({ declared: { ...declared, [distance]: typed } })}
							/>
						</Cell>
					))}
				</FieldRow>
			)}
			<Text look="small" tone="muted">
				{declared ? words.declaredHint[screen] : words.bothWays}
			</Text>
			<Row wrap spread>
				{declared ? (
					<ChipChoice
						label={words.declaredUnit}
						options={UNITS}
						value={declared.unit}
						onChange={(unit) => change({ declared: { ...declared, unit } })}
					/>
				) : (
					<Button kind="link" label={words.declare} onPress={() => change({ declared: blankDeclared(length) })} />
				)}
				{declared && !hasDeclared(closure) && !!(closure.start.text || closure.end.text) && (
					<Button kind="link" label={words.endsAlone} onPress={() => change({ declared: undefined })} />
				)}
				<Button kind="link" label={words.remove} onPress={() => edit(closeRunway(ident, null))} />
			</Row>
		</>
	);
}
