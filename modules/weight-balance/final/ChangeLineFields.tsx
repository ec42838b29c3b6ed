import { IconButton } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { holdField, zoneField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { type ChangeLine, holdOf, partsOffered, readLine, zoneOf } from "./change-lines";

const sheet = text.weightBalance;
const words = sheet.lastMinute;

const DIRECTIONS = [
	{ value: "on", label: words.on },
	{ value: "off", label: words.off },
] as const;

type Props = {
	line: ChangeLine;
	record: LoadsheetRecord;
	unit: MassUnit;
	/** Whether the user has tried to record the change, so that an empty field is a fault. */
	asked: boolean;
	onChange: (part: Partial<ChangeLine>) => void;
	onRemove?: () => void;
};

export function ChangeLineFields({ line, record, unit, asked, onChange, onRemove }: Props) {
	const { loading } = record.balance;
	const places = [
		...loading.zones.map(({ id }) => ({ value: zoneField(id), label: sheet.zone(id) })),
		...loading.holds.map(({ id }) => ({ value: holdField(id), label: sheet.hold(id) })),
	];
	const isHold = holdOf(line.place, record) !== undefined;
	const isMass = isHold && line.part !== "bags";
	const parsed = readLine(line, record, unit);
	const missing = asked && parsed.state === "empty" ? text.fields.empty : undefined;

	// A number of passengers or bags must not turn into a mass.
	function changeKind(change: Partial<ChangeLine>) {
		const { place, part } = { ...line, ...change };
		const keepsMeaning = zoneOf(place, record) ? !isHold : isHold && (part === "bags") === !isMass;
		onChange({ ...change, ...(!keepsMeaning && { amount: "" }) });
	}

	return (
		<Column gap="tight">
			<Row align="top">
				<Select
					grow
					label={words.where}
					options={places}
					value={line.place}
					problem={line.place ? undefined : missing}
					onChange={(place) => changeKind({ place })}
				/>
				{isHold ? (
					<Select
						grow
						label={words.part}
						options={partsOffered(record).map((value) => ({ value, label: sheet.parts[value] }))}
						value={line.part}
						onChange={(part) => changeKind({ part })}
					/>
				) : (
					<Select
						grow
						label={words.category}
						options={Object.keys(loading.passengerMassKg).map((value) => ({ value, label: sheet.category(value) }))}
						value={line.category}
						onChange={(category) => onChange({ category })}
					/>
				)}
			</Row>
			<Row align="bottom">
				<Field
					grow
					label={isMass ? words.mass : words.count}
					keypad="whole"
					suffix={isMass ? unit : undefined}
					value={line.amount}
					problem={parsed.state === "wrong" ? text.fields[parsed.problem] : line.place ? missing : undefined}
					onChange={(amount) => onChange({ amount })}
				/>
				<ChipChoice
					label={words.direction}
					options={DIRECTIONS}
					value={line.direction}
					onChange={(direction) => onChange({ direction })}
				/>
				{onRemove && <IconButton icon="trash-outline" label={words.removeLine} onPress={onRemove} />}
			</Row>
		</Column>
	);
}
