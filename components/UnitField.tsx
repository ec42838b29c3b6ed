import { shownAs, type Typed } from "@/formats/fields";
import type { Unit } from "@/formats/units";

import { Field, type FieldProps } from "./Field";

type Props<Of extends Unit> = Omit<FieldProps, "value" | "onChange"> & {
	value: Typed<Of>;
	onChange: (typed: Typed<Of>) => void;
	/** The unit on display. */
	unit: Of;
};

/** A mass, length or pressure. It shows `unit`, and what was typed keeps its own until it is edited. */
export function UnitField<Of extends Unit>({ value, onChange, unit, suffix, ...props }: Props<Of>) {
	const shown = shownAs(value, unit);
	return (
		<Field
			keypad={unit === "inHg" ? "decimal" : "whole"}
			{...props}
			suffix={shown.unit === unit ? (suffix ?? unit) : shown.unit}
			value={shown.text}
			// Unreadable text keeps its unit while it is corrected. One character is a fresh start, typed over a selection.
			onChange={(text) => onChange({ text, unit: text.length <= 1 ? unit : shown.unit })}
		/>
	);
}
