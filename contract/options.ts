import { z } from "zod";

/** The crew's choices: the id of a value, by the id of its option. An option that has a default may be left out. */
export const optionChoicesSchema = z.record(z.string(), z.string());

/** An option as a result was calculated with it, in words, so that a record needs no database. */
export const chosenOptionSchema = z.object({
	id: z.string(),
	label: z.string(),
	value: z.string(),
	valueLabel: z.string(),
	/** Never true of an option that has no default. */
	isDefault: z.boolean(),
});

/** How to show one of a result's outputs. */
export const outputLabelSchema = z.object({
	id: z.string(),
	label: z.string(),
	unit: z.string(),
	decimals: z.int(),
	/** It has no data unless the input has a `macPct`. */
	needsCg: z.boolean(),
});

export type OptionChoices = z.infer<typeof optionChoicesSchema>;
export type ChosenOption = z.infer<typeof chosenOptionSchema>;
export type OutputLabel = z.infer<typeof outputLabelSchema>;
