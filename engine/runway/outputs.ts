import type { Output, RunwayTables } from "@/contract/database";
import type { OutputLabel } from "@/contract/options";
import type { OutsideDataRefusal } from "@/contract/refusal";

import { orNull, roundDown, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import { type Choices, reads, termsOf } from "../tables/terms";

export type OutputSetup = { id: string; output: Output; lookup: Lookup };
type Outputs = Record<string, number | null>;

const ROUNDING = { up: roundUp, down: roundDown, nearest: (value: number) => roundDown(value + 0.5) };

export const selectOutputs = (tables: TableSet, { outputs = {} }: RunwayTables, choices: Choices): OutputSetup[] =>
	Object.entries(outputs).map(([id, output]) => ({
		id,
		output,
		lookup: tables.select(output.label, output.formula, choices),
	}));

export const labelOutputs = (tables: TableSet, { outputs = {} }: RunwayTables): OutputLabel[] =>
	Object.entries(outputs).map(([id, { label, unit, decimals, formula }]) => ({
		id,
		label,
		unit,
		decimals,
		needsCg: reads(termsOf(formula), tables.derived, ["macPct"]),
	}));

export const requiredLookups = (outputs: OutputSetup[]) =>
	outputs.filter(({ output }) => output.required).map(({ lookup }) => lookup);

/** At the variables' present values. They are wrapped, since an output may have any id, `refused` too. */
export function readOutputs(setups: OutputSetup[]): { outputs: Outputs } | OutsideDataRefusal {
	const outputs: Outputs = {};
	for (const { id, output, lookup } of setups) {
		const scale = 10 ** output.decimals;
		outputs[id] = orNull(ROUNDING[output.round](lookup.read() * scale) / scale);
		if (output.required && outputs[id] === null) return lookup.explain();
	}
	return { outputs };
}

export const noOutputs = (setups: OutputSetup[]): { outputs: Outputs } => ({
	outputs: Object.fromEntries(setups.map(({ id }) => [id, null])),
});
