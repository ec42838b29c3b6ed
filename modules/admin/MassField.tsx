import { UnitField } from "@/components/UnitField";
import type { MassUnit } from "@/contract/units";
import { readQuantity, type Typed, writeTyped } from "@/formats/fields";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

/** The stored kg until something is typed, so that a weight shown in lb is not rounded by being saved again. */
export type MassEntry = Typed<MassUnit> | number | undefined;

/** Text that cannot be read gives `NaN`, which no schema takes for an empty field. */
export function kgOf(entry: MassEntry) {
	if (typeof entry !== "object") return entry;
	const read = readQuantity(entry);
	return read.state === "wrong" ? NaN : read.state === "ok" ? read.value : undefined;
}

type Props = { label: string; value: MassEntry; problem: string | undefined; onChange: (entry: MassEntry) => void };

export function MassField({ value = { text: "", unit: "kg" }, problem, ...field }: Props) {
	const { mass } = useUnits();
	const typed = typeof value === "number" ? writeTyped(value, mass) : value.text ? value : { text: "", unit: mass };
	const read = readQuantity(typed);
	return (
		<UnitField
			{...field}
			grow
			unit={mass}
			value={typed}
			problem={read.state === "wrong" ? text.fields[read.problem] : problem}
		/>
	);
}
