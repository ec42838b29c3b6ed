import type { ChosenOption, OptionChoices } from "@/contract/options";
import type { InputRefusal } from "@/contract/refusal";

import { badInput } from "./input";

type Named = { id: string; label: string };

/** The options of one section of a database, by id. */
export type Options<Value extends Named = Named> = Record<string, { label: string; default?: string; values: Value[] }>;

/** An option with the value that is in use. */
export type Choice<Value> = { chosen: ChosenOption; value: Value };

const choiceOf = (choices: OptionChoices, id: string) => (Object.hasOwn(choices, id) ? choices[id] : undefined);

/** For a form: each choice that the database still offers, and the default in place of any other. */
export function fillOptions(options: Options = {}, choices: OptionChoices = {}): OptionChoices {
	const filled = Object.entries(options).flatMap(([id, option]) => {
		const value = option.values.find((each) => each.id === choiceOf(choices, id))?.id ?? option.default;
		return value === undefined ? [] : [[id, value] as const];
	});
	return Object.fromEntries(filled);
}

/** Every option's value, in the database's order. Unlike a form, a calculation passes over nothing that it was given. */
export function chooseOptions<Value extends Named>(
	options: Options<Value> = {},
	choices: OptionChoices = {},
): Choice<Value>[] | InputRefusal {
	const stranger = Object.keys(choices).find((id) => !Object.hasOwn(options, id));
	if (stranger !== undefined) return badInput(`options.${stranger}`, "unknown");
	const all: Choice<Value>[] = [];
	for (const [id, { label, values, default: usual }] of Object.entries(options)) {
		const wanted = choiceOf(choices, id) ?? usual;
		const value = values.find((each) => each.id === wanted);
		if (!value) return badInput(`options.${id}`, wanted === undefined ? "missing" : "unknown", { value: wanted });
		all.push({ value, chosen: { id, label, value: value.id, valueLabel: value.label, isDefault: wanted === usual } });
	}
	return all;
}
