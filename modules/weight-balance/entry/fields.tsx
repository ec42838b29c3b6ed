import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { Field, type FieldProps } from "@/components/Field";
import { UnitField } from "@/components/UnitField";
import type { MassUnit } from "@/contract/units";
import { asTyped, type MassEntry } from "@/hooks/loadsheet/entries";

import { useTextScale } from "../useTextScale";

import type { Marking } from "./markings";

/** For a field in a row that wraps: the room that its text needs, which grows with the user's text size. */
export function useRoom(width: number | undefined) {
	const scale = useTextScale();
	return width === undefined ? undefined : { flexGrow: width, flexBasis: width * scale };
}

function useFocusOn(pointer: Marking["pointer"]) {
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (pointer) input.current?.focus();
	}, [pointer]);
	return input;
}

type Extras = { marking?: Marking; width?: number };

export function FigureField({ marking: { pointer, ...marks } = {}, width, ...props }: FieldProps & Extras) {
	return <Field keypad="whole" style={useRoom(width)} {...props} {...marks} ref={useFocusOn(pointer)} />;
}

type MassFieldProps = Omit<FieldProps, "value" | "onChange"> &
	Extras & { value: MassEntry; onChange: (entry: MassEntry) => void; unit: MassUnit };

export function MassField({ marking: { pointer, ...marks } = {}, width, value, ...props }: MassFieldProps) {
	const typed = asTyped(value, props.unit);
	return <UnitField style={useRoom(width)} {...props} {...marks} value={typed} ref={useFocusOn(pointer)} />;
}
