import { memo, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { Field, type FieldProps } from "@/components/Field";
import { UnitField } from "@/components/UnitField";
import type { MassUnit } from "@/contract/units";
import { asTyped, type MassEntry } from "@/hooks/loadsheet/entries";
import type { FieldFault } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";

/** How a field is marked. Each new `pointer` takes the focus to it. */
export type Marking = { problem?: string; atFault: boolean; pointer?: FieldFault };
export type MarkingOf = (field: string, ...alsoAtFaultAs: string[]) => Marking;

/** An empty field is only called a fault once the user has asked for figures. */
export function markings(faults: FieldFault[], blamed: string[], pointer: FieldFault | undefined): MarkingOf {
	return (field, ...others) => {
		const fault = faults.find((each) => each.field === field);
		return {
			problem: fault && (fault.message ?? (pointer && text.fields.empty)),
			atFault: [field, ...others].some((name) => blamed.includes(name)),
			pointer: pointer?.field === field ? pointer : undefined,
		};
	};
}

const UNMARKED: MarkingOf = () => ({ atFault: false });

/** The same function each time for fields that have no marks, so that their part of the screen can be skipped. */
export function markingsOver(fields: string[], markingOf: MarkingOf): MarkingOf {
	const isMarked = ({ problem, atFault, pointer }: Marking) => atFault || !!problem || !!pointer;
	return fields.some((field) => isMarked(markingOf(field))) ? markingOf : UNMARKED;
}

function useFocusOn(pointer: FieldFault | undefined) {
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (pointer) input.current?.focus();
	}, [pointer]);
	return input;
}

export const FigureField = memo(function FigureField({ pointer, ...props }: FieldProps & Marking) {
	return <Field keypad="whole" {...props} ref={useFocusOn(pointer)} />;
});

type MassFieldProps = Omit<FieldProps, "value" | "onChange"> &
	Marking & { value: MassEntry; onChange: (entry: MassEntry) => void; unit: MassUnit };

export const MassField = memo(function MassField({ pointer, value, ...props }: MassFieldProps) {
	return <UnitField {...props} value={asTyped(value, props.unit)} ref={useFocusOn(pointer)} />;
});
